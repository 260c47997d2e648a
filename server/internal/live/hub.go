package live

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"clausemark/server/internal/store"
)

// presenceLifetimeHeartbeats lets an entry survive two lost announcements.
const presenceLifetimeHeartbeats = 3

// maxConnectionsPerUser applies per instance. It leaves room for several devices, and for their
// lost connections, which count until PongTimeout.
const maxConnectionsPerUser = 16

// Timing holds the intervals and timeouts of a Hub.
type Timing struct {
	// Heartbeat is the interval of each connection's ping, access check and presence announcement.
	Heartbeat time.Duration
	// PongTimeout is the longest time between two pongs from a client.
	PongTimeout time.Duration
	// AuthenticationTimeout is the time that a client has for its first message.
	AuthenticationTimeout time.Duration
	// OperationTimeout bounds one socket write or database call.
	OperationTimeout time.Duration
	// ReconnectDelay separates attempts to restore the LISTEN connection.
	ReconnectDelay time.Duration
}

// DefaultTiming returns the production values.
func DefaultTiming() Timing {
	return Timing{
		Heartbeat:             20 * time.Second,
		PongTimeout:           time.Minute,
		AuthenticationTimeout: 10 * time.Second,
		OperationTimeout:      10 * time.Second,
		ReconnectDelay:        time.Second,
	}
}

// Options holds the dependencies of a Hub.
type Options struct {
	Store          *store.Store
	Authorizer     Authorizer
	AllowedOrigins []string
	Logger         *slog.Logger
	Timing         Timing
}

// Hub serves the WebSocket connections of one instance.
type Hub struct {
	options    Options
	presence   presenceTable
	goroutines sync.WaitGroup
	stopped    <-chan struct{}
	stop       context.CancelFunc

	mutex sync.RWMutex
	// connections holds the authenticated connections by company id.
	connections map[string][]*connection
	// connectionCounts holds their number by user id.
	connectionCounts map[string]int
}

// newHub also returns a context that ends with Close.
func newHub(ctx context.Context, options Options) (*Hub, context.Context) {
	hubContext, stop := context.WithCancel(context.WithoutCancel(ctx))
	return &Hub{
		options:          options,
		presence:         presenceTable{entries: map[string]map[string]presenceEntry{}},
		stopped:          hubContext.Done(),
		stop:             stop,
		connections:      map[string][]*connection{},
		connectionCounts: map[string]int{},
	}, hubContext
}

// StartHub returns once the hub listens for notifications. It runs until Close.
func StartHub(ctx context.Context, options Options) (*Hub, error) {
	hub, hubContext := newHub(ctx, options)
	listener, err := hub.connectListener(ctx)
	if err != nil {
		hub.stop()
		return nil, fmt.Errorf("start live hub: %w", err)
	}
	hub.goroutines.Go(func() { hub.runListener(hubContext, listener) })
	hub.goroutines.Go(hub.runPresenceExpiry)
	return hub, nil
}

// Close closes every connection with code 1001 and waits for the hub's goroutines. It is needed
// beside http.Server.Shutdown, which ignores hijacked connections.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.stop()
	h.mutex.Unlock()
	h.goroutines.Wait()
}

// Serve upgrades the request and returns when the connection has closed. If the request cannot be
// upgraded, it calls reject, which writes the response.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, reject func(status int, reason error)) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: h.options.Timing.OperationTimeout,
		CheckOrigin:      h.isOriginAllowed,
		Error:            func(_ http.ResponseWriter, _ *http.Request, status int, reason error) { reject(status, reason) },
	}
	if !h.admitRequest() {
		reject(http.StatusServiceUnavailable, errHubClosed)
		return
	}
	defer h.goroutines.Done()
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // The upgrader has called reject or closed the connection.
	}
	newConnection(h, socket).serve(context.WithoutCancel(request.Context()))
}

// admitRequest adds the caller to the goroutines that Close waits for, unless Close was called.
func (h *Hub) admitRequest() bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	select {
	case <-h.stopped:
		return false
	default:
		h.goroutines.Add(1)
		return true
	}
}

// isOriginAllowed accepts the server's own origin because React Native derives the Origin header
// from the socket's URL.
func (h *Hub) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	return origin == "" || origin == "https://"+request.Host || origin == "http://"+request.Host ||
		slices.Contains(h.options.AllowedOrigins, origin)
}

func (h *Hub) addConnection(added *connection) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.connectionCounts[added.identity.UserID] == maxConnectionsPerUser {
		return errConnectionLimit
	}
	h.connectionCounts[added.identity.UserID]++
	companyID := added.credentials.CompanyID
	h.connections[companyID] = append(h.connections[companyID], added)
	return nil
}

func (h *Hub) removeConnection(removed *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	companyID := removed.credentials.CompanyID
	h.connections[companyID] = slices.DeleteFunc(h.connections[companyID], func(c *connection) bool { return c == removed })
	if len(h.connections[companyID]) == 0 {
		delete(h.connections, companyID)
	}
	userID := removed.identity.UserID
	if h.connectionCounts[userID]--; h.connectionCounts[userID] == 0 {
		delete(h.connectionCounts, userID)
	}
}

// visitCompany calls visit, which must not block, for each connection of a company.
func (h *Hub) visitCompany(companyID string, visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, c := range h.connections[companyID] {
		visit(c)
	}
}

// visitAll calls visit, which must not block, for each connection.
func (h *Hub) visitAll(visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, companyConnections := range h.connections {
		for _, c := range companyConnections {
			visit(c)
		}
	}
}

func (h *Hub) signalViewersChanged(companyID string, auditIDs []string) {
	h.visitCompany(companyID, func(c *connection) {
		if auditID := c.location.Load().AuditID; auditID != "" && slices.Contains(auditIDs, auditID) {
			c.viewersChanged.raise()
		}
	})
}

func (h *Hub) runPresenceExpiry() {
	ticker := time.NewTicker(h.options.Timing.Heartbeat)
	defer ticker.Stop()
	for {
		select {
		case <-h.stopped:
			return
		case now := <-ticker.C:
			for companyID, auditIDs := range h.presence.removeExpired(now) {
				h.signalViewersChanged(companyID, auditIDs)
			}
		}
	}
}
