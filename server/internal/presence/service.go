// Package presence stores which operators are online.
package presence

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/events"
	"faintwave.app/server/internal/storage"
)

const (
	lifetime = 3 * time.Minute
	maxPeers = 1000
	// A shorter list is cheap to query and is never cached, so that a client reads its own write.
	minCachedPeers = 200
	cacheLifetime  = 2 * time.Second
)

type presencePeer struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	Call      string
	Grid      string
	LastSeen  time.Time
}

type cachedList struct {
	online    api.OnlinePeers
	expiresAt time.Time
}

// Service stores one presence row per account.
type Service struct {
	db    *gorm.DB
	bus   *events.Bus
	now   func() time.Time
	cache atomic.Pointer[cachedList]
}

// NewService returns a Service.
func NewService(db *gorm.DB, bus *events.Bus, now func() time.Time) *Service {
	return &Service{db: db, bus: bus, now: now}
}

func (s *Service) updatePeer(ctx context.Context, accountID uuid.UUID, call, grid string) error {
	peer := presencePeer{AccountID: accountID, Call: call, Grid: grid, LastSeen: s.now().Truncate(time.Second)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&peer).Error; err != nil {
		return err
	}
	s.bus.Publish(ctx, events.Event{IsPresenceChanged: true})
	return nil
}

// RemovePeer deletes the account's presence, if any.
func (s *Service) RemovePeer(ctx context.Context, accountID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&presencePeer{AccountID: accountID}).Error; err != nil {
		return err
	}
	s.bus.Publish(ctx, events.Event{IsPresenceChanged: true})
	return nil
}

// ListOnline returns at most 1000 peers, one per callsign. The caller must not modify the list.
func (s *Service) ListOnline(ctx context.Context) (api.OnlinePeers, error) {
	if cached := s.cache.Load(); cached != nil && s.now().Before(cached.expiresAt) {
		return cached.online, nil
	}
	online, err := s.queryOnline(ctx)
	if err == nil && len(online.Peers) >= minCachedPeers {
		s.cache.Store(&cachedList{online: online, expiresAt: s.now().Add(cacheLifetime)})
	}
	return online, err
}

// queryOnline orders by account_id, which is random and constant, so a truncated list is a stable, unbiased sample.
func (s *Service) queryOnline(ctx context.Context) (api.OnlinePeers, error) {
	var rows []api.PresencePeer
	if err := s.selectOnline(ctx).Order("account_id").Limit(maxPeers).Find(&rows).Error; err != nil {
		return api.OnlinePeers{}, err
	}
	peers := keepLatestPerCall(rows)
	totalCount := int64(len(peers))
	if len(rows) == maxPeers {
		if err := s.selectOnline(ctx).Distinct("call").Count(&totalCount).Error; err != nil {
			return api.OnlinePeers{}, err
		}
	}
	return api.OnlinePeers{Peers: peers, TotalCount: int(totalCount)}, nil
}

// ListOnlineCalls returns every online callsign.
func (s *Service) ListOnlineCalls(ctx context.Context) ([]string, error) {
	var calls []string
	err := s.selectOnline(ctx).Distinct().Pluck("call", &calls).Error
	return calls, err
}

// DeleteExpired deletes the rows that are no longer listed.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return storage.DeleteBefore(ctx, s.db, &presencePeer{}, "last_seen", s.now().Add(-lifetime))
}

func (s *Service) selectOnline(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&presencePeer{}).Where("last_seen > ?", s.now().Add(-lifetime))
}

func keepLatestPerCall(rows []api.PresencePeer) []api.PresencePeer {
	peers := make([]api.PresencePeer, 0, len(rows))
	indexByCall := make(map[string]int, len(rows))
	for _, row := range rows {
		row.LastSeen = row.LastSeen.UTC()
		index, exists := indexByCall[row.Call]
		if !exists {
			indexByCall[row.Call] = len(peers)
			peers = append(peers, row)
		} else if row.LastSeen.After(peers[index].LastSeen) {
			peers[index] = row
		}
	}
	return peers
}
