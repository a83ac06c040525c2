package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/database"
	"aaspaas/internal/notification"
	"aaspaas/internal/queue"
	"aaspaas/internal/store"
)

// RewardTask names a referral for CreditReward.
const RewardTask queue.TaskType = "reward"

// ListDueRewards returns the qualified referrals whose delay has passed.
func (s *Service) ListDueRewards(ctx context.Context) ([]uuid.UUID, error) {
	return s.DB.ListDueReferralIDs(ctx, s.Clock.Now())
}

// CreditReward rewards a referral that is due. It is safe to repeat and to run in parallel.
func (s *Service) CreditReward(ctx context.Context, referralID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		// Account deletion locks the user and then the referral, so this keeps the same order.
		if err := tx.LockReferrerAgainstDeletion(ctx, referralID); err != nil {
			return fmt.Errorf("lock referrer: %w", err)
		}
		now := s.Clock.Now()
		rewarded, err := tx.MarkReferralRewarded(ctx, store.MarkReferralRewardedParams{ID: referralID, Now: now})
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("mark referral rewarded: %w", err)
		}
		err = tx.InsertWalletEntry(ctx, store.InsertWalletEntryParams{
			UserID: rewarded.ReferrerID, AmountINR: rewarded.RewardINR, Kind: store.WalletEntryKindReferral, RefID: rewarded.ID, Now: now,
		})
		if err != nil {
			return fmt.Errorf("insert reward: %w", err)
		}
		return notification.Create(ctx, tx, rewarded.ReferrerID, notification.ReferralRewarded(rewarded.ID, rewarded.RewardINR), now)
	})
}
