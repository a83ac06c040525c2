package search

import (
	"fmt"
	"iter"

	"aaspaas/internal/paging"
)

// Sort names an order of jobs.
type Sort string

// The orders of jobs.
const (
	SortBest    Sort = "best"
	SortNearest Sort = "nearest"
	SortNewest  Sort = "newest"
)

// Seeker holds what the match formula needs of a profile.
type Seeker struct {
	Skills          []string
	ExperienceYears int
	ExpectedSalary  int
}

// JobQuery asks for one page of jobs.
type JobQuery struct {
	Filter JobFilter
	Seeker Seeker
	Sort   Sort
	Page   paging.Request
}

// SearchJobs returns a page in the exact order over all jobs that pass the filter.
func (v View) SearchJobs(query JobQuery) (Page, error) {
	// The radius is part of the score, so a cursor is valid only for the radius that issued it.
	cursors := pager{secret: v.cursorKey, orderName: fmt.Sprint(query.Sort, query.Filter.Circle.RadiusKm)}
	top, err := cursors.startPage(query.Page)
	if err != nil {
		return Page{}, err
	}
	var totalCount int
	v.read(func() { totalCount = v.collectJobs(query, top) })
	return cursors.finishPage(top, totalCount), nil
}

// collectJobs offers the jobs that pass the filter to top, and returns their count.
func (c *content) collectJobs(query JobQuery, top *topKeys) int {
	circle, matcher, skills := query.Filter.Circle, c.newJobMatcher(query.Filter), c.vocabulary.findSkills(query.Seeker.Skills)
	return collectInParallel(c.jobs.listCells(circle), top, func(cells iter.Seq[nearCell], top *topKeys) (totalCount int) {
		var offer func(*topKeys, nearCell, []int)
		switch query.Sort {
		case SortNearest:
			offer = offerNearest
		case SortNewest:
			offer = offerNewest
		default:
			offer = (&scorer{seeker: query.Seeker, skills: skills, radiusKm: circle.RadiusKm, companies: &c.companies}).offerBest
		}
		for near, hits := range scanCells(cells, circle.RadiusKm, matcher.keepMatches) {
			totalCount += len(hits)
			offer(top, near, hits)
		}
		return totalCount
	})
}

func offerNearest(top *topKeys, near nearCell, hits []int) {
	if !top.canAdmit(0, near.minDistance) {
		return
	}
	for _, index := range hits {
		top.offer(sortKey{Distance: near.measureDistance(index), ID: near.identities[index].id})
	}
}

func offerNewest(top *topKeys, near nearCell, hits []int) {
	for _, index := range hits {
		job := &near.identities[index]
		// A float64 holds Unix microseconds exactly until the year 2255.
		if score := float64(job.publishedAtMicros); top.canAdmit(score, 0) {
			top.offer(sortKey{Score: score, ID: job.id})
		}
	}
}
