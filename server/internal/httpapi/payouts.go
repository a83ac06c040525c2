package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/store"
	"aaspaas/internal/wallet"
)

func (s *Server) PreviewPayout(ctx context.Context, request api.PreviewPayoutRequestObject) (api.PreviewPayoutResponseObject, error) {
	body := request.Body
	destination, err := s.Wallets.PreviewPayout(ctx, getCaller(ctx).UserID, toPayoutRequest(body))
	if err != nil {
		return nil, err
	}
	return api.PreviewPayout200JSONResponse{AmountINR: body.AmountINR, Method: body.Method, DestinationMasked: destination.Mask()}, nil
}

func (s *Server) CreatePayout(ctx context.Context, request api.CreatePayoutRequestObject) (api.CreatePayoutResponseObject, error) {
	payout, isNew, err := s.Wallets.RequestPayout(ctx, getCaller(ctx).UserID, request.Params.IdempotencyKey, toPayoutRequest(request.Body))
	if err != nil {
		return nil, err
	}
	if isNew {
		return api.CreatePayout201JSONResponse(toPayout(payout)), nil
	}
	return api.CreatePayout200JSONResponse(toPayout(payout)), nil
}

func (s *Server) GetPayout(ctx context.Context, request api.GetPayoutRequestObject) (api.GetPayoutResponseObject, error) {
	payout, err := s.Wallets.GetPayout(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPayout200JSONResponse(toPayout(payout)), nil
}

func (s *Server) ListPayouts(ctx context.Context, request api.ListPayoutsRequestObject) (api.ListPayoutsResponseObject, error) {
	page, err := s.Wallets.ListPayouts(ctx, getCaller(ctx).UserID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListPayouts200JSONResponse{Items: mapSlice(page.Items, toPayout), NextCursor: page.NextCursor}, nil
}

func toPayoutRequest(body *api.PayoutInput) wallet.PayoutRequest {
	return wallet.PayoutRequest{AmountINR: body.AmountINR, Destination: wallet.Destination{
		Method:        store.PayoutMethod(body.Method),
		UPIID:         valueOr(body.UPIID, ""),
		AccountHolder: valueOr(body.AccountHolder, ""),
		AccountNumber: valueOr(body.AccountNumber, ""),
		IFSC:          valueOr(body.IFSC, ""),
	}}
}

func toPayout(payout store.Payout) api.Payout {
	return api.Payout{
		ID:                payout.ID,
		AmountINR:         payout.AmountINR,
		Method:            api.PayoutMethod(payout.Method),
		DestinationMasked: payout.DestinationMasked,
		Status:            api.PayoutStatus(payout.Status),
		ProviderRef:       payout.ProviderRef,
		FailureReason:     payout.FailureReason,
		CreatedAt:         payout.CreatedAt,
		ApprovedAt:        payout.ApprovedAt,
		SettledAt:         payout.SettledAt,
	}
}
