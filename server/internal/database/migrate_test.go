package database_test

import (
	"io/fs"
	"regexp"
	"testing"

	"aaspaas/internal/database"
	"aaspaas/internal/database/databasetest"
	"aaspaas/migrations"
)

// The iofs source skips a misnamed file without an error.
func TestMigrationFilesAreNamedForTheMigrator(t *testing.T) {
	namePattern := regexp.MustCompile(`^\d{4}_\w+\.(up|down)\.sql$`)
	paths, _ := fs.Glob(migrations.Files, "*")
	for _, path := range paths {
		if !namePattern.MatchString(path) {
			t.Errorf("file %q does not match %s", path, namePattern)
		}
	}
}

func TestMigrationsRevertAndApplyAgain(t *testing.T) {
	migrator, err := database.NewMigrator(databasetest.CreateURL(t))
	if err != nil {
		t.Fatal(err)
	}
	defer migrator.Close()

	if err := migrator.Down(); err != nil {
		t.Fatalf("migrate down: %v", err)
	}
	if err := migrator.Up(); err != nil {
		t.Fatalf("migrate up: %v", err)
	}
}

// Without such an index, deleting one referenced row scans the whole referencing table.
func TestForeignKeysToDeletableRowsAreIndexed(t *testing.T) {
	var unindexedKeys []string
	err := databasetest.Open(t).Pool.QueryRow(t.Context(), `
		SELECT array_agg(conname::text) FROM pg_constraint
		WHERE contype = 'f' AND confrelid IN ('jobs'::regclass, 'uploads'::regclass)
			AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`).Scan(&unindexedKeys)

	if err != nil || len(unindexedKeys) > 0 {
		t.Errorf("foreign keys without an index = %v, error = %v; expected none", unindexedKeys, err)
	}
}
