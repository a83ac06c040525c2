package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
)

func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness ignores Redis, without which every operation still works.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := s.DB.Pool.Ping(ctx); err != nil {
		return nil, apperr.Unavailable("not_ready")
	}
	return api.GetReadiness204Response{}, nil
}
