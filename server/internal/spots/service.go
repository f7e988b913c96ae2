// Package spots accepts batches of spots and forwards them to PSK Reporter.
package spots

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/account"
	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/heard"
	"faintwave.app/server/internal/jobs"
	"faintwave.app/server/internal/pskreporter"
	"faintwave.app/server/internal/storage"
)

// retention is how long a batch id and a receiver's exporter state are kept.
const retention = 24 * time.Hour

// spotBatch is the durable record of an upload. NextAttemptAt is nil when nothing remains to forward.
type spotBatch struct {
	AccountID     uuid.UUID `gorm:"primaryKey"`
	BatchID       uuid.UUID `gorm:"primaryKey"`
	ReceiverCall  string
	ReceiverGrid  string
	AppVersion    string
	Spots         []pskreporter.Spot `gorm:"serializer:json"`
	AcceptedCount int
	RejectedCount int
	CreatedAt     time.Time
	NextAttemptAt *time.Time
}

// Options holds the dependencies of a Service.
type Options struct {
	DB            *gorm.DB
	Heard         *heard.Service
	Queue         *jobs.Queue[ForwardJob]
	PSKReporter   config.PSKReporter
	BatchInterval time.Duration
	Now           func() time.Time
	Logger        *slog.Logger
}

// Service stores batches in PostgreSQL, which is the source of truth; a job in Redis only names a batch.
type Service struct {
	Options
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{Options: options}
}

func (s *Service) acceptBatch(ctx context.Context, batch spotBatch) (api.SpotBatchResult, error) {
	reports := s.Heard.SelectCurrent(convertToReports(batch))
	if s.PSKReporter.Address != "" && len(batch.Spots) > 0 {
		batch.NextAttemptAt = new(batch.CreatedAt.Add(s.PSKReporter.RetryDelay))
	} else {
		batch.Spots = nil
	}

	var result api.SpotBatchResult
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = s.storeBatch(tx, batch, reports)
		return err
	})
	if err != nil || result.IsDuplicate {
		return result, err
	}

	s.Heard.PublishReports(ctx, reports)
	if batch.NextAttemptAt != nil {
		if err := s.enqueueJob(ctx, ForwardJob{AccountID: batch.AccountID, BatchID: batch.BatchID}); err != nil {
			s.Logger.WarnContext(ctx, "batch is stored but not queued; it will be queued at nextAttemptAt", "error", err)
		}
	}
	return result, nil
}

// storeBatch locks the account's row, which serializes its uploads across all instances.
func (s *Service) storeBatch(tx *gorm.DB, batch spotBatch, reports []heard.Report) (api.SpotBatchResult, error) {
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Select("id").Take(&account.Account{ID: batch.AccountID}).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.SpotBatchResult{}, api.ErrUnauthorized
	}
	if err != nil {
		return api.SpotBatchResult{}, err
	}

	var conflicts []spotBatch
	err = tx.Omit("spots").Where("account_id = ?", batch.AccountID).
		Where("batch_id = ? OR created_at > ?", batch.BatchID, batch.CreatedAt.Add(-s.BatchInterval)).
		Order("created_at DESC").Find(&conflicts).Error
	if err != nil {
		return api.SpotBatchResult{}, err
	}
	for _, previous := range conflicts {
		if previous.BatchID == batch.BatchID {
			return api.SpotBatchResult{AcceptedCount: previous.AcceptedCount, RejectedCount: previous.RejectedCount, IsDuplicate: true}, nil
		}
	}
	if len(conflicts) > 0 {
		return api.SpotBatchResult{}, api.NewRateLimitError(min(s.BatchInterval, s.BatchInterval-batch.CreatedAt.Sub(conflicts[0].CreatedAt)))
	}

	if err := tx.Create(&batch).Error; err != nil {
		return api.SpotBatchResult{}, err
	}
	return api.SpotBatchResult{AcceptedCount: batch.AcceptedCount, RejectedCount: batch.RejectedCount}, heard.InsertReports(tx, reports)
}

// DeleteExpired deletes the batches and exporters that are older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := s.Now().Add(-retention)
	return errors.Join(
		storage.DeleteBefore(ctx, s.DB, &spotBatch{}, "created_at", cutoff),
		storage.DeleteBefore(ctx, s.DB, &exporter{}, "locked_until", cutoff),
	)
}

func convertToReports(batch spotBatch) []heard.Report {
	reports := make([]heard.Report, len(batch.Spots))
	for i, spot := range batch.Spots {
		reports[i] = heard.Report{
			AccountID:    &batch.AccountID,
			SenderCall:   spot.Call,
			ReceiverCall: batch.ReceiverCall,
			ReceiverGrid: batch.ReceiverGrid,
			SnrDB:        spot.SnrDB,
			HeardAt:      spot.Time,
		}
	}
	return reports
}
