// Package notification stores what users are told, as a type plus data, and localises it when it is read.
package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/paging"
	"aaspaas/internal/store"
)

const retention = 90 * 24 * time.Hour

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// Notification is a stored notification with its text in one language.
type Notification struct {
	store.NotificationDetail
	Data        Data
	Title, Body string
}

// List returns the notifications of userID, newest first, in the language of the request.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request paging.Request) (paging.Page[Notification], error) {
	after, err := paging.DecodeCursor(request.Cursor, paging.FirstTimeKey)
	if err != nil {
		return paging.Page[Notification]{}, err
	}
	rows, err := s.DB.ListNotifications(ctx, store.ListNotificationsParams{
		UserID: userID, AfterTime: after.Time, AfterID: after.ID, RowLimit: request.Limit + 1,
	})
	if err != nil {
		return paging.Page[Notification]{}, fmt.Errorf("list notifications: %w", err)
	}
	notifications := make([]Notification, len(rows))
	for index, row := range rows {
		if notifications[index], err = localize(row, i18n.FromContext(ctx)); err != nil {
			return paging.Page[Notification]{}, err
		}
	}
	return paging.NewPage(notifications, request.Limit, func(item Notification) paging.TimeKey {
		return paging.TimeKey{Time: item.CreatedAt, ID: item.ID}
	}), nil
}

// Get returns one notification in the saved language of its recipient.
func (s *Service) Get(ctx context.Context, notificationID uuid.UUID) (Notification, error) {
	row, err := s.DB.GetNotification(ctx, notificationID)
	if err != nil {
		return Notification{}, fmt.Errorf("read notification: %w", err)
	}
	return localize(row.NotificationDetail, i18n.Language(row.Language))
}

// CountUnread returns the number for the badge of userID.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	return s.DB.CountUnreadNotifications(ctx, userID)
}

// MarkRead marks one notification of userID read.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	rowCount, err := s.DB.MarkNotificationRead(ctx, store.MarkNotificationReadParams{ID: notificationID, UserID: userID})
	if err == nil && rowCount == 0 {
		return apperr.NotFound("notification_not_found")
	}
	return err
}

// MarkAllRead marks every notification of userID read.
func (s *Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return s.DB.MarkAllNotificationsRead(ctx, userID)
}

// DeleteExpired removes notifications past retention, and bookkeeping rows that no longer affect a rule.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.DeleteNotificationsBefore(ctx, now.Add(-retention)),
		s.DB.DeleteJobAlertCountsBefore(ctx, clock.StartOfDay(now)),
		s.DB.DeleteInterviewRemindersBefore(ctx, clock.StartOfDay(now)),
	)
}

func localize(row store.NotificationDetail, language i18n.Language) (Notification, error) {
	messages, err := newLocalizer(row, language)
	if err != nil {
		return Notification{}, err
	}
	return Notification{NotificationDetail: row, Data: messages.data, Title: messages.translate("title"), Body: messages.translate("body")}, nil
}
