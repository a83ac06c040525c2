package backoffice

import (
	"fmt"
	"net/http"

	"aaspaas/internal/staff"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

func (s *Server) listPayouts(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	request := parseListRequest(r, "requested", "processing", "paid", "failed")
	status := store.PayoutStatus(request.Tab)
	rows, err := s.DB.ListPayoutQueue(r.Context(), store.ListPayoutQueueParams{
		Status: status, IsOldestFirst: status == store.PayoutStatusRequested, RowLimit: rowLimit, RowOffset: request.getOffset(),
	})
	if err != nil {
		return fmt.Errorf("list payouts: %w", err)
	}
	return s.render(w, r, member, "payouts.html", newList(request, rows))
}

func (s *Server) listReferrals(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	request := parseListRequest(r, "qualified", "joined", "rewarded", "void", "all")
	params := store.ListReferralQueueParams{
		SearchCode: textinput.CleanCode(request.SearchText), SearchPhone: request.getSearchPhone(),
		RowLimit: rowLimit, RowOffset: request.getOffset(),
	}
	if request.Tab != "all" {
		params.Status = new(store.ReferralStatus(request.Tab))
	}
	rows, err := s.DB.ListReferralQueue(r.Context(), params)
	if err != nil {
		return fmt.Errorf("list referrals: %w", err)
	}
	return s.render(w, r, member, "referrals.html", newList(request, rows))
}
