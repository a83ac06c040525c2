package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/commute"
	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
	"aaspaas/internal/store"
)

// Card is a job as one seeker sees it.
type Card struct {
	store.ListReadableJobsRow
	Feedback ranking.Feedback
	Fit      ranking.Fit
	MatchPct int
	// Distance and Trip are nil when the seeker has no home.
	Distance *geo.Distance
	Trip     *commute.Trip
}

type cardRequest struct {
	seeker              profile.Profile
	origin              *geo.Point
	jobIDs              []uuid.UUID
	includesDescription bool
}

// ListCards returns cards in the order of jobIDs. It omits a job that the seeker may not read.
// A seeker may read a visible job, and one that they saved, applied to or were invited to.
func (s *Service) ListCards(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) ([]Card, error) {
	request, err := s.prepareRequest(ctx, seekerID, jobIDs)
	if err != nil {
		return nil, err
	}
	return s.readCards(ctx, request)
}

// prepareRequest measures from the home, and syncs the index, which supplies the feedback.
func (s *Service) prepareRequest(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) (cardRequest, error) {
	seeker, err := profile.Get(ctx, s.DB.Queries, seekerID)
	if err != nil {
		return cardRequest{}, err
	}
	return cardRequest{seeker: seeker, origin: seeker.Home(), jobIDs: jobIDs}, s.Index.Sync(ctx)
}

func (s *Service) readCards(ctx context.Context, request cardRequest) ([]Card, error) {
	rows, err := s.DB.ListReadableJobs(ctx, store.ListReadableJobsParams{
		SeekerID: request.seeker.UserID, Ids: request.jobIDs, IncludesDescription: request.includesDescription,
	})
	if err != nil {
		return nil, fmt.Errorf("read jobs: %w", err)
	}
	cards := make([]Card, len(rows))
	for index, row := range rows {
		cards[index] = s.buildCard(row, &request)
	}
	return cards, nil
}

func (s *Service) buildCard(row store.ListReadableJobsRow, request *cardRequest) Card {
	fit := request.seeker.ComputeFit(row.Skills, row.MinExperience, row.SalaryMax)
	card := Card{ListReadableJobsRow: row, Feedback: s.Index.GetFeedback(row.CompanyID), Fit: fit, MatchPct: ranking.ComputeMatchPct(fit)}
	if request.origin != nil {
		card.Distance = new(geo.MeasureDistance(*request.origin, geo.Point{Lat: row.Lat, Lng: row.Lng}))
		card.Trip = new(commute.EstimateTrip(commute.Mode(request.seeker.TravelMode), *card.Distance))
	}
	return card
}
