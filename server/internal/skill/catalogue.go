package skill

import (
	_ "embed"
	"encoding/csv"
	"strings"

	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

// catalogueCSV is model-written. Its columns are id, category, a label for each of
// i18n.Languages, and aliases. Within a category the commonest skills come first.
// Ids are stored with profiles and jobs, so an id never changes.
//
//go:embed catalogue.csv
var catalogueCSV string

type entry struct {
	id       string
	category string
	labels   map[i18n.Language]string
	// terms holds every label and alias, and foldedTerms their folded forms.
	terms, foldedTerms []string
}

var (
	entries          = mustParseCatalogue()
	entryByID        = indexEntries(func(e *entry) []string { return []string{e.id} })
	entryByCompacted = indexEntries((*entry).listCompactedNames)
)

func mustParseCatalogue() []*entry {
	rows, err := csv.NewReader(strings.NewReader(catalogueCSV)).ReadAll()
	if err != nil {
		panic("parse catalogue.csv: " + err.Error())
	}
	var parsed []*entry
	for _, row := range rows[1:] {
		labels, aliases := row[2:len(row)-1], row[len(row)-1]
		skill := &entry{id: row[0], category: row[1], labels: map[i18n.Language]string{}}
		for index, language := range i18n.Languages {
			skill.labels[language] = labels[index]
		}
		skill.terms = append(skill.terms, labels...)
		skill.terms = append(skill.terms, strings.FieldsFunc(aliases, func(character rune) bool { return character == ';' })...)
		for _, term := range skill.terms {
			skill.foldedTerms = append(skill.foldedTerms, textinput.Fold(term))
		}
		parsed = append(parsed, skill)
	}
	return parsed
}

func (e *entry) listCompactedNames() []string {
	names := []string{compact(e.id)}
	for _, term := range e.terms {
		names = append(names, compact(term))
	}
	return names
}

func indexEntries(listKeys func(*entry) []string) map[string]*entry {
	index := map[string]*entry{}
	for _, skill := range entries {
		for _, key := range listKeys(skill) {
			index[key] = skill
		}
	}
	return index
}

// findEntry returns the catalogue entry with the given id, label or alias, or nil.
func findEntry(name string) *entry {
	if skill, isID := entryByID[name]; isID {
		return skill
	}
	return entryByCompacted[compact(name)]
}

// compact folds name and drops its spaces, so that "Data-Entry" equals "dataentry".
func compact(name string) string { return strings.ReplaceAll(textinput.Fold(name), " ", "") }
