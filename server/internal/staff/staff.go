// Package staff keeps the accounts of the back office, and runs their actions with an audit entry.
package staff

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/mail"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// CreateAccount returns a random password for typedEmail. For an existing account
// it replaces the password, ends its sessions and lifts the sign-in limit.
func (s *Service) CreateAccount(ctx context.Context, typedEmail string) (password string, err error) {
	email := normalizeEmail(typedEmail)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", fmt.Errorf("%q is not an e-mail address", typedEmail)
	}
	password = rand.Text()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return password, s.DB.Transact(ctx, func(tx *store.Queries) error {
		staffID, err := tx.UpsertStaffAccount(ctx, store.UpsertStaffAccountParams{Email: email, PasswordHash: passwordHash})
		if err != nil {
			return fmt.Errorf("upsert staff account: %w", err)
		}
		if err := tx.DeleteSignInAttempts(ctx, hashText(email)); err != nil {
			return fmt.Errorf("delete sign-in attempts: %w", err)
		}
		return tx.DeleteStaffSessionsOf(ctx, staffID)
	})
}

// DisableAccount removes the password of typedEmail and ends its sessions.
func (s *Service) DisableAccount(ctx context.Context, typedEmail string) error {
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		staffID, err := tx.DisableStaffAccount(ctx, normalizeEmail(typedEmail))
		if database.IsNotFound(err) {
			return fmt.Errorf("no staff account has the e-mail address %q", typedEmail)
		}
		if err != nil {
			return fmt.Errorf("disable staff account: %w", err)
		}
		return tx.DeleteStaffSessionsOf(ctx, staffID)
	})
}

func normalizeEmail(text string) string { return strings.ToLower(textinput.CleanLine(text)) }
