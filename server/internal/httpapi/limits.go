package httpapi

import (
	"context"

	"github.com/go-redis/redis_rate/v10"
)

// CheckAddressRate counts one anonymous request against the client address in ctx.
func (s *Server) CheckAddressRate(ctx context.Context) error {
	return s.Limiter.Check(ctx, "address:"+getClientAddress(ctx), redis_rate.PerMinute(s.Config.RequestsPerAddressPerMinute))
}

// CheckOtpRate counts one request for a one-time code against the client address in ctx.
func (s *Server) CheckOtpRate(ctx context.Context) error {
	return s.Limiter.Check(ctx, "otp:"+getClientAddress(ctx), redis_rate.PerHour(s.Config.OtpsPerAddressPerHour))
}
