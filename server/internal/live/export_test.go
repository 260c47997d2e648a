package live

import (
	"context"

	"github.com/jackc/pgx/v5/pgconn"
)

const MaxConnectionsPerUser = maxConnectionsPerUser

// StartHubWithoutListener returns a hub that receives only what Notify passes to it.
func StartHubWithoutListener(ctx context.Context, options Options) *Hub {
	hub, _ := newHub(ctx, options)
	hub.goroutines.Go(hub.runPresenceExpiry)
	return hub
}

func (h *Hub) Notify(channel, payload string) {
	h.dispatchNotification(context.Background(), &pgconn.Notification{Channel: channel, Payload: payload})
}
