package telemetry

import (
	"context"
	"fmt"
	"log/slog"
	"os"
)

// LibraryLogger passes the messages of asynq and go-redis to slog. Both would otherwise write plain text.
type LibraryLogger struct{}

// Printf implements the logger of go-redis.
func (LibraryLogger) Printf(ctx context.Context, format string, values ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, values...))
}

// Debug implements asynq.Logger.
func (LibraryLogger) Debug(values ...any) { slog.Debug(fmt.Sprint(values...)) }

// Info implements asynq.Logger.
func (LibraryLogger) Info(values ...any) { slog.Info(fmt.Sprint(values...)) }

// Warn implements asynq.Logger.
func (LibraryLogger) Warn(values ...any) { slog.Warn(fmt.Sprint(values...)) }

// Error implements asynq.Logger.
func (LibraryLogger) Error(values ...any) { slog.Error(fmt.Sprint(values...)) }

// Fatal implements asynq.Logger.
func (l LibraryLogger) Fatal(values ...any) {
	l.Error(values...)
	os.Exit(1)
}
