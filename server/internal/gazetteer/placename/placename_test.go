package placename

import (
	"testing"

	"pgregory.net/rapid"

	"aaspaas/internal/testcases"
)

func TestComputeKeyIsEqualForSpellingsOfOneName(t *testing.T) {
	for _, names := range [][2]string{
		{"Viman Nagar", "Wimanagar"},
		{"Thāne", "Thane"},
		{"Laxmi Nagar", "Lakshmi Ngr"},
		{"Sec-01", "Sector 1"},
		{"DLF Ph III", "D.L.F. Phase 3"},
		{"Malegaon", "मालेगाव"},
		{"Mumbai", "मुंबई"},
	} {
		if first, second := ComputeKey(names[0]), ComputeKey(names[1]); first != second {
			t.Errorf("keys of %q = %q and %q, expected them equal", names, first, second)
		}
	}
}

func TestComputeKeyKeepsRepeatedDigits(t *testing.T) {
	if ComputeKey("Sector 11") == ComputeKey("Sector 1") {
		t.Error("Sector 11 and Sector 1 have one key")
	}
}

func TestMeasureEditsWeighsEachKindOfEdit(t *testing.T) {
	for _, test := range []struct {
		typed, key string
		expected   int
	}{
		{"kotrud", "kotrud", 0},
		{"kotarud", "kotrud", weakEditCost},
		{"kotrud", "kotrub", consonantEditCost},
		{"kortud", "kotrud", consonantEditCost},
		{"sektor1", "sektor2", digitEditCost},
	} {
		if cost, _ := MeasureEdits(test.typed, test.key); cost != test.expected {
			t.Errorf("MeasureEdits(%q, %q) = %d, expected %d", test.typed, test.key, cost, test.expected)
		}
	}
}

func TestMeasureEditsFindsPrefixAtNoCost(t *testing.T) {
	testcases.CheckProperty(t, func(t *rapid.T) {
		key := rapid.StringMatching(`[a-z0-9]{1,60}`).Draw(t, "key")
		prefix := key[:rapid.IntRange(1, len(key)).Draw(t, "length")]

		if _, cost := MeasureEdits(prefix, key); cost != 0 {
			t.Fatalf("cost from %q to a prefix of %q = %d, expected 0", prefix, key, cost)
		}
	})
}
