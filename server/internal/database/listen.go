package database

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const reconnectDelay = time.Second

// Listener receives the notifications of one PostgreSQL channel.
type Listener struct {
	Channel string
	// OnConnect is called each time listening starts. Payloads sent before that are lost.
	OnConnect func()
	OnPayload func(payload []byte)
}

// Listen holds a connection of its own for listener, and reconnects until ctx ends.
func (db *DB) Listen(ctx context.Context, listener Listener) {
	for {
		err := db.listenOnce(ctx, listener)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.WarnContext(ctx, "reconnect listener", "channel", listener.Channel, "error", err)
		}
	}
}

func (db *DB) listenOnce(ctx context.Context, listener Listener) error {
	connection, err := pgx.ConnectConfig(ctx, db.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{listener.Channel}.Sanitize()); err != nil {
		return err
	}
	listener.OnConnect()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		listener.OnPayload([]byte(notification.Payload))
	}
}
