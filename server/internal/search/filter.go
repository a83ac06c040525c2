package search

import (
	"iter"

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

// hit is an entry that passed a filter.
type hit struct {
	index        int
	squaredChord float64
}

// jobMatcher is a JobFilter in the form that a scan tests.
type jobMatcher struct {
	centre      geo.Vector
	chordLimit  float64
	jobTypeBits uint8
	minSalary   int32
	keywords    []termSet
	bounds      *geo.Bounds
	companies   []company
}

// scanJobs yields each cell in range, nearest first, with its jobs that pass filter. It reuses the slice of hits.
func (c *content) scanJobs(filter JobFilter) iter.Seq2[nearCell, []hit] {
	matcher := jobMatcher{
		centre:     filter.Circle.Centre.Vector(),
		chordLimit: geo.FindChordLimit(filter.Circle.RadiusKm),
		minSalary:  int32(filter.MinSalary),
		keywords:   c.vocabulary.findKeywords(filter.Keywords),
		bounds:     filter.Bounds,
		companies:  c.companies.rows,
	}
	if len(filter.JobTypes) == 0 {
		matcher.jobTypeBits = allJobTypeBits
	}
	for _, jobType := range filter.JobTypes {
		matcher.jobTypeBits |= getJobTypeBit(jobType)
	}
	return func(yield func(nearCell, []hit) bool) {
		var hits []hit
		for _, near := range c.jobs.listCells(filter.Circle) {
			if hits = matcher.appendHits(hits[:0], near.cell); len(hits) > 0 && !yield(near, hits) {
				return
			}
		}
	}
}

func (m *jobMatcher) appendHits(hits []hit, source *cell) []hit {
	for index := range source.entries {
		job := &source.entries[index]
		squaredChord := m.centre.SquaredChord(job.vector)
		if squaredChord >= m.chordLimit || job.jobTypeBit&m.jobTypeBits == 0 || job.salary < m.minSalary {
			continue
		}
		employer := &m.companies[job.companyIndex]
		if !employer.isVerified || m.bounds != nil && !m.bounds.Contains(source.identities[index].point) {
			continue
		}
		if len(m.keywords) == 0 || m.hasKeywords(source.getTerms(job), employer.name) {
			hits = append(hits, hit{index: index, squaredChord: squaredChord})
		}
	}
	return hits
}

func (m *jobMatcher) hasKeywords(terms []termID, companyName termID) bool {
	for _, keyword := range m.keywords {
		if keyword.count(terms) == 0 && !keyword.contains(companyName) {
			return false
		}
	}
	return true
}
