package seed

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
	"aaspaas/internal/profile"
	"aaspaas/internal/ranking"
	"aaspaas/internal/store"
)

const (
	cityHalfWidthDegrees = 0.12
	localityZoom         = 12
	minLocalityRank      = 45
	day                  = 24 * time.Hour
)

// market generates the companies, jobs and seekers of each city.
type market struct {
	*tables
	random *rand.Rand
	places *gazetteer.Gazetteer
	trades []trade
	now    time.Time
}

type address struct {
	point geo.Point
	label string
}

type sampleCompany struct {
	id    uuid.UUID
	name  string
	trade trade
	city  city
}

func pick[Item any](random *rand.Rand, items []Item) Item { return items[random.IntN(len(items))] }

// pickSome returns count of the items, in their original order.
func pickSome[Item any](random *rand.Rand, items []Item, count int) []Item {
	picked := slices.Clone(items)
	for len(picked) > count {
		index := random.IntN(len(picked))
		picked = slices.Delete(picked, index, index+1)
	}
	return picked
}

func (m *market) addCity(target city) {
	localities := m.places.ListLabels(geo.Bounds{
		South: target.centre.Lat - cityHalfWidthDegrees, North: target.centre.Lat + cityHalfWidthDegrees,
		West: target.centre.Lng - cityHalfWidthDegrees, East: target.centre.Lng + cityHalfWidthDegrees,
	}, localityZoom)
	localities = slices.DeleteFunc(localities, func(label gazetteer.Label) bool { return label.Importance < minLocalityRank })

	seekers := make([]profile.Profile, target.companyCount*3/2)
	for index := range seekers {
		seekers[index] = m.addSeeker(target, m.pickAddress(localities))
	}
	for range target.companyCount {
		office := m.pickAddress(localities)
		company := m.addCompany(target, office)
		branches := []address{office, office, m.pickAddress(localities)}
		for _, position := range company.trade.Roles {
			m.addJob(company, position, pick(m.random, branches), store.JobStatusOpen)
		}
		m.addJob(company, company.trade.Roles[0], m.pickAddress(localities), store.JobStatusOpen)
		if hasInterviewed := m.random.IntN(10) < 6; hasInterviewed {
			pastJob := m.addJob(company, company.trade.Roles[0], office, store.JobStatusClosed)
			m.addInterviews(pastJob, pickSome(m.random, seekers, 5+m.random.IntN(6)))
		}
	}
}

// pickAddress returns a point within about 600 m of a locality.
func (m *market) pickAddress(localities []gazetteer.Label) address {
	centre := pick(m.random, localities).Point
	point := geo.Point{Lat: centre.Lat + (m.random.Float64()-0.5)*0.011, Lng: centre.Lng + (m.random.Float64()-0.5)*0.011}
	return address{point: point, label: m.places.Reverse(point).Label}
}

func (m *market) addUser(userRole store.UserRole) (userID uuid.UUID, name string) {
	userID = uuid.New()
	m.users.add(userID, fmt.Sprintf("+916000%06d", 500_000+len(m.users.rows)), userRole, "en", 1, m.now.Add(-200*day))
	return userID, pick(m.random, firstNames) + " " + pick(m.random, lastNames)
}

func (m *market) addSeeker(target city, home address) profile.Profile {
	position := pick(m.random, pick(m.random, m.trades).Roles)
	userID, name := m.addUser(store.UserRoleSeeker)
	seeker := store.SeekerProfile{
		UserID: userID, HomeLat: &home.point.Lat, HomeLng: &home.point.Lng,
		Skills:          append(pickSome(m.random, position.Skills, 2+m.random.IntN(3)), target.languageSkill),
		ExperienceYears: m.random.IntN(8),
		ExpectedSalary:  position.SalaryMin + 1000*m.random.IntN(8),
	}
	// Issued codes have no zero, so these cannot collide with one.
	referralCode := fmt.Sprintf("A0%06d", len(m.profiles.rows))
	m.profiles.add(userID, name, seeker.Skills, seeker.ExperienceYears, seeker.ExpectedSalary, []string{pick(m.random, jobTypes)},
		home.point.Lat, home.point.Lng, home.label, pick(m.random, []int{5, 10, 10, 15}), m.random.IntN(10) < 8,
		store.TravelModeTwoWheeler, referralCode, m.now.Add(-200*day))
	return profile.Profile{SeekerProfile: seeker}
}

func (m *market) addCompany(target city, office address) sampleCompany {
	company := sampleCompany{id: uuid.New(), trade: pick(m.random, m.trades), city: target}
	company.name = pick(m.random, companyPrefixes) + " " + pick(m.random, company.trade.CompanySuffixes)
	status := store.CompanyStatusVerified
	if m.random.IntN(100) == 0 {
		status = store.CompanyStatusPending
	}
	m.companies.add(company.id, company.name, office.point.Lat, office.point.Lng, office.label, status, m.now.Add(-200*day))
	recruiterID, recruiterName := m.addUser(store.UserRoleEmployer)
	m.recruiters.add(recruiterID, company.id, recruiterName)
	return company
}

func (m *market) addJob(company sampleCompany, position role, workplace address, status store.JobStatus) store.Job {
	jobType := pick(m.random, jobTypes)
	payPct := company.city.payPct
	minExperience := pick(m.random, []int{0, 0, 0, 1, 1, 2, 3})
	if jobType == "part_time" || jobType == "internship" {
		payPct, minExperience = payPct*6/10, 0
	}
	scalePay := func(amount int) int { return (amount + 500*m.random.IntN(5)) * payPct / 100 / 500 * 500 }
	job := store.Job{
		ID: uuid.New(), CompanyID: company.id, Lat: workplace.point.Lat, Lng: workplace.point.Lng,
		Title: pick(m.random, position.Titles), MinExperience: minExperience,
		SalaryMin: scalePay(position.SalaryMin), SalaryMax: scalePay(position.SalaryMax - 2000),
		Skills: pickSome(m.random, position.Skills, 3+m.random.IntN(3)),
	}
	if m.random.IntN(3) == 0 {
		job.Skills = append(job.Skills, company.city.languageSkill)
	}
	perks := slices.Concat(pickSome(m.random, commonPerks, 1+m.random.IntN(2)), company.trade.Perks)
	slices.Sort(perks)
	publishedAt := m.now.Add(-time.Duration(m.random.Int64N(int64(21 * day))))
	if status == store.JobStatusClosed {
		publishedAt = m.now.Add(-130 * day)
	}
	locality, _, _ := strings.Cut(workplace.label, ",")
	description := fmt.Sprintf("%s is %s. We are hiring for the post of %s in %s.\n\nWhat you will do\n• %s\n\nHours: %s. %s",
		company.name, company.trade.Summary, job.Title, locality, strings.Join(pickSome(m.random, position.Duties, 3), "\n• "),
		pick(m.random, hoursByJobType[jobType]), pick(m.random, closingLines))
	m.jobs.add(job.ID, company.id, status, jobType, job.Lat, job.Lng, minExperience, job.SalaryMin, job.SalaryMax,
		pick(m.random, []int{1, 1, 2, 2, 3, 5, 10}), publishedAt, publishedAt, publishedAt,
		job.Title, workplace.label, job.Skills, slices.Compact(perks), description)
	return job
}

// addInterviews adds a finished application with a rating for each of seekers. The first one is hired.
func (m *market) addInterviews(job store.Job, seekers []profile.Profile) {
	lowestRating := pick(m.random, []int{2, 3, 3, 4, 4, 4})
	workplace := geo.Point{Lat: job.Lat, Lng: job.Lng}
	for index, seeker := range seekers {
		stage := store.StageRejected
		if index == 0 {
			stage = store.StageHired
		}
		applicationID, decidedAt := uuid.New(), m.now.Add(-time.Duration(30+m.random.IntN(90))*day)
		appliedAt, interviewedAt := decidedAt.Add(-6*day), decidedAt.Add(-day)
		m.applications.add(applicationID, job.ID, seeker.UserID, stage,
			ranking.ComputeMatchPct(seeker.ComputeFit(job.Skills, job.MinExperience, job.SalaryMax)),
			int(geo.MeasureDistance(*seeker.Home(), workplace)), int(geo.MeasureDistance(seeker.Home().PrivacyCellCentre(), workplace)),
			appliedAt, decidedAt)
		m.events.add(applicationID, store.StageApplied, appliedAt)
		m.events.add(applicationID, store.StageInterviewed, interviewedAt)
		m.events.add(applicationID, stage, decidedAt)
		m.feedback.add(applicationID, job.CompanyID, true, min(5, lowestRating+m.random.IntN(2)), interviewedAt)
	}
}
