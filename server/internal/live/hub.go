// Package live routes the signals that PostgreSQL sends at commit to the sockets of this replica.
package live

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/database"
)

// MaxSubscriptionsPerUser limits the sockets of one user on one replica.
const MaxSubscriptionsPerUser = 5

const (
	signalChannel = "live" // The triggers of the notifications migration send to it.
	bufferSize    = 64
)

// The causes with which the hub ends a subscription.
var (
	ErrSessionEnded = errors.New("session ended")
	ErrInterrupted  = errors.New("events may have been missed")
)

// Hub holds the subscriptions of one replica.
type Hub struct {
	db *database.DB

	mutex         sync.Mutex
	isRunning     bool
	subscriptions map[uuid.UUID][]*Subscription
}

// Subscription receives the ids of the new notifications of one user.
type Subscription struct {
	NotificationIDs chan uuid.UUID
	// Context ends with the subscription, and its cause says why.
	Context context.Context

	caller auth.Caller
	cancel context.CancelCauseFunc
}

type signal struct {
	UserID         uuid.UUID  `json:"user_id"`
	NotificationID *uuid.UUID `json:"notification_id"`
	EndedSessionID uuid.UUID  `json:"ended_session_id"`
}

// NewHub returns a hub that refuses subscriptions until Run is listening.
func NewHub(db *database.DB) *Hub {
	return &Hub{db: db, subscriptions: map[uuid.UUID][]*Subscription{}}
}

// Run routes signals until ctx ends. It then ends every subscription, as it does after losing PostgreSQL.
func (h *Hub) Run(ctx context.Context) {
	h.db.Listen(ctx, database.Listener{Channel: signalChannel, OnConnect: func() { h.resetSubscriptions(true) }, OnPayload: h.routeSignal})
	h.resetSubscriptions(false)
}

// Subscribe starts a subscription. The caller must pass it to Unsubscribe.
func (h *Hub) Subscribe(ctx context.Context, caller auth.Caller) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isRunning {
		return nil, apperr.Unavailable("events_unavailable")
	}
	if len(h.subscriptions[caller.UserID]) >= MaxSubscriptionsPerUser {
		return nil, apperr.RateLimited("too_many_sockets")
	}
	subscription := &Subscription{NotificationIDs: make(chan uuid.UUID, bufferSize), caller: caller}
	subscription.Context, subscription.cancel = context.WithCancelCause(ctx)
	h.subscriptions[caller.UserID] = append(h.subscriptions[caller.UserID], subscription)
	return subscription, nil
}

// Unsubscribe ends a subscription. It can be repeated.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	subscription.cancel(nil)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := subscription.caller.UserID
	h.subscriptions[userID] = slices.DeleteFunc(h.subscriptions[userID], func(other *Subscription) bool { return other == subscription })
	if len(h.subscriptions[userID]) == 0 {
		delete(h.subscriptions, userID)
	}
}

func (h *Hub) resetSubscriptions(isRunning bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isRunning = isRunning
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			subscription.cancel(ErrInterrupted)
		}
	}
}

func (h *Hub) routeSignal(payload []byte) {
	var received signal
	if err := json.Unmarshal(payload, &received); err != nil {
		slog.Error("decode live signal", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptions[received.UserID] {
		if received.NotificationID != nil {
			subscription.offerNotification(*received.NotificationID)
		} else if received.EndedSessionID == subscription.caller.SessionID {
			subscription.cancel(ErrSessionEnded)
		}
	}
}

// offerNotification never blocks: a reader that is too slow is disconnected, and resyncs when it returns.
func (s *Subscription) offerNotification(notificationID uuid.UUID) {
	select {
	case s.NotificationIDs <- notificationID:
	default:
		s.cancel(ErrInterrupted)
	}
}
