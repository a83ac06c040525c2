package backoffice

import (
	"context"
	"net/http"
	"net/url"
	"path"

	"aaspaas/internal/company"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
)

// handleAction runs a staff action on the record in the path, then returns to the page of the form,
// with its filters, and a confirmation.
func handleAction(action store.StaffAction, run func(context.Context, staff.Request) error) memberHandler {
	return func(w http.ResponseWriter, r *http.Request, member staff.Member) error {
		subjectID, err := parsePathID(r, "id")
		if err != nil {
			return err
		}
		if err := run(r.Context(), staff.Request{StaffID: member.ID, SubjectID: subjectID, Note: r.PostFormValue("reason")}); err != nil {
			return err
		}
		target := getReferrer(r)
		target.RawQuery = setParameter(target, "done", string(action))
		http.Redirect(w, r, target.String(), http.StatusSeeOther)
		return nil
	}
}

func (s *Server) verifyCompany(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	reviewed := company.Identity{Name: r.PostFormValue("name"), GSTIN: r.PostFormValue("gstin")}
	return handleAction(store.StaffActionVerifyCompany, func(ctx context.Context, request staff.Request) error {
		return s.Staff.VerifyCompany(ctx, request, reviewed)
	})(w, r, member)
}

func (s *Server) voidFeedback(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	companyID, err := parsePathID(r, "company_id")
	if err != nil {
		return err
	}
	return handleAction(store.StaffActionVoidFeedback, func(ctx context.Context, request staff.Request) error {
		return s.Staff.VoidFeedback(ctx, request, companyID)
	})(w, r, member)
}

func (s *Server) resolveDispute(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	return handleAction(store.StaffActionResolveDispute, func(ctx context.Context, request staff.Request) error {
		return s.Staff.ResolveDispute(ctx, request, store.DisputeOutcome(r.PostFormValue("outcome")))
	})(w, r, member)
}

// getReferrer returns the path and query of the previous page, or "/". The result never names another host.
func getReferrer(r *http.Request) *url.URL {
	referrer, err := url.Parse(r.Referer())
	if err != nil {
		return &url.URL{Path: "/"}
	}
	return &url.URL{Path: path.Join("/", referrer.Path), RawQuery: referrer.RawQuery}
}
