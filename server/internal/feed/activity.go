package feed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/sourcegraph/conc"

	"aaspaas/internal/store"
)

// activity holds the jobs that one seeker has saved or applied to.
type activity store.GetSeekerActivityRow

// activityRead reads an activity in the background. Defer its Wait, because a query that outlives
// its request is cancelled, and pgx then closes the connection.
type activityRead struct {
	conc.WaitGroup
	row store.GetSeekerActivityRow
	err error
}

func (s *Service) startActivityRead(ctx context.Context, seekerID uuid.UUID) *activityRead {
	read := &activityRead{}
	read.Go(func() { read.row, read.err = s.DB.GetSeekerActivity(ctx, seekerID) })
	return read
}

func (r *activityRead) getResult() (*activity, error) {
	r.Wait()
	if r.err != nil {
		return nil, fmt.Errorf("read saved jobs and applications: %w", r.err)
	}
	return (*activity)(&r.row), nil
}

func (a *activity) hasSaved(jobID uuid.UUID) bool { return slices.Contains(a.SavedJobIds, jobID) }

func (a *activity) findApplicationID(jobID uuid.UUID) *uuid.UUID {
	if index := slices.Index(a.AppliedJobIds, jobID); index >= 0 {
		return &a.ApplicationIds[index]
	}
	return nil
}
