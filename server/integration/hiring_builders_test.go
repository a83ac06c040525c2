package integration

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/api"
	"aaspaas/internal/company"
	"aaspaas/internal/store"
)

func applyOverrides(body object, overrides []object) object {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

func buildCompanyBody(overrides ...object) object {
	return applyOverrides(object{
		"name": "Sahyadri Mart", "recruiter_name": "Meera Joshi",
		"office_lat": 18.5074, "office_lng": 73.8077, "office_label": "Kothrud, Pune, Maharashtra",
	}, overrides)
}

// buildJobBody returns an open job at the office.
func buildJobBody(overrides ...object) object {
	return applyOverrides(object{
		"title": "Store Cashier", "description": "Run the billing counter.", "skills": []string{"Billing"},
		"min_experience": 0, "salary_min": 15000, "salary_max": 20000, "job_type": "full_time", "openings": 2, "status": "open",
	}, overrides)
}

// createPendingRecruiter returns a client for the recruiter of a new company that staff have not verified.
func (s *testServer) createPendingRecruiter(overrides ...object) *client {
	s.t.Helper()
	recruiter := s.signUp(api.RoleEmployer)
	recruiter.post("/company", buildCompanyBody(overrides...)).expectStatus(201)
	return recruiter
}

// createRecruiter returns a client for the recruiter of a new, verified company.
func (s *testServer) createRecruiter(overrides ...object) *client {
	s.t.Helper()
	recruiter := s.createPendingRecruiter(overrides...)
	s.verifyCompany(recruiter)
	return recruiter
}

func (s *testServer) verifyCompany(recruiter *client) {
	s.t.Helper()
	s.newAnonymousClient().post("/dev/companies/"+recruiter.getCompany().ID.String()+"/verify", nil).expectStatus(200)
}

func (s *testServer) suspendCompany(recruiter *client) {
	s.t.Helper()
	ctx, companyID := s.t.Context(), recruiter.getCompany().ID
	requireNoError(s.t, s.app.DB.Transact(ctx, func(tx *store.Queries) error {
		current, err := company.Lock(ctx, tx, companyID)
		if err != nil {
			return err
		}
		return company.Suspend(ctx, tx, current, time.Now())
	}))
}

func (c *client) getCompany() api.Company {
	c.server.t.Helper()
	return decode[api.Company](c.get("/company"), 200)
}

func (c *client) publishJob(overrides ...object) api.Job {
	c.server.t.Helper()
	return decode[api.Job](c.post("/jobs", buildJobBody(overrides...)), 201)
}

func (c *client) closeJob(jobID uuid.UUID) api.Job {
	c.server.t.Helper()
	return decode[api.Job](c.patch("/jobs/"+jobID.String(), object{"status": "closed"}), 200)
}

func (c *client) apply(jobID uuid.UUID) api.Application {
	c.server.t.Helper()
	return decode[api.Application](c.post("/applications", object{"job_id": jobID}), 201)
}

func (c *client) getApplication(applicationID uuid.UUID) api.Application {
	c.server.t.Helper()
	return decode[api.Application](c.get("/applications/"+applicationID.String()), 200)
}

func (c *client) requestStage(applicationID uuid.UUID, stage api.Stage) response {
	return c.patch("/applications/"+applicationID.String(), object{"stage": stage})
}

func (c *client) setStage(applicationID uuid.UUID, stage api.Stage) api.Application {
	c.server.t.Helper()
	return decode[api.Application](c.requestStage(applicationID, stage), 200)
}

func (c *client) requestFeedback(applicationID uuid.UUID, overrides ...object) response {
	return c.post("/feedback", applyOverrides(object{"application_id": applicationID, "attended": true, "rating": 4}, overrides))
}

// recordRatings interviews one new applicant of jobID for each of ratings.
func (c *client) recordRatings(jobID uuid.UUID, ratings ...int) {
	c.server.t.Helper()
	for _, rating := range ratings {
		application := c.server.createSeeker().apply(jobID)
		c.setStage(application.ID, api.StageInterviewed)
		c.requestFeedback(application.ID, object{"rating": rating}).expectStatus(201)
	}
}
