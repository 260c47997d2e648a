package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
)

const (
	allowed = "allowed"
	// filtered is a successful pull that omits the audit.
	filtered = "filtered"
)

// outcomes holds, for each caller, allowed, filtered or the code of the refusal.
type outcomes struct{ anonymous, otherCompany, unassignedAuditor, removedMember, planner string }

var (
	openToAll   = outcomes{allowed, allowed, allowed, allowed, allowed}
	openToUsers = outcomes{"unauthenticated", allowed, allowed, allowed, allowed}
)

func scopedToCompany(unassignedAuditor, planner string) outcomes {
	return outcomes{"unauthenticated", "not_a_member", unassignedAuditor, "not_a_member", planner}
}

type authorizationRow struct {
	expected outcomes
	call     func(f *authorizationFixture, caller apitest.Member) string
}

// authorizationTable has one row per operationId. Every request is valid, so
// only the caller decides its outcome.
var authorizationTable = map[string]authorizationRow{
	"getLiveness":  {openToAll, callJSON("GET", "/healthz", nil)},
	"getReadiness": {openToAll, callJSON("GET", "/readyz", nil)},
	"signIn": {openToAll, callJSON("POST", "/auth/sign-in", func(f *authorizationFixture) jsonObject {
		return jsonObject{"email": f.colleague.Email, "password": apitest.Password}
	})},
	"refreshSession": {openToAll, callJSON("POST", "/auth/refresh", buildRefreshBody)},
	"signOut":        {openToAll, callJSON("POST", "/auth/sign-out", buildRefreshBody)},
	"requestPasswordReset": {openToAll, callJSON("POST", "/auth/forgot-password", func(f *authorizationFixture) jsonObject {
		return jsonObject{"email": f.colleague.Email}
	})},
	"resetPassword": {openToAll, callJSON("POST", "/auth/reset-password", func(f *authorizationFixture) jsonObject {
		return jsonObject{"email": f.colleague.Email, "code": requestResetCode(f.t, f.server, f.colleague.Email), "password": newPassword}
	})},
	"acceptInvitation": {openToAll, callJSON("POST", "/auth/accept-invitation", func(f *authorizationFixture) jsonObject {
		email := uuid.NewString() + "@example.com"
		code := createInvitation(f.t, f.server, f.planner, email)
		return jsonObject{"email": email, "code": code, "displayName": "Auditor", "password": newPassword, "language": "en"}
	})},

	"getCapabilities":   {openToUsers, callJSON("GET", "/capabilities", nil)},
	"getCurrentUser":    {openToUsers, callJSON("GET", "/me", nil)},
	"updateCurrentUser": {openToUsers, callJSON("PATCH", "/me", useBody(jsonObject{"language": "es"}))},
	"changePassword": {openToUsers, callJSON("POST", "/auth/change-password",
		useBody(jsonObject{"currentPassword": apitest.Password, "password": newPassword}))},
	"addCompany": {
		outcomes{"unauthenticated", "unknown_company", allowed, "unknown_company", allowed},
		callJSON("POST", "/companies", func(f *authorizationFixture) jsonObject {
			return jsonObject{"code": getCompanyCode(f.t, f.server, f.planner)}
		}),
	},

	"getTeam": {scopedToCompany("forbidden", allowed), callJSON("GET", "/team", nil)},
	"inviteMember": {scopedToCompany("forbidden", allowed), callJSON("POST", "/team/invitations",
		useBody(jsonObject{"email": invitedEmail, "role": "planner", "language": "en"}))},
	"revokeInvitation": {scopedToCompany("forbidden", allowed), callJSON("DELETE", "/team/invitations/{invitationId}", nil)},
	"changeMemberRole": {scopedToCompany("forbidden", allowed), callJSON("PATCH", "/team/members/{userId}", useBody(jsonObject{"role": "planner"}))},
	"removeMember":     {scopedToCompany("forbidden", allowed), callJSON("DELETE", "/team/members/{userId}", nil)},

	"pullRecords":     {scopedToCompany(filtered, allowed), (*authorizationFixture).pullAudit},
	"pushChanges":     {scopedToCompany("not_assigned", allowed), (*authorizationFixture).pushFinding},
	"uploadMedia":     {scopedToCompany("not_found", allowed), (*authorizationFixture).uploadPhoto},
	"downloadMedia":   {scopedToCompany("not_found", allowed), callJSON("GET", "/media/{key}", nil)},
	"transcribeAudio": {scopedToCompany("speech_not_configured", "speech_not_configured"), (*authorizationFixture).transcribeAudio},
	"openLiveSocket":  {outcomes{"close 4401", "close 4403", allowed, "close 4403", allowed}, (*authorizationFixture).openLiveSocket},
}

func TestAuthorizationTableCoversEveryOperation(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operationIDs []string
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}

	require.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(authorizationTable)))
	require.Len(t, apitest.NewServer(t).Router.(*gin.Engine).Routes(), len(operationIDs), "the router and the contract must have the same operations")
}

func TestAuthorization(t *testing.T) {
	for operationID, row := range authorizationTable {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			f := newAuthorizationFixture(t)
			companyID := f.planner.CompanyID
			otherCompanyPlanner := f.server.CreateMember(f.server.CreateCompany(), api.RolePlanner)
			otherCompanyPlanner.CompanyID = companyID
			removedPlanner := f.server.CreateMember(companyID, api.RolePlanner)
			apitest.RequireStatus(t, sendRemoveMember(f.server, f.planner, removedPlanner), http.StatusNoContent)

			actual := outcomes{
				anonymous:         row.call(f, apitest.Member{CompanyID: companyID}),
				otherCompany:      row.call(f, otherCompanyPlanner),
				unassignedAuditor: row.call(f, f.server.CreateMember(companyID, api.RoleAuditor)),
				removedMember:     row.call(f, f.server.StartSession(removedPlanner)),
				planner:           row.call(f, f.planner),
			}

			require.Equal(t, row.expected, actual)
		})
	}
}

func TestRemovedMembersOldTokenReportsTheRemoval(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)

	apitest.RequireStatus(t, sendRemoveMember(server, planner, auditor), http.StatusNoContent)

	apitest.RequireError(t, server.Send(auditor, http.MethodGet, "/sync", nil), api.ErrorCodeNotAMember)
}
