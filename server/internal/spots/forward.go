package spots

import (
	"context"
	"errors"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/pskreporter"
	"faintwave.app/server/internal/storage"
)

const (
	maxRequeuedBatches = 500
	// maxMergedBatches covers the uploads of pskreporter.MaxSpotAge.
	maxMergedBatches = 10
	// maxMessageSpots is the size of the largest batch, which fits PSK Reporter's message size.
	maxMessageSpots = 500
	// jobUniqueness keeps a backlog from being queued again on every retry delay.
	jobUniqueness = 5 * time.Minute
	leaseMargin   = 30 * time.Second
)

// ForwardJob names a batch to forward. Running it twice is harmless.
type ForwardJob struct {
	AccountID uuid.UUID `json:"accountId"`
	BatchID   uuid.UUID `json:"batchId"`
}

// exporter is the IPFIX state of one receiver.
type exporter struct {
	AccountID      uuid.UUID `gorm:"primaryKey"`
	ReceiverCall   string    `gorm:"primaryKey"`
	ObservationID  uint32
	SequenceNumber uint32
	History        pskreporter.History `gorm:"serializer:gob"`
	LockedUntil    time.Time
}

// enqueueJob disables asynq's retries: RequeueDue retries from PostgreSQL, which also covers a job that Redis lost.
func (s *Service) enqueueJob(ctx context.Context, job ForwardJob) error {
	return s.Queue.Enqueue(ctx, job, asynq.MaxRetry(0), asynq.Unique(jobUniqueness))
}

// RequeueDue queues the batches that are still not forwarded after the retry delay.
func (s *Service) RequeueDue(ctx context.Context) error {
	now := s.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		due := tx.Model(&spotBatch{}).Select("ctid").Where("next_attempt_at <= ?", now).
			Order("next_attempt_at").Limit(maxRequeuedBatches).Clauses(storage.SkipLocked)
		var dueJobs []ForwardJob
		err := tx.Raw("UPDATE spot_batches SET next_attempt_at = ? WHERE ctid = ANY (ARRAY(?)) RETURNING account_id, batch_id",
			now.Add(s.PSKReporter.RetryDelay), due).Scan(&dueJobs).Error
		if err != nil {
			return err
		}
		for _, job := range dueJobs {
			if err := s.enqueueJob(ctx, job); err != nil {
				return err
			}
		}
		return nil
	})
}

// ForwardBatch handles a ForwardJob. It holds a lease, not a transaction, while it sends,
// so a stalled collector occupies no database connection.
func (s *Service) ForwardBatch(ctx context.Context, job ForwardJob) error {
	db := s.DB.WithContext(ctx)
	batch := spotBatch{AccountID: job.AccountID, BatchID: job.BatchID}
	pending := db.Omit("spots").Limit(1).Find(&batch, "next_attempt_at IS NOT NULL")
	if pending.Error != nil || pending.RowsAffected == 0 {
		return pending.Error
	}
	state, isLocked, err := s.lockExporter(db, batch)
	if err != nil || !isLocked {
		return err
	}

	batchIDs, spots, err := loadPendingSpots(db, batch)
	if err == nil {
		err = s.sendSpots(ctx, batch, spots, &state)
	}
	if err != nil {
		return errors.Join(err, s.DB.WithContext(context.WithoutCancel(ctx)).Model(&state).Update("locked_until", s.Now()).Error)
	}

	return db.Transaction(func(tx *gorm.DB) error {
		forwarded := tx.Model(&spotBatch{}).Where("account_id = ? AND batch_id IN ?", batch.AccountID, batchIDs)
		if err := forwarded.Updates(map[string]any{"spots": nil, "next_attempt_at": nil}).Error; err != nil {
			return err
		}
		state.LockedUntil = s.Now()
		return tx.Select("sequence_number", "history", "locked_until").Updates(&state).Error
	})
}

// loadPendingSpots returns the ids and spots of the oldest unsent batches of batch's receiver that fit one message.
// After an outage, one message per batch would exceed PSK Reporter's rate. A batch that does not fit stays pending.
func loadPendingSpots(db *gorm.DB, batch spotBatch) (batchIDs []uuid.UUID, spots []pskreporter.Spot, err error) {
	var pending []spotBatch
	err = db.Where("account_id = ? AND receiver_call = ? AND receiver_grid = ?", batch.AccountID, batch.ReceiverCall, batch.ReceiverGrid).
		Where("next_attempt_at IS NOT NULL").Order("created_at").Limit(maxMergedBatches).Find(&pending).Error
	for _, next := range pending {
		if len(spots)+len(next.Spots) > maxMessageSpots {
			break
		}
		batchIDs, spots = append(batchIDs, next.BatchID), append(spots, next.Spots...)
	}
	return batchIDs, spots, err
}

// lockExporter creates or leases the receiver's exporter and reports false while another job holds it.
func (s *Service) lockExporter(db *gorm.DB, batch spotBatch) (exporter, bool, error) {
	now := s.Now()
	state := exporter{
		AccountID:     batch.AccountID,
		ReceiverCall:  batch.ReceiverCall,
		ObservationID: rand.Uint32(),
		LockedUntil:   now.Add(s.PSKReporter.Timeout + leaseMargin),
	}
	result := db.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "account_id"}, {Name: "receiver_call"}},
		DoUpdates: clause.AssignmentColumns([]string{"locked_until"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("exporters.locked_until <= ?", now)}},
	}).Create(&state)
	return state, result.RowsAffected == 1, result.Error
}

// sendSpots submits the spots that pass the age and duplicate rules, and advances state on success.
func (s *Service) sendSpots(ctx context.Context, batch spotBatch, candidates []pskreporter.Spot, state *exporter) error {
	spots, history := state.History.SelectSpots(candidates, s.Now())
	if len(spots) == 0 {
		return nil
	}
	client := pskreporter.Client{Address: s.PSKReporter.Address, Timeout: s.PSKReporter.Timeout}
	err := client.SendMessage(ctx, pskreporter.Message{
		ExportTime:     s.Now(),
		SequenceNumber: state.SequenceNumber,
		ObservationID:  state.ObservationID,
		ReceiverCall:   batch.ReceiverCall,
		ReceiverGrid:   batch.ReceiverGrid,
		Software:       "Faintwave " + batch.AppVersion,
		Spots:          spots,
	})
	if err != nil {
		return err
	}
	state.SequenceNumber += uint32(len(spots))
	state.History = history
	return nil
}
