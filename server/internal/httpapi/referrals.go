package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/referral"
)

func (s *Server) CheckReferralCode(ctx context.Context, request api.CheckReferralCodeRequestObject) (api.CheckReferralCodeResponseObject, error) {
	return api.CheckReferralCode204Response{}, s.Referrals.CheckCode(ctx, getCaller(ctx).UserID, request.Body.Code)
}

func (s *Server) ListReferrals(ctx context.Context, request api.ListReferralsRequestObject) (api.ListReferralsResponseObject, error) {
	page, err := s.Referrals.List(ctx, getCaller(ctx).UserID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListReferrals200JSONResponse{Items: mapSlice(page.Items, toReferral), NextCursor: page.NextCursor}, nil
}

func toReferral(item referral.Referral) api.Referral {
	return api.Referral{
		ID:          item.ID,
		RefereeName: item.RefereeName,
		Status:      api.ReferralStatus(item.Status),
		RewardINR:   item.RewardINR,
		RewardAt:    item.RewardAt,
		CreatedAt:   item.CreatedAt,
	}
}
