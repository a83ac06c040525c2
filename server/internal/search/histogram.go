package search

import (
	"slices"

	"aaspaas/internal/geo"
)

// Histogram counts jobs by radius.
type Histogram struct {
	// TotalCounts[r-1] is the number of jobs within r km.
	TotalCounts []int
	// Nearest is nil when no job passes the filter.
	Nearest *geo.Distance
}

// CountJobsByRadius counts the jobs that pass filter, for every radius up to that of its circle.
func (v View) CountJobsByRadius(filter JobFilter) (histogram Histogram) {
	v.read(func() { histogram = v.countJobsByRadius(filter) })
	return histogram
}

func (c *content) countJobsByRadius(filter JobFilter) Histogram {
	histogram := Histogram{TotalCounts: make([]int, filter.Circle.RadiusKm)}
	var squaredChords []float64
	for near, hits := range c.scanJobs(filter) {
		squaredChords = squaredChords[:0]
		for _, index := range hits {
			squaredChords = append(squaredChords, near.measureSquaredChord(index))
		}
		for radiusKm := near.minDistance.LeastRadiusKm(); radiusKm <= filter.Circle.RadiusKm; radiusKm++ {
			if near.maxDistance.IsWithin(radiusKm) {
				histogram.TotalCounts[radiusKm-1] += len(hits)
			} else {
				histogram.TotalCounts[radiusKm-1] += countBelow(squaredChords, geo.GetChordLimit(radiusKm))
			}
		}
		if histogram.Nearest == nil || near.minDistance < *histogram.Nearest {
			if distance := geo.ChordToDistance(slices.Min(squaredChords)); histogram.Nearest == nil || distance < *histogram.Nearest {
				histogram.Nearest = &distance
			}
		}
	}
	return histogram
}

func countBelow(values []float64, limit float64) (count int) {
	for _, value := range values {
		if value < limit {
			count++
		}
	}
	return count
}
