package search

import (
	"math"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/ranking"
)

// never is the expiry of a company without ratings.
const never int64 = math.MaxInt64

// company holds what all jobs of a company share, so a suspension or a rating is one write.
type company struct {
	feedback   ranking.Feedback
	name       termID
	isVerified bool
	// expiry is the Unix microsecond at which the oldest rating stops counting.
	expiry int64
}

// grade is a mean rating in half stars, rounded up. Zero stands for too few ratings.
type grade uint8

const maxGrade = 10

func computeGrade(feedback ranking.Feedback) grade {
	if mean := feedback.Mean(); mean != nil {
		return grade(math.Ceil(2 * *mean))
	}
	return 0
}

// getBestFeedback returns feedback that scores at least as high as any of the grade.
func (g grade) getBestFeedback() ranking.Feedback {
	if g == 0 {
		return ranking.Feedback{}
	}
	return ranking.Feedback{RatingSum: int(g) * ranking.MinFeedbackCount, RatingCount: 2 * ranking.MinFeedbackCount}
}

// companyTable stores each field in a slice of its own, so that the one a scan reads stays in the CPU cache.
type companyTable struct {
	indexByID  map[uuid.UUID]int32
	isVerified []bool
	grades     []grade
	names      []termID
	feedback   []ranking.Feedback
	expiries   []int64
	// earliestExpiry is at or before every value in expiries.
	earliestExpiry int64
}

func newCompanyTable() companyTable {
	return companyTable{indexByID: map[uuid.UUID]int32{}, earliestExpiry: never}
}

// findOrAdd returns the row of id. A job can be read one sync before its company, which is unverified until then.
func (t *companyTable) findOrAdd(id uuid.UUID) int32 {
	index, found := t.indexByID[id]
	if !found {
		index = int32(len(t.indexByID))
		t.indexByID[id] = index
		t.isVerified, t.grades, t.names = append(t.isVerified, false), append(t.grades, 0), append(t.names, 0)
		t.feedback, t.expiries = append(t.feedback, ranking.Feedback{}), append(t.expiries, never)
	}
	return index
}

func (t *companyTable) put(id uuid.UUID, row company) {
	index := t.findOrAdd(id)
	t.isVerified[index], t.grades[index], t.names[index] = row.isVerified, computeGrade(row.feedback), row.name
	t.feedback[index], t.expiries[index] = row.feedback, row.expiry
	t.earliestExpiry = min(t.earliestExpiry, row.expiry)
}

func (t *companyTable) mayHaveExpired(now time.Time) bool { return now.UnixMicro() >= t.earliestExpiry }

// listExpired returns the companies whose feedback includes a rating that has expired by now.
func (t *companyTable) listExpired(now time.Time) []uuid.UUID {
	if !t.mayHaveExpired(now) {
		return nil
	}
	var expiredIDs []uuid.UUID
	t.earliestExpiry = never
	for id, index := range t.indexByID {
		t.earliestExpiry = min(t.earliestExpiry, t.expiries[index])
		if t.expiries[index] <= now.UnixMicro() {
			expiredIDs = append(expiredIDs, id)
		}
	}
	return expiredIDs
}

// GetFeedback returns the feedback that the index holds for a company, as of the last query or Sync.
func (i *Index) GetFeedback(companyID uuid.UUID) ranking.Feedback {
	current := i.content.Load()
	current.mutex.RLock()
	defer current.mutex.RUnlock()
	index, found := current.companies.indexByID[companyID]
	if !found {
		return ranking.Feedback{}
	}
	return current.companies.feedback[index]
}
