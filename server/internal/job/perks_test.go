package job

import (
	"testing"

	"github.com/google/go-cmp/cmp"

	"aaspaas/internal/api"
	"aaspaas/internal/i18n"
)

func TestNormalizePerks(t *testing.T) {
	actual := normalizePerks([]string{"PF", " meals ", "provident_fund", "", "Free  tea", "free tea", GetPerkLabel("uniform", i18n.Hindi)})

	if diff := cmp.Diff([]string{"provident_fund", "meals", "Free tea", "uniform"}, actual); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

func TestEveryFixedPerkOfTheContractHasALabel(t *testing.T) {
	spec, err := api.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	for _, value := range spec.Components.Schemas["FixedPerk"].Value.Enum {
		perk := value.(string)
		if _, isKnown := aliasesByPerk[perk]; !isKnown || !i18n.HasMessage("perk."+perk) {
			t.Errorf("perk %q is missing from aliasesByPerk or from the messages", perk)
		}
	}
}
