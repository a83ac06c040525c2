package notification

import (
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"aaspaas/internal/clock"
	"aaspaas/internal/i18n"
	"aaspaas/internal/store"
)

// localizer renders one stored notification in one language.
// Its messages have the ids notification.<type>[.<variant>].<part>.
type localizer struct {
	language i18n.Language
	idPrefix string
	data     Data
	params   i18n.Params
}

func newLocalizer(row store.NotificationDetail, language i18n.Language) (localizer, error) {
	var data Data
	if err := json.Unmarshal(row.Data, &data); err != nil {
		return localizer{}, fmt.Errorf("decode data of notification %s: %w", row.ID, err)
	}
	idPrefix := "notification." + string(row.Type) + "."
	if data.Variant != "" {
		idPrefix += data.Variant + "."
	}
	params := i18n.Params{
		"Job":         row.JobTitle,
		"Location":    row.JobLocation,
		"Company":     row.CompanyName,
		"Applicant":   row.ApplicantName,
		"Note":        row.InterviewNote,
		"Amount":      i18n.FormatRupees(data.AmountINR),
		"Destination": data.MaskedDestination,
		"PayoutID":    data.PayoutID,
		"Reason":      data.Reason,
	}
	if row.ApplicantName == "" {
		params["Applicant"] = i18n.MessageID("notification.anonymous_applicant")
	}
	if !data.InterviewAt.IsZero() {
		params["Time"] = formatTime(data.InterviewAt, language)
	}
	return localizer{language: language, idPrefix: idPrefix, data: data, params: params}, nil
}

func (l localizer) translate(part string) string {
	return i18n.Translate(l.language, l.idPrefix+part, l.params)
}

// formatTime returns an instant in IST, such as "12 Jan, 10:30 am". A line can break only after the comma.
func formatTime(instant time.Time, language i18n.Language) string {
	local := instant.In(clock.IST)
	month := strings.Split(i18n.Translate(language, "notification.months", nil), ",")[local.Month()-time.January]
	return fmt.Sprintf("%d\u00a0%s, %s", local.Day(), month, local.Format("3:04\u00a0pm"))
}
