package search

import (
	"slices"
	"strings"
	"unicode/utf8"

	"aaspaas/internal/skill"
)

// vocabulary numbers terms, and finds them by their tokens. It only grows until the next load.
type vocabulary struct {
	// texts holds the text of each term. That of a skill is one of its stored names.
	texts       []string
	byText      map[string]termID
	byLabel     map[string]termID
	bySkillKey  map[string]termID
	bySkillName map[string]termID

	termsByToken    map[string][]termID
	tokensByInitial map[rune][]string
}

func newVocabulary() vocabulary {
	return vocabulary{
		byText:          map[string]termID{},
		byLabel:         map[string]termID{},
		bySkillKey:      map[string]termID{},
		bySkillName:     map[string]termID{},
		termsByToken:    map[string][]termID{},
		tokensByInitial: map[rune][]string{},
	}
}

func (v *vocabulary) addTerm(text, searchableText string) termID {
	term := termID(len(v.texts))
	v.texts = append(v.texts, text)
	tokens := splitTokens(searchableText)
	slices.Sort(tokens)
	for _, token := range slices.Compact(tokens) {
		if v.termsByToken[token] == nil {
			initial, _ := utf8.DecodeRuneInString(token)
			v.tokensByInitial[initial] = append(v.tokensByInitial[initial], token)
		}
		v.termsByToken[token] = append(v.termsByToken[token], term)
	}
	return term
}

func (v *vocabulary) internText(text string) termID {
	term, found := v.byText[text]
	if !found {
		text = strings.Clone(text) // A word would otherwise keep its whole title in memory.
		term = v.addTerm(text, text)
		v.byText[text] = term
	}
	return term
}

// internLabel returns a term that no keyword matches.
func (v *vocabulary) internLabel(text string) termID {
	term, found := v.byLabel[text]
	if !found {
		term = v.addTerm(text, "")
		v.byLabel[text] = term
	}
	return term
}

// internSkill gives one term to all stored names of a skill, searchable by its labels in every language.
func (v *vocabulary) internSkill(name string) termID {
	if term, found := v.bySkillName[name]; found {
		return term
	}
	key := skill.Key(name)
	term, found := v.bySkillKey[key]
	if !found {
		term = v.addTerm(name, strings.Join(skill.ListTerms(name), " "))
		v.bySkillKey[key] = term
	}
	v.bySkillName[name] = term
	return term
}

func appendTerms(terms []termID, texts []string, intern func(string) termID) []termID {
	for _, text := range texts {
		terms = append(terms, intern(text))
	}
	return terms
}

func (v *vocabulary) listTexts(terms []termID) []string {
	texts := make([]string, len(terms))
	for index, term := range terms {
		texts[index] = v.texts[term]
	}
	return texts
}

// skillFilter is the skills of a query.
type skillFilter struct {
	termSet
	signature signature
}

// findSkills skips a skill that no entry has.
func (v *vocabulary) findSkills(names []string) skillFilter {
	var terms []termID
	for _, name := range names {
		if term, found := v.bySkillKey[skill.Key(name)]; found {
			terms = append(terms, term)
		}
	}
	filter := skillFilter{termSet: newTermSet(len(v.texts)), signature: computeSignature(terms)}
	filter.add(terms...)
	return filter
}
