package integration

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"testing"
	"time"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/mail"
)

const seekerAddress = "priya@example.test"

var confirmationLinkPattern = regexp.MustCompile(`http://127.0.0.1:8080/confirm-email\?token=(\w+)`)

// listMail empties the outbox and returns the messages to seekerAddress, newest first.
func (s *testServer) listMail() []mail.Message {
	s.t.Helper()
	s.advanceClock(0)
	return s.fakes.MailInbox.ListMessages(seekerAddress)
}

// requestAddress saves seekerAddress and returns the token of its link.
func (c *client) requestAddress() (token string) {
	c.server.t.Helper()
	c.patch("/profile", object{"email": seekerAddress}).expectStatus(200)
	return confirmationLinkPattern.FindStringSubmatch(c.server.listMail()[0].Body)[1]
}

func (c *client) confirmAddress() {
	c.server.t.Helper()
	requireNoError(c.server.t, c.server.app.Services.Mail.ConfirmAddress(c.server.t.Context(), c.requestAddress()))
}

func (c *client) isEmailConfirmed() bool {
	c.server.t.Helper()
	return decode[api.User](c.get("/account"), 200).IsEmailConfirmed
}

func (s *testServer) expectLinkRefused(token string) {
	s.t.Helper()
	if err := s.app.Services.Mail.ConfirmAddress(s.t.Context(), token); !apperr.HasCode(err, "email_link_invalid") {
		s.t.Errorf("error = %v; expected email_link_invalid", err)
	}
}

func expectTexts(t *testing.T, content string, texts ...string) {
	t.Helper()
	for _, text := range texts {
		if !strings.Contains(content, text) {
			t.Errorf("%q is missing from %q", text, content)
		}
	}
}

func TestSavingTheSameAddressKeepsItConfirmed(t *testing.T) {
	seeker := startServer(t).createSeeker()
	seeker.confirmAddress()

	seeker.patch("/profile", object{"email": seekerAddress}).expectStatus(200)

	expectEqual(t, seeker.isEmailConfirmed(), true)
}

func TestChangedAddressIsUnconfirmed(t *testing.T) {
	seeker := startServer(t).createSeeker()
	seeker.confirmAddress()

	seeker.patch("/profile", object{"email": "other@example.test"}).expectStatus(200)

	expectEqual(t, seeker.isEmailConfirmed(), false)
}

func TestLinkOfAnEarlierAddressIsRefused(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	token := seeker.requestAddress()

	seeker.patch("/profile", object{"email": "other@example.test"}).expectStatus(200)

	server.expectLinkRefused(token)
}

func TestLinkExpiresAfterTwoDays(t *testing.T) {
	server := startServer(t)
	token := server.createSeeker().requestAddress()

	server.fakes.Clock.Advance(49 * time.Hour)

	server.expectLinkRefused(token)
}

func TestConfirmationLinksStopAtFiveADay(t *testing.T) {
	seeker := startServer(t).createSeeker(object{"email": seekerAddress})

	statuses := countStatusesInParallel(8, func(int) response { return seeker.post("/account/email-confirmation", nil) })

	expectEqual(t, statuses, map[int]int{204: 4, 429: 4})
}

func TestResendNeedsAnAddress(t *testing.T) {
	startServer(t).createSeeker().post("/account/email-confirmation", nil).expectRefusal(409, "email_missing")
}

func TestInterviewDetailsGoToAConfirmedAddress(t *testing.T) {
	hiring := startHiring(t)
	hiring.seeker.confirmAddress()

	hiring.scheduleInterviewAtEleven(object{"interview_note": "Bring your <Aadhaar> {{card}}"})

	expectTexts(t, hiring.server.listMail()[0].Body, "Store Cashier", "11:00\u00a0am IST", "Kothrud", "Bring your <Aadhaar> {{card}}")
}

func TestUnconfirmedAddressGetsOnlyItsLink(t *testing.T) {
	hiring := startHiring(t)
	hiring.seeker.requestAddress()

	hiring.scheduleInterviewAtEleven()

	expectEqual(t, len(hiring.server.listMail()), 1)
}

func TestPaidPayoutSendsAReceiptWithAMaskedDestination(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeekerWithBalance(300)
	seeker.confirmAddress()

	payout := seeker.settlePayout(decode[api.Payout](seeker.requestPayout(300), 201), "paid")

	expectTexts(t, server.listMail()[0].Body, "₹300", payout.DestinationMasked, payout.ID.String())
}

// failingSender counts its attempts and fails each with err.
type failingSender struct {
	err          error
	attemptCount int
}

func (f *failingSender) SendMail(context.Context, mail.Message) error {
	f.attemptCount++
	return f.err
}

func TestOutboxRetriesOnlyATemporaryFailure(t *testing.T) {
	server := startServer(t)
	for err, expected := range map[error]int{errors.New("connection refused"): 12, fmt.Errorf("550: %w", mail.ErrRejected): 1} {
		sender := &failingSender{err: err}
		server.app.Services.Mail.Sender = sender
		server.createSeeker(object{"email": seekerAddress})

		for range 14 {
			server.advanceClock(24)
		}

		expectEqual(t, sender.attemptCount, expected)
	}
}
