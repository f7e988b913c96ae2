package storage

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const redisTimeout = time.Second

// Redis is a client with the prefix of this deployment's keys, channels and queues.
type Redis struct {
	*redis.Client
	prefix string
}

// OpenRedis connects to redisURL. Commands fail within about a second when Redis is unreachable.
func OpenRedis(ctx context.Context, redisURL, prefix string) (*Redis, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.DialTimeout = redisTimeout
	options.DialerRetries = 1
	options.ReadTimeout = redisTimeout
	options.MaxRetries = 1
	options.ContextTimeoutEnabled = true

	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		_ = client.Close()
		return nil, fmt.Errorf("connect to Redis: %w", err)
	}
	return &Redis{Client: client, prefix: prefix}, nil
}

// AddPrefix returns name within this deployment's key space.
func (r *Redis) AddPrefix(name string) string {
	return r.prefix + ":" + name
}

// RouteRedisLogs sends the Redis library's process-wide log output to logger.
func RouteRedisLogs(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger})
}

type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
