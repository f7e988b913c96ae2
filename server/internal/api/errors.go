// Package api holds the types generated from openapi.yaml, request validation and the error format.
package api

import (
	"math"
	"net/http"
	"time"
)

// StatusError is an error that is sent to the client as is.
type StatusError struct {
	Status int
	Body   Error
}

func (e *StatusError) Error() string {
	return e.Body.Message
}

// NewError returns an error that the client receives with the given HTTP status.
func NewError(status int, code ErrorCode, message string) *StatusError {
	return &StatusError{Status: status, Body: Error{Code: code, Message: message}}
}

// NewFieldError returns a 400 that names the invalid property.
func NewFieldError(field, reason string) *StatusError {
	err := NewError(http.StatusBadRequest, ErrorCodeInvalidRequest, field+": "+reason)
	err.Body.Field = &field
	return err
}

// NewRateLimitError returns a 429 with retryAfter rounded up to whole seconds.
func NewRateLimitError(retryAfter time.Duration) *StatusError {
	err := NewError(http.StatusTooManyRequests, ErrorCodeRateLimited, "rate limit exceeded")
	err.Body.RetryAfterSec = new(int(math.Ceil(retryAfter.Seconds())))
	return err
}

// Errors that several packages return.
var (
	ErrUnauthorized = NewError(http.StatusUnauthorized, ErrorCodeUnauthorized, "access token is missing, invalid or expired")
	ErrUnavailable  = NewError(http.StatusServiceUnavailable, ErrorCodeServiceUnavailable, "a backing service is unavailable")
)
