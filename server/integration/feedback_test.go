package integration

import (
	"testing"

	"aaspaas/internal/api"
)

func TestFeedbackIsUnavailableWhileShortlisted(t *testing.T) {
	hiring := startHiring(t)

	application := hiring.recruiter.setStage(hiring.application.ID, api.StageShortlisted)

	expectEqual(t, application.CanRecordFeedback, false)
	hiring.recruiter.requestFeedback(application.ID).expectRefusal(409, "feedback_too_early")
}

func TestFeedbackSavesOnceAfterTheInterview(t *testing.T) {
	hiring := startHiring(t)
	application := hiring.recruiter.setStage(hiring.application.ID, api.StageInterviewed)
	expectEqual(t, application.CanRecordFeedback, true)

	counts := countStatusesInParallel(10, func(int) response { return hiring.recruiter.requestFeedback(application.ID) })

	expectEqual(t, counts, map[int]int{201: 1, 409: 9})
	expectEqual(t, hiring.recruiter.getApplication(application.ID).CanRecordFeedback, false)
}

func TestFeedbackIsAllowedAfterASkippedInterviewAndARejection(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.setStage(hiring.application.ID, api.StageOffered)
	hiring.recruiter.setStage(hiring.application.ID, api.StageRejected)

	hiring.recruiter.requestFeedback(hiring.application.ID).expectStatus(201)
}

func TestFeedbackIsRefusedAfterAnEarlyRejection(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.setStage(hiring.application.ID, api.StageRejected)

	hiring.recruiter.requestFeedback(hiring.application.ID).expectRefusal(409, "feedback_too_early")
}

func TestCompanyScoreAppearsWithTheFifthRating(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.recordRatings(hiring.job.ID, 5, 5, 4, 4)
	expectEqual(t, hiring.recruiter.getCompany().FeedbackScore, nil)

	hiring.recruiter.recordRatings(hiring.job.ID, 3)

	expectEqual(t, hiring.recruiter.getCompany().FeedbackScore, new(4.2))
}

func TestCompanyScoreDropsRatingsAfter180Days(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.recordRatings(hiring.job.ID, 5)

	hiring.server.advanceClock(180 * 24)

	expectEqual(t, hiring.server.signIn(hiring.recruiter.phone).getCompany().FeedbackCount, 0)
}
