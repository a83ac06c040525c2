// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"

	"aaspaas/internal/database"
	"aaspaas/migrations"
)

const maxConnections = 6

var getTemplateName = sync.OnceValues(createTemplate)

// CreateURL creates a database that lasts until the test ends, and returns its address.
func CreateURL(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	if err != nil {
		t.Fatalf("prepare the template database at DATABASE_URL: %v", err)
	}
	name := "aaspaas_test_" + strings.ToLower(rand.Text())
	execute(t, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	t.Cleanup(func() { execute(t, "DROP DATABASE "+name+" WITH (FORCE)") })
	return buildURL(name)
}

// Open is CreateURL with an open pool.
func Open(t testing.TB) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateURL(t), maxConnections)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(db.Pool.Close)
	return db
}

func execute(t testing.TB, statement string) {
	t.Helper()
	err := withMaintenanceConnection(func(ctx context.Context, connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, statement)
		return err
	})
	if err != nil {
		t.Fatal(err)
	}
}

// createTemplate migrates one database per schema version. Test processes share it under an advisory lock.
func createTemplate() (string, error) {
	digest := sha256.New()
	paths, _ := fs.Glob(migrations.Files, "*.up.sql") // Glob fails only on a malformed pattern.
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		digest.Write(content)
	}
	name := fmt.Sprintf("aaspaas_template_%x", digest.Sum(nil)[:8])

	return name, withMaintenanceConnection(func(ctx context.Context, connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		// The rename publishes the template only once it is fully migrated.
		draftName := name + "_draft"
		for _, statement := range []string{"DROP DATABASE IF EXISTS " + draftName, "CREATE DATABASE " + draftName} {
			if _, err := connection.Exec(ctx, statement); err != nil {
				return err
			}
		}
		if err := database.Migrate(buildURL(draftName)); err != nil {
			return err
		}
		_, err = connection.Exec(ctx, "ALTER DATABASE "+draftName+" RENAME TO "+name)
		return err
	})
}

func withMaintenanceConnection(run func(context.Context, *pgx.Conn) error) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildURL("postgres"))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return run(ctx, connection)
}

func buildURL(databaseName string) string {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432?sslmode=disable"))
	if err != nil {
		panic("parse DATABASE_URL: " + err.Error())
	}
	address.Path = "/" + databaseName
	return address.String()
}
