package wallet

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/notification"
	"aaspaas/internal/queue"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// PayoutTask names a payout for ProcessPayout.
const PayoutTask queue.TaskType = "payout"

var errNotRequested = apperr.Conflict("payout_not_requested")

// ApprovePayout hands a requested payout to the workers. It is a staff action.
func ApprovePayout(ctx context.Context, tx *store.Queries, payoutID uuid.UUID, now time.Time) error {
	rowCount, err := tx.ApprovePayout(ctx, store.ApprovePayoutParams{ID: payoutID, Now: now})
	if err != nil {
		return fmt.Errorf("approve payout: %w", err)
	}
	if rowCount == 0 {
		return errNotRequested
	}
	return queue.Enqueue(ctx, tx, PayoutTask, payoutID)
}

// RefusePayout fails a requested payout, with a reason that the user sees. It is a staff action.
func RefusePayout(ctx context.Context, tx *store.Queries, payoutID uuid.UUID, typedReason string, now time.Time) error {
	reason, err := textinput.ParseRequiredLine(typedReason, "reason")
	if err != nil {
		return err
	}
	err = settlePayout(ctx, tx, store.SettlePayoutParams{
		ID: payoutID, OldStatus: store.PayoutStatusRequested, NewStatus: store.PayoutStatusFailed, FailureReason: &reason, Now: now,
	})
	if database.IsNotFound(err) {
		return errNotRequested
	}
	return err
}

// ListProcessingPayouts returns the payouts that still need ProcessPayout.
func (s *Service) ListProcessingPayouts(ctx context.Context) ([]uuid.UUID, error) {
	return s.DB.ListProcessingPayoutIDs(ctx)
}

// ProcessPayout sends an approved payout to the gateway and records a final outcome, if there is one.
// It is safe to repeat and to run in parallel. Without a final outcome the payout stays processing.
func (s *Service) ProcessPayout(ctx context.Context, payoutID uuid.UUID) error {
	payout, err := s.DB.GetProcessingPayout(ctx, payoutID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read payout: %w", err)
	}
	result, err := s.resolveTransfer(ctx, payout)
	if err != nil {
		return fmt.Errorf("call payout gateway: %w", err)
	}
	params := store.SettlePayoutParams{ID: payoutID, OldStatus: payout.Status, ProviderRef: result.ProviderRef, Now: s.Clock.Now()}
	switch result.Status {
	case TransferPaid:
		params.NewStatus = store.PayoutStatusPaid
	case TransferFailed:
		params.NewStatus = store.PayoutStatusFailed
	default:
		return nil
	}
	err = s.DB.Transact(ctx, func(tx *store.Queries) error { return settlePayout(ctx, tx, params) })
	if isSettledByOtherWorker := database.IsNotFound(err); isSettledByOtherWorker {
		return nil
	}
	return err
}

// resolveTransfer asks before it submits, because an earlier attempt may have paid and then timed out.
func (s *Service) resolveTransfer(ctx context.Context, payout store.Payout) (TransferResult, error) {
	result, err := s.Gateway.GetTransfer(ctx, payout.ID)
	if err != nil || result.Status != TransferUnknown {
		return result, err
	}
	plaintext, err := s.DataKey.Decrypt(payout.DestinationCiphertext, payout.UserID[:])
	if err != nil {
		return result, fmt.Errorf("decrypt destination with DATA_KEY: %w", err)
	}
	transfer := Transfer{ID: payout.ID, AmountINR: payout.AmountINR}
	if err := json.Unmarshal(plaintext, &transfer.Destination); err != nil {
		return result, fmt.Errorf("decode destination: %w", err)
	}
	return s.Gateway.SubmitTransfer(ctx, transfer)
}

// settlePayout gives a payout its final status, reverses the debit of a failed one, and tells the user.
// It returns a not-found error when the payout no longer has params.OldStatus.
func settlePayout(ctx context.Context, tx *store.Queries, params store.SettlePayoutParams) error {
	payout, err := tx.SettlePayout(ctx, params)
	if err != nil {
		return err
	}
	if payout.Status == store.PayoutStatusPaid {
		return notification.Create(ctx, tx, payout.UserID, notification.PayoutPaid(payout.ID, payout.AmountINR, payout.DestinationMasked), params.Now)
	}
	err = tx.InsertWalletEntry(ctx, store.InsertWalletEntryParams{
		UserID: payout.UserID, AmountINR: payout.AmountINR, Kind: store.WalletEntryKindReversal, RefID: payout.ID, Now: params.Now,
	})
	if err != nil {
		return fmt.Errorf("insert reversal: %w", err)
	}
	return notification.Create(ctx, tx, payout.UserID, notification.PayoutFailed(payout.ID, payout.AmountINR), params.Now)
}
