package search

import (
	"slices"
	"strings"
	"unicode/utf8"

	"aaspaas/internal/textinput"
)

// minSingularLength lets "cooks" find "cook" while "cs" does not find "c".
const minSingularLength = 3

// stopWords narrow nothing in a query such as "driver jobs near me".
var stopWords = splitTokens(`job jobs vacancy vacancies naukri near nearby me in for
	जॉब नौकरी नौकरियाँ नौकरियां नोकरी नोकऱ्या की का के ಉದ್ಯೋಗ ಉದ್ಯೋಗಗಳು`)

func splitTokens(text string) []string { return strings.Fields(textinput.Fold(text)) }

// findKeywords returns, for each keyword in query, the terms that have it. A job must match every set.
// The last word may be unfinished, so it matches as a prefix.
func (v *vocabulary) findKeywords(query string) []termSet {
	query = textinput.CleanLine(query)
	words := splitTokens(query)
	if len(words) == 0 && query != "" {
		return []termSet{newTermSet(len(v.texts))} // Symbols alone match nothing.
	}
	var sets []termSet
	for index, word := range words {
		// A lone "me" or "for" is the start of "mechanic" or "forklift".
		if len(words) > 1 && slices.Contains(stopWords, word) {
			continue
		}
		terms := newTermSet(len(v.texts))
		terms.add(v.termsByToken[word]...)
		if singular, isPlural := strings.CutSuffix(word, "s"); isPlural && len(singular) >= minSingularLength {
			terms.add(v.termsByToken[singular]...)
		}
		if index == len(words)-1 {
			v.addTermsByPrefix(terms, word)
		}
		sets = append(sets, terms)
	}
	return sets
}

func (v *vocabulary) addTermsByPrefix(terms termSet, prefix string) {
	initial, _ := utf8.DecodeRuneInString(prefix)
	for _, token := range v.tokensByInitial[initial] {
		if strings.HasPrefix(token, prefix) {
			terms.add(v.termsByToken[token]...)
		}
	}
}
