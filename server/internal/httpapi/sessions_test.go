package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/httpapi/apitest"
)

func TestSignInReturnsTheUserWithCompanyRoles(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	session := apitest.DecodeOK[api.Session](t, sendSignIn(server, planner.Email, apitest.Password))

	require.Equal(t, []api.ID{planner.CompanyID}, session.User.CompanyIds)
	require.Equal(t, api.RolePlanner, session.User.Companies[0].Role)
	planner.SessionToken = session.SessionToken
	require.Equal(t, session.User, apitest.DecodeOK[api.User](t, sendGetUser(server, planner)))
}

func TestSignInIgnoresTheCaseAndSpacesOfTheEmail(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	response := sendSignIn(server, " "+strings.ToUpper(planner.Email)+"\n", apitest.Password)

	apitest.RequireStatus(t, response, http.StatusOK)
}

func TestSignInFailsAlikeForAnyWrongCredentials(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	expected := apitest.RequireError(t, sendSignIn(server, planner.Email, "wrong"), api.ErrorCodeInvalidCredentials)

	for _, email := range []string{"unknown@example.com", "not an address", "nul\x00@example.com", "' OR ''='"} {
		actual := apitest.RequireError(t, sendSignIn(server, email, apitest.Password), api.ErrorCodeInvalidCredentials)
		require.Equal(t, expected.Message, actual.Message)
	}
}

func TestSessionTokenExpires(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	server.AdvanceClock(auth.SessionTokenLifetime + time.Second)

	apitest.RequireError(t, sendGetUser(server, planner), api.ErrorCodeUnauthenticated)
}

func TestRefreshRenewsAnExpiredSessionToken(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	server.AdvanceClock(auth.SessionLifetime - time.Hour)

	planner.SessionToken = apitest.DecodeOK[api.Session](t, sendRefresh(server, planner.RefreshToken)).SessionToken

	apitest.RequireStatus(t, sendGetUser(server, planner), http.StatusOK)
}

func TestRefreshTokenExpires(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	server.AdvanceClock(auth.SessionLifetime + time.Second)

	apitest.RequireError(t, sendRefresh(server, planner.RefreshToken), api.ErrorCodeUnauthenticated)
}

func TestRefreshTokenIsValidUntilItsSuccessorIsUsed(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	apitest.RequireStatus(t, sendRefresh(server, planner.RefreshToken), http.StatusOK)

	successor := apitest.DecodeOK[api.Session](t, sendRefresh(server, planner.RefreshToken))
	apitest.RequireStatus(t, sendRefresh(server, successor.RefreshToken), http.StatusOK)

	apitest.RequireError(t, sendRefresh(server, planner.RefreshToken), api.ErrorCodeUnauthenticated)
}

func TestSessionAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	planner.SessionToken, planner.RefreshToken = planner.RefreshToken, planner.SessionToken

	apitest.RequireError(t, sendGetUser(server, planner), api.ErrorCodeUnauthenticated)
	apitest.RequireError(t, sendRefresh(server, planner.RefreshToken), api.ErrorCodeUnauthenticated)
}

func TestTokenThatTheServerDidNotIssueIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	testCases := map[string]struct {
		method       jwt.SigningMethod
		key          any
		omittedClaim string
	}{
		"another secret":    {jwt.SigningMethodHS256, []byte("another secret"), ""},
		"another algorithm": {jwt.SigningMethodHS512, []byte(apitest.TokenSecret), ""},
		"no signature":      {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ""},
		"no expiry":         {jwt.SigningMethodHS256, []byte(apitest.TokenSecret), "exp"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			claims := jwt.MapClaims{}
			_, _, err := jwt.NewParser().ParseUnverified(planner.SessionToken, claims)
			require.NoError(t, err)
			delete(claims, testCase.omittedClaim)
			caller := planner
			caller.SessionToken, err = jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			apitest.RequireError(t, sendGetUser(server, caller), api.ErrorCodeUnauthenticated)
		})
	}
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	otherDevice := server.StartSession(planner)

	response := server.Send(anonymous, http.MethodPost, "/auth/sign-out", jsonObject{"refreshToken": planner.RefreshToken})

	apitest.RequireStatus(t, response, http.StatusNoContent)
	apitest.RequireError(t, sendGetUser(server, planner), api.ErrorCodeUnauthenticated)
	apitest.RequireError(t, sendRefresh(server, planner.RefreshToken), api.ErrorCodeUnauthenticated)
	apitest.RequireStatus(t, sendGetUser(server, otherDevice), http.StatusOK)
}

func TestUpdateUserChangesOnlyTheGivenFields(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	user := apitest.DecodeOK[api.User](t, server.Send(planner, http.MethodPatch, "/me", jsonObject{"language": "es"}))

	require.Equal(t, api.LanguageEs, user.Language)
	require.Equal(t, "Test planner", user.DisplayName)
}

func TestNewDisplayNameReachesDevicesThatAlreadySynced(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	cursor := apitest.DecodeOK[api.SyncPage](t, server.Send(planner, http.MethodGet, "/sync", nil)).Cursor

	apitest.RequireStatus(t, server.Send(planner, http.MethodPatch, "/me", jsonObject{"displayName": "Quality Manager"}), http.StatusOK)

	require.Contains(t, server.Send(planner, http.MethodGet, "/sync?since="+cursor, nil).Body.String(), "Quality Manager")
}

func TestInvalidDisplayNameIsRefused(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	for _, displayName := range []string{"", "   ", "nul\x00", "two\nlines", strings.Repeat("é", 201)} {
		response := server.Send(planner, http.MethodPatch, "/me", jsonObject{"displayName": displayName})

		actual := apitest.RequireError(t, response, api.ErrorCodeInvalidRequest)
		require.Equal(t, &[]string{"displayName"}, actual.Fields)
	}
}
