package live

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/radio"
)

const (
	closeInvalidSubscription = 4400
	closeUnauthorized        = 4401

	subscriptionTimeout  = 10 * time.Second
	snapshotTimeout      = 3 * time.Second
	writeTimeout         = 5 * time.Second
	maxSubscriptionBytes = 2048
)

// AddRoutes registers GET /live. It accepts any origin, because a connection is authenticated by a token, not a cookie.
func (h *Hub) AddRoutes(router fiber.Router) {
	router.Get("/live", requireUpgrade, websocket.New(h.serveConnection))
}

func requireUpgrade(c *fiber.Ctx) error {
	if !websocket.IsWebSocketUpgrade(c) {
		return api.NewError(fiber.StatusBadRequest, api.ErrorCodeInvalidRequest, "request must be a WebSocket upgrade")
	}
	return c.Next()
}

func (h *Hub) serveConnection(conn *websocket.Conn) {
	subscription, err := readSubscription(conn)
	if err != nil {
		writeClose(conn, closeInvalidSubscription)
		return
	}
	sub, snapshots, err := h.subscribe(subscription)
	if errors.Is(err, api.ErrUnauthorized) {
		writeClose(conn, closeUnauthorized)
		return
	}
	if err != nil {
		writeClose(conn, websocket.CloseTryAgainLater)
		return
	}
	defer h.removeSubscriber(sub)

	// The reader processes control frames and detects a disconnection. It must stop before conn returns to its pool.
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		_, _, _ = conn.ReadMessage()
		sub.requestClose(closeInvalidSubscription)
	}()
	writeClose(conn, writeMessages(conn, sub, snapshots))
	_ = conn.NetConn().SetReadDeadline(time.Now())
	<-readerDone
}

func readSubscription(conn *websocket.Conn) (api.LiveSubscription, error) {
	conn.SetReadLimit(maxSubscriptionBytes)
	if err := conn.SetReadDeadline(time.Now().Add(subscriptionTimeout)); err != nil {
		return api.LiveSubscription{}, err
	}
	_, text, err := conn.ReadMessage()
	if err != nil {
		return api.LiveSubscription{}, err
	}
	subscription, err := api.Decode[api.LiveSubscription](text)
	if err != nil {
		return subscription, err
	}
	call, ok := radio.ParseCallsign(subscription.Call)
	if !ok {
		return subscription, api.NewFieldError("call", radio.CallsignRule)
	}
	subscription.Call = call
	return subscription, conn.SetReadDeadline(time.Time{})
}

// subscribe registers the connection before it lists the reports, so that no report falls between snapshot and deltas.
func (h *Hub) subscribe(subscription api.LiveSubscription) (*subscriber, [][]byte, error) {
	ctx, cancel := context.WithTimeout(context.Background(), snapshotTimeout)
	defer cancel()

	identity, err := h.accounts.Authenticate(ctx, subscription.AccessToken)
	if err != nil {
		return nil, nil, err
	}
	online, err := h.presence.ListOnline(ctx)
	if err != nil {
		return nil, nil, err
	}
	sub := &subscriber{identity: identity, call: subscription.Call, messages: make(chan []byte, maxQueuedMessages), closeCode: make(chan int, 1)}
	onlineSnapshot, err := h.addSubscriber(sub, online)
	if err != nil {
		return nil, nil, err
	}
	reports, err := h.heard.ListReports(ctx, sub.call)
	if err != nil {
		h.removeSubscriber(sub)
		return nil, nil, err
	}
	heardSnapshot := api.HeardMessage{Type: api.HeardMessageTypeHeardSnapshot, Reports: reports}
	return sub, [][]byte{encodeMessage(onlineSnapshot), encodeMessage(heardSnapshot)}, nil
}

// writeMessages sends the snapshots, then the deltas, and returns the code with which to close.
func writeMessages(conn *websocket.Conn, sub *subscriber, snapshots [][]byte) int {
	for _, snapshot := range snapshots {
		if err := writeText(conn, snapshot); err != nil {
			return websocket.CloseTryAgainLater
		}
	}
	for {
		select {
		case code := <-sub.closeCode:
			return code
		case message := <-sub.messages:
			if err := writeText(conn, message); err != nil {
				return websocket.CloseTryAgainLater
			}
		}
	}
}

func writeText(conn *websocket.Conn, text []byte) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteMessage(websocket.TextMessage, text)
}

// writeClose ignores errors, because the client may already have disconnected.
func writeClose(conn *websocket.Conn, code int) {
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
