package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/config"
)

func (i *instance) verifyReceipt(store string, isLegacyOwner bool) response {
	receipt := i.send("POST", "/dev/receipts", "", object{"store": store, "isLegacyOwner": isLegacyOwner}).requireStatus(200)
	return i.send("POST", "/receipts/legacy", "", receipt.body)
}

func TestReceiptIsAnsweredWithoutAnAccount(t *testing.T) {
	server := startServer(t)

	for _, store := range []string{"apple", "google"} {
		legacy := decodeBody[api.LegacyReceiptResult](server.verifyReceipt(store, true), 200)
		recent := decodeBody[api.LegacyReceiptResult](server.verifyReceipt(store, false), 200)

		assert.True(t, legacy.IsLegacyOwner, store)
		assert.NotEmpty(t, legacy.ReceiptID, store)
		assert.Equal(t, api.LegacyReceiptResult{IsLegacyOwner: false}, recent, store)
	}
}

func TestReceiptOfAnUnconfiguredStoreIsAnError(t *testing.T) {
	env := newEnvironment(t)
	env.cfg.Legacy = config.Legacy{}
	server := env.startInstance()

	for _, store := range []string{"apple", "google"} {
		server.verifyReceipt(store, true).requireError(503, api.ErrorCodeReceiptCheckUnavailable)
	}
}
