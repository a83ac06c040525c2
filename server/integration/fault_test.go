package integration

import (
	"bytes"
	"encoding/json"
	"net/http"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"aaspaas/internal/api"
	"aaspaas/internal/store"
	"aaspaas/internal/wallet"
)

// requestApprovedPayout leaves a payout for the workers.
func (c *cluster) requestApprovedPayout(seeker *client, amountINR int) api.Payout {
	c.t.Helper()
	ctx, payout := c.t.Context(), decode[api.Payout](seeker.requestPayout(amountINR), 201)
	requireNoError(c.t, c.app.DB.Transact(ctx, func(tx *store.Queries) error {
		return wallet.ApprovePayout(ctx, tx, payout.ID, c.fakes.Clock.Now())
	}))
	return payout
}

func (c *cluster) waitUntilPaid(seeker *client, payout api.Payout) {
	c.t.Helper()
	waitUntil(c.t, "the payout is paid", func() bool { return seeker.getPayout(payout).Status == api.PayoutStatusPaid })
}

func (c *cluster) payThroughWorker(seeker *client, amountINR int) {
	c.t.Helper()
	c.waitUntilPaid(seeker, c.requestApprovedPayout(seeker, amountINR))
}

func (c *cluster) expectMoneyAddsUp() {
	c.t.Helper()
	c.expectLedgerInvariants()
	c.expectGatewayMatchesPaidPayouts()
}

func TestWriteOnOneReplicaShowsInTheNextSearchOnTheOther(t *testing.T) {
	cluster := startCluster(t)
	recruiter, seeker := cluster.startAPI().as(cluster.createRecruiter()), cluster.startAPI().as(cluster.createSeeker())

	for range 10 {
		job := recruiter.publishJob()
		expectEqual(t, seeker.searchJobs("").TotalCount, 1)
		recruiter.closeJob(job.ID)
		expectEqual(t, seeker.searchJobs("").TotalCount, 0)
	}
}

func TestSocketOnEitherReplicaGetsAnEvent(t *testing.T) {
	cluster := startCluster(t)
	first, second := cluster.startAPI(), cluster.startAPI()
	seeker, recruiter := cluster.createSeeker(), cluster.createRecruiter()
	application := seeker.apply(recruiter.publishJob().ID)
	firstSocket, secondSocket := first.as(seeker).openEvents(), second.as(seeker).openEvents()

	first.as(recruiter).setStage(application.ID, api.StageShortlisted)

	expectEqual(t, readEvent(t, firstSocket).Notification.Type, api.NotificationTypeStatusChange)
	expectEqual(t, readEvent(t, secondSocket).Notification.Type, api.NotificationTypeStatusChange)
}

func TestReplicasShareRateLimits(t *testing.T) {
	cluster := startCluster(t)
	limit := map[string]string{"REQUESTS_PER_USER_PER_MINUTE": "1"}
	first, second, user := cluster.startAPI(limit), cluster.startAPI(limit), cluster.signIn(testPhone)

	first.as(user).get("/account").expectStatus(200)

	second.as(user).get("/account").expectRefusal(429, "too_many_requests")
}

func TestTwoWorkersRewardAndPayOnce(t *testing.T) {
	cluster := startCluster(t)
	referrer, jobID := cluster.createSeeker(), cluster.createRecruiter().publishJob().ID
	for range 10 {
		referrer.referFriend().apply(jobID)
	}
	cluster.startWorker()
	cluster.startWorker()

	_, err := cluster.app.DB.Pool.Exec(t.Context(), "UPDATE referrals SET reward_at = now()")
	requireNoError(t, err)
	waitUntil(t, "the rewards are credited", func() bool { return referrer.getWallet().PendingINR == 0 })
	for range 4 {
		cluster.payThroughWorker(referrer, 200)
	}

	expectEqual(t, referrer.getWallet().WithdrawableINR, 200)
	expectEqual(t, cluster.queryInt("SELECT count(*) FROM notifications WHERE type IN ('referral_reward', 'payout_result')"), 14)
	cluster.expectMoneyAddsUp()
}

func TestWorkerKilledDuringAPayoutPaysOnce(t *testing.T) {
	cluster := startCluster(t)
	var submitCount atomic.Int64
	cluster.afterTransfer = func(r *http.Request) {
		if submitCount.Add(1) == 1 {
			<-r.Context().Done()
		}
	}
	seeker, worker := cluster.createSeekerWithBalance(300), cluster.startWorker()
	payout := cluster.requestApprovedPayout(seeker, 300)
	waitUntil(t, "the gateway has paid", func() bool { return submitCount.Load() > 0 })

	worker.stop(syscall.SIGKILL)
	cluster.startWorker()

	cluster.waitUntilPaid(seeker, payout)
	expectEqual(t, submitCount.Load(), 1)
	cluster.expectMoneyAddsUp()
}

func TestEmptiedRedisLosesNoPayout(t *testing.T) {
	cluster := startCluster(t)
	seeker := cluster.createSeekerWithBalance(4000)
	redisClient := redis.NewClient(&redis.Options{Addr: cluster.redisAddress})
	defer redisClient.Close()
	cluster.startWorker()

	var payouts []api.Payout
	for range 20 {
		payouts = append(payouts, cluster.requestApprovedPayout(seeker, 200))
		requireNoError(t, redisClient.FlushAll(t.Context()).Err())
	}

	for _, payout := range payouts {
		cluster.waitUntilPaid(seeker, payout)
	}
	cluster.expectMoneyAddsUp()
}

func TestSearchAndApplyWorkWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	jobID, seeker := cluster.createRecruiter().publishJob().ID, cluster.startAPI().as(cluster.createSeeker())

	cluster.redis.stop(syscall.SIGKILL)

	expectEqual(t, seeker.searchJobs("").TotalCount, 1)
	expectEqual(t, seeker.apply(jobID).Stage, api.StageApplied)
}

func TestPayoutApprovedWhileRedisIsStoppedIsPaidAfterItReturns(t *testing.T) {
	cluster := startCluster(t)
	seeker := cluster.createSeekerWithBalance(300)
	cluster.startWorker()
	cluster.redis.stop(syscall.SIGKILL)
	payout := cluster.requestApprovedPayout(seeker, 300)

	startRedis(t, cluster.redisAddress)

	cluster.waitUntilPaid(seeker, payout)
	cluster.expectMoneyAddsUp()
}

// publishUnderFault publishes jobs from four clients, calls causeFault midway, and returns the acknowledged jobs.
func publishUnderFault(recruiter *client, causeFault func()) (acknowledgedIDs []uuid.UUID) {
	t := recruiter.server.t
	body, err := json.Marshal(buildJobBody())
	requireNoError(t, err)
	var mutex sync.Mutex
	var clients sync.WaitGroup
	var attemptCount atomic.Int64
	for range 4 {
		clients.Go(func() {
			for range 50 {
				attemptCount.Add(1)
				if jobID, isAcknowledged := tryPublish(recruiter, body); isAcknowledged {
					mutex.Lock()
					acknowledgedIDs = append(acknowledgedIDs, jobID)
					mutex.Unlock()
				}
			}
		})
	}
	waitUntil(t, "the load has started", func() bool { return attemptCount.Load() > 20 })
	causeFault()
	clients.Wait()
	return acknowledgedIDs
}

// tryPublish tolerates a failed connection, which client.send does not.
func tryPublish(recruiter *client, body []byte) (uuid.UUID, bool) {
	request, _ := http.NewRequestWithContext(recruiter.server.t.Context(), http.MethodPost, recruiter.server.url+"/jobs", bytes.NewReader(body))
	request.Header = http.Header{"Authorization": {"Bearer " + recruiter.token}, "Content-Type": {"application/json"}}
	reply, err := http.DefaultClient.Do(request)
	if err != nil {
		return uuid.Nil, false
	}
	defer reply.Body.Close()
	var job api.Job
	isAcknowledged := reply.StatusCode == http.StatusCreated && json.NewDecoder(reply.Body).Decode(&job) == nil
	return job.ID, isAcknowledged
}

func TestServiceResumesAfterEveryPostgreSQLConnectionDrops(t *testing.T) {
	cluster := startCluster(t)
	replica := cluster.startAPI(map[string]string{"PGAPPNAME": "replica"})
	cluster.startReplica(map[string]string{"RUN_API": "false", "PGAPPNAME": "replica"})
	seeker := replica.as(cluster.createSeekerWithBalance(300))

	acknowledgedIDs := publishUnderFault(replica.as(cluster.createRecruiter()), func() {
		cluster.queryInt(`SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = 'replica'`)
	})

	waitUntil(t, "search answers", func() bool { return seeker.get("/jobs").status == http.StatusOK })
	expectEqual(t, cluster.queryInt("SELECT count(*) FROM jobs WHERE id = ANY($1)", acknowledgedIDs), len(acknowledgedIDs))
	expectEqual(t, seeker.searchJobs("").TotalCount, cluster.queryInt("SELECT count(*) FROM jobs"))
	cluster.payThroughWorker(seeker, 300)
	cluster.expectMoneyAddsUp()
}

func TestSIGTERMUnderLoadAnswersEveryWriteThatItStores(t *testing.T) {
	cluster := startCluster(t)
	replica := cluster.startAPI()

	acknowledgedIDs := publishUnderFault(replica.as(cluster.createRecruiter()), func() {
		expectEqual(t, replica.stop(syscall.SIGTERM), 0)
	})

	expectEqual(t, cluster.queryInt("SELECT count(*) FROM jobs WHERE id = ANY($1)", acknowledgedIDs), len(acknowledgedIDs))
	expectEqual(t, cluster.queryInt("SELECT count(*) FROM jobs"), len(acknowledgedIDs))
}
