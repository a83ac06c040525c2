package integration

import (
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"aaspaas/dev/fake"
	"aaspaas/internal/api"
	"aaspaas/internal/clock"
)

func (s *testServer) createSeekerWithBalance(amountINR int) *client {
	s.t.Helper()
	seeker := s.createSeeker()
	seeker.post("/dev/wallet/credit", object{"user_id": seeker.userID, "amount_inr": amountINR}).expectStatus(200)
	return seeker
}

func (c *client) requestPayoutWithKey(idempotencyKey string, amountINR int) response {
	return c.withHeader("Idempotency-Key", idempotencyKey).
		post("/payouts", object{"amount_inr": amountINR, "method": "upi", "upi_id": "priya.kale@okaxis"})
}

func (c *client) requestPayout(amountINR int) response {
	return c.requestPayoutWithKey(rand.Text(), amountINR)
}

// settlePayout approves a payout with the given answer of the gateway, and returns its new state.
func (c *client) settlePayout(payout api.Payout, outcome fake.GatewayOutcome) api.Payout {
	c.server.t.Helper()
	c.post("/dev/payouts/"+payout.ID.String()+"/settle", object{"outcome": outcome}).expectStatus(200)
	return c.getPayout(payout)
}

func (c *client) getPayout(payout api.Payout) api.Payout {
	c.server.t.Helper()
	return decode[api.Payout](c.get("/payouts/"+payout.ID.String()), 200)
}

func (c *client) getWallet() api.Wallet {
	c.server.t.Helper()
	return decode[api.Wallet](c.get("/wallet"), 200)
}

// listLedgerAmounts returns the amounts of the ledger, newest first.
func (c *client) listLedgerAmounts() (amounts []int) {
	c.server.t.Helper()
	for _, entry := range decode[api.WalletEntryPage](c.get("/wallet/entries?limit=100"), 200).Items {
		amounts = append(amounts, entry.AmountINR)
	}
	return amounts
}

func TestWithdrawalBelowTheMinimumExplainsIt(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(150)

	refusal := seeker.requestPayout(150).expectRefusal(422, "payout_below_minimum")

	expectEqual(t, refusal.Message, "The minimum withdrawal is ₹200. You have ₹150.")
}

func TestWithdrawalAboveTheBalanceIsRefused(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(300)

	seeker.requestPayout(301).expectRefusal(422, "payout_above_balance")
}

func TestPayoutIsDebitedWhenRequested(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(500)

	payout := decode[api.Payout](seeker.requestPayout(300), 201)

	expectEqual(t, payout.Status, api.PayoutStatusRequested)
	expectEqual(t, seeker.getWallet().WithdrawableINR, 200)
}

func TestFailedPayoutRestoresTheBalanceWithOneReversal(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(300)
	payout := decode[api.Payout](seeker.requestPayout(300), 201)

	payout = seeker.settlePayout(payout, fake.OutcomeFailed)

	expectEqual(t, payout.Status, api.PayoutStatusFailed)
	expectEqual(t, seeker.listLedgerAmounts(), []int{300, -300, 300})
}

func TestGatewayThatPaysAndTimesOutPaysOnceWithoutAReversal(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeekerWithBalance(300)
	payout := seeker.settlePayout(decode[api.Payout](seeker.requestPayout(300), 201), fake.OutcomeTimeout)
	expectEqual(t, payout.Status, api.PayoutStatusProcessing)

	server.advanceClock(0)

	expectEqual(t, seeker.getPayout(payout).Status, api.PayoutStatusPaid)
	expectEqual(t, len(server.fakes.PayoutGateway.ListPaidTransfers()), 1)
	expectEqual(t, seeker.listLedgerAmounts(), []int{-300, 300})
}

func TestParallelWithdrawalsNeverOverdraw(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(700)

	counts := countStatusesInParallel(20, func(int) response { return seeker.requestPayout(200) })

	expectEqual(t, counts, map[int]int{201: 3, 422: 17})
	expectEqual(t, seeker.getWallet().WithdrawableINR, 100)
}

func TestRepeatedIdempotencyKeyMakesOnePayout(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(1000)

	counts := countStatusesInParallel(10, func(int) response { return seeker.requestPayoutWithKey("key-1", 200) })

	expectEqual(t, counts, map[int]int{201: 1, 200: 9})
	expectEqual(t, len(decode[api.PayoutPage](seeker.get("/payouts"), 200).Items), 1)
}

func TestIdempotencyKeyWithAnotherAmountIsRefused(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(1000)
	seeker.requestPayoutWithKey("key-1", 200).expectStatus(201)

	seeker.requestPayoutWithKey("key-1", 300).expectRefusal(409, "idempotency_key_reused")
}

// advanceToISTHour moves the clock to the given hour of the next IST day.
func (s *testServer) advanceToISTHour(hour float64) {
	now := s.fakes.Clock.Now()
	s.advanceClock(clock.StartOfDay(now).Add(24*time.Hour).Sub(now).Hours() + hour)
}

func TestDailyLimitResetsAtISTMidnight(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeekerWithBalance(20_000)
	server.advanceToISTHour(23.9)
	seeker.requestPayout(10_000).expectStatus(201)
	seeker.requestPayout(200).expectRefusal(422, "payout_above_daily_limit")

	server.advanceClock(0.1)

	seeker.requestPayout(10_000).expectStatus(201)
}

func TestDailyLimitIgnoresFailedPayouts(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(10_000)

	seeker.settlePayout(decode[api.Payout](seeker.requestPayout(10_000), 201), fake.OutcomeFailed)

	expectEqual(t, seeker.getWallet().DailyRemainingINR, 10_000)
}

func TestBankAccountIsStoredEncryptedAndReachesTheGatewayWhole(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeekerWithBalance(200)
	body := object{"amount_inr": 200, "method": "bank", "account_holder": "Priya Kale", "account_number": "0001 2345 6789", "ifsc": "sbin 0001234"}

	payout := seeker.settlePayout(decode[api.Payout](seeker.withHeader("Idempotency-Key", "key-1").post("/payouts", body), 201), fake.OutcomePaid)

	var storedRow string
	query := "SELECT p::text || encode(destination_ciphertext, 'escape') FROM payouts p"
	requireNoError(t, server.app.DB.Pool.QueryRow(t.Context(), query).Scan(&storedRow))
	expectEqual(t, strings.Contains(storedRow, "000123456789"), false)
	expectEqual(t, payout.DestinationMasked, "SBIN ••••6789")
	expectEqual(t, server.fakes.PayoutGateway.ListPaidTransfers()[0].Destination.AccountNumber, "000123456789")
}

func TestPayoutPreviewDebitsNothing(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(200)

	preview := decode[api.PayoutPreview](seeker.post("/payouts/preview", object{"amount_inr": 200, "method": "upi", "upi_id": "Priya@OKSBI"}), 200)

	expectEqual(t, preview.DestinationMasked, "pr••••@oksbi")
	expectEqual(t, seeker.getWallet().WithdrawableINR, 200)
}

func TestPayoutIdempotencyKeyMustBePrintableASCII(t *testing.T) {
	seeker := startServer(t).createSeeker()

	seeker.requestPayoutWithKey("key-\xff", 200).expectRefusal(422, "value_invalid")
}
