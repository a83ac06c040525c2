package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/commute"
	"aaspaas/internal/feed"
	"aaspaas/internal/geo"
)

func (s *Server) GetJobCards(ctx context.Context, request api.GetJobCardsRequestObject) (api.GetJobCardsResponseObject, error) {
	cards, err := s.Feed.ListCards(ctx, getCaller(ctx).UserID, request.Params.ID)
	if err != nil {
		return nil, err
	}
	return api.GetJobCards200JSONResponse{Items: mapSlice(cards, toJobCard), TotalCount: len(cards)}, nil
}

func (s *Server) ListSavedJobs(ctx context.Context, request api.ListSavedJobsRequestObject) (api.ListSavedJobsResponseObject, error) {
	page, err := s.Feed.ListSaved(ctx, getCaller(ctx).UserID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListSavedJobs200JSONResponse(toJobCardPage(page)), nil
}

func (s *Server) SaveJob(ctx context.Context, request api.SaveJobRequestObject) (api.SaveJobResponseObject, error) {
	return api.SaveJob204Response{}, s.Feed.Save(ctx, getCaller(ctx).UserID, request.ID)
}

func (s *Server) UnsaveJob(ctx context.Context, request api.UnsaveJobRequestObject) (api.UnsaveJobResponseObject, error) {
	return api.UnsaveJob204Response{}, s.Feed.Unsave(ctx, getCaller(ctx).UserID, request.ID)
}

func toJobCardPage(page feed.CardPage) api.JobCardPage {
	return api.JobCardPage{Items: mapSlice(page.Items, toJobCard), NextCursor: page.NextCursor, TotalCount: page.TotalCount}
}

func toJobCard(card feed.Card) api.JobCard {
	converted := api.JobCard{
		ID:    card.ID,
		Title: card.Title,
		Company: api.CompanySummary{
			ID:            card.CompanyID,
			Name:          card.Company.Name,
			LogoURL:       toUploadURL(card.Company.LogoID),
			IsVerified:    card.Company.IsVerified,
			FeedbackScore: card.Company.Feedback.Mean(),
			FeedbackCount: card.Company.Feedback.RatingCount,
		},
		Status:        api.JobStatusClosed,
		JobType:       api.JobType(card.JobType),
		SalaryMin:     card.SalaryMin,
		SalaryMax:     card.SalaryMax,
		Lat:           card.Point.Lat,
		Lng:           card.Point.Lng,
		LocationLabel: card.LocationLabel,
		DistanceKm:    toOptionalKm(card.Distance),
		MatchPct:      card.MatchPct,
		Perks:         card.Perks,
		PublishedAt:   card.PublishedAt,
		IsSaved:       card.IsSaved,
		HasApplied:    card.ApplicationID != nil,
	}
	if card.IsOpen {
		converted.Status = api.JobStatusOpen
	}
	if card.Trip != nil {
		converted.Commute = new(toCommute(*card.Trip))
	}
	return converted
}

func toCommute(trip commute.Trip) api.Commute {
	return api.Commute{Minutes: trip.Minutes, TravelMode: api.TravelMode(trip.Mode)}
}

func toOptionalKm(distance *geo.Distance) *float64 {
	if distance == nil {
		return nil
	}
	return new(distance.Km())
}
