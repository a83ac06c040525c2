package integration

import (
	"sync"
	"testing"

	"aaspaas/internal/api"
)

// sendDuringDeletion deletes the account of c, and calls send while the deletion holds the lock on that user.
// A request that takes another lock before that one deadlocks with the deletion.
func (c *client) sendDuringDeletion(send func() response) (reply response) {
	server, t := c.server, c.server.t
	t.Helper()
	blocker, err := server.app.DB.Pool.Begin(t.Context())
	requireNoError(t, err)
	defer func() { _ = blocker.Rollback(t.Context()) }()           // Needed only when the test fails early.
	_, err = blocker.Exec(t.Context(), "LOCK TABLE audit_entries") // The first table that a deletion writes.
	requireNoError(t, err)

	var deletion response
	var requests sync.WaitGroup
	requests.Go(func() { deletion = c.delete("/account") })
	server.waitUntilBlocked(1)
	requests.Go(func() { reply = send() })
	server.waitUntilBlocked(2)
	requireNoError(t, blocker.Rollback(t.Context()))
	requests.Wait()

	deletion.expectStatus(204)
	return reply
}

func (s *testServer) waitUntilBlocked(statementCount int) {
	s.t.Helper()
	waitUntil(s.t, "the statements wait for a lock", func() bool {
		return s.queryInt("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == statementCount
	})
}

func TestCodeOfAnAccountBeingDeletedIsUnknown(t *testing.T) {
	server := startServer(t)
	referrer, referee := server.createSeeker(), server.signUp(api.RoleSeeker)
	body := buildProfile(object{"referrer_code": referrer.getProfile().ReferralCode})

	reply := referrer.sendDuringDeletion(func() response { return referee.put("/profile", body) })

	reply.expectRefusal(422, "referral_code_unknown")
}

func TestRewardSweepSkipsAnAccountBeingDeleted(t *testing.T) {
	server := startServer(t)
	referrer, referee := server.createQualifiedReferral()

	reply := referrer.sendDuringDeletion(func() response { return referee.post("/dev/clock/advance", object{"hours": 7 * 24}) })

	reply.expectStatus(200)
	expectEqual(t, server.queryInt("SELECT count(*) FROM wallet_entries"), 0)
}

func TestLogoUploadDuringDeletionIsRefused(t *testing.T) {
	recruiter, logo := startServer(t).createRecruiter(), buildPNG(t, 20, 20)
	recruiter.uploadImage("/company/logo", logo).expectStatus(200)

	reply := recruiter.sendDuringDeletion(func() response { return recruiter.uploadImage("/company/logo", logo) })

	reply.expectRefusal(401, "session_invalid")
}

func TestInviteDuringDeletionOfItsSenderIsRefused(t *testing.T) {
	hiring := startHiring(t)
	invitee := hiring.server.createSeeker(object{"discoverable": true})

	reply := hiring.recruiter.sendDuringDeletion(func() response { return hiring.recruiter.requestInvite(hiring.job.ID, invitee) })

	reply.expectRefusal(401, "session_invalid")
}
