package backoffice

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"aaspaas/internal/staff"
	"aaspaas/internal/store"
)

func (s *Server) listPayouts(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	page, err := loadList(r.Context(), parseListRequest(r, "requested", "processing", "paid", "failed"), s.listPayoutIDs, s.DB.ListPayoutRows)
	if err != nil {
		return fmt.Errorf("list payouts: %w", err)
	}
	return s.render(w, r, member, "payouts.html", page)
}

func (s *Server) listPayoutIDs(ctx context.Context, request listRequest) ([]uuid.UUID, error) {
	if request.Tab == "requested" {
		return s.DB.ListRequestedPayoutIDs(ctx, store.ListRequestedPayoutIDsParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
	}
	return s.DB.ListPayoutIDsByStatus(ctx, store.ListPayoutIDsByStatusParams{Status: store.PayoutStatus(request.Tab), RowLimit: rowLimit, RowOffset: request.getOffset()})
}
