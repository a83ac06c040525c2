package httpapi

import (
	"context"

	"aaspaas/internal/api"
	"aaspaas/internal/i18n"
	"aaspaas/internal/profile"
	"aaspaas/internal/skill"
	"aaspaas/internal/store"
	"aaspaas/internal/upload"
)

func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	seeker, err := s.Profiles.Get(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse(toProfile(ctx, seeker)), nil
}

func (s *Server) SaveProfile(ctx context.Context, request api.SaveProfileRequestObject) (api.SaveProfileResponseObject, error) {
	body := request.Body
	values := toProfileChanges(api.ProfilePatch{
		Name: &body.Name, Email: body.Email, Skills: &body.Skills,
		ExperienceYears: &body.ExperienceYears, ExpectedSalary: &body.ExpectedSalary, JobTypes: body.JobTypes,
		HomeLat: body.HomeLat, HomeLng: body.HomeLng, HomeLabel: body.HomeLabel, RadiusKm: body.RadiusKm,
		Discoverable: body.Discoverable, TravelMode: body.TravelMode, CurrentCommuteMinutes: body.CurrentCommuteMinutes,
	})
	seeker, err := s.Profiles.Save(ctx, getCaller(ctx).UserID, values, valueOr(body.ReferrerCode, ""))
	if err != nil {
		return nil, err
	}
	return api.SaveProfile200JSONResponse(toProfile(ctx, seeker)), nil
}

func (s *Server) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	seeker, err := s.Profiles.Update(ctx, getCaller(ctx).UserID, toProfileChanges(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse(toProfile(ctx, seeker)), nil
}

func (s *Server) SetProfilePhoto(ctx context.Context, request api.SetProfilePhotoRequestObject) (api.SetProfilePhotoResponseObject, error) {
	jpeg, err := readImagePart(request.Body, upload.Photo)
	if err != nil {
		return nil, err
	}
	seeker, err := s.Profiles.SetPhoto(ctx, getCaller(ctx).UserID, jpeg)
	if err != nil {
		return nil, err
	}
	return api.SetProfilePhoto200JSONResponse(toProfile(ctx, seeker)), nil
}

func (s *Server) DeleteProfilePhoto(ctx context.Context, _ api.DeleteProfilePhotoRequestObject) (api.DeleteProfilePhotoResponseObject, error) {
	seeker, err := s.Profiles.DeletePhoto(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.DeleteProfilePhoto200JSONResponse(toProfile(ctx, seeker)), nil
}

func toProfileChanges(patch api.ProfilePatch) profile.Changes {
	changes := profile.Changes{
		Name: patch.Name, Email: patch.Email, Skills: patch.Skills,
		ExperienceYears: patch.ExperienceYears, ExpectedSalary: patch.ExpectedSalary,
		HomeLat: patch.HomeLat, HomeLng: patch.HomeLng, HomeLabel: patch.HomeLabel, RadiusKm: patch.RadiusKm,
		Discoverable: patch.Discoverable, TravelMode: (*store.TravelMode)(patch.TravelMode),
		CurrentCommuteMinutes: patch.CurrentCommuteMinutes,
	}
	if patch.JobTypes != nil {
		changes.JobTypes = new(convertStrings[string](*patch.JobTypes))
	}
	return changes
}

func toProfile(ctx context.Context, seeker profile.Profile) api.Profile {
	return api.Profile{
		UserID:                seeker.UserID,
		Name:                  seeker.Name,
		Email:                 seeker.Email,
		PhotoURL:              toUploadURL(seeker.PhotoID),
		Skills:                skill.Labels(seeker.Skills, i18n.FromContext(ctx)),
		ExperienceYears:       seeker.ExperienceYears,
		ExpectedSalary:        seeker.ExpectedSalary,
		JobTypes:              convertStrings[api.JobType](seeker.JobTypes),
		HomeLat:               seeker.HomeLat,
		HomeLng:               seeker.HomeLng,
		HomeLabel:             seeker.HomeLabel,
		RadiusKm:              seeker.RadiusKm,
		Discoverable:          seeker.Discoverable,
		TravelMode:            api.TravelMode(seeker.TravelMode),
		CurrentCommuteMinutes: seeker.CurrentCommuteMinutes,
		ReferralCode:          seeker.ReferralCode,
		ReferredBy:            seeker.ReferredBy,
	}
}
