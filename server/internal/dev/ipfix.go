package dev

import (
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"golang.org/x/crypto/cryptobyte"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/pskreporter"
)

// Field ids, with the enterprise bit where PSK Reporter defines the field.
const (
	enterpriseBit         = 0x8000
	fieldSenderCall       = enterpriseBit | 1
	fieldReceiverCall     = enterpriseBit | 2
	fieldSenderLocator    = enterpriseBit | 3
	fieldReceiverLocator  = enterpriseBit | 4
	fieldFrequency        = enterpriseBit | 5
	fieldSnr              = enterpriseBit | 6
	fieldDecoderSoftware  = enterpriseBit | 8
	fieldMode             = enterpriseBit | 10
	fieldFlowStartSeconds = 150
)

var errTruncated = errors.New("IPFIX message is truncated")

// Batch is one decoded IPFIX message.
type Batch struct {
	ReceiverCall   string             `json:"receiverCall"`
	ReceiverGrid   string             `json:"receiverGrid"`
	Software       string             `json:"software"`
	SequenceNumber uint32             `json:"sequenceNumber"`
	ObservationID  uint32             `json:"observationId"`
	Spots          []pskreporter.Spot `json:"spots"`
}

type fieldSpecifier struct {
	id, length uint16
}

// DecodeIPFIX decodes one message by the templates that it carries. It shares no code with the encoder.
func DecodeIPFIX(data []byte) (Batch, error) {
	var batch Batch
	var version, length uint16
	input := cryptobyte.String(data)
	if !input.ReadUint16(&version) || !input.ReadUint16(&length) || !input.Skip(4) ||
		!input.ReadUint32(&batch.SequenceNumber) || !input.ReadUint32(&batch.ObservationID) {
		return batch, errTruncated
	}
	if version != 10 || int(length) != len(data) {
		return batch, fmt.Errorf("header has version %d and length %d, expected 10 and %d", version, length, len(data))
	}

	templates := map[uint16][]fieldSpecifier{}
	for !input.Empty() {
		var setID, setLength uint16
		var body []byte
		if !input.ReadUint16(&setID) || !input.ReadUint16(&setLength) || !input.ReadBytes(&body, int(setLength)-4) {
			return batch, errTruncated
		}
		var err error
		if setID == 2 || setID == 3 {
			err = readTemplate(body, setID == 3, templates)
		} else {
			err = readRecords(body, templates[setID], &batch)
		}
		if err != nil {
			return batch, err
		}
	}
	return batch, nil
}

func readTemplate(body cryptobyte.String, hasScopeCount bool, templates map[uint16][]fieldSpecifier) error {
	var templateID, fieldCount uint16
	if !body.ReadUint16(&templateID) || !body.ReadUint16(&fieldCount) || (hasScopeCount && !body.Skip(2)) {
		return errTruncated
	}
	fields := make([]fieldSpecifier, fieldCount)
	for i := range fields {
		field := &fields[i]
		if !body.ReadUint16(&field.id) || !body.ReadUint16(&field.length) || (field.id&enterpriseBit != 0 && !body.Skip(4)) {
			return errTruncated
		}
	}
	templates[templateID] = fields
	return nil
}

func readRecords(body cryptobyte.String, template []fieldSpecifier, batch *Batch) error {
	const maxPaddingBytes = 3
	for len(body) > maxPaddingBytes {
		values, err := readValues(&body, template)
		if err != nil {
			return err
		}
		if receiverCall, isReceiver := values[fieldReceiverCall]; isReceiver {
			batch.ReceiverCall = string(receiverCall)
			batch.ReceiverGrid = string(values[fieldReceiverLocator])
			batch.Software = string(values[fieldDecoderSoftware])
			continue
		}
		if len(values[fieldFrequency]) != 4 || len(values[fieldSnr]) != 1 || len(values[fieldFlowStartSeconds]) != 4 {
			return errors.New("sender record lacks frequency, sNR or flowStartSeconds")
		}
		batch.Spots = append(batch.Spots, pskreporter.Spot{
			Call:        string(values[fieldSenderCall]),
			Grid:        string(values[fieldSenderLocator]),
			SnrDB:       int(int8(values[fieldSnr][0])),
			RadioFreqHz: int64(binary.BigEndian.Uint32(values[fieldFrequency])),
			Mode:        api.SpotMode(values[fieldMode]),
			Time:        time.Unix(int64(binary.BigEndian.Uint32(values[fieldFlowStartSeconds])), 0).UTC(),
		})
	}
	return nil
}

func readValues(body *cryptobyte.String, template []fieldSpecifier) (map[uint16][]byte, error) {
	const variableLength = 0xFFFF
	values := make(map[uint16][]byte, len(template))
	for _, field := range template {
		var value cryptobyte.String
		var ok bool
		if field.length == variableLength {
			ok = body.ReadUint8LengthPrefixed(&value)
		} else {
			ok = body.ReadBytes((*[]byte)(&value), int(field.length))
		}
		if !ok {
			return nil, errTruncated
		}
		values[field.id] = value
	}
	return values, nil
}
