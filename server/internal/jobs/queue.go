// Package jobs runs typed background jobs with asynq.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/hibiken/asynq"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/storage"
)

const (
	taskCheckInterval = 200 * time.Millisecond
	taskTimeout       = time.Minute
	shutdownTimeout   = 5 * time.Second
)

// Queue is one asynq queue of T payloads. Each queue has its own workers, so a stalled one does not delay another.
type Queue[T any] struct {
	name   string
	client *asynq.Client
	server *asynq.Server
	logger *slog.Logger
}

// NewQueue returns a queue that runs at most concurrency jobs at once on this instance.
func NewQueue[T any](redis *storage.Redis, name string, concurrency int, logger *slog.Logger) *Queue[T] {
	logger = logger.With("queue", name)
	name = redis.AddPrefix(name)
	server := asynq.NewServerFromRedisClient(redis.Client, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{name: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{logger},
		LogLevel:          asynq.WarnLevel,
	})
	return &Queue[T]{name: name, client: asynq.NewClientFromRedisClient(redis.Client), server: server, logger: logger}
}

// Enqueue adds a job. A job that the option asynq.Unique rejects counts as added.
func (q *Queue[T]) Enqueue(ctx context.Context, payload T, options ...asynq.Option) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	task := asynq.NewTask(q.name, data, asynq.Queue(q.name), asynq.Timeout(taskTimeout))
	if _, err := q.client.EnqueueContext(ctx, task, options...); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("%w: enqueue to %s: %w", api.ErrUnavailable, q.name, err)
	}
	return nil
}

// Run calls handle for each job until ctx ends, then waits for the running jobs.
func (q *Queue[T]) Run(ctx context.Context, handle func(context.Context, T) error) error {
	err := q.server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		var payload T
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return q.reportFailure(ctx, err)
		}
		if err := handle(ctx, payload); err != nil {
			return q.reportFailure(ctx, err)
		}
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start queue %s: %w", q.name, err)
	}
	<-ctx.Done()
	q.server.Shutdown()
	return nil
}

// reportFailure logs err and returns it while retries remain. After the last attempt it returns nil,
// because asynq would archive the payload, an e-mail address for example, for 90 days.
func (q *Queue[T]) reportFailure(ctx context.Context, err error) error {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	q.logger.WarnContext(ctx, "job failed", "retryCount", retryCount, "error", err)
	if retryCount >= maxRetryCount {
		return nil
	}
	return err
}

type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
