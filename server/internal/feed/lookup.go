package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/search"
	"aaspaas/internal/store"
)

// lookup is the result of reading jobs by id. cards and rows are parallel.
type lookup struct {
	seeker profile.Profile
	cards  []Card
	rows   []store.ListPublishedJobsRow
}

// ListCards returns cards in the order of jobIDs. It omits a job that the seeker may not read.
func (s *Service) ListCards(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) ([]Card, error) {
	found, err := s.lookUpJobs(ctx, store.ListPublishedJobsParams{SeekerID: seekerID, Ids: jobIDs})
	return found.cards, err
}

// lookUpJobs reads from the database, which also has the jobs that a search no longer finds.
// A seeker may read an open job, and one that they saved, applied to or were invited to.
func (s *Service) lookUpJobs(ctx context.Context, params store.ListPublishedJobsParams) (lookup, error) {
	activityRead := s.startActivityRead(ctx, params.SeekerID)
	defer activityRead.Wait()
	builder, err := s.newCardBuilder(ctx, params.SeekerID)
	if err != nil {
		return lookup{}, err
	}
	rows, err := s.DB.ListPublishedJobs(ctx, params)
	if err != nil {
		return lookup{}, fmt.Errorf("read jobs: %w", err)
	}
	seekerActivity, err := activityRead.getResult()
	if err != nil {
		return lookup{}, err
	}
	found := lookup{seeker: builder.seeker}
	for _, row := range rows {
		card := builder.buildCard(toListing(row), row.Status == store.JobStatusOpen, seekerActivity)
		if card.IsOpen || card.IsSaved || card.ApplicationID != nil || row.IsInvited {
			found.cards, found.rows = append(found.cards, card), append(found.rows, row)
		}
	}
	return found, nil
}

func toListing(row store.ListPublishedJobsRow) search.Listing {
	return search.Listing{
		ID: row.ID, CompanyID: row.CompanyID, Title: row.Title, LocationLabel: row.LocationLabel, JobType: row.JobType,
		SalaryMin: row.SalaryMin, SalaryMax: row.SalaryMax, MinExperience: row.MinExperience,
		Point: geo.Point{Lat: row.Lat, Lng: row.Lng}, Skills: row.Skills, Perks: row.Perks, PublishedAt: row.PublishedAt,
	}
}
