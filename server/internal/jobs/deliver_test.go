package jobs_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/jobs"
)

func TestMailedInvitationCodeCreatesTheAccount(t *testing.T) {
	f := newFixture(t)
	f.inviteMember(invitedEmail, api.LanguageEs)

	message := f.deliverOne()

	require.Equal(t, "Invitación a Test Company en Clausemark", message.Subject)
	response := f.Send(apitest.Member{}, http.MethodPost, "/auth/accept-invitation", jsonObject{
		"email": message.To, "code": extractCode(t, message), "displayName": "Auditor", "password": apitest.Password, "language": "es",
	})
	apitest.RequireStatus(t, response, http.StatusOK)
}

func TestExistingUserGetsTheCompanyCodeInTheOwnLanguage(t *testing.T) {
	f := newFixture(t)
	f.inviteMember(f.CreateMember(f.CreateCompany(), api.RoleAuditor).Email, api.LanguageEs)

	message := f.deliverOne()

	require.Contains(t, message.Body, "Company code: "+strings.ToUpper(f.planner.CompanyID))
	require.NotRegexp(t, codePattern, message.Body)
}

func TestRevokedInvitationIsNotMailed(t *testing.T) {
	f := newFixture(t)
	invitation := f.inviteMember(invitedEmail, api.LanguageEn)

	apitest.RequireStatus(t, f.Send(f.planner, http.MethodDelete, "/team/invitations/"+invitation.ID, nil), http.StatusNoContent)

	require.Empty(t, f.deliverPending())
}

func TestResetForAnUnknownAccountIsNotMailed(t *testing.T) {
	f := newFixture(t)

	f.requestReset("unknown@example.com")

	require.Empty(t, f.deliverPending())
}

func TestResetCodeDelayedPastItsLifetimeStillWorks(t *testing.T) {
	f := newFixture(t)
	f.requestReset(f.planner.Email)
	f.AdvanceClock(2 * accounts.PasswordResetLifetime)
	require.NoError(t, jobs.PruneExpiredRows(t.Context(), f.Store))

	body := jsonObject{"email": f.planner.Email, "code": extractCode(t, f.deliverOne()), "password": "a different password"}

	apitest.RequireStatus(t, f.Send(apitest.Member{}, http.MethodPost, "/auth/reset-password", body), http.StatusNoContent)
}

func TestRepeatedDeliverySendsOnce(t *testing.T) {
	f := newFixture(t)
	f.inviteMember(invitedEmail, api.LanguageEn)
	outboxID := f.listPendingIDs()[0]

	require.NoError(t, f.mailer.Deliver(t.Context(), outboxID))
	require.NoError(t, f.mailer.Deliver(t.Context(), outboxID))

	require.Len(t, f.smtp.GetMessages(), 1)
}

func TestRefusedRecipientIsAbandonedAfterThreeDays(t *testing.T) {
	f := newFixture(t)
	f.smtp.RefusalStatus.Store(550)
	f.inviteMember(invitedEmail, api.LanguageEn)
	require.Error(t, f.mailer.Deliver(t.Context(), f.listPendingIDs()[0]))

	f.AdvanceClock(73 * time.Hour)

	require.Empty(t, f.deliverPending())
}

func TestTemporaryFailureIsNeverAbandoned(t *testing.T) {
	f := newFixture(t)
	f.smtp.RefusalStatus.Store(451)
	f.inviteMember(invitedEmail, api.LanguageEn)

	f.AdvanceClock(365 * 24 * time.Hour)

	require.Error(t, f.mailer.Deliver(t.Context(), f.listPendingIDs()[0]))
	require.Len(t, f.listPendingIDs(), 1)
}

func TestPruningDeletesRowsOnlyAfterTheyExpire(t *testing.T) {
	f := newFixture(t)
	f.inviteMember(invitedEmail, api.LanguageEn)
	f.requestReset(f.planner.Email)
	f.deliverPending()
	tables := []string{"sessions", "invitations", "password_resets", "rate_limits", "outbox"}

	require.NoError(t, jobs.PruneExpiredRows(t.Context(), f.Store))
	for _, table := range tables {
		require.Positive(t, f.countRows(table), table)
	}

	f.AdvanceClock(auth.SessionLifetime + time.Minute)
	require.NoError(t, jobs.PruneExpiredRows(t.Context(), f.Store))
	for _, table := range tables {
		require.Zero(t, f.countRows(table), table)
	}
}
