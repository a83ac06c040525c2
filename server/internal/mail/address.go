package mail

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
)

// The limit keeps one account from flooding an address that is not its own.
const (
	linkLifetime    = 48 * time.Hour
	linkLimit       = 5
	linkLimitWindow = 24 * time.Hour
)

var errLinkLimit = apperr.RateLimited("email_link_limit")

// SetAddress stores the address of userID, or clears it for nil. A changed address is unconfirmed,
// and gets a link unless the user is at linkLimit. The caller holds auth.LockAccount.
func (s *Service) SetAddress(ctx context.Context, tx *store.Queries, userID uuid.UUID, address *string) error {
	changedRowCount, err := tx.SetUserEmail(ctx, store.SetUserEmailParams{ID: userID, Email: address})
	if err != nil || changedRowCount == 0 {
		return err
	}
	if err := tx.DeleteUserEmails(ctx, userID); err != nil || address == nil {
		return err
	}
	if err := s.sendLink(ctx, tx, userID, *address); !errors.Is(err, errLinkLimit) {
		return err
	}
	return nil
}

// ResendConfirmation sends a new link to the unconfirmed address of userID.
func (s *Service) ResendConfirmation(ctx context.Context, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		if err := auth.LockAccount(ctx, tx, userID); err != nil {
			return err
		}
		account, err := tx.GetAccount(ctx, userID)
		switch {
		case err != nil:
			return err
		case account.Email == nil:
			return apperr.Conflict("email_missing")
		case account.EmailConfirmedAt != nil:
			return apperr.Conflict("email_already_confirmed")
		}
		return s.sendLink(ctx, tx, userID, *account.Email)
	})
}

// ConfirmAddress confirms the address that token was sent to, if the account still has it. It can be repeated.
func (s *Service) ConfirmAddress(ctx context.Context, token string) error {
	now := s.Clock.Now()
	rowCount, err := s.DB.ConfirmUserEmail(ctx, store.ConfirmUserEmailParams{TokenHash: hashToken(token), Since: now.Add(-linkLifetime), Now: now})
	if err == nil && rowCount == 0 {
		return apperr.NotFound("email_link_invalid")
	}
	return err
}

// DeleteExpired removes the links that no longer work.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.DeleteEmailConfirmationsBefore(ctx, s.Clock.Now().Add(-linkLifetime))
}

// ReleaseUser deletes the unsent messages and the links of an account that is being deleted.
func ReleaseUser(ctx context.Context, tx *store.Queries, userID uuid.UUID) error {
	if err := tx.DeleteUserEmails(ctx, userID); err != nil {
		return err
	}
	return tx.DeleteUserEmailConfirmations(ctx, userID)
}

func (s *Service) sendLink(ctx context.Context, tx *store.Queries, userID uuid.UUID, address string) error {
	now := s.Clock.Now()
	linkCount, err := tx.CountEmailConfirmations(ctx, store.CountEmailConfirmationsParams{UserID: userID, Since: now.Add(-linkLimitWindow)})
	if err != nil {
		return fmt.Errorf("count confirmation links: %w", err)
	}
	if linkCount >= linkLimit {
		return errLinkLimit
	}
	token := rand.Text()
	err = tx.InsertEmailConfirmation(ctx, store.InsertEmailConfirmationParams{TokenHash: hashToken(token), UserID: userID, Email: address, Now: now})
	if err != nil {
		return fmt.Errorf("insert confirmation link: %w", err)
	}
	language := i18n.FromContext(ctx)
	link := s.PublicURL + "/confirm-email?token=" + token
	return Enqueue(ctx, tx, userID, Message{
		To:      address,
		Subject: i18n.Translate(language, "mail.confirmation.subject", nil),
		Body:    i18n.Translate(language, "mail.confirmation.body", i18n.Params{"Link": link}),
	}, now)
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
