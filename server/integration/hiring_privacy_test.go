package integration

import (
	"bytes"
	"testing"

	"aaspaas/internal/api"
)

func (r response) expectNoText(texts ...string) {
	r.t.Helper()
	for _, text := range texts {
		if bytes.Contains(r.body, []byte(text)) {
			r.t.Errorf("body contains %q: %s", text, r.body)
		}
	}
}

// requestCandidateRoutes calls, as recruiter, each route that reads or changes the applicant of the fixture.
func (h hiringFixture) requestCandidateRoutes(recruiter *client) []response {
	return []response{
		recruiter.get("/jobs/" + h.job.ID.String() + "/applications"),
		recruiter.get("/applications/" + h.application.ID.String()),
		recruiter.requestStage(h.application.ID, api.StageInterviewed),
		recruiter.requestFeedback(h.application.ID),
		recruiter.requestInvite(h.job.ID, h.server.createSeeker(object{"discoverable": true})),
	}
}

func TestRecruiterSeesThePhoneOnlyAfterAnApplication(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker(object{"discoverable": true})
	job := recruiter.publishJob()
	recruiter.requestInvite(job.ID, seeker).expectStatus(201).expectNoText(seeker.phone[3:])

	application := seeker.apply(job.ID)

	expectEqual(t, recruiter.getApplication(application.ID).Applicant.Phone, &seeker.phone)
}

func TestNoEmployerResponseHoldsTheHome(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	seeker := server.createSeeker(object{"home_lat": 18.53219, "home_lng": 73.84561, "home_label": "Gulmohar Society"})
	job := recruiter.publishJob()
	hiring := hiringFixture{server: server, job: job, application: seeker.apply(job.ID)}

	for _, reply := range hiring.requestCandidateRoutes(recruiter) {
		expectEqual(t, reply.status/100, 2)
		reply.expectNoText("18.532", "73.845", "Gulmohar", "home_")
	}
}

func TestApplicantsInOnePrivacyCellHaveOneDistance(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob()
	nearer := server.createSeeker(object{"home_lat": 18.5301}).apply(job.ID)
	farther := server.createSeeker(object{"home_lat": 18.5349}).apply(job.ID)

	applicants := recruiter.listApplicants(job.ID, "").Items

	expectEqual(t, []float64{nearer.DistanceKm, farther.DistanceKm}, []float64{2.5, 3.1})
	expectEqual(t, []float64{applicants[0].DistanceKm, applicants[1].DistanceKm}, []float64{2.8, 2.8})
}

func TestSeekerSeesTheRecruiterOnceShortlisted(t *testing.T) {
	hiring := startHiring(t)
	expectEqual(t, hiring.application.Recruiter, nil)

	hiring.recruiter.setStage(hiring.application.ID, api.StageShortlisted)

	contact := hiring.seeker.getApplication(hiring.application.ID).Recruiter
	expectEqual(t, contact, &api.RecruiterContact{Name: "Meera Joshi", Phone: hiring.recruiter.phone})
}

func TestSeekerNeverSeesFeedback(t *testing.T) {
	hiring := startHiring(t)
	hiring.recruiter.setStage(hiring.application.ID, api.StageInterviewed)

	hiring.recruiter.requestFeedback(hiring.application.ID, object{"note": "Arrived late"}).expectStatus(201)

	hiring.seeker.get("/applications").expectStatus(200).expectNoText("Arrived late", "rating")
}

func TestAnotherSeekerCannotReachAnApplication(t *testing.T) {
	hiring := startHiring(t)
	stranger := hiring.server.createSeeker()

	stranger.get("/applications/" + hiring.application.ID.String()).expectStatus(404)
	stranger.requestStage(hiring.application.ID, api.StageWithdrawn).expectStatus(404)
}

func TestRecruiterCanReadOrChangeNothingOfAnotherCompany(t *testing.T) {
	hiring := startHiring(t)
	draft := hiring.recruiter.publishJob(object{"status": "draft"})
	stranger := hiring.server.createRecruiter()

	replies := append(hiring.requestCandidateRoutes(stranger),
		stranger.get("/company/jobs/"+hiring.job.ID.String()),
		stranger.patch("/jobs/"+hiring.job.ID.String(), object{"status": "closed"}),
		stranger.delete("/jobs/"+draft.ID.String()),
	)

	for _, reply := range replies {
		reply.expectStatus(404)
	}
	expectEqual(t, decode[api.JobPage](stranger.get("/company/jobs"), 200).Items, []api.Job{})
	expectEqual(t, hiring.seeker.getApplication(hiring.application.ID), hiring.application)
}

func TestSuspensionEndsAccessToCandidates(t *testing.T) {
	hiring := startHiring(t)

	hiring.server.suspendCompany(hiring.recruiter)

	for _, reply := range hiring.requestCandidateRoutes(hiring.recruiter) {
		reply.expectRefusal(403, "company_suspended")
	}
}

func TestSuspendedCompanyCannotPublish(t *testing.T) {
	hiring := startHiring(t)

	hiring.server.suspendCompany(hiring.recruiter)

	hiring.recruiter.post("/jobs", buildJobBody()).expectRefusal(403, "company_suspended")
}
