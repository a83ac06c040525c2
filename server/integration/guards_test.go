package integration

import (
	"maps"
	"net/url"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
)

const unusualText = "<b>A\x00😀'\"%_\\</b>"

// buildUnusualValue returns unusualText in the shape of schema, or nil when schema holds no free text.
func buildUnusualValue(schema *openapi3.Schema) any {
	switch {
	case schema.Type.Is(openapi3.TypeArray) && buildUnusualValue(schema.Items.Value) != nil:
		return []string{unusualText}
	case schema.Type.Is(openapi3.TypeString) && schema.Format == "" && len(schema.Enum) == 0:
		return unusualText
	default:
		return nil
	}
}

// listUnusualRows returns, for each free-text field of operation, a copy of row with unusualText in that field.
func listUnusualRows(operation specOperation, row operationRow) map[string]operationRow {
	rowByField := map[string]operationRow{}
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery && buildUnusualValue(parameter.Value.Schema.Value) != nil {
			changed := row
			changed.query = parameter.Value.Name + "=" + url.QueryEscape(unusualText+"\xff") + "&" + row.query
			rowByField[parameter.Value.Name] = changed
		}
	}
	if row.body == nil {
		return rowByField
	}
	for name, property := range operation.RequestBody.Value.Content.Get("application/json").Schema.Value.Properties {
		if value := buildUnusualValue(property.Value); value != nil {
			changed := row
			changed.body = maps.Clone(row.body)
			changed.body[name] = value
			rowByField[name] = changed
		}
	}
	return rowByField
}

func TestNULEmojiAndMarkupInAnyTextFieldCauseNoFailure(t *testing.T) {
	server := startServer(t)
	owned := server.createOwnedRecords()
	rows := owned.listOperationRows()
	rescheduled := owned.seeker.apply(owned.invitedJob).ID
	rows["changeApplicationStage"] = operationRow{pathID: rescheduled, body: object{"stage": "interview_scheduled"}}

	for _, operation := range server.listSpecOperations() {
		for field, row := range listUnusualRows(operation, rows[operation.OperationID]) {
			for _, caller := range []*client{owned.seeker, owned.recruiter} {
				if reply := caller.callOperation(operation, row); reply.status >= 500 {
					t.Errorf("%s with unusual text in %s: status = %d", operation.OperationID, field, reply.status)
				}
			}
		}
	}
}

func TestRequestsPastTheUserLimitAreRefused(t *testing.T) {
	server := startServer(t, map[string]string{"REQUESTS_PER_USER_PER_MINUTE": "1"})
	user := server.signIn(testPhone)
	user.get("/account").expectStatus(200)

	user.get("/account").expectRefusal(429, "too_many_requests")
}

func TestRevokedTokenCannotUseUpTheUserLimit(t *testing.T) {
	server := startServer(t, map[string]string{"REQUESTS_PER_USER_PER_MINUTE": "3"})
	revoked, active := server.signIn(testPhone), server.signIn(testPhone)
	revoked.post("/auth/sign-out", nil).expectStatus(204)

	for range 5 {
		revoked.get("/account").expectRefusal(401, "session_invalid")
	}

	active.get("/account").expectStatus(200)
}

func TestPublicRequestsPastTheAddressLimitAreRefused(t *testing.T) {
	anonymous := startServer(t, map[string]string{"REQUESTS_PER_ADDRESS_PER_MINUTE": "1"}).newAnonymousClient()
	anonymous.get("/skills").expectStatus(200)

	anonymous.withHeader("X-Forwarded-For", "198.51.100.1").get("/skills").expectRefusal(429, "too_many_requests")
}

func TestPageSizePastTheLimitIsRefused(t *testing.T) {
	startServer(t).createSeeker().get("/applications?limit=101").expectRefusal(422, "value_out_of_range")
}

func TestReplicaWithoutPostgreSQLIsNotReady(t *testing.T) {
	server := startServer(t)

	server.app.DB.Pool.Close()

	server.newAnonymousClient().get("/ready").expectRefusal(503, "not_ready")
}
