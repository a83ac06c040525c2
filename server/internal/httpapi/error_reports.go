package httpapi

import (
	"context"
	"log/slog"

	"github.com/go-redis/redis_rate/v10"

	"aaspaas/internal/api"
)

const errorReportsPerAddressPerMinute = 60

// CreateErrorReport logs the report, with neither a user nor an address.
func (s *Server) CreateErrorReport(ctx context.Context, request api.CreateErrorReportRequestObject) (api.CreateErrorReportResponseObject, error) {
	if err := s.Limiter.Check(ctx, "error_report:"+getClientAddress(ctx), redis_rate.PerMinute(errorReportsPerAddressPerMinute)); err != nil {
		return nil, err
	}
	report := request.Body
	slog.WarnContext(ctx, "app error",
		"platform", report.Platform, "app_version", report.AppVersion, "message", report.Message, "stack", valueOr(report.Stack, ""))
	return api.CreateErrorReport204Response{}, nil
}
