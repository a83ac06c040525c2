package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/i18n"
	"aaspaas/internal/job"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

func (s *Server) CreateJob(ctx context.Context, request api.CreateJobRequestObject) (api.CreateJobResponseObject, error) {
	body := request.Body
	created, isNew, err := s.Jobs.Create(ctx, getCaller(ctx).UserID, job.Changes{
		Title: &body.Title, Description: body.Description, Skills: body.Skills, Perks: body.Perks,
		MinExperience: body.MinExperience, Openings: body.Openings, SalaryMin: body.SalaryMin, SalaryMax: body.SalaryMax,
		Lat: body.Lat, Lng: body.Lng, LocationLabel: body.LocationLabel,
		JobType: (*store.JobType)(body.JobType), Status: (*store.JobStatus)(body.Status),
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	if !isNew {
		return api.CreateJob200JSONResponse(toJob(ctx, created)), nil
	}
	return api.CreateJob201JSONResponse(toJob(ctx, created)), nil
}

func (s *Server) UpdateJob(ctx context.Context, request api.UpdateJobRequestObject) (api.UpdateJobResponseObject, error) {
	body := request.Body
	updated, err := s.Jobs.Update(ctx, getCaller(ctx).UserID, request.ID, job.Changes{
		Title: body.Title, Description: body.Description, Skills: body.Skills, Perks: body.Perks,
		MinExperience: body.MinExperience, Openings: body.Openings, SalaryMin: body.SalaryMin, SalaryMax: body.SalaryMax,
		Lat: body.Lat, Lng: body.Lng, LocationLabel: body.LocationLabel,
		JobType: (*store.JobType)(body.JobType), Status: (*store.JobStatus)(body.Status),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateJob200JSONResponse(toJob(ctx, updated)), nil
}

func (s *Server) DeleteDraftJob(ctx context.Context, request api.DeleteDraftJobRequestObject) (api.DeleteDraftJobResponseObject, error) {
	return api.DeleteDraftJob204Response{}, s.Jobs.DeleteDraft(ctx, getCaller(ctx).UserID, request.ID)
}

func (s *Server) GetCompanyJob(ctx context.Context, request api.GetCompanyJobRequestObject) (api.GetCompanyJobResponseObject, error) {
	found, err := s.Jobs.Get(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetCompanyJob200JSONResponse(toJob(ctx, found)), nil
}

func (s *Server) ListCompanyJobs(ctx context.Context, request api.ListCompanyJobsRequestObject) (api.ListCompanyJobsResponseObject, error) {
	params := request.Params
	page, err := s.Jobs.List(ctx, getCaller(ctx).UserID, (*store.JobStatus)(params.Status), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(item job.Job) api.Job { return toJob(ctx, item) })
	return api.ListCompanyJobs200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toJob(ctx context.Context, source job.Job) api.Job {
	counts := source.StageCounts
	return api.Job{
		ID:            source.ID,
		CompanyID:     source.CompanyID,
		Title:         source.Title,
		Description:   source.Description,
		Skills:        skill.Labels(source.Skills, i18n.FromContext(ctx)),
		MinExperience: source.MinExperience,
		SalaryMin:     source.SalaryMin,
		SalaryMax:     source.SalaryMax,
		JobType:       api.JobType(source.JobType),
		Openings:      source.Openings,
		Lat:           source.Lat,
		Lng:           source.Lng,
		LocationLabel: source.LocationLabel,
		Perks:         source.Perks,
		Status:        api.JobStatus(source.Status),
		PublishedAt:   source.PublishedAt,
		UpdatedAt:     source.UpdatedAt,
		StageCounts: api.StageCounts{
			Applied:            counts[store.StageApplied],
			Shortlisted:        counts[store.StageShortlisted],
			InterviewScheduled: counts[store.StageInterviewScheduled],
			Interviewed:        counts[store.StageInterviewed],
			Offered:            counts[store.StageOffered],
			Hired:              counts[store.StageHired],
			Rejected:           counts[store.StageRejected],
			Withdrawn:          counts[store.StageWithdrawn],
		},
	}
}
