package integration

import (
	"testing"
)

// readOwnedState returns what the owners of the records can see of them.
func (o ownedRecords) readOwnedState() (bodies []string) {
	for _, path := range []string{"/profile", "/applications", "/wallet", "/payouts", "/notifications", "/invites"} {
		bodies = append(bodies, string(o.seeker.get(path).expectStatus(200).body))
	}
	for _, path := range []string{"/company", "/company/jobs", "/applications/" + o.application.String()} {
		bodies = append(bodies, string(o.recruiter.get(path).expectStatus(200).body))
	}
	return bodies
}

// checkEveryOperation calls each operation as a new caller from createCaller, naming the records of others.
func checkEveryOperation(t *testing.T, createCaller func(*testServer) *client, getExpectedStatus func(specOperation, statuses) int) {
	server, _ := startLiveServer(t)
	owned := server.createOwnedRecords()
	owned.seeker.openEvents()
	rows, expectedState := owned.listOperationRows(), owned.readOwnedState()

	for _, operation := range server.listSpecOperations() {
		row, hasRow := rows[operation.OperationID]
		if !hasRow {
			t.Fatalf("operation %s has no row in listOperationRows", operation.OperationID)
		}
		reply := createCaller(server).callOperation(operation, row)
		if expected := getExpectedStatus(operation, row.expected); reply.status != expected {
			t.Errorf("%s: status = %d; expected %d; body: %.200s", operation.OperationID, reply.status, expected, reply.body)
		}
	}

	expectEqual(t, owned.readOwnedState(), expectedState)
}

func getSignedOutStatus(operation specOperation, expected statuses) int {
	if operation.Extensions["x-access"] == "public" {
		return expected.otherSeeker
	}
	return 401
}

func TestAuthorizationOfAnAnonymousCaller(t *testing.T) {
	checkEveryOperation(t, (*testServer).newAnonymousClient, getSignedOutStatus)
}

func TestAuthorizationOfADeletedUser(t *testing.T) {
	checkEveryOperation(t, func(s *testServer) *client {
		seeker := s.createSeeker()
		seeker.delete("/account").expectStatus(204)
		return seeker
	}, getSignedOutStatus)
}

func TestAuthorizationOfAnotherSeeker(t *testing.T) {
	checkEveryOperation(t, func(s *testServer) *client { return s.createSeeker() },
		func(_ specOperation, expected statuses) int { return expected.otherSeeker })
}

func TestAuthorizationOfAnotherCompany(t *testing.T) {
	checkEveryOperation(t, func(s *testServer) *client { return s.createRecruiter() },
		func(_ specOperation, expected statuses) int { return expected.otherCompany })
}

func TestAuthorizationOfAPendingCompany(t *testing.T) {
	checkEveryOperation(t, func(s *testServer) *client { return s.createPendingRecruiter() },
		func(_ specOperation, expected statuses) int { return expected.pendingCompany })
}

func TestAuthorizationOfASuspendedCompany(t *testing.T) {
	checkEveryOperation(t, func(s *testServer) *client {
		recruiter := s.createRecruiter()
		s.suspendCompany(recruiter)
		return recruiter
	}, func(_ specOperation, expected statuses) int { return expected.suspendedCompany })
}
