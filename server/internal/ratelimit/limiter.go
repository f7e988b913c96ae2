// Package ratelimit counts events in fixed windows that all instances share through Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/storage"
)

// Rule allows Limit events per subject in the Window that starts with the first of them.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// countScript counts one event and returns 0, or the milliseconds until the window ends if it is full.
var countScript = redis.NewScript(`
local nowMs, windowMs, limit = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
local endMs = tonumber(redis.call('HGET', KEYS[1], 'endMs')) or 0
if nowMs >= endMs then
  endMs = nowMs + windowMs
  redis.call('HSET', KEYS[1], 'endMs', endMs, 'count', 0)
  redis.call('PEXPIRE', KEYS[1], windowMs)
end
if redis.call('HINCRBY', KEYS[1], 'count', 1) > limit then
  return endMs - nowMs
end
return 0`)

// Limiter applies rules. It fails closed: without Redis no event is allowed.
type Limiter struct {
	redis *storage.Redis
	now   func() time.Time
}

// New returns a Limiter.
func New(redis *storage.Redis, now func() time.Time) *Limiter {
	return &Limiter{redis: redis, now: now}
}

// CountEvent counts one event of subject and returns a 429 error if it exceeds rule.
func (l *Limiter) CountEvent(ctx context.Context, rule Rule, subject string) error {
	keys := []string{l.formatKey(rule, subject)}
	retryAfterMs, err := countScript.Run(ctx, l.redis, keys, l.now().UnixMilli(), rule.Window.Milliseconds(), rule.Limit).Int64()
	if err != nil {
		return fmt.Errorf("%w: count %s in Redis: %w", api.ErrUnavailable, rule.Name, err)
	}
	if retryAfterMs > 0 {
		return api.NewRateLimitError(time.Duration(retryAfterMs) * time.Millisecond)
	}
	return nil
}

// ResetCount discards the events of subject.
func (l *Limiter) ResetCount(ctx context.Context, rule Rule, subject string) error {
	if err := l.redis.Del(ctx, l.formatKey(rule, subject)).Err(); err != nil {
		return fmt.Errorf("%w: reset %s in Redis: %w", api.ErrUnavailable, rule.Name, err)
	}
	return nil
}

// formatKey hashes subject, which is an e-mail or IP address.
func (l *Limiter) formatKey(rule Rule, subject string) string {
	digest := sha256.Sum256([]byte(subject))
	return l.redis.AddPrefix(fmt.Sprintf("limit:%s:%x", rule.Name, digest[:16]))
}
