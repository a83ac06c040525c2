package integration

import (
	"testing"

	"aaspaas/internal/api"
)

func TestNullOptionalFieldsTakeTheirDefaults(t *testing.T) {
	seeker := startServer(t).signUp(api.RoleSeeker)
	body := applyOverrides(buildProfile(), []object{{"email": nil, "radius_km": nil, "travel_mode": nil, "job_types": nil, "referrer_code": nil}})

	profile := decode[api.Profile](seeker.put("/profile", body), 200)

	expectEqual(t, profile.RadiusKm, 10)
	expectEqual(t, profile.TravelMode, api.TravelModeTwoWheeler)
}

func TestNullInAPatchKeepsTheValue(t *testing.T) {
	seeker := startServer(t).createSeeker(object{"radius_km": 15})

	profile := decode[api.Profile](seeker.patch("/profile", object{"radius_km": nil}), 200)

	expectEqual(t, profile.RadiusKm, 15)
}

func TestNullRequiredFieldIsRefusedAsMissing(t *testing.T) {
	recruiter := startServer(t).signUp(api.RoleEmployer)

	refusal := recruiter.post("/company", buildCompanyBody(object{"name": nil})).expectRefusal(422, "value_required")

	expectEqual(t, refusal.Field, new("name"))
}

func TestFieldNameInAnotherCaseCannotSkipValidation(t *testing.T) {
	server := startServer(t)

	reply := server.createRecruiter().post("/jobs", object{"title": "Cook", "Min_Experience": 300})

	expectEqual(t, decode[api.Job](reply, 201).MinExperience, 0)
	server.createSeeker().get("/jobs").expectStatus(200)
}

func TestWholeNumberWithADecimalPointIsAccepted(t *testing.T) {
	seeker := startServer(t).createSeeker()

	reply := seeker.send("PATCH", "/profile", "application/json", []byte(`{"radius_km": 15.0}`))

	expectEqual(t, decode[api.Profile](reply, 200).RadiusKm, 15)
}

func TestBodyThatIsNotAnObjectIsRefused(t *testing.T) {
	seeker := startServer(t).createSeeker()

	for _, body := range []string{``, `null`, `[]`, `{"radius_km": 5} {}`} {
		seeker.send("PATCH", "/profile", "application/json", []byte(body)).expectRefusal(400, "malformed_request")
	}
}

func TestEmptyOptionalParametersTakeTheirDefaults(t *testing.T) {
	hiring := startHiring(t)

	reply := hiring.seeker.get("/jobs?lat=&lng=&radius_km=&sort=&type=&min_salary=&q=&cursor=&limit")

	expectEqual(t, decode[api.JobSearchPage](reply, 200).TotalCount, 1)
}
