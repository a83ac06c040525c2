package search

import (
	"cmp"
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
)

const (
	maxZoom    = 18
	tileSizeDp = 256
	// pinSpacingDp keeps pins of up to 60 dp apart, horizontally or vertically.
	pinSpacingDp = 64
	bucketSizeDp = 48
	// maxBucketsPerSide bounds the response when the viewport is absent or larger than a screen.
	maxBucketsPerSide = 32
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
func (i *Index) ClusterJobs(ctx context.Context, filter JobFilter, zoom int, viewport *geo.Bounds) ([]Cluster, error) {
	area := filter.Circle.Bounds()
	if viewport != nil {
		area = area.Clamp(geo.Point{Lat: viewport.South, Lng: viewport.West}).Bounds().
			Union(area.Clamp(geo.Point{Lat: viewport.North, Lng: viewport.East}).Bounds())
	}
	latitude := filter.Circle.Centre.Lat
	buckets := newBucketGrid(area, measureDp(bucketSizeDp, zoom, latitude))
	err := i.read(ctx, func(current *content) { current.fillBuckets(filter, buckets) })
	clusters := mergeOverlapping(buckets.listClusters(), measureDp(pinSpacingDp, zoom, latitude))
	leastSeparable := measureDp(pinSpacingDp, maxZoom, latitude)
	for index := range clusters {
		bounds := clusters[index].Bounds
		clusters[index].IsSingleSpot = zoom == maxZoom || leastSeparable.covers(bounds.North-bounds.South, bounds.East-bounds.West)
	}
	return clusters, err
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

func (e extent) covers(latSpan, lngSpan float64) bool {
	return math.Abs(latSpan) < e.lat && math.Abs(lngSpan) < e.lng
}

// mergeOverlapping adds each cluster to a larger one within spacing. That one stays in position, so no new overlap arises.
func mergeOverlapping(clusters []Cluster, spacing extent) []Cluster {
	slices.SortStableFunc(clusters, func(a, b Cluster) int { return cmp.Compare(b.JobCount, a.JobCount) })
	var merged []Cluster
	for _, cluster := range clusters {
		index := slices.IndexFunc(merged, func(other Cluster) bool {
			return spacing.covers(other.Point.Lat-cluster.Point.Lat, other.Point.Lng-cluster.Point.Lng)
		})
		if index < 0 {
			merged = append(merged, cluster)
			continue
		}
		larger := &merged[index]
		larger.JobCount += cluster.JobCount
		larger.Bounds, larger.SalaryMax, larger.JobID = larger.Bounds.Union(cluster.Bounds), max(larger.SalaryMax, cluster.SalaryMax), nil
	}
	return merged
}
