package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/events"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
	tokenIssuer          = "faintwave"
)

var errInvalidRefreshToken = api.NewError(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken, "refreshToken is invalid or expired")

// session is one signed-in device. Its refresh token is "selector.verifier": the selector is constant,
// so that a superseded token still identifies the session, and the verifier changes with each refresh.
type session struct {
	ID                   uuid.UUID
	AccountID            uuid.UUID
	SelectorHash         []byte
	VerifierHash         []byte
	PreviousVerifierHash []byte
	ExpiresAt            time.Time
}

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Identity describes the holder of a valid access token.
type Identity struct {
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// Authenticate verifies accessToken and that its session still exists.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return Identity{}, api.ErrUnauthorized
	}

	var row session
	err = s.DB.WithContext(ctx).Select("account_id").Take(&row, "id = ?", claims.SessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, api.ErrUnauthorized
	}
	return Identity{AccountID: row.AccountID, ExpiresAt: claims.ExpiresAt.Time}, err
}

func (s *Service) createSession(db *gorm.DB, account Account) (api.Session, error) {
	selector, verifier := rand.Text(), rand.Text()
	row := session{
		ID:           uuid.New(),
		AccountID:    account.ID,
		SelectorHash: hashToken(selector),
		VerifierHash: hashToken(verifier),
		ExpiresAt:    s.Now().Add(refreshTokenLifetime),
	}
	if err := db.Create(&row).Error; err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(account, row.ID, selector+"."+verifier)
}

// refreshSession rotates the verifier. The previous verifier stays valid until the current one is used, because
// a phone can lose the reply. Any other verifier means that two parties hold the token, and ends the session.
func (s *Service) refreshSession(ctx context.Context, refreshToken string) (api.Session, error) {
	db := s.DB.WithContext(ctx)
	selector, verifier, _ := strings.Cut(refreshToken, ".")
	verifierHash, nextVerifier := hashToken(verifier), rand.Text()

	var row session
	rotation := db.Model(&row).Clauses(clause.Returning{}).
		Where("selector_hash = ? AND expires_at > ?", hashToken(selector), s.Now()).
		Where("? IN (verifier_hash, previous_verifier_hash)", verifierHash).
		Updates(session{
			VerifierHash:         hashToken(nextVerifier),
			PreviousVerifierHash: verifierHash,
			ExpiresAt:            s.Now().Add(refreshTokenLifetime),
		})
	if rotation.Error != nil {
		return api.Session{}, rotation.Error
	}
	if rotation.RowsAffected == 0 {
		if err := s.endSession(ctx, refreshToken); err != nil {
			return api.Session{}, err
		}
		return api.Session{}, errInvalidRefreshToken
	}

	account, err := s.getAccount(ctx, row.AccountID)
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(account, row.ID, selector+"."+nextVerifier)
}

func (s *Service) endSession(ctx context.Context, refreshToken string) error {
	selector, _, _ := strings.Cut(refreshToken, ".")
	var row session
	deletion := s.DB.WithContext(ctx).Clauses(clause.Returning{}).Delete(&row, "selector_hash = ?", hashToken(selector))
	if deletion.Error != nil || deletion.RowsAffected == 0 {
		return deletion.Error
	}
	s.publishRevocation(ctx, row.AccountID)
	return s.RemovePresence(ctx, row.AccountID)
}

// publishRevocation makes every instance close the account's WebSockets. Call it after the deletion is committed.
func (s *Service) publishRevocation(ctx context.Context, accountID uuid.UUID) {
	s.Bus.Publish(ctx, events.Event{RevokedAccountID: accountID})
}

func (s *Service) issueTokens(account Account, sessionID uuid.UUID, refreshToken string) (api.Session, error) {
	claims := accessClaims{
		SessionID: sessionID,
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    tokenIssuer,
			Subject:   account.ID.String(),
			ExpiresAt: jwt.NewNumericDate(s.Now().Add(accessTokenLifetime)),
		},
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenSecret)
	return api.Session{
		AccessToken:  accessToken,
		ExpiresInSec: int(accessTokenLifetime.Seconds()),
		RefreshToken: refreshToken,
		Account:      api.Account{ID: account.ID, Email: account.Email},
	}, err
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
