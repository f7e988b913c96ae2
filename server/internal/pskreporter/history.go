package pskreporter

import (
	"maps"
	"slices"
	"time"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/radio"
)

const (
	// MaxSpotAge is the age above which PSK Reporter's reference client discards a spot.
	MaxSpotAge = 50 * time.Minute

	changedSpotInterval   = 5 * time.Minute
	unchangedSpotInterval = time.Hour
)

// History holds the last reported spot of each callsign for one receiver.
type History map[string]HistoryEntry

// HistoryEntry is stored with encoding/gob, which matches fields by name: do not rename them.
type HistoryEntry struct {
	Band    string
	Mode    api.SpotMode
	Grid    string
	UnixSec int64
}

// SelectSpots returns the spots that may be reported at now, oldest first, and the history that results from reporting them.
// A callsign is reported once an hour, or after five minutes if its band, mode or grid changed.
func (h History) SelectSpots(spots []Spot, now time.Time) ([]Spot, History) {
	next := make(History, len(h)+len(spots))
	maps.Copy(next, h)

	var selected []Spot
	for _, spot := range slices.SortedStableFunc(slices.Values(spots), func(a, b Spot) int { return a.Time.Compare(b.Time) }) {
		entry := HistoryEntry{Band: radio.FindBand(spot.RadioFreqHz), Mode: spot.Mode, Grid: spot.Grid, UnixSec: spot.Time.Unix()}
		if now.Sub(spot.Time) > MaxSpotAge || isDuplicate(next[spot.Call], entry) {
			continue
		}
		next[spot.Call] = entry
		selected = append(selected, spot)
	}

	cutoffSec := now.Add(-unchangedSpotInterval).Unix()
	maps.DeleteFunc(next, func(_ string, entry HistoryEntry) bool { return entry.UnixSec <= cutoffSec })
	return selected, next
}

// isDuplicate uses the absolute interval, because a retried batch can follow a newer one.
func isDuplicate(previous, current HistoryEntry) bool {
	interval := (time.Duration(current.UnixSec-previous.UnixSec) * time.Second).Abs()
	hasNewGrid := current.Grid != "" && current.Grid != previous.Grid
	if hasNewGrid || current.Band != previous.Band || current.Mode != previous.Mode {
		return interval < changedSpotInterval
	}
	return interval < unchangedSpotInterval
}
