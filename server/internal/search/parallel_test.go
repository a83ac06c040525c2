package search

import (
	"iter"
	"testing"
)

func TestPanicOfACollectorReachesTheCaller(t *testing.T) {
	defer func() {
		if recover() == nil {
			t.Error("collectInParallel returned; expected a panic")
		}
	}()

	collectInParallel(nil, newTopKeys(beforeAllKeys, 1), func(iter.Seq[nearCell], *topKeys) int { panic("collector failed") })
}
