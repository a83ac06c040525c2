package feed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"aaspaas/internal/store"
)

// activity holds the jobs that one seeker has saved or applied to.
type activity store.GetSeekerActivityRow

func (s *Service) readActivity(ctx context.Context, seekerID uuid.UUID) (activity, error) {
	row, err := s.DB.GetSeekerActivity(ctx, seekerID)
	if err != nil {
		return activity{}, fmt.Errorf("read saved jobs and applications: %w", err)
	}
	return activity(row), nil
}

func (a *activity) hasSaved(jobID uuid.UUID) bool { return slices.Contains(a.SavedJobIds, jobID) }

func (a *activity) findApplicationID(jobID uuid.UUID) *uuid.UUID {
	if index := slices.Index(a.AppliedJobIds, jobID); index >= 0 {
		return &a.ApplicationIds[index]
	}
	return nil
}
