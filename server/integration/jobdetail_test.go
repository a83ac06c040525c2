package integration

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

func (c *client) getJobDetail(jobID uuid.UUID) api.JobDetail {
	c.server.t.Helper()
	return decode[api.JobDetail](c.get("/jobs/"+jobID.String()), 200)
}

func (c *client) saveJob(jobID uuid.UUID) {
	c.server.t.Helper()
	c.put("/saved-jobs/"+jobID.String(), nil).expectStatus(204)
}

func (c *client) listSavedJobs(query string) api.JobCardPage {
	c.server.t.Helper()
	return decode[api.JobCardPage](c.get("/saved-jobs?"+query), 200)
}

func TestJobDetailExplainsMatchAndRank(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob(atDistance(5), object{"skills": []string{"Delivery", "Kite making"}, "min_experience": 4})
	seeker := server.createSeeker(object{"skills": []string{"डिलीवरी"}, "experience_years": 2, "expected_salary": 18000})

	detail := seeker.getJobDetail(job.ID)

	expectEqual(t, detail.Card.MatchPct, 58)
	expectEqual(t, detail.Match, api.MatchBreakdown{
		MatchedSkills: []string{"Delivery"}, MissingSkills: []string{"Kite making"},
		ExperienceYears: 2, MinExperience: 4, ExpectedSalary: 18000, MeetsSalary: true,
	})
	expectEqual(t, detail.Rank, &api.RankBreakdown{MatchPoints: 29, FeedbackPoints: 18, DistancePoints: 10, RadiusKm: 10})
}

func TestJobDetailComparesTheCommute(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob(atDistance(5))

	detail := server.createSeeker(object{"travel_mode": "two_wheeler", "current_commute_minutes": 55}).getJobDetail(job.ID)

	expectEqual(t, detail.Card.Commute, &api.Commute{Minutes: 25, TravelMode: "two_wheeler"})
	expectEqual(t, detail.MonthlyCommute, &api.MonthlyCommute{TravelHours: 21.7, CostINR: 1092, CurrentCommuteMinutes: new(55), HoursSaved: new(26.0)})
}

func TestJobDetailWithoutHomeHasNoDistance(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob()

	detail := server.createSeeker(object{"home_lat": nil, "home_lng": nil, "home_label": nil}).getJobDetail(job.ID)

	expectEqual(t, detail.Card.DistanceKm, nil)
	expectEqual(t, detail.Rank, nil)
}

func TestJobDetailSharesTheReferralCode(t *testing.T) {
	server := startServer(t)
	job, seeker := server.createRecruiter().publishJob(), server.createSeeker()
	code := decode[api.Profile](seeker.get("/profile"), 200).ReferralCode

	expectEqual(t, seeker.getJobDetail(job.ID).ShareURL, fmt.Sprintf("%s/j/%s?ref=%s", server.app.Config.PublicURL, job.ID, code))
}

func TestHiddenJobCannotBeReadOrSaved(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	draft, closed := recruiter.publishJob(object{"status": "draft"}), recruiter.closeJob(recruiter.publishJob().ID)

	for _, job := range []api.Job{draft, closed, server.createPendingRecruiter().publishJob()} {
		seeker.get("/jobs/"+job.ID.String()).expectRefusal(404, "job_not_found")
		seeker.put("/saved-jobs/"+job.ID.String(), nil).expectRefusal(404, "job_not_found")
	}
}

func TestClosedJobStaysReadableForItsApplicant(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	job := recruiter.publishJob()
	application := seeker.apply(job.ID)
	recruiter.closeJob(job.ID)

	detail := seeker.getJobDetail(job.ID)

	expectEqual(t, detail.Card.Status, api.JobStatusClosed)
	expectEqual(t, detail.Card.HasApplied, true)
	expectEqual(t, detail.ApplicationID, &application.ID)
}

func TestCardsKeepTheRequestOrderAndOmitHiddenJobs(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	first, second, draft := recruiter.publishJob(), recruiter.publishJob(), recruiter.publishJob(object{"status": "draft"})

	reply := server.createSeeker().get(fmt.Sprintf("/jobs/cards?id=%s&id=%s&id=%s", second.ID, draft.ID, first.ID))

	expectCards(t, decode[api.JobCardPage](reply, 200).Items, second, first)
}

func TestSearchCardEqualsDetailCard(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	job := server.createRecruiter().publishJob(object{"title": "Cook  (रात)", "job_type": "contract", "perks": []string{"meals", "Free tea"}})
	seeker.put("/saved-jobs/"+job.ID.String(), nil).expectStatus(204)
	seeker.apply(job.ID)

	expectEqual(t, seeker.searchJobs("").Items, []api.JobCard{seeker.getJobDetail(job.ID).Card})
}

func TestDetailListEqualsSingleDetail(t *testing.T) {
	server := startServer(t)
	job, seeker := server.createRecruiter().publishJob(), server.createSeeker()

	details := decode[api.JobDetailList](seeker.get("/jobs/details?id="+job.ID.String()), 200)

	expectEqual(t, details.Items, []api.JobDetail{seeker.getJobDetail(job.ID)})
}

func TestSavedJobsArePagedLastSavedFirst(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	earlier, later := recruiter.publishJob(), recruiter.publishJob()
	for _, job := range []api.Job{earlier, later, earlier} {
		seeker.saveJob(job.ID)
	}

	page := seeker.listSavedJobs("limit=1")

	expectEqual(t, page.TotalCount, 2)
	expectCards(t, page.Items, later)
	expectCards(t, seeker.listSavedJobs("cursor="+*page.NextCursor).Items, earlier)
}

func TestSavedJobOfSuspendedCompanyIsMarkedClosed(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	seeker.saveJob(recruiter.publishJob().ID)

	server.suspendCompany(recruiter)

	expectEqual(t, seeker.listSavedJobs("").Items[0].Status, api.JobStatusClosed)
}

func TestUnsaveAffectsOnlyTheCaller(t *testing.T) {
	server := startServer(t)
	job, seeker, other := server.createRecruiter().publishJob(), server.createSeeker(), server.createSeeker()
	seeker.saveJob(job.ID)
	other.saveJob(job.ID)

	seeker.delete("/saved-jobs/" + job.ID.String()).expectStatus(204)

	expectEqual(t, seeker.searchJobs("").Items[0].IsSaved, false)
	expectEqual(t, other.searchJobs("").Items[0].IsSaved, true)
}
