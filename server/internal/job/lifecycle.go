package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/application"
	"aaspaas/internal/auth"
	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/notification"
	"aaspaas/internal/store"
)

// Create saves a job. Without changes, it is a full-time draft with one opening at the office.
// A repeated idempotencyKey returns the job that it created, and ignores changes.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, changes Changes, idempotencyKey *string) (created Job, isNew bool, err error) {
	var jobID uuid.UUID
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		owner, err := lockRecruiter(ctx, tx, userID)
		if err != nil {
			return err
		}
		if idempotencyKey != nil {
			jobID, err = tx.GetJobIDByIdempotencyKey(ctx, store.GetJobIDByIdempotencyKeyParams{
				CompanyID: owner.ID, IdempotencyKey: *idempotencyKey,
			})
			if !database.IsNotFound(err) {
				return err
			}
		}
		isNew = true
		now := s.Clock.Now()
		job, err := s.applyChanges(newDraft(owner), owner, changes, now)
		if err != nil {
			return err
		}
		jobID, err = tx.InsertJob(ctx, store.InsertJobParams{
			CompanyID: owner.ID, Status: job.Status, PublishedAt: job.PublishedAt, Now: now, IdempotencyKey: idempotencyKey,
			Title: job.Title, Description: job.Description, Skills: job.Skills, Perks: job.Perks,
			JobType: job.JobType, Openings: job.Openings, MinExperience: job.MinExperience,
			SalaryMin: job.SalaryMin, SalaryMax: job.SalaryMax, Lat: job.Lat, Lng: job.Lng, LocationLabel: job.LocationLabel,
		})
		if err != nil || job.Status != store.JobStatusOpen {
			return err
		}
		return notification.AnnounceJob(ctx, tx, jobID, now)
	})
	if err != nil {
		return Job{}, false, err
	}
	created, err = s.Get(ctx, userID, jobID)
	return created, isNew, err
}

// Update edits, publishes or closes a job. Closing rejects its active applications.
func (s *Service) Update(ctx context.Context, userID, jobID uuid.UUID, changes Changes) (Job, error) {
	err := s.DB.Transact(ctx, func(tx *store.Queries) error {
		owner, current, err := lockJob(ctx, tx, userID, jobID)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		job, err := s.applyChanges(current, owner, changes, now)
		if err != nil {
			return err
		}
		err = tx.UpdateJob(ctx, store.UpdateJobParams{
			ID: jobID, Status: job.Status, PublishedAt: job.PublishedAt, Now: now,
			Title: job.Title, Description: job.Description, Skills: job.Skills, Perks: job.Perks,
			JobType: job.JobType, Openings: job.Openings, MinExperience: job.MinExperience,
			SalaryMin: job.SalaryMin, SalaryMax: job.SalaryMax, Lat: job.Lat, Lng: job.Lng, LocationLabel: job.LocationLabel,
		})
		switch {
		case err != nil || job.Status == current.Status:
			return err
		case job.Status == store.JobStatusOpen:
			return notification.AnnounceJob(ctx, tx, jobID, now)
		default:
			return application.RejectActive(ctx, tx, []uuid.UUID{jobID}, now)
		}
	})
	if err != nil {
		return Job{}, err
	}
	return s.Get(ctx, userID, jobID)
}

// DeleteDraft deletes a job that was never published.
func (s *Service) DeleteDraft(ctx context.Context, userID, jobID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		_, job, err := lockJob(ctx, tx, userID, jobID)
		if err != nil {
			return err
		}
		if job.Status != store.JobStatusDraft {
			return apperr.Conflict("job_already_published")
		}
		return tx.DeleteDraftJob(ctx, jobID)
	})
}

// Close closes one job of companyID, if it is open, and rejects its active applications.
func Close(ctx context.Context, tx *store.Queries, companyID, jobID uuid.UUID, now time.Time) error {
	return closeOpenJobs(ctx, tx, store.CloseOpenJobsParams{CompanyID: companyID, ID: &jobID, Now: now})
}

// CloseCompanyJobs is Close for every job of companyID.
func CloseCompanyJobs(ctx context.Context, tx *store.Queries, companyID uuid.UUID, now time.Time) error {
	return closeOpenJobs(ctx, tx, store.CloseOpenJobsParams{CompanyID: companyID, Now: now})
}

func closeOpenJobs(ctx context.Context, tx *store.Queries, selection store.CloseOpenJobsParams) error {
	jobIDs, err := tx.CloseOpenJobs(ctx, selection)
	if err != nil {
		return fmt.Errorf("close jobs: %w", err)
	}
	return application.RejectActive(ctx, tx, jobIDs, selection.Now)
}

// lockRecruiter returns the company of userID. Its lock keeps a parallel account deletion from missing an open job.
func lockRecruiter(ctx context.Context, tx *store.Queries, userID uuid.UUID) (company.Company, error) {
	if err := auth.LockAccount(ctx, tx, userID); err != nil {
		return company.Company{}, err
	}
	return company.GetForRecruiter(ctx, tx, userID)
}

func lockJob(ctx context.Context, tx *store.Queries, userID, jobID uuid.UUID) (company.Company, store.Job, error) {
	owner, err := lockRecruiter(ctx, tx, userID)
	if err != nil {
		return company.Company{}, store.Job{}, err
	}
	job, err := tx.GetCompanyJobForUpdate(ctx, store.GetCompanyJobForUpdateParams{ID: jobID, CompanyID: owner.ID})
	if database.IsNotFound(err) {
		err = errNotFound
	}
	return owner, job, err
}
