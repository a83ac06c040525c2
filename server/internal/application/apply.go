package application

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/notification"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
)

// Apply sends the profile of seeker to a visible job. A repeat returns the existing application, in any stage.
func (s *Service) Apply(ctx context.Context, seeker auth.Caller, jobID uuid.UUID) (application Application, isNew bool, err error) {
	key := store.FindApplicationIDParams{JobID: jobID, SeekerID: seeker.UserID}
	applicationID, err := s.DB.FindApplicationID(ctx, key)
	if database.IsNotFound(err) {
		applicationID, err = s.insertApplication(ctx, seeker.UserID, jobID)
		isNew = err == nil
	}
	if database.IsUniqueViolation(err) { // A parallel request applied first.
		applicationID, err = s.DB.FindApplicationID(ctx, key)
	}
	if err != nil {
		return Application{}, false, err
	}
	application, err = s.Get(ctx, seeker, applicationID)
	return application, isNew, err
}

func (s *Service) insertApplication(ctx context.Context, seekerID, jobID uuid.UUID) (applicationID uuid.UUID, err error) {
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		seeker, err := profile.Get(ctx, tx, seekerID)
		if err != nil {
			return err
		}
		if seeker.Home() == nil {
			return apperr.Conflict("apply_needs_home")
		}
		job, err := lockVisibleJob(ctx, tx, jobID)
		if err != nil {
			return err
		}
		now, home, workplace := s.Clock.Now(), *seeker.Home(), geo.Point{Lat: job.Lat, Lng: job.Lng}
		applicationID, err = tx.InsertApplication(ctx, store.InsertApplicationParams{
			JobID: jobID, SeekerID: seekerID, Now: now,
			MatchPct:             ranking.ComputeMatchPct(seeker.ComputeFit(job.Skills, job.MinExperience, job.SalaryMax)),
			DistanceTenthsKm:     int(geo.MeasureDistance(home, workplace)),
			CellDistanceTenthsKm: int(geo.MeasureDistance(home.PrivacyCellCentre(), workplace)),
		})
		if err != nil {
			return fmt.Errorf("insert application: %w", err)
		}
		if err := tx.AcceptInvite(ctx, store.AcceptInviteParams{JobID: jobID, SeekerID: seekerID}); err != nil {
			return fmt.Errorf("accept invite: %w", err)
		}
		if err := recordStage(ctx, tx, []uuid.UUID{applicationID}, store.StageApplied, now); err != nil {
			return err
		}
		if err := referral.Qualify(ctx, tx, seekerID, now); err != nil {
			return fmt.Errorf("qualify referral: %w", err)
		}
		return notification.CreateForCompany(ctx, tx, job.CompanyID, notification.Applied(jobID, applicationID), now)
	})
	return applicationID, err
}

// lockVisibleJob returns an open job of a verified company, and delays its closing until tx ends.
func lockVisibleJob(ctx context.Context, tx *store.Queries, jobID uuid.UUID) (store.GetPublishedJobForShareRow, error) {
	job, err := tx.GetPublishedJobForShare(ctx, jobID)
	switch {
	case database.IsNotFound(err):
		return job, errJobNotFound
	case err != nil:
		return job, fmt.Errorf("lock job: %w", err)
	case job.Status != store.JobStatusOpen || job.CompanyStatus != store.CompanyStatusVerified:
		return job, apperr.Conflict("job_not_accepting")
	}
	return job, nil
}
