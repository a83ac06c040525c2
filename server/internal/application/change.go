package application

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/i18n"
	"aaspaas/internal/notification"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

const maxInterviewDelay = 365 * 24 * time.Hour

// StageChange is a move to Stage. The interview fields apply to interview_scheduled; nil keeps a value.
type StageChange struct {
	Stage         store.Stage
	InterviewAt   *time.Time
	InterviewNote *string
}

// ChangeStage withdraws an application for its seeker, or moves it for its recruiter.
func (s *Service) ChangeStage(ctx context.Context, caller auth.Caller, applicationID uuid.UUID, change StageChange) (Application, error) {
	err := s.DB.Transact(ctx, func(tx *store.Queries) error {
		current, err := lockApplication(ctx, tx, caller, applicationID)
		if err != nil {
			return err
		}
		if err := checkStageChange(current.Stage, change, caller.Role); err != nil {
			return err
		}
		now := s.Clock.Now()
		update := store.SetApplicationStageParams{
			ID: applicationID, Stage: change.Stage, InterviewAt: current.InterviewAt, InterviewNote: current.InterviewNote, Now: now,
		}
		if change.Stage == store.StageInterviewScheduled {
			if err := applyInterview(&update, change); err != nil {
				return err
			}
		}
		if err := tx.SetApplicationStage(ctx, update); err != nil {
			return fmt.Errorf("set stage: %w", err)
		}
		if err := recordStage(ctx, tx, []uuid.UUID{applicationID}, change.Stage, now); err != nil {
			return err
		}
		if change.Stage == store.StageWithdrawn {
			return notification.CreateForCompany(ctx, tx, current.companyID, notification.ApplicationWithdrawn(current.JobID, applicationID), now)
		}
		if current.SeekerID == nil {
			return nil
		}
		event := notification.StageChanged(current.JobID, applicationID, change.Stage, update.InterviewAt)
		return notification.Create(ctx, tx, *current.SeekerID, event, now)
	})
	if err != nil {
		return Application{}, err
	}
	return s.Get(ctx, caller, applicationID)
}

func checkStageChange(current store.Stage, change StageChange, role store.UserRole) error {
	isWithdrawal := change.Stage == store.StageWithdrawn
	isRepeat := change.Stage == current && change.InterviewAt == nil && change.InterviewNote == nil
	switch {
	case role == store.UserRoleSeeker && !isWithdrawal:
		return apperr.Forbidden("employers_only")
	case role == store.UserRoleEmployer && isWithdrawal:
		return apperr.Forbidden("seekers_only")
	case isRepeat || !slices.Contains(listAllowedStages(current, role), change.Stage):
		return apperr.Conflict("stage_not_allowed").With(i18n.Params{"Stage": i18n.MessageID("stage." + current)})
	}
	return nil
}

func applyInterview(update *store.SetApplicationStageParams, change StageChange) error {
	if interviewAt := change.InterviewAt; interviewAt != nil {
		if interviewAt.Before(update.Now) {
			return apperr.Invalid("interview_in_past", "interview_at")
		}
		if interviewAt.Sub(update.Now) > maxInterviewDelay {
			return apperr.Invalid("interview_too_late", "interview_at")
		}
	}
	update.InterviewAt = cmp.Or(change.InterviewAt, update.InterviewAt)
	if change.InterviewNote != nil {
		update.InterviewNote = textinput.CleanNote(*change.InterviewNote)
	}
	return nil
}

// recordStage adds the timeline event of applications that have just entered stage.
func recordStage(ctx context.Context, tx *store.Queries, applicationIDs []uuid.UUID, stage store.Stage, now time.Time) error {
	if err := tx.InsertStageEvents(ctx, store.InsertStageEventsParams{ApplicationIds: applicationIDs, Stage: stage, Now: now}); err != nil {
		return fmt.Errorf("insert stage events: %w", err)
	}
	return nil
}
