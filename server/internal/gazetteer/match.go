package gazetteer

import (
	"slices"
	"sort"
	"strings"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/gazetteer/placename"
)

// The quality of a match is 1 for an equal key.
const (
	typingPrefixQuality = 0.7 // the query ends with the start of the name
	innerPrefixQuality  = 0.5 // an earlier phrase is the start of the name
	// editPenalty is the quality lost by one unit of edit cost, divided by the key's length.
	editPenalty = 1.3
)

// Shorter keys than these match too many names to be useful.
const (
	minProminentPrefixLength = 2 // to complete a small town or locality
	minMinorPrefixLength     = 4 // to complete a village or office
	minInnerPrefixLength     = 5
	minTypoLength            = 5 // to correct a consonant, or a prefix
)

// match is an entry whose name resembles a phrase.
type match struct {
	entry   *dataset.Entry
	phrase  *phrase
	quality float64
}

// isCertain is true for the exact name of a well-known place.
func (m match) isCertain() bool { return m.quality == 1 && isProminent(m.entry) }

// matchQuery returns the matches of each phrase, except a phrase that is only a part of a
// well-known name, as "Mumbai" is of "Navi Mumbai".
func (g *Gazetteer) matchQuery(query query) [][]match {
	var matchesByPhrase [][]match
	var certainNames []wordSet
	for index := range query.phrases {
		phrase := &query.phrases[index]
		if slices.ContainsFunc(certainNames, func(name wordSet) bool { return name.contains(phrase.words) }) {
			continue
		}
		matches := g.findMatches(phrase)
		if slices.ContainsFunc(matches, match.isCertain) {
			certainNames = append(certainNames, phrase.words)
		}
		matchesByPhrase = append(matchesByPhrase, matches)
	}
	return matchesByPhrase
}

// findMatches returns the entries that phrase names, misspells or starts. It may list a place twice.
func (g *Gazetteer) findMatches(phrase *phrase) []match {
	skeleton := placename.ComputeSkeleton(phrase.key)
	var matches []match
	add := func(entry *dataset.Entry, quality float64) {
		if quality > 0 {
			matches = append(matches, match{entry: entry, phrase: phrase, quality: quality})
		}
	}

	entries := g.prominentEntries
	if len(phrase.key) >= minMinorPrefixLength || placename.IsDigit(phrase.key[0]) {
		entries = g.entries
	}
	sameSkeleton, _ := splitBySkeleton(g.entries, skeleton)
	for index := range sameSkeleton {
		add(&sameSkeleton[index], rateSpelling(phrase, &sameSkeleton[index]))
	}
	if phrase.isLast || len(phrase.key) >= minInnerPrefixLength {
		_, longer := splitBySkeleton(entries, skeleton)
		for index := range longer {
			entry := &longer[index]
			if (len(phrase.key) >= minProminentPrefixLength || entry.Importance >= minCityImportance) && strings.HasPrefix(entry.Key, phrase.key) {
				add(entry, ratePrefix(phrase, entry))
			}
		}
	}
	if !slices.ContainsFunc(matches, match.isCertain) && len(phrase.key) >= minTypoLength {
		_, sameInitial := splitBySkeleton(g.prominentEntries, skeleton[:1])
		for index := range sameInitial {
			if entry := &sameInitial[index]; isSimilarSkeleton(skeleton, entry.Skeleton, phrase.isLast) {
				add(entry, rateSpelling(phrase, entry))
			}
		}
	}
	return matches
}

// splitBySkeleton returns the entries whose skeleton equals skeleton, and those that extend it.
func splitBySkeleton(entries []dataset.Entry, skeleton string) (equal, longer []dataset.Entry) {
	entries = entries[sort.Search(len(entries), func(index int) bool { return entries[index].Skeleton >= skeleton }):]
	entries = entries[:sort.Search(len(entries), func(index int) bool { return !strings.HasPrefix(entries[index].Skeleton, skeleton) })]
	equalCount := sort.Search(len(entries), func(index int) bool { return entries[index].Skeleton != skeleton })
	return entries[:equalCount], entries[equalCount:]
}

// isSimilarSkeleton reports whether typed is one edit or swap from skeleton, or, with allowPrefix, starts it.
func isSimilarSkeleton(typed, skeleton string, allowPrefix bool) bool {
	if allowPrefix && len(skeleton) > len(typed) && strings.HasPrefix(skeleton, typed) {
		return true
	}
	if len(typed) > len(skeleton)+1 || len(skeleton) > len(typed)+1 || typed == skeleton {
		return false
	}
	for typed != "" && skeleton != "" && typed[0] == skeleton[0] {
		typed, skeleton = typed[1:], skeleton[1:]
	}
	for typed != "" && skeleton != "" && typed[len(typed)-1] == skeleton[len(skeleton)-1] {
		typed, skeleton = typed[:len(typed)-1], skeleton[:len(skeleton)-1]
	}
	isSwap := len(typed) == 2 && len(skeleton) == 2 && typed[0] == skeleton[1] && typed[1] == skeleton[0]
	return isSwap || len(typed) <= 1 && len(skeleton) <= 1
}

// rateSpelling returns the quality of entry as a spelling or completion of phrase, or 0.
func rateSpelling(phrase *phrase, entry *dataset.Entry) float64 {
	if entry.Key == phrase.key {
		return 1
	}
	length := len(phrase.key)
	maxEdits := length / 5
	if isProminent(entry) {
		maxEdits = min(4, length/3)
	}
	quality := 0.0
	if phrase.isLast && strings.HasPrefix(entry.Key, phrase.key) {
		quality = ratePrefix(phrase, entry)
	}
	if maxEdits == 0 {
		return quality
	}
	toKey, toPrefix := placename.MeasureEdits(phrase.key, entry.Key)
	if toKey <= maxEdits {
		quality = max(quality, 1-editPenalty*float64(toKey)/float64(length))
	}
	if toPrefix == 1 && phrase.isLast && length >= minTypoLength && isProminent(entry) {
		quality = max(quality, ratePrefix(phrase, entry)-editPenalty/float64(length))
	}
	return quality
}

// ratePrefix rates a name that phrase starts, slightly higher when less of it is missing.
func ratePrefix(phrase *phrase, entry *dataset.Entry) float64 {
	typedShare := min(1, float64(len(phrase.key))/float64(len(entry.Key)))
	if phrase.isLast {
		return typingPrefixQuality + typedShare/10
	}
	endsInsideNumber := placename.IsDigit(phrase.key[len(phrase.key)-1]) && placename.IsDigit(entry.Key[len(phrase.key)])
	if endsInsideNumber {
		return 0
	}
	return innerPrefixQuality + typedShare/10
}
