// Package live pushes changes of presence and reception reports to WebSocket clients.
package live

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/google/uuid"

	"faintwave.app/server/internal/account"
	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/events"
	"faintwave.app/server/internal/heard"
	"faintwave.app/server/internal/presence"
)

const (
	// keepaliveInterval is the longest time between two online messages; it also bounds how late an expired peer is removed.
	keepaliveInterval        = 15 * time.Second
	maxConnectionsPerAccount = 8
	maxQueuedMessages        = 128
)

// subscriber is one connection. The hub never blocks on it.
type subscriber struct {
	identity  account.Identity
	call      string
	messages  chan []byte
	closeCode chan int
}

func (s *subscriber) send(message []byte) {
	select {
	case s.messages <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

func (s *subscriber) requestClose(code int) {
	select {
	case s.closeCode <- code:
	default:
	}
}

// Hub tracks this instance's connections and the online list that they last received.
type Hub struct {
	accounts *account.Service
	presence *presence.Service
	heard    *heard.Service
	now      func() time.Time

	isPresenceChanged atomic.Bool
	connections       sync.WaitGroup

	mu                sync.Mutex
	isClosed          bool
	subscribers       map[*subscriber]bool
	subscribersByCall map[string][]*subscriber
	peersByCall       map[string]api.PresencePeer
	totalCount        int
	lastBroadcastAt   time.Time
}

// NewHub returns a Hub.
func NewHub(accounts *account.Service, presence *presence.Service, heard *heard.Service, now func() time.Time) *Hub {
	return &Hub{
		accounts:          accounts,
		presence:          presence,
		heard:             heard,
		now:               now,
		subscribers:       map[*subscriber]bool{},
		subscribersByCall: map[string][]*subscriber{},
	}
}

// HandleEvent applies revocations and forwards new reports at once, and marks the online list for the next Update.
func (h *Hub) HandleEvent(event events.Event) {
	if event.IsPresenceChanged {
		h.isPresenceChanged.Store(true)
	}
	h.mu.Lock()
	defer h.mu.Unlock()
	if event.RevokedAccountID != uuid.Nil {
		h.closeAccount(event.RevokedAccountID)
	}
	for call, reports := range event.ReportsByCall {
		for _, sub := range h.subscribersByCall[call] {
			for chunk := range slices.Chunk(reports, heard.MaxReports) {
				sub.send(encodeMessage(api.HeardMessage{Type: api.HeardMessageTypeHeardDelta, Reports: chunk}))
			}
		}
	}
}

// Update closes connections whose token has expired and broadcasts the changes of the online list.
// One periodic delta replaces a message per heartbeat and client, which would grow quadratically.
func (h *Hub) Update(ctx context.Context) error {
	if !h.closeExpired() {
		return nil
	}
	isKeepaliveDue := h.isKeepaliveDue()
	if !h.isPresenceChanged.Swap(false) && !isKeepaliveDue {
		return nil
	}
	online, err := h.presence.ListOnline(ctx)
	if err != nil {
		h.DisconnectAll()
		return err
	}
	h.broadcastOnline(online, isKeepaliveDue)
	return nil
}

// DisconnectAll asks every client to reconnect, after which it receives fresh snapshots.
func (h *Hub) DisconnectAll() {
	h.mu.Lock()
	defer h.mu.Unlock()
	for sub := range h.subscribers {
		sub.requestClose(websocket.CloseTryAgainLater)
	}
}

// Close ends every connection, refuses new ones and waits until the close frames are sent.
func (h *Hub) Close() {
	h.mu.Lock()
	h.isClosed = true
	for sub := range h.subscribers {
		sub.requestClose(websocket.CloseGoingAway)
	}
	h.mu.Unlock()
	h.connections.Wait()
}

// closeExpired reports whether there is any subscriber.
func (h *Hub) closeExpired() bool {
	h.mu.Lock()
	defer h.mu.Unlock()
	now := h.now()
	for sub := range h.subscribers {
		if !now.Before(sub.identity.ExpiresAt) {
			sub.requestClose(closeUnauthorized)
		}
	}
	return len(h.subscribers) > 0
}

func (h *Hub) isKeepaliveDue() bool {
	h.mu.Lock()
	defer h.mu.Unlock()
	return h.now().Sub(h.lastBroadcastAt) >= keepaliveInterval
}

func (h *Hub) broadcastOnline(online api.OnlinePeers, isKeepaliveDue bool) {
	h.mu.Lock()
	defer h.mu.Unlock()

	peersByCall := indexPeers(online.Peers)
	delta := computeDelta(h.peersByCall, peersByCall)
	delta.TotalCount = online.TotalCount
	isChanged := len(delta.Peers) > 0 || len(delta.RemovedCalls) > 0 || online.TotalCount != h.totalCount
	if !isChanged && !isKeepaliveDue {
		return
	}
	h.peersByCall, h.totalCount, h.lastBroadcastAt = peersByCall, online.TotalCount, h.now()
	message := encodeMessage(delta)
	for sub := range h.subscribers {
		sub.send(message)
	}
}

// addSubscriber registers sub and returns the snapshot on which the following deltas build. online
// initializes the list when sub is the first subscriber, because Update skips a hub without any.
func (h *Hub) addSubscriber(sub *subscriber, online api.OnlinePeers) (api.OnlineMessage, error) {
	h.mu.Lock()
	defer h.mu.Unlock()
	if h.isClosed || h.countConnections(sub.identity) >= maxConnectionsPerAccount {
		return api.OnlineMessage{}, api.ErrUnavailable
	}
	if len(h.subscribers) == 0 {
		h.peersByCall, h.totalCount, h.lastBroadcastAt = indexPeers(online.Peers), online.TotalCount, h.now()
	}
	h.subscribers[sub] = true
	h.subscribersByCall[sub.call] = append(h.subscribersByCall[sub.call], sub)
	h.connections.Add(1)

	return api.OnlineMessage{
		Type:         api.OnlineMessageTypeOnlineSnapshot,
		Peers:        slices.AppendSeq(make([]api.PresencePeer, 0, len(h.peersByCall)), maps.Values(h.peersByCall)),
		RemovedCalls: []string{},
		TotalCount:   h.totalCount,
	}, nil
}

func (h *Hub) removeSubscriber(sub *subscriber) {
	h.mu.Lock()
	defer h.mu.Unlock()
	delete(h.subscribers, sub)
	h.subscribersByCall[sub.call] = slices.DeleteFunc(h.subscribersByCall[sub.call], func(other *subscriber) bool { return other == sub })
	if len(h.subscribersByCall[sub.call]) == 0 {
		delete(h.subscribersByCall, sub.call)
	}
	h.connections.Done()
}

// closeAccount requires h.mu to be held. Clients whose session continues refresh it and reconnect.
func (h *Hub) closeAccount(accountID uuid.UUID) {
	for sub := range h.subscribers {
		if sub.identity.AccountID == accountID {
			sub.requestClose(closeUnauthorized)
		}
	}
}

// countConnections requires h.mu to be held.
func (h *Hub) countConnections(identity account.Identity) int {
	count := 0
	for sub := range h.subscribers {
		if sub.identity.AccountID == identity.AccountID {
			count++
		}
	}
	return count
}

func indexPeers(peers []api.PresencePeer) map[string]api.PresencePeer {
	peersByCall := make(map[string]api.PresencePeer, len(peers))
	for _, peer := range peers {
		peersByCall[peer.Call] = peer
	}
	return peersByCall
}

func computeDelta(previous, current map[string]api.PresencePeer) api.OnlineMessage {
	delta := api.OnlineMessage{Type: api.OnlineMessageTypeOnlineDelta, Peers: []api.PresencePeer{}, RemovedCalls: []string{}}
	for call, peer := range current {
		if previous[call] != peer {
			delta.Peers = append(delta.Peers, peer)
		}
	}
	for call := range previous {
		if _, exists := current[call]; !exists {
			delta.RemovedCalls = append(delta.RemovedCalls, call)
		}
	}
	return delta
}

// encodeMessage cannot fail: the messages hold only strings, integers and recent times.
func encodeMessage[T api.OnlineMessage | api.HeardMessage](message T) []byte {
	data, _ := json.Marshal(message)
	return data
}
