package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
	"aaspaas/internal/paging"
)

func (s *Server) SearchPlaces(_ context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	params := request.Params
	bias, err := geo.NewOptionalPoint(params.Lat, params.Lng, "lat")
	if err != nil {
		return nil, err
	}
	places := s.Gazetteer.Search(params.Q, bias, valueOr(params.Limit, paging.DefaultLimit))
	return api.SearchPlaces200JSONResponse{Items: mapSlice(places, toPlace)}, nil
}

func (s *Server) ReversePlace(_ context.Context, request api.ReversePlaceRequestObject) (api.ReversePlaceResponseObject, error) {
	point, err := geo.NewPoint(request.Params.Lat, request.Params.Lng, "lat")
	if err != nil {
		return nil, err
	}
	return api.ReversePlace200JSONResponse(toPlace(s.Gazetteer.Reverse(point))), nil
}

func toPlace(place gazetteer.Place) api.Place {
	return api.Place{Label: place.Label, Name: place.Name, Lat: place.Point.Lat, Lng: place.Point.Lng, IsCityFallback: place.IsCityFallback}
}
