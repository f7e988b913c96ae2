// Command devserver runs the API with stand-ins for mail, PSK Reporter and the stores, and with the test logins.
package main

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"syscall"
	"time"

	"faintwave.app/server/internal/app"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/dev"
	"faintwave.app/server/internal/storage"
)

var (
	address       = flag.String("address", "127.0.0.1:8080", "listen address; port 0 selects a free port")
	databaseName  = flag.String("database", "faintwave_dev", "database name; it is created if missing")
	redisPrefix   = flag.String("redis-prefix", "", "Redis key prefix (default: the database name)")
	isEphemeral   = flag.Bool("ephemeral", false, "use a new database and key prefix, and delete both on exit")
	batchInterval = flag.Duration("batch-interval", config.NewDefault().BatchInterval, "minimum time between an account's spot batches")
	loginsPath    = flag.String("logins", "../dev/testLogins.json", "path of the test logins")
)

func main() {
	flag.Parse()
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	name, prefix := *databaseName, cmp.Or(*redisPrefix, *databaseName)
	if *isEphemeral {
		name = dev.GenerateName("faintwave_e2e")
		prefix = name
	}
	sandbox, err := dev.OpenSandbox(ctx, name, prefix)
	if err != nil {
		return err
	}
	if *isEphemeral {
		defer func() { err = errors.Join(err, sandbox.Delete(context.WithoutCancel(ctx))) }()
	}
	return serve(ctx, sandbox)
}

func serve(ctx context.Context, sandbox *dev.Sandbox) (err error) {
	authority, err := dev.NewAuthority()
	if err != nil {
		return err
	}
	standIns, err := dev.StartStandIns(ctx, authority)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, standIns.Collector.Close()) }()
	standIns.Outbox.Logger = slog.New(slog.NewTextHandler(os.Stdout, nil))

	cfg := standIns.Configure(sandbox.NewConfig())
	cfg.DatabasePoolSize = 8
	cfg.BatchInterval = *batchInterval
	cfg.PSKReporter.RetryDelay = 5 * time.Second
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	storage.RouteRedisLogs(logger)
	server, err := app.New(ctx, cfg, standIns.NewDependencies(time.Now, logger))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	standIns.AddRoutes(server.HTTP)

	if err := seedLogins(ctx, sandbox); err != nil {
		return fmt.Errorf("seed test logins: %w", err)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", *address)
	if err != nil {
		return err
	}
	fmt.Printf("Faintwave dev server: http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}

func seedLogins(ctx context.Context, sandbox *dev.Sandbox) error {
	text, err := os.ReadFile(*loginsPath)
	if err != nil {
		return err
	}
	var logins struct {
		Password          string   `json:"password"`
		Operators         []string `json:"operators"`
		SimulatedStations []string `json:"simulatedStations"`
	}
	if err := json.Unmarshal(text, &logins); err != nil {
		return err
	}
	return sandbox.SeedAccounts(ctx, slices.Concat(logins.Operators, logins.SimulatedStations), logins.Password)
}
