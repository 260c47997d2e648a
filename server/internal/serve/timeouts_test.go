package serve_test

import (
	"io"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/internal/serve/servetest"
)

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
				client := servetest.Connect(t, http.NotFoundHandler())
				startedAt := time.Now()

				_, err := io.WriteString(client, testCase.request)
				require.NoError(t, err)
				_, err = io.Copy(io.Discard, client)

				require.NoError(t, err)
				require.WithinDuration(t, startedAt.Add(testCase.expected), time.Now(), time.Second)
			})
		})
	}
}
