package company

import (
	"context"

	"github.com/google/uuid"

	"aaspaas/internal/store"
	"aaspaas/internal/upload"
)

// SetLogo replaces the logo of the company of userID with a JPEG from upload.Encode.
func (s *Service) SetLogo(ctx context.Context, userID uuid.UUID, jpeg []byte) (Overview, error) {
	err := s.DB.Transact(ctx, func(tx *store.Queries) error {
		current, err := lockForRecruiter(ctx, tx, userID)
		if err != nil {
			return err
		}
		logoID, err := upload.Replace(ctx, tx, userID, current.LogoID, jpeg, s.Clock.Now())
		if err != nil {
			return err
		}
		return tx.SetCompanyLogo(ctx, store.SetCompanyLogoParams{ID: current.ID, LogoID: &logoID})
	})
	if err != nil {
		return Overview{}, err
	}
	return s.GetOverview(ctx, userID)
}
