package integration

import (
	"fmt"
	"maps"
	"testing"

	"aaspaas/internal/api"
)

// buildProfile returns the body of PUT /profile for a seeker in Kothrud, Pune.
func buildProfile(overrides ...object) object {
	body := object{
		"name": "Priya Kale", "skills": []string{"Billing", "Customer service"},
		"experience_years": 2, "expected_salary": 20000,
		"home_lat": 18.5074, "home_lng": 73.8077, "home_label": "Kothrud, Pune, Maharashtra",
	}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	return body
}

// createSeeker returns a seeker with a profile. An override of nil leaves that field out.
func (s *testServer) createSeeker(overrides ...object) *client {
	s.t.Helper()
	seeker := s.signUp(api.RoleSeeker)
	seeker.put("/profile", buildProfile(overrides...)).expectStatus(200)
	return seeker
}

func (c *client) getProfile() api.Profile {
	c.server.t.Helper()
	return decode[api.Profile](c.get("/profile"), 200)
}

func TestNewProfileIsHiddenWithATenKilometreRadius(t *testing.T) {
	profile := startServer(t).createSeeker().getProfile()

	expectEqual(t, profile.Discoverable, false)
	expectEqual(t, profile.RadiusKm, 10)
}

func TestSavingAProfileFinishesOnboarding(t *testing.T) {
	seeker := startServer(t).createSeeker()

	expectEqual(t, decode[api.User](seeker.get("/account"), 200).IsOnboarded, true)
}

func TestProfileSkillsUseTheRequestLanguage(t *testing.T) {
	seeker := startServer(t).createSeeker(object{"skills": []string{"delivery boy", "Kite making"}})

	profile := seeker.withHeader("Accept-Language", "hi").getProfile()

	expectEqual(t, profile.Skills, []string{"डिलीवरी", "Kite making"})
}

func TestPatchKeepsTheOtherProfileFields(t *testing.T) {
	seeker := startServer(t).createSeeker(object{"email": " Priya@Example.com "})
	expected := seeker.getProfile()
	expected.RadiusKm, expected.Email = 15, new("priya@example.com")

	seeker.patch("/profile", object{"radius_km": 15}).expectStatus(200)

	expectEqual(t, seeker.getProfile(), expected)
}

func TestHomeWithoutALabelGetsTheLabelOfItsLocality(t *testing.T) {
	server := startServer(t)

	for _, label := range []any{nil, " "} {
		profile := server.createSeeker(object{"home_label": label}).getProfile()

		expectEqual(t, profile.HomeLabel, new("Kothrud, Pune, Maharashtra"))
	}
}

func TestSavingAgainKeepsTheReferralCode(t *testing.T) {
	seeker := startServer(t).createSeeker()
	referralCode := seeker.getProfile().ReferralCode

	profile := decode[api.Profile](seeker.put("/profile", buildProfile()), 200)

	expectEqual(t, profile.ReferralCode, referralCode)
}

func TestBadProfileValuesAreRefusedAndChangeNothing(t *testing.T) {
	seeker := startServer(t).createSeeker()
	expected := seeker.getProfile()
	manySkills := make([]string, 21)
	for index := range manySkills {
		manySkills[index] = fmt.Sprint("Skill ", index)
	}
	cases := []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"radius_km", 0, "value_out_of_range"},
		{"radius_km", 51, "value_out_of_range"},
		{"skills", manySkills, "too_many_items"},
		{"skills", []string{" "}, "too_few_items"},
		{"name", "   ", "value_required"},
		{"email", "priya@gmail", "email_invalid"},
		{"expected_salary", 18.5, "value_not_whole"},
		{"expected_salary", -500, "value_negative"},
		{"home_lat", 0, "outside_india"},
	}
	for _, row := range cases {
		refusal := seeker.put("/profile", buildProfile(object{row.field: row.value})).expectRefusal(422, row.expectedCode)
		expectEqual(t, refusal.Field, &row.field)
	}

	expectEqual(t, seeker.getProfile(), expected)
}

func TestSkillSuggestionsFindAnAlias(t *testing.T) {
	skills := decode[api.SkillList](startServer(t).newAnonymousClient().get("/skills?q=ms+exc&limit=1"), 200)

	expectEqual(t, skills.Items, []api.Skill{{ID: "excel", Label: "Excel"}})
}
