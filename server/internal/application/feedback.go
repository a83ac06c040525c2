package application

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/database"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// FeedbackInput is a recruiter's record of one interview.
type FeedbackInput struct {
	ApplicationID uuid.UUID
	Attended      bool
	Rating        int
	Note          string
}

// RecordFeedback saves the only feedback of an application that has reached the interviewed stage.
func (s *Service) RecordFeedback(ctx context.Context, recruiter auth.Caller, input FeedbackInput) (feedback store.InterviewFeedback, err error) {
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		application, err := lockApplication(ctx, tx, recruiter, input.ApplicationID)
		if err != nil {
			return err
		}
		events, err := tx.ListStageEvents(ctx, []uuid.UUID{application.ID})
		if err != nil {
			return fmt.Errorf("list stage events: %w", err)
		}
		if !hasReached(events, store.StageInterviewed) {
			return apperr.Conflict("feedback_too_early")
		}
		if application.SeekerID == nil {
			input.Note = "" // No free text about a deleted user is kept.
		}
		feedback, err = tx.InsertFeedback(ctx, store.InsertFeedbackParams{
			ApplicationID: application.ID, CompanyID: application.companyID, Now: s.Clock.Now(),
			Attended: input.Attended, Rating: input.Rating, Note: textinput.CleanNote(input.Note),
		})
		return err
	})
	if database.IsUniqueViolation(err) {
		err = apperr.Conflict("feedback_exists")
	}
	return feedback, err
}

// VoidFeedback stops a feedback record of companyID from counting towards its score.
func VoidFeedback(ctx context.Context, tx *store.Queries, companyID, feedbackID uuid.UUID, now time.Time) error {
	rowCount, err := tx.VoidFeedback(ctx, store.VoidFeedbackParams{ID: feedbackID, CompanyID: companyID, Now: now})
	if err != nil {
		return fmt.Errorf("void feedback: %w", err)
	}
	if rowCount == 0 {
		return apperr.Conflict("feedback_not_voidable")
	}
	return nil
}
