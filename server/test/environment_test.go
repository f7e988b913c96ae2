// Package test runs whole server instances against real PostgreSQL and Redis, through HTTP.
package test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"faintwave.app/server/internal/app"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/dev"
	"faintwave.app/server/internal/storage"
)

const (
	pollTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

var getAuthority = sync.OnceValues(dev.NewAuthority)

func init() {
	storage.RouteRedisLogs(slog.New(slog.DiscardHandler))
}

type fakeClock struct {
	elapsed atomic.Int64
}

func (c *fakeClock) now() time.Time {
	return time.Date(2026, 3, 1, 12, 0, 0, 0, time.UTC).Add(time.Duration(c.elapsed.Load()))
}

func (c *fakeClock) advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

type logBuffer struct {
	mu     sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mu.Lock()
	defer b.mu.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mu.Lock()
	defer b.mu.Unlock()
	return b.buffer.String()
}

// environment is one test's database, Redis key space, clock and stand-ins, which its instances share.
type environment struct {
	*dev.StandIns
	t     *testing.T
	cfg   config.Config
	db    *gorm.DB
	clock fakeClock
	logs  logBuffer
}

// newEnvironment also marks the test as parallel.
func newEnvironment(t *testing.T) *environment {
	t.Parallel()
	name := dev.GenerateName("faintwave_test")
	sandbox, err := dev.OpenSandbox(t.Context(), name, name)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, sandbox.Delete(context.Background())) })

	authority, err := getAuthority()
	require.NoError(t, err)
	standIns, err := dev.StartStandIns(t.Context(), authority)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, standIns.Collector.Close()) })

	db, err := storage.OpenPostgres(sandbox.DatabaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, storage.ClosePostgres(db)) })

	cfg := standIns.Configure(sandbox.NewConfig())
	cfg.DatabasePoolSize = 4
	cfg.PollInterval = 50 * time.Millisecond
	cfg.RequestTimeout = pollTimeout
	return &environment{StandIns: standIns, t: t, cfg: cfg, db: db}
}

// instance is a running server.
type instance struct {
	*environment
	url  string
	stop func()
}

// startServer starts one instance in a new environment.
func startServer(t *testing.T) *instance {
	return newEnvironment(t).startInstance()
}

func (e *environment) startInstance() *instance {
	logger := slog.New(slog.NewJSONHandler(&e.logs, nil))
	server, err := app.New(e.t.Context(), e.cfg, e.NewDependencies(e.clock.now, logger))
	require.NoError(e.t, err)
	e.AddRoutes(server.HTTP)
	listener := listenOnLoopback(e.t)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- server.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		cancel()
		assert.NoError(e.t, <-result)
		assert.NoError(e.t, server.Close())
	})
	e.t.Cleanup(stop)
	return &instance{environment: e, url: "http://" + listener.Addr().String(), stop: stop}
}

// countRows takes a table name with an optional WHERE clause.
func (e *environment) countRows(source string, args ...any) int {
	var count int
	require.NoError(e.t, e.db.Raw("SELECT count(*) FROM "+source, args...).Scan(&count).Error)
	return count
}

func (e *environment) execute(statement string, args ...any) {
	require.NoError(e.t, e.db.Exec(statement, args...).Error)
}

func (e *environment) waitUntil(description string, condition func() bool) {
	e.t.Helper()
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	timeout := time.After(pollTimeout)
	for !condition() {
		select {
		case <-ticker.C:
		case <-timeout:
			require.FailNow(e.t, "timeout waiting until "+description, "server log:\n%s", e.logs.String())
		}
	}
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
