package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
)

func TestPushStopsReadingAtTheChangeLimit(t *testing.T) {
	server := apitest.NewServer(t)
	planner := server.CreateMember(server.CreateCompany(), api.RolePlanner)
	body := strings.NewReader(`{"changes":[` + strings.Repeat("0,", 7<<20) + `0]}`)
	request := server.NewJSONRequest(planner, http.MethodPost, "/sync/changes", nil)
	request.Body, request.ContentLength = io.NopCloser(body), body.Size()

	apitest.RequireError(t, server.Serve(request), api.ErrorCodeInvalidRequest)

	require.Less(t, body.Size()-int64(body.Len()), int64(64<<10), "bytes read")
}

func TestPushIgnoresChangesInAnotherLetterCase(t *testing.T) {
	server := apitest.NewServer(t)
	planner := server.CreateMember(server.CreateCompany(), api.RolePlanner)

	response := server.Send(planner, http.MethodPost, "/sync/changes", gin.H{"clientId": uuid.NewString(), "CHANGES": make([]any, 1001)})

	apitest.RequireError(t, response, api.ErrorCodeInvalidRequest)
}

func TestPushAcceptsExactlyTheChangeLimit(t *testing.T) {
	server := apitest.NewServer(t)
	planner := server.CreateMember(server.CreateCompany(), api.RolePlanner)

	response := server.Send(planner, http.MethodPost, "/sync/changes", gin.H{"clientId": uuid.NewString(), "changes": make([]any, 1000)})

	require.Len(t, apitest.DecodeOK[api.PushResponse](t, response).Results, 1000)
}
