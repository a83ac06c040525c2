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

// companyTable stores each field in a slice of its own, so that the one a scan reads stays in the CPU cache.
type companyTable struct {
	indexByID  map[uuid.UUID]int32
	isVerified []bool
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
		t.isVerified, t.names = append(t.isVerified, false), append(t.names, 0)
		t.feedback, t.expiries = append(t.feedback, ranking.Feedback{}), append(t.expiries, never)
	}
	return index
}

func (t *companyTable) put(id uuid.UUID, row company) {
	index := t.findOrAdd(id)
	t.isVerified[index], t.names[index], t.feedback[index], t.expiries[index] = row.isVerified, row.name, row.feedback, row.expiry
	t.earliestExpiry = min(t.earliestExpiry, row.expiry)
}

// listExpired returns the companies whose feedback includes a rating that has expired by now.
func (t *companyTable) listExpired(now time.Time) []uuid.UUID {
	nowMicros := now.UnixMicro()
	if nowMicros < t.earliestExpiry {
		return nil
	}
	var expiredIDs []uuid.UUID
	t.earliestExpiry = never
	for id, index := range t.indexByID {
		t.earliestExpiry = min(t.earliestExpiry, t.expiries[index])
		if t.expiries[index] <= nowMicros {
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
