package skill

import (
	"slices"
	"testing"

	"aaspaas/internal/i18n"
	"aaspaas/internal/testcases"
)

func TestKeyMatchesTheSharedCases(t *testing.T) {
	type pairRow struct {
		Input         [2]string `json:"input"`
		ExpectedEqual bool      `json:"expected_equal"`
	}
	for _, row := range testcases.Load[pairRow](t, "inputs.json", "skill_pairs") {
		if isEqual := Key(row.Input[0]) == Key(row.Input[1]); isEqual != row.ExpectedEqual {
			t.Errorf("keys of %q equal = %v; expected %v", row.Input, isEqual, row.ExpectedEqual)
		}
	}
}

func TestCatalogueHasAtLeast400Skills(t *testing.T) {
	if len(entryByID) < 400 || len(entryByID) != len(entries) {
		t.Errorf("%d distinct ids in %d rows; expected 400 or more, all distinct", len(entryByID), len(entries))
	}
}

// Responses carry labels and requests send them back, so no label may name another skill.
func TestEveryLabelAndAliasNamesItsOwnSkill(t *testing.T) {
	for _, skill := range entries {
		for _, term := range skill.terms {
			if key := Key(term); key != skill.id {
				t.Errorf("Key(%q) = %q; expected %q", term, key, skill.id)
			}
		}
	}
}

func TestNormalizeDropsBlanksAndRepeats(t *testing.T) {
	stored := Normalize([]string{"MS Excel", " ", "excel", "Kite  Making", "kite making"})

	if expected := []string{"excel", "Kite Making"}; !slices.Equal(stored, expected) {
		t.Errorf("stored = %q; expected %q", stored, expected)
	}
}

func TestSuggestPutsTheIntendedSkillFirst(t *testing.T) {
	for query, expectedID := range map[string]string{"driver": "car_driving", "java": "java", "plumbr": "plumbing", "डिली": "delivery"} {
		if suggestions := Suggest(query, nil, i18n.English, 1); len(suggestions) != 1 || suggestions[0].ID != expectedID {
			t.Errorf("Suggest(%q) = %v; expected %s", query, suggestions, expectedID)
		}
	}
}

func TestSuggestWithoutAQueryStartsWithRelatedSkills(t *testing.T) {
	suggestions := Suggest("", []string{"Tally"}, i18n.English, 1)

	if suggestions[0].ID != "accounting" {
		t.Errorf("suggestions = %v; expected accounting first", suggestions)
	}
}

func FuzzNormalize(f *testing.F) {
	f.Add("MS Excel")
	f.Add("🪁\x00")
	f.Fuzz(func(t *testing.T, name string) {
		stored := Normalize([]string{name})
		if again := Normalize(slices.Concat(stored, Labels(stored, i18n.Hindi))); len(again) != len(stored) {
			t.Errorf("%q and its label normalise to %q; expected one skill", stored, again)
		}
	})
}
