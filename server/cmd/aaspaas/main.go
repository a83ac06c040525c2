// Command aaspaas is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"aaspaas/internal/app"
	"aaspaas/internal/clock"
	"aaspaas/internal/config"
	"aaspaas/internal/database"
	"aaspaas/internal/mail"
	"aaspaas/internal/payoutgateway"
	"aaspaas/internal/sms"
	"aaspaas/internal/telemetry"
)

var (
	errUsage              = errors.New("usage: aaspaas serve | migrate | create-staff <email> | disable-staff <email>")
	errDatabaseURLMissing = errors.New("DATABASE_URL is not set")
)

func main() {
	slog.SetDefault(telemetry.NewLogger(os.Stderr))
	redis.SetLogger(telemetry.LibraryLogger{})
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if len(arguments) == 0 {
		return errUsage
	}
	switch arguments[0] {
	case "serve":
		return serve(ctx)
	case "migrate":
		return migrate()
	case "create-staff", "disable-staff":
		return manageStaff(ctx, arguments)
	default:
		return errUsage
	}
}

// vendors holds the production adapters, each configured by its own environment variables.
type vendors struct {
	Sms    sms.HTTPSender
	Mail   mail.SMTPSender
	Payout payoutgateway.HTTPGateway
}

func serve(ctx context.Context) error {
	settings, settingsErr := config.Load(env.ToMap(os.Environ()))
	vendor, vendorErr := env.ParseAs[vendors]()
	if err := errors.Join(settingsErr, vendorErr); err != nil {
		return err
	}
	server, err := app.New(ctx, settings, app.Adapters{Clock: clock.System{}, SmsSender: vendor.Sms, MailSender: vendor.Mail, PayoutGateway: vendor.Payout})
	if err != nil {
		return err
	}
	return errors.Join(server.Serve(ctx), server.Close())
}

func migrate() error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errDatabaseURLMissing
	}
	return database.Migrate(databaseURL)
}
