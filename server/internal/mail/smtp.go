package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

const firstPermanentFailureCode = 500

// TLSMode is how the SMTP connection is encrypted: starttls, implicit, or none for a relay on the same machine.
type TLSMode string

var optionByTLSMode = map[TLSMode]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"implicit": gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// UnmarshalText refuses an unknown mode when the settings are read.
func (m *TLSMode) UnmarshalText(text []byte) error {
	*m = TLSMode(text)
	if optionByTLSMode[*m] == nil {
		return fmt.Errorf("SMTP_TLS is %q; expected starttls, implicit or none", text)
	}
	return nil
}

// SMTPSender sends each message over a new SMTP connection.
type SMTPSender struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     int     `env:"SMTP_PORT" envDefault:"587"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"SMTP_FROM,notEmpty"`
}

// SendMail implements Sender.
func (s SMTPSender) SendMail(ctx context.Context, message Message) error {
	content := gomail.NewMsg()
	if err := content.From(s.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := content.To(message.To); err != nil {
		return fmt.Errorf("%w: malformed recipient", ErrRejected)
	}
	content.Subject(message.Subject)
	content.SetBodyString(gomail.TypeTextPlain, message.Body)

	options := []gomail.Option{optionByTLSMode[s.TLS], gomail.WithPort(s.Port)}
	if s.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(s.Username), gomail.WithPassword(s.Password))
	}
	client, err := gomail.NewClient(s.Host, options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, content)
	if content.IsDelivered() {
		return nil // A failure to close the connection must not cause a second copy.
	}
	return describeFailure(err)
}

// describeFailure replaces a SendError, whose text contains the recipient, with its reason and reply code.
func describeFailure(err error) error {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return err
	}
	failure := fmt.Errorf("%s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
	if sendError.ErrorCode() >= firstPermanentFailureCode {
		return fmt.Errorf("%w: %w", ErrRejected, failure)
	}
	return failure
}
