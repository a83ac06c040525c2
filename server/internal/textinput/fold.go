package textinput

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const devanagariNukta = '\u093C'

// Fold returns the form in which two spellings are compared: lower-case words with Latin digits,
// separated by single spaces, without accents or nukta. It keeps + and #, which tell C++ from C#.
func Fold(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case character == devanagariNukta, character == '\'', character == '’', unicode.In(character, unicode.Inherited, unicode.Cf):
			return -1
		case character == '+', character == '#', unicode.In(character, unicode.L, unicode.M, unicode.N):
			return unicode.ToLower(ToLatinDigit(character))
		default:
			return ' '
		}
	}, norm.NFKD.String(text))
	return strings.Join(strings.Fields(folded), " ")
}
