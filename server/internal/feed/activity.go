package feed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"aaspaas/internal/store"
)

// activity holds the jobs that one seeker has saved or applied to.
type activity store.GetSeekerActivityRow

// startActivityRead reads in the background, and returns a function that waits for the result.
func (s *Service) startActivityRead(ctx context.Context, seekerID uuid.UUID) func() (*activity, error) {
	var (
		row  store.GetSeekerActivityRow
		read errgroup.Group
	)
	read.Go(func() (err error) {
		row, err = s.DB.GetSeekerActivity(ctx, seekerID)
		return err
	})
	return func() (*activity, error) {
		if err := read.Wait(); err != nil {
			return nil, fmt.Errorf("read saved jobs and applications: %w", err)
		}
		return (*activity)(&row), nil
	}
}

func (a *activity) hasSaved(jobID uuid.UUID) bool { return slices.Contains(a.SavedJobIds, jobID) }

func (a *activity) findApplicationID(jobID uuid.UUID) *uuid.UUID {
	if index := slices.Index(a.AppliedJobIds, jobID); index >= 0 {
		return &a.ApplicationIds[index]
	}
	return nil
}
