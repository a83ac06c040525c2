package referral

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"

	"aaspaas/internal/apperr"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

const (
	codeLength = 8
	// codeAlphabet leaves out characters that look alike: 0 and O, 1, I and L, 5 and S, 8 and B.
	codeAlphabet = "ACDEFGHJKMNPQRTUVWXY234679"
)

// ParseCode returns a referral code in its stored form.
func ParseCode(text string) (string, error) {
	code := textinput.CleanCode(text)
	if len(code) != codeLength || strings.Trim(code, "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789") != "" {
		return "", apperr.Invalid("referral_code_format", codeField)
	}
	return code, nil
}

// IssueCode returns a code that no account has ever had.
func IssueCode(ctx context.Context, tx *store.Queries) (string, error) {
	for {
		code := make([]byte, codeLength)
		for index := range code {
			code[index] = codeAlphabet[rand.IntN(len(codeAlphabet))]
		}
		rowCount, err := tx.ReserveReferralCode(ctx, string(code))
		if err != nil {
			return "", fmt.Errorf("reserve referral code: %w", err)
		}
		if rowCount == 1 {
			return string(code), nil
		}
	}
}
