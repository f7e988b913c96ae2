package storage

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/redis/go-redis/v9"
)

var (
	acquireScript = redis.NewScript(`
local owner = redis.call('GET', KEYS[1])
if owner and owner ~= ARGV[1] then
  return 0
end
redis.call('SET', KEYS[1], ARGV[1], 'PX', ARGV[2])
return 1`)

	releaseScript = redis.NewScript(`
if redis.call('GET', KEYS[1]) == ARGV[1] then
  redis.call('DEL', KEYS[1])
end
return 0`)
)

// Lease elects one instance for a role. It expires unless its holder renews it.
type Lease struct {
	redis    *Redis
	key      string
	ownerID  string
	duration time.Duration
}

// NewLease returns a Lease that is not yet held.
func NewLease(redis *Redis, name string, duration time.Duration) *Lease {
	return &Lease{redis: redis, key: redis.AddPrefix("lease:" + name), ownerID: rand.Text(), duration: duration}
}

// Acquire takes or renews the lease and reports whether this instance holds it.
func (l *Lease) Acquire(ctx context.Context) (bool, error) {
	return acquireScript.Run(ctx, l.redis, []string{l.key}, l.ownerID, l.duration.Milliseconds()).Bool()
}

// Release frees the lease if this instance holds it.
func (l *Lease) Release(ctx context.Context) error {
	return releaseScript.Run(ctx, l.redis, []string{l.key}, l.ownerID).Err()
}
