package referral_test

import (
	"testing"

	"aaspaas/internal/referral"
	"aaspaas/internal/testcases"
)

func TestParseCodeMatchesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "referral_code", referral.ParseCode, nil)
}
