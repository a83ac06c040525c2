// Package commute estimates travel time and cost from a straight-line distance.
// It computes in integers, so that a whole number of minutes is never rounded up.
package commute

import (
	"math"

	"aaspaas/internal/geo"
)

// Mode is a way of travelling.
type Mode string

// The travel modes.
const (
	Walk       Mode = "walk"
	Cycle      Mode = "cycle"
	TwoWheeler Mode = "two_wheeler"
	Auto       Mode = "auto"
	Bus        Mode = "bus"
)

// Modes lists every travel mode.
var Modes = []Mode{Walk, Cycle, TwoWheeler, Auto, Bus}

// tripsPerMonth is two trips on each of 26 working days.
const tripsPerMonth = 2 * 26

type parameters struct {
	metresPerHour   int
	detourPct       int
	overheadMinutes int
	paisePerRoadKm  int
}

var parametersByMode = map[Mode]parameters{
	Walk:       {metresPerHour: 4_500, detourPct: 130},
	Cycle:      {metresPerHour: 12_000, detourPct: 140, overheadMinutes: 2},
	TwoWheeler: {metresPerHour: 20_000, detourPct: 140, overheadMinutes: 4, paisePerRoadKm: 300},
	Auto:       {metresPerHour: 18_000, detourPct: 140, overheadMinutes: 5, paisePerRoadKm: 1800},
	Bus:        {metresPerHour: 13_000, detourPct: 140, overheadMinutes: 15, paisePerRoadKm: 250},
}

// Trip is a one-way estimate.
type Trip struct {
	Mode    Mode
	Minutes int

	costINR float64
}

// EstimateTrip returns the trip by mode, or on foot when that is quicker.
func EstimateTrip(mode Mode, distance geo.Distance) Trip {
	trip, walk := estimateByMode(mode, distance), estimateByMode(Walk, distance)
	if walk.Minutes < trip.Minutes {
		return walk
	}
	return trip
}

// EstimateByRadius returns EstimateTrip for each whole radius from 1 km to the largest.
func EstimateByRadius(mode Mode) []Trip {
	trips := make([]Trip, geo.MaxRadiusKm)
	for index := range trips {
		trips[index] = EstimateTrip(mode, geo.RoundKm(float64(index+1)))
	}
	return trips
}

func estimateByMode(mode Mode, distance geo.Distance) Trip {
	modeParameters := parametersByMode[mode]
	roadMetres := int(distance) * modeParameters.detourPct // A Distance counts units of 100 m.
	movingMinutes := (60*roadMetres + modeParameters.metresPerHour - 1) / modeParameters.metresPerHour
	return Trip{
		Mode:    mode,
		Minutes: modeParameters.overheadMinutes + movingMinutes,
		costINR: float64(roadMetres*modeParameters.paisePerRoadKm) / (1000 * 100),
	}
}

// Month totals the trips of one working month. Hours are rounded to tenths.
type Month struct {
	TravelHours float64
	CostINR     int
	// HoursSaved is nil unless the trip is shorter than the current commute.
	HoursSaved *float64
}

// EstimateMonth totals trip, and compares it with the one-way currentMinutes, which may be nil.
func EstimateMonth(trip Trip, currentMinutes *int) Month {
	month := Month{TravelHours: toMonthlyHours(trip.Minutes), CostINR: int(math.Round(trip.costINR * tripsPerMonth))}
	if currentMinutes != nil && *currentMinutes > trip.Minutes {
		month.HoursSaved = new(toMonthlyHours(*currentMinutes - trip.Minutes))
	}
	return month
}

func toMonthlyHours(minutesPerTrip int) float64 {
	return math.Round(float64(minutesPerTrip*tripsPerMonth)/60*10) / 10
}
