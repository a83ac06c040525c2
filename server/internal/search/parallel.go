package search

import (
	"iter"
	"sync/atomic"

	"github.com/sourcegraph/conc"
)

// workerCount limits the goroutines of one search. Each prunes against its own page, so more of them score more entries.
const workerCount = 3

// collector offers the entries of cells to top, and returns how many entries the query selects.
type collector func(cells iter.Seq[nearCell], top *topKeys) (totalCount int)

// collectInParallel runs collect on several goroutines, merges their pages into top and sums their counts.
// Each takes the nearest cell that is left, so one that starts late delays nothing.
func collectInParallel(cells []nearCell, top *topKeys, collect collector) (totalCount int) {
	var takenCount atomic.Int64
	takeCells := func(yield func(nearCell) bool) {
		for {
			if index := takenCount.Add(1) - 1; index >= int64(len(cells)) || !yield(cells[index]) {
				return
			}
		}
	}
	var (
		workers conc.WaitGroup // It passes a panic to the caller, which answers 500.
		tops    [workerCount]*topKeys
		counts  [workerCount]int
	)
	for index := range workerCount {
		tops[index] = newTopKeys(top.after, top.capacity)
		workers.Go(func() { counts[index] = collect(takeCells, tops[index]) })
	}
	workers.Wait()
	for index := range workerCount {
		totalCount += counts[index]
		for _, key := range tops[index].keys {
			top.offer(key)
		}
	}
	return totalCount
}
