package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
	"aaspaas/internal/wallet"
)

func (s *Server) GetWallet(ctx context.Context, _ api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	totals, err := s.Wallets.Get(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetWallet200JSONResponse{
		BalanceINR:           totals.BalanceINR(),
		PendingINR:           totals.PendingINR,
		WithdrawableINR:      totals.WithdrawableINR,
		MinPayoutINR:         wallet.MinPayoutINR,
		DailyRemainingINR:    totals.DailyRemainingINR(),
		RewardINR:            referral.RewardINR,
		RewardDelayDays:      referral.RewardDelayDays,
		ReferralsUntilPayout: totals.CountReferralsUntilPayout(),
		ReferralCode:         totals.ReferralCode,
		ShareURL:             s.Config.PublicURL + "/r/" + totals.ReferralCode,
	}, nil
}

func (s *Server) ListWalletEntries(ctx context.Context, request api.ListWalletEntriesRequestObject) (api.ListWalletEntriesResponseObject, error) {
	page, err := s.Wallets.ListEntries(ctx, getCaller(ctx).UserID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListWalletEntries200JSONResponse{Items: mapSlice(page.Items, toWalletEntry), NextCursor: page.NextCursor}, nil
}

func toWalletEntry(entry store.WalletEntry) api.WalletEntry {
	return api.WalletEntry{
		ID: entry.ID, AmountINR: entry.AmountINR, Kind: api.WalletEntryKind(entry.Kind), RefID: entry.RefID, CreatedAt: entry.CreatedAt,
	}
}
