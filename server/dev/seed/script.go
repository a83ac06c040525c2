package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"

	"github.com/google/uuid"

	"aaspaas/internal/app"
)

type object = map[string]any

// script calls the API in process, so that its data passes every rule and sends its notifications.
// After the first failure it does nothing, and keeps that failure in err.
type script struct {
	ctx     context.Context
	server  *app.App
	handler http.Handler
	err     error
}

type actor struct {
	userID uuid.UUID
	token  string
}

// reply holds the response fields that later steps use.
type reply struct {
	ID           uuid.UUID `json:"id"`
	ReferralCode string    `json:"referral_code"`
}

func (s *script) signUp(phone, role string) actor {
	if s.err != nil {
		return actor{}
	}
	session, err := s.server.Services.Auth.CreateSession(s.ctx, phone)
	s.err = err
	user := actor{userID: session.Account.ID, token: session.Token}
	s.call(user, http.MethodPut, "/account/role", object{"role": role})
	return user
}

func (s *script) call(caller actor, method, path string, body object) (result reply) {
	var content []byte
	if s.err == nil && body != nil {
		content, s.err = json.Marshal(body)
	}
	if s.err != nil {
		return result
	}
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Authorization", "Bearer "+caller.token)
	request.Header.Set("Content-Type", "application/json")
	recorder := httptest.NewRecorder()
	s.handler.ServeHTTP(recorder, request)
	switch {
	case recorder.Code >= http.StatusBadRequest:
		s.err = fmt.Errorf("%s %s answered %d: %s", method, path, recorder.Code, recorder.Body)
	case recorder.Code != http.StatusNoContent:
		s.err = json.Unmarshal(recorder.Body.Bytes(), &result)
	}
	return result
}
