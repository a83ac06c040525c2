package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/feed"
	"aaspaas/internal/i18n"
	"aaspaas/internal/skill"
)

func (s *Server) GetJobDetail(ctx context.Context, request api.GetJobDetailRequestObject) (api.GetJobDetailResponseObject, error) {
	detail, err := s.Feed.GetDetail(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetJobDetail200JSONResponse(toJobDetail(detail, i18n.FromContext(ctx))), nil
}

func (s *Server) GetJobDetails(ctx context.Context, request api.GetJobDetailsRequestObject) (api.GetJobDetailsResponseObject, error) {
	details, err := s.Feed.ListDetails(ctx, getCaller(ctx).UserID, request.Params.ID)
	if err != nil {
		return nil, err
	}
	language := i18n.FromContext(ctx)
	items := mapSlice(details, func(detail feed.Detail) api.JobDetail { return toJobDetail(detail, language) })
	return api.GetJobDetails200JSONResponse{Items: items}, nil
}

func toJobDetail(detail feed.Detail, language i18n.Language) api.JobDetail {
	converted := api.JobDetail{
		Card:          toJobCard(detail.Card),
		Description:   detail.Description,
		Openings:      detail.Openings,
		ApplicationID: detail.ApplicationID,
		ShareURL:      detail.ShareURL,
		Match: api.MatchBreakdown{
			MatchedSkills:   skill.Labels(detail.MatchedSkills, language),
			MissingSkills:   skill.Labels(detail.MissingSkills, language),
			ExperienceYears: detail.Fit.ExperienceYears,
			MinExperience:   detail.Fit.MinExperience,
			MeetsExperience: detail.Fit.MeetsExperience(),
			ExpectedSalary:  detail.Fit.ExpectedSalary,
			MeetsSalary:     detail.Fit.MeetsSalary(),
		},
	}
	if points := detail.Points; points != nil {
		converted.Rank = &api.RankBreakdown{
			MatchPoints: points.Match, FeedbackPoints: points.Feedback, DistancePoints: points.Distance, RadiusKm: detail.RadiusKm,
		}
	}
	if month := detail.Month; month != nil {
		converted.MonthlyCommute = &api.MonthlyCommute{
			TravelHours: month.TravelHours, CostINR: month.CostINR, HoursSaved: month.HoursSaved, CurrentCommuteMinutes: detail.CurrentCommuteMinutes,
		}
	}
	return converted
}
