package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

const signInPrompt = "Sign in with your staff account"

func TestBackOfficePagesNeedASignIn(t *testing.T) {
	visitor := startServer(t).openBackOffice()

	for _, path := range []string{"/", "/companies", "/companies/" + uuid.NewString(), "/payouts", "/referrals", "/disputes", "/audit"} {
		visitor.open(path).expectPage(200, signInPrompt)
	}
}

func TestBackOfficeActionNeedsASignIn(t *testing.T) {
	server := startServer(t)
	recruiter := server.createPendingRecruiter()

	server.openBackOffice().verifyCompany(recruiter).expectPage(200, signInPrompt)

	expectEqual(t, recruiter.getCompany().Status, api.CompanyStatusPending)
}

func TestBackOfficeIsNotOnThePublicListener(t *testing.T) {
	startServer(t).openPublicSite().open("/sign-in").expectStatus(404)
}

func TestStaffCookieIsSecure(t *testing.T) {
	server := startServer(t)
	staff := server.openBackOffice()
	staff.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }

	reply := staff.signIn(server.getStaffLogin()).expectStatus(303)

	expectTexts(t, reply.header.Get("Set-Cookie"), "__Host-", "Secure", "HttpOnly", "SameSite=Lax")
}

func TestBackOfficePagesForbidFramingAndCaching(t *testing.T) {
	header := startServer(t).signInStaff().open("/companies").header

	expectTexts(t, header.Get("Content-Security-Policy"), "default-src 'none'", "frame-ancestors 'none'")
	expectEqual(t, header.Get("Cache-Control"), "no-store")
}

func TestBackOfficeRefusesAFormFromAnotherSite(t *testing.T) {
	server := startServer(t)
	staff, recruiter := server.signInStaff(), server.createPendingRecruiter()
	staff.header.Set("Sec-Fetch-Site", "cross-site")

	staff.verifyCompany(recruiter).expectStatus(403)

	expectEqual(t, recruiter.getCompany().Status, api.CompanyStatusPending)
}

func TestParallelWrongPasswordsStopAtFiveForKnownAndUnknownAccounts(t *testing.T) {
	server := startServer(t)
	visitor := server.openBackOffice()
	for _, email := range []string{server.getStaffLogin().Email, "nobody\x00@aaspaas.test"} {
		counts := countStatusesInParallel(12, func(int) response { return visitor.signIn(staffLogin{Email: email, Password: "wrong"}) })

		expectEqual(t, counts, map[int]int{422: 5, 429: 7})
	}
}

func TestSignInLimitHoldsWithoutRedisAndEndsAfter15Minutes(t *testing.T) {
	server := startServer(t, map[string]string{"REDIS_URL": "unix://" + t.TempDir() + "/absent.sock"})
	visitor, login := server.openBackOffice(), server.getStaffLogin()
	countStatusesInParallel(5, func(int) response { return visitor.signIn(staffLogin{Email: login.Email}) })

	visitor.signIn(login).expectPage(429, "Try again in 15 min")

	server.fakes.Clock.Advance(15 * time.Minute)
	visitor.signIn(login).expectPage(200, "Sign out")
}

func TestStaffSessionEnds(t *testing.T) {
	for name, endSession := range map[string]func(server *testServer, staff *browser) error{
		"at sign-out": func(_ *testServer, staff *browser) error {
			cookies := staff.client.Jar.Cookies(staff.parseBaseURL())
			staff.submit("/sign-out")
			staff.client.Jar.SetCookies(staff.parseBaseURL(), cookies)
			return nil
		},
		"after 12 hours": func(server *testServer, _ *browser) error {
			server.advanceClock(12)
			return nil
		},
		"with a new password": func(server *testServer, _ *browser) error {
			_, err := server.app.Staff.CreateAccount(server.t.Context(), server.getStaffLogin().Email)
			return err
		},
		"with the account": func(server *testServer, _ *browser) error {
			return server.app.Staff.DisableAccount(server.t.Context(), server.getStaffLogin().Email)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			staff := server.signInStaff()

			requireNoError(t, endSession(server, staff))

			staff.open("/companies").expectPage(200, signInPrompt)
		})
	}
}

func TestDisabledStaffAccountCannotSignIn(t *testing.T) {
	server := startServer(t)
	login := server.getStaffLogin()

	requireNoError(t, server.app.Staff.DisableAccount(t.Context(), login.Email))

	server.openBackOffice().signIn(login).expectStatus(422)
}
