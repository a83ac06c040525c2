package integration

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"sync/atomic"
	"testing"

	"aaspaas/dev/devapi"
	"aaspaas/dev/devconfig"
	"aaspaas/dev/fake"
	"aaspaas/internal/api"
	"aaspaas/internal/app"
	"aaspaas/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	os.Exit(m.Run())
}

// object is a JSON request body.
type object = map[string]any

type testServer struct {
	t     *testing.T
	url   string
	app   *app.App
	fakes fake.Services

	phoneCount atomic.Int64
}

// serverSlots keeps the tests below the 100 connections that PostgreSQL allows by default, on any number of cores.
var serverSlots = make(chan struct{}, 4)

// startServer marks the test parallel and starts a server. Each of overrides holds environment variables.
func startServer(t *testing.T, overrides ...map[string]string) *testServer {
	t.Helper()
	t.Parallel()
	serverSlots <- struct{}{}
	t.Cleanup(func() { <-serverSlots })
	environment := map[string]string{
		"DATABASE_URL":             databasetest.CreateURL(t),
		"DATABASE_MAX_CONNECTIONS": "6",
		"REDIS_NAMESPACE":          "aaspaas_test_" + rand.Text(),
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	settings, err := devconfig.Load(environment)
	requireNoError(t, err)
	fakes := fake.NewServices()
	server, err := app.New(t.Context(), settings, fakes.Adapters())
	requireNoError(t, err)
	listener := httptest.NewServer(devapi.NewHandler(server, fakes))
	t.Cleanup(func() {
		listener.Close()
		requireNoError(t, server.Close())
	})
	return &testServer{t: t, url: listener.URL, app: server, fakes: fakes}
}

func (s *testServer) newAnonymousClient() *client { return &client{server: s} }

func (s *testServer) allocatePhone() string {
	return fmt.Sprintf("+9191000%05d", s.phoneCount.Add(1))
}

// signIn returns a client for phone, whose account is created if it is new.
func (s *testServer) signIn(phone string) *client {
	s.t.Helper()
	session, err := s.app.Services.Auth.CreateSession(s.t.Context(), phone)
	requireNoError(s.t, err)
	return &client{server: s, token: session.Token, userID: session.Account.ID, phone: phone}
}

// signUp returns a client for a new account that has a role, but no profile or company.
func (s *testServer) signUp(role api.Role) *client {
	s.t.Helper()
	user := s.signIn(s.allocatePhone())
	user.put("/account/role", object{"role": role}).expectStatus(200)
	return user
}

func (s *testServer) advanceClock(hours float64) {
	s.t.Helper()
	s.newAnonymousClient().post("/dev/clock/advance", object{"hours": hours}).expectStatus(200)
}
