package integration

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

// createTalent returns a discoverable seeker with the skill Billing.
func (s *testServer) createTalent(overrides ...object) *client {
	s.t.Helper()
	return s.createSeeker(applyOverrides(object{"discoverable": true, "skills": []string{"Billing"}}, overrides))
}

func (c *client) searchTalent(query string) api.TalentPage {
	c.server.t.Helper()
	return decode[api.TalentPage](c.get("/talent?"+query), 200)
}

func expectTalent(t *testing.T, page api.TalentPage, expectedSeekers ...*client) {
	t.Helper()
	var ids, expectedIDs []uuid.UUID
	for _, item := range page.Items {
		ids = append(ids, item.UserID)
	}
	for _, seeker := range expectedSeekers {
		expectedIDs = append(expectedIDs, seeker.userID)
	}
	expectEqual(t, ids, expectedIDs)
	expectEqual(t, page.TotalCount, len(expectedIDs))
}

func TestTalentSearchHidesSeekerWhoIsNotDiscoverable(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createTalent()
	expectTalent(t, recruiter.searchTalent("skills=Billing"), seeker)

	seeker.patch("/profile", object{"discoverable": false}).expectStatus(200)

	expectTalent(t, recruiter.searchTalent("skills=Billing"))
}

func TestTalentSearchOrdersByMatchThenDistance(t *testing.T) {
	server := startServer(t)
	far, near := server.createTalent(object{"home_lat": offsetNorth(4), "home_lng": 73.8077}), server.createTalent()
	best := server.createTalent(object{"home_lat": offsetNorth(8), "home_lng": 73.8077, "skills": []string{"Billing", "Delivery"}})
	server.createTalent(object{"skills": []string{"Kite making"}})

	page := server.createRecruiter().searchTalent("skills=Billing&skills=Delivery")

	expectTalent(t, page, best, near, far)
	expectEqual(t, page.Items[1].MatchPct, 70)
}

func TestTalentSearchMatchesAgainstTheChosenJob(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob(object{"min_experience": 5, "salary_max": 20000})
	server.createTalent(object{"experience_years": 1, "expected_salary": 25000})

	expectEqual(t, recruiter.searchTalent("job_id=" + job.ID.String()).Items[0].MatchPct, 65)
}

func TestTalentSearchMarksApplicantOfTheChosenJob(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job, otherJob := recruiter.publishJob(), recruiter.publishJob()
	server.createTalent().apply(job.ID)

	expectEqual(t, recruiter.searchTalent("job_id=" + job.ID.String()).Items[0].HasApplied, true)
	expectEqual(t, recruiter.searchTalent("job_id=" + otherJob.ID.String()).Items[0].HasApplied, false)
}

func TestTwoHomesInOneCellAreIndistinguishable(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	server.createTalent(object{"home_lat": 18.5051, "home_lng": 73.8051})
	server.createTalent(object{"home_lat": 18.5099, "home_lng": 73.8099})

	// The centres move the edge of the circle across the cell.
	for step := range 30 {
		page := recruiter.searchTalent(fmt.Sprintf("skills=Billing&radius_km=1&lat=%v&lng=73.806", offsetNorth(float64(step)/10-1.5)))
		if page.TotalCount == 1 || page.TotalCount == 2 && page.Items[0].DistanceKm != page.Items[1].DistanceKm {
			t.Fatalf("the centre of step %d tells the homes apart: %+v", step, page.Items)
		}
	}
}

func TestTalentSearchRevealsNoPhoneOrHome(t *testing.T) {
	server := startServer(t)
	seeker := server.createTalent()

	body := string(server.createRecruiter().get("/talent?skills=Billing").expectStatus(200).body)

	for _, secret := range []string{seeker.phone[3:], "18.50", "73.80", "Kothrud"} {
		if strings.Contains(body, secret) {
			t.Errorf("the response contains %q: %s", secret, body)
		}
	}
}

func TestTalentSearchNeedsSkillsOrJob(t *testing.T) {
	startServer(t).createRecruiter().get("/talent?skills=%20").expectRefusal(422, "talent_skills_missing")
}

func TestTalentSearchRefusesJobOfAnotherCompany(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob()

	server.createRecruiter().get("/talent?job_id="+job.ID.String()).expectRefusal(404, "job_not_found")
}

func TestTalentIsClosedToCompanyThatIsNotVerified(t *testing.T) {
	server := startServer(t)
	pending, suspended := server.createPendingRecruiter(), server.createRecruiter()
	server.suspendCompany(suspended)

	for _, path := range []string{"/talent?skills=Billing", "/talent/counts?lat=18.5&lng=73.8&skills=Billing"} {
		pending.get(path).expectRefusal(403, "company_not_verified")
		suspended.get(path).expectRefusal(403, "company_suspended")
	}
}

func TestTalentCountsSeekersWithin5And10Km(t *testing.T) {
	server := startServer(t)
	for _, km := range []float64{1, 7, 12} {
		server.createTalent(object{"home_lat": offsetNorth(km), "home_lng": 73.8077})
	}

	reply := server.createRecruiter().get("/talent/counts?lat=18.5074&lng=73.8077&skills=Billing")

	expectEqual(t, decode[api.TalentCounts](reply, 200), api.TalentCounts{Within5Km: 1, Within10Km: 2})
}
