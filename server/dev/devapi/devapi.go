// Package devapi serves the /dev routes, which control the stand-ins.
package devapi

import (
	"encoding/json"
	"net/http"

	"aaspaas/dev/fake"
	"aaspaas/internal/app"
	"aaspaas/internal/apperr"
	"aaspaas/internal/httpapi"
)

type routes struct {
	app   *app.App
	fakes fake.Services
}

// NewHandler serves the /dev routes and passes every other request to the API of server.
func NewHandler(server *app.App, fakes fake.Services) http.Handler {
	dev := routes{app: server, fakes: fakes}
	mux := http.NewServeMux()
	mux.Handle("/", server.APIHandler)
	mux.Handle("GET /dev/sms", respondJSON(dev.listSms))
	mux.Handle("GET /dev/mail", respondJSON(dev.listMail))
	mux.Handle("POST /dev/notifications", respondJSON(dev.createNotification))
	mux.Handle("POST /dev/sessions", respondJSON(dev.createSession))
	mux.Handle("POST /dev/clock/advance", respondJSON(dev.advanceClock))
	mux.Handle("POST /dev/payouts/{id}/settle", respondJSON(dev.settlePayout))
	mux.Handle("POST /dev/wallet/credit", respondJSON(dev.creditWallet))
	mux.Handle("POST /dev/companies/{id}/verify", respondJSON(dev.verifyCompany))
	mux.Handle("GET /dev/staff-login", respondJSON(newStaffLoginRoute(server)))
	return mux
}

func respondJSON(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		body, err := handle(r)
		if err != nil {
			httpapi.WriteError(w, r, err)
			return
		}
		httpapi.WriteJSON(w, http.StatusOK, body)
	}
}

func decodeBody(r *http.Request, body any) error {
	if err := json.NewDecoder(r.Body).Decode(body); err != nil {
		return apperr.Malformed("malformed_request")
	}
	return nil
}
