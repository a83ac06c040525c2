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
