package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
)

// writeRequestError reports a request that could not be read or that broke its schema.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	WriteError(w, r, describeRequestError(err))
}

func describeRequestError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	field := ""
	if requestError, found := errors.AsType[*openapi3filter.RequestError](err); found && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if schemaError, found := errors.AsType[*openapi3.SchemaError](err); found {
		if pointer := schemaError.JSONPointer(); field == "" && len(pointer) > 0 {
			field = pointer[0]
		}
		return describeSchemaError(schemaError, field)
	}
	switch {
	case field == "":
		return apperr.Malformed("malformed_request")
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return apperr.Required(field)
	default:
		return apperr.InvalidValue("value_invalid", field, nil)
	}
}

func describeSchemaError(err *openapi3.SchemaError, field string) error {
	schema := err.Schema
	number, isNumber := err.Value.(float64)
	switch rule := err.SchemaField; {
	case rule == "required" || rule == "minLength":
		return apperr.Required(field)
	case rule == "minimum" && *schema.Min == 0:
		return apperr.InvalidValue("value_negative", field, nil)
	case rule == "minimum" || rule == "maximum":
		limits := i18n.Params{"Min": i18n.FormatNumber(int(*schema.Min)), "Max": i18n.FormatNumber(int(*schema.Max))}
		return apperr.InvalidValue("value_out_of_range", field, limits)
	case rule == "maxLength":
		return apperr.InvalidValue("text_too_long", field, i18n.Params{"Max": *schema.MaxLength})
	case rule == "minItems":
		return apperr.InvalidValue("too_few_items", field, i18n.Params{"Min": schema.MinItems})
	case rule == "maxItems":
		return apperr.InvalidValue("too_many_items", field, i18n.Params{"Max": *schema.MaxItems})
	case rule == "enum":
		options := strings.Join(mapSlice(schema.Enum, func(option any) string { return fmt.Sprint(option) }), ", ")
		return apperr.InvalidValue("value_not_allowed", field, i18n.Params{"Options": options})
	case isNumber && number != float64(int(number)) && schema.Type.Is(openapi3.TypeInteger):
		return apperr.InvalidValue("value_not_whole", field, nil)
	default:
		return apperr.InvalidValue("value_invalid", field, nil)
	}
}
