package httpapi

import (
	"context"

	"aaspaas/internal/account"
	"aaspaas/internal/api"
)

func (s *Server) GetAccountSettings(ctx context.Context, _ api.GetAccountSettingsRequestObject) (api.GetAccountSettingsResponseObject, error) {
	settings, err := s.Accounts.GetSettings(ctx, getCaller(ctx).UserID)
	return api.GetAccountSettings200JSONResponse(toAccountSettings(settings)), err
}

func (s *Server) UpdateAccountSettings(ctx context.Context, request api.UpdateAccountSettingsRequestObject) (api.UpdateAccountSettingsResponseObject, error) {
	body := request.Body
	settings, err := s.Accounts.UpdateSettings(ctx, account.SettingsChanges{
		UserID: getCaller(ctx).UserID, Language: (*string)(body.Language),
		NotifyNewJobs: body.NotifyNewJobs, NotifyApplications: body.NotifyApplications,
		NotifyInvites: body.NotifyInvites, NotifyMoney: body.NotifyMoney,
	})
	return api.UpdateAccountSettings200JSONResponse(toAccountSettings(settings)), err
}

func (s *Server) ResendEmailConfirmation(ctx context.Context, _ api.ResendEmailConfirmationRequestObject) (api.ResendEmailConfirmationResponseObject, error) {
	return api.ResendEmailConfirmation204Response{}, s.Mail.ResendConfirmation(ctx, getCaller(ctx).UserID)
}

func (s *Server) GetDeletionPreview(ctx context.Context, _ api.GetDeletionPreviewRequestObject) (api.GetDeletionPreviewResponseObject, error) {
	preview, err := s.Accounts.PreviewDeletion(ctx, getCaller(ctx).UserID)
	return api.GetDeletionPreview200JSONResponse{
		ForfeitedBalanceINR: preview.ForfeitedBalanceINR, HasPendingPayout: preview.HasPendingPayout,
		ActiveApplicationCount: preview.ActiveApplicationCount, OpenJobCount: preview.OpenJobCount,
	}, err
}

func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.Delete(ctx, getCaller(ctx).UserID)
}

func toAccountSettings(settings account.Settings) api.AccountSettings {
	return api.AccountSettings{
		Language:      api.Language(settings.Language),
		NotifyNewJobs: settings.NotifyNewJobs, NotifyApplications: settings.NotifyApplications,
		NotifyInvites: settings.NotifyInvites, NotifyMoney: settings.NotifyMoney,
	}
}
