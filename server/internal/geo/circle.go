package geo

import "math"

// The limits and the default of a search radius, as in openapi.yaml.
const (
	DefaultRadiusKm = 10
	MaxRadiusKm     = 50
)

// roundingMarginKm covers a distance that rounds down to the radius, with room for float error.
const roundingMarginKm = 0.06

// Circle holds the points whose rounded distance from Centre is within RadiusKm.
type Circle struct {
	Centre   Point
	RadiusKm int
}

// Bounds returns a rectangle that contains the circle.
func (c Circle) Bounds() Bounds {
	angle := (float64(c.RadiusKm) + roundingMarginKm) / EarthRadiusKm
	latSpan := angle * 180 / math.Pi
	lngSpan := math.Asin(math.Sin(angle)/math.Cos(c.Centre.Lat*math.Pi/180)) * 180 / math.Pi
	return Bounds{South: c.Centre.Lat - latSpan, West: c.Centre.Lng - lngSpan, North: c.Centre.Lat + latSpan, East: c.Centre.Lng + lngSpan}
}

// Bounds returns the rectangle that contains only the point.
func (p Point) Bounds() Bounds { return Bounds{South: p.Lat, West: p.Lng, North: p.Lat, East: p.Lng} }

// Union returns the least rectangle that contains both.
func (b Bounds) Union(other Bounds) Bounds {
	return Bounds{South: min(b.South, other.South), West: min(b.West, other.West), North: max(b.North, other.North), East: max(b.East, other.East)}
}

// Clamp returns the position in the rectangle that is closest to point.
func (b Bounds) Clamp(point Point) Point {
	return Point{Lat: min(max(point.Lat, b.South), b.North), Lng: min(max(point.Lng, b.West), b.East)}
}
