// Package wallet keeps the append-only ledger of each seeker, and pays it out.
package wallet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/datakey"
	"aaspaas/internal/paging"
	"aaspaas/internal/profile"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
)

// The limits of a payout. The daily limit counts an IST calendar day.
const (
	MinPayoutINR      = 200
	MaxDailyPayoutINR = 10_000
)

// Service holds the dependencies of the package.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	DataKey *datakey.Key
	Gateway PayoutGateway
}

// Wallet holds the totals of one seeker.
type Wallet store.GetWalletTotalsRow

// BalanceINR returns the withdrawable and the pending amounts together.
func (w Wallet) BalanceINR() int { return w.WithdrawableINR + w.PendingINR }

// DailyRemainingINR returns how much more the daily limit allows today.
func (w Wallet) DailyRemainingINR() int { return max(MaxDailyPayoutINR-w.RequestedTodayINR, 0) }

// CountReferralsUntilPayout returns how many more rewards would reach MinPayoutINR.
func (w Wallet) CountReferralsUntilPayout() int {
	shortfallINR := max(MinPayoutINR-w.WithdrawableINR, 0)
	return (shortfallINR + referral.RewardINR - 1) / referral.RewardINR
}

// Get returns the wallet of userID, or profile.ErrMissing.
func Get(ctx context.Context, queries *store.Queries, userID uuid.UUID, now time.Time) (Wallet, error) {
	totals, err := queries.GetWalletTotals(ctx, store.GetWalletTotalsParams{UserID: userID, DayStart: clock.StartOfDay(now)})
	if database.IsNotFound(err) {
		return Wallet{}, profile.ErrMissing
	}
	return Wallet(totals), err
}

// Get returns the wallet of userID, or profile.ErrMissing.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (Wallet, error) {
	return Get(ctx, s.DB.Queries, userID, s.Clock.Now())
}

// ListEntries returns the ledger of userID, newest first.
func (s *Service) ListEntries(ctx context.Context, userID uuid.UUID, page paging.Request) (paging.Page[store.WalletEntry], error) {
	before, err := paging.DecodeCursor(page.Cursor, paging.FirstTimeKey)
	if err != nil {
		return paging.Page[store.WalletEntry]{}, err
	}
	entries, err := s.DB.ListWalletEntries(ctx, store.ListWalletEntriesParams{
		UserID: userID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: page.Limit + 1,
	})
	return paging.NewPage(entries, page.Limit, func(e store.WalletEntry) paging.TimeKey { return paging.TimeKey{Time: e.CreatedAt, ID: e.ID} }), err
}

// ReleaseUser erases the payout destinations of an account that is being deleted.
// It refuses while a payout is pending. The caller holds the lock on the user's row.
func ReleaseUser(ctx context.Context, tx *store.Queries, userID uuid.UUID) error {
	hasPendingPayout, err := tx.HasPendingPayout(ctx, userID)
	if err != nil {
		return fmt.Errorf("find pending payout: %w", err)
	}
	if hasPendingPayout {
		return apperr.Conflict("payout_pending")
	}
	return tx.ErasePayoutDestinations(ctx, userID)
}
