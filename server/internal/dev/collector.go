package dev

import (
	"context"
	"io"
	"net"
	"sync"
)

// maxKeptBatches bounds the memory of a long-running collector; the counts include discarded batches.
const maxKeptBatches = 2000

// CollectorMode selects how the Collector treats new connections.
type CollectorMode string

// The modes: decode and count; reset the connection; or leave it unread until the mode changes.
const (
	CollectorAccept CollectorMode = "accept"
	CollectorFail   CollectorMode = "fail"
	CollectorStall  CollectorMode = "stall"
)

// Collected is what the Collector has decoded.
type Collected struct {
	BatchCount int     `json:"batchCount"`
	SpotCount  int     `json:"spotCount"`
	Batches    []Batch `json:"batches"`
}

type counts struct {
	batchCount, spotCount int
}

// Collector stands in for PSK Reporter's IPFIX collector on a loopback TCP port.
type Collector struct {
	listener net.Listener

	mu               sync.Mutex
	mode             CollectorMode
	stalled          []*net.TCPConn
	refusedCount     int
	batches          []Batch
	countsByReceiver map[string]counts
}

// StartCollector listens on a free port.
func StartCollector(ctx context.Context) (*Collector, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	collector := &Collector{listener: listener, mode: CollectorAccept, countsByReceiver: map[string]counts{}}
	go func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			go collector.serveConnection(conn.(*net.TCPConn))
		}
	}()
	return collector, nil
}

// Address returns host:port.
func (c *Collector) Address() string {
	return c.listener.Addr().String()
}

// Close stops listening and resets the stalled connections.
func (c *Collector) Close() error {
	c.SetMode(CollectorFail)
	return c.listener.Close()
}

// SetMode changes the mode and resets the stalled connections.
func (c *Collector) SetMode(mode CollectorMode) {
	c.mu.Lock()
	defer c.mu.Unlock()
	c.mode = mode
	for _, conn := range c.stalled {
		resetConnection(conn)
	}
	c.stalled = nil
}

// CountRefused returns how many connections were failed or stalled.
func (c *Collector) CountRefused() int {
	c.mu.Lock()
	defer c.mu.Unlock()
	return c.refusedCount
}

// GetCollected returns the batches of receiverCall, or all if it is empty, oldest first.
func (c *Collector) GetCollected(receiverCall string) Collected {
	c.mu.Lock()
	defer c.mu.Unlock()
	collected := Collected{Batches: []Batch{}}
	for call, count := range c.countsByReceiver {
		if receiverCall == "" || call == receiverCall {
			collected.BatchCount += count.batchCount
			collected.SpotCount += count.spotCount
		}
	}
	for _, batch := range c.batches {
		if receiverCall == "" || batch.ReceiverCall == receiverCall {
			collected.Batches = append(collected.Batches, batch)
		}
	}
	return collected
}

func (c *Collector) serveConnection(conn *net.TCPConn) {
	if !c.admitConnection(conn) {
		return
	}
	data, err := io.ReadAll(conn)
	if err != nil {
		resetConnection(conn)
		return
	}
	batch, err := DecodeIPFIX(data)
	if err != nil {
		resetConnection(conn)
		return
	}
	c.addBatch(batch)
	_ = conn.Close()
}

func (c *Collector) admitConnection(conn *net.TCPConn) bool {
	c.mu.Lock()
	defer c.mu.Unlock()
	if c.mode == CollectorAccept {
		return true
	}
	c.refusedCount++
	if c.mode == CollectorStall {
		c.stalled = append(c.stalled, conn)
	} else {
		resetConnection(conn)
	}
	return false
}

func (c *Collector) addBatch(batch Batch) {
	c.mu.Lock()
	defer c.mu.Unlock()
	previous := c.countsByReceiver[batch.ReceiverCall]
	c.countsByReceiver[batch.ReceiverCall] = counts{previous.batchCount + 1, previous.spotCount + len(batch.Spots)}
	c.batches = append(c.batches, batch)
	if len(c.batches) > maxKeptBatches {
		c.batches = c.batches[1:]
	}
}

func resetConnection(conn *net.TCPConn) {
	_ = conn.SetLinger(0)
	_ = conn.Close()
}
