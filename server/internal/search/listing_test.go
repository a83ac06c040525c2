package search

import (
	"testing"

	"github.com/jackc/pgx/v5"
)

func TestListingsEqualTheVisibleRowsUnderRandomChanges(t *testing.T) {
	m := newModel(t)
	for range stepCount {
		m.applyRandomChanges()

		requireEqual(t, m.syncIndex().ListListings(m.jobIDs), m.readVisibleListings())
	}
}

func (m *model) readVisibleListings() []Listing {
	rows, _ := m.pool.Query(m.t.Context(), `
		SELECT j.id, company_id, title, location_label, job_type, salary_min, salary_max, min_experience, lat, lng, skills, perks, published_at
		FROM jobs j JOIN companies c ON c.id = company_id WHERE j.status = 'open' AND c.status = 'verified'
		ORDER BY array_position($1::uuid[], j.id)`, m.jobIDs)
	listings, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (job Listing, err error) {
		err = row.Scan(&job.ID, &job.CompanyID, &job.Title, &job.LocationLabel, &job.JobType, &job.SalaryMin, &job.SalaryMax,
			&job.MinExperience, &job.Point.Lat, &job.Point.Lng, &job.Skills, &job.Perks, &job.PublishedAt)
		return job, err
	})
	requireNoError(m.t, err)
	return listings
}
