package wallet

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/paging"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// PayoutRequest is a withdrawal as the user typed it.
type PayoutRequest struct {
	AmountINR   int
	Destination Destination
}

// PreviewPayout makes the checks of RequestPayout, and returns the normalised destination.
func (s *Service) PreviewPayout(ctx context.Context, userID uuid.UUID, request PayoutRequest) (Destination, error) {
	destination, err := parseDestination(request.Destination)
	if err != nil {
		return Destination{}, err
	}
	return destination, s.checkAmount(ctx, s.DB.Queries, userID, request.AmountINR)
}

// RequestPayout debits the wallet and records a payout that waits for staff approval.
// A repeated idempotencyKey returns the first payout, with isNew false.
func (s *Service) RequestPayout(ctx context.Context, userID uuid.UUID, idempotencyKey string, request PayoutRequest) (payout store.Payout, isNew bool, err error) {
	destination, err := parseDestination(request.Destination)
	if err != nil {
		return payout, false, err
	}
	plaintext, err := json.Marshal(destination)
	if err != nil {
		return payout, false, err
	}
	params := store.InsertPayoutParams{
		UserID: userID, IdempotencyKey: textinput.CleanLine(idempotencyKey), AmountINR: request.AmountINR,
		Method: destination.Method, DestinationMasked: destination.Mask(),
		DestinationCiphertext: s.DataKey.Encrypt(plaintext, userID[:]),
		DestinationHash:       s.DataKey.Hash(destination.getAccountKey()),
	}
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		// Every debit holds this lock, so the balance cannot fall between its check and the debit.
		if err := auth.LockAccount(ctx, tx, userID); err != nil {
			return err
		}
		payout, err = tx.GetPayoutByKey(ctx, store.GetPayoutByKeyParams{UserID: userID, IdempotencyKey: params.IdempotencyKey})
		if isNew = database.IsNotFound(err); isNew {
			payout, err = s.debitPayout(ctx, tx, params)
		}
		return err
	})
	if err == nil && (payout.AmountINR != params.AmountINR || !bytes.Equal(payout.DestinationHash, params.DestinationHash)) {
		err = apperr.Conflict("idempotency_key_reused")
	}
	return payout, isNew, err
}

func (s *Service) debitPayout(ctx context.Context, tx *store.Queries, params store.InsertPayoutParams) (store.Payout, error) {
	params.Now = s.Clock.Now()
	if err := s.checkAmount(ctx, tx, params.UserID, params.AmountINR); err != nil {
		return store.Payout{}, err
	}
	payout, err := tx.InsertPayout(ctx, params)
	if err != nil {
		return store.Payout{}, fmt.Errorf("insert payout: %w", err)
	}
	return payout, tx.InsertWalletEntry(ctx, store.InsertWalletEntryParams{
		UserID: payout.UserID, AmountINR: -payout.AmountINR, Kind: store.WalletEntryKindPayout, RefID: payout.ID, Now: params.Now,
	})
}

func (s *Service) checkAmount(ctx context.Context, queries *store.Queries, userID uuid.UUID, amountINR int) error {
	wallet, err := Get(ctx, queries, userID, s.Clock.Now())
	switch {
	case err != nil:
		return err
	case amountINR < MinPayoutINR || wallet.WithdrawableINR < MinPayoutINR:
		return apperr.Invalid("payout_below_minimum", "amount_inr").With(i18n.Params{
			"Min": i18n.FormatRupees(MinPayoutINR), "Withdrawable": i18n.FormatRupees(wallet.WithdrawableINR),
		})
	case amountINR > wallet.DailyRemainingINR():
		return apperr.Invalid("payout_above_daily_limit", "amount_inr").With(i18n.Params{
			"Max": i18n.FormatRupees(MaxDailyPayoutINR), "Remaining": i18n.FormatRupees(wallet.DailyRemainingINR()),
		})
	case amountINR > wallet.WithdrawableINR:
		return apperr.Invalid("payout_above_balance", "amount_inr").With(i18n.Params{"Withdrawable": i18n.FormatRupees(wallet.WithdrawableINR)})
	default:
		return nil
	}
}

// GetPayout returns a payout of userID.
func (s *Service) GetPayout(ctx context.Context, userID, payoutID uuid.UUID) (store.Payout, error) {
	payout, err := s.DB.GetPayoutOfUser(ctx, store.GetPayoutOfUserParams{UserID: userID, ID: payoutID})
	if database.IsNotFound(err) {
		return payout, apperr.NotFound("payout_not_found")
	}
	return payout, err
}

// ListPayouts returns the payouts of userID, newest first.
func (s *Service) ListPayouts(ctx context.Context, userID uuid.UUID, page paging.Request) (paging.Page[store.Payout], error) {
	before, err := paging.DecodeCursor(page.Cursor, paging.FirstTimeKey)
	if err != nil {
		return paging.Page[store.Payout]{}, err
	}
	payouts, err := s.DB.ListPayoutsOfUser(ctx, store.ListPayoutsOfUserParams{
		UserID: userID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: page.Limit + 1,
	})
	return paging.NewPage(payouts, page.Limit, func(p store.Payout) paging.TimeKey { return paging.TimeKey{Time: p.CreatedAt, ID: p.ID} }), err
}
