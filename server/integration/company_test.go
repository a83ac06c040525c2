package integration

import (
	"testing"

	"aaspaas/internal/api"
)

func TestNewCompanyIsPending(t *testing.T) {
	recruiter := startServer(t).createPendingRecruiter(object{"name": "  Arogya\x00  Medicals ", "gstin": " 29zzzcz0699z1z0"})

	company := recruiter.getCompany()

	expectEqual(t, company.Status, api.CompanyStatusPending)
	expectEqual(t, company.Name, "Arogya Medicals")
	expectEqual(t, company.GSTIN, new("29ZZZCZ0699Z1Z0"))
}

func TestOfficeWithoutALabelIsNamedByTheGazetteer(t *testing.T) {
	recruiter := startServer(t).createPendingRecruiter(object{"office_label": ""})

	expectEqual(t, recruiter.getCompany().OfficeLabel, "Kothrud, Pune, Maharashtra")
}

func TestParallelRequestsCreateOneCompany(t *testing.T) {
	recruiter := startServer(t).signUp(api.RoleEmployer)

	counts := countStatusesInParallel(8, func(int) response { return recruiter.post("/company", buildCompanyBody()) })

	expectEqual(t, counts, map[int]int{201: 1, 409: 7})
}

func TestCompanyRefusalNamesItsField(t *testing.T) {
	recruiter := startServer(t).signUp(api.RoleEmployer)
	for field, value := range (object{"name": " ", "recruiter_name": "\x00", "office_lat": 0, "gstin": "29ZZZCZ0699Z1Z1"}) {
		refusal := decode[api.Error](recruiter.post("/company", buildCompanyBody(object{field: value})), 422)

		expectEqual(t, refusal.Field, &field)
	}
}

func TestOnlyANewNameOrGSTINNeedsAnotherVerification(t *testing.T) {
	server := startServer(t)
	for _, row := range []struct {
		change   object
		expected api.CompanyStatus
	}{
		{object{"name": "Another Mart"}, api.CompanyStatusPending},
		{object{"gstin": "29ZZZCZ0699Z1Z0"}, api.CompanyStatusPending},
		{object{"office_lat": 18.6, "recruiter_name": "Anil Rao", "gstin": " "}, api.CompanyStatusVerified},
	} {
		company := decode[api.Company](server.createRecruiter().put("/company", buildCompanyBody(row.change)), 200)

		expectEqual(t, company.Status, row.expected)
	}
}

func TestRenamingDoesNotEndASuspension(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	server.suspendCompany(recruiter)

	company := decode[api.Company](recruiter.put("/company", buildCompanyBody(object{"name": "Another Mart"})), 200)

	expectEqual(t, company.Status, api.CompanyStatusSuspended)
}

func TestNewLogoReplacesTheOldOne(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	first := decode[api.Company](recruiter.uploadImage("/company/logo", buildPNG(t, 64, 64)), 200)

	second := decode[api.Company](recruiter.uploadImage("/company/logo", buildPNG(t, 80, 40)), 200)

	recruiter.get(*first.LogoURL).expectStatus(404)
	recruiter.get(*second.LogoURL).expectStatus(200)
}

func TestCompanyCountsOpenJobsAndUnreviewedApplicants(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob()
	recruiter.publishJob(object{"status": "draft"})
	server.createSeeker().apply(job.ID)
	recruiter.setStage(server.createSeeker().apply(job.ID).ID, api.StageShortlisted)

	company := recruiter.getCompany()

	expectEqual(t, company.OpenJobCount, 1)
	expectEqual(t, company.UnreviewedApplicantCount, 1)
}
