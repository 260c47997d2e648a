package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/httpapi/apitest"
)

func TestChangePasswordReplacesThePassword(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	apitest.RequireStatus(t, sendChangePassword(server, planner, apitest.Password, newPassword), http.StatusNoContent)

	apitest.RequireError(t, sendSignIn(server, planner.Email, apitest.Password), api.ErrorCodeInvalidCredentials)
	apitest.RequireStatus(t, sendSignIn(server, planner.Email, newPassword), http.StatusOK)
}

func TestChangePasswordEndsOnlyTheOtherSessions(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	otherDevice := server.StartSession(planner)

	apitest.RequireStatus(t, sendChangePassword(server, planner, apitest.Password, newPassword), http.StatusNoContent)

	apitest.RequireStatus(t, sendGetUser(server, planner), http.StatusOK)
	apitest.RequireError(t, sendGetUser(server, otherDevice), api.ErrorCodeUnauthenticated)
}

func TestChangePasswordRequiresTheCurrentPassword(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	actual := apitest.RequireError(t, sendChangePassword(server, planner, "wrong", newPassword), api.ErrorCodeInvalidCredentials)

	require.Equal(t, &[]string{"currentPassword"}, actual.Fields)
}

func TestChangePasswordRevokesResetCodes(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := requestResetCode(t, server, planner.Email)

	apitest.RequireStatus(t, sendChangePassword(server, planner, apitest.Password, newPassword), http.StatusNoContent)

	apitest.RequireError(t, sendResetPassword(server, planner.Email, code, "a third password"), api.ErrorCodeInvalidCode)
}

func TestPasswordUnderTenCharactersIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	apitest.RequireError(t, sendChangePassword(server, planner, apitest.Password, "123456789"), api.ErrorCodeInvalidRequest)
}

func TestPasswordOver72BytesIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	response := sendChangePassword(server, planner, apitest.Password, strings.Repeat("ñ", 37))

	apitest.RequireError(t, response, api.ErrorCodeInvalidPassword)
}

func TestSignInComparesMoreThanTheFirst72Bytes(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	password := strings.Repeat("ñ", 36)
	apitest.RequireStatus(t, sendChangePassword(server, planner, apitest.Password, password), http.StatusNoContent)

	apitest.RequireError(t, sendSignIn(server, planner.Email, password+"x"), api.ErrorCodeInvalidCredentials)
}

func TestForgotPasswordSucceedsForAnUnknownAccount(t *testing.T) {
	server := apitest.NewServer(t)

	apitest.RequireStatus(t, sendForgotPassword(server, "unknown@example.com"), http.StatusNoContent)
}

func TestResetPasswordIgnoresTheCaseAndSpacesOfEmailAndCode(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := requestResetCode(t, server, planner.Email)

	response := sendResetPassword(server, " "+strings.ToUpper(planner.Email), " "+strings.ToLower(code)+"\n", newPassword)

	apitest.RequireStatus(t, response, http.StatusNoContent)
	apitest.RequireStatus(t, sendSignIn(server, planner.Email, newPassword), http.StatusOK)
}

func TestResetPasswordEndsEverySession(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := requestResetCode(t, server, planner.Email)

	apitest.RequireStatus(t, sendResetPassword(server, planner.Email, code, newPassword), http.StatusNoContent)

	apitest.RequireError(t, sendRefresh(server, planner.RefreshToken), api.ErrorCodeUnauthenticated)
}

func TestResetCodeWorksOnceUnderConcurrency(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := requestResetCode(t, server, planner.Email)

	actual := countConcurrentStatuses(5, func(int) *httptest.ResponseRecorder {
		return sendResetPassword(server, planner.Email, code, newPassword)
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusBadRequest: 4}, actual)
}

func TestResetCodeExpires(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := requestResetCode(t, server, planner.Email)

	server.AdvanceClock(accounts.PasswordResetLifetime + time.Second)

	apitest.RequireError(t, sendResetPassword(server, planner.Email, code, newPassword), api.ErrorCodeInvalidCode)
}

func TestResetCodeIsBoundToItsEmail(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)
	code := requestResetCode(t, server, auditor.Email)

	apitest.RequireError(t, sendResetPassword(server, planner.Email, code, newPassword), api.ErrorCodeInvalidCode)
}

func TestRefusedPasswordDoesNotConsumeTheResetCode(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := requestResetCode(t, server, planner.Email)
	apitest.RequireError(t, sendResetPassword(server, planner.Email, code, strings.Repeat("ñ", 37)), api.ErrorCodeInvalidPassword)

	apitest.RequireStatus(t, sendResetPassword(server, planner.Email, code, newPassword), http.StatusNoContent)
}
