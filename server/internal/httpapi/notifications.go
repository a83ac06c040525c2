package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/notification"
)

func (s *Server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	userID := getCaller(ctx).UserID
	page, err := s.Notifications.List(ctx, userID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	unreadCount, err := s.Notifications.CountUnread(ctx, userID)
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{Items: mapSlice(page.Items, toNotification), NextCursor: page.NextCursor, UnreadCount: unreadCount}, nil
}

func (s *Server) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, s.Notifications.MarkRead(ctx, getCaller(ctx).UserID, request.ID)
}

func (s *Server) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, s.Notifications.MarkAllRead(ctx, getCaller(ctx).UserID)
}

func toNotification(item notification.Notification) api.Notification {
	return api.Notification{
		ID: item.ID, Type: api.NotificationType(item.Type), Title: item.Title, Body: item.Body,
		Read: item.IsRead, CreatedAt: item.CreatedAt,
		Payload: api.NotificationPayload{
			JobID: item.JobID, ApplicationID: item.ApplicationID,
			InviteID: item.Data.InviteID, ReferralID: item.Data.ReferralID, PayoutID: item.Data.PayoutID,
		},
	}
}
