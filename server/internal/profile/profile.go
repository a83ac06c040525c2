// Package profile keeps the profiles of seekers.
package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/ranking"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

// ErrMissing refuses a seeker who has not finished onboarding.
var ErrMissing = apperr.NotFound("profile_missing")

// Profile is a stored profile with the e-mail address of its account.
type Profile struct {
	store.SeekerProfile
	Email *string
}

// Get returns the profile of userID, or ErrMissing.
func Get(ctx context.Context, queries *store.Queries, userID uuid.UUID) (Profile, error) {
	row, err := queries.GetProfile(ctx, userID)
	if database.IsNotFound(err) {
		return Profile{}, ErrMissing
	}
	if err != nil {
		return Profile{}, fmt.Errorf("read profile: %w", err)
	}
	return Profile{SeekerProfile: row.SeekerProfile, Email: row.Email}, nil
}

// Home returns the home position, or nil when the seeker has set none.
func (p Profile) Home() *geo.Point {
	if p.HomeLat == nil || p.HomeLng == nil {
		return nil
	}
	return &geo.Point{Lat: *p.HomeLat, Lng: *p.HomeLng}
}

// ComputeFit compares the profile with the requirements of a job.
func (p Profile) ComputeFit(jobSkills []string, minExperience, salaryMax int) ranking.Fit {
	matched, _ := skill.Split(jobSkills, p.Skills)
	return ranking.Fit{
		MatchedSkillCount: len(matched), JobSkillCount: len(jobSkills),
		ExperienceYears: p.ExperienceYears, MinExperience: minExperience,
		ExpectedSalary: p.ExpectedSalary, SalaryMax: salaryMax,
	}
}
