// Package receipt verifies, offline, that a store receipt proves a purchase of the earlier paid app.
package receipt

import (
	"crypto/rsa"
	"crypto/x509"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/config"
)

var notLegacyOwner = api.LegacyReceiptResult{IsLegacyOwner: false}

// Verifier answers yes or no, and returns an error when it cannot tell.
type Verifier struct {
	settings  config.Legacy
	appleRoot *x509.Certificate
	googleKey *rsa.PublicKey
	now       func() time.Time
}

// NewVerifier returns a Verifier that trusts appleRoot and the licensing key in settings.
func NewVerifier(settings config.Legacy, appleRoot *x509.Certificate, now func() time.Time) (*Verifier, error) {
	verifier := &Verifier{settings: settings, appleRoot: appleRoot, now: now}
	if settings.GoogleLicensingKey == "" {
		return verifier, nil
	}
	var err error
	verifier.googleKey, err = parseLicensingKey(settings.GoogleLicensingKey)
	return verifier, err
}

// AddRoutes registers POST /receipts/legacy, which needs no account.
func (v *Verifier) AddRoutes(router fiber.Router) {
	router.Post("/receipts/legacy", v.handleVerify)
}

func (v *Verifier) handleVerify(c *fiber.Ctx) error {
	request, err := api.Decode[api.LegacyReceiptRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	result, err := v.Verify(request)
	if err != nil {
		return err
	}
	return c.JSON(result)
}

// Verify checks a receipt of either store.
func (v *Verifier) Verify(request api.LegacyReceiptRequest) (api.LegacyReceiptResult, error) {
	if request.Store == api.LegacyReceiptRequestStoreApple {
		return v.verifyApple(request.SignedData)
	}
	return v.verifyGoogle(request.SignedData, request.Signature)
}

func (v *Verifier) isBeforeCutoff(unixMs int64) bool {
	return time.UnixMilli(unixMs).Before(v.settings.Cutoff)
}

func newUnavailableError(message string) error {
	return api.NewError(http.StatusServiceUnavailable, api.ErrorCodeReceiptCheckUnavailable, message)
}
