package backoffice

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/job"
	"aaspaas/internal/paging"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
	"aaspaas/internal/upload"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// The tab "all" has no entry, which selects every status. ListCompanyIDs reads pending as returned.
var companyStatusByTab = map[string]*store.CompanyStatus{
	"returned":  new(store.CompanyStatusPending),
	"verified":  new(store.CompanyStatusVerified),
	"suspended": new(store.CompanyStatusSuspended),
}

// companyPage holds the list of the selected tab only.
type companyPage struct {
	store.GetCompanyForReviewRow
	Totals   company.Totals
	Request  listRequest
	Jobs     paging.Page[job.Job]
	Feedback list[store.ListCompanyFeedbackRow]
	History  list[store.ListAuditEntriesRow]
}

func (s *Server) listCompanies(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	page, err := loadList(r.Context(), parseListRequest(r, "waiting", "returned", "verified", "suspended", "all"), s.listCompanyIDs, s.DB.ListCompanyRows)
	if err != nil {
		return fmt.Errorf("list companies: %w", err)
	}
	return s.render(w, r, member, "companies.html", page)
}

func (s *Server) listCompanyIDs(ctx context.Context, request listRequest) ([]uuid.UUID, error) {
	switch {
	case request.SearchText != "":
		return s.DB.SearchCompanyIDs(ctx, store.SearchCompanyIDsParams{
			NamePattern: "%" + likeEscaper.Replace(request.SearchText) + "%", GSTIN: textinput.CleanCode(request.SearchText),
			Phone: request.getSearchPhone(), RowLimit: rowLimit, RowOffset: request.getOffset(),
		})
	case request.Tab == "waiting":
		return s.DB.ListWaitingCompanyIDs(ctx, store.ListWaitingCompanyIDsParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
	default:
		return s.DB.ListCompanyIDs(ctx, store.ListCompanyIDsParams{Status: companyStatusByTab[request.Tab], RowLimit: rowLimit, RowOffset: request.getOffset()})
	}
}

func (s *Server) showCompany(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	review, err := s.getCompany(r)
	if err != nil {
		return err
	}
	page := companyPage{GetCompanyForReviewRow: review, Request: parseListRequest(r, "jobs", "feedback", "history")}
	page.Totals, err = company.GetTotals(r.Context(), s.DB.Queries, review.Company.ID, s.Clock.Now())
	if err := errors.Join(err, s.loadCompanyTab(r, &page)); err != nil {
		return err
	}
	return s.render(w, r, member, "company_"+page.Request.Tab+".html", page)
}

func (s *Server) loadCompanyTab(r *http.Request, page *companyPage) (err error) {
	ctx, companyID, request := r.Context(), page.Company.ID, page.Request
	switch request.Tab {
	case "feedback":
		rows, err := s.DB.ListCompanyFeedback(ctx, store.ListCompanyFeedbackParams{CompanyID: companyID, RowLimit: rowLimit, RowOffset: request.getOffset()})
		page.Feedback = newList(request, rows)
		return err
	case "history":
		rows, err := s.DB.ListAuditEntries(ctx, store.ListAuditEntriesParams{CompanyID: &companyID, RowLimit: rowLimit, RowOffset: request.getOffset()})
		page.History = newList(request, rows)
		return err
	default:
		page.Jobs, err = job.ListForCompany(ctx, s.DB.Queries, companyID, nil, paging.Request{Cursor: r.FormValue("cursor"), Limit: pageSize})
		return err
	}
}

func (s *Server) sendLogo(w http.ResponseWriter, r *http.Request, _ staff.Member) error {
	review, err := s.getCompany(r)
	if err != nil {
		return err
	}
	if review.Company.LogoID == nil {
		return errPageNotFound
	}
	logo, err := upload.Get(r.Context(), s.DB.Queries, *review.Company.LogoID)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "image/jpeg")
	_, _ = w.Write(logo.JPEG) // A write fails only when the client has gone.
	return nil
}

func (s *Server) getCompany(r *http.Request) (review store.GetCompanyForReviewRow, err error) {
	companyID, err := parsePathID(r, "id")
	if err != nil {
		return review, err
	}
	review, err = s.DB.GetCompanyForReview(r.Context(), companyID)
	if database.IsNotFound(err) {
		return review, company.ErrNotFound
	}
	return review, err
}
