package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/paging"
	"aaspaas/internal/store"
)

// Save adds a job that the seeker may read to their saved jobs. Repeating it changes nothing.
func (s *Service) Save(ctx context.Context, seekerID, jobID uuid.UUID) error {
	if _, err := s.GetDetail(ctx, seekerID, jobID); err != nil {
		return err
	}
	return s.DB.InsertSavedJob(ctx, store.InsertSavedJobParams{SeekerID: seekerID, JobID: jobID, Now: s.Clock.Now()})
}

// Unsave removes a job from the saved jobs, if it is among them.
func (s *Service) Unsave(ctx context.Context, seekerID, jobID uuid.UUID) error {
	return s.DB.DeleteSavedJob(ctx, store.DeleteSavedJobParams{SeekerID: seekerID, JobID: jobID})
}

// ListSaved returns the saved jobs, closed ones included, last saved first.
func (s *Service) ListSaved(ctx context.Context, seekerID uuid.UUID, request paging.Request) (CardPage, error) {
	before, err := paging.DecodeCursor(request.Cursor, paging.FirstTimeKey)
	if err != nil {
		return CardPage{}, err
	}
	rows, err := s.DB.ListSavedJobs(ctx, store.ListSavedJobsParams{
		SeekerID: seekerID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: request.Limit + 1,
	})
	if err != nil {
		return CardPage{}, fmt.Errorf("list saved jobs: %w", err)
	}
	totalCount, err := s.DB.CountSavedJobs(ctx, seekerID)
	if err != nil {
		return CardPage{}, fmt.Errorf("count saved jobs: %w", err)
	}
	page := paging.NewPage(rows, request.Limit, func(row store.ListSavedJobsRow) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.JobID}
	})
	jobIDs := make([]uuid.UUID, len(page.Items))
	for index, row := range page.Items {
		jobIDs[index] = row.JobID
	}
	cards, err := s.ListCards(ctx, seekerID, jobIDs)
	return CardPage{Page: paging.Page[Card]{Items: cards, NextCursor: page.NextCursor}, TotalCount: totalCount}, err
}
