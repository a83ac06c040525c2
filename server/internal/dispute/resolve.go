package dispute

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/application"
	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/job"
	"aaspaas/internal/notification"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
)

// Get returns a dispute with the current state of its subject.
func Get(ctx context.Context, queries *store.Queries, disputeID uuid.UUID) (store.DisputeDetail, error) {
	dispute, err := queries.GetDisputeDetail(ctx, disputeID)
	if database.IsNotFound(err) {
		return dispute, apperr.NotFound("dispute_not_found")
	}
	return dispute, err
}

// ListOutcomes returns the outcomes that fit the subject of dispute. Closing and suspending stay available
// after they have happened, so that each further reporter of the same job is told the true outcome.
func ListOutcomes(dispute store.DisputeDetail) []store.DisputeOutcome {
	outcomes := []store.DisputeOutcome{store.DisputeOutcomeDismiss}
	if dispute.SubjectType == store.DisputeSubjectJob {
		outcomes = append(outcomes, store.DisputeOutcomeCloseJob, store.DisputeOutcomeSuspendCompany)
	}
	if dispute.FeedbackID != nil {
		outcomes = append(outcomes, store.DisputeOutcomeVoidFeedback)
	}
	if status := dispute.ReferralStatus; status != nil && (*status == store.ReferralStatusJoined || *status == store.ReferralStatusQualified) {
		outcomes = append(outcomes, store.DisputeOutcomeVoidReferral)
	}
	return outcomes
}

// Resolve applies outcome to an unresolved dispute and tells its reporter.
func Resolve(ctx context.Context, tx *store.Queries, dispute store.DisputeDetail, outcome store.DisputeOutcome, now time.Time) error {
	if !slices.Contains(ListOutcomes(dispute), outcome) {
		return apperr.Conflict("dispute_outcome_unavailable")
	}
	rowCount, err := tx.SetDisputeOutcome(ctx, store.SetDisputeOutcomeParams{ID: dispute.ID, Outcome: outcome, Now: now})
	if err != nil {
		return fmt.Errorf("set dispute outcome: %w", err)
	}
	if rowCount == 0 {
		return apperr.Conflict("dispute_resolved")
	}
	if err := applyOutcome(ctx, tx, dispute, outcome, now); err != nil {
		return err
	}
	return notification.Create(ctx, tx, dispute.ReporterID, notification.DisputeResolved(string(outcome)), now)
}

func applyOutcome(ctx context.Context, tx *store.Queries, dispute store.DisputeDetail, outcome store.DisputeOutcome, now time.Time) error {
	switch outcome {
	case store.DisputeOutcomeCloseJob:
		return job.Close(ctx, tx, *dispute.CompanyID, dispute.SubjectID, now)
	case store.DisputeOutcomeSuspendCompany:
		reported, err := company.Lock(ctx, tx, *dispute.CompanyID)
		if err != nil || reported.Status == store.CompanyStatusSuspended {
			return err
		}
		return company.Suspend(ctx, tx, reported, now)
	case store.DisputeOutcomeVoidFeedback:
		return application.VoidFeedback(ctx, tx, *dispute.CompanyID, *dispute.FeedbackID, now)
	case store.DisputeOutcomeVoidReferral:
		return referral.Void(ctx, tx, dispute.SubjectID)
	default:
		return nil
	}
}
