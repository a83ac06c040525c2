package search

import (
	"math"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
)

// bucket accumulates the jobs in one square of the map.
type bucket struct {
	jobCount       int
	latSum, lngSum float64
	bounds         geo.Bounds
	salaryMax      int
	firstJobID     uuid.UUID
}

// axis divides a range of degrees into buckets, with one more at each end for everything beyond it.
// The buckets are aligned to multiples of their size, so panning leaves the pins in position.
type axis struct {
	bucketsPerDegree float64
	first, count     int
}

func newAxis(from, to, bucketDegrees float64) axis {
	for (to-from)/bucketDegrees > maxBucketsPerSide {
		bucketDegrees *= 2
	}
	first, last := int(math.Floor(from/bucketDegrees))-1, int(math.Floor(to/bucketDegrees))+1
	return axis{bucketsPerDegree: 1 / bucketDegrees, first: first, count: last - first + 1}
}

// findBucket takes positive degrees, as all in India are.
func (a axis) findBucket(degrees float64) int {
	return min(max(int(degrees*a.bucketsPerDegree)-a.first, 0), a.count-1)
}

type bucketGrid struct {
	rows, columns axis
	buckets       []bucket
}

func newBucketGrid(area geo.Bounds, size extent) *bucketGrid {
	rows, columns := newAxis(area.South, area.North, size.lat), newAxis(area.West, area.East, size.lng)
	return &bucketGrid{rows: rows, columns: columns, buckets: make([]bucket, rows.count*columns.count)}
}

func (g *bucketGrid) add(job *identity, salary int) {
	target := &g.buckets[g.rows.findBucket(job.point.Lat)*g.columns.count+g.columns.findBucket(job.point.Lng)]
	if target.jobCount == 0 {
		target.bounds, target.firstJobID = job.point.Bounds(), job.id
	} else if !target.bounds.Contains(job.point) {
		target.bounds = target.bounds.Union(job.point.Bounds())
	}
	target.jobCount++
	target.latSum += job.point.Lat
	target.lngSum += job.point.Lng
	target.salaryMax = max(target.salaryMax, salary)
}

func (g *bucketGrid) listClusters() []Cluster {
	var clusters []Cluster
	for index := range g.buckets {
		source := &g.buckets[index]
		if source.jobCount == 0 {
			continue
		}
		mean := geo.Point{Lat: source.latSum / float64(source.jobCount), Lng: source.lngSum / float64(source.jobCount)}
		// Clamping removes the float error from the mean of equal positions.
		cluster := Cluster{Point: source.bounds.Clamp(mean), Bounds: source.bounds, JobCount: source.jobCount, SalaryMax: source.salaryMax}
		if source.jobCount == 1 {
			cluster.JobID = &source.firstJobID
		}
		clusters = append(clusters, cluster)
	}
	return clusters
}
