package apperr

import (
	"maps"

	"aaspaas/internal/i18n"
)

// Required refuses an absent or blank field.
func Required(field string) *Error { return InvalidValue("value_required", field, nil) }

// InvalidValue refuses a field with a message whose {{.Field}} placeholder is the label of that field.
func InvalidValue(code, field string, params i18n.Params) *Error {
	labelID := "field." + field
	if !i18n.HasMessage(labelID) {
		labelID = "field.other"
	}
	labelled := i18n.Params{"Field": i18n.MessageID(labelID)}
	maps.Copy(labelled, params)
	return Invalid(code, field).With(labelled)
}
