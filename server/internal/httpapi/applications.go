package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/application"
	"aaspaas/internal/i18n"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
)

func (s *Server) CreateApplication(ctx context.Context, request api.CreateApplicationRequestObject) (api.CreateApplicationResponseObject, error) {
	created, isNew, err := s.Applications.Apply(ctx, getCaller(ctx), request.Body.JobID)
	if err != nil {
		return nil, err
	}
	if isNew {
		return api.CreateApplication201JSONResponse(toApplication(ctx, created)), nil
	}
	return api.CreateApplication200JSONResponse(toApplication(ctx, created)), nil
}

func (s *Server) GetApplication(ctx context.Context, request api.GetApplicationRequestObject) (api.GetApplicationResponseObject, error) {
	found, err := s.Applications.Get(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetApplication200JSONResponse(toApplication(ctx, found)), nil
}

func (s *Server) ChangeApplicationStage(ctx context.Context, request api.ChangeApplicationStageRequestObject) (api.ChangeApplicationStageResponseObject, error) {
	changed, err := s.Applications.ChangeStage(ctx, getCaller(ctx), request.ID, application.StageChange{
		Stage: store.Stage(request.Body.Stage), InterviewAt: request.Body.InterviewAt, InterviewNote: request.Body.InterviewNote,
	})
	if err != nil {
		return nil, err
	}
	return api.ChangeApplicationStage200JSONResponse(toApplication(ctx, changed)), nil
}

func (s *Server) ListApplications(ctx context.Context, request api.ListApplicationsRequestObject) (api.ListApplicationsResponseObject, error) {
	page, err := s.Applications.ListForSeeker(ctx, getCaller(ctx).UserID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListApplications200JSONResponse(toApplicationPage(ctx, page)), nil
}

func (s *Server) ListJobApplications(ctx context.Context, request api.ListJobApplicationsRequestObject) (api.ListJobApplicationsResponseObject, error) {
	params := request.Params
	filter := application.ApplicantFilter{
		JobID:          request.ID,
		Stage:          (*store.Stage)(params.Stage),
		IsNearestFirst: valueOr(params.Sort, api.ApplicantSortMatch) == api.ApplicantSortDistance,
	}
	page, err := s.Applications.ListForJob(ctx, getCaller(ctx), filter, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListJobApplications200JSONResponse(toApplicationPage(ctx, page)), nil
}

func (s *Server) CreateFeedback(ctx context.Context, request api.CreateFeedbackRequestObject) (api.CreateFeedbackResponseObject, error) {
	body := request.Body
	feedback, err := s.Applications.RecordFeedback(ctx, getCaller(ctx), application.FeedbackInput{
		ApplicationID: body.ApplicationID, Attended: body.Attended, Rating: body.Rating, Note: valueOr(body.Note, ""),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateFeedback201JSONResponse(toFeedback(feedback)), nil
}

func toApplicationPage(ctx context.Context, page application.Page) api.ApplicationPage {
	items := mapSlice(page.Items, func(item application.Application) api.Application { return toApplication(ctx, item) })
	return api.ApplicationPage{Items: items, NextCursor: page.NextCursor, TotalCount: page.TotalCount}
}

func toApplication(ctx context.Context, source application.Application) api.Application {
	converted := api.Application{
		ID:                source.ID,
		JobID:             source.Job.ID,
		SeekerID:          source.SeekerID,
		Stage:             api.Stage(source.Stage),
		AllowedStages:     convertStrings[api.Stage](source.AllowedStages),
		MatchPct:          source.MatchPct,
		DistanceKm:        source.Distance.Km(),
		InterviewAt:       source.InterviewAt,
		InterviewNote:     source.InterviewNote,
		CreatedAt:         source.CreatedAt,
		UpdatedAt:         source.UpdatedAt,
		CanRecordFeedback: source.CanRecordFeedback,
		Events: mapSlice(source.Events, func(event store.ApplicationEvent) api.StageEvent {
			return api.StageEvent{Stage: api.Stage(event.Stage), CreatedAt: event.CreatedAt}
		}),
		Job: api.ApplicationJob{
			Title:          source.Job.Title,
			Status:         api.JobStatus(source.Job.Status),
			LocationLabel:  source.Job.LocationLabel,
			CompanyName:    source.Job.CompanyName,
			CompanyLogoURL: toUploadURL(source.Job.LogoID),
		},
	}
	if source.Recruiter != nil {
		converted.Recruiter = &api.RecruiterContact{Name: source.Recruiter.Name, Phone: source.Recruiter.Phone}
	}
	if source.Applicant != nil {
		converted.Applicant = new(toApplicant(*source.Applicant, i18n.FromContext(ctx)))
	}
	if source.Feedback != nil {
		converted.Feedback = new(toFeedback(*source.Feedback))
	}
	return converted
}

func toApplicant(applicant application.Applicant, language i18n.Language) api.Applicant {
	return api.Applicant{
		Name:            applicant.Name,
		IsDeleted:       applicant.IsDeleted,
		Phone:           applicant.Phone,
		PhotoURL:        toUploadURL(applicant.PhotoID),
		Skills:          skill.Labels(applicant.Skills, language),
		MatchedSkills:   skill.Labels(applicant.MatchedSkills, language),
		ExperienceYears: applicant.ExperienceYears,
		ExpectedSalary:  applicant.ExpectedSalary,
		JobTypes:        convertStrings[api.JobType](applicant.JobTypes),
	}
}

func toFeedback(feedback store.InterviewFeedback) api.Feedback {
	return api.Feedback{
		ID:            feedback.ID,
		ApplicationID: feedback.ApplicationID,
		Attended:      feedback.Attended,
		Rating:        feedback.Rating,
		Note:          feedback.Note,
		CreatedAt:     feedback.CreatedAt,
	}
}
