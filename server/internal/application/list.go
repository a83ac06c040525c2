package application

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"aaspaas/internal/auth"
	"aaspaas/internal/database"
	"aaspaas/internal/paging"
	"aaspaas/internal/store"
)

// Page is one page of applications, with the length of the whole list.
type Page struct {
	paging.Page[Application]
	TotalCount int
}

// ApplicantFilter selects and orders the applicants of a job. A nil Stage selects all.
type ApplicantFilter struct {
	JobID          uuid.UUID
	Stage          *store.Stage
	IsNearestFirst bool
}

type applicantKey struct {
	NegatedMatch int32     `json:"match"`
	Distance     int32     `json:"distance"`
	ID           uuid.UUID `json:"id"`
}

// ListForSeeker returns the applications of seekerID, most recently changed first.
func (s *Service) ListForSeeker(ctx context.Context, seekerID uuid.UUID, page paging.Request) (Page, error) {
	before, err := paging.DecodeCursor(page.Cursor, paging.FirstTimeKey)
	if err != nil {
		return Page{}, err
	}
	totalCount, err := s.DB.CountSeekerApplications(ctx, seekerID)
	if err != nil {
		return Page{}, fmt.Errorf("count applications: %w", err)
	}
	rows, err := s.DB.ListSeekerApplicationKeys(ctx, store.ListSeekerApplicationKeysParams{
		SeekerID: seekerID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: page.Limit + 1,
	})
	if err != nil {
		return Page{}, fmt.Errorf("list application keys: %w", err)
	}
	keys := paging.NewPage(rows, page.Limit, func(row store.ListSeekerApplicationKeysRow) paging.TimeKey {
		return paging.TimeKey{Time: row.UpdatedAt, ID: row.ID}
	})
	applicationIDs := make([]uuid.UUID, len(keys.Items))
	for index, row := range keys.Items {
		applicationIDs[index] = row.ID
	}
	return s.loadPage(ctx, party{role: store.UserRoleSeeker, ownerID: seekerID}, applicationIDs, keys.NextCursor, totalCount)
}

// ListForJob returns the applicants of a job of recruiter, by best match or by distance.
func (s *Service) ListForJob(ctx context.Context, recruiter auth.Caller, filter ApplicantFilter, page paging.Request) (Page, error) {
	reader, err := getParty(ctx, s.DB.Queries, recruiter)
	if err != nil {
		return Page{}, err
	}
	totalCount, err := s.DB.CountJobApplications(ctx, store.CountJobApplicationsParams{JobID: filter.JobID, CompanyID: reader.ownerID, Stage: filter.Stage})
	if database.IsNotFound(err) {
		return Page{}, errJobNotFound
	}
	if err != nil {
		return Page{}, fmt.Errorf("count applicants: %w", err)
	}
	rows, err := s.listApplicantKeys(ctx, filter, page)
	if err != nil {
		return Page{}, err
	}
	keys := paging.NewPage(rows, page.Limit, func(row store.ListApplicantKeysByMatchRow) applicantKey {
		return applicantKey{NegatedMatch: int32(row.NegatedMatch), Distance: int32(row.Distance), ID: row.ID}
	})
	applicationIDs := make([]uuid.UUID, len(keys.Items))
	for index, row := range keys.Items {
		applicationIDs[index] = row.ID
	}
	return s.loadPage(ctx, reader, applicationIDs, keys.NextCursor, totalCount)
}

func (s *Service) listApplicantKeys(ctx context.Context, filter ApplicantFilter, page paging.Request) ([]store.ListApplicantKeysByMatchRow, error) {
	after, err := paging.DecodeCursor(page.Cursor, applicantKey{NegatedMatch: math.MinInt32, Distance: math.MinInt32})
	if err != nil {
		return nil, err
	}
	if !filter.IsNearestFirst {
		return s.DB.ListApplicantKeysByMatch(ctx, store.ListApplicantKeysByMatchParams{
			JobID: filter.JobID, Stage: filter.Stage, RowLimit: page.Limit + 1,
			AfterNegatedMatch: int(after.NegatedMatch), AfterDistance: int(after.Distance), AfterID: after.ID,
		})
	}
	nearestRows, err := s.DB.ListApplicantKeysByDistance(ctx, store.ListApplicantKeysByDistanceParams{
		JobID: filter.JobID, Stage: filter.Stage, RowLimit: page.Limit + 1,
		AfterDistance: int(after.Distance), AfterNegatedMatch: int(after.NegatedMatch), AfterID: after.ID,
	})
	rows := make([]store.ListApplicantKeysByMatchRow, len(nearestRows))
	for index, row := range nearestRows {
		rows[index] = store.ListApplicantKeysByMatchRow(row)
	}
	return rows, err
}

func (s *Service) loadPage(ctx context.Context, reader party, applicationIDs []uuid.UUID, nextCursor *string, totalCount int) (Page, error) {
	applications, err := loadApplications(ctx, s.DB.Queries, reader, applicationIDs)
	return Page{Page: paging.Page[Application]{Items: applications, NextCursor: nextCursor}, TotalCount: totalCount}, err
}
