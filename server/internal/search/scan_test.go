package search

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
	"aaspaas/internal/ranking"
)

// buildMetro returns content with 150,000 jobs and as many seekers around Kothrud, and a source of skills.
func buildMetro() (*content, func() []string) {
	random := rand.New(rand.NewPCG(2026, 1))
	zipf := rand.NewZipf(random, 1.01, 1, 400)
	drawSkills := func() (skills []string) {
		for range 2 + random.IntN(5) {
			skills = append(skills, fmt.Sprintf("trade%d", zipf.Uint64()))
		}
		return skills
	}
	metro := newContent()
	for range 50_000 {
		feedback := ranking.Feedback{RatingSum: 5 + random.IntN(21), RatingCount: 5}
		metro.companies.put(companyRow{id: uuid.New(), Company: Company{IsVerified: true, Feedback: feedback}})
	}
	for range 150_000 {
		point := geo.Point{Lat: kothrud.Lat + 0.09*random.NormFloat64(), Lng: kothrud.Lng + 0.09*random.NormFloat64()}
		row := entry{companyIndex: random.Int32N(50_000), salary: random.Int32N(50_000), experienceYears: uint8(random.IntN(6))}
		added := &record{
			identity: identity{id: uuid.New(), point: point, publishedAtMicros: random.Int64N(1e12)},
			entry:    row, skills: appendTerms(nil, drawSkills(), metro.vocabulary.internSkill),
		}
		metro.jobs.add(added)
		metro.seekers.add(added)
	}
	metro.jobs.compact()
	metro.seekers.compact()
	return metro, drawSkills
}

func BenchmarkScan(b *testing.B) {
	metro, drawSkills := buildMetro()
	startPage := func() *topKeys {
		top, _ := pager{}.startPage(paging.Request{Limit: 20})
		return top
	}
	for _, radiusKm := range []int{10, 50} {
		circle := geo.Circle{Centre: kothrud, RadiusKm: radiusKm}
		filter := JobFilter{Circle: circle}
		collectJobs := func(filter JobFilter, sort Sort) {
			seeker := Seeker{Skills: drawSkills(), ExperienceYears: 3, ExpectedSalary: 20_000}
			metro.collectJobs(JobQuery{Filter: filter, Sort: sort, Seeker: seeker}, startPage())
		}
		for _, query := range []struct {
			name string
			run  func()
		}{
			{"best", func() { collectJobs(filter, SortBest) }},
			{"nearest", func() { collectJobs(filter, SortNearest) }},
			{"newest", func() { collectJobs(filter, SortNewest) }},
			{"keywords", func() { collectJobs(JobFilter{Circle: circle, Keywords: "trade1"}, SortBest) }},
			{"histogram", func() { metro.countJobsByRadius(filter) }},
			{"clusters", func() {
				metro.fillBuckets(filter, newBucketGrid(circle.Bounds(), measureDp(bucketSizeDp, 11, kothrud.Lat)))
			}},
			{"talent", func() {
				metro.collectSeekers(SeekerQuery{Circle: circle, Requirements: Requirements{Skills: drawSkills()}}, startPage())
			}},
		} {
			b.Run(fmt.Sprintf("%s/%dkm", query.name, radiusKm), func(b *testing.B) {
				for b.Loop() {
					query.run()
				}
			})
		}
	}
}
