package integration

import (
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

func (c *client) requestReport(subjectType string, subjectID uuid.UUID, reason string, overrides ...object) response {
	return c.post("/disputes", applyOverrides(object{"subject_type": subjectType, "subject_id": subjectID, "reason": reason}, overrides))
}

// report files a dispute and returns its path in the back office.
func (c *client) report(subjectType string, subjectID uuid.UUID, reason string, overrides ...object) string {
	c.server.t.Helper()
	return "/disputes/" + decode[api.Dispute](c.requestReport(subjectType, subjectID, reason, overrides...), 201).ID.String()
}

func (h hiringFixture) resolveReport(outcome string) response {
	return h.server.signInStaff().submit(h.seeker.report("job", h.job.ID, "other")+"/resolve", "outcome", outcome)
}

func TestSecondReportUpdatesTheOpenDispute(t *testing.T) {
	hiring := startHiring(t)
	firstPath := hiring.seeker.report("job", hiring.job.ID, "fake", object{"note": "No such shop"})

	secondPath := hiring.seeker.report("job", hiring.job.ID, "asks_for_money")

	expectEqual(t, secondPath, firstPath)
	hiring.server.signInStaff().open(firstPath).expectPage(200, "Asks for money", "No such shop")
}

func TestOnlyAPublishedJobOrAnOwnRecordCanBeReported(t *testing.T) {
	hiring := startHiring(t)
	referrer, _ := hiring.server.createQualifiedReferral()
	payout := decode[api.Payout](hiring.server.createSeekerWithBalance(200).requestPayout(200), 201)

	for subjectType, subjectID := range map[string]uuid.UUID{
		"job": hiring.recruiter.publishJob(object{"status": "draft"}).ID, "referral": referrer.listReferrals()[0].ID, "payout": payout.ID,
	} {
		hiring.seeker.requestReport(subjectType, subjectID, "other").expectRefusal(404, "dispute_subject_not_found")
	}
}

func TestReportReasonMustFitItsSubject(t *testing.T) {
	hiring := startHiring(t)

	hiring.seeker.requestReport("job", hiring.job.ID, "payout_missing").expectRefusal(422, "value_invalid")
}

func TestSeekerSendsAtMost20ReportsADay(t *testing.T) {
	hiring := startHiring(t)

	counts := countStatusesInParallel(22, func(int) response {
		return hiring.seeker.requestReport("job", hiring.recruiter.publishJob().ID, "fake")
	})

	expectEqual(t, counts, map[int]int{201: 20, 429: 2})
}

func TestParallelResolutionsTellTheReporterOnce(t *testing.T) {
	hiring := startHiring(t)
	staff, path := hiring.server.signInStaff(), hiring.seeker.report("job", hiring.job.ID, "filled")

	counts := countStatusesInParallel(5, func(int) response { return staff.submit(path+"/resolve", "outcome", "dismiss") })

	expectEqual(t, counts, map[int]int{200: 1, 409: 4})
	expectEqual(t, hiring.seeker.countNotifications(api.NotificationTypeDisputeResult), 1)
}

func TestDisputeClosesOnlyTheReportedJob(t *testing.T) {
	hiring := startHiring(t)
	otherJob := hiring.recruiter.publishJob()

	hiring.resolveReport("close_job").expectStatus(200)

	expectEqual(t, hiring.seeker.getApplication(hiring.application.ID).Stage, api.StageRejected)
	expectEqual(t, hiring.recruiter.getCompanyJob(hiring.job.ID).Status, api.JobStatusClosed)
	expectEqual(t, hiring.recruiter.getCompanyJob(otherJob.ID).Status, api.JobStatusOpen)
}

func TestSeveralDisputesCanSuspendOneCompany(t *testing.T) {
	hiring := startHiring(t)

	hiring.resolveReport("suspend_company").expectStatus(200)
	hiring.resolveReport("suspend_company").expectStatus(200)

	expectEqual(t, hiring.recruiter.getCompany().Status, api.CompanyStatusSuspended)
}

func TestDisputeVoidsOnlyTheFeedbackAboutItsReporter(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.recordRatings(hiring.job.ID, 5)
	hiring.recruiter.setStage(hiring.application.ID, api.StageInterviewed)
	hiring.recruiter.requestFeedback(hiring.application.ID).expectStatus(201)

	hiring.resolveReport("void_feedback").expectStatus(200)

	expectEqual(t, hiring.recruiter.getCompany().FeedbackCount, 1)
}

func TestDisputeRefusesAnOutcomeThatDoesNotFit(t *testing.T) {
	hiring := startHiring(t)

	for _, outcome := range []string{"void_feedback", "void_referral", "", "\x00"} {
		hiring.resolveReport(outcome).expectPage(409, "not available")
	}
}

func TestDisputeVoidsAReferralOnlyBeforeItsReward(t *testing.T) {
	server := startServer(t)
	rewarded, _ := server.createQualifiedReferral()
	server.advanceClock(8 * 24)
	qualified, _ := server.createQualifiedReferral()
	staff := server.signInStaff()

	for referrer, expectedStatus := range map[*client]api.ReferralStatus{rewarded: api.ReferralStatusRewarded, qualified: api.ReferralStatusVoid} {
		staff.submit(referrer.report("referral", referrer.listReferrals()[0].ID, "other")+"/resolve", "outcome", "void_referral")

		expectEqual(t, referrer.listReferrals()[0].Status, expectedStatus)
	}
}

func TestDeletionErasesDisputeAndAuditNotes(t *testing.T) {
	hiring := startHiring(t)
	staff, path := hiring.server.signInStaff(), hiring.seeker.report("job", hiring.job.ID, "fake", object{"note": "I live above the shop"})
	staff.submit(path+"/resolve", "outcome", "dismiss", "reason", "Spoke to her brother").expectStatus(200)

	hiring.seeker.expectErasedByDeletion("I live above the shop", "Spoke to her brother")

	staff.open(path).expectPage(200, "Deleted account")
}
