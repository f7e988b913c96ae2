package test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
)

func TestContractIsValid(t *testing.T) {
	contract, err := loadContract()
	require.NoError(t, err)

	assert.NoError(t, contract.Validate(t.Context()))
}

func TestEveryOperationRejectsAMalformedBody(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	contract, err := loadContract()
	require.NoError(t, err)

	for path, pathItem := range contract.Paths.Map() {
		if pathItem.Post == nil {
			continue
		}
		for _, body := range []string{"", "{", "[]", "null", "{}", "\xff\xfe"} {
			server.send("POST", path, accessToken, []byte(body)).requireError(400, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestInvalidPropertyIsNamed(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	spot := server.newSpot("K1ABC")
	tests := []struct {
		path          string
		body          object
		expectedField string
	}{
		{"/auth/register", object{"email": "no-at-sign"}, "email"},
		{"/auth/register", object{"email": "a@example.com\r\nBcc: b@example.com"}, "email"},
		{"/auth/forgot-password", object{"email": "<a@example.com>"}, "email"},
		{"/auth/sign-in", object{"email": "a\x00@example.com", "password": testPassword}, "email"},
		{"/auth/sign-in", object{"email": testEmail, "password": 5}, "password"},
		{"/auth/verify", object{"email": testEmail, "code": "12345", "password": testPassword}, "code"},
		{"/auth/verify", object{"email": testEmail, "code": "123456", "password": "short"}, "password"},
		{"/auth/reset-password", object{"email": testEmail, "code": "123456", "password": strings.Repeat("x", 129)}, "password"},
		{"/presence", object{"call": "K1ABC", "grid": "ZZ99"}, "grid"},
		{"/presence", object{"call": "K1ABC", "Grid": "FN42"}, "grid"},
		{"/presence", object{"call": "K1ABC/#", "grid": "FN42"}, "call"},
		{"/presence", object{"call": "ABCDE", "grid": "FN42"}, "call"},
		{"/spots", setProperty(newBatch(spot), "receiverCall", "12345"), "receiverCall"},
		{"/spots", setProperty(newBatch(spot), "receiverGrid", "JO"), "receiverGrid"},
		{"/spots", setProperty(newBatch(spot), "appVersion", ""), "appVersion"},
		{"/spots", setProperty(newBatch(spot), "batchId", uuid.Nil), "batchId"},
		{"/spots", setProperty(newBatch(spot), "batchId", "batch-1"), "batchId"},
		{"/spots", setProperty(newBatch(spot), "spots", []any{}), "spots"},
		{"/receipts/legacy", object{"store": "other", "signedData": "x"}, "store"},
		{"/receipts/legacy", object{"store": "google", "signedData": "0|1|app.faintwave|1|user|1"}, "signature"},
	}

	for _, test := range tests {
		actual := server.send("POST", test.path, accessToken, test.body).requireError(400, api.ErrorCodeInvalidRequest)

		assert.Equal(t, &test.expectedField, actual.Field, "%s %v", test.path, test.body)
	}
	assert.Equal(t, "call", *server.send("GET", "/heard", accessToken, nil).requireError(400, api.ErrorCodeInvalidRequest).Field)
}

func TestKeyInAnotherLetterCaseCannotReplaceAValidatedValue(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken

	server.send("POST", "/presence", accessToken, []byte(`{"call":"K1ABC","grid":"FN42","GRID":"<b>x</b>"}`)).requireStatus(204)

	assert.Equal(t, "FN42", server.listOnline(accessToken).Peers[0].Grid)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	server := startServer(t)
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.url, "http://"))
	require.NoError(t, err)
	defer func() { assert.NoError(t, conn.Close()) }()

	// The server closes without reading the body, so writing it could fail before the reply is read.
	_, err = fmt.Fprintf(conn, "POST /spots HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n\r\n", 256*1024+1)
	require.NoError(t, err)
	reply, err := http.ReadResponse(bufio.NewReader(conn), nil)
	require.NoError(t, err)
	defer func() { assert.NoError(t, reply.Body.Close()) }()

	readResponse(t, httptest.NewRequestWithContext(t.Context(), "POST", "/spots", nil), reply).requireError(413, api.ErrorCodePayloadTooLarge)
}

func TestUnknownEndpointUsesTheErrorFormat(t *testing.T) {
	server := startServer(t)

	server.send("GET", "/unknown", "", nil).requireError(404, api.ErrorCodeNotFound)
	server.send("PUT", "/spots", "", nil).requireError(405, api.ErrorCodeNotFound)
}

func TestAddressLimitIsSharedByInstancesAndExemptsProbes(t *testing.T) {
	env := newEnvironment(t)
	env.cfg.RequestsPerMinute = 2
	first, second := env.startInstance(), env.startInstance()
	first.send("GET", "/account", "", nil).requireStatus(401)
	second.send("GET", "/account", "", nil).requireStatus(401)

	first.send("GET", "/account", "", nil, "X-Forwarded-For", "192.0.2.1").requireError(429, api.ErrorCodeRateLimited)

	first.send("GET", "/healthz", "", nil).requireStatus(204)
	first.send("GET", "/readyz", "", nil).requireStatus(204)
	env.clock.advance(time.Minute)
	first.send("GET", "/account", "", nil).requireStatus(401)
}

func TestTrustedProxyIdentifiesTheClient(t *testing.T) {
	env := newEnvironment(t)
	env.cfg.AuthRequestsPerMinute = 1
	env.cfg.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	server := env.startInstance()
	requests := []struct {
		forwardedFor   string
		expectedStatus int
	}{
		{"192.0.2.1", 400},
		{"192.0.2.2", 400},
		{"192.0.2.3, 192.0.2.1", 429},
		{"192.0.2.2, 127.0.0.5", 429},
		{"2001:db8::1", 400},
		{"2001:db8::2", 429},
	}

	for _, request := range requests {
		actual := server.send("POST", "/auth/sign-in", "", nil, "X-Forwarded-For", request.forwardedFor)

		assert.Equal(t, request.expectedStatus, actual.status, request.forwardedFor)
	}
}

func TestCORSHeadersAreSentToAllowedOriginsOnly(t *testing.T) {
	server := startServer(t)
	const origin = "app://faintwave"

	preflight := server.send("OPTIONS", "/presence", "", nil, "Origin", origin, "Access-Control-Request-Method", "DELETE")
	failure := server.send("GET", "/account", "", nil, "Origin", origin)
	foreign := server.send("GET", "/account", "", nil, "Origin", "https://example.com")

	assert.Equal(t, origin, preflight.header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, preflight.header.Get("Access-Control-Allow-Headers"), "Authorization")
	assert.Equal(t, origin, failure.header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Retry-After", failure.header.Get("Access-Control-Expose-Headers"))
	assert.Empty(t, foreign.header.Get("Access-Control-Allow-Origin"))
}

func TestDevDependenciesAllowLoopbackOrigins(t *testing.T) {
	server := startServer(t)

	for _, origin := range []string{"http://localhost:5173", "http://127.0.0.1:4173", "http://[::1]:5173"} {
		assert.Equal(t, origin, server.send("GET", "/healthz", "", nil, "Origin", origin).header.Get("Access-Control-Allow-Origin"))
	}
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	lock := server.db.Begin()
	require.NoError(t, lock.Exec("LOCK TABLE accounts IN EXCLUSIVE MODE").Error)
	status := make(chan int, 1)
	go func() { status <- server.send("POST", "/spots", accessToken, newBatch(server.newSpot("K1ABC"))).status }()
	server.waitUntil("the request waits for the lock", func() bool {
		var count int64
		return lock.Table("pg_locks").Where("NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))").Count(&count).Error == nil && count > 0
	})

	go server.stop()
	server.waitUntil("the listener is closed", func() bool { return !isListening(t, strings.TrimPrefix(server.url, "http://")) })
	require.NoError(t, lock.Rollback().Error)

	assert.Equal(t, 202, <-status)
}
