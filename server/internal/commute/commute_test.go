package commute

import (
	"testing"

	"github.com/google/go-cmp/cmp"

	"aaspaas/internal/geo"
)

func TestEstimateTripFollowsTheTable(t *testing.T) {
	for _, test := range []struct {
		mode            Mode
		km              float64
		expectedMode    Mode
		expectedMinutes int
	}{
		{Walk, 3, Walk, 52},
		{Cycle, 3, Cycle, 23},
		{TwoWheeler, 3, TwoWheeler, 17},
		{Auto, 3, Auto, 19},
		{Bus, 3, Bus, 35},
		{TwoWheeler, 5, TwoWheeler, 25}, // Exactly 25 is not rounded up.
		{Bus, 50, Bus, 339},
		{Bus, 1.3, Walk, 23},
		{Bus, 1.4, Bus, 25}, // Walking takes as long.
		{TwoWheeler, 0, Walk, 0},
	} {
		trip := EstimateTrip(test.mode, geo.RoundKm(test.km))
		if trip.Mode != test.expectedMode || trip.Minutes != test.expectedMinutes {
			t.Errorf("%v km by %s = %d min by %s; expected %d min by %s", test.km, test.mode, trip.Minutes, trip.Mode, test.expectedMinutes, test.expectedMode)
		}
	}
}

func TestEstimateMonth(t *testing.T) {
	for name, test := range map[string]struct {
		mode           Mode
		km             float64
		currentMinutes *int
		expected       Month
	}{
		"no current commute":       {TwoWheeler, 5, nil, Month{TravelHours: 21.7, CostINR: 1092}},
		"longer current commute":   {Auto, 3, new(49), Month{TravelHours: 16.5, CostINR: 3931, HoursSaved: new(26.0)}},
		"equal current commute":    {Bus, 3, new(35), Month{TravelHours: 30.3, CostINR: 546}},
		"walking instead of a bus": {Bus, 0.5, nil, Month{TravelHours: 7.8}},
	} {
		t.Run(name, func(t *testing.T) {
			month := EstimateMonth(EstimateTrip(test.mode, geo.RoundKm(test.km)), test.currentMinutes)
			if diff := cmp.Diff(test.expected, month); diff != "" {
				t.Errorf("mismatch (-expected +actual):\n%s", diff)
			}
		})
	}
}
