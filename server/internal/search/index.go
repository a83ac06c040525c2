// Package search keeps an in-memory index of open jobs and discoverable seekers.
// Queries run on the View that Sync returns, so they reflect each commit made before that call.
// docs/search.md explains the design.
package search

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"aaspaas/internal/clock"
)

// Index follows the database. It is safe for concurrent use.
type Index struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	cursorKey []byte

	content atomic.Pointer[content]

	// syncTurn admits one sync at a time, in order of arrival, and guards lastCompletedSync.
	syncTurn          *semaphore.Weighted
	lastStartedSync   atomic.Uint64
	lastCompletedSync uint64
}

// content is the indexed data. Only the running sync writes to it.
type content struct {
	snapshot snapshot

	mutex      sync.RWMutex
	jobs       grid
	seekers    grid
	companies  companyTable
	vocabulary vocabulary
}

// Load builds the index from the database. cursorKey signs the page cursors.
func Load(ctx context.Context, pool *pgxpool.Pool, appClock clock.Clock, cursorKey []byte) (*Index, error) {
	index := &Index{pool: pool, clock: appClock, cursorKey: cursorKey, syncTurn: semaphore.NewWeighted(1)}
	if err := index.reload(ctx); err != nil {
		return nil, fmt.Errorf("load search index: %w", err)
	}
	return index, nil
}

func newContent() *content {
	return &content{jobs: newGrid(), seekers: newGrid(), companies: newCompanyTable(), vocabulary: newVocabulary()}
}

// View answers radius queries. It holds at least the commits made before the Sync that returned it,
// so take one for each request.
type View struct {
	*content
	cursorKey []byte
}

// read calls run under the read lock.
func (v View) read(run func()) {
	v.mutex.RLock()
	defer v.mutex.RUnlock()
	run()
}
