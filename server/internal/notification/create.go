package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/store"
)

// Create notifies userID when tx commits. It does nothing for a deleted user.
func Create(ctx context.Context, tx *store.Queries, userID uuid.UUID, event Event, now time.Time) error {
	return createForUsers(ctx, tx, []uuid.UUID{userID}, event, now)
}

// CreateForCompany is Create for every recruiter of companyID.
func CreateForCompany(ctx context.Context, tx *store.Queries, companyID uuid.UUID, event Event, now time.Time) error {
	userIDs, err := tx.ListNotifiedRecruiterIDs(ctx, companyID)
	if err != nil {
		return fmt.Errorf("list recruiters: %w", err)
	}
	return createForUsers(ctx, tx, userIDs, event, now)
}

// CreateForClosedJob tells the seeker of each application, in one statement, that its job was closed.
func CreateForClosedJob(ctx context.Context, tx *store.Queries, applicationIDs []uuid.UUID, now time.Time) error {
	data, err := json.Marshal(Data{Variant: variantJobClosed})
	if err != nil {
		return err
	}
	return tx.InsertApplicantNotifications(ctx, store.InsertApplicantNotificationsParams{ApplicationIds: applicationIDs, Data: data, Now: now})
}

func createForUsers(ctx context.Context, tx *store.Queries, userIDs []uuid.UUID, event Event, now time.Time) error {
	data, err := json.Marshal(event.data)
	if err != nil {
		return err
	}
	notificationIDs, err := tx.InsertNotifications(ctx, store.InsertNotificationsParams{
		UserIds: userIDs, Type: event.kind, JobID: event.jobID, ApplicationID: event.applicationID, Data: data, Now: now,
	})
	if err != nil {
		return fmt.Errorf("insert %s notification: %w", event.kind, err)
	}
	if !event.hasEmail() {
		return nil
	}
	for _, notificationID := range notificationIDs {
		if err := enqueueEmail(ctx, tx, notificationID, now); err != nil {
			return err
		}
	}
	return nil
}
