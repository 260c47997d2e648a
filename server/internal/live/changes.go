package live

import (
	"context"
	"slices"

	"clausemark/server/internal/store"
)

// maxQueuedChangeCount bounds the queue of a slow client.
const maxQueuedChangeCount = 16

// queueChange never blocks. A change without audit ids concerns the whole company, and one that
// does not fit into the queue is treated alike.
func (c *connection) queueChange(notice store.ChangeNotice) {
	if len(notice.AuditIDs) == 0 {
		c.dataChanged.raise()
		return
	}
	if notice.PushingSessionID == c.identity.SessionID {
		return
	}
	select {
	case c.auditsChanged <- notice.AuditIDs:
	default:
		c.dataChanged.raise()
	}
}

// announceCompanyChange also clears the cache, because only such a change alters access. The pull
// that it triggers covers any change that the outdated cache had filtered out.
func (c *connection) announceCompanyChange() error {
	c.readableAuditIDs = nil
	return c.socket.writeMessage(serverMessage{Type: typeChanged})
}

// announceAuditChange spares the client a pull if its user may read none of auditIDs.
func (c *connection) announceAuditChange(ctx context.Context, auditIDs []string) (err error) {
	if c.readableAuditIDs == nil {
		ctx, cancel := context.WithTimeout(ctx, c.hub.options.Timing.OperationTimeout)
		defer cancel()
		if c.readableAuditIDs, err = c.hub.options.Authorizer.ListReadableAuditIDs(ctx, c.credentials); err != nil {
			return err
		}
	}
	if !slices.ContainsFunc(auditIDs, func(auditID string) bool { return slices.Contains(c.readableAuditIDs, auditID) }) {
		return nil
	}
	return c.socket.writeMessage(serverMessage{Type: typeChanged})
}
