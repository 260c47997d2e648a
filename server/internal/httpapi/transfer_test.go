package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	formPrefix = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"f\"\r\n\r\n"
	formSuffix = "\r\n--b--\r\n"
)

// postChunkedForm sends body without a Content-Length to a route that accepts 1 KiB files.
func postChunkedForm(t *testing.T, idleTimeout time.Duration, body io.Reader) (status int) {
	t.Helper()
	router := gin.New()
	router.MaxMultipartMemory = 1
	// Like authenticate, this replaces the request with a copy.
	router.Use(func(c *gin.Context) { c.Request = c.Request.WithContext(c.Request.Context()) })
	router.POST("/", handleFormFile(1024, idleTimeout, func(*gin.Context, io.Reader) (gin.H, error) { return gin.H{}, nil }))
	server := httptest.NewServer(router)
	defer server.Close()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL, io.MultiReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=b")
	response, err := server.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

// throttledReader returns one byte per interval.
type throttledReader struct{ interval time.Duration }

func (r throttledReader) Read(buffer []byte) (int, error) {
	time.Sleep(r.interval)
	return copy(buffer, "a"), nil
}

func TestSlowUploadOutlastsIdleTimeout(t *testing.T) {
	slowContent := io.LimitReader(throttledReader{50 * time.Millisecond}, 50)

	status := postChunkedForm(t, 2*time.Second, io.MultiReader(strings.NewReader(formPrefix), slowContent, strings.NewReader(formSuffix)))

	assert.Equal(t, http.StatusOK, status)
}

func TestStalledUploadTimesOut(t *testing.T) {
	stalledContent, writer := io.Pipe()
	defer writer.Close()

	status := postChunkedForm(t, 50*time.Millisecond, io.MultiReader(strings.NewReader(formPrefix+"a"), stalledContent))

	assert.Equal(t, http.StatusServiceUnavailable, status)
}

func TestUploadWithoutContentLengthIsLimited(t *testing.T) {
	status := postChunkedForm(t, time.Minute, strings.NewReader(formPrefix+strings.Repeat("a", 70<<10)+formSuffix))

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

			require.Equal(t, testCase.expectedStatus, postChunkedForm(t, time.Minute, strings.NewReader(testCase.body)))

			spooledFiles, err := os.ReadDir(spoolDirectory)
			require.NoError(t, err)
			assert.Empty(t, spooledFiles)
		})
	}
}

func TestUploadReportsDiskFailureAsServerError(t *testing.T) {
	t.Setenv("TMPDIR", t.TempDir()+"/absent")

	status := postChunkedForm(t, time.Minute, strings.NewReader(formPrefix+"content"+formSuffix))

	assert.Equal(t, http.StatusInternalServerError, status)
}
