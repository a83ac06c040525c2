// Package fake holds stand-ins for the outside services, for development and tests.
package fake

import "aaspaas/internal/app"

// Services is one stand-in for each adapter.
type Services struct {
	Clock         *Clock
	SmsInbox      *SmsInbox
	MailInbox     *MailInbox
	PayoutGateway *PayoutGateway
}

// NewServices returns stand-ins in their initial state.
func NewServices() Services {
	return Services{Clock: &Clock{}, SmsInbox: &SmsInbox{}, MailInbox: &MailInbox{}, PayoutGateway: NewPayoutGateway()}
}

// Adapters returns the stand-ins in the form that app.New takes.
func (s Services) Adapters() app.Adapters {
	return app.Adapters{Clock: s.Clock, SmsSender: s.SmsInbox, MailSender: s.MailInbox, PayoutGateway: s.PayoutGateway}
}
