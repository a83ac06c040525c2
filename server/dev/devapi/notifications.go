package devapi

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/notification"
	"aaspaas/internal/store"
)

func (d routes) listMail(r *http.Request) (any, error) {
	return map[string]any{"items": d.fakes.MailInbox.ListMessages(r.URL.Query().Get("to"))}, nil
}

// createNotification stores and delivers a sample of one type. It changes nothing else.
func (d routes) createNotification(r *http.Request) (any, error) {
	var body struct {
		UserID uuid.UUID              `json:"user_id"`
		Type   store.NotificationType `json:"type"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	ctx, now := r.Context(), d.fakes.Clock.Now()
	records, err := d.findSampleRecords(ctx, body.UserID)
	if err != nil {
		return nil, err
	}
	event, isKnown := buildSampleEvents(records, now)[body.Type]
	if !isKnown {
		return nil, apperr.InvalidValue("value_invalid", "notification_type", nil)
	}
	return body, notification.Create(ctx, d.app.DB.Queries, body.UserID, event, now)
}

// sampleRecords are records of the user that a tap can open. An id is zero when the user has none.
type sampleRecords struct {
	jobID, applicationID, payoutID uuid.UUID
}

func (d routes) findSampleRecords(ctx context.Context, userID uuid.UUID) (records sampleRecords, err error) {
	err = d.app.DB.Pool.QueryRow(ctx, `
		WITH own_application AS (
			SELECT a.id, a.job_id FROM applications a JOIN jobs j ON j.id = a.job_id
			WHERE a.seeker_id = $1 OR j.company_id = (SELECT company_id FROM recruiters WHERE user_id = $1)
			ORDER BY a.updated_at DESC LIMIT 1
		), nearest_job AS (
			SELECT j.id FROM jobs j JOIN companies c ON c.id = j.company_id LEFT JOIN seeker_profiles p ON p.user_id = $1
			WHERE j.status = 'open' AND c.status = 'verified'
			ORDER BY point(j.lat, j.lng) <-> point(p.home_lat, p.home_lng) LIMIT 1
		)
		SELECT coalesce((SELECT job_id FROM own_application), (SELECT id FROM nearest_job)),
			(SELECT id FROM own_application),
			(SELECT id FROM payouts WHERE user_id = $1 ORDER BY created_at DESC LIMIT 1)`,
		userID).Scan(&records.jobID, &records.applicationID, &records.payoutID)
	return records, err
}

func buildSampleEvents(records sampleRecords, now time.Time) map[store.NotificationType]notification.Event {
	jobID, applicationID := records.jobID, records.applicationID
	tomorrowAtEleven := clock.StartOfDay(now).Add(35 * time.Hour)
	return map[store.NotificationType]notification.Event{
		store.NotificationTypeNewJob:               notification.JobMatched(jobID),
		store.NotificationTypeStatusChange:         notification.StageChanged(jobID, applicationID, store.StageShortlisted, nil),
		store.NotificationTypeInterviewReminder:    notification.InterviewApproaching(jobID, applicationID, tomorrowAtEleven),
		store.NotificationTypeInvite:               notification.Invited(jobID, uuid.Nil),
		store.NotificationTypeReferralReward:       notification.ReferralRewarded(uuid.Nil, 100),
		store.NotificationTypePayoutResult:         notification.PayoutPaid(records.payoutID, 300, "pr•••@upi"),
		store.NotificationTypeNewApplicant:         notification.Applied(jobID, applicationID),
		store.NotificationTypeApplicationWithdrawn: notification.ApplicationWithdrawn(jobID, applicationID),
		store.NotificationTypeCompanyStatus:        notification.CompanyStatusChanged(store.CompanyStatusVerified, ""),
		store.NotificationTypeDisputeResult:        notification.DisputeResolved("close_job"),
	}
}
