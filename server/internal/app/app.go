// Package app connects the features into one server instance and runs it.
package app

import (
	"context"
	"crypto/x509"
	"errors"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"faintwave.app/server/internal/account"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/events"
	"faintwave.app/server/internal/feed"
	"faintwave.app/server/internal/heard"
	"faintwave.app/server/internal/jobs"
	"faintwave.app/server/internal/live"
	"faintwave.app/server/internal/mailer"
	"faintwave.app/server/internal/presence"
	"faintwave.app/server/internal/ratelimit"
	"faintwave.app/server/internal/receipt"
	"faintwave.app/server/internal/spots"
	"faintwave.app/server/internal/storage"
)

const (
	mailConcurrency    = 4
	forwardConcurrency = 32
	shutdownTimeout    = 10 * time.Second
	taskTimeout        = 20 * time.Second
	// Periods of the slower background tasks, in multiples of Config.PollInterval.
	feedSyncPolls = 5
	cleanupPolls  = 10
)

// Dependencies holds what an entry point chooses.
type Dependencies struct {
	Mailer    mailer.Sender
	AppleRoot *x509.Certificate
	Now       func() time.Time
	Logger    *slog.Logger
	// IsExtraOriginAllowed, if set, allows origins in addition to Config.CORSOrigins.
	IsExtraOriginAllowed func(origin string) bool
}

// App is one server instance.
type App struct {
	cfg  config.Config
	deps Dependencies

	db      *gorm.DB
	redis   *storage.Redis
	bus     *events.Bus
	limiter *ratelimit.Limiter

	accounts *account.Service
	presence *presence.Service
	heard    *heard.Service
	spots    *spots.Service
	receipts *receipt.Verifier
	hub      *live.Hub

	// HTTP accepts further routes until Serve is called.
	HTTP *fiber.App
}

// New connects to PostgreSQL and Redis and applies the migrations. The caller must call Close.
func New(ctx context.Context, cfg config.Config, deps Dependencies) (*App, error) {
	db, err := storage.OpenPostgres(cfg.DatabaseURL, cfg.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	redis, err := storage.OpenRedis(ctx, cfg.RedisURL, cfg.RedisPrefix)
	if err != nil {
		return nil, errors.Join(err, storage.ClosePostgres(db))
	}
	a := &App{cfg: cfg, deps: deps, db: db, redis: redis}
	if err := errors.Join(a.createServices(), storage.Migrate(ctx, db)); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	a.HTTP = a.createRouter()
	return a, nil
}

func (a *App) createServices() (err error) {
	now, logger := a.deps.Now, a.deps.Logger
	a.bus = events.NewBus(a.redis, logger)
	a.limiter = ratelimit.New(a.redis, now)
	a.presence = presence.NewService(a.db, a.bus, now)
	a.heard = heard.NewService(a.db, a.bus, now)
	a.spots = spots.NewService(spots.Options{
		DB:            a.db,
		Heard:         a.heard,
		Queue:         jobs.NewQueue[spots.ForwardJob](a.redis, "forward", forwardConcurrency, logger),
		PSKReporter:   a.cfg.PSKReporter,
		BatchInterval: a.cfg.BatchInterval,
		Now:           now,
		Logger:        logger,
	})
	a.accounts, err = account.NewService(account.Options{
		DB:             a.db,
		Bus:            a.bus,
		Limiter:        a.limiter,
		MailQueue:      jobs.NewQueue[account.MailJob](a.redis, "mail", mailConcurrency, logger),
		Mailer:         a.deps.Mailer,
		Now:            now,
		TokenSecret:    []byte(a.cfg.TokenSecret),
		BcryptCost:     a.cfg.BcryptCost,
		RemovePresence: a.presence.RemovePeer,
	})
	if err != nil {
		return err
	}
	a.hub = live.NewHub(a.accounts, a.presence, a.heard, now)
	a.receipts, err = receipt.NewVerifier(a.cfg.Legacy, a.deps.AppleRoot, now)
	return err
}

// Close closes the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(storage.ClosePostgres(a.db), a.redis.Close())
}

// Serve handles requests and background work until ctx ends, then lets running requests and jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	subscription, err := a.bus.Subscribe(ctx)
	if err != nil {
		return errors.Join(err, listener.Close())
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.HTTP.Listener(listener) })
	group.Go(func() error {
		<-ctx.Done()
		a.hub.Close()
		err := a.HTTP.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown does not close a listener on which serving has not started yet.
		_ = listener.Close()
		return err
	})
	group.Go(func() error {
		subscription.Run(ctx, a.hub.HandleEvent, a.hub.DisconnectAll)
		return nil
	})
	group.Go(func() error { return a.accounts.MailQueue.Run(ctx, a.accounts.SendMail) })
	group.Go(func() error { return a.runPeriodically(ctx, "update live connections", 1, a.hub.Update) })
	group.Go(func() error { return a.runPeriodically(ctx, "delete expired rows", cleanupPolls, a.deleteExpired) })
	if a.cfg.PSKReporter.Address != "" {
		group.Go(func() error { return a.spots.Queue.Run(ctx, a.spots.ForwardBatch) })
		group.Go(func() error { return a.runPeriodically(ctx, "requeue batches", 1, a.spots.RequeueDue) })
	}
	if a.cfg.PSKReporter.FeedURL != "" {
		a.startFeed(ctx, group)
	}
	return group.Wait()
}

func (a *App) startFeed(ctx context.Context, group *errgroup.Group) {
	mqttFeed := feed.New(a.cfg.PSKReporter.FeedURL, a.redis, a.presence, a.heard, a.deps.Now)
	group.Go(func() error { return a.runPeriodically(ctx, "store feed reports", 1, mqttFeed.FlushReports) })
	group.Go(func() error {
		err := a.runPeriodically(ctx, "sync feed subscriptions", feedSyncPolls, mqttFeed.SyncSubscriptions)
		return errors.Join(err, mqttFeed.Close(context.WithoutCancel(ctx)))
	})
}

func (a *App) deleteExpired(ctx context.Context) error {
	return errors.Join(
		a.presence.DeleteExpired(ctx),
		a.accounts.DeleteExpired(ctx),
		a.spots.DeleteExpired(ctx),
		a.heard.DeleteExpired(ctx),
	)
}

// runPeriodically calls task every pollCount poll intervals. It logs failures and returns nil when ctx ends.
func (a *App) runPeriodically(ctx context.Context, name string, pollCount int, task func(context.Context) error) error {
	ticker := time.NewTicker(time.Duration(pollCount) * a.cfg.PollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
		taskCtx, cancel := context.WithTimeout(ctx, taskTimeout)
		err := task(taskCtx)
		cancel()
		if err != nil && ctx.Err() == nil {
			a.deps.Logger.WarnContext(ctx, "background task failed", "task", name, "error", err)
		}
	}
}
