package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
)

// OtpResendDelay is the shortest time between two codes for one number.
const OtpResendDelay = 30 * time.Second

const (
	otpDigitCount   = 6
	otpLifetime     = 10 * time.Minute
	maxOtpAttempts  = 5
	otpLimitWindow  = time.Hour
	maxOtpsInWindow = 5
)

var errOtpExpired = apperr.Invalid("otp_expired", "code")

// RequestOtp sends a new code, which replaces any earlier one, and returns the number in E.164 form.
func (s *Service) RequestOtp(ctx context.Context, typedPhone string) (string, error) {
	phone, err := ParsePhone(typedPhone)
	if err != nil {
		return "", err
	}
	code, err := generateOtpCode()
	if err != nil {
		return "", err
	}
	otpID, err := s.storeOtp(ctx, phone, code)
	if err != nil {
		return "", err
	}
	body := i18n.Translate(i18n.FromContext(ctx), "sms.otp", i18n.Params{"Code": code})
	if err := s.SmsSender.SendSms(ctx, phone, body); err != nil {
		slog.ErrorContext(ctx, "send SMS", "error", err)
		// An undelivered code does not count towards the limits. A cancelled request leaves it counted.
		return "", errors.Join(apperr.Unavailable("sms_failed"), s.DB.DeleteOtp(ctx, otpID))
	}
	return phone, nil
}

// ConsumeOtp uses up the newest code of a number, and returns the number in E.164 form.
func (s *Service) ConsumeOtp(ctx context.Context, typedPhone, typedCode string) (string, error) {
	phone, err := ParsePhone(typedPhone)
	if err != nil {
		return "", err
	}
	code, err := ParseOtpCode(typedCode)
	if err != nil {
		return "", err
	}
	// The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
	otp, err := s.DB.CountOtpAttempt(ctx, phone)
	now := s.Clock.Now()
	switch {
	case database.IsNotFound(err):
		return "", errOtpExpired
	case err != nil:
		return "", fmt.Errorf("count attempt: %w", err)
	case otp.UsedAt != nil || now.Sub(otp.CreatedAt) >= otpLifetime:
		return "", errOtpExpired
	case otp.AttemptCount > maxOtpAttempts:
		return "", apperr.Invalid("otp_attempts_exhausted", "code")
	case bcrypt.CompareHashAndPassword(otp.CodeHash, s.signOtp(phone, code)) != nil:
		return "", apperr.Invalid("otp_wrong", "code")
	}
	rowCount, err := s.DB.MarkOtpUsed(ctx, store.MarkOtpUsedParams{ID: otp.ID, Now: now})
	if err != nil {
		return "", fmt.Errorf("mark code used: %w", err)
	}
	if rowCount == 0 {
		return "", errOtpExpired
	}
	return phone, nil
}

func (s *Service) storeOtp(ctx context.Context, phone, code string) (otpID int64, err error) {
	// No bcrypt cost protects a million possible codes; the key in signOtp does.
	codeHash, err := bcrypt.GenerateFromPassword(s.signOtp(phone, code), bcrypt.MinCost)
	if err != nil {
		return 0, fmt.Errorf("hash code: %w", err)
	}
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		if err := tx.LockPhone(ctx, phone); err != nil {
			return err
		}
		now := s.Clock.Now()
		sendTimes, err := tx.ListOtpTimes(ctx, store.ListOtpTimesParams{Phone: phone, Since: now.Add(-otpLimitWindow)})
		if err != nil {
			return err
		}
		if err := checkSendLimits(sendTimes, now); err != nil {
			return err
		}
		otpID, err = tx.InsertOtp(ctx, store.InsertOtpParams{Phone: phone, CodeHash: codeHash, Now: now})
		return err
	})
	return otpID, err
}

// checkSendLimits takes the sendTimes inside otpLimitWindow, newest first.
func checkSendLimits(sendTimes []time.Time, now time.Time) error {
	if len(sendTimes) >= maxOtpsInWindow {
		delay := sendTimes[maxOtpsInWindow-1].Add(otpLimitWindow).Sub(now)
		return apperr.RateLimited("otp_hourly_limit").With(i18n.Params{"Minutes": math.Ceil(delay.Minutes())})
	}
	if len(sendTimes) > 0 && now.Sub(sendTimes[0]) < OtpResendDelay {
		delay := sendTimes[0].Add(OtpResendDelay).Sub(now)
		return apperr.RateLimited("otp_resend_too_soon").With(i18n.Params{"Seconds": math.Ceil(delay.Seconds())})
	}
	return nil
}

func (s *Service) signOtp(phone, code string) []byte {
	mac := hmac.New(sha256.New, s.TokenKey)
	mac.Write([]byte("otp:" + phone + ":" + code))
	return fmt.Appendf(nil, "%x", mac.Sum(nil))
}

func generateOtpCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(int64(math.Pow10(otpDigitCount))))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%0*d", otpDigitCount, number), nil
}
