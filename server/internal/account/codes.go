package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/ratelimit"
)

const (
	codeLifetime    = 15 * time.Minute
	maxCodeAttempts = 5
	maxMailRetries  = 4
)

type codePurpose string

const (
	purposeRegister codePurpose = "register"
	purposeReset    codePurpose = "reset"
)

var (
	errInvalidCode = api.NewError(http.StatusBadRequest, api.ErrorCodeInvalidCode, "code is wrong, expired or out of attempts")

	mailRules = []ratelimit.Rule{
		{Name: "mail-burst", Limit: 1, Window: 30 * time.Second},
		{Name: "mail-daily", Limit: 10, Window: 24 * time.Hour},
	}
)

type mailedCode struct {
	Email        string      `gorm:"primaryKey"`
	Purpose      codePurpose `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// MailJob requests a code. The job looks up the account and creates the code, so a request's
// duration does not depend on whether the account exists and Redis never holds a code.
type MailJob struct {
	Email   string      `json:"email"`
	Purpose codePurpose `json:"purpose"`
}

func (s *Service) requestCode(ctx context.Context, purpose codePurpose, email string) error {
	// The job needs PostgreSQL; without it the client gets a 503 instead of waiting for a mail.
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return err
	}
	for _, rule := range mailRules {
		if err := s.Limiter.CountEvent(ctx, rule, string(purpose)+":"+email); err != nil {
			return err
		}
	}
	return s.MailQueue.Enqueue(ctx, MailJob{Email: email, Purpose: purpose}, asynq.MaxRetry(maxMailRetries))
}

// SendMail handles a MailJob.
func (s *Service) SendMail(ctx context.Context, job MailJob) error {
	_, exists, err := findAccount(s.DB.WithContext(ctx), job.Email)
	if err != nil {
		return err
	}
	if job.Purpose == purposeReset && !exists {
		return nil
	}
	if job.Purpose == purposeRegister && exists {
		return s.Mailer.Send(ctx, composeExistingAccountMail(job.Email))
	}
	code, err := s.createCode(ctx, job.Purpose, job.Email)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, composeCodeMail(job.Purpose, job.Email, code))
}

// createCode stores the hash of a new code, replacing the previous one.
func (s *Service) createCode(ctx context.Context, purpose codePurpose, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	row := mailedCode{Email: email, Purpose: purpose, CodeHash: s.hashCode(purpose, email, code), ExpiresAt: s.Now().Add(codeLifetime)}
	return code, s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// redeemCode checks code. In one transaction it then deletes the code, calls savePassword and starts a session.
func (s *Service) redeemCode(
	ctx context.Context, purpose codePurpose, email, code, password string,
	savePassword func(tx *gorm.DB, passwordHash string) (Account, error),
) (api.Session, error) {
	row, err := s.checkCode(ctx, purpose, email, code)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := HashPassword(password, s.BcryptCost)
	if err != nil {
		return api.Session{}, err
	}

	var reply api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&row, "code_hash = ?", row.CodeHash)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return errInvalidCode
		}
		account, err := savePassword(tx, passwordHash)
		if err != nil {
			return err
		}
		reply, err = s.createSession(tx, account)
		return err
	})
	return reply, err
}

// checkCode counts the attempt in the statement that reads the hash, so concurrent attempts cannot exceed the limit.
func (s *Service) checkCode(ctx context.Context, purpose codePurpose, email, code string) (mailedCode, error) {
	var row mailedCode
	err := s.DB.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("email = ? AND purpose = ? AND expires_at > ? AND attempt_count < ?", email, purpose, s.Now(), maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return row, err
	}
	if !hmac.Equal(row.CodeHash, s.hashCode(purpose, email, code)) {
		return row, errInvalidCode
	}
	return row, nil
}

// hashCode is keyed, because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) hashCode(purpose codePurpose, email, code string) []byte {
	return computeMAC(s.TokenSecret, fmt.Sprintf("code %s %s %s", purpose, email, code))
}
