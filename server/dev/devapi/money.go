package devapi

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"aaspaas/dev/fake"
	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
	"aaspaas/internal/wallet"
)

// settlePayout approves a payout as staff would, and processes it with the chosen answer of the gateway.
func (d routes) settlePayout(r *http.Request) (any, error) {
	var body struct {
		Outcome fake.GatewayOutcome `json:"outcome"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	if !slices.Contains([]fake.GatewayOutcome{fake.OutcomePaid, fake.OutcomeFailed, fake.OutcomeTimeout}, body.Outcome) {
		return nil, apperr.InvalidValue("value_not_allowed", "outcome", i18n.Params{"Options": "paid, failed, timeout"})
	}
	payoutID, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return nil, apperr.NotFound("payout_not_found")
	}
	ctx := r.Context()
	d.fakes.PayoutGateway.SetOutcome(payoutID, body.Outcome)
	err = d.app.DB.Transact(ctx, func(tx *store.Queries) error { return wallet.ApprovePayout(ctx, tx, payoutID, d.fakes.Clock.Now()) })
	if err != nil {
		return nil, err
	}
	if err := d.app.Services.Wallets.ProcessPayout(ctx, payoutID); err != nil && !errors.Is(err, context.DeadlineExceeded) {
		return nil, err
	}
	return body, nil
}

// creditWallet adds any amount, which rewards of ₹100 cannot.
func (d routes) creditWallet(r *http.Request) (any, error) {
	var body struct {
		UserID    uuid.UUID `json:"user_id"`
		AmountINR int       `json:"amount_inr"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	return body, d.app.DB.InsertWalletEntry(r.Context(), store.InsertWalletEntryParams{
		UserID: body.UserID, AmountINR: body.AmountINR, Kind: store.WalletEntryKindReferral, RefID: uuid.New(), Now: d.fakes.Clock.Now(),
	})
}
