package integration

import (
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

type inviteFixture struct {
	recruiter, seeker *client
	invite            api.Invite
}

func startInvite(t *testing.T) inviteFixture {
	t.Helper()
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker(object{"discoverable": true})
	invite := decode[api.Invite](recruiter.requestInvite(recruiter.publishJob().ID, seeker), 201)
	return inviteFixture{recruiter: recruiter, seeker: seeker, invite: invite}
}

func (c *client) requestInvite(jobID uuid.UUID, seeker *client) response {
	return c.post("/invites", object{"job_id": jobID, "seeker_id": seeker.userID})
}

func (c *client) listInvites() api.InvitePage {
	c.server.t.Helper()
	return decode[api.InvitePage](c.get("/invites"), 200)
}

func TestInviteIsListedWithItsJobCard(t *testing.T) {
	page := startInvite(t).seeker.listInvites()

	expectEqual(t, page.TotalCount, 1)
	expectEqual(t, page.Items[0].Job.Title, "Store Cashier")
}

func TestApplyingAcceptsTheInvite(t *testing.T) {
	fixture := startInvite(t)

	fixture.seeker.apply(fixture.invite.JobID)

	invite := decode[api.Invite](fixture.recruiter.requestInvite(fixture.invite.JobID, fixture.seeker), 200)
	expectEqual(t, invite.Status, api.InviteStatusApplied)
	expectEqual(t, fixture.seeker.listInvites().TotalCount, 0)
}

func TestDecliningRevealsNothingToTheRecruiter(t *testing.T) {
	fixture := startInvite(t)

	fixture.seeker.post("/invites/"+fixture.invite.ID.String()+"/decline", nil).expectStatus(204)

	expectEqual(t, decode[api.Invite](fixture.recruiter.requestInvite(fixture.invite.JobID, fixture.seeker), 200), fixture.invite)
	expectEqual(t, fixture.seeker.listInvites().Items, []api.Invite{})
}

func TestAnotherSeekerCannotDeclineAnInvite(t *testing.T) {
	fixture := startInvite(t)

	fixture.seeker.server.createSeeker().post("/invites/"+fixture.invite.ID.String()+"/decline", nil).expectRefusal(404, "invite_not_found")
}

func TestInviteToAClosedJobIsNotListed(t *testing.T) {
	fixture := startInvite(t)

	fixture.recruiter.closeJob(fixture.invite.JobID)

	expectEqual(t, fixture.seeker.listInvites(), api.InvitePage{Items: []api.Invite{}})
}

func TestClosedJobStaysReadableOnlyForTheInvitedSeeker(t *testing.T) {
	fixture := startInvite(t)
	jobID := fixture.invite.JobID

	fixture.recruiter.closeJob(jobID)

	expectEqual(t, fixture.seeker.getJobDetail(jobID).Card.Status, api.JobStatusClosed)
	fixture.seeker.server.createSeeker().get("/jobs/"+jobID.String()).expectRefusal(404, "job_not_found")
}

func TestInviteRefusals(t *testing.T) {
	server := startServer(t)
	recruiter, pending := server.createRecruiter(), server.createPendingRecruiter()
	seeker, job := server.createSeeker(object{"discoverable": true}), recruiter.publishJob()
	seeker.apply(job.ID)

	pending.requestInvite(pending.publishJob().ID, seeker).expectRefusal(403, "company_not_verified")
	recruiter.requestInvite(job.ID, server.createSeeker()).expectRefusal(404, "invitee_not_found")
	recruiter.requestInvite(job.ID, seeker).expectRefusal(409, "invitee_has_applied")
	recruiter.requestInvite(recruiter.publishJob(object{"status": "draft"}).ID, seeker).expectRefusal(409, "invite_needs_open_job")
}

func TestCompanySendsAtMost100InvitesADay(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	seekers, jobs := make([]*client, 11), make([]api.Job, 11)
	for index := range seekers {
		seekers[index], jobs[index] = server.createSeeker(object{"discoverable": true}), recruiter.publishJob()
	}

	counts := countStatusesInParallel(105, func(index int) response { return recruiter.requestInvite(jobs[index/11].ID, seekers[index%11]) })

	expectEqual(t, counts, map[int]int{201: 100, 429: 5})
	server.advanceClock(24)
	recruiter.requestInvite(jobs[10].ID, seekers[0]).expectStatus(201)
}
