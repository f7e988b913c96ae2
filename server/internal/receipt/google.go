package receipt

import (
	"crypto"
	"crypto/rsa"
	"crypto/sha1" //nolint:gosec // Google Play signs licensing responses with SHA-1.
	"crypto/x509"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"faintwave.app/server/internal/api"
)

var (
	licensedCodes = []string{"0", "2"}
	// With these codes Google Play could not answer: 4 and 257 ask for a retry, the others are configuration errors.
	inconclusiveCodes = []string{"3", "4", "257", "258", "259"}
)

// licenseResponse is parsed from "responseCode|nonce|packageName|versionCode|userId|timestamp:extras".
type licenseResponse struct {
	packageName string
	userID      string
	timestampMs int64
}

func parseLicensingKey(text string) (*rsa.PublicKey, error) {
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, fmt.Errorf("decode GOOGLE_LICENSING_KEY: %w", err)
	}
	key, err := x509.ParsePKIXPublicKey(der)
	if err != nil {
		return nil, fmt.Errorf("parse GOOGLE_LICENSING_KEY: %w", err)
	}
	rsaKey, ok := key.(*rsa.PublicKey)
	if !ok {
		return nil, errors.New("GOOGLE_LICENSING_KEY must be an RSA key")
	}
	return rsaKey, nil
}

// verifyGoogle requires a response from before the cutoff: once the package is free, every installer is licensed.
func (v *Verifier) verifyGoogle(signedData string, signature *string) (api.LegacyReceiptResult, error) {
	if v.googleKey == nil {
		return notLegacyOwner, newUnavailableError("Google receipts are not configured on this server")
	}
	responseCode, _, _ := strings.Cut(signedData, "|")
	if slices.Contains(inconclusiveCodes, responseCode) {
		return notLegacyOwner, newUnavailableError("Google Play could not check the license, responseCode " + responseCode)
	}
	if !slices.Contains(licensedCodes, responseCode) {
		return notLegacyOwner, nil
	}
	if signature == nil {
		return notLegacyOwner, api.NewFieldError("signature", "is required when store is google")
	}

	response, ok := parseLicenseResponse(signedData)
	if !ok || !v.isSignedByGoogle(signedData, *signature) ||
		response.packageName != v.settings.GooglePackageName || !v.isBeforeCutoff(response.timestampMs) {
		return notLegacyOwner, nil
	}
	return api.LegacyReceiptResult{IsLegacyOwner: true, ReceiptID: &response.userID}, nil
}

func (v *Verifier) isSignedByGoogle(signedData, signature string) bool {
	signatureBytes, err := base64.StdEncoding.DecodeString(signature)
	digest := sha1.Sum([]byte(signedData)) //nolint:gosec // See the import.
	return err == nil && rsa.VerifyPKCS1v15(v.googleKey, crypto.SHA1, digest[:], signatureBytes) == nil
}

func parseLicenseResponse(signedData string) (licenseResponse, bool) {
	mainData, _, _ := strings.Cut(signedData, ":")
	fields := strings.Split(mainData, "|")
	if len(fields) < 6 {
		return licenseResponse{}, false
	}
	timestampMs, err := strconv.ParseInt(fields[5], 10, 64)
	return licenseResponse{packageName: fields[2], userID: fields[4], timestampMs: timestampMs}, err == nil
}
