package main

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"aaspaas/dev/fake"
)

// persistClockOffset keeps the offset of devClock in the database, so that time never runs backwards across a restart.
func persistClockOffset(ctx context.Context, pool *pgxpool.Pool, devClock *fake.Clock) error {
	if _, err := pool.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_clock_advances (nanoseconds bigint NOT NULL)"); err != nil {
		return err
	}
	var offset int64
	if err := pool.QueryRow(ctx, "SELECT coalesce(sum(nanoseconds), 0) FROM dev_clock_advances").Scan(&offset); err != nil {
		return err
	}
	devClock.Advance(time.Duration(offset))
	devClock.OnAdvance = func(duration time.Duration) {
		if _, err := pool.Exec(ctx, "INSERT INTO dev_clock_advances VALUES ($1)", int64(duration)); err != nil {
			slog.Error("store clock offset", "error", err)
		}
	}
	return nil
}
