package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/commute"
	"aaspaas/internal/feed"
	"aaspaas/internal/geo"
	"aaspaas/internal/search"
	"aaspaas/internal/store"
)

func (s *Server) SearchJobs(ctx context.Context, request api.SearchJobsRequestObject) (api.SearchJobsResponseObject, error) {
	params := request.Params
	criteria, err := parseCriteria(params)
	if err != nil {
		return nil, err
	}
	sort := valueOr((*search.Sort)(params.Sort), search.SortBest)
	page, err := s.Feed.Search(ctx, getCaller(ctx).UserID, criteria, sort, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.SearchJobs200JSONResponse(toJobCardPage(page)), nil
}

func (s *Server) GetJobHistogram(ctx context.Context, request api.GetJobHistogramRequestObject) (api.GetJobHistogramResponseObject, error) {
	params := request.Params
	criteria, err := parseCriteria(api.SearchJobsParams{Lat: params.Lat, Lng: params.Lng, Type: params.Type, MinSalary: params.MinSalary, Q: params.Q})
	if err != nil {
		return nil, err
	}
	histogram, err := s.Feed.CountByRadius(ctx, getCaller(ctx).UserID, criteria)
	if err != nil {
		return nil, err
	}
	steps := make([]api.RadiusStep, len(histogram.TotalCounts))
	for index, totalCount := range histogram.TotalCounts {
		steps[index] = api.RadiusStep{RadiusKm: index + 1, TotalCount: totalCount}
	}
	return api.GetJobHistogram200JSONResponse{
		Steps: steps, NearestKm: toOptionalKm(histogram.Nearest), CommuteTables: mapSlice(commute.Modes, toCommuteTable),
	}, nil
}

func (s *Server) GetJobClusters(ctx context.Context, request api.GetJobClustersRequestObject) (api.GetJobClustersResponseObject, error) {
	params := request.Params
	criteria, err := parseCriteria(api.SearchJobsParams{
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm, Type: params.Type, MinSalary: params.MinSalary, Q: params.Q,
	})
	if err != nil {
		return nil, err
	}
	viewport, err := parseBounds(params.Bounds)
	if err != nil {
		return nil, err
	}
	clusters, err := s.Feed.ListClusters(ctx, getCaller(ctx).UserID, criteria, params.Zoom, viewport)
	if err != nil {
		return nil, err
	}
	response := api.GetJobClusters200JSONResponse{Items: mapSlice(clusters, toJobCluster)}
	for _, cluster := range clusters {
		response.TotalCount += cluster.JobCount
	}
	return response, nil
}

func parseCriteria(params api.SearchJobsParams) (feed.Criteria, error) {
	centre, err := geo.NewOptionalPoint(params.Lat, params.Lng, "lat")
	if err != nil {
		return feed.Criteria{}, err
	}
	bounds, err := parseBounds(params.Bounds)
	return feed.Criteria{
		Centre:    centre,
		RadiusKm:  valueOr(params.RadiusKm, 0),
		JobTypes:  convertStrings[store.JobType](valueOr(params.Type, nil)),
		MinSalary: valueOr(params.MinSalary, 0),
		Keywords:  valueOr(params.Q, ""),
		Bounds:    bounds,
	}, err
}

// parseBounds takes south, west, north and east. The schema guarantees four values.
func parseBounds(edges *api.BoundsParam) (*geo.Bounds, error) {
	if edges == nil {
		return nil, nil
	}
	bounds := geo.Bounds{South: (*edges)[0], West: (*edges)[1], North: (*edges)[2], East: (*edges)[3]}
	if isOrdered := bounds.South <= bounds.North && bounds.West <= bounds.East; !isOrdered {
		return nil, apperr.InvalidValue("value_invalid", "bounds", nil)
	}
	return &bounds, nil
}

func toCommuteTable(mode commute.Mode) api.CommuteTable {
	return api.CommuteTable{TravelMode: api.TravelMode(mode), Estimates: mapSlice(commute.EstimateByRadius(mode), toCommute)}
}

func toJobCluster(cluster search.Cluster) api.JobCluster {
	bounds := cluster.Bounds
	return api.JobCluster{
		Lat:          cluster.Point.Lat,
		Lng:          cluster.Point.Lng,
		Bounds:       api.Bounds{South: bounds.South, West: bounds.West, North: bounds.North, East: bounds.East},
		JobCount:     cluster.JobCount,
		JobID:        cluster.JobID,
		IsSingleSpot: cluster.IsSingleSpot,
		SalaryMax:    cluster.SalaryMax,
	}
}
