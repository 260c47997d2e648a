package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"clausemark/server/internal/store"
)

const (
	// presenceChannel carries an announcement as JSON.
	presenceChannel = "presence_changed"
	// presenceRequestChannel asks every connection to repeat its announcement.
	presenceRequestChannel = "presence_requested"
)

// connectListener opens the LISTEN connection and requests the announcements that it has missed.
func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, h.options.Timing.OperationTimeout)
	defer cancel()
	listener, err := h.options.Store.OpenConnection(ctx)
	if err != nil {
		return nil, fmt.Errorf("open LISTEN connection: %w", err)
	}
	statements := fmt.Sprintf("LISTEN %s; LISTEN %s; LISTEN %s; LISTEN %[4]s; NOTIFY %[4]s",
		store.ChangeChannel, store.AccessChannel, presenceChannel, presenceRequestChannel)
	if _, err := listener.Exec(ctx, statements); err != nil {
		return nil, errors.Join(fmt.Errorf("execute LISTEN: %w", err), listener.Close(ctx))
	}
	return listener, nil
}

func (h *Hub) runListener(ctx context.Context, listener *pgx.Conn) {
	for {
		err := h.receiveNotification(ctx, listener)
		if err == nil {
			continue
		}
		_ = listener.Close(ctx)
		if listener = h.reconnectListener(ctx, err); listener == nil {
			return
		}
		// PostgreSQL discarded the notifications that were sent in the meantime.
		h.visitAll(func(c *connection) {
			c.accessChanged.raise()
			c.dataChanged.raise()
		})
	}
}

// reconnectListener retries until it succeeds. It returns nil once ctx is done.
func (h *Hub) reconnectListener(ctx context.Context, cause error) *pgx.Conn {
	for ctx.Err() == nil {
		h.options.Logger.WarnContext(ctx, "LISTEN connection is unavailable", "error", cause)
		select {
		case <-ctx.Done():
		case <-time.After(h.options.Timing.ReconnectDelay):
			listener, err := h.connectListener(ctx)
			if err == nil {
				return listener
			}
			cause = err
		}
	}
	return nil
}

// receiveNotification dispatches one notification. After an idle heartbeat interval it pings
// instead, since waiting alone does not detect a half-open connection.
func (h *Hub) receiveNotification(ctx context.Context, listener *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, h.options.Timing.Heartbeat)
	defer cancelWait()
	notification, err := listener.WaitForNotification(waitContext)
	if err == nil {
		h.dispatchNotification(ctx, notification)
		return nil
	}
	if !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	pingContext, cancelPing := context.WithTimeout(ctx, h.options.Timing.OperationTimeout)
	defer cancelPing()
	return listener.Ping(pingContext)
}

func (h *Hub) dispatchNotification(ctx context.Context, notification *pgconn.Notification) {
	switch notification.Channel {
	case store.ChangeChannel:
		var notice store.ChangeNotice
		if err := json.Unmarshal([]byte(notification.Payload), &notice); err != nil {
			h.options.Logger.WarnContext(ctx, "change notice is not valid JSON", "error", err)
			return
		}
		h.visitCompany(notice.CompanyID, func(c *connection) { c.queueChange(notice) })
	case store.AccessChannel:
		h.visitAll(func(c *connection) {
			if c.identity.UserID == notification.Payload {
				c.accessChanged.raise()
			}
		})
	case presenceRequestChannel:
		h.visitAll(func(c *connection) { c.announcementDue.raise() })
	case presenceChannel:
		var update announcement
		if err := json.Unmarshal([]byte(notification.Payload), &update); err != nil {
			h.options.Logger.WarnContext(ctx, "presence announcement is not valid JSON", "error", err)
			return
		}
		expiresAt := time.Now().Add(presenceLifetimeHeartbeats * h.options.Timing.Heartbeat)
		h.signalViewersChanged(update.CompanyID, h.presence.applyAnnouncement(update, expiresAt))
	}
}

// publishAnnouncement sends update to every instance, this one included.
func (h *Hub) publishAnnouncement(ctx context.Context, update announcement) error {
	payload, err := json.Marshal(update)
	if err != nil {
		return fmt.Errorf("encode presence announcement: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, h.options.Timing.OperationTimeout)
	defer cancel()
	if err := h.options.Store.DB.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", presenceChannel, string(payload)).Error; err != nil {
		return fmt.Errorf("publish presence announcement: %w", err)
	}
	return nil
}
