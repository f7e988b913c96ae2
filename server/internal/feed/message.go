package feed

import (
	"cmp"
	"encoding/json"
	"strings"
	"time"

	"faintwave.app/server/internal/heard"
	"faintwave.app/server/internal/radio"
)

type feedMessage struct {
	SenderCall      string `json:"sc"`
	ReceiverCall    string `json:"rc"`
	ReceiverLocator string `json:"rl"`
	SnrDB           *int   `json:"rp"`
	ReportedUnixSec int64  `json:"t"`
	TxStartUnixSec  int64  `json:"t_tx"`
}

// formatTopic matches every report of a sender. The levels are band, mode, sender, receiver and so on;
// a slash in a callsign is a dot in the topic.
func formatTopic(senderCall string) string {
	return "pskr/filter/v2/+/+/" + strings.ReplaceAll(senderCall, "/", ".") + "/#"
}

// parseReport reports false for a message that lacks a valid callsign, locator or SNR, or is dated in the future.
func parseReport(payload []byte, now time.Time) (heard.Report, bool) {
	var message feedMessage
	if err := json.Unmarshal(payload, &message); err != nil || message.SnrDB == nil {
		return heard.Report{}, false
	}
	senderCall, isSenderValid := radio.ParseCallsign(message.SenderCall)
	receiverCall, isReceiverValid := radio.ParseCallsign(message.ReceiverCall)
	// The feed's locators have up to 10 characters.
	grid := message.ReceiverLocator[:min(len(message.ReceiverLocator), 6)]
	heardAt := time.Unix(cmp.Or(message.TxStartUnixSec, message.ReportedUnixSec), 0).UTC()
	if !isSenderValid || !isReceiverValid || !radio.IsGrid(grid) || !radio.IsPlausibleSnr(*message.SnrDB) || heardAt.After(now.Add(radio.MaxClockSkew)) {
		return heard.Report{}, false
	}
	return heard.Report{
		SenderCall:   senderCall,
		ReceiverCall: receiverCall,
		ReceiverGrid: radio.FormatGrid(grid),
		SnrDB:        *message.SnrDB,
		HeardAt:      heardAt,
	}, true
}
