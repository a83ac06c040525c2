package seed

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"aaspaas/dev/devapi"
	"aaspaas/dev/fake"
	"aaspaas/internal/app"
	"aaspaas/internal/clock"
	"aaspaas/internal/geo"
)

// The dev panel offers these numbers as test logins.
const (
	seekerPhone           = "+919000000001"
	recruiterPhone        = "+919000000002"
	pendingRecruiterPhone = "+919000000003"
)

// historyLength is long enough for the first referrals of the test seeker to be rewarded.
const historyLength = 9 * day

var andheri = geo.Point{Lat: 19.1197, Lng: 72.8468}

// addTestLogins plays the last days of the test accounts, with the clock set back.
func addTestLogins(ctx context.Context, server *app.App, fakes fake.Services) error {
	s := &script{ctx: ctx, server: server, handler: devapi.NewHandler(server, fakes)}
	fakes.Clock.Advance(-historyLength)
	// Due work runs after each day, so that a reward is credited on the day that its referral shows.
	advanceDays := func(dayCount int) {
		for range dayCount {
			s.call(actor{}, http.MethodPost, "/dev/clock/advance", object{"hours": 24})
		}
	}

	recruiter, companyID := s.addRecruiter(recruiterPhone, "Arogya Medicals", "Rekha Joshi")
	s.call(actor{}, http.MethodPost, "/dev/companies/"+companyID.String()+"/verify", object{})
	salesJobID := s.addJob(recruiter, "Pharmacy Sales Associate", "open", "billing", "customer_service", "stock_keeping", "marathi", "reading_prescriptions")
	billingJobID := s.addJob(recruiter, "Billing Executive", "open", "billing", "cash_handling", "excel")
	stockJobID := s.addJob(recruiter, "Stock Assistant", "open", "stock_keeping", "shelf_stocking")
	s.addJob(recruiter, "Store Manager", "draft", "store_management")
	pendingRecruiter, _ := s.addRecruiter(pendingRecruiterPhone, "Navrang Stationers", "Imran Khan")
	s.addJob(pendingRecruiter, "Counter Assistant", "open", "counter_sales", "billing")

	seeker := s.signUp(seekerPhone, "seeker")
	referralCode := s.call(seeker, http.MethodPut, "/profile", object{
		"name": "Priya Kale", "skills": []string{"billing", "customer_service", "stock_keeping", "marathi", "cash_handling", "excel"},
		"experience_years": 2, "expected_salary": 20000, "job_types": []string{"full_time"},
		"home_lat": andheri.Lat, "home_lng": andheri.Lng, "home_label": "Andheri, Mumbai, Maharashtra",
		"discoverable": true, "current_commute_minutes": 55,
	}).ReferralCode

	for index, stage := range []string{"interviewed", "shortlisted", ""} {
		s.moveStage(recruiter, s.apply(s.addFriend(index, referralCode), salesJobID), stage)
		advanceDays(1)
	}
	advanceDays(1)
	s.apply(s.addFriend(3, referralCode), salesJobID)
	s.addFriend(4, referralCode)
	s.apply(seeker, billingJobID)
	applicationID := s.apply(seeker, salesJobID)
	advanceDays(2)
	s.moveStage(recruiter, applicationID, "shortlisted")
	s.call(recruiter, http.MethodPost, "/invites", object{"job_id": stockJobID, "seeker_id": seeker.userID})
	advanceDays(3)
	s.call(recruiter, http.MethodPatch, "/applications/"+applicationID.String(), object{
		"stage":          "interview_scheduled",
		"interview_at":   clock.StartOfDay(fakes.Clock.Now()).Add(2*day + 11*time.Hour),
		"interview_note": "Ask for Rekha at the counter.",
	})
	return s.err
}

func (s *script) addRecruiter(phone, companyName, recruiterName string) (recruiter actor, companyID uuid.UUID) {
	recruiter = s.signUp(phone, "employer")
	office := s.server.Services.Gazetteer.Reverse(geo.Point{Lat: andheri.Lat + 0.008, Lng: andheri.Lng - 0.008})
	return recruiter, s.call(recruiter, http.MethodPost, "/company", object{
		"name": companyName, "recruiter_name": recruiterName,
		"office_lat": office.Point.Lat, "office_lng": office.Point.Lng, "office_label": office.Label,
	}).ID
}

func (s *script) addJob(recruiter actor, title, status string, skills ...string) uuid.UUID {
	return s.call(recruiter, http.MethodPost, "/jobs", object{
		"title": title, "status": status, "skills": skills, "min_experience": 1, "openings": 3,
		"salary_min": 18000, "salary_max": 24000, "perks": []string{"provident_fund", "health_cover", "weekly_off", "training"},
		"description": "We have served this neighbourhood for 15 years and need a " + title + ".\n\n" +
			"You will help customers at the counter and keep the shop in order.\n\nHours: 9 am to 6 pm, Monday to Saturday.",
	}).ID
}

func (s *script) addFriend(index int, referrerCode string) actor {
	friend := s.signUp(fmt.Sprintf("+9190000001%02d", index), "seeker")
	s.call(friend, http.MethodPut, "/profile", object{
		"name":             []string{"Anjali Rao", "Rohit Shinde", "Farah Sayyed", "Sneha More", "Vikas Jadhav"}[index],
		"skills":           []string{"billing", "customer_service", "marathi", "stock_keeping", "excel"}[:1+(index+2)%5],
		"experience_years": index, "expected_salary": 17000 + 2000*index, "discoverable": true, "referrer_code": referrerCode,
		"home_lat": andheri.Lat + 0.007*float64(index), "home_lng": andheri.Lng + 0.004*float64(index),
	})
	return friend
}

func (s *script) apply(seeker actor, jobID uuid.UUID) uuid.UUID {
	return s.call(seeker, http.MethodPost, "/applications", object{"job_id": jobID}).ID
}

// moveStage leaves the application as it is when stage is empty.
func (s *script) moveStage(recruiter actor, applicationID uuid.UUID, stage string) {
	if stage != "" {
		s.call(recruiter, http.MethodPatch, "/applications/"+applicationID.String(), object{"stage": stage})
	}
}
