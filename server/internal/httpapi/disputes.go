package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/dispute"
	"aaspaas/internal/store"
)

func (s *Server) CreateDispute(ctx context.Context, request api.CreateDisputeRequestObject) (api.CreateDisputeResponseObject, error) {
	body := request.Body
	created, err := s.Disputes.Create(ctx, getCaller(ctx).UserID, dispute.Report{
		SubjectType: store.DisputeSubject(body.SubjectType), SubjectID: body.SubjectID,
		Reason: store.DisputeReason(body.Reason), Note: valueOr(body.Note, ""),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateDispute201JSONResponse{ID: created.ID, CreatedAt: created.CreatedAt}, nil
}
