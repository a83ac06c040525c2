package staff

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math"
	"strings"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
)

// SessionLifetime is the time from sign-in to the next required sign-in.
const SessionLifetime = 12 * time.Hour

const (
	attemptWindow       = 15 * time.Minute
	maxAttemptsInWindow = 5
)

// getDummyHash stands in for an unknown account, so that its refusal takes as long as a wrong password.
var getDummyHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost)
})

// Member is a signed-in staff account.
type Member = store.GetStaffSessionMemberRow

// SignIn returns a session token. Attempts are counted in PostgreSQL, so the limit holds without Redis.
func (s *Service) SignIn(ctx context.Context, typedEmail, password string) (token string, err error) {
	email, now := normalizeEmail(typedEmail), s.Clock.Now()
	// The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
	attempts, err := s.DB.CountSignInAttempt(ctx, store.CountSignInAttemptParams{EmailHash: hashText(email), Now: now, ExpiresAt: now.Add(attemptWindow)})
	if err != nil {
		return "", fmt.Errorf("count sign-in attempt: %w", err)
	}
	if attempts.AttemptCount > maxAttemptsInWindow {
		return "", apperr.RateLimited("staff_attempts_exhausted").With(i18n.Params{"Minutes": math.Ceil(attempts.ExpiresAt.Sub(now).Minutes())})
	}
	account, err := s.DB.GetEnabledStaffAccount(ctx, email)
	if database.IsNotFound(err) {
		account.PasswordHash, err = getDummyHash()
	}
	if err != nil {
		return "", fmt.Errorf("read staff account: %w", err)
	}
	if bcrypt.CompareHashAndPassword(account.PasswordHash, []byte(strings.TrimSpace(password))) != nil {
		return "", apperr.Invalid("staff_credentials_wrong", "password")
	}
	if err := s.DB.DeleteSignInAttempts(ctx, hashText(email)); err != nil {
		return "", fmt.Errorf("delete sign-in attempts: %w", err)
	}
	token = rand.Text()
	return token, s.DB.InsertStaffSession(ctx, store.InsertStaffSessionParams{
		TokenHash: hashText(token), StaffID: account.ID, PasswordHash: account.PasswordHash, ExpiresAt: now.Add(SessionLifetime),
	})
}

// Authenticate returns the member behind token, or the refusal session_invalid.
func (s *Service) Authenticate(ctx context.Context, token string) (Member, error) {
	member, err := s.DB.GetStaffSessionMember(ctx, store.GetStaffSessionMemberParams{TokenHash: hashText(token), Now: s.Clock.Now()})
	if database.IsNotFound(err) {
		return Member{}, apperr.Unauthenticated("session_invalid")
	}
	return member, err
}

// SignOut revokes token.
func (s *Service) SignOut(ctx context.Context, token string) error {
	return s.DB.DeleteStaffSession(ctx, hashText(token))
}

// DeleteExpired removes expired sessions and attempt counts.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	if err := s.DB.DeleteExpiredSignInAttempts(ctx, now); err != nil {
		return fmt.Errorf("delete sign-in attempts: %w", err)
	}
	return s.DB.DeleteExpiredStaffSessions(ctx, now)
}

func hashText(text string) []byte {
	sum := sha256.Sum256([]byte(text))
	return sum[:]
}
