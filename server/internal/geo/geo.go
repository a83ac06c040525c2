// Package geo holds the formulas for positions and distances.
package geo

import (
	"math"

	"aaspaas/internal/apperr"
)

// EarthRadiusKm is the mean radius of the Earth.
const EarthRadiusKm = 6371.0088

const privacyCellDegrees = 0.005

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat, Lng float64
}

// Bounds is a latitude and longitude rectangle, edges included.
type Bounds struct {
	South, West, North, East float64
}

// India is the bounding box of the country, islands included.
var India = Bounds{South: 6.5, West: 68, North: 37.5, East: 97.5}

// Contains reports whether point lies in the rectangle. It is false for NaN.
func (b Bounds) Contains(point Point) bool {
	return point.Lat >= b.South && point.Lat <= b.North && point.Lng >= b.West && point.Lng <= b.East
}

// NewPoint returns a position in India, or a refusal on field.
func NewPoint(lat, lng float64, field string) (Point, error) {
	point := Point{Lat: lat, Lng: lng}
	if !India.Contains(point) {
		return Point{}, apperr.Invalid("outside_india", field)
	}
	return point, nil
}

// NewOptionalPoint is NewPoint for a pair that may be absent. It returns nil when both values are nil.
func NewOptionalPoint(lat, lng *float64, field string) (*Point, error) {
	if lat == nil && lng == nil {
		return nil, nil
	}
	if lat == nil || lng == nil {
		return nil, apperr.Invalid("incomplete_position", field)
	}
	point, err := NewPoint(*lat, *lng, field)
	if err != nil {
		return nil, err
	}
	return &point, nil
}

// PrivacyCellCentre returns the centre of the 0.005° cell that holds the point.
// Employers see only values derived from this centre, never from a home itself.
func (p Point) PrivacyCellCentre() Point {
	snap := func(degrees float64) float64 {
		return (math.Floor(degrees/privacyCellDegrees) + 0.5) * privacyCellDegrees
	}
	return Point{Lat: snap(p.Lat), Lng: snap(p.Lng)}
}
