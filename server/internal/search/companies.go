package search

import (
	"math"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/ranking"
)

// never is the expiry of a company without ratings.
const never int64 = math.MaxInt64

// Company holds what all jobs of a company share, so a rating changes no job.
type Company struct {
	Name       string
	LogoID     *uuid.UUID
	IsVerified bool
	Feedback   ranking.Feedback
}

// companyRow is a Company with what only the index needs.
type companyRow struct {
	Company
	id       uuid.UUID
	nameTerm termID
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

// companyTable repeats each field that a scan reads of every job in a slice of its own, which stays in the CPU cache.
type companyTable struct {
	indexByID map[uuid.UUID]int32
	rows      []companyRow
	grades    []grade
	names     []termID
	// earliestExpiry is at or before the expiry of every row.
	earliestExpiry int64
}

func newCompanyTable() companyTable {
	return companyTable{indexByID: map[uuid.UUID]int32{}, earliestExpiry: never}
}

// findVerified returns the index of a verified company. A job can be read one sync before its company;
// that company then counts as changed, so the next sync reads the job again.
func (t *companyTable) findVerified(id uuid.UUID) (index int32, isVerified bool) {
	index, found := t.indexByID[id]
	return index, found && t.rows[index].IsVerified
}

func (t *companyTable) put(row companyRow) {
	index, found := t.indexByID[row.id]
	if !found {
		index = int32(len(t.rows))
		t.indexByID[row.id] = index
		t.rows, t.grades, t.names = append(t.rows, companyRow{}), append(t.grades, 0), append(t.names, 0)
	}
	t.rows[index], t.grades[index], t.names[index] = row, computeGrade(row.Feedback), row.nameTerm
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
	for _, row := range t.rows {
		t.earliestExpiry = min(t.earliestExpiry, row.expiry)
		if row.expiry <= now.UnixMicro() {
			expiredIDs = append(expiredIDs, row.id)
		}
	}
	return expiredIDs
}

// GetCompany returns the zero Company, which is unverified, for one that was created after the sync.
func (v View) GetCompany(id uuid.UUID) (company Company) {
	v.read(func() {
		if index, found := v.companies.indexByID[id]; found {
			company = v.companies.rows[index].Company
		}
	})
	return company
}
