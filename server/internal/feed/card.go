package feed

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/sourcegraph/conc"

	"aaspaas/internal/commute"
	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
	"aaspaas/internal/search"
)

// Card is a job as one seeker sees it.
type Card struct {
	search.Listing
	Company search.Company
	// IsOpen reports that every seeker can find the job and apply to it.
	IsOpen        bool
	IsSaved       bool
	ApplicationID *uuid.UUID
	Fit           ranking.Fit
	MatchPct      int
	// Distance and Trip are nil when the seeker has no home.
	Distance *geo.Distance
	Trip     *commute.Trip
}

// cardBuilder holds what the cards of one request share.
type cardBuilder struct {
	seeker profile.Profile
	view   search.View
	origin *geo.Point
}

// newCardBuilder reads the profile while it syncs the index. The builder measures from the home.
func (s *Service) newCardBuilder(ctx context.Context, seekerID uuid.UUID) (*cardBuilder, error) {
	var (
		view      search.View
		syncErr   error
		indexSync conc.WaitGroup
	)
	indexSync.Go(func() { view, syncErr = s.Index.Sync(ctx) })
	seeker, err := profile.Get(ctx, s.DB.Queries, seekerID)
	indexSync.Wait()
	if err := cmp.Or(err, syncErr); err != nil {
		return nil, err
	}
	return &cardBuilder{seeker: seeker, view: view, origin: seeker.Home()}, nil
}

func (b *cardBuilder) buildCard(job search.Listing, hasOpenStatus bool, seekerActivity *activity) Card {
	company, fit := b.view.GetCompany(job.CompanyID), b.seeker.ComputeFit(job.Skills, job.MinExperience, job.SalaryMax)
	card := Card{
		Listing: job, Company: company, IsOpen: hasOpenStatus && company.IsVerified,
		IsSaved: seekerActivity.hasSaved(job.ID), ApplicationID: seekerActivity.findApplicationID(job.ID),
		Fit: fit, MatchPct: ranking.ComputeMatchPct(fit),
	}
	if b.origin != nil {
		card.Distance = new(geo.MeasureDistance(*b.origin, job.Point))
		card.Trip = new(commute.EstimateTrip(commute.Mode(b.seeker.TravelMode), *card.Distance))
	}
	return card
}
