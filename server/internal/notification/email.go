package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/i18n"
	"aaspaas/internal/mail"
	"aaspaas/internal/store"
)

// hasEmail reports whether the event is also sent as interview details or a payout receipt.
func (e Event) hasEmail() bool {
	return e.data.Variant == variantInterviewTime || e.data.Variant == variantPayoutPaid
}

// enqueueEmail does nothing for a muted notification, or for a recipient without a confirmed address.
func enqueueEmail(ctx context.Context, tx *store.Queries, notificationID uuid.UUID, now time.Time) error {
	row, err := tx.GetNotification(ctx, notificationID)
	if err != nil {
		return fmt.Errorf("read notification: %w", err)
	}
	if row.NotificationDetail.IsMuted || row.Email == nil || row.EmailConfirmedAt == nil {
		return nil
	}
	messages, err := newLocalizer(row.NotificationDetail, i18n.Language(row.Language))
	if err != nil {
		return err
	}
	message := mail.Message{To: *row.Email, Subject: messages.translate("email_subject"), Body: messages.translate("email_body")}
	return mail.Enqueue(ctx, tx, row.NotificationDetail.UserID, message, now)
}
