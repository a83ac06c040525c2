package integration

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

func (c *client) getCompanyJob(jobID uuid.UUID) api.Job {
	c.server.t.Helper()
	return decode[api.Job](c.get("/company/jobs/"+jobID.String()), 200)
}

func TestDraftNeedsOnlyATitle(t *testing.T) {
	recruiter := startServer(t).createPendingRecruiter()

	job := decode[api.Job](recruiter.post("/jobs", object{"title": "Cook"}), 201)

	expectEqual(t, job.Status, api.JobStatusDraft)
	expectEqual(t, job.LocationLabel, "Kothrud, Pune, Maharashtra")
	expectEqual(t, job.PublishedAt, nil)
}

func TestPublishingRefusalNamesItsField(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	for _, row := range []struct {
		override    object
		code, field string
	}{
		{object{"title": " \x00"}, "value_required", "title"},
		{object{"description": "\n"}, "value_required", "description"},
		{object{"skills": []string{" "}}, "job_needs_skill", "skills"},
		{object{"salary_min": 0, "salary_max": 0}, "job_needs_salary", "salary_min"},
		{object{"salary_min": 20001}, "salary_range", "salary_min"},
		{object{"lat": 0, "lng": 0}, "outside_india", "lat"},
		{object{"lat": 18.5}, "incomplete_position", "lat"},
		{object{"openings": 501}, "value_out_of_range", "openings"},
	} {
		refusal := recruiter.post("/jobs", buildJobBody(row.override)).expectRefusal(422, row.code)

		expectEqual(t, refusal.Field, &row.field)
	}
}

func TestEditCannotPutTheLowestSalaryAboveTheStoredHighest(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	job := recruiter.publishJob()

	recruiter.patch("/jobs/"+job.ID.String(), object{"salary_min": 25000}).expectRefusal(422, "salary_range")
}

func TestOneSalaryFigureIsAFixedSalary(t *testing.T) {
	job := startServer(t).createRecruiter().publishJob(object{"salary_min": 18000, "salary_max": 0})

	expectEqual(t, job.SalaryMax, 18000)
}

func TestEditKeepsTheOtherFieldsAndThePublicationTime(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	expected := recruiter.publishJob(object{"perks": []string{"Meals"}})
	server.advanceClock(5)

	edited := decode[api.Job](recruiter.patch("/jobs/"+expected.ID.String(), object{"title": "Senior Cashier", "status": "open"}), 200)

	expected.Title, expected.UpdatedAt = "Senior Cashier", edited.UpdatedAt
	expectEqual(t, edited, expected)
}

func TestPlainPerkNamesBecomeIDs(t *testing.T) {
	job := startServer(t).createRecruiter().publishJob(object{"perks": []string{"PF", "Meals", "Diwali gift"}})

	expectEqual(t, job.Perks, []string{"provident_fund", "meals", "Diwali gift"})
}

func TestCustomPinWithoutALabelTakesTheGazetteerLabel(t *testing.T) {
	job := startServer(t).createRecruiter().publishJob(object{"lat": 12.9716, "lng": 77.5946})

	if !strings.Contains(job.LocationLabel, "Karnataka") {
		t.Errorf("location_label = %q; expected a place in Karnataka", job.LocationLabel)
	}
}

func TestJobStatusMovesFromDraftToOpenToClosed(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	path := "/jobs/" + recruiter.publishJob(object{"status": "draft"}).ID.String()

	recruiter.patch(path, object{"status": "closed"}).expectRefusal(409, "job_not_published")
	recruiter.patch(path, object{"status": "open"}).expectStatus(200)
	recruiter.patch(path, object{"status": "draft"}).expectRefusal(409, "job_already_published")
	recruiter.patch(path, object{"status": "closed"}).expectStatus(200)
	recruiter.patch(path, object{"status": "open"}).expectRefusal(409, "job_not_editable")
}

func TestOnlyADraftCanBeDeleted(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	draft, published := recruiter.publishJob(object{"status": "draft"}), recruiter.publishJob()

	recruiter.delete("/jobs/" + draft.ID.String()).expectStatus(204)
	recruiter.delete("/jobs/"+published.ID.String()).expectRefusal(409, "job_already_published")

	recruiter.get("/company/jobs/" + draft.ID.String()).expectStatus(404)
}

func TestCompanyJobsListOpenThenDraftThenClosedAcrossPages(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	older := recruiter.publishJob()
	draft := recruiter.publishJob(object{"status": "draft"})
	closed := recruiter.closeJob(recruiter.publishJob().ID)
	newer := recruiter.publishJob()

	first := decode[api.JobPage](recruiter.get("/company/jobs?limit=3"), 200)
	second := decode[api.JobPage](recruiter.get("/company/jobs?limit=3&cursor="+*first.NextCursor), 200)

	expectEqual(t, append(first.Items, second.Items...), []api.Job{newer, older, draft, closed})
	expectEqual(t, second.NextCursor, nil)
}

func TestClosingRejectsOnlyActiveApplications(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob()
	for _, stage := range allStages {
		server.createApplicationAt(recruiter, job.ID, stage)
	}

	closed := recruiter.closeJob(job.ID)

	expectEqual(t, closed.StageCounts, api.StageCounts{Hired: 1, Withdrawn: 1, Rejected: 6})
}

func TestClosingAddsTheRejectionToTheTimeline(t *testing.T) {
	hiring := startHiring(t)

	hiring.recruiter.closeJob(hiring.job.ID)

	application := hiring.seeker.getApplication(hiring.application.ID)
	expectEqual(t, listEventStages(application), []api.Stage{api.StageApplied, api.StageRejected})
	expectEqual(t, application.Job.Status, api.JobStatusClosed)
}

func TestRepeatedIdempotencyKeyMakesOneJob(t *testing.T) {
	recruiter := startServer(t).createRecruiter().withHeader("Idempotency-Key", "key-1")

	first := recruiter.publishJob()

	second := decode[api.Job](recruiter.post("/jobs", object{"title": "Cook"}), 200)

	expectEqual(t, second, first)
}

func TestIdempotencyKeyOfAnotherCompanyMakesANewJob(t *testing.T) {
	server := startServer(t)
	first := server.createRecruiter().withHeader("Idempotency-Key", "key-1").publishJob()

	second := server.createRecruiter().withHeader("Idempotency-Key", "key-1").publishJob()

	expectEqual(t, second.ID == first.ID, false)
}

func TestIdempotencyKeyMustBePrintableASCII(t *testing.T) {
	recruiter := startServer(t).createRecruiter().withHeader("Idempotency-Key", "key-\xff")

	recruiter.post("/jobs", buildJobBody()).expectRefusal(422, "value_invalid")
}
