package httpapi_test

import (
	"compress/gzip"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

func (f *mediaFixture) getAcceptingGzip(path string) *httptest.ResponseRecorder {
	request := f.NewJSONRequest(f.planner, http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", "gzip")
	return f.Serve(request)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	f := newMediaFixture(t)

	response := f.getAcceptingGzip("/sync")

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	var page api.SyncPage
	require.NoError(t, json.NewDecoder(reader).Decode(&page))
	assert.Equal(t, f.auditID, page.Audits[0].ID)
}

func TestSmallResponseKeepsItsStatusAndPlainBody(t *testing.T) {
	response := newMediaFixture(t).getAcceptingGzip("/sync?since=invalid")

	assert.Equal(t, http.StatusBadRequest, response.Code)
	assert.Empty(t, response.Header().Get("Content-Encoding"))
	assert.Contains(t, response.Body.String(), `"invalid_request"`)
}
