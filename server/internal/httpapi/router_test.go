package httpapi_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/httpapi/apitest"
)

const allowedOrigin = "https://desktop.example.com"

func sendRawJSON(server *apitest.Server, caller apitest.Member, path string, body io.Reader) *httptest.ResponseRecorder {
	request := server.NewRequest(caller, http.MethodPost, path, body)
	request.Header.Set("Content-Type", "application/json")
	return server.Serve(request)
}

func sendPreflight(t *testing.T, origin string) *httptest.ResponseRecorder {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) { dependencies.AllowedOrigins = []string{allowedOrigin} })
	request := server.NewRequest(anonymous, http.MethodOptions, "/sync", http.NoBody)
	request.Header.Set("Origin", origin)
	request.Header.Set("Access-Control-Request-Method", http.MethodGet)
	return server.Serve(request)
}

func newServerWithLog(t *testing.T) (*apitest.Server, *bytes.Buffer) {
	t.Helper()
	var log bytes.Buffer
	return apitest.NewServer(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil))
	}), &log
}

func TestUnknownRouteHasTheErrorShape(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Send(anonymous, http.MethodGet, "/missing", nil)

	actual := apitest.RequireError(t, response, api.ErrorCodeNotFound)
	require.Equal(t, response.Header().Get("X-Request-Id"), *actual.RequestID)
}

func TestInvalidQueryParameterIsNamed(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	actual := apitest.RequireError(t, server.Send(planner, http.MethodGet, "/sync?limit=5001", nil), api.ErrorCodeInvalidRequest)

	require.Equal(t, &[]string{"limit"}, actual.Fields)
}

func TestInvalidCompanyHeaderIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	for _, companyID := range []string{"", "1", "' OR ''='"} {
		planner.CompanyID = companyID
		apitest.RequireError(t, server.Send(planner, http.MethodGet, "/team", nil), api.ErrorCodeInvalidRequest)
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	for _, body := range []string{"", "null", "[]", `{"code":`, `{"code":1}`, strings.Repeat("[", 15000)} {
		apitest.RequireError(t, sendRawJSON(server, planner, "/companies", strings.NewReader(body)), api.ErrorCodeInvalidRequest)
	}
}

func TestFieldInAnotherLetterCaseDoesNotBypassValidation(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	body := `{"email":"a@example.com","language":"en","role":"auditor","ROLE":"owner"}`

	invitation := apitest.DecodeOK[api.Invitation](t, sendRawJSON(server, planner, "/team/invitations", strings.NewReader(body)))

	require.Equal(t, api.RoleAuditor, invitation.Role)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	for path, limit := range map[string]int{"/auth/sign-in": 16 << 10, "/sync/changes": 16 << 20} {
		body := `{"padding":"` + strings.Repeat("x", limit) + `"}`
		withLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

		apitest.RequireError(t, sendRawJSON(server, planner, path, withLength), api.ErrorCodeBodyTooLarge)
		apitest.RequireError(t, sendRawJSON(server, planner, path, chunked), api.ErrorCodeBodyTooLarge)
	}
}

func TestBodyIsNotReadBeforeAuthentication(t *testing.T) {
	server := apitest.NewServer(t)
	body := strings.NewReader("{}")

	apitest.RequireError(t, sendRawJSON(server, anonymous, "/sync/changes", body), api.ErrorCodeUnauthenticated)

	require.Equal(t, 2, body.Len())
}

func TestAllowedOriginPassesThePreflight(t *testing.T) {
	response := sendPreflight(t, allowedOrigin)

	require.Equal(t, allowedOrigin, response.Header().Get("Access-Control-Allow-Origin"))
	require.Subset(t, strings.Split(response.Header().Get("Access-Control-Allow-Headers"), ","),
		[]string{"Authorization", "X-Company-Id", "X-Sync-Epoch"})
}

func TestOtherOriginFailsThePreflight(t *testing.T) {
	response := sendPreflight(t, allowedOrigin+".example.org")

	apitest.RequireStatus(t, response, http.StatusForbidden)
	require.Empty(t, response.Header().Get("Access-Control-Allow-Origin"))
}

func TestLogHasTheRequestID(t *testing.T) {
	server, log := newServerWithLog(t)

	response := sendGetUser(server, anonymous)

	require.Contains(t, log.String(), response.Header().Get("X-Request-Id"))
}

func TestLogHasNoPersonalData(t *testing.T) {
	server, log := newServerWithLog(t)
	planner := server.CreateMember(server.CreateCompany(), api.RolePlanner)

	sendSignIn(server, planner.Email, apitest.Password)
	sendChangePassword(server, planner, apitest.Password, "short")

	for _, secret := range []string{planner.Email, planner.SessionToken, apitest.Password, "short"} {
		require.NotContains(t, log.String(), secret)
	}
}

func TestLogHasNoAuditText(t *testing.T) {
	const name = "Confidential system"
	server, log := newServerWithLog(t)
	planner := server.CreateMember(server.CreateCompany(), api.RolePlanner)
	// PostgreSQL's report of a violated constraint quotes the row.
	require.NoError(t, server.Store.DB.Exec("ALTER TABLE management_systems ADD CHECK (false)").Error)

	response := server.PushChange(planner, "upsert", "system", planner.UserID, jsonObject{"id": planner.UserID, "name": name, "category": "quality"})

	apitest.RequireError(t, response, api.ErrorCodeInternal)
	require.NotContains(t, log.String(), name)
}

func TestPanicIsLoggedAndNotSent(t *testing.T) {
	server, log := newServerWithLog(t)
	server.Router.(*gin.Engine).GET("/panic", func(*gin.Context) { panic("private detail") })

	response := server.Send(anonymous, http.MethodGet, "/panic", nil)

	apitest.RequireError(t, response, api.ErrorCodeInternal)
	require.NotContains(t, response.Body.String(), "private detail")
	require.Contains(t, log.String(), "private detail")
}

func TestOnlyReadinessFailsWithoutTheDatabase(t *testing.T) {
	server, _ := newServerWithLog(t)

	require.NoError(t, server.Store.Close())

	apitest.RequireError(t, server.Send(anonymous, http.MethodGet, "/readyz", nil), api.ErrorCodeUnavailable)
	apitest.RequireStatus(t, server.Send(anonymous, http.MethodGet, "/healthz", nil), http.StatusNoContent)
}

func TestDatabaseFailureDoesNotLookLikeAnEndedSession(t *testing.T) {
	server, _ := newServerWithLog(t)
	planner := server.CreateMember(server.CreateCompany(), api.RolePlanner)

	require.NoError(t, server.Store.Close())

	apitest.RequireError(t, server.Send(planner, http.MethodGet, "/team", nil), api.ErrorCodeInternal)
	apitest.RequireError(t, sendRefresh(server, planner.RefreshToken), api.ErrorCodeInternal)
}

func scrapeMetrics(server *apitest.Server) string {
	response := httptest.NewRecorder()
	server.Dependencies.Metrics.NewHandler().ServeHTTP(response, server.NewRequest(anonymous, http.MethodGet, "/metrics", http.NoBody))
	return response.Body.String()
}

func TestMetricsCountRequests(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	sendGetUser(server, planner)

	require.Contains(t, scrapeMetrics(server), `clausemark_http_request_duration_seconds_count{operation="getCurrentUser",status="200"} 1`)
}

func TestMetricsCountPendingMail(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	createInvitation(t, server, planner, invitedEmail)

	require.Contains(t, scrapeMetrics(server), "clausemark_outbox_pending 1\n")
}
