package seed

import (
	"encoding/json"
	"testing"

	"aaspaas/internal/skill"
)

func TestEveryRoleSkillIsACatalogueID(t *testing.T) {
	var trades []trade
	if err := json.Unmarshal(tradesJSON, &trades); err != nil {
		t.Fatal(err)
	}
	for _, item := range trades {
		for _, position := range item.Roles {
			for _, id := range position.Skills {
				if key := skill.Key(id); key != id {
					t.Errorf("skill %q has key %q; expected a catalogue id", id, key)
				}
			}
		}
	}
}
