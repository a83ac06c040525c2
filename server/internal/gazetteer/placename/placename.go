// Package placename reduces the many spellings of an Indian place name to comparable keys.
// The dataset stores these keys, so a change here needs a rebuild of the dataset.
package placename

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var wordPattern = regexp.MustCompile(`[a-z]+|[0-9]+(?:(?:st|nd|rd|th)\b)?`)

// wordSynonyms maps abbreviations, Roman numerals and Indian direction words to one form.
var wordSynonyms = map[string]string{
	"sec": "sector", "sect": "sector", "sektar": "sector", "ph": "phase", "rd": "road", "ngr": "nagar", "stn": "station",
	"ext": "extension", "extn": "extension", "cantt": "cantonment", "indl": "industrial", "mkt": "market",
	"bk": "budruk", "ii": "2", "iii": "3", "iv": "4", "purv": "east", "pashchim": "west",
}

// soundReplacer lists longer patterns first, since the first match at a position wins.
var soundReplacer = strings.NewReplacer(
	"ganv", "gaon", "gav", "gaon", "cch", "c", "ch", "c", "ce", "se", "ci", "si", "cy", "si", "c", "k",
	"ee", "i", "oo", "u", "y", "i", "w", "v", "x", "ks", "q", "k", "zh", "l", "z", "j", "f", "p", "nb", "mb", "np", "mp",
)

// Latinize returns text in lower-case Latin letters, without diacritics.
func Latinize(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cf) || character == '\'' || character == '’' {
			return -1
		}
		return unicode.ToLower(character)
	}, transliterate(norm.NFKD.String(text)))
}

// SplitWords returns the words and numbers of latinized text, each in its standard form.
func SplitWords(latinized string) []string {
	words := wordPattern.FindAllString(latinized, -1)
	for index, word := range words {
		if synonym, hasSynonym := wordSynonyms[word]; hasSynonym {
			words[index] = synonym
		} else if IsDigit(word[0]) {
			words[index] = strings.TrimRight(word, "stndrh")
			if len(words[index]) == 2 { // A longer number can be half of a PIN, as in "411 038".
				words[index] = strings.TrimPrefix(words[index], "0")
			}
		}
	}
	return words
}

// ComputeKey returns the key of a name in any script.
func ComputeKey(name string) string { return JoinKey(SplitWords(Latinize(name))) }

// JoinKey returns a key that ignores spaces, doubled letters, aspiration and letters that
// sound alike, so "Viman Nagar" and "Wimanagar" are equal.
func JoinKey(words []string) string {
	sounds := soundReplacer.Replace(strings.Join(words, ""))
	key := make([]byte, 0, len(sounds))
	for index := range len(sounds) {
		letter := sounds[index]
		if index > 0 && !IsDigit(letter) {
			previous := key[len(key)-1]
			if letter == previous || letter == 'h' && !isVowel(previous) {
				continue
			}
		}
		key = append(key, letter)
	}
	return string(key)
}

// ComputeSkeleton returns the consonants and digits of key, after "a" if it starts with a vowel.
// Most misspellings and transliterations of a name share its skeleton.
func ComputeSkeleton(key string) string {
	skeleton := make([]byte, 0, len(key))
	for index := range len(key) {
		switch letter := key[index]; {
		case index == 0 && isVowel(letter):
			skeleton = append(skeleton, 'a')
		case index == 0 || !isWeak(letter):
			skeleton = append(skeleton, letter)
		}
	}
	return string(skeleton)
}

// IsDigit reports whether a byte of a word or key is a digit.
func IsDigit(letter byte) bool { return letter >= '0' && letter <= '9' }

func isVowel(letter byte) bool {
	return letter == 'a' || letter == 'e' || letter == 'i' || letter == 'o' || letter == 'u'
}

func isWeak(letter byte) bool { return letter == 'h' || isVowel(letter) }
