package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/commute"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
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

// ListDetails is ListCards for details.
func (s *Service) ListDetails(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) ([]Detail, error) {
	found, err := s.lookUpJobs(ctx, store.ListPublishedJobsParams{SeekerID: seekerID, Ids: jobIDs, IncludesDescription: true})
	details := make([]Detail, len(found.cards))
	for index, card := range found.cards {
		details[index] = s.buildDetail(card, found.rows[index], &found.seeker)
	}
	return details, err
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
