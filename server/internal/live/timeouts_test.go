package live_test

import (
	"log/slog"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/live"
	"clausemark/server/internal/store"
)

// singleListener accepts one connection and then reports that it is closed.
type singleListener struct{ connection net.Conn }

func (l *singleListener) Accept() (net.Conn, error) {
	connection := l.connection
	if connection == nil {
		return nil, net.ErrClosed
	}
	l.connection = nil
	return connection, nil
}

func (*singleListener) Close() error   { return nil }
func (*singleListener) Addr() net.Addr { return &net.UnixAddr{} }

// isolatedHub has no database and no network, so it runs on synctest's clock.
type isolatedHub struct {
	*live.Hub
	t         *testing.T
	companyID string
}

var isolatedTiming = live.Timing{
	Heartbeat: 2 * time.Second, PongTimeout: 8 * time.Second,
	AuthenticationTimeout: time.Second, OperationTimeout: time.Second,
}

func startIsolatedHub(t *testing.T) isolatedHub {
	hub := live.StartHubWithoutListener(t.Context(), live.Options{
		Authorizer: &fakeAuthorizer{}, Timing: isolatedTiming, Logger: slog.New(slog.DiscardHandler),
	})
	t.Cleanup(hub.Close)
	return isolatedHub{hub, t, uuid.NewString()}
}

// connectClient connects through net.Pipe, where a write blocks until it is read.
func (h isolatedHub) connectClient() *client {
	serverEnd, clientEnd := net.Pipe()
	server := http.Server{Handler: newSocketHandler(h.Hub)}
	require.ErrorIs(h.t, server.Serve(&singleListener{serverEnd}), net.ErrClosed)
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	socket, response, err := dialer.Dial("ws://pipe.invalid", nil)
	require.NoError(h.t, err)
	defer response.Body.Close()
	h.t.Cleanup(func() { socket.Close() })
	c := &client{t: h.t, socket: socket, userID: uuid.NewString()}
	c.authenticate(h.companyID)
	return c
}

func (h isolatedHub) announceChange() {
	h.Notify(store.ChangeChannel, encodeJSON(h.t, store.ChangeNotice{CompanyID: h.companyID}))
}

// announceViewer acts as the instance that holds viewer's connection.
func (h isolatedHub) announceViewer(viewer api.Viewer) {
	h.Notify(presenceChannel, encodeJSON(h.t, map[string]any{"connectionId": viewer.UserID, "companyId": h.companyID, "viewer": viewer}))
}

func TestClientWithoutPongIsDisconnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, connectedAt := startIsolatedHub(t).connectClient(), time.Now()
		client.socket.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, websocket.CloseAbnormalClosure, client.waitForClose())
		assert.Equal(t, isolatedTiming.PongTimeout, time.Since(connectedAt))
	})
}

func TestPongKeepsClientConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := startIsolatedHub(t)
		client := hub.connectClient()

		time.AfterFunc(2*isolatedTiming.PongTimeout+time.Second, hub.announceChange)

		assert.EqualValues(t, "changed", client.readMessage().Type)
	})
}

func TestSlowClientIsDisconnectedWithoutBlockingOthers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := startIsolatedHub(t)
		slowClient, client, connectedAt := hub.connectClient(), hub.connectClient(), time.Now()

		for range 5 {
			hub.announceChange()
			assert.EqualValues(t, "changed", client.readMessage().Type)
		}
		assert.Zero(t, time.Since(connectedAt))

		time.Sleep(isolatedTiming.OperationTimeout)
		synctest.Wait()
		_, err := slowClient.readData()
		assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "actual error: %v", err)
	})
}

func TestPresenceExpiresUnlessItIsRepeated(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, auditID := startIsolatedHub(t), uuid.NewString()
		observer := hub.connectClient()
		observer.sendMessage(map[string]string{"type": "presence", "auditId": auditID})
		active := api.Viewer{UserID: uuid.NewString(), AuditID: auditID, QuestionID: uuid.NewString()}
		abandoned := api.Viewer{UserID: uuid.NewString(), AuditID: auditID, QuestionID: uuid.NewString()}
		hub.announceViewer(active)
		observer.expectViewers(active)
		hub.announceViewer(abandoned)
		observer.expectViewers(active, abandoned)

		time.AfterFunc(2*isolatedTiming.Heartbeat, func() { hub.announceViewer(active) })

		observer.expectViewers(active)
	})
}
