package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/commute"
	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
	"aaspaas/internal/search"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

// Detail is a card with its description, and the reasons for its match and rank.
type Detail struct {
	Card
	Description                  string
	Openings                     int
	MatchedSkills, MissingSkills []string
	ShareURL                     string
	// Points and Month are nil when the seeker has no home. Points are those within RadiusKm.
	Points                *ranking.Points
	RadiusKm              int
	Month                 *commute.Month
	CurrentCommuteMinutes *int
}

// GetDetail returns one job that the seeker may read.
func (s *Service) GetDetail(ctx context.Context, seekerID, jobID uuid.UUID) (Detail, error) {
	details, err := s.ListDetails(ctx, seekerID, []uuid.UUID{jobID})
	if err != nil {
		return Detail{}, err
	}
	if len(details) == 0 {
		return Detail{}, apperr.NotFound("job_not_found")
	}
	return details[0], nil
}

// ListCards is ListDetails for cards.
func (s *Service) ListCards(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) ([]Card, error) {
	details, err := s.ListDetails(ctx, seekerID, jobIDs)
	cards := make([]Card, len(details))
	for index, detail := range details {
		cards[index] = detail.Card
	}
	return cards, err
}

// ListDetails reads jobs from the database, in the order of jobIDs. It omits a job that the seeker may not read.
// A seeker may read an open job, and one that they saved, applied to or were invited to.
func (s *Service) ListDetails(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) ([]Detail, error) {
	waitForActivity := s.startActivityRead(ctx, seekerID)
	builder, err := s.newCardBuilder(ctx, seekerID)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListPublishedJobs(ctx, store.ListPublishedJobsParams{SeekerID: seekerID, Ids: jobIDs})
	if err != nil {
		return nil, fmt.Errorf("read jobs: %w", err)
	}
	seekerActivity, err := waitForActivity()
	if err != nil {
		return nil, err
	}
	details := make([]Detail, 0, len(rows))
	for _, row := range rows {
		card := builder.buildCard(toListing(row), row.Status == store.JobStatusOpen, seekerActivity)
		if card.IsOpen || card.IsSaved || card.ApplicationID != nil || row.IsInvited {
			details = append(details, s.buildDetail(card, row, &builder.seeker))
		}
	}
	return details, nil
}

func toListing(row store.ListPublishedJobsRow) search.Listing {
	return search.Listing{
		ID: row.ID, CompanyID: row.CompanyID, Title: row.Title, LocationLabel: row.LocationLabel, JobType: row.JobType,
		SalaryMin: row.SalaryMin, SalaryMax: row.SalaryMax, MinExperience: row.MinExperience,
		Point: geo.Point{Lat: row.Lat, Lng: row.Lng}, Skills: row.Skills, Perks: row.Perks, PublishedAt: row.PublishedAt,
	}
}

func (s *Service) buildDetail(card Card, row store.ListPublishedJobsRow, seeker *profile.Profile) Detail {
	detail := Detail{
		Card:                  card,
		Description:           row.Description,
		Openings:              row.Openings,
		ShareURL:              fmt.Sprintf("%s/j/%s?ref=%s", s.PublicURL, card.ID, seeker.ReferralCode),
		RadiusKm:              seeker.RadiusKm,
		CurrentCommuteMinutes: seeker.CurrentCommuteMinutes,
	}
	detail.MatchedSkills, detail.MissingSkills = skill.Split(card.Skills, seeker.Skills)
	if card.Distance != nil {
		detail.Points = new(ranking.ExplainScore(card.MatchPct, card.Company.Feedback, *card.Distance, seeker.RadiusKm))
		detail.Month = new(commute.EstimateMonth(*card.Trip, seeker.CurrentCommuteMinutes))
	}
	return detail
}
