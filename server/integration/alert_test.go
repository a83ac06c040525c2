package integration

import (
	"context"
	"testing"

	"aaspaas/internal/api"
)

// runInBackground runs a part of the server until the test ends or the returned function is called.
func (s *testServer) runInBackground(run func(context.Context)) (stop func()) {
	ctx, cancel := context.WithCancel(s.t.Context())
	done := make(chan struct{})
	go func() {
		defer close(done)
		run(ctx)
	}()
	stop = func() {
		cancel()
		<-done
	}
	s.t.Cleanup(stop)
	return stop
}

func (s *testServer) startWorker() {
	s.runInBackground(func(ctx context.Context) {
		if err := s.app.Worker.Run(ctx); err != nil {
			s.t.Error(err)
		}
	})
}

func (c *client) countJobAlerts() int { return c.countNotifications(api.NotificationTypeNewJob) }

func TestJobAlertRules(t *testing.T) {
	server := startServer(t)
	cases := map[string]struct {
		profile  object
		expected int
	}{
		"inside the radius after rounding": {object{"home_lat": offsetNorth(10.04)}, 1},
		"outside the radius":               {object{"home_lat": offsetNorth(10.1)}, 0},
		"inside the widest radius":         {object{"home_lat": offsetNorth(-50.04), "radius_km": 50}, 1},
		"no home":                          {object{"home_lat": nil, "home_lng": nil}, 0},
		"preferred type":                   {object{"job_types": []string{"contract", "full_time"}}, 1},
		"other type preferred":             {object{"job_types": []string{"part_time"}}, 0},
		"match of 60":                      {object{"skills": []string{"Billing"}, "experience_years": 3}, 1},
		"match of 55":                      {object{"skills": []string{"Billing"}, "experience_years": 2}, 0},
		"no shared skill":                  {object{"skills": []string{"Welding"}, "experience_years": 5}, 0},
	}
	seekers := map[string]*client{}
	for name, testCase := range cases {
		seekers[name] = server.createSeeker(testCase.profile)
	}

	server.createRecruiter().publishJob(object{"skills": []string{"Billing", "Customer service"}, "min_experience": 5})
	server.advanceClock(0)

	for name, testCase := range cases {
		if actual := seekers[name].countJobAlerts(); actual != testCase.expected {
			t.Errorf("%s: %d alerts; expected %d", name, actual, testCase.expected)
		}
	}
}

func TestJobAlertsStopAtFiveADayUnderParallelSweeps(t *testing.T) {
	server := startServer(t)
	server.advanceToISTHour(9)
	seeker, recruiter := server.createSeeker(), server.createRecruiter()
	for range 8 {
		recruiter.publishJob()
	}

	statuses := countStatusesInParallel(4, func(int) response { return seeker.post("/dev/clock/advance", object{"hours": 0}) })

	expectEqual(t, statuses, map[int]int{200: 4})
	expectEqual(t, seeker.countJobAlerts(), 5)
}

func TestJobAlertLimitResetsAtISTMidnight(t *testing.T) {
	server := startServer(t)
	server.advanceToISTHour(23.5)
	seeker, recruiter := server.createSeeker(), server.createRecruiter()
	for range 5 {
		recruiter.publishJob()
	}
	server.advanceClock(0)

	recruiter.publishJob()
	server.advanceClock(1)

	expectEqual(t, seeker.countJobAlerts(), 6)
}

func TestJobAlertWaitsForVerification(t *testing.T) {
	server := startServer(t)
	seeker, recruiter := server.createSeeker(), server.createPendingRecruiter()
	recruiter.publishJob()
	server.advanceClock(0)
	countWhilePending := seeker.countJobAlerts()

	server.verifyCompany(recruiter)
	server.advanceClock(0)

	expectEqual(t, []int{countWhilePending, seeker.countJobAlerts()}, []int{0, 1})
}

func TestClosedJobSendsNoAlert(t *testing.T) {
	server := startServer(t)
	seeker, recruiter := server.createSeeker(), server.createRecruiter()
	recruiter.closeJob(recruiter.publishJob().ID)

	server.advanceClock(0)

	expectEqual(t, seeker.countJobAlerts(), 0)
}

func TestJobAlertsReachEverySeekerOnceAcrossBatches(t *testing.T) {
	const seekerCount = 2500
	server := startServer(t)
	pool := server.app.DB.Pool
	_, err := pool.Exec(t.Context(), `
		WITH new_users AS (
			INSERT INTO users (phone, language, consent_version, created_at)
			SELECT 'seeker' || number, 'en', 1, now() FROM generate_series(2, $2) number RETURNING id
		)
		INSERT INTO seeker_profiles
		SELECT (jsonb_populate_record(p, jsonb_build_object('user_id', u.id, 'referral_code', u.id))).*
		FROM new_users u, seeker_profiles p WHERE p.user_id = $1`, server.createSeeker().userID, seekerCount)
	requireNoError(t, err)
	server.createRecruiter().publishJob()

	countStatusesInParallel(2, func(int) response { return server.newAnonymousClient().post("/dev/clock/advance", object{"hours": 0}) })

	var alertCount, recipientCount int
	row := pool.QueryRow(t.Context(), "SELECT count(*), count(DISTINCT user_id) FROM notifications WHERE type = 'new_job'")
	requireNoError(t, row.Scan(&alertCount, &recipientCount))
	expectEqual(t, []int{alertCount, recipientCount}, []int{seekerCount, seekerCount})
}

func TestWorkerSendsAlertsThroughTheQueue(t *testing.T) {
	server := startServer(t)
	server.startWorker()
	seeker := server.createSeeker()

	server.createRecruiter().publishJob()

	waitUntil(t, "the alert arrives", func() bool { return seeker.countJobAlerts() == 1 })
}

func TestWorkerRecoversATaskThatRedisNeverHeld(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeeker()
	server.createRecruiter().publishJob()

	server.startWorker()

	waitUntil(t, "the alert arrives", func() bool { return seeker.countJobAlerts() == 1 })
}
