// Command server runs the Faintwave API with the settings in its environment.
package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"faintwave.app/server/internal/app"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/mailer"
	"faintwave.app/server/internal/receipt"
	"faintwave.app/server/internal/storage"
)

func main() {
	logLevel := new(slog.LevelVar)
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: logLevel}))
	if err := run(logger, logLevel); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func run(logger *slog.Logger, logLevel *slog.LevelVar) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logLevel.Set(cfg.LogLevel)
	storage.RouteRedisLogs(logger)
	appleRoot, err := receipt.LoadAppleRoot()
	if err != nil {
		return err
	}
	server, err := app.New(ctx, cfg, app.Dependencies{
		Mailer:    mailer.NewSMTPSender(cfg.SMTP),
		AppleRoot: appleRoot,
		Now:       time.Now,
		Logger:    logger,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return err
	}
	logger.Info("server started", "address", listener.Addr().String(),
		"isForwarding", cfg.PSKReporter.Address != "", "hasFeed", cfg.PSKReporter.FeedURL != "")
	return server.Serve(ctx, listener)
}
