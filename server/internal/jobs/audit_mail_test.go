package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/jobs"
	"clausemark/server/internal/mail"
)

const ownerEmail = "owner@example.com"

func (f *fixture) setClock(timestamp string) {
	f.t.Helper()
	instant, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(f.t, err)
	f.AdvanceClock(instant.Sub(f.Store.Now()))
	f.planner = f.StartSession(f.planner)
}

func (f *fixture) deliverReminders() []mail.Message {
	f.t.Helper()
	require.NoError(f.t, jobs.RecordReminders(f.t.Context(), f.Store))
	return f.deliverPending()
}

func (f *fixture) assignAuditor() (auditID string, auditor apitest.Member) {
	f.t.Helper()
	auditor = f.CreateMember(f.planner.CompanyID, api.RoleAuditor)
	return f.CreateAudit(f.planner, jsonObject{"auditorIds": []string{auditor.UserID}}), auditor
}

func (f *fixture) removeMember(member apitest.Member) {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.Send(f.planner, http.MethodDelete, "/team/members/"+member.UserID, nil), http.StatusNoContent)
}

// createAction creates an action that is due on 2100-02-01 and returns its payload.
func (f *fixture) createAction(fields jsonObject) jsonObject {
	f.t.Helper()
	auditID := f.CreateAudit(f.planner, nil)
	findingID := f.Upsert(f.planner, "finding", jsonObject{
		"auditId": auditID, "questionId": nil, "revisionId": uuid.NewString(),
		"description": "Gauge not calibrated", "severity": "minor", "updatedAt": f.GetTimestamp(),
	})
	fields["dueDate"] = "2100-02-01"
	payload := jsonObject{"auditId": auditID, "findingId": findingID, "fields": fields, "updatedAt": f.GetTimestamp()}
	f.Upsert(f.planner, "action", payload)
	return payload
}

func (f *fixture) createExternalAction() jsonObject {
	f.t.Helper()
	return f.createAction(jsonObject{"ownerName": "Shift Supervisor", "ownerEmail": ownerEmail})
}

func TestAssignedAuditorGetsMailInTheOwnLanguage(t *testing.T) {
	f := newFixture(t)
	_, auditor := f.assignAuditor()
	apitest.RequireStatus(t, f.Send(auditor, http.MethodPatch, "/me", jsonObject{"language": "es"}), http.StatusOK)

	message := f.deliverOne()

	require.Equal(t, auditor.Email, message.To)
	require.Equal(t, "Auditoría asignada: Line 2 audit", message.Subject)
	require.Contains(t, message.Body, "Centro: North plant\nFechas: 2100-01-01 a 2100-01-02\n")
}

func TestRemovedAuditorGetsNoMail(t *testing.T) {
	f := newFixture(t)
	_, auditor := f.assignAuditor()

	f.removeMember(auditor)

	require.Empty(t, f.deliverPending())
}

func TestUnassignedAuditorGetsNoMail(t *testing.T) {
	f := newFixture(t)
	auditID, auditor := f.assignAuditor()

	f.Upsert(f.planner, "audit", jsonObject{
		"id": auditID, "base": jsonObject{"auditorIds": []string{auditor.UserID}}, "fields": jsonObject{"auditorIds": []string{f.planner.UserID}},
	})

	require.Empty(t, f.deliverPending())
}

func TestCancelledAuditSendsNoMail(t *testing.T) {
	f := newFixture(t)
	auditID, _ := f.assignAuditor()
	f.setClock("2099-12-31T12:00:00Z")

	f.PushChange(f.planner, "delete", "audit", auditID, jsonObject{"auditId": auditID})

	require.Empty(t, f.deliverReminders())
}

func TestAuditReminderIsSentOnceTwoDaysAhead(t *testing.T) {
	f := newFixture(t)
	f.CreateAudit(f.planner, nil)
	f.setClock("2099-12-30T11:00:00Z")
	require.Empty(t, f.deliverReminders())

	f.setClock("2099-12-30T12:00:00Z")
	messages := f.deliverReminders()

	require.Len(t, messages, 1)
	require.Equal(t, "Audit starting soon: Line 2 audit", messages[0].Subject)
	require.Empty(t, f.deliverReminders())
}

func TestRescheduledAuditIsRemindedAgain(t *testing.T) {
	f := newFixture(t)
	auditID := f.CreateAudit(f.planner, nil)
	f.setClock("2099-12-31T12:00:00Z")
	require.Len(t, f.deliverReminders(), 1)

	f.Upsert(f.planner, "audit", jsonObject{"id": auditID, "base": jsonObject{"startDate": "2100-01-01"}, "fields": jsonObject{"startDate": "2100-01-02"}})

	require.Len(t, f.deliverReminders(), 1)
}

func TestOwnerWithoutAnAccountGetsTheAction(t *testing.T) {
	f := newFixture(t)
	f.createExternalAction()

	message := f.deliverOne()

	require.Equal(t, ownerEmail, message.To)
	require.Contains(t, message.Body, "Hello Shift Supervisor,")
	require.Contains(t, message.Body, "Finding: Gauge not calibrated\nDue date: 2100-02-01\n")
}

func TestMemberOwnerGetsTheActionAtTheAccountAddress(t *testing.T) {
	f := newFixture(t)
	owner := f.CreateMember(f.planner.CompanyID, api.RoleAuditor)
	f.createAction(jsonObject{"ownerId": owner.UserID})

	require.Equal(t, owner.Email, f.deliverOne().To)
}

func TestReassignmentBeforeDeliveryMailsTheNewOwnerOnce(t *testing.T) {
	f := newFixture(t)
	payload := f.createExternalAction()
	payload["base"], payload["fields"] = jsonObject{"ownerEmail": ownerEmail}, jsonObject{"ownerEmail": "deputy@example.com"}

	f.Upsert(f.planner, "action", payload)

	require.Equal(t, "deputy@example.com", f.deliverOne().To)
}

func TestEachAuditorOfAnAuditGetsMail(t *testing.T) {
	f := newFixture(t)
	first, second := f.CreateMember(f.planner.CompanyID, api.RoleAuditor), f.CreateMember(f.planner.CompanyID, api.RoleAuditor)

	f.CreateAudit(f.planner, jsonObject{"auditorIds": []string{first.UserID, second.UserID}})

	require.Len(t, f.deliverPending(), 2)
}

// exhaustExternalMailLimit leaves the company with 200 counted mails.
func (f *fixture) exhaustExternalMailLimit() {
	f.t.Helper()
	f.createExternalAction()
	f.deliverOne()
	require.NoError(f.t, f.Store.DB.Exec("UPDATE rate_limits SET attempts = 200").Error)
}

func TestMailToExternalOwnersPastTheLimitWaitsForTheNextHour(t *testing.T) {
	f := newFixture(t)
	f.exhaustExternalMailLimit()
	f.createExternalAction()
	require.ErrorContains(t, f.mailer.Deliver(t.Context(), f.listPendingIDs()[0]), "too many attempts")

	f.AdvanceClock(time.Hour)

	require.Equal(t, ownerEmail, f.deliverOne().To)
}

func TestMailToMemberOwnersIsNotLimited(t *testing.T) {
	f := newFixture(t)
	f.exhaustExternalMailLimit()
	owner := f.CreateMember(f.planner.CompanyID, api.RoleAuditor)

	f.createAction(jsonObject{"ownerId": owner.UserID})

	require.Equal(t, owner.Email, f.deliverOne().To)
}

func TestRemovedOwnerGetsNoMail(t *testing.T) {
	f := newFixture(t)
	owner := f.CreateMember(f.planner.CompanyID, api.RoleAuditor)
	f.createAction(jsonObject{"ownerId": owner.UserID, "ownerEmail": owner.Email})

	f.removeMember(owner)

	require.Empty(t, f.deliverPending())
}

func TestOverdueMailIsSentOnceAfterTheDueDateEndsEverywhere(t *testing.T) {
	f := newFixture(t)
	f.createExternalAction()
	f.deliverPending()
	f.setClock("2100-02-02T11:00:00Z")
	require.Empty(t, f.deliverReminders())

	f.setClock("2100-02-02T12:00:00Z")
	messages := f.deliverReminders()

	require.Len(t, messages, 1)
	require.Equal(t, "Corrective action overdue: Line 2 audit", messages[0].Subject)
	f.setClock("2101-01-01T00:00:00Z")
	require.NoError(t, jobs.PruneExpiredRows(t.Context(), f.Store))
	require.Empty(t, f.deliverReminders())
}

func TestCompletedActionSendsNoMail(t *testing.T) {
	f := newFixture(t)
	payload := f.createExternalAction()
	payload["base"], payload["fields"] = jsonObject{"status": "open"}, jsonObject{"status": "done"}
	f.Upsert(f.planner, "action", payload)

	f.setClock("2100-03-01T00:00:00Z")

	require.Empty(t, f.deliverReminders())
}
