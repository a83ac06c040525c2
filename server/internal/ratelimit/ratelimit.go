// Package ratelimit counts requests in Redis, so that all replicas share one limit.
package ratelimit

import (
	"context"
	"log/slog"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"aaspaas/internal/apperr"
)

// Limiter applies limits to keys.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// New returns a limiter whose Redis keys include namespace.
func New(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// Check counts one request for key and refuses it past limit.
// While Redis is unreachable it allows every request, because search must keep working.
func (l *Limiter) Check(ctx context.Context, key string, limit redis_rate.Limit) error {
	result, err := l.limiter.Allow(ctx, l.namespace+":"+key, limit)
	if err != nil {
		slog.WarnContext(ctx, "check rate limit", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperr.RateLimited("too_many_requests")
	}
	return nil
}
