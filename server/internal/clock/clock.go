// Package clock supplies the time. Rules read it from a Clock, never from time.Now or SQL's now().
package clock

import "time"

// Clock returns the current time.
type Clock interface {
	Now() time.Time
}

// System is the clock of the operating system.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time { return time.Now() }

// IST is Indian Standard Time, which has no daylight saving.
var IST = time.FixedZone("IST", 5*60*60+30*60)

// StartOfDay returns the IST midnight at or before instant.
func StartOfDay(instant time.Time) time.Time {
	year, month, day := instant.In(IST).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, IST)
}
