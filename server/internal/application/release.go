package application

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/notification"
	"aaspaas/internal/store"
)

// RejectActive rejects the active applications of jobIDs. The caller has already closed those jobs in tx,
// which makes a parallel Apply either commit first or be refused.
func RejectActive(ctx context.Context, tx *store.Queries, jobIDs []uuid.UUID, now time.Time) error {
	applicationIDs, err := tx.RejectActiveApplications(ctx, store.RejectActiveApplicationsParams{JobIds: jobIDs, Now: now})
	if err != nil {
		return fmt.Errorf("reject applications: %w", err)
	}
	if err := recordStage(ctx, tx, applicationIDs, store.StageRejected, now); err != nil {
		return err
	}
	return notification.CreateForClosedJob(ctx, tx, applicationIDs, now)
}

// ReleaseSeeker withdraws the active applications of seekerID, anonymises all of them, and deletes the
// invites and the notes about that seeker. The caller has locked the user row for update.
func ReleaseSeeker(ctx context.Context, tx *store.Queries, seekerID uuid.UUID, now time.Time) error {
	if err := withdrawActive(ctx, tx, seekerID, now); err != nil {
		return err
	}
	applicationIDs, err := tx.AnonymiseApplications(ctx, seekerID)
	if err != nil {
		return fmt.Errorf("anonymise applications: %w", err)
	}
	if err := tx.ClearFeedbackNotes(ctx, applicationIDs); err != nil {
		return fmt.Errorf("clear feedback notes: %w", err)
	}
	return tx.DeleteSeekerInvites(ctx, seekerID)
}

func withdrawActive(ctx context.Context, tx *store.Queries, seekerID uuid.UUID, now time.Time) error {
	rows, err := tx.WithdrawActiveApplications(ctx, store.WithdrawActiveApplicationsParams{SeekerID: seekerID, Now: now})
	if err != nil {
		return fmt.Errorf("withdraw applications: %w", err)
	}
	applicationIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		applicationIDs[index] = row.ID
		if err := notification.CreateForCompany(ctx, tx, row.CompanyID, notification.ApplicationWithdrawn(row.JobID, row.ID), now); err != nil {
			return err
		}
	}
	return recordStage(ctx, tx, applicationIDs, store.StageWithdrawn, now)
}
