// Package webui holds what the back office and the public pages share: assets, rendering and protection.
package webui

import (
	"embed"
	"net/http"

	"aaspaas/internal/apperr"
)

const maxFormBytes = 16 << 10

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; " +
	"form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

//go:embed assets
var assets embed.FS

// HandleAssets serves the styles, fonts and images under /assets/.
func HandleAssets(mux *http.ServeMux) {
	files := http.FileServerFS(assets)
	mux.HandleFunc("GET /assets/", func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "public, max-age=3600")
		files.ServeHTTP(w, r)
	})
}

// Handler is a page or a form action. It writes nothing when it returns an error.
type Handler func(w http.ResponseWriter, r *http.Request) error

// Protect refuses cross-origin writes and unreadable forms, sets the security headers,
// and passes any error to writeError.
func Protect(handle Handler, writeError func(http.ResponseWriter, *http.Request, error)) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
		w.Header().Set("Referrer-Policy", "same-origin")
		err := checkRequest(w, r)
		if err == nil {
			err = handle(w, r)
		}
		if err != nil {
			writeError(w, r, err)
		}
	})
}

func checkRequest(w http.ResponseWriter, r *http.Request) error {
	if http.NewCrossOriginProtection().Check(r) != nil {
		return apperr.Forbidden("cross_origin")
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	if r.ParseForm() != nil {
		return apperr.Malformed("malformed_request")
	}
	return nil
}
