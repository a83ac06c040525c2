package search

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
	"aaspaas/internal/store"
)

var (
	titles       = []string{"Delivery Partner", "Store Cashier", "Cook (night shift)", "रसोइया", "Store Keeper"}
	companyNames = []string{"Sahyadri Mart", "Deccan Stores", "Cookwell"}
	labels       = []string{"Kothrud, Pune", "Baner, Pune", ""}
	perkLists    = [][]string{{}, {"meals"}, {"meals", "Free tea"}, {"Free tea", "meals"}, {"Cook"}}
)

// model changes a fixture at random. Its values come from small sets, so that ties are common.
type model struct {
	*fixture
	random                                   *rand.Rand
	companyIDs, jobIDs, seekerIDs, ratingIDs []uuid.UUID
}

func newModel(t *testing.T) *model {
	m := &model{fixture: newFixture(t), random: rand.New(rand.NewPCG(2026, 1))}
	for range 5 {
		m.companyIDs = append(m.companyIDs, m.insertCompany(pick(m, companyNames)))
	}
	for range 150 {
		m.addJob()
		m.addSeeker()
	}
	for range 25 {
		m.addRating()
	}
	m.loadIndex()
	return m
}

func pick[Item any](m *model, items []Item) Item { return items[m.random.IntN(len(items))] }

func (m *model) drawPoint() geo.Point {
	spread := pick(m, []float64{0, 0.001, 0.02, 0.1, 0.4})
	return geo.Point{Lat: kothrud.Lat + spread*m.random.NormFloat64(), Lng: kothrud.Lng + spread*m.random.NormFloat64()}
}

func (m *model) drawCircle() geo.Circle {
	return geo.Circle{Centre: m.drawPoint(), RadiusKm: pick(m, []int{1, 3, 10, 25, 50})}
}

// drawSkills draws from more than 64 skills, so that signatures collide.
func (m *model) drawSkills() []string {
	var skills []string
	for _, number := range m.random.Perm(pick(m, []int{6, 6, 150}))[:1+m.random.IntN(5)] {
		skills = append(skills, fmt.Sprintf("trade%d", number))
	}
	return skills
}

func (m *model) drawSalary() int { return 10000 * (1 + m.random.IntN(4)) }

func (m *model) drawFilter() JobFilter {
	filter := JobFilter{Circle: m.drawCircle()}
	switch m.random.IntN(8) {
	case 0:
		filter.JobTypes = []store.JobType{pick(m, jobTypes), pick(m, jobTypes)}
	case 1:
		filter.MinSalary = m.drawSalary()
	case 2, 3:
		filter.Keywords = pick(m, []string{"store", "cook", "store cash", "trade1", "deccan trade2", "रसो", "night co", "absent"})
	case 4:
		filter.Bounds = new(m.drawPoint().Bounds().Union(m.drawPoint().Bounds()))
	}
	return filter
}

func (m *model) addJob() {
	m.jobIDs = append(m.jobIDs, m.insertJob(pick(m, m.companyIDs)))
	m.editJob(m.jobIDs[len(m.jobIDs)-1])
}

func (m *model) editJob(id uuid.UUID) {
	point, publishedAt := m.drawPoint(), m.clock.now.Add(time.Duration(m.random.IntN(20))*time.Microsecond)
	m.execute(`
		UPDATE jobs SET lat = $2, lng = $3, title = $4, skills = $5, salary_max = $6, min_experience = $7, job_type = $8, published_at = $9,
			salary_min = $10, location_label = $11, perks = $12
		WHERE id = $1`,
		id, point.Lat, point.Lng, pick(m, titles), m.drawSkills(), m.drawSalary(), m.random.IntN(4), pick(m, jobTypes), publishedAt,
		m.random.IntN(10000), pick(m, labels), pick(m, perkLists))
}

func (m *model) addSeeker() {
	m.seekerIDs = append(m.seekerIDs, m.insertSeeker())
	m.editSeeker(m.seekerIDs[len(m.seekerIDs)-1])
}

func (m *model) editSeeker(id uuid.UUID) {
	point := m.drawPoint()
	m.execute(`
		UPDATE seeker_profiles SET home_lat = $2, home_lng = $3, skills = $4, expected_salary = $5, experience_years = $6, discoverable = $7
		WHERE user_id = $1`,
		id, point.Lat, point.Lng, m.drawSkills(), m.drawSalary(), m.random.IntN(4), m.random.IntN(5) > 0)
}

// addRating rates only the first jobs, which are never deleted.
func (m *model) addRating() {
	m.ratingIDs = append(m.ratingIDs, m.insertRating(pick(m, m.jobIDs[:30]), 1+m.random.IntN(5)))
}

func (m *model) applyRandomChanges() {
	changes := []func(){
		m.addJob, m.addSeeker, m.addRating, m.addRating, m.addRating, m.addRating,
		func() { m.editJob(pick(m, m.jobIDs)) },
		func() { m.editSeeker(pick(m, m.seekerIDs)) },
		func() {
			m.execute(`UPDATE jobs SET status = $2 WHERE id = $1`, pick(m, m.jobIDs), pick(m, []string{"closed", "draft", "open"}))
		},
		func() {
			status := pick(m, []string{"suspended", "pending", "verified", "verified", "verified", "verified"})
			m.execute(`UPDATE companies SET status = $2, name = $3 WHERE id = $1`, pick(m, m.companyIDs), status, pick(m, companyNames))
		},
		func() { m.execute(`DELETE FROM jobs WHERE id = $1`, pick(m, m.jobIDs[30:])) },
		func() { m.execute(`DELETE FROM seeker_profiles WHERE user_id = $1`, pick(m, m.seekerIDs)) },
		func() {
			m.execute(`UPDATE seeker_profiles SET home_lat = NULL, home_lng = NULL WHERE user_id = $1`, pick(m, m.seekerIDs))
		},
		func() {
			m.execute(`UPDATE interview_feedback SET voided_at = now() WHERE id = $1`, pick(m, m.ratingIDs))
		},
		func() { m.clock.now = m.clock.now.Add(20 * 24 * time.Hour) },
	}
	for range 4 {
		pick(m, changes)()
	}
}
