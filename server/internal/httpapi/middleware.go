package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"runtime/debug"

	"aaspaas/internal/i18n"
)

type clientAddressKey struct{}

func (s *Server) addRequestContext(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("X-Content-Type-Options", "nosniff")
		// The HTTP cache of a phone outlives sign-out. An operation that serves public data overrides this.
		w.Header().Set("Cache-Control", "no-store")
		ctx := context.WithValue(r.Context(), clientAddressKey{}, findClientAddress(r, s.Config.TrustedProxies))
		ctx = i18n.WithLanguage(ctx, i18n.MatchLanguage(r.Header.Get("Accept-Language")))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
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
