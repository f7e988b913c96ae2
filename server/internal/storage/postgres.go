// Package storage connects to PostgreSQL and Redis and classifies their errors.
package storage

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"faintwave.app/server/migrations"
)

const (
	connectTimeout  = 3 * time.Second
	connMaxLifetime = time.Hour
	deleteChunkRows = 2000
)

// OpenPostgres connects to databaseURL with at most poolSize connections.
func OpenPostgres(databaseURL string, poolSize int) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout
	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(connMaxLifetime)

	// GORM's logger prints query parameters, which include addresses and hashes.
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// ClosePostgres closes every connection of db.
func ClosePostgres(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serializes instances that start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}

// DeleteBefore deletes the rows of model's table whose timeColumn is at or before cutoff.
// It works in chunks and skips locked rows, so it blocks neither requests nor other instances.
func DeleteBefore(ctx context.Context, db *gorm.DB, model any, timeColumn string, cutoff time.Time) error {
	for {
		chunk := db.Model(model).Select("ctid").Where(timeColumn+" <= ?", cutoff).Limit(deleteChunkRows).Clauses(SkipLocked)
		result := db.WithContext(ctx).Where("ctid = ANY (ARRAY(?))", chunk).Delete(model)
		if result.Error != nil || result.RowsAffected < deleteChunkRows {
			return result.Error
		}
	}
}

// SkipLocked is the clause FOR UPDATE SKIP LOCKED.
var SkipLocked = clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
