// Package talent lets a verified company find discoverable seekers.
// Everything it returns derives from the privacy cell of a home, never from the home itself.
package talent

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/search"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Index *search.Index
}

// Query selects seekers. Centre defaults to the office, and Skills to those of the job.
type Query struct {
	Centre   *geo.Point
	RadiusKm int
	Skills   []string
	JobID    *uuid.UUID
	Page     paging.Request
}

// Candidate is a seeker as an employer sees them. IsInvited and HasApplied refer to the job of the query.
type Candidate struct {
	UserID                          uuid.UUID
	Name                            string
	PhotoID                         *uuid.UUID
	Skills, MatchedSkills, JobTypes []string
	ExperienceYears, ExpectedSalary int
	Distance                        geo.Distance
	MatchPct                        int
	IsInvited, HasApplied           bool
}

// Page is one page of candidates, and the count of all pages.
type Page struct {
	paging.Page[Candidate]
	TotalCount int
}

// Counts are the numbers of seekers near a workplace.
type Counts struct {
	Within5Km, Within10Km int
}

// Search returns the seekers in range who have one of the skills, by match, then distance, then id.
func (s *Service) Search(ctx context.Context, recruiterID uuid.UUID, query Query) (Page, error) {
	employer, err := company.GetVerifiedForRecruiter(ctx, s.DB.Queries, recruiterID)
	if err != nil {
		return Page{}, err
	}
	requirements, err := s.resolveRequirements(ctx, employer.ID, query)
	if err != nil {
		return Page{}, err
	}
	centre := *cmp.Or(query.Centre, &geo.Point{Lat: employer.OfficeLat, Lng: employer.OfficeLng})
	view, err := s.Index.Sync(ctx)
	if err != nil {
		return Page{}, err
	}
	page, err := view.SearchSeekers(search.SeekerQuery{
		Circle: geo.Circle{Centre: centre, RadiusKm: cmp.Or(query.RadiusKm, geo.DefaultRadiusKm)}, Requirements: requirements, Page: query.Page,
	})
	if err != nil {
		return Page{}, err
	}
	rows, err := s.DB.ListDiscoverableSeekers(ctx, store.ListDiscoverableSeekersParams{Ids: page.IDs, JobID: query.JobID})
	if err != nil {
		return Page{}, fmt.Errorf("read seekers: %w", err)
	}
	candidates := make([]Candidate, len(rows))
	for index, row := range rows {
		candidates[index] = buildCandidate(row, centre, &requirements)
	}
	return Page{Page: paging.Page[Candidate]{Items: candidates, NextCursor: page.NextCursor}, TotalCount: page.TotalCount}, nil
}

// Count returns how many seekers near centre have one of typedSkills.
func (s *Service) Count(ctx context.Context, recruiterID uuid.UUID, centre geo.Point, typedSkills []string) (Counts, error) {
	if _, err := company.GetVerifiedForRecruiter(ctx, s.DB.Queries, recruiterID); err != nil {
		return Counts{}, err
	}
	view, err := s.Index.Sync(ctx)
	if err != nil {
		return Counts{}, err
	}
	skills := skill.Normalize(typedSkills)
	return Counts{
		Within5Km:  view.CountSeekers(geo.Circle{Centre: centre, RadiusKm: 5}, skills),
		Within10Km: view.CountSeekers(geo.Circle{Centre: centre, RadiusKm: 10}, skills),
	}, nil
}

// resolveRequirements lets every seeker meet the experience and the salary when the query names no job.
func (s *Service) resolveRequirements(ctx context.Context, companyID uuid.UUID, query Query) (search.Requirements, error) {
	requirements := search.Requirements{SalaryMax: math.MaxInt}
	if query.JobID != nil {
		job, err := s.DB.GetJobRequirements(ctx, store.GetJobRequirementsParams{ID: *query.JobID, CompanyID: companyID})
		if database.IsNotFound(err) {
			return search.Requirements{}, apperr.NotFound("job_not_found")
		}
		if err != nil {
			return search.Requirements{}, fmt.Errorf("read job: %w", err)
		}
		requirements = search.Requirements(job)
	}
	if skills := skill.Normalize(query.Skills); len(skills) > 0 {
		requirements.Skills = skills
	}
	if len(requirements.Skills) == 0 {
		return search.Requirements{}, apperr.Invalid("talent_skills_missing", "skills")
	}
	return requirements, nil
}

func buildCandidate(row store.ListDiscoverableSeekersRow, centre geo.Point, requirements *search.Requirements) Candidate {
	matchedSkills, _ := skill.Split(row.Skills, requirements.Skills)
	return Candidate{
		UserID: row.UserID, Name: row.Name, PhotoID: row.PhotoID,
		Skills: row.Skills, MatchedSkills: matchedSkills, JobTypes: row.JobTypes,
		ExperienceYears: row.ExperienceYears, ExpectedSalary: row.ExpectedSalary,
		Distance:  geo.MeasureDistance(centre, geo.Point{Lat: row.HomeLat, Lng: row.HomeLng}.PrivacyCellCentre()),
		MatchPct:  requirements.ComputeMatchPct(len(matchedSkills), row.ExperienceYears, row.ExpectedSalary),
		IsInvited: row.IsInvited, HasApplied: row.HasApplied,
	}
}
