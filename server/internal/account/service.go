// Package account implements registration, sign-in, sessions and account deletion.
package account

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/events"
	"faintwave.app/server/internal/jobs"
	"faintwave.app/server/internal/mailer"
	"faintwave.app/server/internal/ratelimit"
	"faintwave.app/server/internal/storage"
)

var (
	errSignInFailed  = api.NewError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials, "email or password is wrong")
	errWrongPassword = api.NewError(http.StatusForbidden, api.ErrorCodeInvalidCredentials, "password is wrong")

	passwordAttemptRule = ratelimit.Rule{Name: "password", Limit: 10, Window: 15 * time.Minute}
)

// Account is a row of accounts. A row exists only after its address is verified.
type Account struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// Options holds the dependencies of a Service.
type Options struct {
	DB          *gorm.DB
	Bus         *events.Bus
	Limiter     *ratelimit.Limiter
	MailQueue   *jobs.Queue[MailJob]
	Mailer      mailer.Sender
	Now         func() time.Time
	TokenSecret []byte
	BcryptCost  int
	// RemovePresence is called when an account signs out or is deleted.
	RemovePresence func(ctx context.Context, accountID uuid.UUID) error
}

// Service implements the account operations. Every email parameter is already in lower case.
type Service struct {
	Options
	// decoyHash is compared when an address has no account, so that the reply takes the same time.
	decoyHash string
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	decoyHash, err := HashPassword(uuid.NewString(), options.BcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{Options: options, decoyHash: decoyHash}, nil
}

func (s *Service) createAccount(ctx context.Context, email, code, password string) (api.Session, error) {
	return s.redeemCode(ctx, purposeRegister, email, code, password, func(tx *gorm.DB, passwordHash string) (Account, error) {
		account := Account{ID: uuid.New(), Email: email, PasswordHash: passwordHash, CreatedAt: s.Now()}
		err := tx.Create(&account).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return account, errInvalidCode
		}
		return account, err
	})
}

func (s *Service) resetPassword(ctx context.Context, email, code, password string) (api.Session, error) {
	reply, err := s.redeemCode(ctx, purposeReset, email, code, password, func(tx *gorm.DB, passwordHash string) (Account, error) {
		account, exists, err := findAccount(tx, email)
		if err != nil {
			return account, err
		}
		if !exists {
			return account, errInvalidCode
		}
		if err := tx.Model(&account).Update("password_hash", passwordHash).Error; err != nil {
			return account, err
		}
		if err := tx.Delete(&session{}, "account_id = ?", account.ID).Error; err != nil {
			return account, err
		}
		return account, s.Limiter.ResetCount(ctx, passwordAttemptRule, email)
	})
	if err != nil {
		return reply, err
	}
	s.publishRevocation(ctx, reply.Account.ID)
	return reply, nil
}

func (s *Service) signIn(ctx context.Context, email, password string) (api.Session, error) {
	db := s.DB.WithContext(ctx)
	account, exists, err := findAccount(db, email)
	if err != nil {
		return api.Session{}, err
	}
	if !exists {
		account = Account{Email: email, PasswordHash: s.decoyHash}
	}
	isCorrect, err := s.checkPassword(ctx, account, password)
	if err != nil {
		return api.Session{}, err
	}
	if !exists || !isCorrect {
		return api.Session{}, errSignInFailed
	}

	var reply api.Session
	err = db.Transaction(func(tx *gorm.DB) error {
		// A reset during the comparison ends every session, so the old password must not start one afterwards.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Take(&account, "password_hash = ?", account.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errSignInFailed
		}
		if err != nil {
			return err
		}
		reply, err = s.createSession(tx, account)
		return err
	})
	return reply, err
}

func (s *Service) getAccount(ctx context.Context, accountID uuid.UUID) (Account, error) {
	var account Account
	err := s.DB.WithContext(ctx).Take(&account, "id = ?", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return account, api.ErrUnauthorized
	}
	return account, err
}

// deleteAccount deletes the account's codes explicitly; foreign keys cascade to every other table.
func (s *Service) deleteAccount(ctx context.Context, accountID uuid.UUID, password string) error {
	account, err := s.getAccount(ctx, accountID)
	if err != nil {
		return err
	}
	isCorrect, err := s.checkPassword(ctx, account, password)
	if err != nil {
		return err
	}
	if !isCorrect {
		return errWrongPassword
	}
	if err := s.RemovePresence(ctx, accountID); err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&mailedCode{}, "email = ?", account.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&account).Error
	})
	if err != nil {
		return err
	}
	s.publishRevocation(ctx, accountID)
	return nil
}

// checkPassword compares password, subject to the limit on consecutive failures for the address.
func (s *Service) checkPassword(ctx context.Context, account Account, password string) (bool, error) {
	if err := s.Limiter.CountEvent(ctx, passwordAttemptRule, account.Email); err != nil {
		return false, err
	}
	if !isPasswordCorrect(password, account.PasswordHash) {
		return false, nil
	}
	return true, s.Limiter.ResetCount(ctx, passwordAttemptRule, account.Email)
}

// DeleteExpired deletes expired codes and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return errors.Join(
		storage.DeleteBefore(ctx, s.DB, &mailedCode{}, "expires_at", s.Now()),
		storage.DeleteBefore(ctx, s.DB, &session{}, "expires_at", s.Now()),
	)
}

func findAccount(db *gorm.DB, email string) (Account, bool, error) {
	var account Account
	result := db.Limit(1).Find(&account, "email = ?", email)
	return account, result.RowsAffected == 1, result.Error
}
