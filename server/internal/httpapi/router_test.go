package httpapi_test

import (
	"net/http"
	"testing"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
)

func TestUnknownRouteHasTheErrorShape(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Send(apitest.Member{}, http.MethodGet, "/missing", nil)

	apitest.RequireError(t, response, api.ErrorCodeNotFound)
}

func TestInvalidQueryParameterIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	auditor := server.CreateMember(server.CreateCompany(), api.RoleAuditor)

	response := server.Send(auditor, http.MethodGet, "/sync?limit=5001", nil)

	apitest.RequireError(t, response, api.ErrorCodeInvalidRequest)
}
