package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/queue"
	"aaspaas/internal/ranking"
	"aaspaas/internal/store"
)

// TaskSendJobAlerts is the task that Service.SendJobAlerts processes.
const TaskSendJobAlerts queue.TaskType = "send_job_alerts"

const (
	minAlertMatchPct = 60
	dailyAlertLimit  = 5
	alertBatchSize   = 1000
)

type (
	announcedJob = store.LockDueJobAnnouncementRow
	nearbySeeker = store.ListSeekersInBoundsRow
)

// AnnounceJob records that the alerts for a newly published job are due. Its cost does not depend on
// the number of seekers. The alerts of a company that is not verified wait until it is.
func AnnounceJob(ctx context.Context, tx *store.Queries, jobID uuid.UUID, now time.Time) error {
	if err := tx.InsertJobAnnouncement(ctx, store.InsertJobAnnouncementParams{JobID: jobID, Now: now}); err != nil {
		return fmt.Errorf("insert job announcement: %w", err)
	}
	return queue.Enqueue(ctx, tx, TaskSendJobAlerts, jobID)
}

// ListDueJobAlerts returns the jobs that SendJobAlerts has not finished.
func (s *Service) ListDueJobAlerts(ctx context.Context) ([]uuid.UUID, error) {
	return s.DB.ListDueJobAnnouncementIDs(ctx)
}

// SendJobAlerts notifies the seekers that jobID suits. Each batch commits with the position of the scan,
// so memory is bounded, and a repeated or parallel call continues the scan and alerts nobody twice.
func (s *Service) SendJobAlerts(ctx context.Context, jobID uuid.UUID) (err error) {
	for isDone := false; !isDone && err == nil; {
		err = s.DB.Transact(ctx, func(tx *store.Queries) (batchErr error) {
			isDone, batchErr = sendAlertBatch(ctx, tx, jobID, s.Clock.Now())
			return batchErr
		})
	}
	return err
}

func sendAlertBatch(ctx context.Context, tx *store.Queries, jobID uuid.UUID, now time.Time) (isDone bool, err error) {
	job, err := tx.LockDueJobAnnouncement(ctx, jobID)
	if database.IsNotFound(err) {
		return true, nil
	}
	if err != nil {
		return false, fmt.Errorf("lock job announcement: %w", err)
	}
	if job.Status != store.JobStatusOpen {
		return true, tx.DeleteJobAnnouncement(ctx, jobID)
	}
	bounds := geo.Circle{Centre: geo.Point{Lat: job.Lat, Lng: job.Lng}, RadiusKm: geo.MaxRadiusKm}.Bounds()
	seekers, err := tx.ListSeekersInBounds(ctx, store.ListSeekersInBoundsParams{
		AfterLat: max(job.LastHomeLat, bounds.South), AfterUserID: job.LastUserID,
		North: bounds.North, West: bounds.West, East: bounds.East, RowLimit: alertBatchSize,
	})
	if err != nil {
		return false, fmt.Errorf("list seekers: %w", err)
	}
	if err := alertSeekers(ctx, tx, jobID, selectSuitedSeekers(job, seekers), now); err != nil {
		return false, err
	}
	if len(seekers) < alertBatchSize {
		return true, tx.DeleteJobAnnouncement(ctx, jobID)
	}
	last := seekers[len(seekers)-1]
	return false, tx.AdvanceJobAnnouncement(ctx, store.AdvanceJobAnnouncementParams{JobID: jobID, LastHomeLat: last.HomeLat, LastUserID: last.UserID})
}

func alertSeekers(ctx context.Context, tx *store.Queries, jobID uuid.UUID, userIDs []uuid.UUID, now time.Time) error {
	countedUserIDs, err := tx.CountJobAlerts(ctx, store.CountJobAlertsParams{UserIds: userIDs, DayStart: clock.StartOfDay(now), DailyLimit: dailyAlertLimit})
	if err != nil {
		return fmt.Errorf("count alerts: %w", err)
	}
	return createForUsers(ctx, tx, countedUserIDs, JobMatched(jobID), now)
}

func selectSuitedSeekers(job announcedJob, seekers []nearbySeeker) (userIDs []uuid.UUID) {
	for _, seeker := range seekers {
		if isJobSuited(job, seeker) {
			userIDs = append(userIDs, seeker.UserID)
		}
	}
	return userIDs
}

// isJobSuited needs no test for a shared skill: without one, the match is at most 40.
func isJobSuited(job announcedJob, seeker nearbySeeker) bool {
	distance := geo.MeasureDistance(geo.Point{Lat: seeker.HomeLat, Lng: seeker.HomeLng}, geo.Point{Lat: job.Lat, Lng: job.Lng})
	isPreferredType := len(seeker.JobTypes) == 0 || slices.Contains(seeker.JobTypes, string(job.JobType))
	if !distance.IsWithin(seeker.RadiusKm) || !isPreferredType {
		return false
	}
	candidate := profile.Profile{SeekerProfile: store.SeekerProfile{
		Skills: seeker.Skills, ExperienceYears: seeker.ExperienceYears, ExpectedSalary: seeker.ExpectedSalary,
	}}
	return ranking.ComputeMatchPct(candidate.ComputeFit(job.Skills, job.MinExperience, job.SalaryMax)) >= minAlertMatchPct
}
