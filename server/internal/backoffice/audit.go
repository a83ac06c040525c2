package backoffice

import (
	"fmt"
	"net/http"

	"aaspaas/internal/staff"
	"aaspaas/internal/store"
)

func (s *Server) listAuditEntries(w http.ResponseWriter, r *http.Request, member staff.Member) error {
	request := parseListRequest(r)
	rows, err := s.DB.ListAuditEntries(r.Context(), store.ListAuditEntriesParams{RowLimit: rowLimit, RowOffset: request.getOffset()})
	if err != nil {
		return fmt.Errorf("list audit entries: %w", err)
	}
	return s.render(w, r, member, "audit.html", newList(request, rows))
}
