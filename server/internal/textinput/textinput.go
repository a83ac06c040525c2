// Package textinput normalises text as people type it.
package textinput

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"aaspaas/internal/apperr"
)

// CleanLine returns single-line NFC text, trimmed, with each run of white space as one space.
func CleanLine(text string) string {
	return strings.Join(slices.DeleteFunc(strings.Fields(removeInvisible(text)), hasOnlyJoiners), " ")
}

func hasOnlyJoiners(word string) bool { return strings.Trim(word, "\u200C\u200D") == "" }

// CleanParagraphs is CleanLine for each line of a multi-line text.
func CleanParagraphs(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = CleanLine(line)
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// ParseRequiredLine is CleanLine that refuses a blank result on field.
func ParseRequiredLine(text, field string) (string, error) {
	line := CleanLine(text)
	if line == "" {
		return "", apperr.Required(field)
	}
	return line, nil
}

// CleanCode returns an identifier in upper case with Latin digits, and without spaces or hyphens.
func CleanCode(text string) string {
	return strings.Map(func(character rune) rune {
		if character == ' ' || unicode.In(character, unicode.Pd, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(ToLatinDigit(character))
	}, CleanLine(text))
}

// IsDigits reports whether text is one or more Latin digits.
func IsDigits(text string) bool { return text != "" && strings.Trim(text, "0123456789") == "" }

// ToLatinDigit converts a digit of an Indian script, and returns any other character unchanged.
func ToLatinDigit(character rune) rune {
	// The Unicode blocks from Devanagari to Malayalam are 0x80 wide, each with zero at offset 0x66.
	if character >= '०' && character <= '൯' && unicode.IsDigit(character) {
		return '0' + character%0x80 - 0x66
	}
	return character
}

// removeInvisible drops control and formatting characters. It keeps white space,
// and the joiners that Indian scripts and emoji need.
func removeInvisible(text string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.In(character, unicode.White_Space, unicode.Join_Control) {
			return -1
		}
		return character
	}, text))
}
