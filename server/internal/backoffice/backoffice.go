// Package backoffice serves the pages on which staff verify companies, approve payouts and resolve disputes.
// It holds no business rules: every change goes through package staff.
package backoffice

import (
	"embed"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
	"aaspaas/internal/webui"
)

//go:embed templates
var templateFiles embed.FS

var (
	pages           = webui.MustParsePages(templateFiles, templateFuncs)
	errPageNotFound = apperr.NotFound("route_not_found")
)

// Server holds the dependencies of the pages.
type Server struct {
	DB    *database.DB
	Clock clock.Clock
	Staff *staff.Service
}

// view is the data of a page behind the sign-in.
type view struct {
	Member       staff.Member
	Waiting      store.CountWaitingWorkRow
	Confirmation string
	Content      any
}

// NewHandler returns the routes of the back office.
func NewHandler(s *Server) http.Handler {
	mux := http.NewServeMux()
	webui.HandleAssets(mux)
	mux.Handle("GET /sign-in", webui.Protect(showSignIn, writeError))
	mux.Handle("POST /sign-in", webui.Protect(s.signIn, writeError))
	mux.Handle("POST /sign-out", webui.Protect(s.signOut, writeError))
	for pattern, handle := range map[string]memberHandler{
		"GET /{$}":                                        s.listCompanies,
		"GET /companies":                                  s.listCompanies,
		"GET /companies/{id}":                             s.showCompany,
		"GET /companies/{id}/logo":                        s.sendLogo,
		"POST /companies/{id}/verify":                     s.verifyCompany,
		"POST /companies/{id}/return":                     handleAction(store.StaffActionReturnCompany, s.Staff.ReturnCompany),
		"POST /companies/{id}/suspend":                    handleAction(store.StaffActionSuspendCompany, s.Staff.SuspendCompany),
		"POST /companies/{id}/reinstate":                  handleAction(store.StaffActionReinstateCompany, s.Staff.ReinstateCompany),
		"POST /companies/{company_id}/feedback/{id}/void": s.voidFeedback,
		"GET /payouts":                                    s.listPayouts,
		"POST /payouts/{id}/approve":                      handleAction(store.StaffActionApprovePayout, s.Staff.ApprovePayout),
		"POST /payouts/{id}/refuse":                       handleAction(store.StaffActionRefusePayout, s.Staff.RefusePayout),
		"GET /referrals":                                  s.listReferrals,
		"POST /referrals/{id}/void":                       handleAction(store.StaffActionVoidReferral, s.Staff.VoidReferral),
		"GET /disputes":                                   s.listDisputes,
		"GET /disputes/{id}":                              s.showDispute,
		"POST /disputes/{id}/resolve":                     s.resolveDispute,
		"GET /audit":                                      s.listAuditEntries,
		"/":                                               func(http.ResponseWriter, *http.Request, staff.Member) error { return errPageNotFound },
	} {
		mux.Handle(pattern, webui.Protect(s.requireMember(handle), writeError))
	}
	return mux
}

func (s *Server) render(w http.ResponseWriter, r *http.Request, member staff.Member, fileName string, content any) error {
	waiting, err := s.DB.CountWaitingWork(r.Context())
	if err != nil {
		return fmt.Errorf("count waiting work: %w", err)
	}
	confirmation := actionLabels[store.StaffAction(r.FormValue("done"))]
	return pages.Render(w, http.StatusOK, fileName, view{Member: member, Waiting: waiting, Confirmation: confirmation, Content: content})
}

func writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, message := webui.DescribeError(r, err, i18n.English)
	backURL := getReferrer(r)
	backURL.RawQuery = setParameter(backURL, "done", "")
	content := struct{ Message, BackURL string }{Message: message, BackURL: backURL.String()}
	if err := pages.Render(w, status, "error.html", content); err != nil {
		http.Error(w, message, status)
	}
}

func parsePathID(r *http.Request, name string) (uuid.UUID, error) {
	id, err := uuid.Parse(r.PathValue(name))
	if err != nil {
		return uuid.Nil, errPageNotFound
	}
	return id, nil
}
