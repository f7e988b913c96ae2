package test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/api"
)

func TestEverySecuredOperationRejectsInvalidTokens(t *testing.T) {
	server := startServer(t)
	expiredToken := server.createAccount(testEmail).AccessToken
	server.clock.advance(15 * time.Minute)
	claims := jwt.MapClaims{}
	_, parts, err := jwt.NewParser().ParseUnverified(server.createAccessToken(testEmail), claims)
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))
	require.NoError(t, err)
	alteredToken := strings.Join([]string{parts[0], parts[1], strings.Split(expiredToken, ".")[2]}, ".")
	contract, err := loadContract()
	require.NoError(t, err)

	securedCount := 0
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				continue
			}
			securedCount++
			for _, token := range []string{"", "garbage", expiredToken, unsignedToken, foreignToken, alteredToken} {
				server.send(method, path, token, nil).requireError(401, api.ErrorCodeUnauthorized)
			}
		}
	}
	assert.Equal(t, 7, securedCount)
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	server := startServer(t)
	first := server.createAccount(testEmail)
	server.clock.advance(time.Hour)

	second := decodeBody[api.Session](server.refresh(first.RefreshToken), 200)

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	server.send("GET", "/account", second.AccessToken, nil).requireStatus(200)
}

func TestRefreshCanBeRetriedAfterALostReply(t *testing.T) {
	server := startServer(t)
	first := server.createAccount(testEmail)
	server.refresh(first.RefreshToken).requireStatus(200)

	retried := decodeBody[api.Session](server.refresh(first.RefreshToken), 200)

	server.refresh(retried.RefreshToken).requireStatus(200)
}

func TestReusingASupersededRefreshTokenEndsTheSession(t *testing.T) {
	server := startServer(t)
	first := server.createAccount(testEmail)
	second := decodeBody[api.Session](server.refresh(first.RefreshToken), 200)
	third := decodeBody[api.Session](server.refresh(second.RefreshToken), 200)

	server.refresh(first.RefreshToken).requireError(401, api.ErrorCodeInvalidRefreshToken)

	server.refresh(third.RefreshToken).requireError(401, api.ErrorCodeInvalidRefreshToken)
	server.send("GET", "/account", third.AccessToken, nil).requireStatus(401)
}

func TestAlteredRefreshTokenIsRejected(t *testing.T) {
	server := startServer(t)
	session := server.createAccount(testEmail)

	for _, token := range []string{"garbage", ".", session.AccessToken, "A" + session.RefreshToken, session.RefreshToken + "A"} {
		server.refresh(token).requireError(401, api.ErrorCodeInvalidRefreshToken)
	}
}

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	server := startServer(t)
	session := server.createAccount(testEmail)
	for range 2 {
		server.clock.advance(89 * 24 * time.Hour)
		session = decodeBody[api.Session](server.refresh(session.RefreshToken), 200)
	}

	server.clock.advance(90 * 24 * time.Hour)

	server.waitUntil("the session is deleted", func() bool { return server.countRows("sessions") == 0 })
	server.refresh(session.RefreshToken).requireError(401, api.ErrorCodeInvalidRefreshToken)
}

func TestSignOutEndsOneSessionAndRemovesPresence(t *testing.T) {
	server := startServer(t)
	session := server.createAccount(testEmail)
	otherDeviceToken := server.createAccessToken(testEmail)
	server.updatePresence(session.AccessToken, "PA3XYZ", "JO22")

	for range 2 {
		server.send("POST", "/auth/sign-out", "", object{"refreshToken": session.RefreshToken}).requireStatus(204)
	}

	server.refresh(session.RefreshToken).requireStatus(401)
	server.send("GET", "/account", session.AccessToken, nil).requireStatus(401)
	assert.Empty(t, server.listOnline(otherDeviceToken).Peers)
}
