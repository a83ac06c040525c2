package integration

import (
	"testing"
	"time"

	"aaspaas/internal/api"
	"aaspaas/internal/clock"
)

// scheduleInterviewAtEleven sets the interview to 11:00 IST, two days after today.
func (h hiringFixture) scheduleInterviewAtEleven(overrides ...object) {
	h.server.t.Helper()
	interviewAt := clock.StartOfDay(h.server.fakes.Clock.Now()).AddDate(0, 0, 2).Add(11 * time.Hour)
	h.requestInterview(0, append(overrides, object{"interview_at": interviewAt})...).expectStatus(200)
}

func TestReminderWaitsForTheEveningBefore(t *testing.T) {
	hiring := startHiring(t)
	hiring.scheduleInterviewAtEleven()

	hiring.server.advanceToISTHour(17.9)

	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeInterviewReminder), 0)
}

func TestReminderIsSentOnce(t *testing.T) {
	hiring := startHiring(t)
	hiring.scheduleInterviewAtEleven()

	hiring.server.advanceToISTHour(18.1)
	hiring.server.advanceClock(10)

	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeInterviewReminder), 1)
}

func TestRescheduledInterviewGetsANewReminder(t *testing.T) {
	hiring := startHiring(t)
	hiring.scheduleInterviewAtEleven()
	hiring.server.advanceToISTHour(18.1)

	hiring.scheduleInterviewAtEleven()
	hiring.server.advanceClock(24)

	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeInterviewReminder), 2)
}

func TestRejectedApplicantGetsNoReminder(t *testing.T) {
	hiring := startHiring(t)
	hiring.scheduleInterviewAtEleven()
	hiring.recruiter.setStage(hiring.application.ID, api.StageRejected)

	hiring.server.advanceToISTHour(18.1)

	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeInterviewReminder), 0)
}

func TestInterviewAtASuspendedCompanyGetsNoReminder(t *testing.T) {
	hiring := startHiring(t)
	hiring.scheduleInterviewAtEleven()
	hiring.server.suspendCompany(hiring.recruiter)

	hiring.server.advanceToISTHour(18.1)

	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeInterviewReminder), 0)
}
