// Package auth signs users in with one-time codes and keeps their sessions and roles.
package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/store"
)

// SmsSender delivers a text message to an E.164 number.
type SmsSender interface {
	SendSms(ctx context.Context, phone, body string) error
}

// Service holds the dependencies of the package.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	SmsSender SmsSender
	TokenKey  []byte
	// revokedSessions keeps a revoked token from using up the request rate of its user.
	revokedSessions *lru.Cache[uuid.UUID, struct{}]
}

const maxRevokedSessionCount = 10_000

// NewService returns a service that signs tokens with tokenKey.
func NewService(db *database.DB, appClock clock.Clock, smsSender SmsSender, tokenKey []byte) (*Service, error) {
	revokedSessions, err := lru.New[uuid.UUID, struct{}](maxRevokedSessionCount)
	if err != nil {
		return nil, fmt.Errorf("create cache of revoked sessions: %w", err)
	}
	return &Service{DB: db, Clock: appClock, SmsSender: smsSender, TokenKey: tokenKey, revokedSessions: revokedSessions}, nil
}

// Account is a user that has not been deleted.
type Account = store.GetAccountRow

// GetAccount returns the account of userID.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	account, err := s.DB.GetAccount(ctx, userID)
	if database.IsNotFound(err) {
		return Account{}, errSessionInvalid
	}
	return account, err
}

// SetRole fixes the role of userID. Repeating the same role succeeds; another role is refused.
func (s *Service) SetRole(ctx context.Context, userID uuid.UUID, role store.UserRole) (Account, error) {
	rowCount, err := s.DB.SetUserRole(ctx, store.SetUserRoleParams{ID: userID, Role: role})
	if err != nil {
		return Account{}, fmt.Errorf("set role: %w", err)
	}
	if rowCount == 0 {
		return Account{}, apperr.Conflict("role_fixed")
	}
	return s.GetAccount(ctx, userID)
}

// DeleteExpired removes expired sessions, and codes that no longer count towards a limit.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	if err := s.DB.DeleteOtpsBefore(ctx, now.Add(-otpLimitWindow)); err != nil {
		return fmt.Errorf("delete codes: %w", err)
	}
	return s.DB.DeleteSessionsBefore(ctx, now)
}

// LockAccount makes other writers that lock userID, account deletion among them, wait until tx ends.
// It refuses an account that has been deleted.
func LockAccount(ctx context.Context, tx *store.Queries, userID uuid.UUID) error {
	_, err := tx.LockActiveUser(ctx, userID)
	if database.IsNotFound(err) {
		return errSessionInvalid
	}
	return err
}
