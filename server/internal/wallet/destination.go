package wallet

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

const (
	ifscLength           = 11
	minAccountDigitCount = 9
	maxAccountDigitCount = 18
)

var (
	upiPattern  = regexp.MustCompile(`^[a-z0-9._-]{2,}@[a-z][a-z0-9]+$`)
	ifscPattern = regexp.MustCompile(`^[A-Z]{4}0[A-Z0-9]{6}$`)
)

// Destination is a UPI ID or a bank account. Its JSON form is stored encrypted and sent to the gateway.
type Destination struct {
	Method        store.PayoutMethod `json:"method"`
	UPIID         string             `json:"upi_id,omitempty"`
	AccountHolder string             `json:"account_holder,omitempty"`
	AccountNumber string             `json:"account_number,omitempty"`
	IFSC          string             `json:"ifsc,omitempty"`
}

// parseDestination normalises the fields of typed.Method and drops the others.
func parseDestination(typed Destination) (parsed Destination, err error) {
	parsed.Method = typed.Method
	if typed.Method == store.PayoutMethodUpi {
		parsed.UPIID, err = parseUPIID(typed.UPIID)
		return parsed, err
	}
	if parsed.AccountHolder, err = textinput.ParseRequiredLine(typed.AccountHolder, "account_holder"); err != nil {
		return parsed, err
	}
	if parsed.AccountNumber, err = parseAccountNumber(typed.AccountNumber); err != nil {
		return parsed, err
	}
	parsed.IFSC, err = parseIFSC(typed.IFSC)
	return parsed, err
}

// Mask returns enough of a parsed destination for its owner to recognise it.
func (d Destination) Mask() string {
	if d.Method == store.PayoutMethodUpi {
		name, handle, _ := strings.Cut(d.UPIID, "@")
		return name[:min(2, len(name)/2)] + "••••@" + handle
	}
	return d.IFSC[:4] + " ••••" + d.AccountNumber[len(d.AccountNumber)-4:]
}

// getAccountKey returns a string that is equal for two destinations that reach the same account.
func (d Destination) getAccountKey() string {
	if d.Method == store.PayoutMethodUpi {
		return "upi:" + d.UPIID
	}
	// The first four characters of an IFSC name the bank, whose branches share account numbers.
	return "bank:" + d.IFSC[:4] + ":" + d.AccountNumber
}

func parseUPIID(text string) (string, error) {
	upiID := strings.Map(textinput.ToLatinDigit, strings.ToLower(textinput.CleanLine(text)))
	_, handle, _ := strings.Cut(upiID, "@")
	switch {
	case upiPattern.MatchString(upiID):
		return upiID, nil
	case upiID != "" && handle == "":
		return "", apperr.Invalid("upi_no_handle", "upi_id")
	case strings.Contains(handle, "."):
		return "", apperr.Invalid("upi_is_email", "upi_id")
	default:
		return "", apperr.Invalid("upi_format", "upi_id")
	}
}

func parseAccountNumber(text string) (string, error) {
	number := textinput.CleanCode(text)
	if number != "" && !textinput.IsDigits(number) {
		return "", apperr.Invalid("account_number_not_digits", "account_number")
	}
	if len(number) < minAccountDigitCount || len(number) > maxAccountDigitCount {
		return "", apperr.Invalid("account_number_length", "account_number").With(i18n.Params{
			"Min": minAccountDigitCount, "Max": maxAccountDigitCount, "DigitCount": len(number),
		})
	}
	return number, nil
}

func parseIFSC(text string) (string, error) {
	ifsc := textinput.CleanCode(text)
	switch length := utf8.RuneCountInString(ifsc); {
	case ifscPattern.MatchString(ifsc):
		return ifsc, nil
	case length != ifscLength:
		return "", apperr.Invalid("ifsc_length", "ifsc").With(i18n.Params{"Length": length})
	case ifsc[4] == 'O':
		return "", apperr.Invalid("ifsc_letter_o", "ifsc")
	default:
		return "", apperr.Invalid("ifsc_format", "ifsc")
	}
}
