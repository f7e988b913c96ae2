package test

import (
	"io"
	"net"
	"net/url"
	"os/exec"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type proxyMode int

const (
	proxyForward proxyMode = iota
	proxyRefuse
	proxyStall
)

// tcpProxy simulates an outage of a service that other tests are using.
type tcpProxy struct {
	mu    sync.Mutex
	mode  proxyMode
	conns []net.Conn
}

// startPostgresProxy routes the instances that start afterwards through a proxy.
func (e *environment) startPostgresProxy() *tcpProxy {
	target, err := pgconn.ParseConfig(e.cfg.DatabaseURL)
	require.NoError(e.t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	listener := listenOnLoopback(e.t)
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	e.cfg.DatabaseURL = proxyURL.String()

	proxy := &tcpProxy{}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.connect(client, func() (net.Conn, error) { return new(net.Dialer).DialContext(e.t.Context(), network, address) })
		}
	}()
	e.t.Cleanup(func() {
		assert.NoError(e.t, listener.Close())
		proxy.setMode(proxyRefuse)
	})
	return proxy
}

func (p *tcpProxy) connect(client net.Conn, dialTarget func() (net.Conn, error)) {
	p.mu.Lock()
	defer p.mu.Unlock()
	p.conns = append(p.conns, client)
	if p.mode == proxyStall {
		return
	}
	if p.mode == proxyForward {
		if target, err := dialTarget(); err == nil {
			go copyAndClose(target, client)
			go copyAndClose(client, target)
			return
		}
	}
	_ = client.Close()
}

// setMode also closes every open connection.
func (p *tcpProxy) setMode(mode proxyMode) {
	p.mu.Lock()
	defer p.mu.Unlock()
	p.mode = mode
	for _, conn := range p.conns {
		_ = conn.Close()
	}
	p.conns = nil
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}

// process is a service that one test owns, so it can kill and restart it.
type process struct {
	env     *environment
	address string
	args    []string
	command *exec.Cmd
}

// startPrivateRedis routes the instances that start afterwards to a Redis that stores nothing on disk.
func (e *environment) startPrivateRedis() *process {
	redis := e.startProcess("redis-server", "--bind", "127.0.0.1", "--save", "", "--dir", e.t.TempDir(), "--port")
	e.cfg.RedisURL = "redis://" + redis.address
	return redis
}

// startProcess appends a free port to args.
func (e *environment) startProcess(args ...string) *process {
	address := findFreeAddress(e.t)
	_, port, err := net.SplitHostPort(address)
	require.NoError(e.t, err)
	p := &process{env: e, address: address, args: append(args, port)}
	p.start()
	e.t.Cleanup(p.kill)
	return p
}

func (p *process) start() {
	p.command = exec.Command(p.args[0], p.args[1:]...) //nolint:noctx // The process must outlive the test's context, which ends before cleanup.
	require.NoError(p.env.t, p.command.Start(), "%s must be installed", p.args[0])
	p.env.waitUntil(p.args[0]+" listens", func() bool { return isListening(p.env.t, p.address) })
}

func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func findFreeAddress(t *testing.T) string {
	listener := listenOnLoopback(t)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

func isListening(t *testing.T, address string) bool {
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
	return err == nil && conn.Close() == nil
}
