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

const invitedEmail = "invited@example.com"

func TestAcceptInvitationCreatesAMemberWithASession(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := createInvitation(t, server, planner, " Invited@Example.com ")

	session := apitest.DecodeOK[api.Session](t, sendAcceptInvitation(server, "INVITED@example.com", " "+strings.ToLower(code)))

	expected := api.User{
		ID: session.User.ID, Email: invitedEmail, DisplayName: "New Auditor", Language: api.LanguageEs,
		CompanyIds: []api.ID{planner.CompanyID},
		Companies: []api.Company{
			{ID: planner.CompanyID, Code: getCompanyCode(t, server, planner), Name: "Test Company", Role: api.RoleAuditor},
		},
	}
	require.Equal(t, expected, session.User)
	apitest.RequireStatus(t, sendRefresh(server, session.RefreshToken), http.StatusOK)
}

func TestInvitationCodeWorksOnceUnderConcurrency(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := createInvitation(t, server, planner, invitedEmail)

	actual := countConcurrentStatuses(5, func(int) *httptest.ResponseRecorder {
		return sendAcceptInvitation(server, invitedEmail, code)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, actual)
}

func TestInvitationCodeExpires(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := createInvitation(t, server, planner, invitedEmail)

	server.AdvanceClock(accounts.InvitationLifetime + time.Second)

	apitest.RequireError(t, sendAcceptInvitation(server, invitedEmail, code), api.ErrorCodeInvalidCode)
}

func TestInvitationCodeIsBoundToItsEmail(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := createInvitation(t, server, planner, invitedEmail)

	apitest.RequireError(t, sendAcceptInvitation(server, "other@example.com", code), api.ErrorCodeInvalidCode)
}

func TestSecondInvitationReplacesTheFirst(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	firstCode := createInvitation(t, server, planner, invitedEmail)

	secondCode := createInvitation(t, server, planner, invitedEmail)

	apitest.RequireError(t, sendAcceptInvitation(server, invitedEmail, firstCode), api.ErrorCodeInvalidCode)
	apitest.RequireStatus(t, sendAcceptInvitation(server, invitedEmail, secondCode), http.StatusOK)
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	code := createInvitation(t, server, planner, invitedEmail)
	path := "/team/invitations/" + getTeam(t, server, planner).Invitations[0].ID

	apitest.RequireStatus(t, server.Send(planner, http.MethodDelete, path, nil), http.StatusNoContent)

	apitest.RequireError(t, sendAcceptInvitation(server, invitedEmail, code), api.ErrorCodeInvalidCode)
}

func TestPlannerCannotRevokeAnotherCompanysInvitation(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	otherPlanner := server.CreateMember(server.CreateCompany(), api.RolePlanner)
	invitation := apitest.DecodeOK[api.Invitation](t, sendInvitation(server, planner, invitedEmail))

	response := server.Send(otherPlanner, http.MethodDelete, "/team/invitations/"+invitation.ID, nil)

	apitest.RequireError(t, response, api.ErrorCodeNotFound)
}

func TestInvitationCodeDoesNotReplaceAnExistingPassword(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	existingUser := server.CreateMember(server.CreateCompany(), api.RoleAuditor)
	code := createInvitation(t, server, planner, existingUser.Email)

	apitest.RequireError(t, sendAcceptInvitation(server, existingUser.Email, code), api.ErrorCodeAlreadyMember)

	apitest.RequireStatus(t, sendSignIn(server, existingUser.Email, apitest.Password), http.StatusOK)
	require.Len(t, getTeam(t, server, planner).Invitations, 1)
}

func TestMemberCannotBeInvited(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	apitest.RequireError(t, sendInvitation(server, planner, strings.ToUpper(planner.Email)), api.ErrorCodeAlreadyMember)
}

func TestInvitationRequiresOneBareAddress(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	for _, email := range []string{"no-domain", "Name <a@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		apitest.RequireError(t, sendInvitation(server, planner, email), api.ErrorCodeInvalidRequest)
	}
}

func TestInvitedUserJoinsByCompanyCodeWithTheInvitedRole(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	otherPlanner := server.CreateMember(server.CreateCompany(), api.RolePlanner)
	createInvitation(t, server, planner, otherPlanner.Email)

	response := sendAddCompany(server, otherPlanner, " "+strings.ToLower(getCompanyCode(t, server, planner))+" ")

	require.Equal(t, api.RoleAuditor, apitest.DecodeOK[api.Company](t, response).Role)
	actual := map[string]api.Role{}
	for _, company := range apitest.DecodeOK[api.User](t, sendGetUser(server, otherPlanner)).Companies {
		actual[company.ID] = company.Role
	}
	require.Equal(t, map[string]api.Role{planner.CompanyID: api.RoleAuditor, otherPlanner.CompanyID: api.RolePlanner}, actual)
}

func TestMemberAddsTheOwnCompanyAgain(t *testing.T) {
	server, planner := newServerWithPlanner(t)

	company := apitest.DecodeOK[api.Company](t, sendAddCompany(server, planner, getCompanyCode(t, server, planner)))

	require.Equal(t, api.RolePlanner, company.Role)
}

func TestCompanyCodeWithoutAnInvitationFailsLikeAnUnknownCode(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	outsider := server.CreateMember(server.CreateCompany(), api.RolePlanner)
	expected := apitest.RequireError(t, sendAddCompany(server, outsider, "UNKNOWN"), api.ErrorCodeUnknownCompany)

	for _, code := range []string{getCompanyCode(t, server, planner), "nul\x00"} {
		actual := apitest.RequireError(t, sendAddCompany(server, outsider, code), api.ErrorCodeUnknownCompany)
		actual.RequestID = expected.RequestID
		require.Equal(t, expected, actual)
	}
}

func TestExpiredInvitationDoesNotAdmitByCompanyCode(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	outsider := server.CreateMember(server.CreateCompany(), api.RoleAuditor)
	createInvitation(t, server, planner, outsider.Email)
	code := getCompanyCode(t, server, planner)

	server.AdvanceClock(accounts.InvitationLifetime + time.Second)

	apitest.RequireError(t, sendAddCompany(server, server.StartSession(outsider), code), api.ErrorCodeUnknownCompany)
}

func TestRemovedMemberRejoinsOnlyWithANewInvitation(t *testing.T) {
	server, planner := newServerWithPlanner(t)
	auditor := server.CreateMember(planner.CompanyID, api.RoleAuditor)
	apitest.RequireStatus(t, sendRemoveMember(server, planner, auditor), http.StatusNoContent)
	auditor = server.StartSession(auditor)
	code := getCompanyCode(t, server, planner)
	apitest.RequireError(t, sendAddCompany(server, auditor, code), api.ErrorCodeUnknownCompany)

	createInvitation(t, server, planner, auditor.Email)

	apitest.RequireStatus(t, sendAddCompany(server, auditor, code), http.StatusOK)
	require.Len(t, getTeam(t, server, planner).Members, 2)
}
