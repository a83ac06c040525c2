package notification

import (
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/store"
)

// Event is something that a user is told about. The functions of this file build one.
type Event struct {
	kind          store.NotificationType
	jobID         *uuid.UUID
	applicationID *uuid.UUID
	data          Data
}

// Data is the stored part of an event. It holds no name of a person.
type Data struct {
	// Variant selects the message within a type, such as the stage of a status change.
	Variant           string     `json:"variant,omitempty"`
	InviteID          *uuid.UUID `json:"invite_id,omitempty"`
	ReferralID        *uuid.UUID `json:"referral_id,omitempty"`
	PayoutID          *uuid.UUID `json:"payout_id,omitempty"`
	InterviewAt       time.Time  `json:"interview_at,omitzero"`
	AmountINR         int        `json:"amount_inr,omitempty"`
	MaskedDestination string     `json:"masked_destination,omitempty"`
	Reason            string     `json:"reason,omitempty"`
}

const (
	variantInterviewTime = "interview_time"
	variantJobClosed     = "job_closed"
	variantPayoutPaid    = "paid"
	variantPayoutFailed  = "failed"
)

// JobMatched tells a seeker of a new job. AnnounceJob chooses the seekers for a published job.
func JobMatched(jobID uuid.UUID) Event {
	return Event{kind: store.NotificationTypeNewJob, jobID: &jobID}
}

// StageChanged tells a seeker of a stage that the recruiter set, or of a changed interview.
// An interview with a time is also sent by e-mail, which quotes the note, so update the application first.
func StageChanged(jobID, applicationID uuid.UUID, stage store.Stage, interviewAt *time.Time) Event {
	data := Data{Variant: string(stage)}
	if stage == store.StageInterviewScheduled && interviewAt != nil {
		data = Data{Variant: variantInterviewTime, InterviewAt: *interviewAt}
	}
	return Event{kind: store.NotificationTypeStatusChange, jobID: &jobID, applicationID: &applicationID, data: data}
}

// InterviewApproaching reminds a seeker of an interview.
func InterviewApproaching(jobID, applicationID uuid.UUID, interviewAt time.Time) Event {
	return Event{kind: store.NotificationTypeInterviewReminder, jobID: &jobID, applicationID: &applicationID, data: Data{InterviewAt: interviewAt}}
}

// Invited tells a seeker of an invite to apply.
func Invited(jobID, inviteID uuid.UUID) Event {
	return Event{kind: store.NotificationTypeInvite, jobID: &jobID, data: Data{InviteID: &inviteID}}
}

// ReferralRewarded tells a referrer of a credit.
func ReferralRewarded(referralID uuid.UUID, amountINR int) Event {
	return Event{kind: store.NotificationTypeReferralReward, data: Data{ReferralID: &referralID, AmountINR: amountINR}}
}

// PayoutPaid tells a seeker that a payout arrived, with a receipt by e-mail.
func PayoutPaid(payoutID uuid.UUID, amountINR int, maskedDestination string) Event {
	data := Data{Variant: variantPayoutPaid, PayoutID: &payoutID, AmountINR: amountINR, MaskedDestination: maskedDestination}
	return Event{kind: store.NotificationTypePayoutResult, data: data}
}

// PayoutFailed tells a seeker that a payout failed and its amount is back in the wallet.
func PayoutFailed(payoutID uuid.UUID, amountINR int) Event {
	return Event{kind: store.NotificationTypePayoutResult, data: Data{Variant: variantPayoutFailed, PayoutID: &payoutID, AmountINR: amountINR}}
}

// Applied tells a recruiter of a new applicant.
func Applied(jobID, applicationID uuid.UUID) Event {
	return Event{kind: store.NotificationTypeNewApplicant, jobID: &jobID, applicationID: &applicationID}
}

// ApplicationWithdrawn tells a recruiter that an applicant withdrew.
func ApplicationWithdrawn(jobID, applicationID uuid.UUID) Event {
	return Event{kind: store.NotificationTypeApplicationWithdrawn, jobID: &jobID, applicationID: &applicationID}
}

// CompanyStatusChanged tells a recruiter what staff decided. The status pending means returned, for returnReason.
func CompanyStatusChanged(status store.CompanyStatus, returnReason string) Event {
	return Event{kind: store.NotificationTypeCompanyStatus, data: Data{Variant: string(status), Reason: returnReason}}
}

// DisputeResolved tells a reporter the outcome: dismiss, close_job, suspend_company, void_feedback or void_referral.
func DisputeResolved(outcome string) Event {
	return Event{kind: store.NotificationTypeDisputeResult, data: Data{Variant: outcome}}
}
