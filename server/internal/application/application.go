// Package application keeps applications, their stages and their interview feedback.
package application

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/clock"
	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/store"
)

var (
	errNotFound    = apperr.NotFound("application_not_found")
	errJobNotFound = apperr.NotFound("job_not_found")
)

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// Application holds only what its reader, the seeker or the recruiter, may see.
type Application struct {
	ID            uuid.UUID
	SeekerID      *uuid.UUID
	Job           JobSummary
	Stage         store.Stage
	AllowedStages []store.Stage
	MatchPct      int
	Distance      geo.Distance
	InterviewAt   *time.Time
	InterviewNote *string
	CreatedAt     time.Time
	UpdatedAt     time.Time
	Events        []store.ApplicationEvent

	// For the seeker, once shortlisted.
	Recruiter *store.ListRecruiterContactsRow

	// For the recruiter.
	Applicant         *Applicant
	Feedback          *store.InterviewFeedback
	CanRecordFeedback bool
}

// JobSummary names the job of an application.
type JobSummary struct {
	ID            uuid.UUID
	Title         string
	Status        store.JobStatus
	LocationLabel string
	CompanyName   string
	LogoID        *uuid.UUID
}

// Applicant is a seeker's profile without the home. It is empty once the account is deleted.
type Applicant struct {
	store.ListApplicantProfilesRow
	MatchedSkills []string
	IsDeleted     bool
}

// party is one side of an application. ownerID is the seeker's user id or the recruiter's company id.
type party struct {
	role    store.UserRole
	ownerID uuid.UUID
}

func getParty(ctx context.Context, queries *store.Queries, caller auth.Caller) (party, error) {
	if caller.Role != store.UserRoleEmployer {
		return party{role: store.UserRoleSeeker, ownerID: caller.UserID}, nil
	}
	owner, err := company.GetUnsuspendedForRecruiter(ctx, queries, caller.UserID)
	return party{role: store.UserRoleEmployer, ownerID: owner.ID}, err
}

func (p party) owns(application store.Application, companyID uuid.UUID) bool {
	if p.role == store.UserRoleEmployer {
		return p.ownerID == companyID
	}
	return application.SeekerID != nil && *application.SeekerID == p.ownerID
}

// Get returns an application to its seeker or its recruiter.
func (s *Service) Get(ctx context.Context, caller auth.Caller, applicationID uuid.UUID) (Application, error) {
	reader, err := getParty(ctx, s.DB.Queries, caller)
	if err != nil {
		return Application{}, err
	}
	applications, err := loadApplications(ctx, s.DB.Queries, reader, []uuid.UUID{applicationID})
	if err != nil {
		return Application{}, err
	}
	if len(applications) == 0 {
		return Application{}, errNotFound
	}
	return applications[0], nil
}

type lockedApplication struct {
	store.Application
	companyID uuid.UUID
}

// lockApplication returns an application of caller, and blocks other changes to it until tx ends.
func lockApplication(ctx context.Context, tx *store.Queries, caller auth.Caller, applicationID uuid.UUID) (lockedApplication, error) {
	writer, err := getParty(ctx, tx, caller)
	if err != nil {
		return lockedApplication{}, err
	}
	row, err := tx.GetApplicationForUpdate(ctx, applicationID)
	if err != nil && !database.IsNotFound(err) {
		return lockedApplication{}, fmt.Errorf("lock application: %w", err)
	}
	if err != nil || !writer.owns(row.Application, row.CompanyID) {
		return lockedApplication{}, errNotFound
	}
	return lockedApplication{Application: row.Application, companyID: row.CompanyID}, nil
}
