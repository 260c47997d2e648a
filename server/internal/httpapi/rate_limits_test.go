package httpapi_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/httpapi/apitest"
)

const maxGuesses = 10

// sendForwardedSignIn sends a sign-in whose X-Forwarded-For header is clientIP.
func sendForwardedSignIn(server *apitest.Server, clientIP, email, password string) *httptest.ResponseRecorder {
	request := server.NewJSONRequest(anonymous, http.MethodPost, "/auth/sign-in", jsonObject{"email": email, "password": password})
	request.Header.Set("X-Forwarded-For", clientIP)
	return server.Serve(request)
}

func newServerBehindProxy(t *testing.T) (*apitest.Server, apitest.Member) {
	t.Helper()
	// httptest gives every request this remote address.
	server := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) { dependencies.TrustedProxies = []string{"192.0.2.1"} })
	return server, server.CreateMember(server.CreateCompany(), api.RolePlanner)
}

func exhaustSignIns(t *testing.T, server *apitest.Server, email string) {
	t.Helper()
	for range maxGuesses {
		apitest.RequireError(t, sendSignIn(server, email, "wrong"), api.ErrorCodeInvalidCredentials)
	}
}

func TestAttemptsAreLimited(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	testCases := map[string]struct {
		limit int
		send  func() *httptest.ResponseRecorder
	}{
		"sign-in":                  {maxGuesses, func() *httptest.ResponseRecorder { return sendSignIn(server, planner.Email, "wrong") }},
		"sign-in, unknown account": {maxGuesses, func() *httptest.ResponseRecorder { return sendSignIn(server, invitedEmail, "wrong") }},
		"reset code": {maxGuesses, func() *httptest.ResponseRecorder {
			return sendResetPassword(server, planner.Email, "WRONG", newPassword)
		}},
		"invitation code":             {maxGuesses, func() *httptest.ResponseRecorder { return sendAcceptInvitation(server, invitedEmail, "WRONG") }},
		"company code":                {maxGuesses, func() *httptest.ResponseRecorder { return sendAddCompany(server, planner, "WRONG") }},
		"current password":            {maxGuesses, func() *httptest.ResponseRecorder { return sendChangePassword(server, planner, "wrong", newPassword) }},
		"reset mail":                  {5, func() *httptest.ResponseRecorder { return sendForgotPassword(server, planner.Email) }},
		"reset mail, unknown account": {5, func() *httptest.ResponseRecorder { return sendForgotPassword(server, invitedEmail) }},
		"invitation mail":             {200, func() *httptest.ResponseRecorder { return sendInvitation(server, planner, invitedEmail) }},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := countConcurrentStatuses(testCase.limit+3, func(int) *httptest.ResponseRecorder { return testCase.send() })

			require.Equal(t, 3, actual[http.StatusTooManyRequests], actual)
			require.Len(t, actual, 2)
		})
	}
}

func TestSignInIsBlockedUntilRetryAfter(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	exhaustSignIns(t, server, planner.Email)

	response := sendSignIn(server, planner.Email, apitest.Password)
	apitest.RequireError(t, response, api.ErrorCodeRateLimited)
	seconds, err := strconv.Atoi(response.Header().Get("Retry-After"))
	require.NoError(t, err)
	server.AdvanceClock(time.Duration(seconds) * time.Second)

	apitest.RequireStatus(t, sendSignIn(server, planner.Email, apitest.Password), http.StatusOK)
}

func TestSuccessfulSignInsAreNotCounted(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	for range maxGuesses + 1 {
		apitest.RequireStatus(t, sendSignIn(server, planner.Email, apitest.Password), http.StatusOK)
	}
}

func TestSignInLimitHoldsAcrossInstances(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	exhaustSignIns(t, server, planner.Email)

	secondInstance, err := httpapi.NewRouter(server.Dependencies)
	require.NoError(t, err)
	server.Router = secondInstance

	apitest.RequireError(t, sendSignIn(server, planner.Email, apitest.Password), api.ErrorCodeRateLimited)
}

func TestBlockedUserDoesNotBlockColleaguesAtTheSameAddress(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	for range 510 {
		sendSignIn(server, "blocked@example.com", "wrong")
	}

	apitest.RequireStatus(t, sendSignIn(server, planner.Email, apitest.Password), http.StatusOK)
}

func TestPasswordResetUnblocksSignIn(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	exhaustSignIns(t, server, planner.Email)

	code := requestResetCode(t, server, planner.Email)
	apitest.RequireStatus(t, sendResetPassword(server, planner.Email, code, newPassword), http.StatusNoContent)

	apitest.RequireStatus(t, sendSignIn(server, planner.Email, newPassword), http.StatusOK)
}

func TestOneAddressCannotGuessForManyAccounts(t *testing.T) {
	server := apitest.NewServer(t)
	for index := range 500 {
		apitest.RequireError(t, sendAcceptInvitation(server, fmt.Sprintf("user%d@example.com", index), "WRONG"), api.ErrorCodeInvalidCode)
	}

	apitest.RequireError(t, sendAcceptInvitation(server, invitedEmail, "WRONG"), api.ErrorCodeRateLimited)
}

func TestManyAddressesCannotGuessForOneAccount(t *testing.T) {
	server, planner := newServerBehindProxy(t)
	for index := range 100 {
		response := sendForwardedSignIn(server, fmt.Sprintf("198.51.100.%d", index), planner.Email, "wrong")
		apitest.RequireError(t, response, api.ErrorCodeInvalidCredentials)
	}

	apitest.RequireError(t, sendForwardedSignIn(server, "203.0.113.1", planner.Email, "wrong"), api.ErrorCodeRateLimited)
}

func TestForwardedAddressOfAnUntrustedPeerIsIgnored(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	exhaustSignIns(t, server, planner.Email)

	apitest.RequireError(t, sendForwardedSignIn(server, "203.0.113.1", planner.Email, "wrong"), api.ErrorCodeRateLimited)
}

func TestIPv6PrefixCountsAsOneAddress(t *testing.T) {
	server, planner := newServerBehindProxy(t)
	for index := range maxGuesses {
		sendForwardedSignIn(server, fmt.Sprintf("2001:db8::%d", index), planner.Email, "wrong")
	}

	apitest.RequireError(t, sendForwardedSignIn(server, "2001:db8::ffff", planner.Email, apitest.Password), api.ErrorCodeRateLimited)
	apitest.RequireStatus(t, sendForwardedSignIn(server, "2001:db8:1::1", planner.Email, apitest.Password), http.StatusOK)
}
