package serve_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/internal/serve"
)

// pipeListener accepts in-memory connections, whose deadlines follow synctest's clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (l pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

func TestStalledConnectionIsClosed(t *testing.T) {
	testCases := map[string]struct {
		request  string
		expected time.Duration
	}{
		"in the headers":   {"POST / HTTP/1.1\r\n", 10 * time.Second},
		"in the body":      {"POST / HTTP/1.1\r\nHost: a\r\nContent-Length: 10\r\n\r\n{", 2 * time.Minute},
		"between requests": {"GET / HTTP/1.1\r\nHost: a\r\n\r\n", 2 * time.Minute},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				listener := make(pipeListener)
				ctx, shutDown := context.WithCancel(t.Context())
				result := make(chan error)
				go func() { result <- serve.Serve(ctx, listener, http.NotFoundHandler()) }()
				client, server := net.Pipe()
				listener <- server
				startedAt := time.Now()

				_, err := io.WriteString(client, testCase.request)
				require.NoError(t, err)
				_, err = io.Copy(io.Discard, client)

				require.NoError(t, err)
				require.WithinDuration(t, startedAt.Add(testCase.expected), time.Now(), time.Second)
				shutDown()
				require.NoError(t, <-result)
			})
		})
	}
}
