package dev

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"net/url"
	"os"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/account"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/storage"
)

const (
	defaultDatabaseURL = "postgres:///postgres"
	defaultRedisURL    = "redis://127.0.0.1:6379"
	duplicateDatabase  = "42P04"
)

// Sandbox is a database and a Redis key space on the servers that DATABASE_URL and REDIS_URL name, or on the local ones.
type Sandbox struct {
	DatabaseURL string
	RedisURL    string
	RedisPrefix string

	databaseName string
	adminURL     string
}

// GenerateName returns a unique database name that starts with prefix.
func GenerateName(prefix string) string {
	return prefix + "_" + strings.ToLower(rand.Text()[:12])
}

// OpenSandbox creates the database unless it exists.
func OpenSandbox(ctx context.Context, databaseName, redisPrefix string) (*Sandbox, error) {
	adminURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	databaseURL, err := url.Parse(adminURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/" + databaseName
	sandbox := &Sandbox{
		DatabaseURL:  databaseURL.String(),
		RedisURL:     cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL),
		RedisPrefix:  redisPrefix,
		databaseName: databaseName,
		adminURL:     adminURL,
	}

	err = sandbox.executeAsAdmin(ctx, "CREATE DATABASE %s")
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == duplicateDatabase {
		return sandbox, nil
	}
	return sandbox, err
}

// NewConfig returns settings for a server in the sandbox, with fast password hashing and no per-address limits.
func (s *Sandbox) NewConfig() config.Config {
	cfg := config.NewDefault()
	cfg.DatabaseURL = s.DatabaseURL
	cfg.RedisURL = s.RedisURL
	cfg.RedisPrefix = s.RedisPrefix
	cfg.TokenSecret = "development-only-secret-" + s.databaseName
	cfg.BcryptCost = bcrypt.MinCost
	cfg.RequestsPerMinute = math.MaxInt32
	cfg.AuthRequestsPerMinute = math.MaxInt32
	return cfg
}

// SeedAccounts creates the accounts that do not exist yet. The database must be migrated.
func (s *Sandbox) SeedAccounts(ctx context.Context, emails []string, password string) (err error) {
	passwordHash, err := account.HashPassword(password, bcrypt.MinCost)
	if err != nil {
		return err
	}
	accounts := make([]account.Account, len(emails))
	for i, email := range emails {
		accounts[i] = account.Account{ID: uuid.New(), Email: email, PasswordHash: passwordHash}
	}
	db, err := storage.OpenPostgres(s.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, storage.ClosePostgres(db)) }()
	return db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(accounts, 1000).Error
}

// Delete drops the database and deletes the Redis keys.
func (s *Sandbox) Delete(ctx context.Context) error {
	return errors.Join(s.executeAsAdmin(ctx, "DROP DATABASE %s WITH (FORCE)"), s.deleteRedisKeys(ctx))
}

func (s *Sandbox) deleteRedisKeys(ctx context.Context) (err error) {
	redis, err := storage.OpenRedis(ctx, s.RedisURL, s.RedisPrefix)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, redis.Close()) }()

	// asynq puts the queue's name, and with it the prefix, inside its own keys.
	for _, pattern := range []string{redis.AddPrefix("*"), "asynq:{" + redis.AddPrefix("*")} {
		keys := redis.Scan(ctx, 0, pattern, 1000).Iterator()
		for key := range keys.Vals(ctx) {
			err = errors.Join(err, redis.Del(ctx, key).Err())
		}
		err = errors.Join(err, keys.Err())
	}
	queues := redis.SScan(ctx, "asynq:queues", 0, redis.AddPrefix("*"), 1000).Iterator()
	for queue := range queues.Vals(ctx) {
		err = errors.Join(err, redis.SRem(ctx, "asynq:queues", queue).Err())
	}
	return errors.Join(err, queues.Err())
}

// executeAsAdmin runs a statement in which %s stands for the sandbox's database.
func (s *Sandbox) executeAsAdmin(ctx context.Context, format string) error {
	conn, err := pgx.Connect(ctx, s.adminURL)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (start it, or set DATABASE_URL): %w", err)
	}
	_, err = conn.Exec(ctx, fmt.Sprintf(format, pgx.Identifier{s.databaseName}.Sanitize()))
	return errors.Join(err, conn.Close(ctx))
}
