package fake

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset.
type Clock struct {
	// OnAdvance, if set, is called with the duration of each Advance.
	OnAdvance func(time.Duration)

	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
	if c.OnAdvance != nil {
		c.OnAdvance(duration)
	}
}
