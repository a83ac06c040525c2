package search

import (
	"context"
	"math"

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
func (i *Index) CountJobsByRadius(ctx context.Context, filter JobFilter) (histogram Histogram, err error) {
	err = i.read(ctx, func(current *content) { histogram = current.countJobsByRadius(filter) })
	return histogram, err
}

func (c *content) countJobsByRadius(filter JobFilter) Histogram {
	histogram := Histogram{TotalCounts: make([]int, filter.Circle.RadiusKm)}
	for near, hits := range c.scanJobs(filter) {
		// The jobs of a cell lie within a few radii, and every larger radius holds them all.
		countWithin := 0
		for radiusKm := near.minDistance.LeastRadiusKm(); radiusKm <= filter.Circle.RadiusKm; radiusKm++ {
			if countWithin < len(hits) {
				countWithin = countBelow(hits, geo.GetChordLimit(radiusKm))
			}
			histogram.TotalCounts[radiusKm-1] += countWithin
		}
		if histogram.Nearest == nil || near.minDistance < *histogram.Nearest {
			if distance := findLeastDistance(hits); histogram.Nearest == nil || distance < *histogram.Nearest {
				histogram.Nearest = &distance
			}
		}
	}
	return histogram
}

func countBelow(hits []hit, chordLimit float64) (count int) {
	for _, each := range hits {
		if each.squaredChord < chordLimit {
			count++
		}
	}
	return count
}

func findLeastDistance(hits []hit) geo.Distance {
	squaredChord := math.Inf(1)
	for _, each := range hits {
		squaredChord = min(squaredChord, each.squaredChord)
	}
	return geo.ChordToDistance(squaredChord)
}
