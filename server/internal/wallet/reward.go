package wallet

import (
	"context"
	"fmt"

	"aaspaas/internal/database"
	"aaspaas/internal/notification"
	"aaspaas/internal/store"
)

// CreditDueRewards rewards every qualified referral whose delay has passed.
// Each reward is one transaction under the lock of its referral, so parallel sweeps reward once.
func (s *Service) CreditDueRewards(ctx context.Context) error {
	for {
		err := s.DB.Transact(ctx, func(tx *store.Queries) error { return s.creditNextReward(ctx, tx) })
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("credit reward: %w", err)
		}
	}
}

func (s *Service) creditNextReward(ctx context.Context, tx *store.Queries) error {
	now := s.Clock.Now()
	rewarded, err := tx.MarkNextDueReferralRewarded(ctx, now)
	if err != nil {
		return err
	}
	err = tx.InsertWalletEntry(ctx, store.InsertWalletEntryParams{
		UserID: rewarded.ReferrerID, AmountINR: rewarded.RewardINR, Kind: store.WalletEntryKindReferral, RefID: rewarded.ID, Now: now,
	})
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, rewarded.ReferrerID, notification.ReferralRewarded(rewarded.ID, rewarded.RewardINR), now)
}
