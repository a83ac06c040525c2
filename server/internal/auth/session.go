package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
)

const sessionLifetime = 90 * 24 * time.Hour

// consentVersion numbers the notice that the Welcome screen shows. Raise it when that notice changes.
const consentVersion = 1

var errSessionInvalid = apperr.Unauthenticated("session_invalid")

// Session is the result of a sign-in.
type Session struct {
	Token   string
	Account Account
}

// Caller is the user behind a valid token. Role is empty until the user chooses one.
type Caller struct {
	Claims
	Role store.UserRole
}

// VerifyOtp exchanges a one-time code for a session.
func (s *Service) VerifyOtp(ctx context.Context, typedPhone, typedCode string) (Session, error) {
	phone, err := s.ConsumeOtp(ctx, typedPhone, typedCode)
	if err != nil {
		return Session{}, err
	}
	return s.CreateSession(ctx, phone)
}

// CreateSession signs in the proven owner of an E.164 number, creating the account if it is new.
func (s *Service) CreateSession(ctx context.Context, phone string) (Session, error) {
	now := s.Clock.Now()
	userID, err := s.DB.UpsertUser(ctx, store.UpsertUserParams{
		Phone: phone, Language: string(i18n.FromContext(ctx)), ConsentVersion: consentVersion, Now: now,
	})
	if err != nil {
		return Session{}, fmt.Errorf("upsert user: %w", err)
	}
	expiresAt := now.Add(sessionLifetime)
	sessionID, err := s.DB.InsertSession(ctx, store.InsertSessionParams{UserID: userID, ExpiresAt: expiresAt})
	if err != nil {
		return Session{}, fmt.Errorf("insert session: %w", err)
	}
	token, err := s.signToken(Claims{UserID: userID, SessionID: sessionID}, expiresAt)
	if err != nil {
		return Session{}, fmt.Errorf("sign token: %w", err)
	}
	account, err := s.GetAccount(ctx, userID)
	return Session{Token: token, Account: account}, err
}

// Authenticate returns the caller behind claims, or refuses a revoked session.
func (s *Service) Authenticate(ctx context.Context, claims Claims) (Caller, error) {
	role, err := s.DB.GetSessionRole(ctx, store.GetSessionRoleParams{ID: claims.SessionID, UserID: claims.UserID})
	if database.IsNotFound(err) {
		s.revokedSessions.Add(claims.SessionID, struct{}{})
		return Caller{}, errSessionInvalid
	}
	if err != nil {
		return Caller{}, fmt.Errorf("read session: %w", err)
	}
	caller := Caller{Claims: claims}
	if role != nil {
		caller.Role = *role
	}
	return caller, nil
}

// SignOut revokes one session.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.DeleteSession(ctx, sessionID)
}
