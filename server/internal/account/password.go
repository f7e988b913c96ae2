package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
)

// prehashKey is public. It only makes the digests differ from plain SHA-256 digests leaked elsewhere.
const prehashKey = "faintwave password v1"

// HashPassword returns the value of accounts.password_hash for password.
func HashPassword(password string, bcryptCost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword(prehashPassword(password), bcryptCost)
	return string(hash), err
}

func isPasswordCorrect(password, passwordHash string) bool {
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), prehashPassword(password)) == nil
}

// prehashPassword fits a password of any length into bcrypt's 72 bytes.
// NFKC makes an accented letter match however a keyboard composes it.
func prehashPassword(password string) []byte {
	digest := computeMAC([]byte(prehashKey), norm.NFKC.String(password))
	return base64.StdEncoding.AppendEncode(nil, digest)
}

func computeMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
