package integration

import (
	"cmp"
	"slices"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

// hiringFixture is one application with both its parties.
type hiringFixture struct {
	server            *testServer
	recruiter, seeker *client
	job               api.Job
	application       api.Application
}

func startHiring(t *testing.T) hiringFixture {
	t.Helper()
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	job := recruiter.publishJob()
	return hiringFixture{server: server, recruiter: recruiter, seeker: seeker, job: job, application: seeker.apply(job.ID)}
}

func (c *client) listApplicants(jobID uuid.UUID, query string) api.ApplicationPage {
	c.server.t.Helper()
	return decode[api.ApplicationPage](c.get("/jobs/"+jobID.String()+"/applications?"+query), 200)
}

func TestApplyingAgainCreatesNoSecondApplication(t *testing.T) {
	hiring := startHiring(t)

	repeated := decode[api.Application](hiring.seeker.post("/applications", object{"job_id": hiring.job.ID}), 200)

	expectEqual(t, repeated, hiring.application)
	expectEqual(t, decode[api.ApplicationPage](hiring.seeker.get("/applications"), 200).TotalCount, 1)
}

func TestParallelAppliesCreateOneApplication(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	job := recruiter.publishJob()

	counts := countStatusesInParallel(20, func(int) response { return seeker.post("/applications", object{"job_id": job.ID}) })

	expectEqual(t, counts, map[int]int{201: 1, 200: 19})
	expectEqual(t, recruiter.getCompanyJob(job.ID).StageCounts, api.StageCounts{Applied: 1})
}

func TestApplyRacingACloseLeavesNoActiveApplication(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	seekers := make([]*client, 6)
	for index := range seekers {
		seekers[index] = server.createSeeker()
	}
	for range 10 {
		job := recruiter.publishJob()

		counts := countStatusesInParallel(len(seekers), func(index int) response {
			if index == len(seekers)/2 {
				return recruiter.patch("/jobs/"+job.ID.String(), object{"status": "closed"})
			}
			return seekers[index].post("/applications", object{"job_id": job.ID})
		})

		expectEqual(t, counts[201]+counts[409], len(seekers)-1)
		expectEqual(t, recruiter.getCompanyJob(job.ID).StageCounts, api.StageCounts{Rejected: counts[201]})
	}
}

func TestWithdrawnApplicationCannotBeReopened(t *testing.T) {
	hiring := startHiring(t)
	hiring.seeker.setStage(hiring.application.ID, api.StageWithdrawn)

	repeated := decode[api.Application](hiring.seeker.post("/applications", object{"job_id": hiring.job.ID}), 200)

	expectEqual(t, repeated.Stage, api.StageWithdrawn)
}

func TestOnlyAVisibleJobTakesApplications(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	requestApply := func(job api.Job) response { return seeker.post("/applications", object{"job_id": job.ID}) }

	requestApply(recruiter.publishJob(object{"status": "draft"})).expectRefusal(404, "job_not_found")
	requestApply(recruiter.closeJob(recruiter.publishJob().ID)).expectRefusal(409, "job_not_accepting")
	requestApply(server.createPendingRecruiter().publishJob()).expectRefusal(409, "job_not_accepting")
}

func TestApplyingNeedsAHome(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker(object{"home_lat": nil, "home_lng": nil, "home_label": nil})

	seeker.post("/applications", object{"job_id": server.createRecruiter().publishJob().ID}).expectRefusal(409, "apply_needs_home")
}

func TestMatchAndDistanceAreFixedWhenApplying(t *testing.T) {
	hiring := startHiring(t)

	hiring.seeker.patch("/profile", object{"skills": []string{"Welding"}, "home_lat": 18.6, "home_lng": 73.9, "home_label": "Lohegaon"}).expectStatus(200)

	application := hiring.seeker.getApplication(hiring.application.ID)
	expectEqual(t, application.MatchPct, 100)
	expectEqual(t, application.DistanceKm, 0)
}

func TestSeekerListsTheLatestChangeFirstAcrossPages(t *testing.T) {
	hiring := startHiring(t)
	unchanged := hiring.seeker.apply(hiring.recruiter.publishJob().ID)
	hiring.recruiter.setStage(hiring.application.ID, api.StageShortlisted)

	first := decode[api.ApplicationPage](hiring.seeker.get("/applications?limit=1"), 200)
	second := decode[api.ApplicationPage](hiring.seeker.get("/applications?limit=1&cursor="+*first.NextCursor), 200)

	expectEqual(t, []uuid.UUID{first.Items[0].ID, second.Items[0].ID}, []uuid.UUID{hiring.application.ID, unchanged.ID})
}

func TestApplicantsAreSortedAcrossStagesAndPages(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob(object{"min_experience": 3})
	var expected []api.Application
	for index := range 12 {
		seeker := server.createSeeker(object{"experience_years": index % 4, "home_lat": 18.5074 + float64(index%5)/100})
		expected = append(expected, recruiter.setStage(seeker.apply(job.ID).ID, allStages[1+index%3]))
	}
	for sort, compare := range map[string]func(a, b api.Application) int{
		"match": func(a, b api.Application) int {
			return cmp.Or(b.MatchPct-a.MatchPct, cmp.Compare(a.DistanceKm, b.DistanceKm))
		},
		"distance": func(a, b api.Application) int {
			return cmp.Or(cmp.Compare(a.DistanceKm, b.DistanceKm), b.MatchPct-a.MatchPct)
		},
	} {
		first := recruiter.listApplicants(job.ID, "limit=7&sort="+sort)
		second := recruiter.listApplicants(job.ID, "limit=7&sort="+sort+"&cursor="+*first.NextCursor)

		expectEqual(t, append(first.Items, second.Items...), slices.SortedFunc(slices.Values(expected), compare))
	}
}

func TestApplicantsFilterByStage(t *testing.T) {
	hiring := startHiring(t)
	hiring.server.createApplicationAt(hiring.recruiter, hiring.job.ID, api.StageOffered)

	page := hiring.recruiter.listApplicants(hiring.job.ID, "stage=applied")

	expectEqual(t, page.TotalCount, 1)
	expectEqual(t, page.Items, []api.Application{hiring.recruiter.getApplication(hiring.application.ID)})
}
