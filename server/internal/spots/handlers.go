package spots

import (
	"encoding/json"
	"math"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"faintwave.app/server/internal/account"
	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/pskreporter"
	"faintwave.app/server/internal/radio"
)

// AddRoutes registers POST /spots.
func (s *Service) AddRoutes(router fiber.Router, requireSession fiber.Handler) {
	router.Post("/spots", requireSession, s.handleUpload)
}

func (s *Service) handleUpload(c *fiber.Ctx) error {
	request, err := api.Decode[api.SpotBatchRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	receiverCall, ok := radio.ParseCallsign(request.ReceiverCall)
	if !ok {
		return api.NewFieldError("receiverCall", radio.CallsignRule)
	}
	if request.BatchID == uuid.Nil {
		return api.NewFieldError("batchId", "must not be the nil UUID")
	}

	batch := spotBatch{
		AccountID:    account.GetID(c),
		BatchID:      request.BatchID,
		ReceiverCall: receiverCall,
		ReceiverGrid: radio.FormatGrid(request.ReceiverGrid),
		AppVersion:   request.AppVersion,
		CreatedAt:    s.Now(),
	}
	for _, text := range request.Spots {
		if spot, ok := parseSpot(text, receiverCall, batch.CreatedAt); ok {
			batch.Spots = append(batch.Spots, spot)
		}
	}
	batch.AcceptedCount = len(batch.Spots)
	batch.RejectedCount = len(request.Spots) - len(batch.Spots)

	result, err := s.acceptBatch(c.UserContext(), batch)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusAccepted).JSON(result)
}

// parseSpot returns the normalized spot and whether it may be reported.
func parseSpot(text json.RawMessage, receiverCall string, now time.Time) (pskreporter.Spot, bool) {
	// An absent snrDb keeps this implausible value instead of becoming 0 dB.
	spot := api.Spot{SnrDB: math.MinInt}
	if err := json.Unmarshal(text, &spot); err != nil {
		return pskreporter.Spot{}, false
	}
	call, isCallValid := radio.ParseCallsign(spot.Call)
	grid, isGridValid := parseSenderGrid(spot.Grid)
	age := now.Sub(spot.Time)
	isValid := isCallValid && call != receiverCall && isGridValid &&
		spot.Mode.Valid() &&
		radio.IsPlausibleSnr(spot.SnrDB) &&
		radio.FindBand(spot.RadioFreqHz) != "" &&
		age >= -radio.MaxClockSkew && age <= pskreporter.MaxSpotAge
	return pskreporter.Spot{Call: call, Grid: grid, SnrDB: spot.SnrDB, RadioFreqHz: spot.RadioFreqHz, Mode: spot.Mode, Time: spot.Time.UTC()}, isValid
}

// parseSenderGrid accepts an absent grid, and rejects RR73, a sign-off that has the form of a grid.
func parseSenderGrid(grid *string) (string, bool) {
	if grid == nil || *grid == "" {
		return "", true
	}
	if !radio.IsGrid(*grid) || strings.EqualFold(*grid, "RR73") {
		return "", false
	}
	return radio.FormatGrid(*grid), true
}
