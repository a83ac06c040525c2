package fake

import (
	"context"
	"slices"
	"sync"

	"aaspaas/internal/mail"
)

// MailInbox keeps messages instead of sending them.
type MailInbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// SendMail implements mail.Sender.
func (i *MailInbox) SendMail(_ context.Context, message mail.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	return nil
}

// ListMessages returns the messages to address, newest first. An empty address selects all.
func (i *MailInbox) ListMessages(address string) []mail.Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	selected := append([]mail.Message{}, i.messages...)
	slices.Reverse(selected)
	return slices.DeleteFunc(selected, func(message mail.Message) bool { return address != "" && message.To != address })
}
