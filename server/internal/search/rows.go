package search

import (
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"aaspaas/internal/geo"
	"aaspaas/internal/ranking"
	"aaspaas/internal/store"
)

// These statements bypass sqlc, whose queries would hold a million rows in memory at once.
const (
	tombstonesSQL = `SELECT id FROM search_tombstones WHERE ` + isChanged

	// $3 lists the companies that have an expired rating. $4 is the start of the feedback window.
	companiesSQL = `
SELECT id, name, logo_id, status = 'verified', rating_sum, rating_count, oldest_rated_at
FROM companies, LATERAL (
    SELECT coalesce(sum(rating), 0) AS rating_sum, count(*) AS rating_count, min(created_at) AS oldest_rated_at
    FROM interview_feedback WHERE company_id = companies.id AND created_at > $4 AND voided_at IS NULL
) AS feedback
WHERE id = ANY(ARRAY(
    SELECT id FROM companies WHERE ` + isChanged + `
    UNION SELECT company_id FROM interview_feedback WHERE ` + isChanged + `
) || $3::uuid[])`

	jobColumns = `id, status = 'open', company_id, lat, lng, job_type::text, min_experience, salary_min, salary_max,
    published_at, title, location_label, skills, perks`

	// The second part reads the open jobs of each changed company, which may have gained or lost its verification.
	// A load, whose $1 is zero, reads every job in the first part.
	jobsSQL = `
SELECT ` + jobColumns + ` FROM jobs WHERE ` + isChanged + `
UNION ALL
SELECT ` + jobColumns + ` FROM jobs
WHERE $1 > 0 AND status = 'open' AND company_id = ANY(ARRAY(SELECT id FROM companies WHERE ` + isChanged + `))`

	seekersSQL = `
SELECT user_id, discoverable, home_lat, home_lng, experience_years, expected_salary, skills
FROM seeker_profiles WHERE ` + isChanged
)

func getWindowStart(now time.Time) time.Time { return now.Add(-ranking.FeedbackWindow) }

// applyRows scans each row into targets, then calls apply under the write lock.
func (c *content) applyRows(rows pgx.Rows, targets []any, apply func()) error {
	_, err := pgx.ForEachRow(rows, targets, func() error {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		apply()
		return nil
	})
	return err
}

func (c *content) applyTombstones(rows pgx.Rows) error {
	var id pgtype.UUID
	return c.applyRows(rows, []any{&id}, func() {
		c.jobs.remove(id.Bytes)
		c.seekers.remove(id.Bytes)
	})
}

func (c *content) applyCompanies(rows pgx.Rows) error {
	var (
		id            pgtype.UUID
		row           companyRow
		oldestRatedAt pgtype.Timestamptz
	)
	targets := []any{&id, &row.Name, &row.LogoID, &row.IsVerified, &row.Feedback.RatingSum, &row.Feedback.RatingCount, &oldestRatedAt}
	return c.applyRows(rows, targets, func() {
		row.id, row.nameTerm, row.expiry = id.Bytes, c.vocabulary.internText(row.Name), never
		if oldestRatedAt.Valid {
			row.expiry = oldestRatedAt.Time.Add(ranking.FeedbackWindow).UnixMicro()
		}
		c.companies.put(row)
	})
}

func (c *content) applyJobs(rows pgx.Rows) error {
	var (
		job                           record
		id, companyID                 pgtype.UUID
		isOpen                        bool
		jobType, title, locationLabel string
		publishedAt                   pgtype.Timestamptz
		skills, perks                 []string
	)
	targets := []any{
		&id, &isOpen, &companyID, &job.point.Lat, &job.point.Lng, &jobType, &job.experienceYears, &job.salaryMin, &job.salary,
		&publishedAt, &title, &locationLabel, &skills, &perks,
	}
	return c.applyRows(rows, targets, func() {
		c.jobs.remove(id.Bytes)
		companyIndex, isVerified := c.companies.findVerified(companyID.Bytes)
		// A job type is unknown while a later release, which adds it, is being rolled out.
		if !isOpen || !isVerified || !slices.Contains(jobTypes, store.JobType(jobType)) {
			return
		}
		job.id, job.companyIndex, job.publishedAtMicros = id.Bytes, companyIndex, publishedAt.Time.UnixMicro()
		job.jobTypeIndex, job.locationLabel = getJobTypeIndex(store.JobType(jobType)), c.vocabulary.internLabel(locationLabel)
		job.skills = appendTerms(job.skills[:0], skills, c.vocabulary.internSkill)
		job.titleWords = appendTerms(job.titleWords[:0], strings.Fields(title), c.vocabulary.internText)
		job.perks = appendTerms(job.perks[:0], perks, c.vocabulary.internLabel)
		c.jobs.add(&job)
	})
}

func (c *content) applySeekers(rows pgx.Rows) error {
	var (
		seeker         record
		id             pgtype.UUID
		isDiscoverable bool
		lat, lng       pgtype.Float8
		skills         []string
	)
	targets := []any{&id, &isDiscoverable, &lat, &lng, &seeker.experienceYears, &seeker.salary, &skills}
	return c.applyRows(rows, targets, func() {
		c.seekers.remove(id.Bytes)
		if !isDiscoverable || !lat.Valid {
			return
		}
		// The home itself never enters the index, so no query can reveal more than its cell.
		seeker.id, seeker.point = id.Bytes, geo.Point{Lat: lat.Float64, Lng: lng.Float64}.PrivacyCellCentre()
		seeker.skills = appendTerms(seeker.skills[:0], skills, c.vocabulary.internSkill)
		c.seekers.add(&seeker)
	})
}

var jobTypes = []store.JobType{store.JobTypeFullTime, store.JobTypePartTime, store.JobTypeInternship, store.JobTypeContract}

func getJobTypeIndex(jobType store.JobType) uint8 { return uint8(slices.Index(jobTypes, jobType)) }
