package geo

import "math"

// Distance is a straight-line distance, rounded half up to tenths of a kilometre.
type Distance int

// Km returns the distance in kilometres.
func (d Distance) Km() float64 { return float64(d) / 10 }

// IsWithin reports whether the rounded distance is at most radiusKm, so 10.04 km is within 10.
func (d Distance) IsWithin(radiusKm int) bool { return int(d) <= radiusKm*10 }

// LeastRadiusKm returns the least positive radius that the distance is within.
func (d Distance) LeastRadiusKm() int { return max(1, (int(d)+9)/10) }

// Vector is a position as a unit vector from the centre of the Earth.
// Comparing two vectors needs no trigonometry, which suits a scan over many positions.
type Vector struct {
	X, Y, Z float64
}

// Vector converts the point.
func (p Point) Vector() Vector {
	sinLat, cosLat := math.Sincos(p.Lat * math.Pi / 180)
	sinLng, cosLng := math.Sincos(p.Lng * math.Pi / 180)
	return Vector{X: cosLat * cosLng, Y: cosLat * sinLng, Z: sinLat}
}

// SquaredChord returns the squared length of the chord to other, which is 4 × the haversine of their angle.
func (v Vector) SquaredChord(other Vector) float64 {
	dx, dy, dz := v.X-other.X, v.Y-other.Y, v.Z-other.Z
	return dx*dx + dy*dy + dz*dz
}

// ChordToKm converts a squared chord to the unrounded great-circle distance.
func ChordToKm(squaredChord float64) float64 {
	return 2 * EarthRadiusKm * math.Asin(math.Min(1, math.Sqrt(squaredChord)/2))
}

// RoundKm rounds km half up to a Distance.
func RoundKm(km float64) Distance { return Distance(km*10 + 0.5) }

// MeasureKm returns the unrounded haversine distance between two points.
func MeasureKm(from, to Point) float64 { return ChordToKm(from.Vector().SquaredChord(to.Vector())) }

// MeasureDistance returns the rounded haversine distance between two points.
func MeasureDistance(from, to Point) Distance { return RoundKm(MeasureKm(from, to)) }

var chordLimits = func() (limits [MaxRadiusKm + 1]float64) {
	for radiusKm := range limits {
		limits[radiusKm] = findChordLimit(radiusKm)
	}
	return limits
}()

// GetChordLimit returns the least squared chord whose rounded distance is beyond radiusKm, which is at most MaxRadiusKm.
func GetChordLimit(radiusKm int) float64 { return chordLimits[radiusKm] }

// findChordLimit bisects the distance formula, so comparing with the limit always agrees with Distance.IsWithin.
func findChordLimit(radiusKm int) float64 {
	inside, outside := 0.0, 4.0
	for math.Nextafter(inside, outside) < outside {
		if middle := (inside + outside) / 2; ChordToDistance(middle).IsWithin(radiusKm) {
			inside = middle
		} else {
			outside = middle
		}
	}
	return outside
}

// ChordToDistance converts a squared chord to the rounded distance.
func ChordToDistance(squaredChord float64) Distance { return RoundKm(ChordToKm(squaredChord)) }
