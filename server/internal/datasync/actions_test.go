package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

// addAction raises a finding with an action that the outsider owns.
func (f *fixture) addAction(fields object) object {
	f.t.Helper()
	finding := f.finding(nil)
	action := f.createAction(finding.getEntityID(), fields)
	f.lead.apply(finding, action)
	return action
}

func TestAnActionRecordsWhoCompletedAndWhoVerifiedIt(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(nil)

	f.outsider.apply(editAction(action, "status", "open", "done"))
	verified := f.lead.apply(editAction(action, "status", "done", "verified")).Actions[0]

	require.Equal(t, []*string{&f.outsider.UserID, &f.lead.UserID}, []*string{verified.DoneBy, verified.VerifiedBy})
}

func TestReopeningAnActionClearsItsCompletion(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(object{"status": "verified"})

	f.lead.apply(editAction(action, "status", "verified", "open"))

	stored := f.lead.pullAll().Actions[0]
	require.Equal(t, make([]*string, 4), []*string{stored.DoneBy, stored.DoneAt, stored.VerifiedBy, stored.VerifiedAt})
}

func TestAVerifiedActionAndItsEvidenceAreReadOnly(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(object{"status": "done"})
	photo := f.photo(object{"actionId": action.getEntityID()})
	f.lead.apply(photo, editAction(action, "status", "done", "verified"))

	for _, change := range []object{
		editAction(action, "rootCause", "", "No training"),
		f.photo(object{"actionId": action.getEntityID()}),
		newDelete("evidence", photo.getEntityID(), f.auditID),
	} {
		f.outsider.requireRejected(api.RejectionReasonActionVerified, change)
	}
}

func TestAReopenedActionIsEditableAgain(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(object{"status": "verified"})
	f.lead.apply(editAction(action, "status", "verified", "open"))

	records := f.outsider.apply(editAction(action, "rootCause", "", "No training"))

	require.Equal(t, "No training", records.Actions[0].RootCause)
}

func TestAnActionKeepsTheTimeOfItsEdit(t *testing.T) {
	f := newFixture(t)
	editedAt := minutesAgo(3)

	f.lead.apply(revise(editAction(f.addAction(nil), "rootCause", "", "No training"), object{"updatedAt": editedAt}))

	require.Equal(t, editedAt, f.lead.pullAll().Actions[0].UpdatedAt)
}

func TestActionsAndTheirEvidenceStayEditableAfterCloseAndOutsideTheHash(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(nil)
	f.completeAndClose()
	photo := f.photo(object{"actionId": action.getEntityID()})

	f.outsider.apply(editAction(action, "rootCause", "", "No training"), photo, f.photo(object{"actionId": action.getEntityID()}),
		newDelete("evidence", photo.getEntityID(), f.auditID))

	require.Equal(t, *f.readAudit().ContentHash, f.computeHash())
}

func TestAnActionEditOverAnUnseenValueIsRejected(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(nil)
	f.lead.apply(editAction(action, "rootCause", "", "No training"))

	f.outsider.requireRejected(api.RejectionReasonEditedElsewhere, editAction(action, "rootCause", "", "No labels in stock"))
}

func TestAnOwnerMayOnlyWorkOnTheirOwnAction(t *testing.T) {
	f := newFixture(t)
	own, colleagues := f.addAction(nil), f.addAction(object{"ownerId": f.second.UserID})

	for _, change := range []object{
		editAction(own, "status", "open", "verified"),
		newDelete("action", own.getEntityID(), f.auditID),
		f.createAction(own["payload"].(object)["findingId"].(string), nil),
		editAction(colleagues, "rootCause", "", "No training"),
		f.photo(object{"actionId": colleagues.getEntityID()}),
	} {
		f.outsider.requireRejected(api.RejectionReasonForbidden, change)
	}
}

func TestAnAuditorOfTheNextAuditVerifiesAnAction(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(object{"ownerId": f.second.UserID, "status": "done"})
	f.completeAndClose()
	f.scheduleAnother(object{"auditorIds": []string{f.outsider.UserID}})

	records := f.outsider.apply(editAction(action, "status", "done", "verified"))

	require.Equal(t, api.ActionStatusVerified, records.Actions[0].Status)
}

func TestADeletedActionNeverReturns(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(nil)
	f.lead.apply(newDelete("action", action.getEntityID(), f.auditID))

	records := f.second.requireRejected(api.RejectionReasonNotFound, editAction(action, "rootCause", "", "No training"))

	require.True(t, records.Actions[0].Deleted)
}

func TestOnlyANewOwnerGetsMail(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(object{"ownerId": "", "ownerName": "Stores Manager", "ownerEmail": "stores@example.com"})

	f.lead.apply(editAction(action, "rootCause", "", "No training"), editAction(action, "ownerId", "", f.second.UserID))

	require.EqualValues(t, 2, f.countMail("action_assigned", action.getEntityID()))
}

func TestReassignmentsInOnePushRecordOneMail(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(object{"ownerId": f.lead.UserID})

	f.lead.apply(editAction(action, "ownerId", f.lead.UserID, f.outsider.UserID), editAction(action, "ownerId", f.outsider.UserID, f.second.UserID))

	require.EqualValues(t, 1, f.countMail("action_assigned", action.getEntityID()))
}
