// Package ratelimit counts requests in Redis, so that all replicas share one limit.
package ratelimit

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"aaspaas/internal/apperr"
)

const (
	redisTimeout = time.Second
	// retryDelay is how long Check skips Redis after a failure, so that an outage does not delay each request.
	retryDelay = 5 * time.Second
)

// Limiter applies limits to keys.
type Limiter struct {
	limiter         *redis_rate.Limiter
	namespace       string
	retryAtUnixNano atomic.Int64
}

// New returns a limiter whose Redis keys include namespace.
func New(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// Check counts one request for key and refuses it past limit.
// While Redis is unreachable it allows every request, because search must keep working.
func (l *Limiter) Check(ctx context.Context, key string, limit redis_rate.Limit) error {
	if time.Now().UnixNano() < l.retryAtUnixNano.Load() {
		return nil
	}
	// A client that hangs up must not switch the limits off.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, l.namespace+":"+key, limit)
	if err != nil {
		l.retryAtUnixNano.Store(time.Now().Add(retryDelay).UnixNano())
		slog.WarnContext(ctx, "check rate limit", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperr.RateLimited("too_many_requests")
	}
	return nil
}
