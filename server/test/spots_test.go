package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/dev"
	"faintwave.app/server/internal/pskreporter"
	"faintwave.app/server/internal/storage"
)

func (e *environment) newSpots(count int) []any {
	spots := make([]any, count)
	for index := range spots {
		spots[index] = e.newSpot(fmt.Sprintf("K%dABC", index))
	}
	return spots
}

func TestBatchArrivesAsIPFIX(t *testing.T) {
	server := startServer(t)
	spotWithoutGrid := setProperty(setProperty(server.newSpot("g4aaa"), "grid", nil), "mode", "FT4")

	result := server.uploadBatch(server.createAccount(testEmail).AccessToken, newBatch(server.newSpot("K1ABC"), spotWithoutGrid))

	assert.Equal(t, api.SpotBatchResult{AcceptedCount: 2}, result)
	actual := server.waitForBatches(1)[0]
	assert.Equal(t, dev.Batch{
		ReceiverCall:  "PA3XYZ",
		ReceiverGrid:  "JO22",
		Software:      "Faintwave 1.0.0",
		ObservationID: actual.ObservationID,
		Spots: []pskreporter.Spot{
			{Call: "K1ABC", Grid: "FN42", SnrDB: -12, RadioFreqHz: 14075500, Mode: "FT8", Time: server.clock.now()},
			{Call: "G4AAA", SnrDB: -12, RadioFreqHz: 14075500, Mode: "FT4", Time: server.clock.now()},
		},
	}, actual)
}

func TestBatchHoldsAtMost500Spots(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken

	server.send("POST", "/spots", accessToken, newBatch(server.newSpots(501)...)).requireError(400, api.ErrorCodeInvalidRequest)
	server.uploadBatch(accessToken, newBatch(server.newSpots(500)...))

	assert.Len(t, server.waitForBatches(1)[0].Spots, 500)
}

func TestInvalidSpotsAreCountedAndDoNotRejectTheBatch(t *testing.T) {
	server := startServer(t)
	invalidValues := map[string][]any{
		"call":        {"<...>", "RR73", "PA3XYZ", "", 7, nil},
		"grid":        {"RR73", "ZZ99", "FN4"},
		"snrDb":       {-51, 100, 1.5, "loud", nil},
		"radioFreqHz": {1500, -14075500, 11_000_000, 10_368_200_000, nil},
		"mode":        {"CW", nil},
		"time":        {server.clock.now().Add(-51 * time.Minute), server.clock.now().Add(2 * time.Minute), "yesterday", nil},
	}
	spots := []any{server.newSpot("K1ABC"), nil, "text", object{}}
	for name, values := range invalidValues {
		for _, value := range values {
			spots = append(spots, setProperty(server.newSpot("G4AAA"), name, value))
		}
	}

	result := server.uploadBatch(server.createAccount(testEmail).AccessToken, newBatch(spots...))

	assert.Equal(t, api.SpotBatchResult{AcceptedCount: 1, RejectedCount: len(spots) - 1}, result)
	assert.Len(t, server.waitForBatches(1)[0].Spots, 1)
}

func TestSecondBatchWithinFiveMinutesIsRefusedByEveryInstance(t *testing.T) {
	first := startServer(t)
	second := first.startInstance()
	accessToken := first.createAccount(testEmail).AccessToken
	first.uploadBatch(accessToken, newBatch(first.newSpot("K1ABC")))
	first.clock.advance(100 * time.Second)
	batch := newBatch(first.newSpot("G4AAA"))

	refusal := second.send("POST", "/spots", accessToken, batch)

	assert.Equal(t, 200, *refusal.requireError(429, api.ErrorCodeRateLimited).RetryAfterSec)
	assert.Equal(t, "200", refusal.header.Get("Retry-After"))
	first.clock.advance(200 * time.Second)
	assert.Equal(t, api.SpotBatchResult{AcceptedCount: 1}, second.uploadBatch(accessToken, batch))
}

func TestOneOfConcurrentBatchesIsAccepted(t *testing.T) {
	first := startServer(t)
	instances := []*instance{first, first.startInstance()}
	accessToken := first.createAccount(testEmail).AccessToken

	actual := sendConcurrently(12, func(index int) response {
		return instances[index%2].send("POST", "/spots", accessToken, newBatch(first.newSpot(fmt.Sprintf("K%dABC", index))))
	})

	assert.Equal(t, map[int]int{202: 1, 429: 11}, actual)
	first.waitForBatches(1)
}

func TestConcurrentRetriesAreStoredOnce(t *testing.T) {
	first := startServer(t)
	instances := []*instance{first, first.startInstance()}
	accessToken := first.createAccount(testEmail).AccessToken
	batch := newBatch(first.newSpot("K1ABC"))

	actual := sendConcurrently(12, func(index int) response { return instances[index%2].send("POST", "/spots", accessToken, batch) })

	assert.Equal(t, map[int]int{202: 12}, actual)
	assert.Equal(t, 1, first.countRows("heard_reports"))
	first.waitForBatches(1)
}

func TestLateRetryReturnsTheFirstResultAndUsesNoInterval(t *testing.T) {
	server := startServer(t)
	batch := newBatch(server.newSpot("K1ABC"), "invalid")
	server.uploadBatch(server.createAccount(testEmail).AccessToken, batch)
	server.clock.advance(2 * time.Hour)
	accessToken := server.createAccessToken(testEmail)

	actual := server.uploadBatch(accessToken, batch)

	assert.Equal(t, api.SpotBatchResult{AcceptedCount: 1, RejectedCount: 1, IsDuplicate: true}, actual)
	server.uploadBatch(accessToken, newBatch(server.newSpot("G4AAA")))
}

func TestReceiverKeepsItsExporterStateAcrossBatches(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.uploadBatch(accessToken, newBatch(server.newSpots(2)...))
	server.waitForBatches(1)
	server.clock.advance(5 * time.Minute)

	server.uploadBatch(accessToken, newBatch(server.newSpots(3)...))

	batches := server.waitForBatches(2)
	assert.Equal(t, batches[0].ObservationID, batches[1].ObservationID)
	assert.EqualValues(t, 2, batches[1].SequenceNumber)
	assert.Len(t, batches[1].Spots, 1)
	assert.Equal(t, "K2ABC", batches[1].Spots[0].Call)
}

func TestReceiversHaveSeparateExporters(t *testing.T) {
	server := startServer(t)

	server.uploadBatch(server.createAccount(testEmail).AccessToken, newBatch(server.newSpot("K1ABC")))
	server.uploadBatch(server.createAccount("bob@example.com").AccessToken, setProperty(newBatch(server.newSpot("K1ABC")), "receiverCall", "DL1ABC"))

	batches := server.waitForBatches(2)
	assert.NotEqual(t, batches[0].ObservationID, batches[1].ObservationID)
	assert.Zero(t, batches[1].SequenceNumber)
}

// uploadRefusedBatch uploads one spot and waits until the collector has failed or stalled its job.
func (i *instance) uploadRefusedBatch(mode dev.CollectorMode) {
	i.Collector.SetMode(mode)
	i.uploadBatch(i.createAccount(testEmail).AccessToken, newBatch(i.newSpot("K1ABC")))
	i.waitForRefusals(1)
}

func (e *environment) waitForRefusals(count int) {
	e.waitUntil("the collector refuses the batch", func() bool { return e.Collector.CountRefused() == count })
	e.waitUntil("the job ends", func() bool { return e.countJobs() == 0 })
}

func (e *environment) countJobs() int {
	redis, err := storage.OpenRedis(e.t.Context(), e.cfg.RedisURL, e.cfg.RedisPrefix)
	require.NoError(e.t, err)
	defer func() { assert.NoError(e.t, redis.Close()) }()
	queue, err := asynq.NewInspectorFromRedisClient(redis.Client).GetQueueInfo(redis.AddPrefix("forward"))
	require.NoError(e.t, err)
	return queue.Size
}

func (e *environment) restoreCollector(outageDuration time.Duration) {
	e.Collector.SetMode(dev.CollectorAccept)
	e.clock.advance(outageDuration)
}

func TestBatchIsRetriedAfterTheCollectorFailsOrStalls(t *testing.T) {
	for _, mode := range []dev.CollectorMode{dev.CollectorFail, dev.CollectorStall} {
		t.Run(string(mode), func(t *testing.T) {
			env := newEnvironment(t)
			env.cfg.PSKReporter.Timeout = 2 * time.Second
			env.startInstance().uploadRefusedBatch(mode)

			env.restoreCollector(env.cfg.PSKReporter.RetryDelay)

			assert.Zero(t, env.waitForBatches(1)[0].SequenceNumber)
		})
	}
}

// queueSecondBatch uploads spots five minutes after a refused batch, while the collector still fails.
func (i *instance) queueSecondBatch(spots ...any) {
	i.clock.advance(5 * time.Minute)
	i.waitForRefusals(2)
	i.uploadBatch(i.createAccessToken(testEmail), newBatch(spots...))
	i.waitForRefusals(3)
}

func TestBatchesThatWaitedDuringAnOutageShareOneMessage(t *testing.T) {
	server := startServer(t)
	server.uploadRefusedBatch(dev.CollectorFail)
	server.queueSecondBatch(server.newSpot("G4AAA"))

	server.restoreCollector(server.cfg.PSKReporter.RetryDelay)

	server.waitUntil("a message arrives", func() bool { return server.Collector.GetCollected("").BatchCount > 0 })
	assert.Len(t, server.Collector.GetCollected("").Batches[0].Spots, 2)
	server.waitForBatches(1)
}

func TestWaitingBatchesDoNotExceed500SpotsInOneMessage(t *testing.T) {
	server := startServer(t)
	server.uploadRefusedBatch(dev.CollectorFail)
	server.queueSecondBatch(server.newSpots(500)...)

	server.restoreCollector(server.cfg.PSKReporter.RetryDelay)

	server.waitUntil("a message arrives", func() bool { return server.Collector.GetCollected("").BatchCount > 0 })
	assert.Len(t, server.Collector.GetCollected("").Batches[0].Spots, 1)
}

func TestBatchSurvivesAServerRestart(t *testing.T) {
	server := startServer(t)
	server.uploadRefusedBatch(dev.CollectorFail)

	server.stop()
	server.restoreCollector(server.cfg.PSKReporter.RetryDelay)
	server.startInstance()

	assert.Equal(t, "K1ABC", server.waitForBatches(1)[0].Spots[0].Call)
}

func TestSpotsThatAgeDuringAnOutageAreDiscarded(t *testing.T) {
	server := startServer(t)
	server.uploadRefusedBatch(dev.CollectorFail)

	server.restoreCollector(51 * time.Minute)

	server.waitForBatches(0)
}

func TestBatchIsNotForwardedWithoutAnAddress(t *testing.T) {
	env := newEnvironment(t)
	env.cfg.PSKReporter.Address = ""
	server := env.startInstance()
	accessToken := server.createAccount(testEmail).AccessToken

	server.uploadBatch(accessToken, newBatch(server.newSpot("K1ABC")))

	server.waitForBatches(0)
	assert.Len(t, server.listHeard(accessToken, "K1ABC"), 1)
}

func TestBatchAndExporterAreDeletedAfterADay(t *testing.T) {
	server := startServer(t)
	server.uploadBatch(server.createAccount(testEmail).AccessToken, newBatch(server.newSpot("K1ABC")))
	server.waitForBatches(1)

	server.clock.advance(24 * time.Hour)

	server.waitUntil("the rows are deleted", func() bool { return server.countRows("spot_batches")+server.countRows("exporters") == 0 })
}
