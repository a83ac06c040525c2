// Package skill holds the skill catalogue and decides when two names mean the same skill.
// A stored skill is a catalogue id or, for a custom skill, the name as typed.
package skill

import (
	"cmp"
	"slices"

	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

// Normalize returns the stored form of each name, without blanks and repeats.
func Normalize(names []string) []string {
	stored := make([]string, 0, len(names))
	for _, name := range names {
		name = textinput.CleanLine(name)
		if skill := findEntry(name); skill != nil {
			name = skill.id
		}
		key := Key(name)
		if name != "" && !slices.ContainsFunc(stored, func(other string) bool { return Key(other) == key }) {
			stored = append(stored, name)
		}
	}
	return stored
}

// Key returns a string that is equal for two names exactly when they mean the same skill.
func Key(name string) string {
	if skill := findEntry(name); skill != nil {
		return skill.id
	}
	return "custom:" + cmp.Or(compact(name), name)
}

// Labels returns the names to show for stored skills.
func Labels(stored []string, language i18n.Language) []string {
	labels := make([]string, len(stored))
	for index, name := range stored {
		labels[index] = name
		if skill := findEntry(name); skill != nil {
			labels[index] = skill.labels[language]
		}
	}
	return labels
}

// Split divides jobSkills into those that seekerSkills holds and those that it lacks.
func Split(jobSkills, seekerSkills []string) (matched, missing []string) {
	seekerKeys := make([]string, len(seekerSkills))
	for index, name := range seekerSkills {
		seekerKeys[index] = Key(name)
	}
	for _, name := range jobSkills {
		if slices.Contains(seekerKeys, Key(name)) {
			matched = append(matched, name)
		} else {
			missing = append(missing, name)
		}
	}
	return matched, missing
}

// ListTerms returns every label and alias of a stored skill. The caller must not modify the result.
func ListTerms(stored string) []string {
	if skill := findEntry(stored); skill != nil {
		return skill.terms
	}
	return []string{stored}
}
