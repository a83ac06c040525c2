package integration

import (
	"fmt"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/store"
)

// listTablesContaining returns the tables in which any column of any row contains text.
func (s *testServer) listTablesContaining(text string) []string {
	s.t.Helper()
	ctx, pool := s.t.Context(), s.app.DB.Pool
	rows, err := pool.Query(ctx, "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'")
	requireNoError(s.t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	requireNoError(s.t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		var isFound bool
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %s entry WHERE strpos(entry::text, $1) > 0)", pgx.Identifier{table}.Sanitize())
		requireNoError(s.t, pool.QueryRow(ctx, query, text).Scan(&isFound))
		return !isFound
	})
}

// expectErasedByDeletion checks that each of texts is stored, deletes the account, and checks that none is.
func (c *client) expectErasedByDeletion(texts ...string) {
	t := c.server.t
	t.Helper()
	for _, text := range texts {
		if len(c.server.listTablesContaining(text)) == 0 {
			t.Fatalf("%q is not stored before the deletion", text)
		}
	}
	c.delete("/account").expectStatus(204)
	for _, text := range texts {
		if tables := c.server.listTablesContaining(text); len(tables) > 0 {
			t.Errorf("%q remains in %v", text, tables)
		}
	}
}

const storedJPEGPrefix = `xffd8ff`

func TestDeletionLeavesNothingOfASeekerInAnyTable(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	seeker := server.createSeeker().referFriend()
	seeker.patch("/profile", object{"home_lat": 18.512345, "home_lng": 73.812345, "home_label": "Mayur Colony", "discoverable": true}).expectStatus(200)
	seeker.confirmAddress()
	seeker.setPhoto(buildPNG(t, 200, 200))
	server.requestOtp(seeker.phone)
	seeker.post("/dev/wallet/credit", object{"user_id": seeker.userID, "amount_inr": 300}).expectStatus(200)
	payout := seeker.settlePayout(decode[api.Payout](seeker.requestPayout(300), 201), "paid")
	job := recruiter.publishJob()
	hiring := hiringFixture{server: server, recruiter: recruiter, application: seeker.apply(job.ID)}
	hiring.scheduleInterviewAtEleven(object{"interview_note": "Sneha, ask for Meera"})
	recruiter.setStage(hiring.application.ID, api.StageInterviewed)
	recruiter.requestFeedback(hiring.application.ID, object{"note": "Sneha was on time"}).expectStatus(201)
	seeker.post("/disputes", object{"subject_type": "job", "subject_id": job.ID, "reason": "fake", "note": "This is Sneha"}).expectStatus(201)

	seeker.expectErasedByDeletion(
		"Sneha", seeker.phone[3:], seekerAddress, storedJPEGPrefix, "18.512345", "73.812345", "Mayur Colony", payout.DestinationMasked,
	)
}

func TestDeletionLeavesNothingOfARecruiterInAnyTable(t *testing.T) {
	recruiter := startHiring(t).recruiter
	recruiter.uploadImage("/company/logo", buildPNG(t, 200, 200)).expectStatus(200)

	recruiter.expectErasedByDeletion("Meera Joshi", recruiter.phone[3:], storedJPEGPrefix)
}

func TestEveryTokenOfADeletedAccountGets401(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	otherSession := server.signIn(seeker.phone)

	seeker.delete("/account").expectStatus(204)

	seeker.get("/account").expectRefusal(401, "session_invalid")
	otherSession.get("/profile").expectRefusal(401, "session_invalid")
}

func TestPendingPayoutBlocksDeletionUntilItSettles(t *testing.T) {
	seeker := startServer(t).createSeekerWithBalance(300)
	payout := decode[api.Payout](seeker.requestPayout(300), 201)

	refusal := seeker.delete("/account").expectRefusal(409, "payout_pending")

	expectTexts(t, refusal.Message, "delete")
	seeker.settlePayout(payout, "failed")
	seeker.delete("/account").expectStatus(204)
}

func TestDeletionWithdrawsAndAnonymisesApplications(t *testing.T) {
	hiring := startHiring(t)

	hiring.seeker.delete("/account").expectStatus(204)

	expectEqual(t, hiring.recruiter.getApplication(hiring.application.ID).Stage, api.StageWithdrawn)
	expectEqual(t, hiring.recruiter.listNotifications().Items[1].Body, "A candidate applied for Store Cashier.")
}

func TestRecruiterDeletionClosesTheJobs(t *testing.T) {
	hiring := startHiring(t)

	hiring.recruiter.delete("/account").expectStatus(204)

	expectEqual(t, hiring.seeker.searchJobs("").TotalCount, 0)
	expectEqual(t, hiring.seeker.getApplication(hiring.application.ID).Stage, api.StageRejected)
}

func TestDeletedNumberCanSignUpInTheOtherRole(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	requireNoError(t, server.app.Services.Accounts.DeleteByPhone(t.Context(), seeker.phone))

	server.signIn(seeker.phone).put("/account/role", object{"role": "employer"}).expectStatus(200)
}

func TestDeleteByPhoneRefusesAnUnknownNumber(t *testing.T) {
	server := startServer(t)

	err := server.app.Services.Accounts.DeleteByPhone(t.Context(), server.allocatePhone())

	expectEqual(t, apperr.HasCode(err, "account_not_found"), true)
}

func TestDeletionPreviewNamesWhatIsLost(t *testing.T) {
	hiring := startHiring(t)
	hiring.seeker.post("/dev/wallet/credit", object{"user_id": hiring.seeker.userID, "amount_inr": 500}).expectStatus(200)
	hiring.seeker.requestPayout(200).expectStatus(201)

	expectEqual(t, decode[api.DeletionPreview](hiring.seeker.get("/account/deletion-preview"), 200),
		api.DeletionPreview{ForfeitedBalanceINR: 300, HasPendingPayout: true, ActiveApplicationCount: 1})
	expectEqual(t, decode[api.DeletionPreview](hiring.recruiter.get("/account/deletion-preview"), 200), api.DeletionPreview{OpenJobCount: 1})
}

func TestDatabaseRefusesARowForADeletedUser(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	seeker.delete("/account").expectStatus(204)

	_, err := server.app.DB.InsertSession(t.Context(), store.InsertSessionParams{UserID: seeker.userID})

	expectEqual(t, database.IsDeletedUser(err), true)
}

func TestSeekerWritesRacingDeletionLeaveNothing(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob()
	for range 10 {
		seeker := server.createSeeker()
		requests := []func() response{
			func() response { return seeker.delete("/account") },
			func() response { return seeker.put("/profile", buildProfile(object{"email": seekerAddress})) },
			func() response { return seeker.post("/applications", object{"job_id": job.ID}) },
			func() response { return seeker.put("/saved-jobs/"+job.ID.String(), nil) },
		}

		statuses := countStatusesInParallel(len(requests), func(index int) response { return requests[index]() })

		expectEqual(t, statuses[500], 0)
		tables := server.listTablesContaining(seeker.userID.String())
		slices.Sort(tables)
		expectEqual(t, tables, []string{"search_tombstones", "users"})
		expectEqual(t, server.listTablesContaining(seekerAddress), []string{})
	}
}

func TestPublishRacingDeletionLeavesNoOpenJob(t *testing.T) {
	server := startServer(t)
	for range 10 {
		recruiter := server.createRecruiter()

		countStatusesInParallel(4, func(index int) response {
			if index == 0 {
				return recruiter.delete("/account")
			}
			return recruiter.post("/jobs", buildJobBody())
		})
	}

	expectEqual(t, server.createSeeker().searchJobs("").TotalCount, 0)
}
