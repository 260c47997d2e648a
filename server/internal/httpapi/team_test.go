package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
)

func getTeam(t *testing.T, server *apitest.Server, planner apitest.Member) api.Team {
	t.Helper()
	return apitest.DecodeOK[api.Team](t, server.Send(planner, http.MethodGet, "/team", nil))
}

func sendChangeRole(server *apitest.Server, caller, member apitest.Member, role api.Role) *httptest.ResponseRecorder {
	return server.Send(caller, http.MethodPatch, "/team/members/"+member.UserID, jsonObject{"role": role})
}

func sendRemoveMember(server *apitest.Server, caller, member apitest.Member) *httptest.ResponseRecorder {
	return server.Send(caller, http.MethodDelete, "/team/members/"+member.UserID, nil)
}

func TestTeamListsOnlyTheActiveCompany(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	createInvitation(t, server, server.CreateMember(server.CreateCompany(), api.RolePlanner), "elsewhere@example.com")
	invitation := apitest.DecodeOK[api.Invitation](t, sendInvitation(server, planner, invitedEmail))

	expected := api.Team{
		Members:     []api.Member{{ID: planner.UserID, Email: planner.Email, DisplayName: "Test planner", Role: api.RolePlanner}},
		Invitations: []api.Invitation{invitation},
	}
	require.Equal(t, expected, getTeam(t, server, planner))
}

func TestRoleChangeAppliesToAnExistingSession(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)

	member := apitest.DecodeOK[api.Member](t, sendChangeRole(server, planner, auditor, api.RolePlanner))

	require.Equal(t, api.RolePlanner, member.Role)
	require.Len(t, getTeam(t, server, auditor).Members, 2)
}

func TestRemovalEndsTheMembersSessions(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)

	apitest.RequireStatus(t, sendRemoveMember(server, planner, auditor), http.StatusNoContent)

	apitest.RequireError(t, sendRefresh(server, auditor.RefreshToken), api.ErrorCodeUnauthenticated)
}

func TestRemovedMemberSignsInWithoutTheCompany(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)
	apitest.RequireStatus(t, sendRemoveMember(server, planner, auditor), http.StatusNoContent)

	session := apitest.DecodeOK[api.Session](t, sendSignIn(server, auditor.Email, apitest.Password))

	require.Equal(t, []api.Company{}, session.User.Companies)
}

func TestRemovalReachesDevicesThatAlreadySynced(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)
	cursor := apitest.DecodeOK[api.SyncPage](t, server.Send(planner, http.MethodGet, "/sync", nil)).Cursor

	apitest.RequireStatus(t, sendRemoveMember(server, planner, auditor), http.StatusNoContent)

	require.Contains(t, server.Send(planner, http.MethodGet, "/sync?since="+cursor, nil).Body.String(), `"removed":true`)
}

func TestPlannerCannotChangeAnotherCompanysMember(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	outsider := server.CreateMember(server.CreateCompany(), api.RoleAuditor)

	apitest.RequireError(t, sendChangeRole(server, planner, outsider, api.RolePlanner), api.ErrorCodeNotFound)
	apitest.RequireError(t, sendRemoveMember(server, planner, outsider), api.ErrorCodeNotFound)
	apitest.RequireStatus(t, sendGetUser(server, outsider), http.StatusOK)
}

func TestLastPlannerIsProtected(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	formerPlanner := server.CreateMember(planner.CompanyID, api.RolePlanner)
	apitest.RequireStatus(t, sendRemoveMember(server, planner, formerPlanner), http.StatusNoContent)

	apitest.RequireError(t, sendChangeRole(server, planner, planner, api.RoleAuditor), api.ErrorCodeLastPlanner)
	apitest.RequireError(t, sendRemoveMember(server, planner, planner), api.ErrorCodeLastPlanner)
	require.Equal(t, api.RolePlanner, getTeam(t, server, planner).Members[0].Role)
}

func TestOnePlannerRemainsWhenAllLeaveAtOnce(t *testing.T) {
	server, first := newServerWithPlanner(t)
	planners := []apitest.Member{first}
	for range 5 {
		planners = append(planners, server.CreateMember(first.CompanyID, api.RolePlanner))
	}

	actual := countConcurrentStatuses(len(planners), func(index int) *httptest.ResponseRecorder {
		return sendRemoveMember(server, planners[index], planners[index])
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusConflict: 1}, actual)
}

func TestOnlyOneOfTwoPlannersDemotesTheOther(t *testing.T) {
	server, first := newServerWithPlanner(t)
	planners := []apitest.Member{first, server.CreateMember(first.CompanyID, api.RolePlanner)}

	actual := countConcurrentStatuses(2, func(index int) *httptest.ResponseRecorder {
		return sendChangeRole(server, planners[index], planners[1-index], api.RoleAuditor)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 1}, actual)
}
