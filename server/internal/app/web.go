package app

import (
	"net/http"

	"aaspaas/internal/publicweb"
)

// newPublicMux returns a mux with the public pages, which share the listener of the API.
func (a *App) newPublicMux() *http.ServeMux {
	services, mux := a.Services, http.NewServeMux()
	pages := &publicweb.Server{Config: a.Config, DB: a.DB, Limits: services, Auth: services.Auth, Accounts: services.Accounts, Mail: services.Mail}
	pages.Register(mux)
	return mux
}
