package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime/debug"

	"github.com/felixge/httpsnoop"

	"aaspaas/internal/i18n"
)

type clientAddressKey struct{}

func addRequestContext(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("X-Content-Type-Options", "nosniff")
		// The HTTP cache of a phone outlives sign-out. An operation that serves public data overrides this.
		w.Header().Set("Cache-Control", "no-store")
		clientAddress, _, _ := net.SplitHostPort(r.RemoteAddr)
		ctx := context.WithValue(r.Context(), clientAddressKey{}, clientAddress)
		ctx = i18n.WithLanguage(ctx, i18n.MatchLanguage(r.Header.Get("Accept-Language")))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
}

// logRequests names the route pattern only, because a path or query string can reveal a home.
func logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		metrics := httpsnoop.CaptureMetrics(next, w, r)
		slog.InfoContext(r.Context(), "request", "route", r.Pattern, "status", metrics.Code, "duration", metrics.Duration)
	})
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if cause := recover(); cause != nil {
				WriteError(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
