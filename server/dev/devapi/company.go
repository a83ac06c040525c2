package devapi

import (
	"net/http"

	"github.com/google/uuid"

	"aaspaas/internal/company"
	"aaspaas/internal/store"
)

// verifyCompany verifies a company as staff would. Repeating it succeeds.
func (d routes) verifyCompany(r *http.Request) (any, error) {
	companyID, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return nil, company.ErrNotFound
	}
	ctx := r.Context()
	err = d.app.DB.Transact(ctx, func(tx *store.Queries) error {
		current, err := company.Lock(ctx, tx, companyID)
		if err != nil || current.Status == store.CompanyStatusVerified {
			return err
		}
		return company.Verify(ctx, tx, current, d.fakes.Clock.Now())
	})
	return map[string]any{"id": companyID, "status": store.CompanyStatusVerified}, err
}
