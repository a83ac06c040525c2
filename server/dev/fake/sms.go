package fake

import (
	"context"
	"slices"
	"sync"
)

// Sms is one message in an SmsInbox.
type Sms struct {
	Phone string `json:"phone"`
	Body  string `json:"body"`
}

// SmsInbox keeps messages instead of sending them.
type SmsInbox struct {
	// OnMessage, if set, is called with each message.
	OnMessage func(Sms)

	mutex    sync.Mutex
	messages []Sms
}

// SendSms implements auth.SmsSender.
func (i *SmsInbox) SendSms(_ context.Context, phone, body string) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	message := Sms{Phone: phone, Body: body}
	i.messages = append(i.messages, message)
	if i.OnMessage != nil {
		i.OnMessage(message)
	}
	return nil
}

// ListMessages returns the messages to an E.164 number, newest first. An empty phone selects all.
func (i *SmsInbox) ListMessages(phone string) []Sms {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	selected := []Sms{}
	for _, message := range slices.Backward(i.messages) {
		if phone == "" || message.Phone == phone {
			selected = append(selected, message)
		}
	}
	return selected
}
