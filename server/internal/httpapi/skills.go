package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/i18n"
	"aaspaas/internal/paging"
	"aaspaas/internal/skill"
)

func (s *Server) SuggestSkills(ctx context.Context, request api.SuggestSkillsRequestObject) (api.SuggestSkillsResponseObject, error) {
	params := request.Params
	suggestions := skill.Suggest(
		valueOr(params.Q, ""), valueOr(params.Selected, nil), i18n.FromContext(ctx), valueOr(params.Limit, paging.DefaultLimit))
	return api.SuggestSkills200JSONResponse{
		Items: mapSlice(suggestions, func(item skill.Suggestion) api.Skill { return api.Skill{ID: item.ID, Label: item.Label} }),
	}, nil
}
