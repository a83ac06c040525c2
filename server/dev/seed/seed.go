// Package seed fills a dev database with a fictional job market in real localities, and with the test logins.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"

	"github.com/jackc/pgx/v5"

	"aaspaas/dev/fake"
	"aaspaas/internal/app"
)

// Run adds the sample data, unless the database already has users.
func Run(ctx context.Context, server *app.App, fakes fake.Services) error {
	var hasUsers bool
	if err := server.DB.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil || hasUsers {
		return err
	}
	sample := market{tables: newTables(), random: rand.New(rand.NewPCG(1, 2)), places: server.Services.Gazetteer, now: fakes.Clock.Now()}
	if err := json.Unmarshal(tradesJSON, &sample.trades); err != nil {
		return fmt.Errorf("parse trades.json: %w", err)
	}
	for _, target := range cities {
		sample.addCity(target)
	}
	if err := pgx.BeginFunc(ctx, server.DB.Pool, func(tx pgx.Tx) error { return sample.copyTo(ctx, tx) }); err != nil {
		return err
	}
	if _, err := server.DB.Pool.Exec(ctx, "ANALYZE"); err != nil {
		return err
	}
	return addTestLogins(ctx, server, fakes)
}
