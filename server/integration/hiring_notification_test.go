package integration

import (
	"testing"

	"aaspaas/internal/api"
)

func TestRecruiterIsToldOfAnApplicationOnce(t *testing.T) {
	hiring := startHiring(t)

	hiring.seeker.post("/applications", object{"job_id": hiring.job.ID}).expectStatus(200)

	expectEqual(t, hiring.recruiter.countNotifications(api.NotificationTypeNewApplicant), 1)
}

func TestOnlyTheRecruiterIsToldOfAWithdrawal(t *testing.T) {
	hiring := startHiring(t)

	hiring.seeker.setStage(hiring.application.ID, api.StageWithdrawn)

	expectEqual(t, hiring.recruiter.countNotifications(api.NotificationTypeApplicationWithdrawn), 1)
	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeStatusChange), 0)
}

func TestClosingTellsOnlyActiveApplicants(t *testing.T) {
	hiring := startHiring(t)
	withdrawnSeeker, _ := hiring.server.createApplicationAt(hiring.recruiter, hiring.job.ID, api.StageWithdrawn)

	hiring.recruiter.closeJob(hiring.job.ID)

	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeStatusChange), 1)
	expectEqual(t, withdrawnSeeker.countNotifications(api.NotificationTypeStatusChange), 0)
}

func TestSeekerIsToldOfAnInviteOnce(t *testing.T) {
	fixture := startInvite(t)

	fixture.recruiter.requestInvite(fixture.invite.JobID, fixture.seeker).expectStatus(200)

	expectEqual(t, fixture.seeker.countNotifications(api.NotificationTypeInvite), 1)
}
