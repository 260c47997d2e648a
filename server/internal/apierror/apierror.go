// Package apierror defines the errors that the API shows to its callers. The
// router reports any other error as "internal" and logs it.
package apierror

import (
	"errors"
	"net/http"
	"time"

	"clausemark/server/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	api.ErrorCodeBodyTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnauthenticated:     http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:  http.StatusBadRequest,
	api.ErrorCodeInvalidCode:         http.StatusBadRequest,
	api.ErrorCodeInvalidPassword:     http.StatusBadRequest,
	api.ErrorCodeForbidden:           http.StatusForbidden,
	api.ErrorCodeNotAMember:          http.StatusForbidden,
	api.ErrorCodeNotFound:            http.StatusNotFound,
	api.ErrorCodeUnknownCompany:      http.StatusBadRequest,
	api.ErrorCodeAlreadyMember:       http.StatusConflict,
	api.ErrorCodeLastPlanner:         http.StatusConflict,
	api.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	api.ErrorCodeEpochChanged:        http.StatusConflict,
	api.ErrorCodeHashMismatch:        http.StatusUnprocessableEntity,
	api.ErrorCodeUnsupportedMedia:    http.StatusUnsupportedMediaType,
	api.ErrorCodeSpeechNotConfigured: http.StatusServiceUnavailable,
	api.ErrorCodeSpeechFailed:        http.StatusBadGateway,
	api.ErrorCodeUnavailable:         http.StatusServiceUnavailable,
	api.ErrorCodeInternal:            http.StatusInternalServerError,
}

// Error is a failure with a stable code. Cause is logged and never sent.
type Error struct {
	Code    api.ErrorCode
	Message string
	Fields  []string
	Cause   error
	// RetryAfter is sent as the Retry-After header if it is positive.
	RetryAfter time.Duration
}

// New returns an error with code. fields names the request fields at fault.
func New(code api.ErrorCode, message string, fields ...string) *Error {
	return &Error{Code: code, Message: message, Fields: fields}
}

// Wrap returns an error with code and a private cause.
func Wrap(cause error, code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	apiError, ok := errors.AsType[*Error](err)
	return ok && apiError.Code == code
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Message + ": " + e.Cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// HTTPStatus returns the response status for the error's code.
func (e *Error) HTTPStatus() int { return statusByCode[e.Code] }
