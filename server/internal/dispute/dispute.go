// Package dispute takes reports on jobs, referrals and payouts, and applies the outcome that staff choose.
package dispute

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

const (
	limitWindow        = 24 * time.Hour
	maxReportsInWindow = 20
)

var reasonsBySubject = map[store.DisputeSubject][]store.DisputeReason{
	store.DisputeSubjectJob: {
		store.DisputeReasonAsksForMoney, store.DisputeReasonFake, store.DisputeReasonFilled,
		store.DisputeReasonAbusive, store.DisputeReasonInterviewDidNotHappen, store.DisputeReasonOther,
	},
	store.DisputeSubjectReferral: {store.DisputeReasonRewardMissing, store.DisputeReasonOther},
	store.DisputeSubjectPayout:   {store.DisputeReasonPayoutMissing, store.DisputeReasonOther},
}

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// Report is a dispute as a seeker files it.
type Report struct {
	SubjectType store.DisputeSubject
	SubjectID   uuid.UUID
	Reason      store.DisputeReason
	Note        string
}

// Create files a report on a published job, or on a referral or payout of reporterID.
// While it is unresolved, another report on the same subject updates it.
func (s *Service) Create(ctx context.Context, reporterID uuid.UUID, report Report) (dispute store.Dispute, err error) {
	if !slices.Contains(reasonsBySubject[report.SubjectType], report.Reason) {
		return dispute, apperr.InvalidValue("value_invalid", "reason", nil)
	}
	canReport, err := s.DB.CanReportSubject(ctx, store.CanReportSubjectParams{SubjectType: report.SubjectType, SubjectID: report.SubjectID, ReporterID: reporterID})
	if err != nil {
		return dispute, fmt.Errorf("find subject: %w", err)
	}
	if !canReport {
		return dispute, apperr.NotFound("dispute_subject_not_found")
	}
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		now := s.Clock.Now()
		if err := checkLimit(ctx, tx, reporterID, now); err != nil {
			return err
		}
		dispute, err = tx.UpsertDispute(ctx, store.UpsertDisputeParams{
			ReporterID: reporterID, SubjectType: report.SubjectType, SubjectID: report.SubjectID,
			Reason: report.Reason, Note: textinput.CleanNote(report.Note), Now: now,
		})
		return err
	})
	return dispute, err
}

func checkLimit(ctx context.Context, tx *store.Queries, reporterID uuid.UUID, now time.Time) error {
	if err := auth.LockAccount(ctx, tx, reporterID); err != nil {
		return err
	}
	reportCount, err := tx.CountDisputesSince(ctx, store.CountDisputesSinceParams{ReporterID: reporterID, Since: now.Add(-limitWindow)})
	if err == nil && reportCount >= maxReportsInWindow {
		return apperr.RateLimited("dispute_limit").With(i18n.Params{"Max": maxReportsInWindow})
	}
	return err
}

// ReleaseUser deletes the notes of an account that is being deleted. Its reports stay in the queue.
func ReleaseUser(ctx context.Context, tx *store.Queries, userID uuid.UUID) error {
	return tx.ClearDisputeNotes(ctx, userID)
}
