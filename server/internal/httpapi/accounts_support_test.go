package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/httpapi/apitest"
)

const newPassword = "a different password"

type jsonObject = map[string]any

var anonymous apitest.Member

func newServerWithPlanner(t *testing.T) (*apitest.Server, apitest.Member) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateMember(server.CreateCompany(), api.RolePlanner)
}

func sendSignIn(server *apitest.Server, email, password string) *httptest.ResponseRecorder {
	return server.Send(anonymous, http.MethodPost, "/auth/sign-in", jsonObject{"email": email, "password": password})
}

func sendRefresh(server *apitest.Server, refreshToken string) *httptest.ResponseRecorder {
	return server.Send(anonymous, http.MethodPost, "/auth/refresh", jsonObject{"refreshToken": refreshToken})
}

func sendGetUser(server *apitest.Server, caller apitest.Member) *httptest.ResponseRecorder {
	return server.Send(caller, http.MethodGet, "/me", nil)
}

func sendForgotPassword(server *apitest.Server, email string) *httptest.ResponseRecorder {
	return server.Send(anonymous, http.MethodPost, "/auth/forgot-password", jsonObject{"email": email})
}

func sendResetPassword(server *apitest.Server, email, code, password string) *httptest.ResponseRecorder {
	return server.Send(anonymous, http.MethodPost, "/auth/reset-password", jsonObject{"email": email, "code": code, "password": password})
}

func sendChangePassword(server *apitest.Server, caller apitest.Member, currentPassword, password string) *httptest.ResponseRecorder {
	return server.Send(caller, http.MethodPost, "/auth/change-password", jsonObject{"currentPassword": currentPassword, "password": password})
}

func sendInvitation(server *apitest.Server, planner apitest.Member, email string) *httptest.ResponseRecorder {
	return server.Send(planner, http.MethodPost, "/team/invitations", jsonObject{"email": email, "role": "auditor", "language": "en"})
}

func sendAcceptInvitation(server *apitest.Server, email, code string) *httptest.ResponseRecorder {
	return server.Send(anonymous, http.MethodPost, "/auth/accept-invitation",
		jsonObject{"email": email, "code": code, "displayName": " New Auditor ", "password": newPassword, "language": "es"})
}

func sendAddCompany(server *apitest.Server, caller apitest.Member, code string) *httptest.ResponseRecorder {
	return server.Send(caller, http.MethodPost, "/companies", jsonObject{"code": code})
}

// createInvitation invites email as an auditor and returns the invitation code.
func createInvitation(t *testing.T, server *apitest.Server, planner apitest.Member, email string) string {
	t.Helper()
	invitation := apitest.DecodeOK[api.Invitation](t, sendInvitation(server, planner, email))
	return auth.DeriveCode(apitest.TokenSecret, invitation.ID)
}

// requestResetCode returns the code of a new password reset for email.
func requestResetCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	apitest.RequireStatus(t, sendForgotPassword(server, email), http.StatusNoContent)
	var resetID string
	require.NoError(t, server.Store.DB.Raw("SELECT id FROM password_resets ORDER BY expires_at DESC LIMIT 1").Scan(&resetID).Error)
	return auth.DeriveCode(apitest.TokenSecret, resetID)
}

func getCompanyCode(t *testing.T, server *apitest.Server, member apitest.Member) string {
	t.Helper()
	return apitest.DecodeOK[api.User](t, sendGetUser(server, member)).Companies[0].Code
}

// countConcurrentStatuses calls send requestCount times at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, send func(index int) *httptest.ResponseRecorder) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Code })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
