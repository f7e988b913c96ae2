package receipt_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/dev"
	"faintwave.app/server/internal/receipt"
)

var getAuthority = sync.OnceValues(dev.NewAuthority)

func getOrPanic[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

// verifyReceipt runs at a time when every test certificate has expired.
func verifyReceipt(request api.LegacyReceiptRequest) (api.LegacyReceiptResult, error) {
	authority := getOrPanic(getAuthority())
	now := func() time.Time { return dev.CertificateNotAfter.AddDate(1, 0, 0) }
	return getOrPanic(receipt.NewVerifier(authority.Settings, authority.Root.Certificate, now)).Verify(request)
}

func signApple(change func(*receipt.AppTransaction), chain ...dev.Signer) api.LegacyReceiptRequest {
	authority := getOrPanic(getAuthority())
	if chain == nil {
		chain = []dev.Signer{authority.Leaf, authority.Intermediate, authority.Root}
	}
	transaction := authority.NewAppTransaction(authority.Settings.Cutoff.Add(-time.Millisecond))
	if change != nil {
		change(&transaction)
	}
	return getOrPanic(dev.SignApple(transaction, chain...))
}

func signGoogle(responseCode int, packageName string, cutoffOffset time.Duration) api.LegacyReceiptRequest {
	authority := getOrPanic(getAuthority())
	timestampMs := authority.Settings.Cutoff.Add(cutoffOffset).UnixMilli()
	return getOrPanic(authority.SignGoogle(fmt.Sprintf("%d|42|%s|7|user-1|%d", responseCode, packageName, timestampMs)))
}

func TestPurchaseBeforeTheCutoffIsAYes(t *testing.T) {
	tests := map[string]struct {
		request    api.LegacyReceiptRequest
		expectedID string
	}{
		"Apple":                  {signApple(nil), "704000000000000001"},
		"Google":                 {signGoogle(0, "app.faintwave", -time.Millisecond), "user-1"},
		"Google with an old key": {signGoogle(2, "app.faintwave", -time.Hour), "user-1"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual, err := verifyReceipt(test.request)

			require.NoError(t, err)
			assert.Equal(t, api.LegacyReceiptResult{IsLegacyOwner: true, ReceiptID: &test.expectedID}, actual)
		})
	}
}

func TestInvalidReceiptIsANo(t *testing.T) {
	authority, foreign := getOrPanic(getAuthority()), getOrPanic(dev.NewAuthority())
	root, intermediate := authority.Root, authority.Intermediate
	signWithIssuer := func(issuer dev.Signer) api.LegacyReceiptRequest {
		return signApple(nil, getOrPanic(dev.CreateSigner(&issuer, false, receipt.AppleLeafExtension)), issuer, root)
	}
	recentApple := signApple(func(p *receipt.AppTransaction) { p.OriginalPurchaseDate = authority.Settings.Cutoff.UnixMilli() })
	alteredApple := signApple(nil)
	alteredApple.SignedData = strings.Join(append(strings.Split(alteredApple.SignedData, ".")[:2], strings.Split(recentApple.SignedData, ".")[2]), ".")
	alteredGoogle := signGoogle(0, "app.faintwave", -time.Hour)
	alteredGoogle.Signature = signGoogle(0, "app.faintwave", time.Hour).Signature

	tests := map[string]api.LegacyReceiptRequest{
		"Apple purchase at the cutoff": recentApple,
		"Apple altered payload":        alteredApple,
		"Apple sandbox":                signApple(func(p *receipt.AppTransaction) { p.ReceiptType = "Sandbox" }),
		"Apple other bundle":           signApple(func(p *receipt.AppTransaction) { p.BundleID = "com.example" }),
		"Apple other app id":           signApple(func(p *receipt.AppTransaction) { p.AppAppleID++ }),
		"Apple expired certificate": signApple(func(p *receipt.AppTransaction) {
			p.ReceiptCreationDate = dev.CertificateNotAfter.Add(time.Hour).UnixMilli()
		}),
		"Apple foreign root":            signApple(nil, foreign.Leaf, foreign.Intermediate, foreign.Root),
		"Apple foreign leaf":            signApple(nil, foreign.Leaf, intermediate, root),
		"Apple short chain":             signApple(nil, authority.Leaf, intermediate),
		"Apple leaf without marker":     signApple(nil, getOrPanic(dev.CreateSigner(&intermediate, false)), intermediate, root),
		"Apple issuer without marker":   signWithIssuer(getOrPanic(dev.CreateSigner(&root, true))),
		"Apple issuer that is not a CA": signWithIssuer(getOrPanic(dev.CreateSigner(&root, false, receipt.AppleIntermediateExtension))),
		"Apple malformed":               {Store: "apple", SignedData: "a.b.c"},
		"Google response at the cutoff": signGoogle(0, "app.faintwave", 0),
		"Google altered data":           alteredGoogle,
		"Google not licensed":           signGoogle(1, "app.faintwave", -time.Hour),
		"Google other package":          signGoogle(0, "com.example", -time.Hour),
		"Google foreign key":            getOrPanic(foreign.IssueReceipt("google", true)),
		"Google malformed":              getOrPanic(authority.SignGoogle("0|42|app.faintwave")),
	}
	for name, request := range tests {
		t.Run(name, func(t *testing.T) {
			actual, err := verifyReceipt(request)

			require.NoError(t, err)
			assert.Equal(t, api.LegacyReceiptResult{IsLegacyOwner: false}, actual)
		})
	}
}

func TestInconclusiveReceiptIsAnError(t *testing.T) {
	tests := map[string]api.LegacyReceiptRequest{
		"Apple without a purchase date": signApple(func(p *receipt.AppTransaction) { p.OriginalPurchaseDate = 0 }),
		"Google server failure":         {Store: "google", SignedData: "4"},
		"Google unreachable":            signGoogle(257, "app.faintwave", -time.Hour),
	}
	for name, request := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := verifyReceipt(request)

			var actual *api.StatusError
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, api.ErrorCodeReceiptCheckUnavailable, actual.Body.Code)
		})
	}
}

func TestInvalidLicensingKeyFailsAtStart(t *testing.T) {
	settings := getOrPanic(getAuthority()).Settings
	settings.GoogleLicensingKey = "bm90IGEga2V5"

	_, err := receipt.NewVerifier(settings, nil, time.Now)

	assert.ErrorContains(t, err, "GOOGLE_LICENSING_KEY")
}
