package integration

import (
	"crypto/rand"
	"fmt"
	"math"
	"net/http"
	"net/http/httputil"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
	"aaspaas/internal/geo"
)

// offsetNorth returns the latitude that is km north of Kothrud.
func offsetNorth(km float64) float64 { return 18.5074 + km/geo.EarthRadiusKm*180/math.Pi }

// atDistance returns the fields of a job that is km north of Kothrud.
func atDistance(km float64) object {
	return object{"lat": offsetNorth(km), "lng": 73.8077, "location_label": "Pune, Maharashtra"}
}

func (c *client) searchJobs(query string) api.JobSearchPage {
	c.server.t.Helper()
	return decode[api.JobSearchPage](c.get("/jobs?"+query), 200)
}

func listCardIDs(cards []api.JobCard) (ids []uuid.UUID) {
	for _, card := range cards {
		ids = append(ids, card.ID)
	}
	return ids
}

func expectCards(t *testing.T, cards []api.JobCard, expectedJobs ...api.Job) {
	t.Helper()
	var expectedIDs []uuid.UUID
	for _, job := range expectedJobs {
		expectedIDs = append(expectedIDs, job.ID)
	}
	expectEqual(t, listCardIDs(cards), expectedIDs)
}

func TestSearchListsJobOnlyWhenRadiusReachesIt(t *testing.T) {
	server := startServer(t)
	job, seeker := server.createRecruiter().publishJob(atDistance(9.8)), server.createSeeker()

	expectCards(t, seeker.searchJobs("radius_km=10").Items, job)
	expectCards(t, seeker.searchJobs("radius_km=5").Items)
}

func TestSearchTestsTheRoundedDistance(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	inside := recruiter.publishJob(atDistance(10.04))
	recruiter.publishJob(atDistance(10.06))

	expectCards(t, server.createSeeker().searchJobs("radius_km=10").Items, inside)
}

func TestSearchDefaultsToTheRadiusOfTheProfile(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob(atDistance(12))

	expectCards(t, server.createSeeker(object{"radius_km": 15}).searchJobs("").Items, job)
}

func TestSearchMeasuresFromTheGivenCentre(t *testing.T) {
	server := startServer(t)
	server.createRecruiter().publishJob(atDistance(30))

	page := server.createSeeker().searchJobs(fmt.Sprintf("lat=%v&lng=73.8077", offsetNorth(28)))

	expectEqual(t, page.Items[0].DistanceKm, new(2.0))
}

func TestSearchShowsJobOnlyWhileCompanyIsVerified(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createPendingRecruiter(), server.createSeeker()
	job := recruiter.publishJob()

	expectCards(t, seeker.searchJobs("").Items)
	server.verifyCompany(recruiter)
	expectCards(t, seeker.searchJobs("").Items, job)
	server.suspendCompany(recruiter)
	expectCards(t, seeker.searchJobs("").Items)
}

func TestSearchShowsANewLogoAtOnce(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	recruiter.publishJob()
	seeker.searchJobs("")

	company := decode[api.Company](recruiter.uploadImage("/company/logo", buildPNG(t, 64, 64)), 200)

	expectEqual(t, seeker.searchJobs("").Items[0].Company.LogoURL, company.LogoURL)
}

func TestSearchRanksBetterRatedCompanyFirst(t *testing.T) {
	server := startServer(t)
	lowRecruiter, highRecruiter := server.createRecruiter(), server.createRecruiter()
	lowJob, highJob := lowRecruiter.publishJob(), highRecruiter.publishJob()
	lowRecruiter.recordRatings(lowJob.ID, 2, 2, 2, 2, 2)
	highRecruiter.recordRatings(highJob.ID, 4, 5, 4, 5, 4, 5)

	cards := server.createSeeker().searchJobs("sort=best").Items

	expectCards(t, cards, highJob, lowJob)
	expectEqual(t, cards[0].Company.FeedbackScore, new(4.5))
}

func TestFifthRatingChangesTheRankingAtOnce(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	nearJob, ratedJob := server.createRecruiter().publishJob(), recruiter.publishJob(atDistance(1))
	recruiter.recordRatings(ratedJob.ID, 5, 5, 5, 5)
	expectCards(t, seeker.searchJobs("").Items, nearJob, ratedJob)

	recruiter.recordRatings(ratedJob.ID, 5)

	expectCards(t, seeker.searchJobs("").Items, ratedJob, nearJob)
}

func TestRatingStopsCountingAfter180Days(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	nearJob, ratedJob := server.createRecruiter().publishJob(), recruiter.publishJob(atDistance(1))
	recruiter.recordRatings(ratedJob.ID, 5, 5, 5, 5, 5)
	server.advanceClock(179 * 24)
	seeker := server.createSeeker()
	expectCards(t, seeker.searchJobs("").Items, ratedJob, nearJob)

	server.advanceClock(24)

	expectCards(t, seeker.searchJobs("").Items, nearJob, ratedJob)
}

func TestSearchAppliesSortsAndFilters(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker(object{"skills": []string{"Delivery"}})
	near := recruiter.publishJob(atDistance(1), object{"job_type": "part_time"})
	matching := recruiter.publishJob(atDistance(2), object{"skills": []string{"Delivery"}, "salary_max": 30000})
	latest := recruiter.publishJob(atDistance(3), object{"job_type": "contract"})

	for query, expected := range map[string][]api.Job{
		"":                             {matching, near, latest},
		"sort=nearest":                 {near, matching, latest},
		"sort=newest":                  {latest, matching, near},
		"type=part_time&type=contract": {near, latest},
		"min_salary=30000":             {matching},
		"q=" + url.QueryEscape("डिलीवरी"): {matching},
	} {
		t.Run(query, func(t *testing.T) { expectCards(t, seeker.searchJobs(query).Items, expected...) })
	}
}

func TestSearchPagesListEachJobOnOnePinOnce(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	var jobs []api.Job
	for range 45 {
		jobs = append(jobs, recruiter.publishJob())
	}
	slices.SortFunc(jobs, func(a, b api.Job) int { return strings.Compare(a.ID.String(), b.ID.String()) })

	first := seeker.searchJobs("")
	second := seeker.searchJobs("cursor=" + *first.NextCursor)
	third := seeker.searchJobs("cursor=" + *second.NextCursor)

	expectCards(t, slices.Concat(first.Items, second.Items, third.Items), jobs...)
	expectEqual(t, third.TotalCount, 45)
	expectEqual(t, third.NextCursor, nil)
}

func TestSearchRefusesCursorThatItDidNotIssue(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	recruiter.publishJob()
	recruiter.publishJob()
	cursor := *seeker.searchJobs("limit=1").NextCursor

	for _, query := range []string{"cursor=forged", "sort=nearest&cursor=" + cursor, "radius_km=20&cursor=" + cursor} {
		seeker.get("/jobs?"+query).expectRefusal(400, "invalid_cursor")
	}
}

func TestSearchRefusesBadInput(t *testing.T) {
	seeker := startServer(t).createSeeker()

	for query, expectedField := range map[string]string{
		"radius_km=0":                   "radius_km",
		"radius_km=51":                  "radius_km",
		"lat=NaN&lng=73.8":              "lat",
		"lat=0&lng=0":                   "lat",
		"lat=18.5":                      "lat",
		"sort=oldest":                   "sort",
		"type=night":                    "type",
		"limit=101":                     "limit",
		"min_salary=-1":                 "min_salary",
		"bounds=19,73,18,74":            "bounds",
		"bounds=NaN,73,19,74":           "bounds",
		"bounds=18,73,19":               "bounds",
		"q=" + strings.Repeat("a", 101): "q",
	} {
		t.Run(query, func(t *testing.T) {
			expectEqual(t, decode[api.Error](seeker.get("/jobs?"+query), 422).Field, &expectedField)
		})
	}
}

func TestSearchWithoutHomeAsksForOne(t *testing.T) {
	seeker := startServer(t).createSeeker(object{"home_lat": nil, "home_lng": nil, "home_label": nil})

	seeker.get("/jobs").expectRefusal(422, "search_centre_missing")
}

func TestFeedPageIsAtMost6KBOnTheWire(t *testing.T) {
	server := startServer(t)
	for index := range 21 {
		server.createRecruiter(object{"name": "Stores " + rand.Text()}).publishJob(atDistance(float64(index)/3), object{
			"title": "Cashier " + rand.Text(), "location_label": rand.Text() + ", Pune", "perks": []string{rand.Text(), rand.Text(), rand.Text()},
		})
	}

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.url+"/jobs", nil)
	requireNoError(t, err)
	// Naming the encoding turns off the transparent decompression of the client.
	request.Header = http.Header{"Authorization": {"Bearer " + server.createSeeker().token}, "Accept-Encoding": {"gzip"}}

	reply, err := http.DefaultClient.Do(request)
	requireNoError(t, err)
	defer reply.Body.Close()
	content, err := httputil.DumpResponse(reply, true)

	requireNoError(t, err)
	expectEqual(t, reply.StatusCode, 200)
	if len(content) > 6000 {
		t.Errorf("the response has %d bytes; expected at most 6000", len(content))
	}
}
