package integration

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

var allStages = []api.Stage{"applied", "shortlisted", "interview_scheduled", "interviewed", "offered", "hired", "rejected", "withdrawn"}

// createApplicationAt returns a new seeker and the id of that seeker's application in the given stage.
func (s *testServer) createApplicationAt(recruiter *client, jobID uuid.UUID, stage api.Stage) (*client, uuid.UUID) {
	s.t.Helper()
	seeker := s.createSeeker()
	applicationID := seeker.apply(jobID).ID
	if stage == api.StageWithdrawn {
		seeker.setStage(applicationID, stage)
	} else if stage != api.StageApplied {
		recruiter.setStage(applicationID, stage)
	}
	return seeker, applicationID
}

func listEventStages(application api.Application) (stages []api.Stage) {
	for _, event := range application.Events {
		stages = append(stages, event.Stage)
	}
	return stages
}

func (h hiringFixture) requestInterview(delay time.Duration, overrides ...object) response {
	body := object{"stage": "interview_scheduled", "interview_at": time.Now().Add(delay).Truncate(time.Hour)}
	return h.recruiter.patch("/applications/"+h.application.ID.String(), applyOverrides(body, overrides))
}

func TestEveryStagePairForBothRoles(t *testing.T) {
	allowedStages := map[api.Role]map[api.Stage][]api.Stage{
		api.RoleEmployer: {
			"applied":             {"shortlisted", "interview_scheduled", "interviewed", "offered", "hired", "rejected"},
			"shortlisted":         {"interview_scheduled", "interviewed", "offered", "hired", "rejected"},
			"interview_scheduled": {"interview_scheduled", "interviewed", "offered", "hired", "rejected"},
			"interviewed":         {"offered", "hired", "rejected"},
			"offered":             {"hired", "rejected"},
		},
		api.RoleSeeker: {
			"applied": {"withdrawn"}, "shortlisted": {"withdrawn"}, "interview_scheduled": {"withdrawn"}, "interviewed": {"withdrawn"},
		},
	}
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob()
	for role, allowedByStage := range allowedStages {
		for _, from := range allStages {
			for _, to := range allStages {
				caller, applicationID := server.createApplicationAt(recruiter, job.ID, from)
				if role == api.RoleEmployer {
					caller = recruiter
				}
				expectEqual(t, caller.getApplication(applicationID).AllowedStages, append([]api.Stage{}, allowedByStage[from]...))
				expectedStage, expectedStatuses := from, []int{403, 409}
				if slices.Contains(allowedByStage[from], to) {
					expectedStage, expectedStatuses = to, []int{200}
				}

				status := caller.patch("/applications/"+applicationID.String(), object{"stage": to, "interview_note": "Gate 2"}).status

				if stage := caller.getApplication(applicationID).Stage; stage != expectedStage || !slices.Contains(expectedStatuses, status) {
					t.Errorf("%s, %s to %s: status %d, stage %s; expected %v, %s", role, from, to, status, stage, expectedStatuses, expectedStage)
				}
			}
		}
	}
}

func TestParallelFinalStagesLeaveOneOutcome(t *testing.T) {
	hiring := startHiring(t)
	callers := []*client{hiring.recruiter, hiring.recruiter, hiring.seeker}
	stages := []api.Stage{api.StageHired, api.StageRejected, api.StageWithdrawn}

	counts := countStatusesInParallel(18, func(index int) response {
		return callers[index%3].requestStage(hiring.application.ID, stages[index%3])
	})

	application := hiring.seeker.getApplication(hiring.application.ID)
	expectEqual(t, counts, map[int]int{200: 1, 409: 17})
	expectEqual(t, listEventStages(application), []api.Stage{api.StageApplied, application.Stage})
}

func TestParallelChangesToManyApplicantsKeepTheStageCounts(t *testing.T) {
	server := startServer(t)
	recruiter := server.createRecruiter()
	job := recruiter.publishJob()
	applicationIDs := make([]uuid.UUID, 12)
	for index := range applicationIDs {
		_, applicationIDs[index] = server.createApplicationAt(recruiter, job.ID, allStages[index%3])
	}

	counts := countStatusesInParallel(len(applicationIDs), func(index int) response {
		return recruiter.requestStage(applicationIDs[index], allStages[index%3+1])
	})

	expectEqual(t, counts, map[int]int{200: 12})
	expectEqual(t, recruiter.getCompanyJob(job.ID).StageCounts, api.StageCounts{Shortlisted: 4, InterviewScheduled: 4, Interviewed: 4})
}

func TestReschedulingChangesTheTimeAndKeepsTheNote(t *testing.T) {
	hiring := startHiring(t)
	first := decode[api.Application](hiring.requestInterview(48*time.Hour, object{"interview_note": "Ask for Meera"}), 200)

	hiring.requestInterview(0, object{"interview_at": first.InterviewAt.Add(time.Hour)}).expectStatus(200)

	application := hiring.seeker.getApplication(hiring.application.ID)
	expectEqual(t, application.InterviewAt, new(first.InterviewAt.Add(time.Hour)))
	expectEqual(t, application.InterviewNote, new("Ask for Meera"))
}

func TestInterviewTimeMustBeWithinTheNextYear(t *testing.T) {
	hiring := startHiring(t)

	hiring.requestInterview(-time.Hour).expectRefusal(422, "interview_in_past")
	hiring.requestInterview(367*24*time.Hour).expectRefusal(422, "interview_too_late")
}
