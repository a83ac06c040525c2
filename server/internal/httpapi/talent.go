package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/geo"
	"aaspaas/internal/i18n"
	"aaspaas/internal/skill"
	"aaspaas/internal/talent"
)

func (s *Server) SearchTalent(ctx context.Context, request api.SearchTalentRequestObject) (api.SearchTalentResponseObject, error) {
	params := request.Params
	centre, err := geo.NewOptionalPoint(params.Lat, params.Lng, "lat")
	if err != nil {
		return nil, err
	}
	page, err := s.Talent.Search(ctx, getCaller(ctx).UserID, talent.Query{
		Centre: centre, RadiusKm: valueOr(params.RadiusKm, 0), Skills: valueOr(params.Skills, nil), JobID: params.JobID,
		Page: toPageRequest(params.Cursor, params.Limit),
	})
	if err != nil {
		return nil, err
	}
	language := i18n.FromContext(ctx)
	items := mapSlice(page.Items, func(candidate talent.Candidate) api.Talent { return toTalent(candidate, language) })
	return api.SearchTalent200JSONResponse{Items: items, NextCursor: page.NextCursor, TotalCount: page.TotalCount}, nil
}

func (s *Server) GetTalentCounts(ctx context.Context, request api.GetTalentCountsRequestObject) (api.GetTalentCountsResponseObject, error) {
	centre, err := geo.NewPoint(request.Params.Lat, request.Params.Lng, "lat")
	if err != nil {
		return nil, err
	}
	counts, err := s.Talent.Count(ctx, getCaller(ctx).UserID, centre, request.Params.Skills)
	if err != nil {
		return nil, err
	}
	return api.GetTalentCounts200JSONResponse{Within5Km: counts.Within5Km, Within10Km: counts.Within10Km}, nil
}

func toTalent(candidate talent.Candidate, language i18n.Language) api.Talent {
	return api.Talent{
		UserID:          candidate.UserID,
		Name:            candidate.Name,
		PhotoURL:        toUploadURL(candidate.PhotoID),
		Skills:          skill.Labels(candidate.Skills, language),
		MatchedSkills:   skill.Labels(candidate.MatchedSkills, language),
		ExperienceYears: candidate.ExperienceYears,
		ExpectedSalary:  candidate.ExpectedSalary,
		JobTypes:        convertStrings[api.JobType](candidate.JobTypes),
		DistanceKm:      candidate.Distance.Km(),
		MatchPct:        candidate.MatchPct,
		IsInvited:       candidate.IsInvited,
		HasApplied:      candidate.HasApplied,
	}
}
