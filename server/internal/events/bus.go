// Package events carries change notifications between instances through Redis publish/subscribe.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/storage"
)

const subscriptionBufferSize = 4096

// Event describes a change that is already committed to PostgreSQL.
type Event struct {
	IsPresenceChanged bool `json:"presence,omitempty"`
	// ReportsByCall holds new reception reports by the sender's callsign.
	ReportsByCall map[string][]api.HeardReport `json:"reports,omitempty"`
	// RevokedAccountID names an account of which at least one session has ended.
	RevokedAccountID uuid.UUID `json:"revoked,omitzero"`
}

// Bus publishes events to every instance, this one included.
type Bus struct {
	redis   *storage.Redis
	channel string
	logger  *slog.Logger
}

// NewBus returns a Bus.
func NewBus(redis *storage.Redis, logger *slog.Logger) *Bus {
	return &Bus{redis: redis, channel: redis.AddPrefix("events:v1"), logger: logger}
}

// Publish sends event. A failure is only logged: the change is stored, and clients reload after a Redis outage.
func (b *Bus) Publish(ctx context.Context, event Event) {
	payload, err := json.Marshal(event)
	if err == nil {
		err = b.redis.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil {
		b.logger.WarnContext(ctx, "publish event failed", "error", err)
	}
}

// Subscription receives the events published after Subscribe returned.
type Subscription struct {
	pubSub *redis.PubSub
	logger *slog.Logger
}

// Subscribe returns once Redis has confirmed the subscription.
func (b *Bus) Subscribe(ctx context.Context) (*Subscription, error) {
	pubSub := b.redis.Subscribe(ctx, b.channel)
	if _, err := pubSub.Receive(ctx); err != nil {
		_ = pubSub.Close()
		return nil, fmt.Errorf("subscribe to %s: %w", b.channel, err)
	}
	return &Subscription{pubSub: pubSub, logger: b.logger}, nil
}

// Run calls onEvent for each event until ctx ends, and onReconnect whenever events may have been lost.
func (s *Subscription) Run(ctx context.Context, onEvent func(Event), onReconnect func()) {
	context.AfterFunc(ctx, func() { _ = s.pubSub.Close() })
	for received := range s.pubSub.ChannelWithSubscriptions(redis.WithChannelSize(subscriptionBufferSize)) {
		message, isMessage := received.(*redis.Message)
		if !isMessage {
			onReconnect()
			continue
		}
		var event Event
		if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
			s.logger.WarnContext(ctx, "decode event failed", "error", err)
			continue
		}
		onEvent(event)
	}
}
