package company

import (
	"testing"

	"pgregory.net/rapid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/testcases"
)

func TestParseGSTINPassesTheSharedCases(t *testing.T) {
	testcases.CheckParser(t, "gstin", parseGSTIN, map[string]string{"wrong check character": "check character"})
}

func TestParseGSTINNamesTheCause(t *testing.T) {
	for text, expectedCode := range map[string]string{"29ZZZCZ0699Z1Z": "gstin_length", "2OZZZCZ0699Z1Z0": "gstin_format"} {
		if _, err := parseGSTIN(text); !apperr.HasCode(err, expectedCode) {
			t.Errorf("parseGSTIN(%q) error = %v; expected code %s", text, err, expectedCode)
		}
	}
}

func TestParseGSTINRefusesEverySingleCharacterError(t *testing.T) {
	testcases.CheckProperty(t, func(t *rapid.T) {
		prefix := rapid.StringMatching(`[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9]Z`).Draw(t, "prefix")
		gstin := prefix + string(computeCheckCharacter(prefix))
		mistyped := []byte(gstin)
		mistyped[rapid.IntRange(0, gstinLength-1).Draw(t, "index")] = rapid.SampledFrom([]byte(gstinAlphabet)).Draw(t, "character")

		_, err := parseGSTIN(string(mistyped))

		if (err == nil) != (string(mistyped) == gstin) {
			t.Fatalf("parseGSTIN(%q) error = %v; the valid GSTIN is %q", mistyped, err, gstin)
		}
	})
}
