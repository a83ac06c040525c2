package search

import (
	"math"
	"testing"

	"aaspaas/internal/geo"
)

func (m *model) drawClusters(filter JobFilter, zoom int) []Cluster {
	viewport := pick(m, []*geo.Bounds{nil, new(m.drawPoint().Bounds().Union(m.drawPoint().Bounds()))})
	return m.syncIndex().ClusterJobs(filter, zoom, viewport)
}

func TestClustersCountEveryJobInRange(t *testing.T) {
	m := newModel(t)
	for step := range stepCount {
		filter, jobCount := m.drawFilter(), 0
		for _, cluster := range m.drawClusters(filter, 3+step%16) {
			jobCount += cluster.JobCount
		}
		requireEqual(t, jobCount, len(m.scanAllJobs(filter, Seeker{})))
	}
}

func TestClustersAreAtLeast60DpApart(t *testing.T) {
	m := newModel(t)
	for step := range stepCount {
		zoom := 3 + step%16
		clusters := m.drawClusters(JobFilter{Circle: m.drawCircle()}, zoom)
		for index, cluster := range clusters {
			for _, other := range clusters[:index] {
				x, y := projectToDp(cluster.Point, zoom)
				otherX, otherY := projectToDp(other.Point, zoom)
				if gap := math.Hypot(x-otherX, y-otherY); gap < 60 {
					t.Fatalf("pins at %v and %v are %.1f dp apart at zoom %d", cluster.Point, other.Point, gap, zoom)
				}
			}
		}
	}
}

func projectToDp(point geo.Point, zoom int) (x, y float64) {
	worldSize := 256 * math.Exp2(float64(zoom))
	return worldSize * point.Lng / 360, worldSize * math.Asinh(math.Tan(point.Lat*math.Pi/180)) / (2 * math.Pi)
}

func TestClustersSpreadOverDenseCircle(t *testing.T) {
	f := newFixture(t)
	f.execute(insertJobsSQL, f.insertCompany("Sahyadri Mart"), 500)
	f.execute(`SELECT setseed(0); UPDATE jobs SET lat = lat + 0.2 * (random() - 0.5), lng = lng + 0.2 * (random() - 0.5)`)

	// The circle is 276 dp wide at this zoom.
	clusters := f.syncIndex().ClusterJobs(JobFilter{Circle: geo.Circle{Centre: kothrud, RadiusKm: 10}}, 11, nil)

	if len(clusters) < 12 {
		t.Errorf("%d clusters; expected at least 12", len(clusters))
	}
}
