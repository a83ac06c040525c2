// Package testcases loads the expected values that the server and the app share, and seeds property tests.
package testcases

import (
	"encoding/json"
	"os"
	"path/filepath"
	"runtime"
	"testing"
)

// Load decodes the rows under key in testdata/<fileName> at the repository root.
func Load[Row any](t *testing.T, fileName, key string) []Row {
	t.Helper()
	_, sourcePath, _, _ := runtime.Caller(0)
	content, err := os.ReadFile(filepath.Join(filepath.Dir(sourcePath), "../../../testdata", fileName))
	if err != nil {
		t.Fatal(err)
	}
	var sections map[string]json.RawMessage
	if err := json.Unmarshal(content, &sections); err != nil {
		t.Fatal(err)
	}
	var rows []Row
	if err := json.Unmarshal(sections[key], &rows); err != nil || len(rows) == 0 {
		t.Fatalf("%s has no rows under key %q: %v", fileName, key, err)
	}
	return rows
}
