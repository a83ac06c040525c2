package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/auth"
	"aaspaas/internal/store"
)

func (s *Server) RequestOtp(ctx context.Context, request api.RequestOtpRequestObject) (api.RequestOtpResponseObject, error) {
	if err := s.CheckOtpRate(ctx); err != nil {
		return nil, err
	}
	phone, err := s.Auth.RequestOtp(ctx, request.Body.Phone)
	if err != nil {
		return nil, err
	}
	return api.RequestOtp200JSONResponse{Phone: phone, ResendAfterSeconds: int(auth.OtpResendDelay.Seconds())}, nil
}

func (s *Server) VerifyOtp(ctx context.Context, request api.VerifyOtpRequestObject) (api.VerifyOtpResponseObject, error) {
	session, err := s.Auth.VerifyOtp(ctx, request.Body.Phone, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyOtp200JSONResponse{Token: session.Token, User: toUser(session.Account)}, nil
}

func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getCaller(ctx).SessionID)
}

func (s *Server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := s.Auth.GetAccount(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetAccount200JSONResponse(toUser(account)), nil
}

func (s *Server) SetRole(ctx context.Context, request api.SetRoleRequestObject) (api.SetRoleResponseObject, error) {
	account, err := s.Auth.SetRole(ctx, getCaller(ctx).UserID, store.UserRole(request.Body.Role))
	if err != nil {
		return nil, err
	}
	return api.SetRole200JSONResponse(toUser(account)), nil
}

func toUser(account auth.Account) api.User {
	return api.User{
		ID:               account.ID,
		Phone:            account.Phone,
		Email:            account.Email,
		IsEmailConfirmed: account.EmailConfirmedAt != nil,
		Role:             (*api.Role)(account.Role),
		IsOnboarded:      account.IsOnboarded,
		CreatedAt:        account.CreatedAt,
	}
}
