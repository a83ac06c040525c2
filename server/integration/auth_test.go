package integration

import (
	"strings"
	"testing"

	"aaspaas/internal/api"
)

const testPhone = "+919100099999"

// requestOtp asks for a code and reads it from the SMS.
func (s *testServer) requestOtp(phone string) string {
	s.t.Helper()
	s.newAnonymousClient().post("/auth/otp/request", object{"phone": phone}).expectStatus(200)
	return s.fakes.SmsInbox.ListMessages(phone)[0].Body[:6]
}

func (s *testServer) verifyOtp(phone, code string) response {
	return s.newAnonymousClient().post("/auth/otp/verify", object{"phone": phone, "code": code})
}

func changeFirstDigit(code string) string { return string('0'+(code[0]-'0'+1)%10) + code[1:] }

func TestCodeSignsInANewUserWithoutARole(t *testing.T) {
	server := startServer(t)
	code := server.requestOtp(testPhone)

	session := decode[api.Session](server.verifyOtp("091000 99999", code), 200)

	user := decode[api.User]((&client{server: server, token: session.Token}).get("/account"), 200)
	expectEqual(t, user.Phone, testPhone)
	expectEqual(t, user.Role, nil)
}

func TestCodeWorksOnceUnderParallelRequests(t *testing.T) {
	server := startServer(t)
	code := server.requestOtp(testPhone)

	counts := countStatusesInParallel(20, func(int) response { return server.verifyOtp(testPhone, code) })

	expectEqual(t, counts, map[int]int{200: 1, 422: 19})
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.requestOtp(testPhone)

	server.advanceClock(10.0 / 60)

	server.verifyOtp(testPhone, code).expectRefusal(422, "otp_expired")
}

func TestCodeIsLockedAfterFiveWrongAttempts(t *testing.T) {
	server := startServer(t)
	code := server.requestOtp(testPhone)

	for range 5 {
		server.verifyOtp(testPhone, changeFirstDigit(code)).expectRefusal(422, "otp_wrong")
	}

	server.verifyOtp(testPhone, code).expectRefusal(422, "otp_attempts_exhausted")
}

func TestResendIsRefusedWithinThirtySeconds(t *testing.T) {
	server := startServer(t)
	server.requestOtp(testPhone)

	reply := server.newAnonymousClient().post("/auth/otp/request", object{"phone": testPhone})

	reply.expectRefusal(429, "otp_resend_too_soon")
}

func TestSixthCodeInAnHourIsRefused(t *testing.T) {
	server := startServer(t)
	for range 5 {
		server.requestOtp(testPhone)
		server.advanceClock(0.1)
	}

	reply := server.newAnonymousClient().post("/auth/otp/request", object{"phone": testPhone})

	reply.expectRefusal(429, "otp_hourly_limit")
}

func TestCodesAreLimitedPerAddress(t *testing.T) {
	server := startServer(t, map[string]string{"OTPS_PER_ADDRESS_PER_HOUR": "1"})
	server.requestOtp(server.allocatePhone())

	reply := server.newAnonymousClient().post("/auth/otp/request", object{"phone": server.allocatePhone()})

	reply.expectRefusal(429, "too_many_requests")
}

func TestSignOutRevokesTheToken(t *testing.T) {
	user := startServer(t).signUp(api.RoleSeeker)

	user.post("/auth/sign-out", nil).expectStatus(204)

	user.get("/account").expectRefusal(401, "session_invalid")
}

func TestTokenExpiresAfterNinetyDays(t *testing.T) {
	server := startServer(t)
	user := server.signUp(api.RoleSeeker)

	server.advanceClock(90 * 24)

	user.get("/account").expectRefusal(401, "session_invalid")
}

func TestRoleCannotChange(t *testing.T) {
	user := startServer(t).signUp(api.RoleSeeker)

	user.put("/account/role", object{"role": "employer"}).expectRefusal(409, "role_fixed")
}

func TestRefusalUsesTheRequestLanguage(t *testing.T) {
	anonymous := startServer(t).newAnonymousClient().withHeader("Accept-Language", "hi-IN")

	refusal := anonymous.post("/auth/otp/request", object{}).expectRefusal(422, "value_required")

	expectEqual(t, refusal.Message, "मोबाइल नंबर भरना ज़रूरी है।")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	anonymous := startServer(t).newAnonymousClient()

	reply := anonymous.post("/auth/otp/request", object{"phone": strings.Repeat("9", 100_000)})

	reply.expectRefusal(413, "body_too_large")
}
