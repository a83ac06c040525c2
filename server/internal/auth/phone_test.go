package auth_test

import (
	"regexp"
	"testing"

	"pgregory.net/rapid"

	"aaspaas/internal/auth"
	"aaspaas/internal/testcases"
)

func TestParsePhoneMatchesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "phone", auth.ParsePhone, map[string]string{
		"11 digits":            "has 11 digits",
		"9 digits":             "has 9 digits",
		"not a mobile number":  "not a mobile number",
		"not an Indian number": "not an Indian number",
	})
}

func TestParseOtpCodeMatchesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "otp_code", auth.ParseOtpCode, nil)
}

func TestParsePhoneAcceptsEveryMobileNumberWithEveryPrefix(t *testing.T) {
	testcases.CheckProperty(t, func(t *rapid.T) {
		digits := rapid.StringMatching(`[6-9][0-9]{9}`).Draw(t, "digits")
		prefix := rapid.SampledFrom([]string{"", "0", "91", "+91 ", "0091-"}).Draw(t, "prefix")

		phone, err := auth.ParsePhone(prefix + digits)

		if err != nil || phone != "+91"+digits {
			t.Fatalf("ParsePhone(%q) = %q, %v", prefix+digits, phone, err)
		}
	})
}

func FuzzParsePhone(f *testing.F) {
	mobilePattern := regexp.MustCompile(`^\+91[6-9][0-9]{9}$`)
	f.Add("+91 91000 00001")
	f.Add("९१०००००००१")
	f.Fuzz(func(t *testing.T, text string) {
		if phone, err := auth.ParsePhone(text); err == nil && !mobilePattern.MatchString(phone) {
			t.Errorf("ParsePhone(%q) = %q; expected an Indian mobile number", text, phone)
		}
	})
}
