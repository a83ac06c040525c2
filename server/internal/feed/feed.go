// Package feed is the seeker's view of jobs: search results, cards, details and saved jobs.
package feed

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/profile"
	"aaspaas/internal/search"
	"aaspaas/internal/store"
)

// Service holds the dependencies of the package.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Index     *search.Index
	PublicURL string
}

// Criteria select jobs. Centre and RadiusKm default to the home and radius of the seeker.
type Criteria struct {
	Centre    *geo.Point
	RadiusKm  int
	JobTypes  []store.JobType
	MinSalary int
	Keywords  string
	Bounds    *geo.Bounds
}

// CardPage is one page of cards, and the count of all pages.
type CardPage struct {
	paging.Page[Card]
	TotalCount int
}

// Search returns one page of the jobs that meet criteria, with distances from its centre.
func (s *Service) Search(ctx context.Context, seekerID uuid.UUID, criteria Criteria, sort search.Sort, request paging.Request) (CardPage, error) {
	activityRead := s.startActivityRead(ctx, seekerID)
	defer activityRead.Wait()
	builder, err := s.newCardBuilder(ctx, seekerID)
	if err != nil {
		return CardPage{}, err
	}
	seeker := builder.seeker
	filter, err := criteria.toFilter(seeker.Home(), seeker.RadiusKm)
	if err != nil {
		return CardPage{}, err
	}
	page, err := builder.view.SearchJobs(search.JobQuery{
		Filter: filter, Sort: sort, Page: request,
		Seeker: search.Seeker{Skills: seeker.Skills, ExperienceYears: seeker.ExperienceYears, ExpectedSalary: seeker.ExpectedSalary},
	})
	if err != nil {
		return CardPage{}, err
	}
	seekerActivity, err := activityRead.getResult()
	if err != nil {
		return CardPage{}, err
	}
	builder.origin = &filter.Circle.Centre
	cards := make([]Card, 0, len(page.IDs))
	for _, job := range builder.view.ListListings(page.IDs) {
		if card := builder.buildCard(job, true, seekerActivity); card.IsOpen {
			cards = append(cards, card)
		}
	}
	return CardPage{Page: paging.Page[Card]{Items: cards, NextCursor: page.NextCursor}, TotalCount: page.TotalCount}, nil
}

// CountByRadius counts the jobs that meet criteria for every radius up to the largest.
func (s *Service) CountByRadius(ctx context.Context, seekerID uuid.UUID, criteria Criteria) (search.Histogram, error) {
	criteria.RadiusKm = geo.MaxRadiusKm
	filter, err := s.resolveFilter(ctx, seekerID, criteria)
	if err != nil {
		return search.Histogram{}, err
	}
	view, err := s.Index.Sync(ctx)
	if err != nil {
		return search.Histogram{}, err
	}
	return view.CountJobsByRadius(filter), nil
}

// ListClusters groups the jobs that meet criteria into map pins. viewport may be nil.
func (s *Service) ListClusters(ctx context.Context, seekerID uuid.UUID, criteria Criteria, zoom int, viewport *geo.Bounds) ([]search.Cluster, error) {
	filter, err := s.resolveFilter(ctx, seekerID, criteria)
	if err != nil {
		return nil, err
	}
	view, err := s.Index.Sync(ctx)
	if err != nil {
		return nil, err
	}
	return view.ClusterJobs(filter, zoom, viewport), nil
}

// resolveFilter reads the profile only for a missing default, because onboarding counts jobs before one exists.
func (s *Service) resolveFilter(ctx context.Context, seekerID uuid.UUID, criteria Criteria) (search.JobFilter, error) {
	if criteria.Centre != nil && criteria.RadiusKm != 0 {
		return criteria.toFilter(nil, 0)
	}
	seeker, err := profile.Get(ctx, s.DB.Queries, seekerID)
	if apperr.HasCode(err, "profile_missing") {
		return criteria.toFilter(nil, geo.DefaultRadiusKm)
	}
	if err != nil {
		return search.JobFilter{}, err
	}
	return criteria.toFilter(seeker.Home(), seeker.RadiusKm)
}

func (c Criteria) toFilter(home *geo.Point, defaultRadiusKm int) (search.JobFilter, error) {
	centre := cmp.Or(c.Centre, home)
	if centre == nil {
		return search.JobFilter{}, apperr.Invalid("search_centre_missing", "lat")
	}
	return search.JobFilter{
		Circle:   geo.Circle{Centre: *centre, RadiusKm: cmp.Or(c.RadiusKm, defaultRadiusKm)},
		JobTypes: c.JobTypes, MinSalary: c.MinSalary, Keywords: c.Keywords, Bounds: c.Bounds,
	}, nil
}
