// Package apperr defines refusals: errors whose cause is safe to show to the user.
// Any other error is a failure, and is logged and reported without detail.
package apperr

import (
	"errors"

	"aaspaas/internal/i18n"
)

// Kind classifies a refusal. Inbound adapters map it to a status code.
type Kind int

// The kinds of refusal.
const (
	KindMalformed Kind = iota
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
	KindInternal
)

// Error is a refusal. Its message is the translation of "error.<Code>".
type Error struct {
	Kind   Kind
	Code   string
	Field  string
	Params i18n.Params
}

// Malformed refuses a request that cannot be parsed.
func Malformed(code string) *Error { return &Error{Kind: KindMalformed, Code: code} }

// Invalid refuses the value of a request field.
func Invalid(code, field string) *Error { return &Error{Kind: KindInvalid, Code: code, Field: field} }

// Unauthenticated refuses a caller without a valid session.
func Unauthenticated(code string) *Error { return &Error{Kind: KindUnauthenticated, Code: code} }

// Forbidden refuses a caller that lacks the right to act.
func Forbidden(code string) *Error { return &Error{Kind: KindForbidden, Code: code} }

// NotFound reports a record that is absent or belongs to someone else.
func NotFound(code string) *Error { return &Error{Kind: KindNotFound, Code: code} }

// Conflict refuses an action that the current state does not allow.
func Conflict(code string) *Error { return &Error{Kind: KindConflict, Code: code} }

// TooLarge refuses a body past its size limit.
func TooLarge(code string) *Error { return &Error{Kind: KindTooLarge, Code: code} }

// RateLimited refuses an action that may succeed later.
func RateLimited(code string) *Error { return &Error{Kind: KindRateLimited, Code: code} }

// Unavailable reports that an outside service did not do its part.
func Unavailable(code string) *Error { return &Error{Kind: KindUnavailable, Code: code} }

// With returns a copy of the refusal with the parameters of its message.
func (e *Error) With(params i18n.Params) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Field: e.Field, Params: params}
}

func (e *Error) Error() string { return "refused with code " + e.Code }

// Localize returns the message for the user.
func (e *Error) Localize(language i18n.Language) string {
	return i18n.Translate(language, "error."+e.Code, e.Params)
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code string) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Code == code
}
