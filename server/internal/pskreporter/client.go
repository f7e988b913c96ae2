package pskreporter

import (
	"context"
	"fmt"
	"io"
	"net"
	"time"
)

// Client submits each message over its own TCP connection, so receivers never share a transport session.
// Unlike UDP, TCP reveals that the collector is down, which makes a retry possible.
type Client struct {
	Address string
	Timeout time.Duration
}

// SendMessage returns nil once the collector has closed the connection in order. The protocol has no
// acknowledgement; a collector that closes with unread data causes a reset, which is an error here.
func (c Client) SendMessage(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, c.Timeout)
	defer cancel()

	conn, err := new(net.Dialer).DialContext(ctx, "tcp", c.Address)
	if err != nil {
		return fmt.Errorf("connect to PSK Reporter: %w", err)
	}
	// The deferred cancel closes conn on return; the timeout closes it earlier.
	context.AfterFunc(ctx, func() { _ = conn.Close() })

	if _, err := conn.Write(message.Encode()); err != nil {
		return fmt.Errorf("write to PSK Reporter: %w", err)
	}
	if err := conn.(*net.TCPConn).CloseWrite(); err != nil {
		return fmt.Errorf("close connection to PSK Reporter: %w", err)
	}
	if _, err := io.Copy(io.Discard, conn); err != nil {
		return fmt.Errorf("wait %s for PSK Reporter to close: %w", c.Timeout, err)
	}
	return nil
}
