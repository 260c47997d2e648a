package httpapi

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/serve/servetest"
)

const (
	formContentType = "multipart/form-data; boundary=b"
	formPrefix      = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"f\"\r\n\r\n"
	formSuffix      = "\r\n--b--\r\n"
)

// newFormRouter returns a route that accepts 1 KiB files.
func newFormRouter() http.Handler {
	router := gin.New()
	router.MaxMultipartMemory = 1
	// Like authenticate, this replaces the request with a copy.
	router.Use(func(c *gin.Context) { c.Request = c.Request.WithContext(c.Request.Context()) })
	router.POST("/", handleFormFile(1024, func(*gin.Context, io.Reader) (gin.H, error) { return gin.H{}, nil }))
	return router
}

// postChunkedForm sends body without a Content-Length.
func postChunkedForm(body string) (status int) {
	request := httptest.NewRequestWithContext(context.Background(), http.MethodPost, "/", io.MultiReader(strings.NewReader(body)))
	request.Header.Set("Content-Type", formContentType)
	response := httptest.NewRecorder()
	newFormRouter().ServeHTTP(response, request)
	return response.Code
}

// postFormSlowly sends a file of ten bytes, one per interval of the simulated clock.
func postFormSlowly(t *testing.T, interval time.Duration) (status int) {
	const fileBytes = 10
	synctest.Test(t, func(t *testing.T) {
		connection := servetest.Connect(t, newFormRouter())
		var writer sync.WaitGroup
		defer writer.Wait()
		// The writes fail once the server has ended a stalled request.
		writer.Go(func() {
			_, _ = fmt.Fprintf(connection, "POST / HTTP/1.1\r\nHost: a\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
				formContentType, len(formPrefix)+fileBytes+len(formSuffix), formPrefix)
			for range fileBytes {
				time.Sleep(interval)
				_, _ = io.WriteString(connection, "a")
			}
			_, _ = io.WriteString(connection, formSuffix)
		})

		response, err := http.ReadResponse(bufio.NewReader(connection), nil)
		require.NoError(t, err)
		defer response.Body.Close()
		status = response.StatusCode
	})
	return status
}

func TestSlowUploadOutlastsTheReadTimeout(t *testing.T) {
	assert.Equal(t, http.StatusOK, postFormSlowly(t, 59*time.Second))
}

func TestStalledUploadTimesOut(t *testing.T) {
	assert.Equal(t, http.StatusServiceUnavailable, postFormSlowly(t, 61*time.Second))
}

func TestUploadWithoutContentLengthIsLimited(t *testing.T) {
	status := postChunkedForm(formPrefix + strings.Repeat("a", 70<<10) + formSuffix)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}

func TestUploadLeavesNoSpooledFile(t *testing.T) {
	for name, testCase := range map[string]struct {
		body           string
		expectedStatus int
	}{
		"complete":  {formPrefix + "content" + formSuffix, http.StatusOK},
		"truncated": {formPrefix + "content", http.StatusBadRequest},
	} {
		t.Run(name, func(t *testing.T) {
			spoolDirectory := t.TempDir()
			t.Setenv("TMPDIR", spoolDirectory)

			require.Equal(t, testCase.expectedStatus, postChunkedForm(testCase.body))

			spooledFiles, err := os.ReadDir(spoolDirectory)
			require.NoError(t, err)
			assert.Empty(t, spooledFiles)
		})
	}
}

func TestUploadReportsDiskFailureAsServerError(t *testing.T) {
	t.Setenv("TMPDIR", t.TempDir()+"/absent")

	status := postChunkedForm(formPrefix + "content" + formSuffix)

	assert.Equal(t, http.StatusInternalServerError, status)
}
