package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
)

const (
	maxJSONBytes  = 64 << 10
	maxImageBytes = 5 << 20
)

// validateRequest limits the size of the body, normalises r, and checks it against the schema of route.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	var bodyTypes openapi3.Content
	if requestBody := route.Operation.RequestBody; requestBody != nil {
		bodyTypes = requestBody.Value.Content
	}
	isImageUpload := bodyTypes["multipart/form-data"] != nil

	maxBytes := int64(maxJSONBytes)
	if isImageUpload {
		maxBytes = maxImageBytes
	}
	if r.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBytes)

	normalizeQuery(r, route.Operation.Parameters)
	if jsonType := bodyTypes["application/json"]; jsonType != nil {
		if err := normalizeJSONBody(r, jsonType.Schema.Value); err != nil {
			return err
		}
	}

	pathParams := map[string]string{}
	for _, parameter := range route.Operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInPath {
			pathParams[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		}
	}
	return openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, Route: route, PathParams: pathParams,
		Options: &openapi3filter.Options{ExcludeRequestBody: isImageUpload},
	})
}

// normalizeQuery removes the empty values of optional parameters, so that "?type=" equals no type.
func normalizeQuery(r *http.Request, parameters openapi3.Parameters) {
	query := r.URL.Query()
	for name, values := range query {
		if parameter := parameters.GetByInAndName(openapi3.ParameterInQuery, name); parameter == nil || !parameter.Required {
			query[name] = slices.DeleteFunc(values, func(value string) bool { return value == "" })
		}
	}
	r.URL.RawQuery = query.Encode()
}

// normalizeJSONBody rewrites the body without null fields, and without fields that schema does not name.
// encoding/json ignores the case of a name, so "Radius_Km" would otherwise reach a handler unvalidated.
// It reads only the top level, because no request schema nests objects.
func normalizeJSONBody(r *http.Request, schema *openapi3.Schema) error {
	content, err := io.ReadAll(r.Body)
	if err != nil {
		return err
	}
	var fields map[string]any
	if json.Unmarshal(content, &fields) != nil || fields == nil {
		return errors.New("body is not a JSON object")
	}
	maps.DeleteFunc(fields, func(name string, value any) bool { return value == nil || schema.Properties[name] == nil })
	content, err = json.Marshal(fields)
	r.Body, r.ContentLength = io.NopCloser(bytes.NewReader(content)), int64(len(content))
	return err
}
