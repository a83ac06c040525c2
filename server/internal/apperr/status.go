package apperr

import (
	"errors"
	"log/slog"
	"net/http"
)

var statusByKind = map[Kind]int{
	KindMalformed:       http.StatusBadRequest,
	KindInvalid:         http.StatusUnprocessableEntity,
	KindUnauthenticated: http.StatusUnauthorized,
	KindForbidden:       http.StatusForbidden,
	KindNotFound:        http.StatusNotFound,
	KindConflict:        http.StatusConflict,
	KindTooLarge:        http.StatusRequestEntityTooLarge,
	KindRateLimited:     http.StatusTooManyRequests,
	KindUnavailable:     http.StatusServiceUnavailable,
	KindInternal:        http.StatusInternalServerError,
}

// HTTPStatus returns the status code that reports the refusal.
func (e *Error) HTTPStatus() int { return statusByKind[e.Kind] }

// Describe returns what the sender of r is told of err: a refusal as it is, or a failure without detail.
// It logs a failure, unless the client has gone.
func Describe(r *http.Request, err error) *Error {
	if refusal, isRefusal := errors.AsType[*Error](err); isRefusal {
		return refusal
	}
	if r.Context().Err() == nil {
		slog.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	return &Error{Kind: KindInternal, Code: "internal"}
}
