// Command dev runs the server on loopback with stand-ins, the /dev routes and sample data.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"os/signal"
	"syscall"

	"github.com/rs/cors"

	"aaspaas/dev/devapi"
	"aaspaas/dev/devconfig"
	"aaspaas/dev/devdatabase"
	"aaspaas/dev/fake"
	"aaspaas/dev/seed"
	"aaspaas/internal/app"
)

var (
	isTemporary = flag.Bool("temporary", false, "use a new database and Redis namespace, and drop the database on exit")
	isCheckOnly = flag.Bool("check", false, "exit after checking that PostgreSQL and Redis are reachable")
)

func main() {
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := devconfig.Load(nil)
	if err != nil {
		return err
	}
	if host, _, _ := net.SplitHostPort(settings.APIAddress); !isLoopback(host) {
		return fmt.Errorf("API_ADDRESS %s is not a loopback address; the /dev routes sign anyone in", settings.APIAddress)
	}
	if err := devdatabase.CheckServices(ctx, settings); err != nil || *isCheckOnly {
		return err
	}
	if *isTemporary {
		if settings, err = devdatabase.IsolateSettings(settings); err != nil {
			return err
		}
		defer devdatabase.Drop(settings.DatabaseURL)
	}
	if err := devdatabase.Prepare(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	fakes := fake.NewServices()
	fakes.SmsInbox.OnMessage = func(message fake.Sms) { fmt.Printf("SMS to %s: %s\n", message.Phone, message.Body) }
	server, err := app.New(ctx, settings, fakes.Adapters())
	if err != nil {
		return err
	}
	if err := seed.Run(ctx, server, fakes); err != nil {
		return errors.Join(fmt.Errorf("add sample data: %w", err), server.Close())
	}
	if err := persistClockOffset(ctx, server.DB.Pool, fakes.Clock); err != nil {
		return errors.Join(fmt.Errorf("restore clock offset: %w", err), server.Close())
	}
	server.APIHandler = allowPreviewOrigin(devapi.NewHandler(server, fakes))
	fmt.Printf("API: http://%s\n", settings.APIAddress)
	fmt.Printf("Back office: http://%s (test login: http://%s/dev/staff-login)\n", settings.BackofficeAddress, settings.APIAddress)
	return errors.Join(server.Serve(ctx), server.Close())
}

// allowPreviewOrigin lets the browser preview, which has its own loopback port, call the API.
func allowPreviewOrigin(next http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowOriginFunc: func(origin string) bool {
			address, err := url.Parse(origin)
			return err == nil && isLoopback(address.Hostname())
		},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         600,
	}).Handler(next)
}

func isLoopback(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }
