package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"faintwave.app/server/internal/api"
)

func TestLiveStartsWithSnapshots(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "PA3XYZ", "JO22")
	server.uploadBatch(accessToken, newBatch(server.newSpot("K1ABC")))

	client := server.dialLive(api.LiveSubscription{AccessToken: accessToken, Call: "k1abc"})

	assert.Equal(t, api.OnlineMessage{
		Type:         api.OnlineMessageTypeOnlineSnapshot,
		Peers:        []api.PresencePeer{{Call: "PA3XYZ", Grid: "JO22", LastSeen: server.clock.now()}},
		RemovedCalls: []string{},
		TotalCount:   1,
	}, readMessage[api.OnlineMessage](client))
	assert.Equal(t, api.HeardMessage{
		Type:    api.HeardMessageTypeHeardSnapshot,
		Reports: []api.HeardReport{{ReceiverCall: "PA3XYZ", ReceiverGrid: "JO22", SnrDB: -12, Time: server.clock.now()}},
	}, readMessage[api.HeardMessage](client))
}

func TestPresenceChangesReachAnotherInstance(t *testing.T) {
	first := startServer(t)
	second := first.startInstance()
	accessToken := first.createAccount(testEmail).AccessToken
	client := second.openLive(accessToken, "K1ABC")

	first.updatePresence(accessToken, "PA3XYZ", "JO22")
	added := readMessage[api.OnlineMessage](client)
	first.send("DELETE", "/presence", accessToken, nil).requireStatus(204)
	removed := readMessage[api.OnlineMessage](client)

	assert.Equal(t, []api.PresencePeer{{Call: "PA3XYZ", Grid: "JO22", LastSeen: first.clock.now()}}, added.Peers)
	assert.Equal(t, api.OnlineMessage{Type: api.OnlineMessageTypeOnlineDelta, Peers: []api.PresencePeer{}, RemovedCalls: []string{"PA3XYZ"}}, removed)
}

func TestReportsOfTheSubscribedCallReachAnotherInstance(t *testing.T) {
	first := startServer(t)
	second := first.startInstance()
	accessToken := first.createAccount(testEmail).AccessToken
	client := second.openLive(accessToken, "K1ABC")

	first.uploadBatch(accessToken, newBatch(setProperty(first.newSpot("G4AAA"), "snrDb", 5), first.newSpot("K1ABC")))

	assert.Equal(t, api.HeardMessage{
		Type:    api.HeardMessageTypeHeardDelta,
		Reports: []api.HeardReport{{ReceiverCall: "PA3XYZ", ReceiverGrid: "JO22", SnrDB: -12, Time: first.clock.now()}},
	}, readMessage[api.HeardMessage](client))
}

func TestLiveRemovesAnExpiredPeer(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "PA3XYZ", "JO22")
	client := server.openLive(accessToken, "K1ABC")

	server.clock.advance(3 * time.Minute)

	assert.Equal(t, []string{"PA3XYZ"}, readMessage[api.OnlineMessage](client).RemovedCalls)
}

func TestLiveSendsAnEmptyDeltaAsKeepalive(t *testing.T) {
	server := startServer(t)
	client := server.openLive(server.createAccount(testEmail).AccessToken, "K1ABC")

	server.clock.advance(30 * time.Second)

	assert.Equal(t, api.OnlineMessageTypeOnlineDelta, readMessage[api.OnlineMessage](client).Type)
}

func TestLiveRejectsAnInvalidSubscription(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken

	assert.Equal(t, 4401, server.dialLive(object{"accessToken": accessToken + "A", "call": "K1ABC"}).readCloseCode())
	assert.Equal(t, 4400, server.dialLive(object{"accessToken": accessToken, "call": "ABCDE"}).readCloseCode())
	assert.Equal(t, 4400, server.dialLive("text").readCloseCode())
	server.send("GET", "/live", "", nil).requireError(400, api.ErrorCodeInvalidRequest)
}

func TestLiveClosesWhenTheTokenExpires(t *testing.T) {
	server := startServer(t)
	client := server.openLive(server.createAccount(testEmail).AccessToken, "K1ABC")

	server.clock.advance(15 * time.Minute)

	assert.Equal(t, 4401, client.readCloseCode())
}

func TestLiveClosesOnEveryInstanceWhenTheSessionEnds(t *testing.T) {
	tests := map[string]func(server *instance, session api.Session){
		"sign-out": func(server *instance, session api.Session) {
			server.send("POST", "/auth/sign-out", "", object{"refreshToken": session.RefreshToken}).requireStatus(204)
		},
		"password reset": func(server *instance, _ api.Session) {
			code := server.requestMail("/auth/forgot-password", testEmail).Code
			server.sendCode("/auth/reset-password", code, "new password").requireStatus(200)
		},
		"account deletion": func(server *instance, session api.Session) {
			server.send("POST", "/account/delete", session.AccessToken, object{"password": testPassword}).requireStatus(204)
		},
	}
	for name, endSession := range tests {
		t.Run(name, func(t *testing.T) {
			first := startServer(t)
			session := first.createAccount(testEmail)
			client := first.startInstance().openLive(session.AccessToken, "K1ABC")

			endSession(first, session)

			assert.Equal(t, 4401, client.readCloseCode())
		})
	}
}

func TestLiveLimitsConnectionsPerAccount(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	for range 8 {
		server.openLive(accessToken, "K1ABC")
	}

	assert.Equal(t, 1013, server.dialLive(api.LiveSubscription{AccessToken: accessToken, Call: "K1ABC"}).readCloseCode())
}

func TestShutdownClosesLiveConnections(t *testing.T) {
	server := startServer(t)
	client := server.openLive(server.createAccount(testEmail).AccessToken, "K1ABC")

	server.stop()

	assert.Equal(t, 1001, client.readCloseCode())
}
