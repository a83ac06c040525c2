package integration

import (
	"fmt"
	"testing"

	"aaspaas/internal/api"
)

func (c *client) getClusters(query string) api.JobClusterList {
	c.server.t.Helper()
	return decode[api.JobClusterList](c.get("/jobs/clusters?"+query), 200)
}

func TestClusterTotalEqualsFeedCountWithJobsOutsideTheViewport(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	for _, km := range []float64{-9, -2, 0, 0, 0.3, 4, 9.9, 11} {
		recruiter.publishJob(atDistance(km))
	}

	clusters := seeker.getClusters("zoom=15&bounds=18.50,73.80,18.52,73.82")

	expectEqual(t, clusters.TotalCount, 7)
	expectEqual(t, seeker.searchJobs("").TotalCount, 7)
}

func TestClusterOfOneJobNamesIt(t *testing.T) {
	server := startServer(t)
	job := server.createRecruiter().publishJob(object{"salary_max": 24000})

	clusters := server.createSeeker().getClusters("zoom=12")

	expectEqual(t, clusters.Items, []api.JobCluster{{
		Lat: job.Lat, Lng: job.Lng, JobCount: 1, JobID: &job.ID, SalaryMax: 24000, IsSingleSpot: true,
		Bounds: api.Bounds{South: job.Lat, West: job.Lng, North: job.Lat, East: job.Lng},
	}})
}

func TestClusterIsNotSingleSpotWhenZoomingSeparatesIt(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	recruiter.publishJob()
	recruiter.publishJob(atDistance(0.5))

	expectEqual(t, seeker.getClusters("zoom=10").Items[0].IsSingleSpot, false)
	expectEqual(t, len(seeker.getClusters("zoom=16&radius_km=1").Items), 2)
}

func TestClusterBoundsListTheJobsOnItsSpot(t *testing.T) {
	server := startServer(t)
	recruiter, seeker := server.createRecruiter(), server.createSeeker()
	first, second := recruiter.publishJob(), recruiter.publishJob()
	recruiter.publishJob(atDistance(5))
	bounds := seeker.getClusters("zoom=12").Items[0].Bounds

	page := seeker.searchJobs(fmt.Sprintf("sort=newest&bounds=%v,%v,%v,%v", bounds.South, bounds.West, bounds.North, bounds.East))

	expectCards(t, page.Items, second, first)
}

func TestHistogramCountsJobsBeforeTheProfileExists(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	for _, km := range []float64{2.4, 3.04, 50, 51} {
		recruiter.publishJob(atDistance(km))
	}

	histogram := decode[api.JobHistogram](server.signUp(api.RoleSeeker).get("/jobs/histogram?lat=18.5074&lng=73.8077"), 200)

	expectEqual(t, histogram.Steps[1:3], []api.RadiusStep{{RadiusKm: 2, TotalCount: 0}, {RadiusKm: 3, TotalCount: 2}})
	expectEqual(t, histogram.Steps[49], api.RadiusStep{RadiusKm: 50, TotalCount: 3})
	expectEqual(t, histogram.NearestKm, new(2.4))
}

func TestHistogramHasMinutesForEveryModeAndRadius(t *testing.T) {
	histogram := decode[api.JobHistogram](startServer(t).createSeeker().get("/jobs/histogram"), 200)

	minutesAt10Km := map[api.TravelMode]int{}
	for _, table := range histogram.CommuteTables {
		expectEqual(t, len(table.Estimates), 50)
		minutesAt10Km[table.TravelMode] = table.Estimates[9].Minutes
	}
	expectEqual(t, minutesAt10Km, map[api.TravelMode]int{"walk": 174, "cycle": 72, "two_wheeler": 46, "auto": 52, "bus": 80})
}
