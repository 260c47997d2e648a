// Package servetest runs the production listener in memory, so that a test of a
// timeout can use the simulated clock of testing/synctest.
package servetest

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/internal/serve"
)

// Connect serves handler until the test ends and returns a client's connection.
func Connect(t *testing.T, handler http.Handler) net.Conn {
	t.Helper()
	listener := make(pipeListener)
	ctx, shutDown := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- serve.Serve(ctx, listener, handler) }()
	client, server := net.Pipe()
	listener <- server
	t.Cleanup(func() {
		require.NoError(t, client.Close())
		shutDown()
		require.NoError(t, <-result)
	})
	return client
}

// pipeListener accepts the connections that are sent to it.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	connection, isOpen := <-l
	if !isOpen {
		return nil, net.ErrClosed
	}
	return connection, nil
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (l pipeListener) Addr() net.Addr { return &net.TCPAddr{} }
