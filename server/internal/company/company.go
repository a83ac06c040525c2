// Package company keeps companies, their recruiters and their verification status.
package company

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/ranking"
	"aaspaas/internal/store"
)

// ErrSuspended refuses an action of a suspended company.
var ErrSuspended = apperr.Forbidden("company_suspended")

// Service holds the dependencies of the package.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Gazetteer *gazetteer.Gazetteer
}

// Company is a company with the name of the recruiter who reads it.
type Company = store.GetRecruiterCompanyRow

// Totals are the counts that summarise a company.
type Totals struct {
	Feedback                 ranking.Feedback
	OpenJobCount             int
	UnreviewedApplicantCount int
}

// Overview is a company with its totals.
type Overview struct {
	Company
	Totals
}

// GetForRecruiter returns the company of userID, in any status.
func GetForRecruiter(ctx context.Context, queries *store.Queries, userID uuid.UUID) (Company, error) {
	company, err := queries.GetRecruiterCompany(ctx, userID)
	if database.IsNotFound(err) {
		return Company{}, apperr.NotFound("company_missing")
	}
	return company, err
}

// GetUnsuspendedForRecruiter is GetForRecruiter that refuses a suspended company.
func GetUnsuspendedForRecruiter(ctx context.Context, queries *store.Queries, userID uuid.UUID) (Company, error) {
	company, err := GetForRecruiter(ctx, queries, userID)
	if err == nil && company.Status == store.CompanyStatusSuspended {
		return Company{}, ErrSuspended
	}
	return company, err
}

// GetVerifiedForRecruiter is GetForRecruiter that refuses a pending or suspended company.
func GetVerifiedForRecruiter(ctx context.Context, queries *store.Queries, userID uuid.UUID) (Company, error) {
	company, err := GetUnsuspendedForRecruiter(ctx, queries, userID)
	if err == nil && company.Status != store.CompanyStatusVerified {
		return Company{}, apperr.Forbidden("company_not_verified")
	}
	return company, err
}

// GetTotals returns the totals of companyID, with the ratings that count at now.
func GetTotals(ctx context.Context, queries *store.Queries, companyID uuid.UUID, now time.Time) (Totals, error) {
	row, err := queries.GetCompanyTotals(ctx, store.GetCompanyTotalsParams{CompanyID: companyID, FeedbackSince: now.Add(-ranking.FeedbackWindow)})
	if err != nil {
		return Totals{}, fmt.Errorf("read company totals: %w", err)
	}
	return Totals{
		Feedback:                 ranking.Feedback{RatingSum: row.RatingSum, RatingCount: row.RatingCount},
		OpenJobCount:             row.OpenJobCount,
		UnreviewedApplicantCount: row.UnreviewedApplicantCount,
	}, nil
}

// GetOverview returns the company of userID with its totals.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (Overview, error) {
	company, err := GetForRecruiter(ctx, s.DB.Queries, userID)
	if err != nil {
		return Overview{}, err
	}
	totals, err := GetTotals(ctx, s.DB.Queries, company.ID, s.Clock.Now())
	return Overview{Company: company, Totals: totals}, err
}
