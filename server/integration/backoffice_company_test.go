package integration

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"aaspaas/internal/api"
)

func getCompanyPath(recruiter *client) string {
	return "/companies/" + recruiter.getCompany().ID.String()
}

func (b *browser) verifyCompany(recruiter *client) response {
	return b.submit(getCompanyPath(recruiter)+"/verify", "name", recruiter.getCompany().Name)
}

func TestVerifyingShowsTheJobsAndTellsTheRecruiter(t *testing.T) {
	server := startServer(t)
	recruiter := server.createPendingRecruiter()
	job := recruiter.publishJob()

	server.signInStaff().verifyCompany(recruiter).expectPage(200, "Company verified")

	expectCards(t, server.createSeeker().searchJobs("").Items, job)
	expectEqual(t, recruiter.countNotifications(api.NotificationTypeCompanyStatus), 1)
}

func TestVerifyingRefusesANameThatStaffDidNotReview(t *testing.T) {
	server := startServer(t)
	recruiter := server.createPendingRecruiter()
	recruiter.put("/company", buildCompanyBody(object{"name": "Another Mart"})).expectStatus(200)

	server.signInStaff().submit(getCompanyPath(recruiter)+"/verify", "name", "Sahyadri Mart").expectPage(409, "Review the company again")
}

func TestParallelVerificationsWriteOneAuditEntry(t *testing.T) {
	server := startServer(t)
	staff, recruiter := server.signInStaff(), server.createPendingRecruiter()

	counts := countStatusesInParallel(6, func(int) response { return staff.verifyCompany(recruiter) })

	expectEqual(t, counts, map[int]int{200: 1, 409: 5})
	expectEqual(t, strings.Count(string(staff.open("/audit").body), "Company verified"), 1)
}

func TestActionIsUndoneWhenItsAuditEntryFails(t *testing.T) {
	server := startServer(t)
	staff, recruiter := server.signInStaff(), server.createPendingRecruiter()
	_, err := server.app.DB.Pool.Exec(t.Context(), "ALTER TABLE audit_entries ADD CHECK (false)")
	requireNoError(t, err)

	staff.verifyCompany(recruiter).expectStatus(500).expectNoText("audit_entries")

	expectEqual(t, recruiter.getCompany().Status, api.CompanyStatusPending)
}

func TestReturnedCompanyRejoinsTheQueueWhenEdited(t *testing.T) {
	server := startServer(t)
	staff, recruiter := server.signInStaff(), server.createPendingRecruiter()
	staff.submit(getCompanyPath(recruiter)+"/return", "reason", "Add your GSTIN").expectStatus(200).expectNoText("Sahyadri Mart")
	staff.open("/companies?tab=returned").expectPage(200, "Sahyadri Mart")
	expectEqual(t, recruiter.getCompany().ReturnReason, new("Add your GSTIN"))

	recruiter.put("/company", buildCompanyBody()).expectStatus(200)

	staff.open("/companies").expectPage(200, "Sahyadri Mart")
	expectEqual(t, recruiter.getCompany().ReturnReason, nil)
}

func TestCompanyLeavesTheQueueWhenItsRecruiterDeletesTheAccount(t *testing.T) {
	server := startServer(t)
	staff, recruiter := server.signInStaff(), server.createPendingRecruiter()
	staff.open("/companies").expectPage(200, "Sahyadri Mart", `title="Waiting"`)

	recruiter.delete("/account").expectStatus(204)

	staff.open("/companies").expectStatus(200).expectNoText("Sahyadri Mart", `title="Waiting"`)
}

func TestCompanyWithoutARecruiterIsNotOfferedForVerification(t *testing.T) {
	server := startServer(t)
	staff, recruiter := server.signInStaff(), server.createPendingRecruiter()
	path := getCompanyPath(recruiter)

	recruiter.delete("/account").expectStatus(204)

	staff.open(path).expectPage(200, "Deleted account").expectNoText(path+"/verify", path+"/return")
}

func TestReturningAndSuspendingNeedAShortReason(t *testing.T) {
	server := startServer(t)
	staff, path := server.signInStaff(), getCompanyPath(server.createPendingRecruiter())

	staff.submit(path+"/return", "reason", " \x00").expectPage(422, "Reason cannot be empty")
	staff.submit(path+"/suspend", "reason", strings.Repeat("क", 301)).expectPage(422, "at most 300")
}

func TestReinstatingVerifiesOnlyAnIdentityThatWasVerified(t *testing.T) {
	server := startServer(t)
	staff := server.signInStaff()
	for _, row := range []struct {
		recruiter *client
		name      string
		expected  api.CompanyStatus
	}{
		{server.createRecruiter(), "Sahyadri Mart", api.CompanyStatusVerified},
		{server.createRecruiter(), "Another Mart", api.CompanyStatusPending},
		{server.createPendingRecruiter(), "Sahyadri Mart", api.CompanyStatusPending},
	} {
		staff.submit(getCompanyPath(row.recruiter)+"/suspend", "reason", "Asked for a deposit").expectStatus(200)
		row.recruiter.put("/company", buildCompanyBody(object{"name": row.name})).expectStatus(200)

		staff.submit(getCompanyPath(row.recruiter) + "/reinstate").expectStatus(200)

		expectEqual(t, row.recruiter.getCompany().Status, row.expected)
	}
}

func TestCompanyQueuePagesOldestFirst(t *testing.T) {
	server := startServer(t)
	for index := range 26 {
		server.createPendingRecruiter(object{"name": fmt.Sprintf("Shop %02d", index+1)})
	}
	staff := server.signInStaff()

	staff.open("/companies").expectPage(200, "Shop 01", "Shop 25", "?page=2").expectNoText("Shop 26")
	staff.open("/companies?page=2").expectPage(200, "Shop 26").expectNoText("Shop 25", "?page=3")
}

func TestCompanySearchTakesANameAGSTINOrAPhone(t *testing.T) {
	server := startServer(t)
	server.createRecruiter()
	recruiter := server.createRecruiter(object{"name": "100% Fresh", "gstin": "29ZZZCZ0699Z1Z0"})
	staff := server.signInStaff()

	for _, text := range []string{"FRESH\x00", "%", "29zzzcz0699z1z0", recruiter.phone[3:]} {
		staff.open("/companies?tab=all&q="+url.QueryEscape(text)).expectPage(200, "100% Fresh").expectNoText("Sahyadri Mart")
	}
}

func TestVoidingFeedbackRemovesItFromTheScore(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.setStage(hiring.application.ID, api.StageInterviewed)
	feedback := decode[api.Feedback](hiring.recruiter.requestFeedback(hiring.application.ID), 201)

	hiring.server.signInStaff().submit(getCompanyPath(hiring.recruiter)+"/feedback/"+feedback.ID.String()+"/void", "reason", "No interview").expectStatus(200)

	expectEqual(t, hiring.recruiter.getCompany().FeedbackCount, 0)
}

func TestActionNeverRedirectsToAnotherHost(t *testing.T) {
	server := startServer(t)
	staff := server.signInStaff()
	staff.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	staff.header.Set("Referer", "https://other.invalid//other.invalid/companies?tab=all")

	reply := staff.verifyCompany(server.createPendingRecruiter())

	expectEqual(t, reply.header.Get("Location"), "/other.invalid/companies?done=verify_company&tab=all")
}

func TestMarkupEmojiAndNULStayTextOnEveryPage(t *testing.T) {
	const typed, escaped = `<b x="1">😀` + "\x00'", "&lt;b x=&#34;1&#34;&gt;😀&#39;"
	server := startServer(t)
	recruiter := server.createRecruiter(object{"name": typed, "recruiter_name": typed, "office_label": typed})
	job := recruiter.publishJob(object{"title": typed, "description": typed, "skills": []string{typed}, "perks": []string{typed}})
	seeker := server.createSeeker()
	application := seeker.apply(job.ID)
	recruiter.setStage(application.ID, api.StageInterviewed)
	recruiter.requestFeedback(application.ID, object{"note": typed}).expectStatus(201)
	disputePath := seeker.report("job", job.ID, "fake", object{"note": typed})
	staff, companyPath := server.signInStaff(), getCompanyPath(recruiter)
	staff.submit(disputePath+"/resolve", "outcome", "dismiss", "reason", typed).expectStatus(200)

	replies := []response{server.openPublicSite().open("/j/" + job.ID.String())}
	for _, path := range []string{"/companies?tab=all&q=" + url.QueryEscape(typed), companyPath, companyPath + "?tab=feedback", "/audit", "/disputes?tab=resolved", disputePath} {
		replies = append(replies, staff.open(path))
	}

	for _, reply := range replies {
		reply.expectPage(200, escaped).expectNoText("<b x", "\x00")
	}
}
