package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/live"
)

const (
	bearerSubprotocol  = "bearer"
	pingInterval       = 25 * time.Second
	pongTimeout        = time.Minute
	socketWriteTimeout = 10 * time.Second
)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{bearerSubprotocol},
	// A socket is authorised by its token, never by a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, _ int, _ error) {
		WriteError(w, r, apperr.Malformed("malformed_request"))
	},
}

type requestKey struct{}

// exposeRequest is a strict middleware. The generated interface hides the request, which an upgrade needs.
func exposeRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		return next(context.WithValue(ctx, requestKey{}, r), w, r, request)
	}
}

func (s *Server) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	return eventStream{server: s, request: ctx.Value(requestKey{}).(*http.Request)}, nil
}

type eventStream struct {
	server  *Server
	request *http.Request
}

// VisitStreamEventsResponse subscribes before it upgrades, so a client that resyncs on open misses nothing.
func (e eventStream) VisitStreamEventsResponse(w http.ResponseWriter) error {
	ctx, hub := e.request.Context(), e.server.Live
	subscription, err := hub.Subscribe(ctx, getCaller(ctx))
	if err != nil {
		return err
	}
	defer hub.Unsubscribe(subscription)
	// A sign-out between admission and subscription would have signalled nobody.
	if _, err := e.server.Auth.Authenticate(ctx, getCaller(ctx).Claims); err != nil {
		return err
	}
	// Upgrade writes its own refusal.
	if socket, err := upgrader.Upgrade(w, e.request, nil); err == nil {
		defer socket.Close()
		go func() {
			readUntilClosed(socket)
			hub.Unsubscribe(subscription)
		}()
		writeClose(socket, e.writeEvents(socket, subscription))
	}
	return nil
}

// writeEvents is the only writer of socket. It returns the reason for closing it.
func (e eventStream) writeEvents(socket *websocket.Conn, subscription *live.Subscription) (err error) {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err == nil {
		select {
		case <-subscription.Context.Done():
			err = context.Cause(subscription.Context)
		case <-pings.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case notificationID := <-subscription.NotificationIDs:
			err = e.writeNotification(socket, notificationID)
		}
	}
	return err
}

func (e eventStream) writeNotification(socket *websocket.Conn, notificationID uuid.UUID) error {
	created, err := e.server.Notifications.Get(e.request.Context(), notificationID)
	if database.IsNotFound(err) {
		return nil // The account was deleted, and that signal follows.
	}
	if err != nil {
		return err
	}
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(api.LiveEvent{Notification: toNotification(created), IsMuted: created.IsMuted})
}

// writeClose tells the client whether to reconnect.
func writeClose(socket *websocket.Conn, cause error) {
	code := websocket.CloseServiceRestart
	if errors.Is(cause, live.ErrSessionEnded) {
		code = websocket.ClosePolicyViolation
	}
	// The write fails only when the client has gone.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
}

// readUntilClosed handles pongs, and returns when the client closes, stops answering or sends a message.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = socket.NextReader()
	}
}
