package test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
)

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestVerifiedAccountSignsInWithAnyLetterCase(t *testing.T) {
	server := startServer(t)
	created := server.createAccount("Ada@Example.com")

	accessToken := server.createAccessToken("ADA@example.com")

	actual := decodeBody[api.Account](server.send("GET", "/account", accessToken, nil), 200)
	assert.Equal(t, api.Account{ID: created.Account.ID, Email: testEmail}, actual)
}

func TestRepliesDoNotRevealWhetherAnAddressExists(t *testing.T) {
	server := startServer(t)
	server.createAccount(testEmail)
	server.clock.advance(time.Minute)

	for _, path := range []string{"/auth/sign-in", "/auth/verify", "/auth/reset-password", "/auth/register", "/auth/forgot-password"} {
		known := server.send("POST", path, "", object{"email": testEmail, "code": "000000", "password": "wrong password"})
		unknown := server.send("POST", path, "", object{"email": "nobody@example.com", "code": "000000", "password": "wrong password"})

		assert.Equal(t, unknown.status, known.status, path)
		assert.Equal(t, string(unknown.body), string(known.body), path)
	}
}

func TestRegisteringAnExistingAddressMailsNoCode(t *testing.T) {
	server := startServer(t)
	server.createAccount(testEmail)
	server.clock.advance(time.Minute)

	mail := server.requestMail("/auth/register", testEmail)

	assert.Empty(t, mail.Code)
	assert.Equal(t, "You already have a Faintwave account", mail.Subject)
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	server := startServer(t)
	code := server.requestMail("/auth/register", testEmail).Code

	server.clock.advance(15 * time.Minute)

	server.sendCode("/auth/verify", code, testPassword).requireError(400, api.ErrorCodeInvalidCode)
	server.waitUntil("the code is deleted", func() bool { return server.countRows("mailed_codes") == 0 })
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	for name, test := range map[string]struct{ failureCount, expectedStatus int }{"fifth": {4, 200}, "sixth": {5, 400}} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			code := server.requestMail("/auth/register", testEmail).Code

			sendConcurrently(test.failureCount, func(int) response { return server.sendCode("/auth/verify", getWrongCode(code), testPassword) })

			server.sendCode("/auth/verify", code, testPassword).requireStatus(test.expectedStatus)
		})
	}
}

func TestResentCodeHasNewAttempts(t *testing.T) {
	server := startServer(t)
	firstCode := server.requestMail("/auth/register", testEmail).Code
	sendConcurrently(5, func(int) response { return server.sendCode("/auth/verify", getWrongCode(firstCode), testPassword) })
	server.clock.advance(30 * time.Second)

	secondCode := server.requestMail("/auth/register", testEmail).Code

	server.sendCode("/auth/verify", secondCode, testPassword).requireStatus(200)
}

func TestCodeIsRedeemedOnce(t *testing.T) {
	server := startServer(t)
	server.createAccount(testEmail)
	code := server.requestMail("/auth/forgot-password", testEmail).Code

	actual := sendConcurrently(4, func(int) response { return server.sendCode("/auth/reset-password", code, "new password") })

	assert.Equal(t, map[int]int{200: 1, 400: 3}, actual)
}

func TestRegistrationCodeDoesNotResetAPassword(t *testing.T) {
	server := startServer(t)
	code := server.requestMail("/auth/register", testEmail).Code

	server.sendCode("/auth/reset-password", code, testPassword).requireError(400, api.ErrorCodeInvalidCode)
}

func TestMailsToOneAddressAreLimited(t *testing.T) {
	server := startServer(t)
	register := func() response { return server.send("POST", "/auth/register", "", object{"email": testEmail}) }

	for range 10 {
		register().requireStatus(202)
		assert.Equal(t, "30", register().requireStatus(429).header.Get("Retry-After"))
		server.clock.advance(30 * time.Second)
	}

	assert.Equal(t, 24*3600-300, *register().requireError(429, api.ErrorCodeRateLimited).RetryAfterSec)
}

func TestPasswordResetReplacesPasswordAndEndsSessions(t *testing.T) {
	server := startServer(t)
	previous := server.createAccount(testEmail)
	code := server.requestMail("/auth/forgot-password", testEmail).Code

	current := decodeBody[api.Session](server.sendCode("/auth/reset-password", code, "new password"), 200)

	server.send("GET", "/account", current.AccessToken, nil).requireStatus(200)
	server.signIn(testEmail, "new password").requireStatus(200)
	server.signIn(testEmail, testPassword).requireError(401, api.ErrorCodeInvalidCredentials)
	server.send("GET", "/account", previous.AccessToken, nil).requireError(401, api.ErrorCodeUnauthorized)
	server.refresh(previous.RefreshToken).requireError(401, api.ErrorCodeInvalidRefreshToken)
}

func TestLongUnicodePasswordIsComparedInFull(t *testing.T) {
	server := startServer(t)
	code := server.requestMail("/auth/register", testEmail).Code
	prefix := strings.Repeat("ü", 100)
	server.sendCode("/auth/verify", code, prefix+"\u00e9").requireStatus(200)

	server.signIn(testEmail, prefix+"e\u0301").requireStatus(200)
	server.signIn(testEmail, prefix+"x").requireStatus(401)
}

func TestSignInIsBlockedAfterTenFailures(t *testing.T) {
	server := startServer(t)
	server.createAccount(testEmail)
	for range 10 {
		server.signIn(testEmail, "wrong password").requireStatus(401)
	}

	server.signIn(testEmail, testPassword).requireError(429, api.ErrorCodeRateLimited)

	server.clock.advance(15 * time.Minute)
	server.signIn(testEmail, testPassword).requireStatus(200)
}

func TestSecretsAreNeitherStoredNorLogged(t *testing.T) {
	server := startServer(t)
	session := server.createAccount(testEmail)
	code := server.requestMail("/auth/forgot-password", testEmail).Code
	server.send("GET", "/account", session.AccessToken, nil).requireStatus(200)
	selector, verifier, _ := strings.Cut(session.RefreshToken, ".")

	var stored string
	require.NoError(t, server.db.Raw(`
		SELECT concat(password_hash, encode(code_hash || selector_hash || verifier_hash, 'escape'))
		FROM accounts, mailed_codes, sessions`).Scan(&stored).Error)

	require.NotEmpty(t, stored)
	for _, secret := range []string{testPassword, code, selector, verifier} {
		assert.NotContains(t, stored, secret)
	}
	for _, secret := range []string{testEmail, testPassword, `"` + code, selector, verifier, session.AccessToken} {
		assert.NotContains(t, server.logs.String(), secret)
	}
}

func TestDeletingAnAccountDeletesAllItsData(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken
	server.requestMail("/auth/forgot-password", testEmail)
	server.updatePresence(accessToken, "PA3XYZ", "JO22")
	server.uploadBatch(accessToken, newBatch(server.newSpot("K1ABC")))
	server.waitForBatches(1)
	var tables []string
	require.NoError(t, server.db.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'").Scan(&tables).Error)
	require.Len(t, tables, 7)
	for _, table := range tables {
		require.Positive(t, server.countRows(table), table)
	}

	server.send("POST", "/account/delete", accessToken, object{"password": testPassword}).requireStatus(204)

	for _, table := range tables {
		assert.Zero(t, server.countRows(table), table)
	}
	server.send("GET", "/account", accessToken, nil).requireStatus(401)
}

func TestDeletingAnAccountRequiresItsPassword(t *testing.T) {
	server := startServer(t)
	accessToken := server.createAccount(testEmail).AccessToken

	server.send("POST", "/account/delete", accessToken, object{"password": "wrong"}).requireError(403, api.ErrorCodeInvalidCredentials)

	assert.Equal(t, 1, server.countRows("accounts"))
}
