package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 20 * time.Second

// Serve runs until ctx ends or a part fails, then finishes the requests in progress.
func (a *App) Serve(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, "METRICS_ADDRESS", a.Config.MetricsAddress, promhttp.Handler()) })
	if a.Config.RunAPI {
		group.Go(func() error { a.Services.Live.Run(ctx); return nil })
		group.Go(func() error { return serveHTTP(ctx, "API_ADDRESS", a.Config.APIAddress, a.APIHandler) })
		group.Go(func() error {
			return serveHTTP(ctx, "BACKOFFICE_ADDRESS", a.Config.BackofficeAddress, a.BackofficeHandler)
		})
	}
	if a.Config.RunWorker {
		group.Go(func() error { return a.Worker.Run(ctx) })
	}
	return group.Wait()
}

func serveHTTP(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", settingName, err)
	}
	slog.InfoContext(ctx, "listening", "setting", settingName, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		MaxHeaderBytes:    16 << 10,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       time.Minute,
		WriteTimeout:      time.Minute,
		IdleTimeout:       2 * time.Minute,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(err, server.Close())
	}
	return nil
}
