package apperr

import "net/http"

var statusByKind = map[Kind]int{
	KindMalformed:       http.StatusBadRequest,
	KindInvalid:         http.StatusUnprocessableEntity,
	KindUnauthenticated: http.StatusUnauthorized,
	KindForbidden:       http.StatusForbidden,
	KindNotFound:        http.StatusNotFound,
	KindConflict:        http.StatusConflict,
	KindTooLarge:        http.StatusRequestEntityTooLarge,
	KindRateLimited:     http.StatusTooManyRequests,
	KindUnavailable:     http.StatusServiceUnavailable,
}

// HTTPStatus returns the status code that reports the refusal.
func (e *Error) HTTPStatus() int { return statusByKind[e.Kind] }
