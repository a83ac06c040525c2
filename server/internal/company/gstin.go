package company

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

const (
	gstinLength   = 15
	gstinAlphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"
)

// A GSTIN is a state code, a PAN, two registration characters and a check character.
var gstinPattern = regexp.MustCompile(`^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]{3}$`)

// parseGSTIN returns the GSTIN in upper case without separators, or "" for blank text.
func parseGSTIN(text string) (string, error) {
	gstin := textinput.CleanCode(text)
	switch characterCount := utf8.RuneCountInString(gstin); {
	case characterCount == 0:
		return "", nil
	case characterCount != gstinLength:
		return "", apperr.Invalid("gstin_length", "gstin").With(i18n.Params{"CharacterCount": characterCount})
	case !gstinPattern.MatchString(gstin):
		return "", apperr.Invalid("gstin_format", "gstin")
	case gstin[gstinLength-1] != computeCheckCharacter(gstin[:gstinLength-1]):
		return "", apperr.Invalid("gstin_check_character", "gstin")
	}
	return gstin, nil
}

// computeCheckCharacter applies the Luhn mod 36 algorithm to the first 14 characters.
func computeCheckCharacter(prefix string) byte {
	const base = len(gstinAlphabet)
	sum := 0
	for index, character := range prefix {
		product := strings.IndexRune(gstinAlphabet, character) * (1 + index%2)
		sum += product/base + product%base
	}
	return gstinAlphabet[(base-sum%base)%base]
}
