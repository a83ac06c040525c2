package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

// WriteError sends a refusal with its message. It logs any other error and sends a 500 without detail.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		err = apperr.TooLarge("body_too_large").With(i18n.Params{"Limit": formatByteCount(sizeError.Limit)})
	}
	if database.IsDeletedUser(err) {
		err = apperr.Unauthenticated("session_invalid")
	}
	refusal := apperr.Describe(r, err)
	message := refusal.Localize(i18n.FromContext(r.Context()))
	WriteJSON(w, refusal.HTTPStatus(), api.Error{Code: refusal.Code, Message: message, Field: textinput.NilIfEmpty(refusal.Field)})
}

// WriteJSON sends body with the given status.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // A write fails only when the client has gone.
}

func formatByteCount(byteCount int64) string {
	if byteCount >= 1<<20 {
		return fmt.Sprintf("%d MB", byteCount>>20)
	}
	return fmt.Sprintf("%d KB", byteCount>>10)
}
