package skill

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"

	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

// Suggestion is a catalogue skill.
type Suggestion struct {
	ID, Label string
}

// Suggest returns up to limit catalogue skills that fit query and are not in selected.
// Without a query it returns the commonest skills, those related to selected first.
func Suggest(query string, selected []string, language i18n.Language, limit int) []Suggestion {
	var ranked []*entry
	if foldedQuery := textinput.Fold(query); foldedQuery != "" {
		ranked = searchEntries(foldedQuery)
	} else {
		ranked = listCommonEntries(selected)
	}
	selectedIDs := Normalize(selected)
	suggestions := []Suggestion{}
	for _, skill := range ranked {
		if len(suggestions) < limit && !slices.Contains(selectedIDs, skill.id) {
			suggestions = append(suggestions, Suggestion{ID: skill.id, Label: skill.labels[language]})
		}
	}
	return suggestions
}

func searchEntries(query string) []*entry {
	wordPrefix := " " + query
	ranked := filterEntries(
		func(term string) bool { return term == query },
		func(term string) bool { return strings.HasPrefix(term, query) },
		func(term string) bool { return strings.Contains(term, wordPrefix) },
	)
	if len(ranked) > 0 {
		return ranked
	}
	// One wrong letter is allowed for every four typed.
	queryLength := utf8.RuneCountInString(query)
	maxEditCount := min(queryLength/4, 2)
	return filterEntries(func(term string) bool {
		lengthGap := utf8.RuneCountInString(term) - queryLength
		return max(lengthGap, -lengthGap) <= maxEditCount && levenshtein.ComputeDistance(term, query) <= maxEditCount
	})
}

// filterEntries returns the entries with a term that passes a matcher, ordered by the first such matcher.
func filterEntries(matchers ...func(foldedTerm string) bool) []*entry {
	entriesByMatcher := make([][]*entry, len(matchers))
	for _, skill := range entries {
		for index, matches := range matchers {
			if slices.ContainsFunc(skill.foldedTerms, matches) {
				entriesByMatcher[index] = append(entriesByMatcher[index], skill)
				break
			}
		}
	}
	return slices.Concat(entriesByMatcher...)
}

// relatedSkillCount is how many skills of a selected category come before the other categories.
const relatedSkillCount = 6

// listCommonEntries interleaves the categories, so that the first suggestions span many kinds of work.
func listCommonEntries(selected []string) []*entry {
	nextRankByCategory := map[string]int{}
	for _, name := range selected {
		if skill := findEntry(name); skill != nil {
			nextRankByCategory[skill.category] = -relatedSkillCount
		}
	}
	type rankedEntry struct {
		*entry
		rank int
	}
	ranked := make([]rankedEntry, len(entries))
	for index, skill := range entries {
		ranked[index] = rankedEntry{skill, nextRankByCategory[skill.category]}
		nextRankByCategory[skill.category]++
	}
	slices.SortStableFunc(ranked, func(a, b rankedEntry) int { return cmp.Compare(a.rank, b.rank) })
	ordered := make([]*entry, len(ranked))
	for index, skill := range ranked {
		ordered[index] = skill.entry
	}
	return ordered
}
