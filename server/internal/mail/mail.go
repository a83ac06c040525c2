// Package mail sends plain-text e-mail from an outbox table, and confirms addresses.
package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/queue"
	"aaspaas/internal/store"
)

// TaskSend is the task that Service.SendQueued processes.
const TaskSend queue.TaskType = "send_email"

// The delay doubles after each attempt, so the last one comes about 34 hours after the first.
const (
	firstRetryDelay = time.Minute
	maxAttemptCount = 12
)

// ErrRejected marks a failure that a retry cannot fix.
var ErrRejected = errors.New("message rejected")

// Message is one plain-text e-mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers a message. Its errors are logged, so they must not contain the address.
type Sender interface {
	SendMail(ctx context.Context, message Message) error
}

// Service holds the dependencies of the package.
type Service struct {
	DB     *database.DB
	Clock  clock.Clock
	Sender Sender
	// PublicURL is the base of the confirmation link.
	PublicURL string
}

// Enqueue adds a message for userID to the outbox.
func Enqueue(ctx context.Context, tx *store.Queries, userID uuid.UUID, message Message, now time.Time) error {
	emailID, err := tx.InsertEmail(ctx, store.InsertEmailParams{
		UserID: userID, Recipient: message.To, Subject: message.Subject, Body: message.Body, Now: now,
	})
	if err != nil {
		return fmt.Errorf("insert email: %w", err)
	}
	return queue.Enqueue(ctx, tx, TaskSend, emailID)
}

// ListDue returns the messages that are ready for an attempt.
func (s *Service) ListDue(ctx context.Context) ([]uuid.UUID, error) {
	return s.DB.ListDueEmailIDs(ctx, s.Clock.Now())
}

// SendQueued makes one attempt. It holds the row lock while it sends, so parallel calls send one copy.
func (s *Service) SendQueued(ctx context.Context, emailID uuid.UUID) error {
	now := s.Clock.Now()
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		email, err := tx.LockDueEmail(ctx, store.LockDueEmailParams{ID: emailID, Now: now})
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.Sender.SendMail(ctx, Message{To: email.Recipient, Subject: email.Subject, Body: email.Body}); err != nil {
			willRetry := !errors.Is(err, ErrRejected) && email.AttemptCount+1 < maxAttemptCount
			slog.WarnContext(ctx, "send email", "email_id", emailID, "will_retry", willRetry, "error", err)
			if willRetry {
				return tx.PostponeEmail(ctx, store.PostponeEmailParams{ID: emailID, SendAfter: now.Add(firstRetryDelay << email.AttemptCount)})
			}
		}
		return tx.DeleteEmail(ctx, emailID)
	})
}
