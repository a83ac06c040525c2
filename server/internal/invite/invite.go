// Package invite lets a verified company invite a discoverable seeker to apply.
package invite

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/clock"
	"aaspaas/internal/company"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/notification"
	"aaspaas/internal/paging"
	"aaspaas/internal/store"
)

const (
	limitWindow        = 24 * time.Hour
	maxInvitesInWindow = 100
)

// Service holds the dependencies of the package.
type Service struct {
	DB    *database.DB
	Clock clock.Clock
}

// Send invites seekerID to an open job of recruiterID. A repeat returns the existing invite,
// on which a decline does not show.
func (s *Service) Send(ctx context.Context, recruiterID, jobID, seekerID uuid.UUID) (invite store.Invite, isNew bool, err error) {
	err = s.DB.Transact(ctx, func(tx *store.Queries) error {
		job, err := lockSender(ctx, tx, recruiterID, jobID)
		if err != nil {
			return err
		}
		invite, err = tx.FindInvite(ctx, store.FindInviteParams{JobID: jobID, SeekerID: seekerID})
		if isNew = database.IsNotFound(err); !isNew {
			return err
		}
		now := s.Clock.Now()
		if err := checkNewInvite(ctx, tx, job, seekerID, now); err != nil {
			return err
		}
		invite, err = tx.InsertInvite(ctx, store.InsertInviteParams{JobID: jobID, CompanyID: job.CompanyID, SeekerID: seekerID, Now: now})
		if err != nil {
			return fmt.Errorf("insert invite: %w", err)
		}
		return notification.Create(ctx, tx, seekerID, notification.Invited(jobID, invite.ID), now)
	})
	if invite.Status == store.InviteStatusIgnored {
		invite.Status = store.InviteStatusSent
	}
	return invite, isNew, err
}

// lockSender returns a job of a verified company. It locks the recruiter, so parallel invites cannot pass the limit.
func lockSender(ctx context.Context, tx *store.Queries, recruiterID, jobID uuid.UUID) (store.Job, error) {
	if err := auth.LockAccount(ctx, tx, recruiterID); err != nil {
		return store.Job{}, err
	}
	sender, err := company.GetVerifiedForRecruiter(ctx, tx, recruiterID)
	if err != nil {
		return store.Job{}, err
	}
	job, err := tx.GetCompanyJob(ctx, store.GetCompanyJobParams{ID: jobID, CompanyID: sender.ID})
	if database.IsNotFound(err) {
		return store.Job{}, apperr.NotFound("job_not_found")
	}
	return job, err
}

func checkNewInvite(ctx context.Context, tx *store.Queries, job store.Job, seekerID uuid.UUID, now time.Time) error {
	if err := tx.LockUserAgainstDeletion(ctx, seekerID); err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	invitee, err := tx.GetInviteeState(ctx, store.GetInviteeStateParams{JobID: job.ID, SeekerID: seekerID})
	if err != nil {
		return fmt.Errorf("read invitee: %w", err)
	}
	inviteCount, err := tx.CountInvitesSince(ctx, store.CountInvitesSinceParams{CompanyID: job.CompanyID, Since: now.Add(-limitWindow)})
	switch {
	case err != nil:
		return fmt.Errorf("count invites: %w", err)
	case job.Status != store.JobStatusOpen:
		return apperr.Conflict("invite_needs_open_job")
	case invitee.HasApplied:
		return apperr.Conflict("invitee_has_applied")
	case !invitee.IsDiscoverable:
		return apperr.NotFound("invitee_not_found")
	case inviteCount >= maxInvitesInWindow:
		return apperr.RateLimited("invite_limit").With(i18n.Params{"Max": maxInvitesInWindow})
	}
	return nil
}

// ListUnanswered returns the invites of seekerID to visible jobs, newest first, and their total count.
func (s *Service) ListUnanswered(ctx context.Context, seekerID uuid.UUID, page paging.Request) (paging.Page[store.Invite], int, error) {
	before, err := paging.DecodeCursor(page.Cursor, paging.FirstTimeKey)
	if err != nil {
		return paging.Page[store.Invite]{}, 0, err
	}
	invites, err := s.DB.ListUnansweredInvites(ctx, store.ListUnansweredInvitesParams{
		SeekerID: seekerID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: page.Limit + 1,
	})
	if err != nil {
		return paging.Page[store.Invite]{}, 0, fmt.Errorf("list invites: %w", err)
	}
	totalCount, err := s.DB.CountUnansweredInvites(ctx, seekerID)
	getKey := func(invite store.Invite) paging.TimeKey { return paging.TimeKey{Time: invite.CreatedAt, ID: invite.ID} }
	return paging.NewPage(invites, page.Limit, getKey), totalCount, err
}

// Decline marks an invite of seekerID as ignored. Repeating it succeeds.
func (s *Service) Decline(ctx context.Context, seekerID, inviteID uuid.UUID) error {
	status, err := s.DB.DeclineInvite(ctx, store.DeclineInviteParams{ID: inviteID, SeekerID: seekerID})
	switch {
	case database.IsNotFound(err):
		return apperr.NotFound("invite_not_found")
	case err != nil:
		return fmt.Errorf("decline invite: %w", err)
	case status == store.InviteStatusApplied:
		return apperr.Conflict("invite_accepted")
	}
	return nil
}
