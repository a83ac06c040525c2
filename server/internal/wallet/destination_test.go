package wallet

import (
	"strings"
	"testing"

	"pgregory.net/rapid"

	"aaspaas/internal/store"
	"aaspaas/internal/testcases"
)

func TestParseUPIIDMatchesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "upi_id", parseUPIID, map[string]string{
		"an e-mail address, not a UPI ID": "e-mail address, not a UPI ID",
		"no handle":                       "needs a handle",
	})
}

func TestParseIFSCMatchesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "ifsc", parseIFSC, map[string]string{
		"fifth character is the letter O, must be zero": "is the letter O. It must be zero",
		"10 characters": "has 10 characters",
	})
}

func TestParseAccountNumberMatchesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "bank_account", parseAccountNumber, map[string]string{"fewer than 9 digits": "has 9 to 18"})
}

func TestMaskNeverShowsAWholeUPIName(t *testing.T) {
	testcases.CheckProperty(t, func(t *rapid.T) {
		name := rapid.StringMatching(`[a-z0-9._-]{2,30}`).Draw(t, "name")
		destination, err := parseDestination(Destination{Method: store.PayoutMethodUpi, UPIID: name + "@okaxis"})

		if err != nil || strings.HasPrefix(destination.Mask(), name) {
			t.Fatalf("mask = %q, error = %v", destination.Mask(), err)
		}
	})
}
