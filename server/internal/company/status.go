package company

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/notification"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// ErrNotFound reports an unknown company id.
var ErrNotFound = apperr.NotFound("company_not_found")

var errStatusChanged = apperr.Conflict("company_status_changed")

// Identity is the part of a company that staff verify.
type Identity struct {
	Name, GSTIN string
}

// GetIdentity returns the identity of company.
func GetIdentity(company store.Company) Identity {
	identity := Identity{Name: company.Name}
	if company.GSTIN != nil {
		identity.GSTIN = *company.GSTIN
	}
	return identity
}

// Lock returns a company, and blocks other changes to it until tx ends.
func Lock(ctx context.Context, tx *store.Queries, companyID uuid.UUID) (store.Company, error) {
	company, err := tx.GetCompanyForUpdate(ctx, companyID)
	if database.IsNotFound(err) {
		return store.Company{}, ErrNotFound
	}
	return company, err
}

// Verify makes the jobs of a pending company visible. The caller has locked company, as in each status change.
func Verify(ctx context.Context, tx *store.Queries, company store.Company, now time.Time) error {
	if company.Status != store.CompanyStatusPending {
		return errStatusChanged
	}
	return setStatus(ctx, tx, company, store.CompanyStatusVerified, "", now)
}

// Return leaves a company pending, with a reason that its recruiter reads.
func Return(ctx context.Context, tx *store.Queries, company store.Company, reason string, now time.Time) error {
	if company.Status != store.CompanyStatusPending {
		return errStatusChanged
	}
	return setStatus(ctx, tx, company, store.CompanyStatusPending, reason, now)
}

// Suspend hides the jobs of a company and ends its access to candidates.
func Suspend(ctx context.Context, tx *store.Queries, company store.Company, now time.Time) error {
	if company.Status == store.CompanyStatusSuspended {
		return errStatusChanged
	}
	return setStatus(ctx, tx, company, store.CompanyStatusSuspended, "", now)
}

// Reinstate ends a suspension. The company is verified again only if it was before, under the same identity.
func Reinstate(ctx context.Context, tx *store.Queries, company store.Company, now time.Time) error {
	if company.Status != store.CompanyStatusSuspended {
		return errStatusChanged
	}
	return setStatus(ctx, tx, company, company.ReinstatedStatus, "", now)
}

func setStatus(ctx context.Context, tx *store.Queries, company store.Company, status store.CompanyStatus, returnReason string, now time.Time) error {
	reinstatedStatus := store.CompanyStatusPending
	if status == store.CompanyStatusSuspended {
		reinstatedStatus = company.Status
	}
	err := tx.SetCompanyStatus(ctx, store.SetCompanyStatusParams{
		ID: company.ID, Status: status, ReinstatedStatus: reinstatedStatus, ReturnReason: textinput.NilIfEmpty(returnReason),
	})
	if err != nil {
		return fmt.Errorf("set company status: %w", err)
	}
	if status == store.CompanyStatusPending && returnReason == "" {
		return nil // Reinstated without a verification result to announce.
	}
	return notification.CreateForCompany(ctx, tx, company.ID, notification.CompanyStatusChanged(status, returnReason), now)
}
