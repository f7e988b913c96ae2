// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const (
	minTokenSecretBytes = 32
	desktopAppOrigin    = "app://faintwave"
)

// Config holds every setting. docs/server.md describes each environment variable.
type Config struct {
	ListenAddress    string     `env:"LISTEN_ADDRESS"`
	DatabaseURL      string     `env:"DATABASE_URL"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE"`
	RedisURL         string     `env:"REDIS_URL"`
	RedisPrefix      string     `env:"REDIS_PREFIX"`
	TokenSecret      string     `env:"TOKEN_SECRET"`
	BcryptCost       int        `env:"BCRYPT_COST"`
	LogLevel         slog.Level `env:"LOG_LEVEL"`

	RequestTimeout        time.Duration  `env:"REQUEST_TIMEOUT"`
	RequestsPerMinute     int            `env:"REQUESTS_PER_MINUTE"`
	AuthRequestsPerMinute int            `env:"AUTH_REQUESTS_PER_MINUTE"`
	TrustedProxies        []netip.Prefix `env:"TRUSTED_PROXIES"`
	CORSOrigins           []string       `env:"CORS_ORIGINS"`

	SMTP        SMTP
	PSKReporter PSKReporter
	Legacy      Legacy

	// PollInterval is the period of the background loops. It has no environment variable.
	PollInterval time.Duration
	// BatchInterval is the minimum time between an account's spot batches. It has no environment variable.
	BatchInterval time.Duration
}

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// SMTP describes the outgoing mail server.
type SMTP struct {
	Host     string  `env:"SMTP_HOST"`
	Port     int     `env:"SMTP_PORT"`
	TLS      TLSMode `env:"SMTP_TLS"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"MAIL_FROM"`
}

// PSKReporter describes the connections to PSK Reporter. An empty address disables that connection.
type PSKReporter struct {
	Address    string        `env:"PSK_REPORTER_ADDRESS"`
	Timeout    time.Duration `env:"PSK_REPORTER_TIMEOUT"`
	RetryDelay time.Duration `env:"PSK_REPORTER_RETRY_DELAY"`
	FeedURL    string        `env:"PSK_REPORTER_FEED_URL"`
}

// Legacy identifies the earlier paid app. Receipts of a store without settings cannot be checked.
type Legacy struct {
	Cutoff             time.Time `env:"LEGACY_CUTOFF"`
	AppleBundleID      string    `env:"APPLE_BUNDLE_ID"`
	AppleAppID         int64     `env:"APPLE_APP_ID"`
	GooglePackageName  string    `env:"GOOGLE_PACKAGE_NAME"`
	GoogleLicensingKey string    `env:"GOOGLE_LICENSING_KEY"`
}

// NewDefault returns the defaults, which include no address and no secret.
func NewDefault() Config {
	return Config{
		DatabasePoolSize:      20,
		RedisPrefix:           "faintwave",
		BcryptCost:            12,
		RequestTimeout:        3 * time.Second,
		RequestsPerMinute:     600,
		AuthRequestsPerMinute: 30,
		CORSOrigins:           []string{desktopAppOrigin},
		SMTP:                  SMTP{Port: 587, TLS: TLSModeStartTLS},
		PSKReporter:           PSKReporter{Timeout: 10 * time.Second, RetryDelay: 2 * time.Minute},
		PollInterval:          time.Second,
		BatchInterval:         5 * time.Minute,
	}
}

// Load applies environment to the defaults. The error lists every invalid variable and quotes no secret.
func Load(environment map[string]string) (Config, error) {
	cfg := NewDefault()
	var errs []error
	// The library's errors name struct fields, so variables are parsed one at a time to name them instead.
	for name, value := range environment {
		if err := env.ParseWithOptions(&cfg, env.Options{Environment: map[string]string{name: value}}); err != nil {
			errs = append(errs, fmt.Errorf("parse %s: %w", name, err))
		}
	}
	return cfg, errors.Join(append(errs, cfg.validate())...)
}

func (c Config) validate() error {
	hasApple := c.Legacy.AppleBundleID != ""
	hasGoogle := c.Legacy.GooglePackageName != ""
	_, fromErr := mail.ParseAddress(c.SMTP.From)

	errs := []error{
		check(isHostPort(c.ListenAddress), "LISTEN_ADDRESS must be host:port"),
		check(hasScheme(c.DatabaseURL, "postgres", "postgresql"), "DATABASE_URL must be a postgres:// URL"),
		check(c.DatabasePoolSize > 0, "DATABASE_POOL_SIZE must be positive"),
		check(hasScheme(c.RedisURL, "redis", "rediss", "unix"), "REDIS_URL must be a redis://, rediss:// or unix:// URL"),
		check(len(c.TokenSecret) >= minTokenSecretBytes, "TOKEN_SECRET must have at least 32 bytes"),
		check(c.BcryptCost >= bcrypt.DefaultCost && c.BcryptCost <= 14, "BCRYPT_COST must be in 10..14"),
		check(c.RequestTimeout > 0, "REQUEST_TIMEOUT must be positive"),
		check(c.RequestsPerMinute > 0, "REQUESTS_PER_MINUTE must be positive"),
		check(c.AuthRequestsPerMinute > 0, "AUTH_REQUESTS_PER_MINUTE must be positive"),
		check(c.SMTP.Host != "", "SMTP_HOST is required"),
		check(c.SMTP.Port > 0 && c.SMTP.Port <= 65535, "SMTP_PORT must be in 1..65535"),
		check(slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, c.SMTP.TLS),
			"SMTP_TLS must be starttls, implicit or none"),
		check((c.SMTP.Username == "") == (c.SMTP.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		check(c.SMTP.Username == "" || c.SMTP.TLS != TLSModeNone, "SMTP_USERNAME requires SMTP_TLS to be starttls or implicit"),
		check(fromErr == nil, "MAIL_FROM must be an e-mail address"),
		check(c.PSKReporter.Address == "" || isHostPort(c.PSKReporter.Address), "PSK_REPORTER_ADDRESS must be host:port"),
		check(c.PSKReporter.Timeout > 0, "PSK_REPORTER_TIMEOUT must be positive"),
		check(c.PSKReporter.RetryDelay > 0, "PSK_REPORTER_RETRY_DELAY must be positive"),
		check(c.PSKReporter.FeedURL == "" || hasScheme(c.PSKReporter.FeedURL, "mqtt", "mqtts", "ws", "wss"),
			"PSK_REPORTER_FEED_URL must be an mqtt://, mqtts://, ws:// or wss:// URL"),
		check(hasApple == (c.Legacy.AppleAppID != 0), "APPLE_BUNDLE_ID and APPLE_APP_ID must be set together"),
		check(hasGoogle == (c.Legacy.GoogleLicensingKey != ""), "GOOGLE_PACKAGE_NAME and GOOGLE_LICENSING_KEY must be set together"),
		check(!c.Legacy.Cutoff.IsZero() || (!hasApple && !hasGoogle), "LEGACY_CUTOFF is required when a store is configured"),
	}
	for _, origin := range c.CORSOrigins {
		errs = append(errs, check(isOrigin(origin), fmt.Sprintf("CORS_ORIGINS must list scheme://host[:port], received %q", origin)))
	}
	return errors.Join(errs...)
}

func check(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}

func isHostPort(address string) bool {
	_, port, err := net.SplitHostPort(address)
	return err == nil && port != ""
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && slices.Contains(schemes, parsed.Scheme)
}

func isOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && parsed.Host != "" && origin == parsed.Scheme+"://"+parsed.Host
}
