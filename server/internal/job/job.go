// Package job lets a recruiter draft, publish, edit and close jobs.
package job

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/paging"
	"aaspaas/internal/store"
)

var errNotFound = apperr.NotFound("job_not_found")

// Service holds the dependencies of the package.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Gazetteer *gazetteer.Gazetteer
}

// Job is a job as its recruiter sees it.
type Job struct {
	store.Job
	StageCounts map[store.Stage]int
}

type listKey struct {
	StatusRank int16     `json:"rank"`
	CreatedAt  time.Time `json:"time"`
	ID         uuid.UUID `json:"id"`
}

// Get returns a job of the company of userID.
func (s *Service) Get(ctx context.Context, userID, jobID uuid.UUID) (Job, error) {
	owner, err := company.GetForRecruiter(ctx, s.DB.Queries, userID)
	if err != nil {
		return Job{}, err
	}
	row, err := s.DB.GetCompanyJob(ctx, store.GetCompanyJobParams{ID: jobID, CompanyID: owner.ID})
	if database.IsNotFound(err) {
		return Job{}, errNotFound
	}
	if err != nil {
		return Job{}, fmt.Errorf("read job: %w", err)
	}
	jobs, err := addStageCounts(ctx, s.DB.Queries, []store.Job{row})
	if err != nil {
		return Job{}, err
	}
	return jobs[0], nil
}

// List is ListForCompany for the company of userID.
func (s *Service) List(ctx context.Context, userID uuid.UUID, status *store.JobStatus, page paging.Request) (paging.Page[Job], error) {
	owner, err := company.GetForRecruiter(ctx, s.DB.Queries, userID)
	if err != nil {
		return paging.Page[Job]{}, err
	}
	return ListForCompany(ctx, s.DB.Queries, owner.ID, status, page)
}

// ListForCompany returns open jobs, then drafts, then closed jobs, each newest first. A nil status selects all.
func ListForCompany(ctx context.Context, queries *store.Queries, companyID uuid.UUID, status *store.JobStatus, page paging.Request) (paging.Page[Job], error) {
	before, err := paging.DecodeCursor(page.Cursor, listKey{StatusRank: math.MaxInt16})
	if err != nil {
		return paging.Page[Job]{}, err
	}
	rows, err := queries.ListCompanyJobs(ctx, store.ListCompanyJobsParams{
		CompanyID: companyID, Status: status, RowLimit: page.Limit + 1,
		BeforeRank: int(before.StatusRank), BeforeTime: before.CreatedAt, BeforeID: before.ID,
	})
	if err != nil {
		return paging.Page[Job]{}, fmt.Errorf("list jobs: %w", err)
	}
	rowPage := paging.NewPage(rows, page.Limit, func(row store.ListCompanyJobsRow) listKey {
		return listKey{StatusRank: int16(row.StatusRank), CreatedAt: row.Job.CreatedAt, ID: row.Job.ID}
	})
	storedJobs := make([]store.Job, len(rowPage.Items))
	for index, row := range rowPage.Items {
		storedJobs[index] = row.Job
	}
	jobs, err := addStageCounts(ctx, queries, storedJobs)
	return paging.Page[Job]{Items: jobs, NextCursor: rowPage.NextCursor}, err
}

func addStageCounts(ctx context.Context, queries *store.Queries, rows []store.Job) ([]Job, error) {
	jobs := make([]Job, len(rows))
	jobIDs := make([]uuid.UUID, len(rows))
	countsByJob := make(map[uuid.UUID]map[store.Stage]int, len(rows))
	for index, row := range rows {
		countsByJob[row.ID] = map[store.Stage]int{}
		jobs[index], jobIDs[index] = Job{Job: row, StageCounts: countsByJob[row.ID]}, row.ID
	}
	counts, err := queries.ListStageCounts(ctx, jobIDs)
	if err != nil {
		return nil, fmt.Errorf("list stage counts: %w", err)
	}
	for _, count := range counts {
		countsByJob[count.JobID][count.Stage] = count.ApplicationCount
	}
	return jobs, nil
}
