package testcases

import (
	"flag"
	"sync"
	"testing"

	"pgregory.net/rapid"
)

var setDefaultSeed = sync.OnceValue(func() error {
	if seed := flag.Lookup("rapid.seed").Value; seed.String() == "0" {
		return seed.Set("2026")
	}
	return nil
})

// CheckProperty is rapid.Check with a fixed seed. Set RAPID_SEED to try other inputs.
func CheckProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if err := setDefaultSeed(); err != nil {
		t.Fatal(err)
	}
	rapid.Check(t, property)
}
