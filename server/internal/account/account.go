// Package account keeps the settings of a user, and deletes an account across all domains.
package account

import (
	"context"

	"github.com/google/uuid"

	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/store"
)

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// Settings are the language and the notification switches of a user.
type Settings = store.GetUserSettingsRow

// SettingsChanges holds new settings for UserID. A nil field is left as it is.
type SettingsChanges = store.UpdateUserSettingsParams

// GetSettings returns the settings of userID.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (Settings, error) {
	return s.DB.GetUserSettings(ctx, userID)
}

// UpdateSettings stores changes and returns all settings.
func (s *Service) UpdateSettings(ctx context.Context, changes SettingsChanges) (Settings, error) {
	settings, err := s.DB.UpdateUserSettings(ctx, changes)
	return Settings(settings), err
}
