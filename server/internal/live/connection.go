package live

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

// signal is a pending event. Repeated events coalesce, so a slow client neither blocks the sender
// nor accumulates a queue.
type signal chan struct{}

func (s signal) raise() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// connection is the state of one client. One goroutine reads its socket and another runs its event
// loop, which does all writes and database calls.
type connection struct {
	hub    *Hub
	socket *socket
	id     string

	// credentials and identity are constant once the hub holds the connection.
	credentials Credentials
	identity    Identity
	location    atomic.Pointer[location]

	credentialsReceived chan Credentials
	readFailed          chan error
	auditsChanged       chan []string
	dataChanged         signal
	accessChanged       signal
	viewersChanged      signal
	announcementDue     signal

	// Only the event loop uses these.
	isAnnounced bool
	sentViewers []viewer
	// readableAuditIDs is a cache, and nil until a change of an audit needs it.
	readableAuditIDs []string
}

func newConnection(hub *Hub, transport *websocket.Conn) *connection {
	c := &connection{
		hub:                 hub,
		socket:              newSocket(transport, hub.options.Timing),
		id:                  rand.Text(),
		credentialsReceived: make(chan Credentials, 1),
		readFailed:          make(chan error, 1),
		auditsChanged:       make(chan []string, maxQueuedChangeCount),
		dataChanged:         make(signal, 1),
		accessChanged:       make(signal, 1),
		viewersChanged:      make(signal, 1),
		announcementDue:     make(signal, 1),
	}
	c.location.Store(&location{})
	return c
}

func (c *connection) serve(ctx context.Context) {
	var reader sync.WaitGroup
	reader.Go(func() { c.readFailed <- c.socket.readMessages(c.handleMessage) })

	err := c.authenticate(ctx)
	if err == nil {
		err = c.runEventLoop(ctx)
	}
	c.socket.close(err)
	reader.Wait()

	logger := c.hub.options.Logger
	if code, _ := describeClose(err); code == websocket.CloseInternalServerErr {
		logger.ErrorContext(ctx, "live connection failed", "error", err)
	}
	if err := c.announceLocation(ctx, location{}); err != nil {
		logger.WarnContext(ctx, "presence withdrawal failed", "error", err)
	}
}

func (c *connection) handleMessage(message clientMessage) {
	if message.Type == typeAuthenticate {
		c.credentialsReceived <- Credentials{Token: message.Token, CompanyID: message.CompanyID}
		return
	}
	c.location.Store(&message.location)
	c.announcementDue.raise()
}

func (c *connection) authenticate(ctx context.Context) (err error) {
	timeout := c.hub.options.Timing.AuthenticationTimeout
	select {
	case c.credentials = <-c.credentialsReceived:
		c.identity, err = c.checkAccess(ctx)
		return err
	case err := <-c.readFailed:
		return err
	case <-time.After(timeout):
		return fmt.Errorf("%w: no authenticate message within %s", errInvalidMessage, timeout)
	case <-c.hub.stopped:
		return errHubClosed
	}
}

// runEventLoop returns the cause for closing the connection.
func (c *connection) runEventLoop(ctx context.Context) error {
	if err := c.hub.addConnection(c); err != nil {
		return err
	}
	defer c.hub.removeConnection(c)
	heartbeat := time.NewTicker(c.hub.options.Timing.Heartbeat)
	defer heartbeat.Stop()

	err := c.socket.writeMessage(serverMessage{Type: typeReady})
	for err == nil {
		select {
		case <-c.dataChanged:
			err = c.announceCompanyChange()
		case auditIDs := <-c.auditsChanged:
			err = c.announceAuditChange(ctx, auditIDs)
		case <-c.viewersChanged:
			err = c.updatePresence(ctx, false)
		case <-c.announcementDue:
			err = c.updatePresence(ctx, true)
		case <-c.accessChanged:
			c.readableAuditIDs = nil
			_, err = c.checkAccess(ctx)
			c.announcementDue.raise()
		case <-heartbeat.C:
			err = c.socket.writePing()
			// A token expires without a notification.
			c.accessChanged.raise()
		case err = <-c.readFailed:
		case <-c.hub.stopped:
			err = errHubClosed
		}
	}
	return err
}

func (c *connection) checkAccess(ctx context.Context) (Identity, error) {
	ctx, cancel := context.WithTimeout(ctx, c.hub.options.Timing.OperationTimeout)
	defer cancel()
	return c.hub.options.Authorizer.Authenticate(ctx, c.credentials)
}

// updatePresence sends the viewers of the client's audit if they differ from the last ones sent.
// It checks read access each time, so that an unassigned user learns nothing more.
func (c *connection) updatePresence(ctx context.Context, isAnnouncementDue bool) error {
	current, err := c.getReadableLocation(ctx)
	if err != nil {
		return err
	}
	if isAnnouncementDue || current.AuditID == "" {
		if err := c.announceLocation(ctx, current); err != nil {
			return err
		}
	}
	viewers := c.hub.presence.listViewers(c.credentials.CompanyID, current.AuditID, c.identity.UserID)
	if slices.Equal(viewers, c.sentViewers) {
		return nil
	}
	c.sentViewers = viewers
	return c.socket.writeMessage(serverMessage{Type: typePresence, Viewers: viewers})
}

// getReadableLocation returns the zero location for an audit that the user may not read, which
// includes one that the device has not pushed yet.
func (c *connection) getReadableLocation(ctx context.Context) (location, error) {
	current := *c.location.Load()
	if current.AuditID == "" {
		return location{}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, c.hub.options.Timing.OperationTimeout)
	defer cancel()
	canRead, err := c.hub.options.Authorizer.CanReadAudit(ctx, c.credentials, current.AuditID)
	if err != nil || !canRead {
		return location{}, err
	}
	return current, nil
}

// announceLocation publishes the open question, or withdraws the previous one if there is none.
func (c *connection) announceLocation(ctx context.Context, current location) error {
	if current.QuestionID == "" && !c.isAnnounced {
		return nil
	}
	c.isAnnounced = current.QuestionID != ""
	return c.hub.publishAnnouncement(ctx, announcement{
		ConnectionID: c.id,
		CompanyID:    c.credentials.CompanyID,
		Viewer:       viewer{UserID: c.identity.UserID, location: current},
	})
}
