package fake

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset.
type Clock struct {
	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock forwards and returns the total offset.
func (c *Clock) Advance(duration time.Duration) time.Duration {
	return time.Duration(c.offset.Add(int64(duration)))
}
