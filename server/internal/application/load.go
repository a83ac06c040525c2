package application

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

type applicationRow = store.ListApplicationsByIDRow

// loadApplications returns those of applicationIDs that reader owns, in the same order.
func loadApplications(ctx context.Context, queries *store.Queries, reader party, applicationIDs []uuid.UUID) ([]Application, error) {
	rows, err := queries.ListApplicationsByID(ctx, applicationIDs)
	if err != nil {
		return nil, fmt.Errorf("list applications: %w", err)
	}
	rows = slices.DeleteFunc(rows, func(row applicationRow) bool { return !reader.owns(row.Application, row.CompanyID) })
	events, err := queries.ListStageEvents(ctx, applicationIDs)
	if err != nil {
		return nil, fmt.Errorf("list stage events: %w", err)
	}
	eventsByApplication := map[uuid.UUID][]store.ApplicationEvent{}
	for _, event := range events {
		eventsByApplication[event.ApplicationID] = append(eventsByApplication[event.ApplicationID], event)
	}
	applications := make([]Application, len(rows))
	for index, row := range rows {
		applications[index] = newApplication(row, eventsByApplication[row.Application.ID], reader.role)
	}
	if reader.role == store.UserRoleSeeker {
		return applications, addSeekerFields(ctx, queries, applications, rows)
	}
	if err := addApplicants(ctx, queries, applications, rows); err != nil {
		return nil, err
	}
	return applications, addFeedback(ctx, queries, applications, applicationIDs)
}

func newApplication(row applicationRow, events []store.ApplicationEvent, role store.UserRole) Application {
	stored := row.Application
	return Application{
		ID: stored.ID, SeekerID: stored.SeekerID, Stage: stored.Stage, AllowedStages: listAllowedStages(stored.Stage, role),
		MatchPct: stored.MatchPct, Distance: geo.Distance(stored.CellDistanceTenthsKm),
		InterviewAt: stored.InterviewAt, InterviewNote: stored.InterviewNote,
		CreatedAt: stored.CreatedAt, UpdatedAt: stored.UpdatedAt, Events: events,
		Job: JobSummary{
			ID: stored.JobID, Title: row.JobTitle, Status: row.JobStatus, LocationLabel: row.LocationLabel,
			CompanyName: row.CompanyName, LogoID: row.LogoID,
		},
	}
}

// addSeekerFields adds the exact distance and the recruiter's contact, which a suspension hides.
func addSeekerFields(ctx context.Context, queries *store.Queries, applications []Application, rows []applicationRow) error {
	companyIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		companyIDs[index] = row.CompanyID
	}
	contacts, err := queries.ListRecruiterContacts(ctx, companyIDs)
	if err != nil {
		return fmt.Errorf("list recruiter contacts: %w", err)
	}
	contactByCompany := indexByID(contacts, func(contact store.ListRecruiterContactsRow) uuid.UUID { return contact.CompanyID })
	for index, row := range rows {
		application := &applications[index]
		application.Distance = geo.Distance(row.Application.DistanceTenthsKm)
		if hasReached(application.Events, store.StageShortlisted) && row.CompanyStatus != store.CompanyStatusSuspended {
			application.Recruiter = contactByCompany[row.CompanyID]
		}
	}
	return nil
}

func addApplicants(ctx context.Context, queries *store.Queries, applications []Application, rows []applicationRow) error {
	seekerIDs := make([]uuid.UUID, len(rows)) // uuid.Nil stands for a deleted seeker, and matches no profile.
	for index, row := range rows {
		if row.Application.SeekerID != nil {
			seekerIDs[index] = *row.Application.SeekerID
		}
	}
	profiles, err := queries.ListApplicantProfiles(ctx, seekerIDs)
	if err != nil {
		return fmt.Errorf("list applicant profiles: %w", err)
	}
	profileBySeeker := indexByID(profiles, func(profile store.ListApplicantProfilesRow) uuid.UUID { return profile.UserID })
	for index, row := range rows {
		applicant := Applicant{IsDeleted: true}
		if profile := profileBySeeker[seekerIDs[index]]; profile != nil {
			matchedSkills, _ := skill.Split(row.JobSkills, profile.Skills)
			applicant = Applicant{ListApplicantProfilesRow: *profile, MatchedSkills: matchedSkills}
		}
		applications[index].Applicant = &applicant
	}
	return nil
}

func addFeedback(ctx context.Context, queries *store.Queries, applications []Application, applicationIDs []uuid.UUID) error {
	records, err := queries.ListApplicationFeedback(ctx, applicationIDs)
	if err != nil {
		return fmt.Errorf("list feedback: %w", err)
	}
	recordByApplication := indexByID(records, func(record store.InterviewFeedback) uuid.UUID { return record.ApplicationID })
	for index := range applications {
		application := &applications[index]
		application.Feedback = recordByApplication[application.ID]
		application.CanRecordFeedback = application.Feedback == nil && hasReached(application.Events, store.StageInterviewed)
	}
	return nil
}

func indexByID[Row any](rows []Row, getID func(Row) uuid.UUID) map[uuid.UUID]*Row {
	rowByID := make(map[uuid.UUID]*Row, len(rows))
	for index, row := range rows {
		rowByID[getID(row)] = &rows[index]
	}
	return rowByID
}
