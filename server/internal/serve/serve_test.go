package serve_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"clausemark/server/internal/serve"
)

func TestShutdownCompletesARunningRequest(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	var group errgroup.Group
	group.Go(func() error {
		return serve.Serve(ctx, listener, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			shutDown()
			waitUntilRefused(request.Context(), address)
			if request.Context().Err() == nil {
				writer.WriteHeader(http.StatusNoContent)
			}
		}))
	})

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+address, http.NoBody)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, group.Wait())
}

func waitUntilRefused(ctx context.Context, address string) {
	for range time.Tick(5 * time.Millisecond) {
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
		if err != nil {
			return
		}
		connection.Close()
	}
}

func TestListenErrorNamesTheVariable(t *testing.T) {
	err := serve.ListenAndServe(t.Context(), "METRICS_ADDRESS", "127.0.0.1:99999", http.NotFoundHandler())

	require.ErrorContains(t, err, "METRICS_ADDRESS")
}
