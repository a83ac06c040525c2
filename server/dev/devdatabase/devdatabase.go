// Package devdatabase creates and drops the databases of the dev server and the benchmark.
package devdatabase

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"aaspaas/internal/config"
	"aaspaas/internal/database"
)

const (
	connectTimeout        = 5 * time.Second
	duplicateDatabaseCode = "42P04"
)

// CheckServices returns a one-line error that names the setting of an unreachable service.
func CheckServices(ctx context.Context, settings config.Config) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := executeOnServer(ctx, settings.DatabaseURL, func(string) string { return "SELECT 1" }); err != nil {
		return describeUnreachable("PostgreSQL", "DATABASE_URL", err)
	}
	options, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return describeUnreachable("Redis", "REDIS_URL", err)
	}
	logging.Disable()
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return describeUnreachable("Redis", "REDIS_URL", err)
	}
	return nil
}

func describeUnreachable(serviceName, settingName string, cause error) error {
	oneLineCause := strings.Join(strings.Fields(cause.Error()), " ")
	return fmt.Errorf("cannot reach %s: start it or set %s (%s)", serviceName, settingName, oneLineCause)
}

// IsolateSettings replaces the database name and the Redis namespace with a random one.
func IsolateSettings(settings config.Config) (config.Config, error) {
	address, err := url.Parse(settings.DatabaseURL)
	if err != nil {
		return settings, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "aaspaas_temporary_" + strings.ToLower(rand.Text())
	address.Path = "/" + name
	settings.DatabaseURL, settings.RedisNamespace = address.String(), name
	return settings, nil
}

// Prepare creates the database if it is absent, and migrates it.
func Prepare(ctx context.Context, databaseURL string) error {
	err := executeOnServer(ctx, databaseURL, func(name string) string { return "CREATE DATABASE " + name })
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if isPresent := isPostgresError && postgresError.Code == duplicateDatabaseCode; err != nil && !isPresent {
		return fmt.Errorf("create the database of DATABASE_URL: %w", err)
	}
	return database.Migrate(databaseURL)
}

// Drop removes the database if it exists, and logs a failure.
func Drop(databaseURL string) {
	err := executeOnServer(context.Background(), databaseURL, func(name string) string { return "DROP DATABASE IF EXISTS " + name + " WITH (FORCE)" })
	if err != nil {
		slog.Error("drop temporary database", "error", err)
	}
}

// executeOnServer runs a statement about the database of databaseURL from the "postgres" database.
func executeOnServer(ctx context.Context, databaseURL string, buildStatement func(quotedName string) string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	quotedName := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, buildStatement(quotedName))
	return err
}
