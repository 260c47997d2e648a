package speech_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/speech"
)

func recognizeRemotely(t *testing.T, token string, handler http.HandlerFunc) (string, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	wavPath := filepath.Join(t.TempDir(), "speech.wav")
	require.NoError(t, os.WriteFile(wavPath, []byte("samples"), 0o600))
	return speech.RemoteEngine{URL: server.URL, Model: "small", Token: token}.Recognize(t.Context(), wavPath, "es")
}

func TestRemoteEngineSendsFormAndReturnsText(t *testing.T) {
	text, err := recognizeRemotely(t, "", func(writer http.ResponseWriter, request *http.Request) {
		file, _, err := request.FormFile("file")
		if !assert.NoError(t, err) {
			return
		}
		content, _ := io.ReadAll(file)
		assert.Equal(t, "samples", string(content))
		assert.Equal(t, url.Values{"model": {"small"}, "language": {"es"}, "response_format": {"json"}}, request.PostForm)
		_, _ = io.WriteString(writer, `{"text":"registro"}`)
	})

	require.NoError(t, err)
	assert.Equal(t, "registro", text)
}

func TestRemoteEngineSendsTokenOnlyIfSet(t *testing.T) {
	for token, expectedHeader := range map[string][]string{"": nil, "secret": {"Bearer secret"}} {
		_, err := recognizeRemotely(t, token, func(writer http.ResponseWriter, request *http.Request) {
			assert.Equal(t, expectedHeader, request.Header.Values("Authorization"))
			_, _ = io.WriteString(writer, `{"text":""}`)
		})

		require.NoError(t, err)
	}
}

func TestRemoteEngineRejectsInvalidResponse(t *testing.T) {
	for name, testCase := range map[string]struct {
		status        int
		body          string
		expectedError string
	}{
		"error status":          {http.StatusInternalServerError, `{"text":"confidential"}`, "status 500"},
		"redirect":              {http.StatusTemporaryRedirect, "", "status 307"},
		"error with status 200": {http.StatusOK, `{"error":"confidential"}`, `string "text"`},
		"null text":             {http.StatusOK, `{"text":null}`, `string "text"`},
		"numeric text":          {http.StatusOK, `{"text":1}`, `string "text"`},
		"plain text":            {http.StatusOK, "confidential", `string "text"`},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := recognizeRemotely(t, "", func(writer http.ResponseWriter, _ *http.Request) {
				writer.Header().Set("Location", "/other")
				writer.WriteHeader(testCase.status)
				_, _ = io.WriteString(writer, testCase.body)
			})

			require.ErrorContains(t, err, testCase.expectedError)
			assert.NotContains(t, err.Error(), "confidential")
		})
	}
}
