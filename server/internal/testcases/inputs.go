package testcases

import (
	"errors"
	"strings"
	"testing"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
)

type inputRow struct {
	Input         string `json:"input"`
	Expected      string `json:"expected"`
	ExpectedError string `json:"expected_error"`
}

// CheckParser runs parse on the rows under key in inputs.json. messageByCause maps
// each expected_error to text that the English message must contain.
func CheckParser(t *testing.T, key string, parse func(string) (string, error), messageByCause map[string]string) {
	t.Helper()
	for _, row := range Load[inputRow](t, "inputs.json", key) {
		t.Run(row.Input, func(t *testing.T) {
			actual, err := parse(row.Input)

			if row.ExpectedError == "" {
				if err != nil || actual != row.Expected {
					t.Fatalf("parse = %q, %v; expected %q", actual, err, row.Expected)
				}
				return
			}
			refusal, isRefusal := errors.AsType[*apperr.Error](err)
			expectedText, isKnownCause := messageByCause[row.ExpectedError]
			if !isRefusal || !isKnownCause {
				t.Fatalf("parse = %q, %v; expected a refusal for cause %q", actual, err, row.ExpectedError)
			}
			if message := refusal.Localize(i18n.English); !strings.Contains(message, expectedText) {
				t.Fatalf("message = %q; expected it to contain %q", message, expectedText)
			}
		})
	}
}
