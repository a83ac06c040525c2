package search

import (
	"cmp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/ranking"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

const stepCount = 100

func TestSearchJobsEqualsBruteForceUnderRandomChanges(t *testing.T) {
	m := newModel(t)
	for range stepCount {
		m.applyRandomChanges()
		seeker := Seeker{Skills: m.drawSkills(), ExperienceYears: m.random.IntN(4), ExpectedSalary: m.drawSalary()}
		filter := m.drawFilter()
		jobs := m.scanAllJobs(filter, seeker)
		for sort, compare := range jobOrders {
			m.requirePages(sortIDs(jobs, compare), func(request paging.Request) (Page, error) {
				return m.syncIndex().SearchJobs(JobQuery{Filter: filter, Seeker: seeker, Sort: sort, Page: request})
			})
		}
	}
}

func TestSearchSeekersEqualsBruteForceUnderRandomChanges(t *testing.T) {
	m := newModel(t)
	for range stepCount {
		m.applyRandomChanges()
		circle := m.drawCircle()
		requirements := Requirements{Skills: m.drawSkills(), MinExperience: m.random.IntN(4), SalaryMax: m.drawSalary()}
		m.requirePages(sortIDs(m.scanAllSeekers(circle, requirements), compareByScore), func(request paging.Request) (Page, error) {
			return m.syncIndex().SearchSeekers(SeekerQuery{Circle: circle, Requirements: requirements, Page: request})
		})
	}
}

func TestCountJobsByRadiusEqualsBruteForce(t *testing.T) {
	m := newModel(t)
	for range stepCount {
		filter := m.drawFilter()
		expected := Histogram{TotalCounts: make([]int, filter.Circle.RadiusKm)}
		for _, job := range m.scanAllJobs(filter, Seeker{}) {
			expected.Nearest = new(min(job.distance, *cmp.Or(expected.Nearest, &job.distance)))
			for index := range expected.TotalCounts {
				if job.distance.IsWithin(index + 1) {
					expected.TotalCounts[index]++
				}
			}
		}
		requireEqual(t, m.syncIndex().CountJobsByRadius(filter), expected)
	}
}

// requirePages follows the cursors to the end with a random page size.
func (m *model) requirePages(expected []uuid.UUID, getPage func(paging.Request) (Page, error)) {
	m.t.Helper()
	var ids []uuid.UUID
	for request := (paging.Request{Limit: 3 + m.random.IntN(30)}); len(ids) <= len(expected); {
		page, err := getPage(request)
		requireNoError(m.t, err)
		requireEqual(m.t, page.TotalCount, len(expected))
		ids = append(ids, page.IDs...)
		if page.NextCursor == nil {
			break
		}
		request.Cursor = *page.NextCursor
	}
	requireEqual(m.t, ids, expected)
}

// result is a row that the brute-force scan found.
type result struct {
	id          uuid.UUID
	score       float64
	distance    geo.Distance
	publishedAt time.Time
}

func compareByScore(a, b result) int {
	return cmp.Or(cmp.Compare(b.score, a.score), cmp.Compare(a.distance, b.distance))
}

var jobOrders = map[Sort]func(a, b result) int{
	SortBest:    compareByScore,
	SortNearest: func(a, b result) int { return cmp.Compare(a.distance, b.distance) },
	SortNewest:  func(a, b result) int { return b.publishedAt.Compare(a.publishedAt) },
}

func sortIDs(results []result, compare func(a, b result) int) (ids []uuid.UUID) {
	slices.SortFunc(results, func(a, b result) int { return cmp.Or(compare(a, b), strings.Compare(a.id.String(), b.id.String())) })
	for _, each := range results {
		ids = append(ids, each.id)
	}
	return ids
}

func (m *model) scanAllJobs(filter JobFilter, seeker Seeker) (results []result) {
	var (
		job      result
		point    geo.Point
		jobType  store.JobType
		text     string
		skills   []string
		feedback ranking.Feedback
		fit      = ranking.Fit{ExperienceYears: seeker.ExperienceYears, ExpectedSalary: seeker.ExpectedSalary}
	)
	rows, _ := m.pool.Query(m.t.Context(), `
		SELECT j.id, published_at, lat, lng, job_type, concat_ws(' ', title, name, array_to_string(skills, ' ')), skills,
			min_experience, salary_max, coalesce(sum(rating), 0), count(rating)
		FROM jobs j JOIN companies c ON c.id = j.company_id
		LEFT JOIN interview_feedback f ON f.company_id = c.id AND voided_at IS NULL AND f.created_at + interval '4320 hours' > $1
		WHERE j.status = 'open' AND c.status = 'verified' GROUP BY j.id, c.id`, m.clock.now)
	targets := []any{
		&job.id, &job.publishedAt, &point.Lat, &point.Lng, &jobType, &text, &skills,
		&fit.MinExperience, &fit.SalaryMax, &feedback.RatingSum, &feedback.RatingCount,
	}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		matched, _ := skill.Split(skills, seeker.Skills)
		fit.MatchedSkillCount, fit.JobSkillCount = len(matched), len(skills)
		job.distance = geo.MeasureDistance(filter.Circle.Centre, point)
		job.score = ranking.ComputeScore(ranking.ComputeMatchPct(fit), feedback, job.distance, filter.Circle.RadiusKm)
		if job.distance.IsWithin(filter.Circle.RadiusKm) && fit.SalaryMax >= filter.MinSalary && containsKeywords(text, filter.Keywords) &&
			(filter.JobTypes == nil || slices.Contains(filter.JobTypes, jobType)) && (filter.Bounds == nil || filter.Bounds.Contains(point)) {
			results = append(results, job)
		}
		return nil
	})
	requireNoError(m.t, err)
	return results
}

func containsKeywords(text, keywords string) bool {
	tokens, words := splitTokens(text), splitTokens(keywords)
	for index, word := range words {
		isMatch := func(token string) bool {
			return token == word || index == len(words)-1 && strings.HasPrefix(token, word)
		}
		if !slices.ContainsFunc(tokens, isMatch) {
			return false
		}
	}
	return true
}

func (m *model) scanAllSeekers(circle geo.Circle, requirements Requirements) (results []result) {
	var (
		seeker result
		home   geo.Point
		skills []string
		fit    = ranking.Fit{JobSkillCount: len(requirements.Skills), MinExperience: requirements.MinExperience, SalaryMax: requirements.SalaryMax}
	)
	rows, _ := m.pool.Query(m.t.Context(), `
		SELECT user_id, home_lat, home_lng, skills, experience_years, expected_salary
		FROM seeker_profiles WHERE discoverable AND home_lat IS NOT NULL`)
	_, err := pgx.ForEachRow(rows, []any{&seeker.id, &home.Lat, &home.Lng, &skills, &fit.ExperienceYears, &fit.ExpectedSalary}, func() error {
		matched, _ := skill.Split(requirements.Skills, skills)
		fit.MatchedSkillCount = len(matched)
		seeker.score, seeker.distance = float64(ranking.ComputeMatchPct(fit)), geo.MeasureDistance(circle.Centre, home.PrivacyCellCentre())
		if len(matched) > 0 && seeker.distance.IsWithin(circle.RadiusKm) {
			results = append(results, seeker)
		}
		return nil
	})
	requireNoError(m.t, err)
	return results
}
