package search

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"aaspaas/internal/database/databasetest"
	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
)

var kothrud = geo.Point{Lat: 18.5074, Lng: 73.8077}

// insertJobsSQL inserts $2 open jobs of company $1 in Kothrud.
const insertJobsSQL = `
INSERT INTO jobs (company_id, status, job_type, lat, lng, min_experience, salary_min, salary_max, openings,
    published_at, created_at, updated_at, title, location_label, skills, perks, description)
SELECT $1, 'open', 'full_time', 18.5074, 73.8077, 0, 0, 20000, 1, now(), now(), now(), 'Cashier', 'Kothrud', '{billing}', '{}', ''
FROM generate_series(1, $2::integer) RETURNING id`

type manualClock struct{ now time.Time }

func (c *manualClock) Now() time.Time { return c.now }

// fixture is an index over a database that the test writes with plain SQL.
type fixture struct {
	t     *testing.T
	pool  *pgxpool.Pool
	clock *manualClock
	index *Index
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, pool: databasetest.Open(t).Pool, clock: &manualClock{now: time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)}}
	f.loadIndex()
	return f
}

func (f *fixture) loadIndex() {
	var err error
	f.index, err = Load(f.t.Context(), f.pool, f.clock, []byte("cursor key"))
	requireNoError(f.t, err)
}

func (f *fixture) execute(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.pool.Exec(f.t.Context(), statement, arguments...)
	requireNoError(f.t, err)
}

func (f *fixture) insertRow(statement string, arguments ...any) (id uuid.UUID) {
	f.t.Helper()
	requireNoError(f.t, f.pool.QueryRow(f.t.Context(), statement, arguments...).Scan(&id))
	return id
}

func (f *fixture) insertCompany(name string) uuid.UUID {
	return f.insertRow(`
		INSERT INTO companies (name, office_lat, office_lng, office_label, status, created_at)
		VALUES ($1, 18.5, 73.8, 'Pune', 'verified', now()) RETURNING id`, name)
}

func (f *fixture) insertJob(companyID uuid.UUID) uuid.UUID {
	return f.insertRow(insertJobsSQL, companyID, 1)
}

func (f *fixture) insertSeeker() uuid.UUID {
	return f.insertRow(`
		WITH account AS (
			INSERT INTO users (phone, language, consent_version, created_at) VALUES (gen_random_uuid(), 'en', 1, now()) RETURNING id
		)
		INSERT INTO seeker_profiles (user_id, name, skills, experience_years, expected_salary, job_types, home_lat, home_lng,
			radius_km, discoverable, travel_mode, referral_code, created_at)
		SELECT id, 'Asha', '{billing}', 1, 15000, '{}', 18.5074, 73.8077, 10, true, 'bus', id, now() FROM account RETURNING user_id`)
}

func (f *fixture) insertRating(jobID uuid.UUID, rating int) uuid.UUID {
	return f.insertRow(`
		WITH application AS (
			INSERT INTO applications (job_id, stage, match_pct, distance_tenths_km, cell_distance_tenths_km, created_at, updated_at)
			VALUES ($1, 'interviewed', 0, 0, 0, now(), now()) RETURNING id
		)
		INSERT INTO interview_feedback (application_id, company_id, attended, rating, created_at)
		SELECT id, (SELECT company_id FROM jobs WHERE id = $1), true, $2, $3 FROM application RETURNING id`, jobID, rating, f.clock.now)
}

func (f *fixture) syncIndex() View {
	f.t.Helper()
	view, err := f.index.Sync(f.t.Context())
	requireNoError(f.t, err)
	return view
}

func (f *fixture) searchKothrud(keywords string) Page {
	f.t.Helper()
	page, err := f.syncIndex().SearchJobs(JobQuery{
		Filter: JobFilter{Circle: geo.Circle{Centre: kothrud, RadiusKm: 10}, Keywords: keywords},
		Sort:   SortBest, Page: paging.Request{Limit: 20},
	})
	requireNoError(f.t, err)
	return page
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func requireEqual[Value any](t *testing.T, actual, expected Value) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); diff != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", diff)
	}
}
