package staff

import (
	"context"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/application"
	"aaspaas/internal/company"
	"aaspaas/internal/dispute"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
	"aaspaas/internal/wallet"
)

// VerifyCompany verifies a pending company, unless its identity differs from the one that staff reviewed.
func (s *Service) VerifyCompany(ctx context.Context, request Request, reviewed company.Identity) error {
	return s.changeCompany(ctx, store.StaffActionVerifyCompany, request, func(tx *store.Queries, current store.Company, _ string, now time.Time) error {
		if company.GetIdentity(current) != reviewed {
			return apperr.Conflict("company_identity_changed")
		}
		return company.Verify(ctx, tx, current, now)
	})
}

// ReturnCompany sends a pending company back to its recruiter, who reads the note.
func (s *Service) ReturnCompany(ctx context.Context, request Request) error {
	return s.changeCompany(ctx, store.StaffActionReturnCompany, request, func(tx *store.Queries, current store.Company, note string, now time.Time) error {
		return company.Return(ctx, tx, current, note, now)
	})
}

// SuspendCompany suspends a company. Only staff read the note.
func (s *Service) SuspendCompany(ctx context.Context, request Request) error {
	return s.changeCompany(ctx, store.StaffActionSuspendCompany, request, func(tx *store.Queries, current store.Company, _ string, now time.Time) error {
		return company.Suspend(ctx, tx, current, now)
	})
}

// ReinstateCompany ends a suspension.
func (s *Service) ReinstateCompany(ctx context.Context, request Request) error {
	return s.changeCompany(ctx, store.StaffActionReinstateCompany, request, func(tx *store.Queries, current store.Company, _ string, now time.Time) error {
		return company.Reinstate(ctx, tx, current, now)
	})
}

func (s *Service) changeCompany(
	ctx context.Context, action store.StaffAction, request Request,
	change func(tx *store.Queries, current store.Company, note string, now time.Time) error,
) error {
	return s.runAudited(ctx, action, request, &request.SubjectID, func(tx *store.Queries, note string, now time.Time) error {
		current, err := company.Lock(ctx, tx, request.SubjectID)
		if err != nil {
			return err
		}
		return change(tx, current, note, now)
	})
}

// VoidFeedback voids a feedback record of companyID.
func (s *Service) VoidFeedback(ctx context.Context, request Request, companyID uuid.UUID) error {
	return s.runAudited(ctx, store.StaffActionVoidFeedback, request, &companyID, func(tx *store.Queries, _ string, now time.Time) error {
		return application.VoidFeedback(ctx, tx, companyID, request.SubjectID, now)
	})
}

// ApprovePayout releases a requested payout to the gateway.
func (s *Service) ApprovePayout(ctx context.Context, request Request) error {
	return s.runAudited(ctx, store.StaffActionApprovePayout, request, nil, func(tx *store.Queries, _ string, now time.Time) error {
		return wallet.ApprovePayout(ctx, tx, request.SubjectID, now)
	})
}

// RefusePayout fails a requested payout. The seeker reads the note.
func (s *Service) RefusePayout(ctx context.Context, request Request) error {
	return s.runAudited(ctx, store.StaffActionRefusePayout, request, nil, func(tx *store.Queries, note string, now time.Time) error {
		return wallet.RefusePayout(ctx, tx, request.SubjectID, note, now)
	})
}

// VoidReferral voids a referral that is not yet rewarded.
func (s *Service) VoidReferral(ctx context.Context, request Request) error {
	return s.runAudited(ctx, store.StaffActionVoidReferral, request, nil, func(tx *store.Queries, _ string, _ time.Time) error {
		return referral.Void(ctx, tx, request.SubjectID)
	})
}

// ResolveDispute applies outcome to a dispute.
func (s *Service) ResolveDispute(ctx context.Context, request Request, outcome store.DisputeOutcome) error {
	current, err := dispute.Get(ctx, s.DB.Queries, request.SubjectID)
	if err != nil {
		return err
	}
	return s.runAudited(ctx, store.StaffActionResolveDispute, request, current.CompanyID, func(tx *store.Queries, _ string, now time.Time) error {
		return dispute.Resolve(ctx, tx, current, outcome, now)
	})
}
