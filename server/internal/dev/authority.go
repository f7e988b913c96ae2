package dev

import (
	"crypto"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha1" //nolint:gosec // Google Play signs licensing responses with SHA-1.
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/config"
	"faintwave.app/server/internal/receipt"
)

// The validity period of every test certificate.
var (
	CertificateNotBefore = time.Date(2020, 1, 1, 0, 0, 0, 0, time.UTC)
	CertificateNotAfter  = time.Date(2040, 1, 1, 0, 0, 0, 0, time.UTC)
)

// Signer is a certificate with its private key.
type Signer struct {
	Certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// Authority signs receipts in Apple's and Google's formats with keys that exist only in this process.
type Authority struct {
	Root, Intermediate, Leaf Signer
	// Settings makes a server accept this authority's receipts, given Root as its Apple root.
	Settings  config.Legacy
	googleKey *rsa.PrivateKey
}

// NewAuthority generates the keys and certificates.
func NewAuthority() (*Authority, error) {
	root, err := CreateSigner(nil, true)
	if err != nil {
		return nil, err
	}
	intermediate, err := CreateSigner(&root, true, receipt.AppleIntermediateExtension)
	if err != nil {
		return nil, err
	}
	leaf, err := CreateSigner(&intermediate, false, receipt.AppleLeafExtension)
	if err != nil {
		return nil, err
	}
	googleKey, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return nil, err
	}
	publicKey, err := x509.MarshalPKIXPublicKey(&googleKey.PublicKey)
	if err != nil {
		return nil, err
	}
	settings := config.Legacy{
		Cutoff:             time.Date(2025, 1, 1, 0, 0, 0, 0, time.UTC),
		AppleBundleID:      "app.faintwave",
		AppleAppID:         1234567890,
		GooglePackageName:  "app.faintwave",
		GoogleLicensingKey: base64.StdEncoding.EncodeToString(publicKey),
	}
	return &Authority{Root: root, Intermediate: intermediate, Leaf: leaf, Settings: settings, googleKey: googleKey}, nil
}

// CreateSigner issues a certificate with the given marker extensions. A nil issuer makes it self-signed.
func CreateSigner(issuer *Signer, isCA bool, extensionIDs ...asn1.ObjectIdentifier) (Signer, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return Signer{}, err
	}
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: "Faintwave test " + rand.Text()},
		NotBefore:             CertificateNotBefore,
		NotAfter:              CertificateNotAfter,
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	for _, id := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &Signer{Certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, &key.PublicKey, issuer.key)
	if err != nil {
		return Signer{}, err
	}
	certificate, err := x509.ParseCertificate(der)
	return Signer{Certificate: certificate, key: key}, err
}

// IssueReceipt returns a correctly signed receipt dated a day before the cutoff, or a day after it.
func (a *Authority) IssueReceipt(store api.LegacyReceiptRequestStore, isLegacyOwner bool) (api.LegacyReceiptRequest, error) {
	purchasedAt := a.Settings.Cutoff.AddDate(0, 0, 1)
	if isLegacyOwner {
		purchasedAt = a.Settings.Cutoff.AddDate(0, 0, -1)
	}
	if store == api.LegacyReceiptRequestStoreApple {
		return SignApple(a.NewAppTransaction(purchasedAt), a.Leaf, a.Intermediate, a.Root)
	}
	return a.SignGoogle(fmt.Sprintf("0|12345|%s|1|test-user|%d:VT=0&GT=0&GR=10", a.Settings.GooglePackageName, purchasedAt.UnixMilli()))
}

// NewAppTransaction returns the payload of a production purchase of the configured app.
func (a *Authority) NewAppTransaction(purchasedAt time.Time) receipt.AppTransaction {
	return receipt.AppTransaction{
		ReceiptType:          "Production",
		BundleID:             a.Settings.AppleBundleID,
		AppAppleID:           a.Settings.AppleAppID,
		AppTransactionID:     "704000000000000001",
		ReceiptCreationDate:  a.Settings.Cutoff.AddDate(0, 1, 0).UnixMilli(),
		OriginalPurchaseDate: purchasedAt.UnixMilli(),
	}
}

// SignApple signs transaction with the first key of chain and lists the whole chain in the x5c header.
func SignApple(transaction receipt.AppTransaction, chain ...Signer) (api.LegacyReceiptRequest, error) {
	certificates := make([]string, len(chain))
	for i, signer := range chain {
		certificates[i] = base64.StdEncoding.EncodeToString(signer.Certificate.Raw)
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, transaction)
	token.Header["x5c"] = certificates
	jws, err := token.SignedString(chain[0].key)
	return api.LegacyReceiptRequest{Store: api.LegacyReceiptRequestStoreApple, SignedData: jws}, err
}

// SignGoogle signs a licensing response.
func (a *Authority) SignGoogle(signedData string) (api.LegacyReceiptRequest, error) {
	digest := sha1.Sum([]byte(signedData)) //nolint:gosec // See the import.
	signature, err := rsa.SignPKCS1v15(nil, a.googleKey, crypto.SHA1, digest[:])
	return api.LegacyReceiptRequest{
		Store:      api.LegacyReceiptRequestStoreGoogle,
		SignedData: signedData,
		Signature:  new(base64.StdEncoding.EncodeToString(signature)),
	}, err
}
