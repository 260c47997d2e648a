package live_test

import (
	"net"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

// connectUnbufferedClient connects through net.Pipe, where a write blocks until it is read.
func (i *instance) connectUnbufferedClient() *client {
	serverEnd, clientEnd := net.Pipe()
	require.ErrorIs(i.t, i.server.Config.Serve(&singleListener{serverEnd}), net.ErrClosed)
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	socket, response, err := dialer.Dial("ws://pipe.invalid", nil)
	require.NoError(i.t, err)
	defer response.Body.Close()
	c := &client{t: i.t, socket: socket, userID: uuid.NewString()}
	c.authenticate(i.companyID)
	return c
}

func TestSlowClientIsDisconnectedWithoutBlockingOthers(t *testing.T) {
	cluster := newCluster(t)
	cluster.timing.OperationTimeout = 3 * time.Second
	instance := cluster.startInstance()
	observer, slowClient := instance.connectObserver(), instance.connectUnbufferedClient()
	observer.expectViewers(slowClient.openQuestion(cluster.auditID))

	for range 5 {
		cluster.sendNotification(store.ChangeChannel, cluster.companyID)
		assert.EqualValues(t, "changed", observer.readMessage().Type)
	}

	observer.expectViewers()
	assert.Equal(t, websocket.CloseAbnormalClosure, slowClient.waitForClose())
}
