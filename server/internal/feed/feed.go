// Package feed adds reception reports of online callsigns from PSK Reporter's MQTT feed.
package feed

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	mqtt "github.com/eclipse/paho.mqtt.golang"

	"faintwave.app/server/internal/heard"
	"faintwave.app/server/internal/presence"
	"faintwave.app/server/internal/storage"
)

const (
	leaseDuration       = 30 * time.Second
	connectRetryDelay   = 30 * time.Second
	maxReconnectDelay   = 5 * time.Minute
	disconnectTimeoutMs = 250
	maxTopicsPerRequest = 100
	maxBufferedReports  = 20_000
	subscriptionRefused = 0x80
)

// Feed holds the deployment's single broker connection while this instance has the lease.
type Feed struct {
	brokerURL string
	lease     *storage.Lease
	presence  *presence.Service
	heard     *heard.Service
	now       func() time.Time

	// Only SyncSubscriptions and Close use client and subscribedTopics.
	client           mqtt.Client
	subscribedTopics map[string]bool
	isNewSession     atomic.Bool

	mu      sync.Mutex
	reports []heard.Report
}

// New returns a Feed that is not yet connected.
func New(brokerURL string, redis *storage.Redis, presence *presence.Service, heard *heard.Service, now func() time.Time) *Feed {
	return &Feed{
		brokerURL:        brokerURL,
		lease:            storage.NewLease(redis, "feed", leaseDuration),
		presence:         presence,
		heard:            heard,
		now:              now,
		subscribedTopics: map[string]bool{},
	}
}

// SyncSubscriptions renews the lease and subscribes to exactly the callsigns that are online.
func (f *Feed) SyncSubscriptions(ctx context.Context) error {
	isLeader, err := f.lease.Acquire(ctx)
	if !isLeader {
		f.disconnect()
		return err
	}
	if f.client == nil {
		f.connect()
	}
	if !f.client.IsConnectionOpen() {
		return nil
	}
	if f.isNewSession.Swap(false) {
		clear(f.subscribedTopics)
	}

	calls, err := f.presence.ListOnlineCalls(ctx)
	if err != nil {
		return err
	}
	onlineTopics := make(map[string]bool, len(calls))
	for _, call := range calls {
		onlineTopics[formatTopic(call)] = true
	}
	return errors.Join(
		f.unsubscribe(ctx, subtractTopics(f.subscribedTopics, onlineTopics)),
		f.subscribe(ctx, subtractTopics(onlineTopics, f.subscribedTopics)),
	)
}

// FlushReports stores the reports received since the last call.
func (f *Feed) FlushReports(ctx context.Context) error {
	f.mu.Lock()
	reports := f.reports
	f.reports = nil
	f.mu.Unlock()
	return f.heard.AddReports(ctx, reports)
}

// Close disconnects and releases the lease, so that another instance takes over at once.
func (f *Feed) Close(ctx context.Context) error {
	f.disconnect()
	return f.lease.Release(ctx)
}

// connect returns at once; the client connects and reconnects in the background.
func (f *Feed) connect() {
	f.client = mqtt.NewClient(mqtt.NewClientOptions().
		AddBroker(f.brokerURL).
		SetClientID("faintwave-" + rand.Text()[:12]).
		SetConnectRetry(true).
		SetConnectRetryInterval(connectRetryDelay).
		SetMaxReconnectInterval(maxReconnectDelay).
		SetOnConnectHandler(func(mqtt.Client) { f.isNewSession.Store(true) }).
		SetDefaultPublishHandler(f.bufferMessage))
	f.client.Connect()
}

func (f *Feed) disconnect() {
	if f.client != nil {
		f.client.Disconnect(disconnectTimeoutMs)
		f.client = nil
	}
}

func (f *Feed) bufferMessage(_ mqtt.Client, message mqtt.Message) {
	report, ok := parseReport(message.Payload(), f.now())
	f.mu.Lock()
	defer f.mu.Unlock()
	if ok && len(f.reports) < maxBufferedReports {
		f.reports = append(f.reports, report)
	}
}

func (f *Feed) subscribe(ctx context.Context, topics []string) error {
	for chunk := range slices.Chunk(topics, maxTopicsPerRequest) {
		qosByTopic := make(map[string]byte, len(chunk))
		for _, topic := range chunk {
			qosByTopic[topic] = 0
		}
		token := f.client.SubscribeMultiple(qosByTopic, nil)
		if err := waitForToken(ctx, token); err != nil {
			return fmt.Errorf("subscribe to %d topics: %w", len(chunk), err)
		}
		// A refused topic is recorded too, so that it is not requested again on every call.
		for _, topic := range chunk {
			f.subscribedTopics[topic] = true
		}
		for topic, returnCode := range token.(*mqtt.SubscribeToken).Result() {
			if returnCode == subscriptionRefused {
				return fmt.Errorf("broker refused topic %s", topic)
			}
		}
	}
	return nil
}

func (f *Feed) unsubscribe(ctx context.Context, topics []string) error {
	for chunk := range slices.Chunk(topics, maxTopicsPerRequest) {
		if err := waitForToken(ctx, f.client.Unsubscribe(chunk...)); err != nil {
			return fmt.Errorf("unsubscribe from %d topics: %w", len(chunk), err)
		}
		for _, topic := range chunk {
			delete(f.subscribedTopics, topic)
		}
	}
	return nil
}

func waitForToken(ctx context.Context, token mqtt.Token) error {
	select {
	case <-token.Done():
		return token.Error()
	case <-ctx.Done():
		return ctx.Err()
	}
}

func subtractTopics(topics, excluded map[string]bool) []string {
	var difference []string
	for topic := range topics {
		if !excluded[topic] {
			difference = append(difference, topic)
		}
	}
	return difference
}
