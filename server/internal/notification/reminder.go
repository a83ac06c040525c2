package notification

import (
	"context"
	"fmt"
	"time"

	"aaspaas/internal/clock"
	"aaspaas/internal/store"
)

// reminderHour is the IST hour from which the interviews of the next day get their reminder.
const reminderHour = 18

// RemindOfInterviews sends each due reminder once. A rescheduled interview gets a new one.
func (s *Service) RemindOfInterviews(ctx context.Context) error {
	now := s.Clock.Now()
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		interviews, err := tx.ClaimInterviewReminders(ctx, store.ClaimInterviewRemindersParams{Now: now, Horizon: computeReminderHorizon(now)})
		if err != nil {
			return fmt.Errorf("claim reminders: %w", err)
		}
		for _, interview := range interviews {
			event := InterviewApproaching(interview.JobID, interview.ID, interview.InterviewAt)
			if err := Create(ctx, tx, interview.SeekerID, event, now); err != nil {
				return err
			}
		}
		return nil
	})
}

// computeReminderHorizon returns the end of today in IST, or of tomorrow from reminderHour on.
func computeReminderHorizon(now time.Time) time.Time {
	if now.In(clock.IST).Hour() >= reminderHour {
		return clock.StartOfDay(now).AddDate(0, 0, 2)
	}
	return clock.StartOfDay(now).AddDate(0, 0, 1)
}
