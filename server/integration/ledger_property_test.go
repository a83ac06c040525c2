package integration

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"

	"aaspaas/dev/fake"
	"aaspaas/internal/api"
)

// ledgerViolations counts, for each invariant, the rows that break it.
var ledgerViolations = map[string]string{
	"no ledger sums below zero": `SELECT count(*) FROM (SELECT FROM wallet_entries GROUP BY user_id HAVING sum(amount_inr) < 0) negative`,
	"a referral has a credit exactly when it is rewarded": `SELECT count(*) FROM referrals r
		WHERE (status = 'rewarded') <> EXISTS (SELECT FROM wallet_entries
			WHERE ref_id = r.id AND user_id = r.referrer_id AND amount_inr = r.reward_inr)`,
	"a payout costs its amount unless it failed": `SELECT count(*) FROM payouts p
		WHERE (SELECT sum(amount_inr) FROM wallet_entries WHERE ref_id = p.id AND user_id = p.user_id)
			IS DISTINCT FROM CASE WHEN status = 'failed' THEN 0 ELSE -amount_inr END`,
	"a deleted user has no pending payout": `SELECT count(*) FROM payouts p JOIN users u ON u.id = p.user_id
		WHERE u.deleted_at IS NOT NULL AND p.status IN ('requested', 'processing')`,
	"a deleted user has no open referral": `SELECT count(*) FROM referrals r JOIN users u ON u.id IN (r.referrer_id, r.referee_id)
		WHERE u.deleted_at IS NOT NULL AND r.status IN ('joined', 'qualified')`,
}

func (s *testServer) queryInt(query string, arguments ...any) (value int) {
	s.t.Helper()
	requireNoError(s.t, s.app.DB.Pool.QueryRow(s.t.Context(), query, arguments...).Scan(&value))
	return value
}

func (s *testServer) expectLedgerInvariants() {
	s.t.Helper()
	for invariant, query := range ledgerViolations {
		if rowCount := s.queryInt(query); rowCount > 0 {
			s.t.Fatalf("%d rows break the invariant: %s", rowCount, invariant)
		}
	}
}

// expectGatewayMatchesPaidPayouts needs every approved payout to be settled.
func (s *testServer) expectGatewayMatchesPaidPayouts() {
	s.t.Helper()
	transferredINR := 0
	for _, transfer := range s.fakes.PayoutGateway.ListPaidTransfers() {
		transferredINR += transfer.AmountINR
	}
	expectEqual(s.t, s.queryInt("SELECT coalesce(sum(amount_inr), 0) FROM payouts WHERE status = 'paid'"), transferredINR)
}

// moneyMachine takes random steps through referrals, payouts and deletion.
type moneyMachine struct {
	server           *testServer
	random           *rand.Rand
	jobID            uuid.UUID
	seekers          []*client
	requestedPayouts []api.Payout
}

// pickSeeker favours early seekers, so that some earn enough to withdraw.
func (m *moneyMachine) pickSeeker() *client {
	return m.seekers[m.random.IntN(1+m.random.IntN(min(len(m.seekers), 4)))]
}

func (m *moneyMachine) refer() {
	referee := m.pickSeeker().referFriend()
	m.seekers = append(m.seekers, referee)
	if shouldApply := m.random.IntN(5) > 0; shouldApply {
		referee.apply(m.jobID)
	}
}

func (m *moneyMachine) withdraw() {
	seeker, amountINR := m.pickSeeker(), 150+50*m.random.IntN(4)
	isAllowed := amountINR >= 200 && amountINR <= seeker.getWallet().WithdrawableINR
	if reply := seeker.requestPayout(amountINR); isAllowed {
		m.requestedPayouts = append(m.requestedPayouts, decode[api.Payout](reply, 201))
	} else {
		reply.expectStatus(422)
	}
}

func (m *moneyMachine) settle() {
	if len(m.requestedPayouts) > 0 {
		outcome := []fake.GatewayOutcome{fake.OutcomePaid, fake.OutcomeFailed, fake.OutcomeTimeout}[m.random.IntN(3)]
		m.server.newAnonymousClient().post("/dev/payouts/"+m.requestedPayouts[0].ID.String()+"/settle", object{"outcome": outcome}).expectStatus(200)
		m.requestedPayouts = m.requestedPayouts[1:]
	}
}

func (m *moneyMachine) advanceTime() { m.server.advanceClock(float64(m.random.IntN(96))) }

func (m *moneyMachine) deleteAccount() {
	if len(m.seekers) == 1 {
		return
	}
	index := m.random.IntN(len(m.seekers))
	seeker := m.seekers[index]
	if decode[api.DeletionPreview](seeker.get("/account/deletion-preview"), 200).HasPendingPayout {
		seeker.delete("/account").expectRefusal(409, "payout_pending")
		return
	}
	seeker.delete("/account").expectStatus(204)
	m.seekers = slices.Delete(m.seekers, index, index+1)
}

func TestLedgerInvariantsHoldUnderRandomSteps(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			server := startServer(t)
			m := &moneyMachine{server: server, random: rand.New(rand.NewPCG(seed, 0)), jobID: server.createRecruiter().publishJob().ID}
			m.seekers = []*client{server.createSeeker()}
			steps := []func(){m.refer, m.refer, m.withdraw, m.withdraw, m.settle, m.advanceTime, m.deleteAccount}

			for range 150 {
				steps[m.random.IntN(len(steps))]()
				server.expectLedgerInvariants()
			}

			server.advanceClock(0)
			server.expectGatewayMatchesPaidPayouts()
			expectEqual(t, server.queryInt("SELECT count(*) FROM payouts") > 0, true)
		})
	}
}
