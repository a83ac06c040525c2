package backoffice

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"aaspaas/internal/dispute"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
)

type disputePage struct {
	store.DisputeDetail
	Outcomes        []store.DisputeOutcome
	OpenReportCount int
}

func (s *Server) listDisputes(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	page, err := loadList(r.Context(), parseListRequest(r, "open", "resolved"), s.listDisputeIDs, s.DB.ListDisputeRows)
	if err != nil {
		return fmt.Errorf("list disputes: %w", err)
	}
	return s.render(w, r, member, "disputes.html", page)
}

func (s *Server) listDisputeIDs(ctx context.Context, request listRequest) ([]uuid.UUID, error) {
	if request.Tab == "open" {
		return s.DB.ListOpenDisputeIDs(ctx, store.ListOpenDisputeIDsParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
	}
	return s.DB.ListResolvedDisputeIDs(ctx, store.ListResolvedDisputeIDsParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
}

func (s *Server) showDispute(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	disputeID, err := parsePathID(r, "id")
	if err != nil {
		return err
	}
	detail, err := dispute.Get(r.Context(), s.DB.Queries, disputeID)
	if err != nil {
		return err
	}
	reportCount, err := s.DB.CountOpenDisputesOfSubject(r.Context(), detail.SubjectID)
	if err != nil {
		return fmt.Errorf("count reports: %w", err)
	}
	return s.render(w, r, member, "dispute.html", disputePage{DisputeDetail: detail, Outcomes: dispute.ListOutcomes(detail), OpenReportCount: reportCount})
}
