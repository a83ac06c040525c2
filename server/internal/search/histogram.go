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
func (i *Index) CountJobsByRadius(ctx context.Context, filter JobFilter) (Histogram, error) {
	counts := make([]int, filter.Circle.RadiusKm)
	nearestChord := math.Inf(1)
	err := i.read(ctx, func(current *content) {
		for _, hits := range current.scanJobs(filter) {
			for _, each := range hits {
				counts[geo.ChordToDistance(each.squaredChord).LeastRadiusKm()-1]++
				if each.squaredChord < nearestChord {
					nearestChord = each.squaredChord
				}
			}
		}
	})
	for index := 1; index < len(counts); index++ {
		counts[index] += counts[index-1]
	}
	histogram := Histogram{TotalCounts: counts}
	if !math.IsInf(nearestChord, 1) {
		histogram.Nearest = new(geo.ChordToDistance(nearestChord))
	}
	return histogram, err
}
