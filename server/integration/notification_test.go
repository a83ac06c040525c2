package integration

import (
	"strings"
	"testing"
	"time"

	"aaspaas/internal/api"
	"aaspaas/internal/i18n"
	"aaspaas/internal/notification"
	"aaspaas/internal/store"
)

func (c *client) listNotifications() api.NotificationPage {
	c.server.t.Helper()
	return decode[api.NotificationPage](c.get("/notifications"), 200)
}

func (c *client) countNotifications(kind api.NotificationType) (count int) {
	c.server.t.Helper()
	for _, item := range c.listNotifications().Items {
		if item.Type == kind {
			count++
		}
	}
	return count
}

func (c *client) emitNotification(kind api.NotificationType) {
	c.server.t.Helper()
	c.post("/dev/notifications", object{"user_id": c.userID, "type": kind}).expectStatus(200)
}

func (c *client) updateSettings(changes object) {
	c.server.t.Helper()
	c.patch("/account/settings", changes).expectStatus(200)
}

func TestStageChangeNotifiesTheSeeker(t *testing.T) {
	hiring := startHiring(t)

	hiring.recruiter.setStage(hiring.application.ID, api.StageShortlisted)

	newest := hiring.seeker.listNotifications().Items[0]
	expectEqual(t, newest.Body, "Sahyadri Mart shortlisted you for Store Cashier.")
	expectEqual(t, newest.Payload, api.NotificationPayload{JobID: &hiring.job.ID, ApplicationID: &hiring.application.ID})
}

func TestRecruiterIsToldOfVerificationApplicantAndWithdrawal(t *testing.T) {
	hiring := startHiring(t)

	hiring.seeker.setStage(hiring.application.ID, api.StageWithdrawn)

	items := hiring.recruiter.listNotifications().Items
	expectEqual(t, []string{items[0].Body, items[1].Body, items[2].Title}, []string{
		"Priya Kale withdrew from Store Cashier.", "Priya Kale applied for Store Cashier.", "Your company is verified",
	})
}

func TestSuspendedCompanySeesNoApplicantName(t *testing.T) {
	hiring := startHiring(t)

	hiring.server.suspendCompany(hiring.recruiter)

	hiring.recruiter.get("/notifications").expectStatus(200).expectNoText("Priya")
}

func TestClosingAJobNotifiesEachApplicant(t *testing.T) {
	hiring := startHiring(t)
	otherSeeker := hiring.server.createSeeker()
	otherSeeker.apply(hiring.job.ID)

	hiring.recruiter.closeJob(hiring.job.ID)

	expectEqual(t, hiring.seeker.listNotifications().Items[0].Title, "This job has closed")
	expectEqual(t, otherSeeker.listNotifications().Items[0].Title, "This job has closed")
}

func TestNotificationIsWordedInTheLanguageOfItsReader(t *testing.T) {
	seeker := startServer(t).createSeeker()
	seeker.emitNotification(api.NotificationTypeReferralReward)

	page := seeker.withHeader("Accept-Language", "hi").listNotifications()

	expectEqual(t, page.Items[0].Title, "आपने ₹100 कमाए")
}

func TestEveryEventHasCompleteTextInEveryLanguage(t *testing.T) {
	hiring := startHiring(t)
	jobID, id, now := hiring.job.ID, hiring.application.ID, time.Now()
	events := []notification.Event{
		notification.JobMatched(jobID), notification.Invited(jobID, id), notification.InterviewApproaching(jobID, id, now),
		notification.StageChanged(jobID, id, store.StageInterviewScheduled, &now),
		notification.ReferralRewarded(id, 100), notification.PayoutPaid(id, 300, "pr•••@upi"), notification.PayoutFailed(id, 300),
		notification.Applied(jobID, id), notification.ApplicationWithdrawn(jobID, id),
	}
	for _, stage := range []store.Stage{"shortlisted", "interview_scheduled", "interviewed", "offered", "hired", "rejected"} {
		events = append(events, notification.StageChanged(jobID, id, stage, nil))
	}
	for _, status := range []store.CompanyStatus{"pending", "verified", "suspended"} {
		events = append(events, notification.CompanyStatusChanged(status, "Add the GSTIN."))
	}
	for _, outcome := range []string{"dismiss", "close_job", "suspend_company", "void_feedback", "void_referral"} {
		events = append(events, notification.DisputeResolved(outcome))
	}
	for _, event := range events {
		requireNoError(t, notification.Create(t.Context(), hiring.server.app.DB.Queries, hiring.seeker.userID, event, now))
	}

	for _, language := range i18n.Languages {
		reader := hiring.seeker.withHeader("Accept-Language", string(language))
		items := decode[api.NotificationPage](reader.get("/notifications?limit=100"), 200).Items
		expectEqual(t, len(items), len(events))
		for _, item := range items {
			if text := item.Title + item.Body; strings.Contains(text, "notification.") || strings.Contains(text, "<no value>") {
				t.Errorf("incomplete %s text: %s", language, text)
			}
		}
	}
}

func TestNotificationsPageNewestFirst(t *testing.T) {
	seeker := startServer(t).createSeeker()
	seeker.emitNotification(api.NotificationTypeReferralReward)
	seeker.emitNotification(api.NotificationTypePayoutResult)

	first := decode[api.NotificationPage](seeker.get("/notifications?limit=1"), 200)
	second := decode[api.NotificationPage](seeker.get("/notifications?limit=1&cursor="+*first.NextCursor), 200)

	expectEqual(t, []api.NotificationType{first.Items[0].Type, second.Items[0].Type}, []api.NotificationType{"payout_result", "referral_reward"})
	expectEqual(t, second.NextCursor, nil)
}

func TestMarkReadLowersTheUnreadCountByOne(t *testing.T) {
	seeker := startServer(t).createSeeker()
	seeker.emitNotification(api.NotificationTypeReferralReward)
	seeker.emitNotification(api.NotificationTypePayoutResult)

	seeker.post("/notifications/"+seeker.listNotifications().Items[0].ID.String()+"/read", nil).expectStatus(204)

	expectEqual(t, seeker.listNotifications().UnreadCount, 1)
}

func TestMarkReadRefusesTheNotificationOfAnotherUser(t *testing.T) {
	server := startServer(t)
	owner := server.createSeeker()
	owner.emitNotification(api.NotificationTypeReferralReward)

	reply := server.createSeeker().post("/notifications/"+owner.listNotifications().Items[0].ID.String()+"/read", nil)

	reply.expectRefusal(404, "notification_not_found")
}

func TestMarkAllReadAffectsOnlyTheCaller(t *testing.T) {
	server := startServer(t)
	seeker, otherSeeker := server.createSeeker(), server.createSeeker()
	seeker.emitNotification(api.NotificationTypeReferralReward)
	otherSeeker.emitNotification(api.NotificationTypeReferralReward)

	seeker.post("/notifications/read", nil).expectStatus(204)

	expectEqual(t, []int{seeker.listNotifications().UnreadCount, otherSeeker.listNotifications().UnreadCount}, []int{0, 1})
}

func TestEachSwitchMutesOnlyItsOwnTypes(t *testing.T) {
	server := startServer(t)
	typesBySwitch := map[string][]api.NotificationType{
		"notify_new_jobs":     {"new_job"},
		"notify_applications": {"status_change", "interview_reminder", "new_applicant", "application_withdrawn"},
		"notify_invites":      {"invite"},
		"notify_money":        {"referral_reward", "payout_result"},
	}
	for mutedSwitch := range typesBySwitch {
		seeker := server.createSeeker()
		seeker.updateSettings(object{mutedSwitch: false})

		for name, kinds := range typesBySwitch {
			for _, kind := range kinds {
				seeker.emitNotification(kind)
				if isListed := seeker.countNotifications(kind) == 1; isListed == (name == mutedSwitch) {
					t.Errorf("with %s off, %s is listed = %t", mutedSwitch, kind, isListed)
				}
			}
		}
	}
}

func TestSettingsPatchKeepsTheOtherSettings(t *testing.T) {
	seeker := startServer(t).createSeeker()
	seeker.updateSettings(object{"notify_invites": false})

	seeker.updateSettings(object{"language": "kn"})

	expectEqual(t, decode[api.AccountSettings](seeker.get("/account/settings"), 200), api.AccountSettings{
		Language: "kn", NotifyNewJobs: true, NotifyApplications: true, NotifyMoney: true,
	})
}

func TestNotificationsExpireAfter90Days(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	seeker.emitNotification(api.NotificationTypeReferralReward)

	server.advanceClock(91 * 24)

	expectEqual(t, server.signIn(seeker.phone).listNotifications().Items, []api.Notification{})
}

func TestErrorReportNeedsNoToken(t *testing.T) {
	report := object{"platform": "android", "app_version": "0.1.0", "message": "TypeError"}

	startServer(t).newAnonymousClient().post("/error-reports", report).expectStatus(204)
}
