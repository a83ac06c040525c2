package job

import (
	"sync"

	"aaspaas/internal/i18n"
	"aaspaas/internal/textinput"
)

// aliasesByPerk holds the FixedPerk ids of openapi.yaml, with their names beyond the translated labels.
var aliasesByPerk = map[string][]string{
	"provident_fund":   {"provident fund", "EPF"},
	"health_cover":     {"health insurance", "medical insurance", "mediclaim"},
	"esi":              {"ESIC"},
	"meals":            {"meal", "free meals", "food", "free food"},
	"transport":        {"pickup and drop", "pick and drop"},
	"accommodation":    {"free accommodation"},
	"fuel_allowance":   {"petrol allowance"},
	"incentives":       {"incentive"},
	"annual_bonus":     {"annual bonus"},
	"overtime_pay":     {"overtime"},
	"paid_leave":       {"paid leaves"},
	"weekly_off":       {"week off"},
	"day_shift":        nil,
	"flexible_hours":   {"flexible timing", "flexible timings"},
	"training":         nil,
	"uniform":          nil,
	"mobile_allowance": {"phone allowance"},
	"childcare":        {"child care", "creche"},
}

// getPerkByName maps each folded id, label and alias to its FixedPerk id.
var getPerkByName = sync.OnceValue(func() map[string]string {
	perkByName := map[string]string{}
	for perk, aliases := range aliasesByPerk {
		perkByName[textinput.Fold(perk)] = perk
		for _, alias := range aliases {
			perkByName[textinput.Fold(alias)] = perk
		}
		for _, language := range i18n.Languages {
			perkByName[textinput.Fold(GetPerkLabel(perk, language))] = perk
		}
	}
	return perkByName
})

// GetPerkLabel translates a fixed perk, and returns a custom perk unchanged.
func GetPerkLabel(perk string, language i18n.Language) string {
	if _, isFixed := aliasesByPerk[perk]; isFixed {
		return i18n.Translate(language, "perk."+perk, nil)
	}
	return perk
}

// normalizePerks replaces the name of a fixed perk with its id, and drops blanks and repeats.
func normalizePerks(names []string) []string {
	perks := make([]string, 0, len(names))
	seenKeys := map[string]bool{}
	for _, name := range names {
		perk := textinput.CleanLine(name)
		if fixedPerk, isFixed := getPerkByName()[textinput.Fold(perk)]; isFixed {
			perk = fixedPerk
		}
		if key := textinput.Fold(perk); perk != "" && !seenKeys[key] {
			seenKeys[key] = true
			perks = append(perks, perk)
		}
	}
	return perks
}
