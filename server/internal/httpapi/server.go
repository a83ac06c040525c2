// Package httpapi serves openapi.yaml. It converts between HTTP and the domain packages,
// and holds no business rules.
package httpapi

import (
	"compress/gzip"
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"

	"aaspaas/internal/account"
	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/application"
	"aaspaas/internal/auth"
	"aaspaas/internal/company"
	"aaspaas/internal/config"
	"aaspaas/internal/database"
	"aaspaas/internal/dispute"
	"aaspaas/internal/feed"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/invite"
	"aaspaas/internal/job"
	"aaspaas/internal/live"
	"aaspaas/internal/mail"
	"aaspaas/internal/notification"
	"aaspaas/internal/profile"
	"aaspaas/internal/ratelimit"
	"aaspaas/internal/referral"
	"aaspaas/internal/talent"
	"aaspaas/internal/telemetry"
	"aaspaas/internal/tile"
	"aaspaas/internal/wallet"
)

// Server implements the generated interface, in one file per resource.
type Server struct {
	Config        config.Config
	DB            *database.DB
	Limiter       *ratelimit.Limiter
	Auth          *auth.Service
	Gazetteer     *gazetteer.Gazetteer
	Tiles         *tile.Service
	Profiles      *profile.Service
	Feed          *feed.Service
	Talent        *talent.Service
	Companies     *company.Service
	Jobs          *job.Service
	Applications  *application.Service
	Invites       *invite.Service
	Disputes      *dispute.Service
	Referrals     *referral.Service
	Wallets       *wallet.Service
	Accounts      *account.Service
	Notifications *notification.Service
	Live          *live.Hub
	Mail          *mail.Service
}

// NewHandler adds every operation of openapi.yaml to mux, and wraps mux in the shared middleware.
func NewHandler(server *Server, mux *http.ServeMux) (http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	// operationRouter authenticates. With a security requirement, the validator would buffer each body to do it again.
	spec.Security = nil
	strictHandler := api.NewStrictHandlerWithOptions(server, []api.StrictMiddlewareFunc{exposeRequest}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       &operationRouter{ServeMux: mux, server: server, spec: spec},
		ErrorHandlerFunc: writeRequestError,
	})
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, apperr.NotFound("route_not_found"))
	})
	return server.AddMiddleware(mux), nil
}

// compressResponses uses the fastest gzip level, because the default takes a tenth of the time of a search.
// NewWrapper fails only on an invalid option.
var compressResponses, _ = gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))

// AddMiddleware wraps mux in what every listener needs: compression, request context, telemetry and panic recovery.
func (s *Server) AddMiddleware(mux http.Handler) http.Handler {
	return compressResponses(s.addRequestContext(telemetry.Observe(recoverPanics(mux))))
}
