package integration

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"

	"aaspaas/internal/api"
)

// client calls the API as one user. It checks every JSON response against openapi.yaml.
type client struct {
	server *testServer
	token  string
	userID uuid.UUID
	phone  string
	header http.Header
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

func (c *client) get(path string) response            { return c.sendJSON(http.MethodGet, path, nil) }
func (c *client) delete(path string) response         { return c.sendJSON(http.MethodDelete, path, nil) }
func (c *client) post(path string, body any) response { return c.sendJSON(http.MethodPost, path, body) }
func (c *client) put(path string, body any) response  { return c.sendJSON(http.MethodPut, path, body) }
func (c *client) patch(path string, body any) response {
	return c.sendJSON(http.MethodPatch, path, body)
}

// withHeader returns a copy of the client that also sends the given header.
func (c *client) withHeader(name, value string) *client {
	copied := *c
	copied.header = http.Header{}
	maps.Copy(copied.header, c.header)
	copied.header.Set(name, value)
	return &copied
}

func (c *client) sendJSON(method, path string, body any) response {
	if body == nil {
		return c.send(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	requireNoError(c.server.t, err)
	return c.send(method, path, "application/json", content)
}

func (c *client) send(method, path, contentType string, body []byte) response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.url+path, bytes.NewReader(body))
	requireNoError(t, err)
	maps.Copy(request.Header, c.header)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	reply, err := http.DefaultClient.Do(request)
	requireNoError(t, err)
	defer reply.Body.Close()
	content, err := io.ReadAll(reply.Body)
	requireNoError(t, err)
	result := response{t: t, status: reply.StatusCode, header: reply.Header, body: content}
	result.checkSchema(request)
	return result
}

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func (r response) checkSchema(request *http.Request) {
	router, err := getSpecRouter()
	requireNoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if isOutsideSpec := err != nil; isOutsideSpec || strings.HasPrefix(r.header.Get("Content-Type"), "image/") {
		return
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Body:                   io.NopCloser(bytes.NewReader(r.body)),
	})
	if err != nil {
		r.t.Errorf("%s %s breaks openapi.yaml: %v", request.Method, route.Path, err)
	}
}

func (r response) expectStatus(expected int) response {
	r.t.Helper()
	if r.status != expected {
		r.t.Fatalf("status = %d; expected %d; body: %s", r.status, expected, r.body)
	}
	return r
}

func (r response) expectRefusal(status int, code string) api.Error {
	r.t.Helper()
	refusal := decode[api.Error](r, status)
	expectEqual(r.t, refusal.Code, code)
	return refusal
}

// decode returns the body of a response that must have the given status.
func decode[Body any](r response, status int) Body {
	r.t.Helper()
	var body Body
	requireNoError(r.t, json.Unmarshal(r.expectStatus(status).body, &body))
	return body
}
