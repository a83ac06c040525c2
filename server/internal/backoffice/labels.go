package backoffice

import (
	"fmt"
	"html/template"
	"reflect"
	"strings"
	"time"

	"aaspaas/internal/clock"
	"aaspaas/internal/i18n"
	"aaspaas/internal/skill"
	"aaspaas/internal/staff"
	"aaspaas/internal/store"
)

var actionLabels = map[store.StaffAction]string{
	store.StaffActionVerifyCompany:    "Company verified",
	store.StaffActionReturnCompany:    "Company returned",
	store.StaffActionSuspendCompany:   "Company suspended",
	store.StaffActionReinstateCompany: "Company reinstated",
	store.StaffActionVoidFeedback:     "Feedback voided",
	store.StaffActionApprovePayout:    "Payout approved",
	store.StaffActionRefusePayout:     "Payout refused",
	store.StaffActionVoidReferral:     "Referral voided",
	store.StaffActionResolveDispute:   "Dispute resolved",
}

type outcomeText struct {
	Label, Effect string
}

var outcomeTexts = map[store.DisputeOutcome]outcomeText{
	store.DisputeOutcomeDismiss:        {"Dismiss", "Nothing changes."},
	store.DisputeOutcomeCloseJob:       {"Close the job", "Its active applicants are rejected and told."},
	store.DisputeOutcomeSuspendCompany: {"Suspend the company", "Its jobs are hidden and it loses access to candidates."},
	store.DisputeOutcomeVoidFeedback:   {"Void the feedback record", "The rating for this reporter stops counting."},
	store.DisputeOutcomeVoidReferral:   {"Void the referral", "No reward is paid for it."},
}

// toneByStatus holds the badge colours. Any other status is grey.
var toneByStatus = map[string]string{
	"verified": "success", "open": "success", "paid": "success", "rewarded": "success",
	"pending": "warning", "requested": "warning",
	"returned": "info", "processing": "info", "qualified": "info",
	"suspended": "error", "failed": "error",
}

var templateFuncs = template.FuncMap{
	"formatDate":       func(instant time.Time) string { return instant.In(clock.IST).Format("2 Jan 2006") },
	"formatTime":       func(instant time.Time) string { return instant.In(clock.IST).Format("3:04 pm") },
	"formatScore":      func(score float64) string { return fmt.Sprintf("%.1f", score) },
	"formatEnum":       formatEnum,
	"formatSkills":     func(skills []string) string { return strings.Join(skill.Labels(skills, i18n.English), ", ") },
	"getTone":          func(status any) string { return toneByStatus[getEnumValue(status)] },
	"getActionLabel":   func(action store.StaffAction) string { return actionLabels[action] },
	"getOutcomeText":   func(outcome store.DisputeOutcome) outcomeText { return outcomeTexts[outcome] },
	"getMaxNoteLength": func() int { return staff.MaxNoteLength },
	"countApplicants":  countApplicants,
}

// getEnumValue takes any string type, or a pointer to one.
func getEnumValue(value any) string { return reflect.Indirect(reflect.ValueOf(value)).String() }

// formatEnum turns asks_for_money into "Asks for money".
func formatEnum(value any) string {
	words := strings.ReplaceAll(getEnumValue(value), "_", " ")
	return strings.ToUpper(words[:1]) + words[1:]
}

func countApplicants(stageCounts map[store.Stage]int) (total int) {
	for _, count := range stageCounts {
		total += count
	}
	return total
}
