package receipt

import (
	"cmp"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	_ "embed"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"faintwave.app/server/internal/api"
)

const certificateSkew = time.Minute

// The extensions that mark Apple's receipt signing certificate and its issuer.
var (
	AppleLeafExtension         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	AppleIntermediateExtension = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

//go:embed apple-root-ca-g3.pem
var appleRootPEM []byte

// AppTransaction holds the fields of StoreKit's signed AppTransaction that the check needs. Dates are Unix milliseconds.
type AppTransaction struct {
	jwt.RegisteredClaims
	ReceiptType          string `json:"receiptType"`
	BundleID             string `json:"bundleId"`
	AppAppleID           int64  `json:"appAppleId"`
	AppTransactionID     string `json:"appTransactionId,omitempty"`
	ReceiptCreationDate  int64  `json:"receiptCreationDate,omitempty"`
	OriginalPurchaseDate int64  `json:"originalPurchaseDate,omitempty"`
}

// LoadAppleRoot returns the pinned Apple Root CA - G3.
func LoadAppleRoot() (*x509.Certificate, error) {
	block, _ := pem.Decode(appleRootPEM)
	return x509.ParseCertificate(block.Bytes)
}

func (v *Verifier) verifyApple(jws string) (api.LegacyReceiptResult, error) {
	if v.settings.AppleBundleID == "" {
		return notLegacyOwner, newUnavailableError("Apple receipts are not configured on this server")
	}
	transaction, isAuthentic := v.parseAppTransaction(jws)
	// Sandbox and TestFlight receipts always claim a purchase in 2013, so only Production counts.
	isThisApp := transaction.ReceiptType == "Production" &&
		transaction.BundleID == v.settings.AppleBundleID && transaction.AppAppleID == v.settings.AppleAppID
	if !isAuthentic || !isThisApp {
		return notLegacyOwner, nil
	}
	if transaction.OriginalPurchaseDate == 0 {
		return notLegacyOwner, newUnavailableError("receipt has no originalPurchaseDate")
	}
	if !v.isBeforeCutoff(transaction.OriginalPurchaseDate) {
		return notLegacyOwner, nil
	}
	// appTransactionId is optional.
	receiptID := cmp.Or(transaction.AppTransactionID, fmt.Sprintf("%x", sha256.Sum256([]byte(jws))))
	return api.LegacyReceiptResult{IsLegacyOwner: true, ReceiptID: &receiptID}, nil
}

// parseAppTransaction returns the payload and whether Apple signed it.
func (v *Verifier) parseAppTransaction(jws string) (AppTransaction, bool) {
	var transaction AppTransaction
	getSigningKey := func(token *jwt.Token) (any, error) {
		leaf, intermediate, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		signedAt := v.now()
		if transaction.ReceiptCreationDate != 0 {
			signedAt = time.UnixMilli(transaction.ReceiptCreationDate)
		}
		return leaf.PublicKey, verifyChain(leaf, intermediate, v.appleRoot, signedAt)
	}
	_, err := jwt.ParseWithClaims(jws, &transaction, getSigningKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}), jwt.WithoutClaimsValidation())
	return transaction, err == nil
}

// parseChain ignores the third certificate of the x5c header, because only the pinned root is trusted.
func parseChain(header any) (leaf, intermediate *x509.Certificate, err error) {
	chain, _ := header.([]any)
	if len(chain) != 3 {
		return nil, nil, fmt.Errorf("x5c must hold 3 certificates, received %d", len(chain))
	}
	leaf, leafErr := parseCertificate(chain[0])
	intermediate, intermediateErr := parseCertificate(chain[1])
	return leaf, intermediate, errors.Join(leafErr, intermediateErr)
}

func parseCertificate(value any) (*x509.Certificate, error) {
	text, _ := value.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	return x509.ParseCertificate(der)
}

// verifyChain checks validity at signedAt, so a receipt stays verifiable after its certificate expires.
func verifyChain(leaf, intermediate, root *x509.Certificate, signedAt time.Time) error {
	if err := intermediate.CheckSignatureFrom(root); err != nil {
		return fmt.Errorf("verify intermediate certificate: %w", err)
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return fmt.Errorf("verify leaf certificate: %w", err)
	}
	if !hasExtension(leaf, AppleLeafExtension) || !hasExtension(intermediate, AppleIntermediateExtension) {
		return errors.New("certificate lacks Apple's receipt signing extension")
	}
	for _, certificate := range []*x509.Certificate{leaf, intermediate, root} {
		if signedAt.Before(certificate.NotBefore.Add(-certificateSkew)) || signedAt.After(certificate.NotAfter.Add(certificateSkew)) {
			return fmt.Errorf("certificate %q is not valid at %s", certificate.Subject.CommonName, signedAt)
		}
	}
	return nil
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
