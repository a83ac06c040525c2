package publicweb

import (
	"fmt"
	"html/template"
	"net/http"

	"github.com/google/uuid"

	"aaspaas/internal/database"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
)

// linkPage is the content of a shared link. ReferralCode is empty unless the link holds an active code.
type linkPage struct {
	*store.GetVisibleJobRow
	ReferralCode              string
	AppURL                    template.URL // Built only from a parsed id and a stored code.
	PlayStoreURL, AppStoreURL string
}

// showJob shows a visible job. Any other id gets a page that still offers the app and the code.
func (s *Server) showJob(w http.ResponseWriter, r *http.Request) error {
	page, err := s.newLinkPage(r, r.FormValue("ref"))
	if err != nil {
		return err
	}
	jobID, _ := uuid.Parse(r.PathValue("id")) // A malformed id matches no job.
	row, err := s.DB.GetVisibleJob(r.Context(), jobID)
	if database.IsNotFound(err) {
		return s.render(w, r, http.StatusNotFound, "job_unavailable.html", page)
	}
	if err != nil {
		return fmt.Errorf("read job: %w", err)
	}
	page.GetVisibleJobRow, page.AppURL = &row, template.URL("aaspaas://jobs/"+jobID.String())
	if page.ReferralCode != "" {
		page.AppURL += template.URL("?ref=" + page.ReferralCode)
	}
	return s.render(w, r, http.StatusOK, "job.html", page)
}

func (s *Server) showReferral(w http.ResponseWriter, r *http.Request) error {
	page, err := s.newLinkPage(r, r.PathValue("code"))
	if err != nil {
		return err
	}
	status := http.StatusOK
	if page.ReferralCode == "" {
		status = http.StatusNotFound
	}
	return s.render(w, r, status, "referral.html", page)
}

func (s *Server) newLinkPage(r *http.Request, typedCode string) (linkPage, error) {
	page := linkPage{AppURL: "aaspaas://", PlayStoreURL: s.Config.PlayStoreURL, AppStoreURL: s.Config.AppStoreURL}
	code, _ := referral.ParseCode(typedCode) // A malformed code matches no account.
	isActive, err := s.DB.IsReferralCodeActive(r.Context(), code)
	if err != nil {
		return linkPage{}, fmt.Errorf("find referral code: %w", err)
	}
	if isActive {
		page.ReferralCode, page.AppURL = code, template.URL("aaspaas://r/"+code)
	}
	return page, nil
}
