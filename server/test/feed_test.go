package test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	mqtt "github.com/eclipse/paho.mqtt.golang"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
)

// startBroker starts a private Mosquitto, which without a configuration file listens on loopback only.
func (e *environment) startBroker() *process {
	broker := e.startProcess("mosquitto", "-p")
	e.cfg.PSKReporter.FeedURL = "mqtt://" + broker.address
	return broker
}

func (e *environment) publishReport(senderCall, receiverCall string) {
	client := mqtt.NewClient(mqtt.NewClientOptions().AddBroker(e.cfg.PSKReporter.FeedURL))
	connection := client.Connect()
	connection.Wait()
	require.NoError(e.t, connection.Error())
	defer client.Disconnect(0)

	topic := fmt.Sprintf("pskr/filter/v2/20m/FT8/%s/%s/FN42/JO22/291/263", strings.ReplaceAll(senderCall, "/", "."), receiverCall)
	payload := fmt.Sprintf(`{"sq":1,"f":14075500,"md":"FT8","rp":-7,"t":%d,"sc":%q,"sl":"FN42","rc":%q,"rl":"JO22AB12","b":"20m"}`,
		e.clock.now().Unix(), senderCall, receiverCall)
	publication := client.Publish(topic, 1, false, payload)
	publication.Wait()
	require.NoError(e.t, publication.Error())
}

// publishUntilStored repeats a report until the feed has subscribed to senderCall.
func (e *environment) publishUntilStored(senderCall, receiverCall string) {
	e.waitUntil("the report is stored", func() bool {
		e.publishReport(senderCall, receiverCall)
		return e.countReports(receiverCall) > 0
	})
}

func (e *environment) countReports(receiverCall string) int {
	return e.countRows("heard_reports WHERE receiver_call = ?", receiverCall)
}

func TestFeedAddsReportsOfOnlineCallsignsOnly(t *testing.T) {
	env := newEnvironment(t)
	env.startBroker()
	server := env.startInstance()
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "K1ABC/P", "FN42")
	env.publishUntilStored("K1ABC/P", "PA3XYZ")

	env.publishReport("G4AAA", "DL1ABC")
	env.publishReport("K1ABC/P", "HERMES-LITE")
	env.publishUntilStored("K1ABC/P", "SM5AAA")

	assert.Equal(t, []api.HeardReport{
		{ReceiverCall: "PA3XYZ", ReceiverGrid: "JO22ab", SnrDB: -7, Time: env.clock.now()},
		{ReceiverCall: "SM5AAA", ReceiverGrid: "JO22ab", SnrDB: -7, Time: env.clock.now()},
	}, server.listHeard(accessToken, "K1ABC/P"))
	assert.Empty(t, server.listHeard(accessToken, "G4AAA"))
}

func TestFeedUnsubscribesFromAnOfflineCallsign(t *testing.T) {
	env := newEnvironment(t)
	env.startBroker()
	server := env.startInstance()
	accessToken := server.createAccount(testEmail).AccessToken
	server.updatePresence(accessToken, "K1ABC", "FN42")
	env.publishUntilStored("K1ABC", "PA3XYZ")
	env.clock.advance(3 * time.Minute)
	server.updatePresence(server.createAccount("bob@example.com").AccessToken, "G4AAA", "IO91")
	env.publishUntilStored("G4AAA", "PA3AAA")

	env.publishReport("K1ABC", "DL1ABC")
	env.publishUntilStored("G4AAA", "SM5AAA")

	assert.Zero(t, env.countReports("DL1ABC"))
}

func TestFeedResubscribesAfterABrokerRestart(t *testing.T) {
	env := newEnvironment(t)
	broker := env.startBroker()
	server := env.startInstance()
	server.updatePresence(server.createAccount(testEmail).AccessToken, "K1ABC", "FN42")
	env.publishUntilStored("K1ABC", "PA3XYZ")

	broker.kill()
	broker.start()

	env.publishUntilStored("K1ABC", "DL1ABC")
}

func TestOneInstanceHoldsTheFeedAndAnotherTakesOver(t *testing.T) {
	env := newEnvironment(t)
	env.startBroker()
	first := env.startInstance()
	first.updatePresence(first.createAccount(testEmail).AccessToken, "K1ABC", "FN42")
	env.publishUntilStored("K1ABC", "PA3XYZ")
	second := env.startInstance()
	second.updatePresence(second.createAccount("bob@example.com").AccessToken, "G4AAA", "IO91")
	env.publishUntilStored("G4AAA", "PA3AAA")

	env.publishReport("K1ABC", "DL1ABC")
	env.waitUntil("the report is stored", func() bool { return env.countReports("DL1ABC") > 0 })
	first.stop()
	env.publishUntilStored("K1ABC", "SM5AAA")

	assert.Equal(t, 1, env.countReports("DL1ABC"))
}
