package feed

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"faintwave.app/server/internal/heard"
)

const examplePayload = `{"sq":1,"f":14075500,"md":"FT8","rp":-12,"t":1735732828,"t_tx":1735732815,"sc":"K1ABC","sl":"FN42","rc":"PA3XYZ","rl":"JO22ab12","sa":291,"ra":263,"b":"20m"}`

var exampleTime = time.Date(2025, 1, 1, 12, 0, 15, 0, time.UTC)

func TestParseReportUsesTheTransmissionStart(t *testing.T) {
	actual, ok := parseReport([]byte(examplePayload), exampleTime)

	assert.True(t, ok)
	assert.Equal(t, heard.Report{SenderCall: "K1ABC", ReceiverCall: "PA3XYZ", ReceiverGrid: "JO22ab", SnrDB: -12, HeardAt: exampleTime}, actual)
}

func TestParseReportRejectsIncompleteMessages(t *testing.T) {
	replacements := map[string]string{`"rp":-12,`: "", "-12": "-900", "PA3XYZ": "HERMES-LITE", "JO22ab12": "JO", "1735732815": "1735742815", "}": ""}

	for original, replacement := range replacements {
		_, ok := parseReport([]byte(strings.Replace(examplePayload, original, replacement, 1)), exampleTime)

		assert.False(t, ok, "%q replaced by %q", original, replacement)
	}
}
