// Package pskreporter encodes and submits reception reports in PSK Reporter's IPFIX format (RFC 7011).
package pskreporter

import (
	"encoding/binary"
	"time"

	"faintwave.app/server/internal/api"
)

const (
	ipfixVersion         = 10
	messageHeaderBytes   = 16
	setHeaderBytes       = 4
	templateSetID        = 2
	optionsTemplateSetID = 3
	receiverTemplateID   = 0x9992
	senderTemplateID     = 0x9993

	enterpriseNumber = 30351
	enterpriseBit    = 0x8000
	variableLength   = 0xFFFF

	informationSourceAutomatic = 1
)

type field struct {
	id, length uint16
}

var receiverFields = []field{
	{enterpriseBit | 2, variableLength}, // receiverCallsign
	{enterpriseBit | 4, variableLength}, // receiverLocator
	{enterpriseBit | 8, variableLength}, // decoderSoftware
}

var senderFields = []field{
	{enterpriseBit | 1, variableLength},  // senderCallsign
	{enterpriseBit | 5, 4},               // frequency
	{enterpriseBit | 6, 1},               // sNR
	{enterpriseBit | 10, variableLength}, // mode
	{enterpriseBit | 3, variableLength},  // senderLocator
	{enterpriseBit | 11, 1},              // informationSource
	{150, 4},                             // flowStartSeconds
}

// Spot is a validated reception of one sender. Grid is empty when it is unknown.
type Spot struct {
	Call        string       `json:"call"`
	Grid        string       `json:"grid"`
	SnrDB       int          `json:"snrDb"`
	RadioFreqHz int64        `json:"radioFreqHz"`
	Mode        api.SpotMode `json:"mode"`
	Time        time.Time    `json:"time"`
}

// Message holds the spots of one receiver. 500 spots encode to less than PSK Reporter's TCP limit of 25,000 bytes.
type Message struct {
	ExportTime time.Time
	// SequenceNumber is the count of spots that this observation domain sent before, modulo 2^32.
	SequenceNumber uint32
	ObservationID  uint32
	ReceiverCall   string
	ReceiverGrid   string
	Software       string
	Spots          []Spot
}

// Encode returns the IPFIX message, templates included.
func (m Message) Encode() []byte {
	const scopeFieldCount = 1
	receiverTemplate := appendUint16s(nil, receiverTemplateID, uint16(len(receiverFields)), scopeFieldCount)
	senderTemplate := appendUint16s(nil, senderTemplateID, uint16(len(senderFields)))

	sets := appendSet(nil, optionsTemplateSetID, appendFields(receiverTemplate, receiverFields))
	sets = appendSet(sets, templateSetID, appendFields(senderTemplate, senderFields))
	sets = appendSet(sets, receiverTemplateID, appendStrings(nil, m.ReceiverCall, m.ReceiverGrid, m.Software))
	sets = appendSet(sets, senderTemplateID, encodeSpots(m.Spots))

	data := appendUint16s(nil, ipfixVersion, uint16(messageHeaderBytes+len(sets)))
	data = binary.BigEndian.AppendUint32(data, uint32(m.ExportTime.Unix()))
	data = binary.BigEndian.AppendUint32(data, m.SequenceNumber)
	data = binary.BigEndian.AppendUint32(data, m.ObservationID)
	return append(data, sets...)
}

// encodeSpots writes the values in the order of senderFields.
func encodeSpots(spots []Spot) []byte {
	var data []byte
	for _, spot := range spots {
		data = appendStrings(data, spot.Call)
		data = binary.BigEndian.AppendUint32(data, uint32(spot.RadioFreqHz))
		data = append(data, byte(int8(spot.SnrDB)))
		data = appendStrings(data, string(spot.Mode), spot.Grid)
		data = append(data, informationSourceAutomatic)
		data = binary.BigEndian.AppendUint32(data, uint32(spot.Time.Unix()))
	}
	return data
}

// appendSet pads body to a multiple of 4 bytes; the set's length includes its header and padding.
func appendSet(data []byte, setID uint16, body []byte) []byte {
	padding := make([]byte, (4-len(body)%4)%4)
	data = appendUint16s(data, setID, uint16(setHeaderBytes+len(body)+len(padding)))
	return append(append(data, body...), padding...)
}

func appendFields(data []byte, fields []field) []byte {
	for _, f := range fields {
		data = appendUint16s(data, f.id, f.length)
		if f.id&enterpriseBit != 0 {
			data = binary.BigEndian.AppendUint32(data, enterpriseNumber)
		}
	}
	return data
}

// appendStrings requires each value to be at most 254 bytes long.
func appendStrings(data []byte, values ...string) []byte {
	for _, value := range values {
		data = append(append(data, byte(len(value))), value...)
	}
	return data
}

func appendUint16s(data []byte, values ...uint16) []byte {
	for _, value := range values {
		data = binary.BigEndian.AppendUint16(data, value)
	}
	return data
}
