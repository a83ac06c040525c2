// Package referral follows a referral from the code at sign-up to its reward.
package referral

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/datakey"
	"aaspaas/internal/paging"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// A referrer earns RewardINR, RewardDelayDays after the first application of the referee.
const (
	RewardINR       = 100
	RewardDelayDays = 7
)

const codeField = "referrer_code"

// Service holds the dependencies of the package.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	DataKey *datakey.Key
}

// Referral is a referral as its referrer sees it.
type Referral = store.ListReferralsRow

// CheckCode returns the refusal that Join would give.
func (s *Service) CheckCode(ctx context.Context, refereeID uuid.UUID, typedCode string) error {
	_, err := s.prepareReferral(ctx, s.DB.Queries, refereeID, typedCode)
	return err
}

// Join records that refereeID signed up with typedCode, and returns the referrer. A blank code returns nil.
func (s *Service) Join(ctx context.Context, tx *store.Queries, refereeID uuid.UUID, typedCode string) (*uuid.UUID, error) {
	if textinput.CleanCode(typedCode) == "" {
		return nil, nil
	}
	referral, err := s.prepareReferral(ctx, tx, refereeID, typedCode)
	if err != nil {
		return nil, err
	}
	return &referral.ReferrerID, tx.InsertReferral(ctx, referral)
}

func (s *Service) prepareReferral(ctx context.Context, queries *store.Queries, refereeID uuid.UUID, typedCode string) (referral store.InsertReferralParams, err error) {
	code, err := ParseCode(typedCode)
	if err != nil {
		return referral, err
	}
	referrerID, err := queries.GetReferrerByCode(ctx, code)
	switch {
	case database.IsNotFound(err):
		return referral, apperr.Invalid("referral_code_unknown", codeField)
	case err != nil:
		return referral, fmt.Errorf("find referrer: %w", err)
	case referrerID == refereeID:
		return referral, apperr.Invalid("referral_code_own", codeField)
	}
	referee, err := queries.GetAccount(ctx, refereeID)
	if err != nil {
		return referral, fmt.Errorf("read referee: %w", err)
	}
	phoneHash := s.DataKey.Hash("referee:" + referee.Phone)
	hasBeenReferee, err := queries.HasBeenReferee(ctx, phoneHash)
	if err != nil {
		return referral, fmt.Errorf("find earlier referral: %w", err)
	}
	if hasBeenReferee {
		return referral, apperr.Invalid("referral_already_used", codeField)
	}
	return store.InsertReferralParams{
		ReferrerID: referrerID, RefereeID: refereeID, PhoneHash: phoneHash, RewardINR: RewardINR, Now: s.Clock.Now(),
	}, nil
}

// List returns the referrals of referrerID, newest first.
func (s *Service) List(ctx context.Context, referrerID uuid.UUID, page paging.Request) (paging.Page[Referral], error) {
	before, err := paging.DecodeCursor(page.Cursor, paging.FirstTimeKey)
	if err != nil {
		return paging.Page[Referral]{}, err
	}
	referrals, err := s.DB.ListReferrals(ctx, store.ListReferralsParams{
		ReferrerID: referrerID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: page.Limit + 1,
	})
	return paging.NewPage(referrals, page.Limit, func(r Referral) paging.TimeKey { return paging.TimeKey{Time: r.CreatedAt, ID: r.ID} }), err
}

// Qualify starts the reward delay. Call it for every application; only the first of a referee has an effect.
func Qualify(ctx context.Context, tx *store.Queries, refereeID uuid.UUID, now time.Time) error {
	return tx.QualifyReferral(ctx, store.QualifyReferralParams{RefereeID: refereeID, RewardAt: now.Add(RewardDelayDays * 24 * time.Hour)})
}

// Void cancels a referral that is not yet rewarded. It is a staff action.
func Void(ctx context.Context, tx *store.Queries, referralID uuid.UUID) error {
	rowCount, err := tx.VoidReferral(ctx, referralID)
	if err == nil && rowCount == 0 {
		return apperr.Conflict("referral_not_voidable")
	}
	return err
}

// ReleaseUser voids the unrewarded referrals on either side of an account that is being deleted.
// Call it after deleting the profile, so that no new referral can name the account.
func ReleaseUser(ctx context.Context, tx *store.Queries, userID uuid.UUID) error {
	return tx.VoidReferralsOfUser(ctx, userID)
}
