package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"aaspaas/internal/api"
	"aaspaas/internal/live"
)

// startLiveServer is startServer with its hub running.
func startLiveServer(t *testing.T) (server *testServer, stopHub func()) {
	t.Helper()
	server = startServer(t)
	return server, server.runInBackground(server.app.Services.Live.Run)
}

func (c *client) dialEvents() (socket *websocket.Conn, status int) {
	t := c.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.token}}
	socket, reply, err := dialer.DialContext(t.Context(), strings.Replace(c.server.url, "http", "ws", 1)+"/events", nil)
	if reply == nil {
		t.Fatal(err)
	}
	defer reply.Body.Close()
	if socket != nil {
		t.Cleanup(func() { socket.Close() })
		requireNoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	}
	return socket, reply.StatusCode
}

// openEvents retries as the app does, because the hub starts listening in the background.
func (c *client) openEvents() (socket *websocket.Conn) {
	c.server.t.Helper()
	waitUntil(c.server.t, "the socket opens", func() bool {
		socket, _ = c.dialEvents()
		return socket != nil
	})
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) (event api.LiveEvent) {
	t.Helper()
	requireNoError(t, socket.ReadJSON(&event))
	return event
}

func expectClosed(t *testing.T, socket *websocket.Conn, code int) {
	t.Helper()
	if _, _, err := socket.ReadMessage(); !websocket.IsCloseError(err, code) {
		t.Errorf("read error = %v; expected close code %d", err, code)
	}
}

func TestSocketReceivesOnlyTheEventsOfItsUser(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	socket := seeker.openEvents()

	server.createSeeker().emitNotification(api.NotificationTypePayoutResult)
	seeker.emitNotification(api.NotificationTypeReferralReward)

	expectEqual(t, readEvent(t, socket), api.LiveEvent{Notification: seeker.listNotifications().Items[0]})
}

func TestLiveEventUsesTheSavedLanguage(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	socket := seeker.openEvents()
	seeker.updateSettings(object{"language": "mr"})

	seeker.emitNotification(api.NotificationTypeReferralReward)

	expectEqual(t, readEvent(t, socket).Notification.Title, "तुम्ही ₹100 कमावले")
}

func TestSwitchedOffEventArrivesMuted(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	socket := seeker.openEvents()
	seeker.updateSettings(object{"notify_money": false})

	seeker.emitNotification(api.NotificationTypeReferralReward)

	expectEqual(t, readEvent(t, socket).IsMuted, true)
}

func TestSocketNeedsAValidToken(t *testing.T) {
	server, _ := startLiveServer(t)

	_, status := (&client{server: server, token: "expired"}).dialEvents()

	expectEqual(t, status, http.StatusUnauthorized)
}

func TestEventsRefusesAPlainRequest(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	seeker.openEvents()

	seeker.get("/events").expectRefusal(400, "malformed_request")
}

func TestSocketPastTheLimitIsRefusedUntilOneCloses(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	var socket *websocket.Conn
	for range live.MaxSubscriptionsPerUser {
		socket = seeker.openEvents()
	}

	_, status := seeker.dialEvents()

	expectEqual(t, status, http.StatusTooManyRequests)
	socket.Close()
	seeker.openEvents()
}

func TestSignOutClosesOnlyTheSocketOfThatSession(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	otherSession := server.signIn(seeker.phone)
	socket, otherSocket := seeker.openEvents(), otherSession.openEvents()

	seeker.post("/auth/sign-out", nil).expectStatus(204)
	otherSession.emitNotification(api.NotificationTypeReferralReward)

	expectClosed(t, socket, websocket.ClosePolicyViolation)
	expectEqual(t, readEvent(t, otherSocket).Notification.Type, api.NotificationTypeReferralReward)
}

func TestDeletionClosesTheSocket(t *testing.T) {
	server, _ := startLiveServer(t)
	seeker := server.createSeeker()
	socket := seeker.openEvents()

	seeker.delete("/account").expectStatus(204)

	expectClosed(t, socket, websocket.ClosePolicyViolation)
}

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	server, stopHub := startLiveServer(t)
	socket := server.createSeeker().openEvents()

	stopHub()

	expectClosed(t, socket, websocket.CloseServiceRestart)
}

func TestLosingTheListenerConnectionTellsSocketsToReconnect(t *testing.T) {
	server, _ := startLiveServer(t)
	socket := server.createSeeker().openEvents()

	_, err := server.app.DB.Pool.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'")

	requireNoError(t, err)
	expectClosed(t, socket, websocket.CloseServiceRestart)
}
