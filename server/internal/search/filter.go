package search

import (
	"iter"
	"slices"

	"aaspaas/internal/geo"
	"aaspaas/internal/store"
)

// JobFilter selects open jobs of verified companies. The zero value of each optional field keeps all.
type JobFilter struct {
	Circle    geo.Circle
	JobTypes  []store.JobType
	MinSalary int
	Keywords  string
	Bounds    *geo.Bounds
}

// jobMatcher is a JobFilter in the form that a scan tests.
type jobMatcher struct {
	jobTypeBits uint8
	minSalary   int32
	keywords    []termSet
	bounds      *geo.Bounds
	companies   *companyTable
}

// scanJobs yields each cell in range with its jobs that pass filter.
func (c *content) scanJobs(filter JobFilter) iter.Seq2[nearCell, []int] {
	return scanCells(slices.Values(c.jobs.listCells(filter.Circle)), filter.Circle.RadiusKm, c.newJobMatcher(filter).keepMatches)
}

func (c *content) newJobMatcher(filter JobFilter) *jobMatcher {
	matcher := &jobMatcher{
		minSalary: int32(filter.MinSalary),
		keywords:  c.vocabulary.findKeywords(filter.Keywords),
		bounds:    filter.Bounds,
		companies: &c.companies,
	}
	for _, jobType := range filter.JobTypes {
		matcher.jobTypeBits |= 1 << getJobTypeIndex(jobType)
	}
	return matcher
}

// keepMatches applies one test at a time, because a short loop is several times faster than one that holds every test.
func (m *jobMatcher) keepMatches(source *cell, hits []int) []int {
	entries := source.entries
	if m.jobTypeBits != 0 {
		hits = keepHits(hits, func(index int) bool { return m.jobTypeBits>>entries[index].jobTypeIndex&1 == 1 })
	}
	if m.minSalary > 0 {
		hits = keepHits(hits, func(index int) bool { return entries[index].salary >= m.minSalary })
	}
	if m.bounds != nil {
		hits = keepHits(hits, func(index int) bool { return m.bounds.Contains(source.identities[index].point) })
	}
	for _, keyword := range m.keywords {
		hits = keepHits(hits, func(index int) bool {
			job := &entries[index]
			return keyword.count(source.getTerms(job)) > 0 || keyword.contains(m.companies.names[job.companyIndex])
		})
	}
	return hits
}
