package backoffice

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"aaspaas/internal/staff"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

func (s *Server) listReferrals(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	page, err := loadList(r.Context(), parseListRequest(r, "qualified", "joined", "rewarded", "void", "all"), s.listReferralIDs, s.DB.ListReferralRows)
	if err != nil {
		return fmt.Errorf("list referrals: %w", err)
	}
	return s.render(w, r, member, "referrals.html", page)
}

func (s *Server) listReferralIDs(ctx context.Context, request listRequest) ([]uuid.UUID, error) {
	if request.SearchText != "" {
		return s.DB.SearchReferralIDs(ctx, store.SearchReferralIDsParams{
			Code: textinput.CleanCode(request.SearchText), Phone: request.getSearchPhone(), RowLimit: rowLimit, RowOffset: request.getOffset(),
		})
	}
	params := store.ListReferralIDsParams{RowLimit: rowLimit, RowOffset: request.getOffset()}
	if request.Tab != "all" {
		params.Status = new(store.ReferralStatus(request.Tab))
	}
	return s.DB.ListReferralIDs(ctx, params)
}
