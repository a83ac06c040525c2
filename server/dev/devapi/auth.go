package devapi

import (
	"net/http"

	"aaspaas/internal/auth"
)

func (d routes) listSms(r *http.Request) (any, error) {
	phone := r.URL.Query().Get("phone")
	if phone != "" {
		var err error
		if phone, err = auth.ParsePhone(phone); err != nil {
			return nil, err
		}
	}
	return map[string]any{"items": d.fakes.SmsInbox.ListMessages(phone)}, nil
}

// createSession signs a number in without a code, for the test logins.
func (d routes) createSession(r *http.Request) (any, error) {
	var body struct {
		Phone string `json:"phone"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	phone, err := auth.ParsePhone(body.Phone)
	if err != nil {
		return nil, err
	}
	session, err := d.app.Services.Auth.CreateSession(r.Context(), phone)
	return map[string]any{"token": session.Token, "user_id": session.Account.ID}, err
}
