// Package radio validates and normalizes callsigns, grids, signal reports and frequencies.
package radio

import (
	"regexp"
	"strings"
	"time"
)

const (
	minSnrDB = -50
	maxSnrDB = 99

	// MaxClockSkew is how far a reception time may be ahead of the server clock.
	MaxClockSkew = time.Minute
)

var (
	callsignPattern = regexp.MustCompile(`^[A-Za-z0-9]+(/[A-Za-z0-9]+){0,2}$`)
	gridPattern     = regexp.MustCompile(`^[A-Ra-r]{2}[0-9]{2}([A-Xa-x]{2})?$`)
)

// CallsignRule states what ParseCallsign requires, for error messages.
const CallsignRule = "must be 3 to 15 letters, digits or inner slashes, with a letter and a digit"

// ParseCallsign returns text in upper case and whether it is a callsign.
func ParseCallsign(text string) (string, bool) {
	if len(text) < 3 || len(text) > 15 || !callsignPattern.MatchString(text) {
		return "", false
	}
	call := strings.ToUpper(text)
	hasDigit := strings.ContainsAny(call, "0123456789")
	hasLetter := strings.ContainsFunc(call, func(r rune) bool { return r >= 'A' })
	return call, hasDigit && hasLetter && call != "RR73"
}

// IsGrid reports whether text is a Maidenhead locator of 4 or 6 characters.
func IsGrid(text string) bool {
	return gridPattern.MatchString(text)
}

// FormatGrid returns a valid grid in the form FN42hn.
func FormatGrid(grid string) string {
	return strings.ToUpper(grid[:4]) + strings.ToLower(grid[4:])
}

// IsPlausibleSnr reports whether an FT8 or FT4 decoder can produce snrDB.
func IsPlausibleSnr(snrDB int) bool {
	return snrDB >= minSnrDB && snrDB <= maxSnrDB
}

// bands lists the ADIF bands whose frequencies fit PSK Reporter's 4-byte field.
var bands = []struct {
	name          string
	lowHz, highHz int64
}{
	{"2190m", 135_700, 137_800},
	{"630m", 472_000, 479_000},
	{"560m", 501_000, 504_000},
	{"160m", 1_800_000, 2_000_000},
	{"80m", 3_500_000, 4_000_000},
	{"60m", 5_060_000, 5_450_000},
	{"40m", 7_000_000, 7_300_000},
	{"30m", 10_100_000, 10_150_000},
	{"20m", 14_000_000, 14_350_000},
	{"17m", 18_068_000, 18_168_000},
	{"15m", 21_000_000, 21_450_000},
	{"12m", 24_890_000, 24_990_000},
	{"10m", 28_000_000, 29_700_000},
	{"8m", 40_000_000, 45_000_000},
	{"6m", 50_000_000, 54_000_000},
	{"5m", 54_000_001, 69_900_000},
	{"4m", 70_000_000, 71_000_000},
	{"2m", 144_000_000, 148_000_000},
	{"1.25m", 222_000_000, 225_000_000},
	{"70cm", 420_000_000, 450_000_000},
	{"33cm", 902_000_000, 928_000_000},
	{"23cm", 1_240_000_000, 1_300_000_000},
	{"13cm", 2_300_000_000, 2_450_000_000},
	{"9cm", 3_300_000_000, 3_500_000_000},
}

// FindBand returns the name of the amateur band that contains freqHz, or "" if there is none.
func FindBand(freqHz int64) string {
	for _, band := range bands {
		if freqHz >= band.lowHz && freqHz <= band.highHz {
			return band.name
		}
	}
	return ""
}
