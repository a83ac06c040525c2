package geo_test

import (
	"math"
	"testing"

	"aaspaas/internal/apperr"
	"aaspaas/internal/geo"
	"aaspaas/internal/testcases"
)

func TestMeasureDistanceMatchesTheSharedCases(t *testing.T) {
	type distanceRow struct {
		Name            string     `json:"name"`
		Origin          [2]float64 `json:"origin"`
		Target          [2]float64 `json:"target"`
		RadiusKm        int        `json:"radius_km"`
		ExpectedKm      float64    `json:"expected_distance_km"`
		ExpectedInRange bool       `json:"expected_in_range"`
	}
	for _, row := range testcases.Load[distanceRow](t, "ranking.json", "distance") {
		t.Run(row.Name, func(t *testing.T) {
			distance := geo.MeasureDistance(
				geo.Point{Lat: row.Origin[0], Lng: row.Origin[1]}, geo.Point{Lat: row.Target[0], Lng: row.Target[1]})

			if distance.Km() != row.ExpectedKm || distance.IsWithin(row.RadiusKm) != row.ExpectedInRange {
				t.Errorf("distance = %v km; expected %v km, in range %v", distance.Km(), row.ExpectedKm, row.ExpectedInRange)
			}
		})
	}
}

func TestNewPointRefusesPositionsOutsideIndia(t *testing.T) {
	for _, point := range []geo.Point{{}, {Lat: 51.5, Lng: -0.1}, {Lat: math.NaN(), Lng: 77}} {
		if _, err := geo.NewPoint(point.Lat, point.Lng, "lat"); !apperr.HasCode(err, "outside_india") {
			t.Errorf("NewPoint(%v) error = %v; expected outside_india", point, err)
		}
	}
}

func TestHomesInOneCellShareACentre(t *testing.T) {
	first := geo.Point{Lat: 18.5051, Lng: 73.8051}.PrivacyCellCentre()
	second := geo.Point{Lat: 18.5099, Lng: 73.8099}.PrivacyCellCentre()

	if first != second {
		t.Errorf("centres = %v and %v; expected them to be equal", first, second)
	}
}
