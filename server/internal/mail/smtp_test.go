package mail

import (
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
)

// smtpSession records one message, or answers RCPT with recipientError.
type smtpSession struct {
	recipientError error
	contents       chan string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientError }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.contents <- string(content)
	return err
}

func startSMTPServer(t *testing.T, recipientError error) (SMTPSender, <-chan string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	session := &smtpSession{recipientError: recipientError, contents: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return SMTPSender{Host: "127.0.0.1", Port: port, TLS: "none", From: "Aaspaas <mail@aaspaas.test>"}, session.contents
}

func sendAndReceive(t *testing.T, message Message) *netmail.Message {
	t.Helper()
	sender, contents := startSMTPServer(t, nil)
	if err := sender.SendMail(t.Context(), message); err != nil {
		t.Fatal(err)
	}
	received, err := netmail.ReadMessage(strings.NewReader(<-contents))
	if err != nil {
		t.Fatal(err)
	}
	return received
}

func TestSendMailDeliversHindiAndMarkupAsPlainText(t *testing.T) {
	sent := Message{To: "asha@example.test", Subject: "आपका इंटरव्यू", Body: "<b>कल</b> 🙂"}

	received := sendAndReceive(t, sent)

	subject, _ := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	body, _ := io.ReadAll(quotedprintable.NewReader(received.Body))
	actual := Message{To: strings.Trim(received.Header.Get("To"), "<>"), Subject: subject, Body: strings.TrimSpace(string(body))}
	if contentType := received.Header.Get("Content-Type"); actual != sent || !strings.HasPrefix(contentType, "text/plain") {
		t.Errorf("received %+v as %s; expected %+v as text/plain", actual, contentType, sent)
	}
}

func TestSendMailKeepsALineBreakInsideTheSubject(t *testing.T) {
	received := sendAndReceive(t, Message{To: "asha@example.test", Subject: "Cashier\r\nX-Shift: night", Body: "Hello"})

	if value := received.Header.Get("X-Shift"); value != "" {
		t.Errorf("the subject became a header with value %q", value)
	}
}

func TestSendMailReportsOnlyAPermanentFailureAsRejected(t *testing.T) {
	for code, expected := range map[int]bool{451: false, 550: true} {
		sender, _ := startSMTPServer(t, &smtp.SMTPError{Code: code, Message: "not now"})

		err := sender.SendMail(t.Context(), Message{To: "asha@example.test"})

		if err == nil || errors.Is(err, ErrRejected) != expected {
			t.Errorf("code %d gave error %v; expected a failure with ErrRejected = %t", code, err, expected)
		}
	}
}

func TestSendMailErrorOmitsTheRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t, &smtp.SMTPError{Code: 550, Message: "asha@example.test is unknown"})

	err := sender.SendMail(t.Context(), Message{To: "asha@example.test"})

	if err == nil || strings.Contains(err.Error(), "asha") {
		t.Errorf("error = %v; expected one without the address", err)
	}
}

func TestSendMailRefusesAServerWithoutRequiredTLS(t *testing.T) {
	sender, contents := startSMTPServer(t, nil)
	sender.TLS = "starttls"

	err := sender.SendMail(t.Context(), Message{To: "asha@example.test"})

	if err == nil || len(contents) > 0 {
		t.Errorf("error = %v with %d messages delivered; expected a failure and none", err, len(contents))
	}
}
