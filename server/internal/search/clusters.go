package search

import (
	"cmp"
	"math"
	"slices"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
)

const (
	maxZoom    = 18
	tileSizeDp = 256
	// pinSpacingDp keeps round pins of up to 60 dp from overlapping.
	pinSpacingDp = 61
	// bucketSizeDp is a little over a third of the spacing, so that pins three buckets apart both stay.
	bucketSizeDp = 22
	// maxBucketsPerSide bounds the response when the viewport is absent or larger than a screen.
	maxBucketsPerSide = 48
)

// Cluster is one pin of the map.
type Cluster struct {
	Point     geo.Point
	Bounds    geo.Bounds
	JobCount  int
	SalaryMax int
	// JobID is set when JobCount is 1.
	JobID *uuid.UUID
	// IsSingleSpot reports that zooming in cannot separate the jobs.
	IsSingleSpot bool
}

// ClusterJobs groups all jobs that pass filter into pins that do not overlap at zoom.
// Jobs outside viewport, which may be nil, are grouped coarsely.
func (v View) ClusterJobs(filter JobFilter, zoom int, viewport *geo.Bounds) []Cluster {
	area := filter.Circle.Bounds()
	if viewport != nil {
		area = area.Clamp(geo.Point{Lat: viewport.South, Lng: viewport.West}).Bounds().
			Union(area.Clamp(geo.Point{Lat: viewport.North, Lng: viewport.East}).Bounds())
	}
	latitude := filter.Circle.Centre.Lat
	buckets := newBucketGrid(area, measureDp(bucketSizeDp, zoom, latitude))
	v.read(func() { v.fillBuckets(filter, buckets) })
	clusters := mergeOverlapping(buckets.listClusters(), measureDp(pinSpacingDp, zoom, latitude))
	leastSeparable := measureDp(pinSpacingDp, maxZoom, latitude)
	for index := range clusters {
		bounds := clusters[index].Bounds
		clusters[index].IsSingleSpot = zoom == maxZoom || leastSeparable.measureSquared(bounds.North-bounds.South, bounds.East-bounds.West) < 1
	}
	return clusters
}

func (c *content) fillBuckets(filter JobFilter, buckets *bucketGrid) {
	for near, hits := range c.scanJobs(filter) {
		for _, index := range hits {
			buckets.add(&near.identities[index], int(near.entries[index].salary))
		}
	}
}

// extent is a size in degrees.
type extent struct {
	lat, lng float64
}

// measureDp returns the extent of a square of sizeDp on a Web Mercator map near latitude.
func measureDp(sizeDp float64, zoom int, latitude float64) extent {
	lng := sizeDp * 360 / (tileSizeDp * math.Exp2(float64(zoom)))
	return extent{lat: lng * math.Cos(latitude*math.Pi/180), lng: lng}
}

// measureSquared returns the squared length of a diagonal, in multiples of the extent.
func (e extent) measureSquared(latSpan, lngSpan float64) float64 {
	height, width := latSpan/e.lat, lngSpan/e.lng
	return height*height + width*width
}

// mergeOverlapping keeps the largest clusters that are spacing apart, and adds each other one to the nearest of those.
// A kept cluster stays in position, so no new overlap arises.
func mergeOverlapping(clusters []Cluster, spacing extent) []Cluster {
	slices.SortStableFunc(clusters, func(a, b Cluster) int { return cmp.Compare(b.JobCount, a.JobCount) })
	var kept, overlapping []Cluster
	for _, cluster := range clusters {
		if findNearestWithin(kept, cluster.Point, spacing) == nil {
			kept = append(kept, cluster)
		} else {
			overlapping = append(overlapping, cluster)
		}
	}
	for _, cluster := range overlapping {
		nearest := findNearestWithin(kept, cluster.Point, spacing)
		nearest.JobCount += cluster.JobCount
		nearest.Bounds, nearest.SalaryMax, nearest.JobID = nearest.Bounds.Union(cluster.Bounds), max(nearest.SalaryMax, cluster.SalaryMax), nil
	}
	return kept
}

// findNearestWithin returns nil when every cluster is at least spacing from point.
func findNearestWithin(clusters []Cluster, point geo.Point, spacing extent) (nearest *Cluster) {
	leastGap := 1.0
	for index := range clusters {
		other := &clusters[index]
		if gap := spacing.measureSquared(other.Point.Lat-point.Lat, other.Point.Lng-point.Lng); gap < leastGap {
			nearest, leastGap = other, gap
		}
	}
	return nearest
}
