package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/application"
	"aaspaas/internal/database"
	"aaspaas/internal/dispute"
	"aaspaas/internal/job"
	"aaspaas/internal/mail"
	"aaspaas/internal/profile"
	"aaspaas/internal/referral"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
	"aaspaas/internal/wallet"
)

// DeletionPreview is what deleting an account would cost its user.
type DeletionPreview struct {
	store.GetDeletionCountsRow
	ForfeitedBalanceINR int
	HasPendingPayout    bool
}

// PreviewDeletion returns the warnings for userID. It changes nothing.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (preview DeletionPreview, err error) {
	if preview.GetDeletionCountsRow, err = s.DB.GetDeletionCounts(ctx, userID); err != nil {
		return DeletionPreview{}, fmt.Errorf("count applications and jobs: %w", err)
	}
	totals, err := wallet.Get(ctx, s.DB.Queries, userID, s.Clock.Now())
	if err != nil && !errors.Is(err, profile.ErrMissing) {
		return DeletionPreview{}, fmt.Errorf("read wallet: %w", err)
	}
	preview.ForfeitedBalanceINR = totals.BalanceINR()
	preview.HasPendingPayout, err = s.DB.HasPendingPayout(ctx, userID)
	return preview, err
}

// DeleteByPhone is Delete for the proven owner of an E.164 number.
func (s *Service) DeleteByPhone(ctx context.Context, phone string) error {
	userID, err := s.DB.GetUserIDByPhone(ctx, phone)
	if database.IsNotFound(err) {
		return apperr.NotFound("account_not_found")
	}
	if err != nil {
		return fmt.Errorf("find user: %w", err)
	}
	return s.Delete(ctx, userID)
}

// Delete removes the personal data of userID in one transaction, or refuses while a payout is pending.
// Its row lock makes a parallel write of that user either commit first or be refused.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		phone, err := tx.LockUserForDeletion(ctx, userID)
		if database.IsNotFound(err) {
			return nil // A parallel request has deleted it.
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		now := s.Clock.Now()
		if err := staff.ReleaseUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := releaseSeeker(ctx, tx, userID, now); err != nil {
			return err
		}
		if err := releaseRecruiter(ctx, tx, userID, now); err != nil {
			return err
		}
		if err := mail.ReleaseUser(ctx, tx, userID); err != nil {
			return err
		}
		return tx.EraseUser(ctx, store.EraseUserParams{UserID: userID, Phone: phone, Now: now})
	})
}

func releaseSeeker(ctx context.Context, tx *store.Queries, userID uuid.UUID, now time.Time) error {
	if err := wallet.ReleaseUser(ctx, tx, userID); err != nil {
		return err
	}
	if err := dispute.ReleaseUser(ctx, tx, userID); err != nil {
		return err
	}
	if err := application.ReleaseSeeker(ctx, tx, userID, now); err != nil {
		return err
	}
	// Deleting the profile waits for a sign-up that is using its code, so that referral is voided too.
	if err := tx.DeleteSeekerProfile(ctx, userID); err != nil {
		return fmt.Errorf("delete profile: %w", err)
	}
	return referral.ReleaseUser(ctx, tx, userID)
}

func releaseRecruiter(ctx context.Context, tx *store.Queries, userID uuid.UUID, now time.Time) error {
	companyID, err := tx.DeleteRecruiter(ctx, userID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete recruiter: %w", err)
	}
	return job.CloseCompanyJobs(ctx, tx, companyID, now)
}
