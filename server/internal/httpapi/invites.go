package httpapi

import (
	"context"

	"github.com/google/uuid"

	"aaspaas/internal/api"
	"aaspaas/internal/store"
)

func (s *Server) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	invite, isNew, err := s.Invites.Send(ctx, getCaller(ctx).UserID, request.Body.JobID, request.Body.SeekerID)
	if err != nil {
		return nil, err
	}
	if isNew {
		return api.CreateInvite201JSONResponse(toInvite(invite)), nil
	}
	return api.CreateInvite200JSONResponse(toInvite(invite)), nil
}

func (s *Server) ListInvites(ctx context.Context, request api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	seekerID := getCaller(ctx).UserID
	page, totalCount, err := s.Invites.ListUnanswered(ctx, seekerID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	cards, err := s.Feed.ListCards(ctx, seekerID, mapSlice(page.Items, func(invite store.Invite) uuid.UUID { return invite.JobID }))
	if err != nil {
		return nil, err
	}
	cardByJob := make(map[uuid.UUID]*api.JobCard, len(cards))
	for _, card := range cards {
		cardByJob[card.ID] = new(toJobCard(card))
	}
	items := mapSlice(page.Items, toInvite)
	for index, item := range items {
		items[index].Job = cardByJob[item.JobID]
	}
	return api.ListInvites200JSONResponse{Items: items, NextCursor: page.NextCursor, TotalCount: totalCount}, nil
}

func (s *Server) DeclineInvite(ctx context.Context, request api.DeclineInviteRequestObject) (api.DeclineInviteResponseObject, error) {
	return api.DeclineInvite204Response{}, s.Invites.Decline(ctx, getCaller(ctx).UserID, request.ID)
}

func toInvite(invite store.Invite) api.Invite {
	return api.Invite{
		ID:        invite.ID,
		JobID:     invite.JobID,
		SeekerID:  invite.SeekerID,
		Status:    api.InviteStatus(invite.Status),
		CreatedAt: invite.CreatedAt,
	}
}
