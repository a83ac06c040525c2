package profile

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/auth"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
	"aaspaas/internal/mail"
	"aaspaas/internal/referral"
	"aaspaas/internal/store"
	"aaspaas/internal/upload"
)

// Service changes profiles.
type Service struct {
	DB        *database.DB
	Clock     clock.Clock
	Gazetteer *gazetteer.Gazetteer
	Referrals *referral.Service
	Mail      *mail.Service
}

// Get returns the profile of userID, or ErrMissing.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return Get(ctx, s.DB.Queries, userID)
}

// Save creates or replaces a profile; a nil field of values takes its default.
// referrerCode counts only when the profile is created.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, values Changes, referrerCode string) (Profile, error) {
	return s.writeProfile(ctx, userID, func(tx *store.Queries) (Profile, error) {
		current, err := Get(ctx, tx, userID)
		if errors.Is(err, ErrMissing) {
			current, err = s.initializeProfile(ctx, tx, userID, referrerCode)
		}
		if err != nil {
			return Profile{}, err
		}
		replacement := Profile{SeekerProfile: store.SeekerProfile{
			UserID: userID, PhotoID: current.PhotoID, CreatedAt: current.CreatedAt,
			ReferralCode: current.ReferralCode, ReferredBy: current.ReferredBy,
			JobTypes: []string{}, RadiusKm: geo.DefaultRadiusKm, TravelMode: store.TravelModeTwoWheeler,
		}}
		err = values.applyTo(&replacement)
		return replacement, err
	})
}

// Update changes some fields of an existing profile.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, changes Changes) (Profile, error) {
	return s.editProfile(ctx, userID, func(_ *store.Queries, profile *Profile) error { return changes.applyTo(profile) })
}

// SetPhoto replaces the photo with a JPEG from upload.Encode.
func (s *Service) SetPhoto(ctx context.Context, userID uuid.UUID, jpeg []byte) (Profile, error) {
	return s.editProfile(ctx, userID, func(tx *store.Queries, profile *Profile) error {
		photoID, err := upload.Replace(ctx, tx, userID, profile.PhotoID, jpeg, s.Clock.Now())
		profile.PhotoID = &photoID
		return err
	})
}

// DeletePhoto removes the photo, if there is one.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return s.editProfile(ctx, userID, func(tx *store.Queries, profile *Profile) error {
		photoID := profile.PhotoID
		profile.PhotoID = nil
		return upload.Delete(ctx, tx, photoID)
	})
}

// initializeProfile returns the fields that a profile gets once: its own referral code, and its referrer.
func (s *Service) initializeProfile(ctx context.Context, tx *store.Queries, userID uuid.UUID, referrerCode string) (profile Profile, err error) {
	profile.CreatedAt = s.Clock.Now()
	if profile.ReferredBy, err = s.Referrals.Join(ctx, tx, userID, referrerCode); err != nil {
		return Profile{}, err
	}
	profile.ReferralCode, err = referral.IssueCode(ctx, tx)
	return profile, err
}

func (s *Service) editProfile(ctx context.Context, userID uuid.UUID, change func(*store.Queries, *Profile) error) (Profile, error) {
	return s.writeProfile(ctx, userID, func(tx *store.Queries) (Profile, error) {
		profile, err := Get(ctx, tx, userID)
		if err == nil {
			err = change(tx, &profile)
		}
		return profile, err
	})
}

// writeProfile stores the profile that build returns, under the lock of its account. It labels a home that has no label.
func (s *Service) writeProfile(ctx context.Context, userID uuid.UUID, build func(*store.Queries) (Profile, error)) (profile Profile, err error) {
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		if err := auth.LockAccount(ctx, tx, userID); err != nil {
			return err
		}
		if profile, err = build(tx); err != nil {
			return err
		}
		if home := profile.Home(); home != nil && profile.HomeLabel == nil {
			profile.HomeLabel = new(s.Gazetteer.Reverse(*home).Label)
		}
		if err := tx.UpsertProfile(ctx, toUpsertParams(profile)); err != nil {
			return fmt.Errorf("upsert profile: %w", err)
		}
		return s.Mail.SetAddress(ctx, tx, userID, profile.Email)
	})
	return profile, err
}

func toUpsertParams(p Profile) store.UpsertProfileParams {
	return store.UpsertProfileParams{
		UserID: p.UserID, Name: p.Name, PhotoID: p.PhotoID, Skills: p.Skills,
		ExperienceYears: p.ExperienceYears, ExpectedSalary: p.ExpectedSalary, JobTypes: p.JobTypes,
		HomeLat: p.HomeLat, HomeLng: p.HomeLng, HomeLabel: p.HomeLabel, RadiusKm: p.RadiusKm,
		Discoverable: p.Discoverable, TravelMode: p.TravelMode, CurrentCommuteMinutes: p.CurrentCommuteMinutes,
		ReferralCode: p.ReferralCode, ReferredBy: p.ReferredBy, CreatedAt: p.CreatedAt,
	}
}
