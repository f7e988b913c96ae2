package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
)

func TestAccountHasOneNormalizedPresence(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "PA3XYZ", "JO22")
	server.clock.advance(time.Minute)

	server.updatePresence(accessToken, "ea8/pa3xyz", "il18AB")

	expected := api.PresencePeer{Call: "EA8/PA3XYZ", Grid: "IL18ab", LastSeen: server.clock.now()}
	assert.Equal(t, api.OnlinePeers{Peers: []api.PresencePeer{expected}, TotalCount: 1}, server.listOnline(accessToken))
}

func TestCallsignOfTwoAccountsIsListedOnce(t *testing.T) {
	server := startServer(t)
	server.updatePresence(server.createAccount("bob@example.com").AccessToken, "PA3XYZ", "JO21")
	accessToken := server.createAccount(testEmail).AccessToken
	server.clock.advance(time.Minute)

	server.updatePresence(accessToken, "PA3XYZ", "JO22")

	assert.Equal(t, []api.PresencePeer{{Call: "PA3XYZ", Grid: "JO22", LastSeen: server.clock.now()}}, server.listOnline(accessToken).Peers)
}

func TestOptingOutRemovesOnlyOwnPresence(t *testing.T) {
	server := startServer(t)
	server.updatePresence(server.createAccount("bob@example.com").AccessToken, "K1ABC", "FN42")
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "PA3XYZ", "JO22")

	server.send("DELETE", "/presence", accessToken, nil).requireStatus(204)

	assert.Equal(t, []api.PresencePeer{{Call: "K1ABC", Grid: "FN42", LastSeen: server.clock.now()}}, server.listOnline(accessToken).Peers)
	assert.Equal(t, 1, server.countRows("presence_peers"))
}

func TestPresenceExpiresAfterThreeMinutes(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "PA3XYZ", "JO22")
	server.clock.advance(3*time.Minute - time.Second)
	require.Len(t, server.listOnline(accessToken).Peers, 1)

	server.clock.advance(time.Second)

	assert.Empty(t, server.listOnline(accessToken).Peers)
	server.waitUntil("the row is deleted", func() bool { return server.countRows("presence_peers") == 0 })
}

func TestOnlineListIsBounded(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.execute("INSERT INTO accounts SELECT gen_random_uuid(), 'operator' || n, '', now() FROM generate_series(1, 1499) n")
	server.execute("INSERT INTO presence_peers SELECT id, 'K' || row_number() OVER () || 'A', 'FN42', ? FROM accounts", server.clock.now())

	online := server.listOnline(accessToken)

	assert.Len(t, online.Peers, 1000)
	assert.Equal(t, 1500, online.TotalCount)
}

func TestHeardListsEachReceiversLatestReport(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.uploadBatch(accessToken, newBatch(server.newSpot("K1ABC"), server.newSpot("G4AAA")))
	server.uploadBatch(server.createAccount("bob@example.com").AccessToken, setProperty(newBatch(server.newSpot("K1ABC")), "receiverCall", "DL1ABC"))
	firstTime := server.clock.now()
	server.clock.advance(5 * time.Minute)

	server.uploadBatch(accessToken, newBatch(setProperty(server.newSpot("K1ABC"), "snrDb", 3)))

	assert.Equal(t, []api.HeardReport{
		{ReceiverCall: "PA3XYZ", ReceiverGrid: "JO22", SnrDB: 3, Time: server.clock.now()},
		{ReceiverCall: "DL1ABC", ReceiverGrid: "JO22", SnrDB: -12, Time: firstTime},
	}, server.listHeard(accessToken, "k1abc"))
}

func TestHeardReportExpiresAfter15Minutes(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.uploadBatch(accessToken, newBatch(setProperty(server.newSpot("K1ABC"), "time", server.clock.now().Add(-14*time.Minute))))
	require.Len(t, server.listHeard(accessToken, "K1ABC"), 1)

	server.clock.advance(time.Minute)

	assert.Empty(t, server.listHeard(accessToken, "K1ABC"))
	server.waitUntil("the row is deleted", func() bool { return server.countRows("heard_reports") == 0 })
}

func TestHeardListIsBounded(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.execute("INSERT INTO heard_reports SELECT NULL, 'K1ABC', 'G' || n || 'A', 'IO91', 0, ? FROM generate_series(1, 700) n", server.clock.now())

	assert.Len(t, server.listHeard(accessToken, "K1ABC"), 500)
}
