package staff

import (
	"context"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
	"aaspaas/internal/textinput"
)

// MaxNoteLength is the most characters that a reason or note may have.
const MaxNoteLength = 300

// Request says who acts on which record, and why.
type Request struct {
	StaffID   uuid.UUID
	SubjectID uuid.UUID
	Note      string
}

// An action that harms a user must give its reason.
var needsNote = map[store.StaffAction]bool{
	store.StaffActionReturnCompany:  true,
	store.StaffActionSuspendCompany: true,
	store.StaffActionVoidFeedback:   true,
	store.StaffActionRefusePayout:   true,
	store.StaffActionVoidReferral:   true,
}

// runAudited commits the changes of run together with their audit entry. run receives the cleaned note.
func (s *Service) runAudited(
	ctx context.Context, action store.StaffAction, request Request, companyID *uuid.UUID,
	run func(tx *store.Queries, note string, now time.Time) error,
) error {
	note := textinput.CleanLine(request.Note)
	if note == "" && needsNote[action] {
		return apperr.Required("reason")
	}
	if utf8.RuneCountInString(note) > MaxNoteLength {
		return apperr.InvalidValue("text_too_long", "reason", i18n.Params{"Max": MaxNoteLength})
	}
	return s.DB.Transact(ctx, func(tx *store.Queries) error {
		now := s.Clock.Now()
		if err := run(tx, note, now); err != nil {
			return err
		}
		return tx.InsertAuditEntry(ctx, store.InsertAuditEntryParams{
			StaffID: request.StaffID, Action: action, SubjectID: request.SubjectID, CompanyID: companyID,
			Note: textinput.NilIfEmpty(note), Now: now,
		})
	})
}

// ReleaseUser deletes the notes that staff wrote about an account that is being deleted. The entries stay.
// Call it while the applications and the recruiter row still name the account.
func ReleaseUser(ctx context.Context, tx *store.Queries, userID uuid.UUID) error {
	return tx.ClearAuditNotesAbout(ctx, userID)
}
