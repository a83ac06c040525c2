package search

import (
	"bytes"
	"cmp"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
)

const cursorMACLength = 12

// Page is one page of ids in order, and the count of all pages.
type Page struct {
	IDs        []uuid.UUID
	NextCursor *string
	TotalCount int
}

// sortKey orders results by descending score, then distance, then id. An order leaves the fields it ignores at zero.
type sortKey struct {
	Score    float64      `json:"score"`
	Distance geo.Distance `json:"distance"`
	ID       uuid.UUID    `json:"id"`
}

var (
	beforeAllKeys = sortKey{Score: math.Inf(1)}
	afterAllKeys  = sortKey{Score: math.Inf(-1)}
)

func compareKeys(a, b sortKey) int {
	switch {
	case a.Score != b.Score:
		return cmp.Compare(b.Score, a.Score)
	case a.Distance != b.Distance:
		return cmp.Compare(a.Distance, b.Distance)
	default:
		return bytes.Compare(a.ID[:], b.ID[:])
	}
}

// topKeys collects the first keys that sort after a cursor.
type topKeys struct {
	after    sortKey
	capacity int
	keys     []sortKey
	// cutoff is the last key once keys is full. No key after it can enter.
	cutoff sortKey
}

func newTopKeys(after sortKey, capacity int) *topKeys {
	return &topKeys{after: after, capacity: capacity, keys: make([]sortKey, 0, capacity), cutoff: afterAllKeys}
}

// canAdmit reports whether a key with at most this score and at least this distance could enter.
func (t *topKeys) canAdmit(score float64, distance geo.Distance) bool {
	return score > t.cutoff.Score || score == t.cutoff.Score && distance <= t.cutoff.Distance
}

func (t *topKeys) offer(key sortKey) {
	if compareKeys(key, t.cutoff) >= 0 || compareKeys(key, t.after) <= 0 {
		return
	}
	index, _ := slices.BinarySearchFunc(t.keys, key, compareKeys)
	t.keys = slices.Insert(t.keys[:min(len(t.keys), t.capacity-1)], index, key)
	if len(t.keys) == t.capacity {
		t.cutoff = t.keys[t.capacity-1]
	}
}

type cursor struct {
	sortKey
	MAC []byte `json:"mac"`
}

// pager reads and issues the cursors of one order. The MAC covers the name of that order.
type pager struct {
	secret    []byte
	orderName string
}

func (p pager) sign(key sortKey) cursor {
	mac := hmac.New(sha256.New, p.secret)
	fmt.Fprintln(mac, "cursor", p.orderName, key.Score, key.Distance, key.ID)
	return cursor{sortKey: key, MAC: mac.Sum(nil)[:cursorMACLength]}
}

// startPage returns the collector for request, or refuses its cursor.
func (p pager) startPage(request paging.Request) (*topKeys, error) {
	position, err := paging.DecodeCursor(request.Cursor, cursor{sortKey: beforeAllKeys})
	if err != nil || request.Cursor != "" && !hmac.Equal(position.MAC, p.sign(position.sortKey).MAC) {
		return nil, paging.ErrInvalidCursor
	}
	return newTopKeys(position.sortKey, request.Limit+1), nil
}

func (p pager) finishPage(top *topKeys, totalCount int) Page {
	keys := paging.NewPage(top.keys, top.capacity-1, p.sign)
	page := Page{IDs: make([]uuid.UUID, len(keys.Items)), NextCursor: keys.NextCursor, TotalCount: totalCount}
	for index, key := range keys.Items {
		page.IDs[index] = key.ID
	}
	return page
}
