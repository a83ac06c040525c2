package feed

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"aaspaas/internal/commute"
	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
	"aaspaas/internal/search"
	"aaspaas/internal/store"
)

// Card is a job as one seeker sees it.
type Card struct {
	store.ListPublishedJobsRow
	Company  search.Company
	Fit      ranking.Fit
	MatchPct int
	// Distance and Trip are nil when the seeker has no home.
	Distance *geo.Distance
	Trip     *commute.Trip
}

// IsOpen reports whether every seeker can find the job and apply to it.
func (c *Card) IsOpen() bool { return c.Status == store.JobStatusOpen && c.Company.IsVerified }

func (c *Card) needsInvite() bool { return !c.IsOpen() && !c.IsSaved && c.ApplicationID == nil }

// cardRequest holds what the cards of one request share.
type cardRequest struct {
	seeker              profile.Profile
	view                search.View
	origin              *geo.Point
	includesDescription bool
}

// ListCards returns cards in the order of jobIDs. It omits a job that the seeker may not read.
// A seeker may read an open job, and one that they saved, applied to or were invited to.
func (s *Service) ListCards(ctx context.Context, seekerID uuid.UUID, jobIDs []uuid.UUID) ([]Card, error) {
	request, err := s.prepareRequest(ctx, seekerID)
	if err != nil {
		return nil, err
	}
	return s.readCards(ctx, request, jobIDs)
}

// prepareRequest reads the profile while it syncs the index, and measures from the home.
func (s *Service) prepareRequest(ctx context.Context, seekerID uuid.UUID) (*cardRequest, error) {
	var (
		request   cardRequest
		indexSync errgroup.Group
	)
	indexSync.Go(func() (err error) {
		request.view, err = s.Index.Sync(ctx)
		return err
	})
	seeker, profileErr := profile.Get(ctx, s.DB.Queries, seekerID)
	if err := cmp.Or(indexSync.Wait(), profileErr); err != nil {
		return nil, err
	}
	request.seeker, request.origin = seeker, seeker.Home()
	return &request, nil
}

func (s *Service) readCards(ctx context.Context, request *cardRequest, jobIDs []uuid.UUID) ([]Card, error) {
	rows, err := s.DB.ListPublishedJobs(ctx, store.ListPublishedJobsParams{
		SeekerID: request.seeker.UserID, Ids: jobIDs, IncludesDescription: request.includesDescription,
	})
	if err != nil {
		return nil, fmt.Errorf("read jobs: %w", err)
	}
	slices.SortFunc(rows, func(a, b store.ListPublishedJobsRow) int {
		return slices.Index(jobIDs, a.ID) - slices.Index(jobIDs, b.ID)
	})
	cards := make([]Card, len(rows))
	for index, row := range rows {
		cards[index] = request.buildCard(row)
	}
	return s.removeUnreadable(ctx, request.seeker.UserID, cards)
}

// removeUnreadable reads invites only when a card needs one, which no search result does unless its job just closed.
func (s *Service) removeUnreadable(ctx context.Context, seekerID uuid.UUID, cards []Card) ([]Card, error) {
	var jobIDs []uuid.UUID
	for _, card := range cards {
		if card.needsInvite() {
			jobIDs = append(jobIDs, card.ID)
		}
	}
	if len(jobIDs) == 0 {
		return cards, nil
	}
	invitedIDs, err := s.DB.ListInvitedJobIDs(ctx, store.ListInvitedJobIDsParams{SeekerID: seekerID, JobIds: jobIDs})
	if err != nil {
		return nil, fmt.Errorf("read invites: %w", err)
	}
	return slices.DeleteFunc(cards, func(card Card) bool { return card.needsInvite() && !slices.Contains(invitedIDs, card.ID) }), nil
}

func (r *cardRequest) buildCard(row store.ListPublishedJobsRow) Card {
	fit := r.seeker.ComputeFit(row.Skills, row.MinExperience, row.SalaryMax)
	card := Card{ListPublishedJobsRow: row, Company: r.view.GetCompany(row.CompanyID), Fit: fit, MatchPct: ranking.ComputeMatchPct(fit)}
	if r.origin != nil {
		card.Distance = new(geo.MeasureDistance(*r.origin, geo.Point{Lat: row.Lat, Lng: row.Lng}))
		card.Trip = new(commute.EstimateTrip(commute.Mode(r.seeker.TravelMode), *card.Distance))
	}
	return card
}
