package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/company"
	"aaspaas/internal/geo"
	"aaspaas/internal/upload"
)

func (s *Server) CreateCompany(ctx context.Context, request api.CreateCompanyRequestObject) (api.CreateCompanyResponseObject, error) {
	overview, err := s.Companies.Create(ctx, getCaller(ctx).UserID, toCompanyDetails(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateCompany201JSONResponse(toCompany(overview)), nil
}

func (s *Server) GetCompany(ctx context.Context, _ api.GetCompanyRequestObject) (api.GetCompanyResponseObject, error) {
	overview, err := s.Companies.GetOverview(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetCompany200JSONResponse(toCompany(overview)), nil
}

func (s *Server) UpdateCompany(ctx context.Context, request api.UpdateCompanyRequestObject) (api.UpdateCompanyResponseObject, error) {
	overview, err := s.Companies.Update(ctx, getCaller(ctx).UserID, toCompanyDetails(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateCompany200JSONResponse(toCompany(overview)), nil
}

func (s *Server) SetCompanyLogo(ctx context.Context, request api.SetCompanyLogoRequestObject) (api.SetCompanyLogoResponseObject, error) {
	jpeg, err := readImagePart(request.Body, upload.Logo)
	if err != nil {
		return nil, err
	}
	overview, err := s.Companies.SetLogo(ctx, getCaller(ctx).UserID, jpeg)
	if err != nil {
		return nil, err
	}
	return api.SetCompanyLogo200JSONResponse(toCompany(overview)), nil
}

func toCompanyDetails(input api.CompanyInput) company.Details {
	return company.Details{
		Name:          input.Name,
		GSTIN:         valueOr(input.GSTIN, ""),
		Office:        geo.Point{Lat: input.OfficeLat, Lng: input.OfficeLng},
		OfficeLabel:   valueOr(input.OfficeLabel, ""),
		RecruiterName: input.RecruiterName,
	}
}

func toCompany(overview company.Overview) api.Company {
	return api.Company{
		ID:                       overview.ID,
		Name:                     overview.Name,
		GSTIN:                    overview.GSTIN,
		LogoURL:                  toUploadURL(overview.LogoID),
		OfficeLat:                overview.OfficeLat,
		OfficeLng:                overview.OfficeLng,
		OfficeLabel:              overview.OfficeLabel,
		RecruiterName:            overview.RecruiterName,
		Status:                   api.CompanyStatus(overview.Status),
		ReturnReason:             overview.ReturnReason,
		FeedbackScore:            overview.Feedback.Mean(),
		FeedbackCount:            overview.Feedback.RatingCount,
		OpenJobCount:             overview.OpenJobCount,
		UnreviewedApplicantCount: overview.UnreviewedApplicantCount,
	}
}
