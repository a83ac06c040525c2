package integration

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"aaspaas/internal/api"
)

// ownedRecords is one seeker and one recruiter with a record of every kind.
type ownedRecords struct {
	seeker, recruiter                                                 *client
	job, invitedJob, draft, application, invite, payout, notification uuid.UUID
	photoURL                                                          string
}

func (s *testServer) createOwnedRecords() ownedRecords {
	owned := ownedRecords{seeker: s.createSeekerWithBalance(1000), recruiter: s.createRecruiter()}
	owned.seeker.patch("/profile", object{"discoverable": true}).expectStatus(200)
	owned.photoURL = owned.seeker.setPhoto(buildPNG(s.t, 20, 20))
	owned.job = owned.recruiter.publishJob().ID
	owned.invitedJob = owned.recruiter.publishJob().ID
	owned.draft = owned.recruiter.publishJob(object{"status": "draft"}).ID
	owned.application = owned.seeker.apply(owned.job).ID
	owned.recruiter.setStage(owned.application, api.StageInterviewed)
	invitation := object{"job_id": owned.invitedJob, "seeker_id": owned.seeker.userID}
	owned.invite = decode[api.Invite](owned.recruiter.post("/invites", invitation), 201).ID
	owned.payout = decode[api.Payout](owned.seeker.requestPayout(200), 201).ID
	owned.notification = decode[api.NotificationPage](owned.seeker.get("/notifications"), 200).Items[0].ID
	return owned
}

// statuses is the answer that each kind of signed-in caller gets when it names the records of others.
type statuses struct {
	otherSeeker, otherCompany, pendingCompany, suspendedCompany int
}

func forEveryone(status int) statuses { return statuses{status, status, status, status} }
func forSeekers(status int) statuses  { return statuses{status, 403, 403, 403} }

func forEmployers(verified, pending, suspended int) statuses {
	return statuses{403, verified, pending, suspended}
}

// operationRow is a valid request for one operation. pathID fills {id}.
type operationRow struct {
	expected statuses
	pathID   uuid.UUID
	query    string
	body     object
}

// listOperationRows has a row for each operationId in openapi.yaml.
func (o ownedRecords) listOperationRows() map[string]operationRow {
	payout := object{"amount_inr": 200, "method": "upi", "upi_id": "name@okaxis"}
	position, jobIDs := "lat=18.5074&lng=73.8077", "id="+o.job.String()
	return map[string]operationRow{
		"getHealth":         {expected: forEveryone(204)},
		"getReadiness":      {expected: forEveryone(204)},
		"requestOtp":        {expected: forEveryone(422), body: object{"phone": "12"}},
		"verifyOtp":         {expected: forEveryone(422), body: object{"phone": o.seeker.phone, "code": "000000"}},
		"suggestSkills":     {expected: forEveryone(200)},
		"searchPlaces":      {expected: forEveryone(200), query: "q=Pune"},
		"reversePlace":      {expected: forEveryone(200), query: position},
		"getTile":           {expected: forEveryone(200)},
		"getUpload":         {expected: forEveryone(200), pathID: uuid.MustParse(strings.TrimPrefix(o.photoURL, "/uploads/"))},
		"createErrorReport": {expected: forEveryone(204), body: object{"platform": "ios", "app_version": "1", "message": "Error"}},

		"signOut":                  {expected: forEveryone(204)},
		"getAccount":               {expected: forEveryone(200)},
		"deleteAccount":            {expected: forEveryone(204)},
		"setRole":                  {expected: statuses{200, 409, 409, 409}, body: object{"role": "seeker"}},
		"getDeletionPreview":       {expected: forEveryone(200)},
		"getAccountSettings":       {expected: forEveryone(200)},
		"updateAccountSettings":    {expected: forEveryone(200), body: object{"notify_money": false}},
		"resendEmailConfirmation":  {expected: forEveryone(409)},
		"listNotifications":        {expected: forEveryone(200)},
		"markAllNotificationsRead": {expected: forEveryone(204)},
		"markNotificationRead":     {expected: forEveryone(404), pathID: o.notification},
		"streamEvents":             {expected: forEveryone(400)},

		"getProfile":         {expected: forSeekers(200)},
		"saveProfile":        {expected: forSeekers(200), body: buildProfile()},
		"updateProfile":      {expected: forSeekers(200), body: object{"radius_km": 5}},
		"setProfilePhoto":    {expected: forSeekers(200)},
		"deleteProfilePhoto": {expected: forSeekers(200)},

		"searchJobs":      {expected: forSeekers(200)},
		"getJobHistogram": {expected: forSeekers(200)},
		"getJobClusters":  {expected: forSeekers(200), query: "zoom=12"},
		"getJobCards":     {expected: forSeekers(200), query: jobIDs},
		"getJobDetails":   {expected: forSeekers(200), query: jobIDs},
		"getJobDetail":    {expected: forSeekers(404), pathID: o.draft},
		"listSavedJobs":   {expected: forSeekers(200)},
		"saveJob":         {expected: forSeekers(404), pathID: o.draft},
		"unsaveJob":       {expected: forSeekers(204), pathID: o.job},
		"searchTalent":    {expected: forEmployers(404, 403, 403), query: "job_id=" + o.job.String()},
		"getTalentCounts": {expected: forEmployers(200, 403, 403), query: position + "&skills=billing"},

		"createCompany":          {expected: forEmployers(409, 409, 409), body: buildCompanyBody()},
		"getCompany":             {expected: forEmployers(200, 200, 200)},
		"updateCompany":          {expected: forEmployers(200, 200, 200), body: buildCompanyBody()},
		"setCompanyLogo":         {expected: forEmployers(200, 200, 200)},
		"listCompanyJobs":        {expected: forEmployers(200, 200, 200)},
		"getCompanyJob":          {expected: forEmployers(404, 404, 404), pathID: o.job},
		"createJob":              {expected: forEmployers(201, 201, 403), body: buildJobBody()},
		"updateJob":              {expected: forEmployers(404, 404, 404), pathID: o.job, body: object{"title": "Changed"}},
		"deleteDraftJob":         {expected: forEmployers(404, 404, 404), pathID: o.draft},
		"listJobApplications":    {expected: forEmployers(404, 404, 403), pathID: o.job},
		"createApplication":      {expected: forSeekers(404), body: object{"job_id": o.draft}},
		"listApplications":       {expected: forSeekers(200)},
		"getApplication":         {expected: statuses{404, 404, 404, 403}, pathID: o.application},
		"changeApplicationStage": {expected: statuses{404, 404, 404, 403}, pathID: o.application, body: object{"stage": "rejected"}},
		"createFeedback":         {expected: forEmployers(404, 404, 403), body: object{"application_id": o.application, "attended": true, "rating": 1}},
		"createInvite":           {expected: forEmployers(404, 403, 403), body: object{"job_id": o.job, "seeker_id": o.seeker.userID}},
		"listInvites":            {expected: forSeekers(200)},
		"declineInvite":          {expected: forSeekers(404), pathID: o.invite},

		"checkReferralCode": {expected: forSeekers(204), body: object{"code": o.seeker.getProfile().ReferralCode}},
		"listReferrals":     {expected: forSeekers(200)},
		"getWallet":         {expected: forSeekers(200)},
		"listWalletEntries": {expected: forSeekers(200)},
		"previewPayout":     {expected: forSeekers(422), body: payout},
		"createPayout":      {expected: forSeekers(422), body: payout},
		"listPayouts":       {expected: forSeekers(200)},
		"getPayout":         {expected: forSeekers(404), pathID: o.payout},
		"createDispute":     {expected: forSeekers(404), body: object{"subject_type": "payout", "subject_id": o.payout, "reason": "payout_missing"}},
	}
}

type specOperation struct {
	*openapi3.Operation
	method, path string
}

func (s *testServer) listSpecOperations() (operations []specOperation) {
	spec, err := api.GetSpec()
	requireNoError(s.t, err)
	for _, path := range spec.Paths.InMatchingOrder() {
		for method, operation := range spec.Paths.Value(path).Operations() {
			operations = append(operations, specOperation{Operation: operation, method: method, path: path})
		}
	}
	return operations
}

func (c *client) callOperation(operation specOperation, row operationRow) response {
	path := strings.NewReplacer("{id}", row.pathID.String(), "{theme}/{z}/{x}/{y}", "light/3/0/0").Replace(operation.path)
	target := fmt.Sprintf("%s?%s", path, row.query)
	switch {
	case operation.RequestBody == nil:
		return c.sendJSON(operation.method, target, nil)
	case operation.method == http.MethodPut && operation.RequestBody.Value.Content.Get("multipart/form-data") != nil:
		return c.uploadImage(target, buildPNG(c.server.t, 20, 20))
	default:
		return c.withHeader("Idempotency-Key", uuid.NewString()).sendJSON(operation.method, target, row.body)
	}
}
