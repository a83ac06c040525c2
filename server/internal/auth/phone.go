package auth

import (
	"strings"

	"github.com/nyaruka/phonenumbers"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

const (
	indiaCallingCode = 91
	mobileDigitCount = 10
)

// ParsePhone returns an Indian mobile number in E.164 form.
func ParsePhone(text string) (string, error) {
	typed := textinput.CleanCode(text)
	if typed == "" {
		return "", apperr.Required("phone")
	}
	// The library would read letters as keypad digits, turning a typing error into another number.
	if strings.Trim(typed, "0123456789+().") != "" {
		return "", apperr.Invalid("phone_not_digits", "phone")
	}
	number, err := phonenumbers.Parse(typed, "IN")
	if err != nil {
		return "", refuseDigitCount(len(phonenumbers.NormalizeDigitsOnly(typed)))
	}
	if number.GetCountryCode() != indiaCallingCode {
		return "", apperr.Invalid("phone_not_indian", "phone")
	}
	digits := phonenumbers.GetNationalSignificantNumber(number)
	if len(digits) != mobileDigitCount {
		return "", refuseDigitCount(len(digits))
	}
	// The library's list of allocated ranges lags behind the carriers, so only the first digit is checked.
	if digits[0] < '6' {
		return "", apperr.Invalid("phone_not_mobile", "phone")
	}
	return "+91" + digits, nil
}

func refuseDigitCount(digitCount int) error {
	return apperr.Invalid("phone_length", "phone").With(i18n.Params{"DigitCount": digitCount})
}

// ParseOtpCode returns a one-time code as six Latin digits.
func ParseOtpCode(text string) (string, error) {
	code := textinput.CleanCode(text)
	if len(code) != otpDigitCount || !textinput.IsDigits(code) {
		return "", apperr.Invalid("otp_format", "code")
	}
	return code, nil
}
