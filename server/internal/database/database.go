// Package database connects to PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"aaspaas/internal/store"
)

// DB runs the generated queries on a connection pool.
type DB struct {
	*store.Queries
	Pool *pgxpool.Pool
}

// Open connects to databaseURL with a pool of at most maxConnections.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = maxConnections
	poolConfig.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		pgxuuid.Register(connection.TypeMap()) // Otherwise pgx formats each uuid.UUID as text and parses it again.
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return &DB{Queries: store.New(pool), Pool: pool}, nil
}

// Transact commits the queries that run makes on tx, or none of them if run returns an error.
// run must not use the pool: waiting for a second connection can deadlock a full pool.
func (db *DB) Transact(ctx context.Context, run func(tx *store.Queries) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(tx pgx.Tx) error { return run(db.WithTx(tx)) })
}

// IsNotFound reports whether a single-row query returned no row.
func IsNotFound(err error) bool { return errors.Is(err, pgx.ErrNoRows) }

// IsUniqueViolation reports whether a write broke a unique constraint.
func IsUniqueViolation(err error) bool { return hasErrorCode(err, "23505") }

// IsDeletedUser reports whether the require_active_user trigger refused a write.
func IsDeletedUser(err error) bool { return hasErrorCode(err, "AA401") }

func hasErrorCode(err error, code string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == code
}
