package backoffice

import (
	"fmt"
	"net/http"

	"aaspaas/internal/dispute"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
)

type disputePage struct {
	store.DisputeDetail
	Outcomes        []store.DisputeOutcome
	OpenReportCount int
}

func (s *Server) listDisputes(w http.ResponseWriter, r *http.Request, member staff.Member) (err error) {
	request := parseListRequest(r, "open", "resolved")
	var rows []store.DisputeDetail
	if request.Tab == "open" {
		rows, err = s.DB.ListOpenDisputes(r.Context(), store.ListOpenDisputesParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
	} else {
		rows, err = s.DB.ListResolvedDisputes(r.Context(), store.ListResolvedDisputesParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
	}
	if err != nil {
		return fmt.Errorf("list disputes: %w", err)
	}
	return s.render(w, r, member, "disputes.html", newList(request, rows))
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
