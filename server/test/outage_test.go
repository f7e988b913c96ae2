package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/dev"
)

func (i *instance) requireOutage(session api.Session) {
	i.t.Helper()
	for _, reply := range []response{
		i.send("GET", "/readyz", "", nil),
		i.send("POST", "/auth/register", "", object{"email": "bob@example.com"}),
		i.signIn(testEmail, testPassword),
		i.refresh(session.RefreshToken),
		i.send("GET", "/presence/online", session.AccessToken, nil),
		i.send("POST", "/spots", session.AccessToken, newBatch(i.newSpot("K1ABC"))),
	} {
		reply.requireError(503, api.ErrorCodeServiceUnavailable)
	}
	i.send("GET", "/healthz", "", nil).requireStatus(204)
}

// requireRecovery exercises requests, both job queues and live updates.
func (i *instance) requireRecovery() {
	i.t.Helper()
	i.waitUntil("the server is ready", func() bool { return i.send("GET", "/readyz", "", nil).status == 204 })
	accessToken := i.createAccount("bob@example.com").AccessToken
	client := i.openLive(accessToken, "K1ABC")
	i.uploadBatch(accessToken, newBatch(i.newSpot("K1ABC")))
	assert.Len(i.t, readMessage[api.HeardMessage](client).Reports, 1)
	i.waitForBatches(1)
}

func TestServerRecoversFromAPostgresOutage(t *testing.T) {
	env := newEnvironment(t)
	proxy := env.startPostgresProxy()
	server := env.startInstance()
	session := server.createAccount(testEmail)

	proxy.setMode(proxyRefuse)
	server.requireOutage(session)

	proxy.setMode(proxyForward)
	server.requireRecovery()
}

func TestUnresponsivePostgresEndsInARequestTimeout(t *testing.T) {
	env := newEnvironment(t)
	proxy := env.startPostgresProxy()
	env.cfg.RequestTimeout = 200 * time.Millisecond
	server := env.startInstance()

	proxy.setMode(proxyStall)

	server.signIn(testEmail, testPassword).requireError(503, api.ErrorCodeServiceUnavailable)
}

func TestServerRecoversFromARedisOutage(t *testing.T) {
	env := newEnvironment(t)
	redis := env.startPrivateRedis()
	server := env.startInstance()
	session := server.createAccount(testEmail)
	client := server.openLive(session.AccessToken, "K1ABC")

	redis.kill()
	server.requireOutage(session)

	redis.start()
	assert.Equal(t, 1013, client.readCloseCode(), "a client that may have missed events must reconnect")
	server.requireRecovery()
}

func TestBatchSurvivesARedisRestartWithoutPersistence(t *testing.T) {
	env := newEnvironment(t)
	redis := env.startPrivateRedis()
	server := env.startInstance()
	server.uploadRefusedBatch(dev.CollectorFail)

	redis.kill()
	env.restoreCollector(env.cfg.PSKReporter.RetryDelay)
	redis.start()

	assert.Equal(t, "K1ABC", env.waitForBatches(1)[0].Spots[0].Call)
}
