package search

import (
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/ranking"
)

func TestSearchSeesCommitOfOlderTransaction(t *testing.T) {
	f := newFixture(t)
	companyID := f.insertCompany("Sahyadri Mart")
	older, err := f.pool.Begin(t.Context())
	requireNoError(t, err)
	defer func() { _ = older.Rollback(t.Context()) }()
	_, err = older.Exec(t.Context(), insertJobsSQL, companyID, 1)
	requireNoError(t, err)
	f.insertJob(companyID)
	requireEqual(t, f.searchKothrud("").TotalCount, 1)

	requireNoError(t, older.Commit(t.Context()))

	requireEqual(t, f.searchKothrud("").TotalCount, 2)
}

func TestParallelWritersEachSeeTheirOwnCommit(t *testing.T) {
	f := newFixture(t)
	companyID := f.insertCompany("Sahyadri Mart")
	query := JobQuery{Filter: JobFilter{Circle: geo.Circle{Centre: kothrud, RadiusKm: 1}}, Sort: SortNewest, Page: paging.Request{Limit: 200}}
	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			for range 25 {
				jobID := f.insertJob(companyID)
				if page, err := f.syncIndex().SearchJobs(query); err != nil || !slices.Contains(page.IDs, jobID) {
					t.Errorf("the search after the insert of job %s missed it; error: %v", jobID, err)
				}
			}
		})
	}
	group.Wait()
}

func TestSyncUsesIndexAfterBulkLoad(t *testing.T) {
	f := newFixture(t)
	f.execute(insertJobsSQL, f.insertCompany("Sahyadri Mart"), 5000)
	f.execute(`ANALYZE jobs`)

	var plan []string
	batch := &pgx.Batch{}
	batch.Queue(pinPlansSQL)
	batch.Queue(`PREPARE changed_jobs AS ` + jobsSQL)
	batch.Queue(`EXPLAIN EXECUTE changed_jobs(1, '{}')`).Query(func(rows pgx.Rows) (err error) {
		plan, err = pgx.CollectRows(rows, pgx.RowTo[string])
		return err
	})
	requireNoError(t, f.pool.SendBatch(t.Context(), batch).Close())

	if text := strings.Join(plan, "\n"); strings.Contains(text, "Seq Scan") || !strings.Contains(text, "jobs_updated_xid") {
		t.Errorf("the plan does not use jobs_updated_xid:\n%s", text)
	}
}

// simulateRestore gives every job the updated_xid of a cluster that has run more transactions.
func (f *fixture) simulateRestore() {
	f.execute(`
		ALTER TABLE jobs DISABLE TRIGGER set_updated_xid;
		UPDATE jobs SET updated_xid = updated_xid + 1000000000;
		ALTER TABLE jobs ENABLE TRIGGER set_updated_xid`)
}

func TestLoadRestampsRowsFromTheFuture(t *testing.T) {
	f := newFixture(t)
	f.insertJob(f.insertCompany("Sahyadri Mart"))
	f.simulateRestore()

	f.loadIndex()

	var futureRowCount int
	requireNoError(t, f.pool.QueryRow(t.Context(), `SELECT count(*) FROM jobs WHERE updated_xid > txid_current()`).Scan(&futureRowCount))
	requireEqual(t, futureRowCount, 0)
	requireEqual(t, f.searchKothrud("").TotalCount, 1)
}

func TestSyncReloadsWhenTransactionIDsGoBackwards(t *testing.T) {
	f := newFixture(t)
	f.index.content.Load().snapshot.xmax += 1_000_000_000

	jobID := f.insertJob(f.insertCompany("Sahyadri Mart"))

	requireEqual(t, f.searchKothrud("").IDs, []uuid.UUID{jobID})
}

func TestRatingExpiresWithoutWrite(t *testing.T) {
	f := newFixture(t)
	companyID := f.insertCompany("Sahyadri Mart")
	f.insertRating(f.insertJob(companyID), 5)
	getFeedbackAfter := func(duration time.Duration) ranking.Feedback {
		f.clock.now = f.clock.now.Add(duration)
		return f.syncIndex().GetCompany(companyID).Feedback
	}

	requireEqual(t, getFeedbackAfter(ranking.FeedbackWindow-time.Microsecond), ranking.Feedback{RatingSum: 5, RatingCount: 1})
	requireEqual(t, getFeedbackAfter(time.Microsecond), ranking.Feedback{})
}
