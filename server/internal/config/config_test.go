package config

import (
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newMinimalEnvironment() map[string]string {
	return map[string]string{
		"LISTEN_ADDRESS": ":8080",
		"DATABASE_URL":   "postgres://faintwave:hunter2@db.example.com/faintwave",
		"REDIS_URL":      "redis://redis.example.com",
		"TOKEN_SECRET":   "0123456789abcdef0123456789abcdef",
		"SMTP_HOST":      "smtp.example.com",
		"MAIL_FROM":      "Faintwave <no-reply@example.com>",
	}
}

func TestDefaultsContactNoOutsideHostAndTrustNoProxy(t *testing.T) {
	cfg, err := Load(newMinimalEnvironment())

	require.NoError(t, err)
	assert.Empty(t, cfg.PSKReporter.Address)
	assert.Empty(t, cfg.PSKReporter.FeedURL)
	assert.Empty(t, cfg.TrustedProxies)
	assert.Equal(t, []string{"app://faintwave"}, cfg.CORSOrigins)
	assert.Equal(t, TLSModeStartTLS, cfg.SMTP.TLS)
}

func TestLoadParsesListsAndDates(t *testing.T) {
	environment := newMinimalEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8,fd00::/8"
	environment["CORS_ORIGINS"] = "app://faintwave,https://example.com"
	environment["LEGACY_CUTOFF"] = "2025-01-01T00:00:00Z"

	cfg, err := Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("fd00::/8")}, cfg.TrustedProxies)
	assert.Equal(t, []string{"app://faintwave", "https://example.com"}, cfg.CORSOrigins)
	assert.Equal(t, time.Date(2025, 1, 1, 0, 0, 0, 0, time.UTC), cfg.Legacy.Cutoff)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := Load(map[string]string{})

	for name := range newMinimalEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariableWithoutQuotingSecrets(t *testing.T) {
	invalidValues := map[string]string{
		"DATABASE_URL":          "mysql://user:hunter2@host/db",
		"REDIS_URL":             "redis://user:hunter2@host:port",
		"TOKEN_SECRET":          "hunter2",
		"SMTP_PASSWORD":         "hunter2",
		"SMTP_TLS":              "optional",
		"SMTP_PORT":             "submission",
		"REQUEST_TIMEOUT":       "3",
		"TRUSTED_PROXIES":       "proxy",
		"BCRYPT_COST":           "4",
		"CORS_ORIGINS":          "*",
		"PSK_REPORTER_ADDRESS":  "report.example.com",
		"PSK_REPORTER_FEED_URL": "feed.example.com:1883",
		"APPLE_BUNDLE_ID":       "app.faintwave",
		"GOOGLE_PACKAGE_NAME":   "app.faintwave",
		"LEGACY_CUTOFF":         "last year",
	}
	for name, value := range invalidValues {
		t.Run(name, func(t *testing.T) {
			environment := newMinimalEnvironment()
			environment[name] = value

			_, err := Load(environment)

			require.ErrorContains(t, err, name)
			assert.NotContains(t, err.Error(), "hunter2")
		})
	}
}
