package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

func TestEditsToDifferentFieldsBothApply(t *testing.T) {
	f := newFixture(t)

	f.lead.apply(f.editAudit("scope", "", "Warehouse"))
	f.planner.apply(f.editAudit("title", "Annual audit", "Surveillance audit"))

	record := f.readAudit()
	require.Equal(t, []string{"Warehouse", "Surveillance audit"}, []string{record.Scope, record.Title})
}

func TestAnEditOverAnUnseenValueIsRejectedWithTheCurrentAudit(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.editAudit("conclusion", "", "Conforms"))

	records := f.second.requireRejected(api.RejectionReasonEditedElsewhere, f.editAudit("conclusion", "", "Does not conform"))

	require.Equal(t, "Conforms", records.Audits[0].Conclusion)
}

func TestTwoEditsToTheSameValueDoNotConflict(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.editAudit("conclusion", "", "Conforms"))

	require.Nil(t, f.second.push(f.editAudit("conclusion", "", "Conforms")).Results[0].Reason)
}

func TestAClearedAuditFieldStaysCleared(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.editAudit("scope", "", "Warehouse"))

	f.lead.apply(f.editAudit("scope", "Warehouse", ""))

	require.Empty(t, f.readAudit().Scope)
}

func TestAnAuditWithWorkCannotBeCancelled(t *testing.T) {
	f := newFixture(t)
	answered, withFinding, withPhoto, signed := f.scheduleAnother(nil), f.scheduleAnother(nil), f.scheduleAnother(nil), f.scheduleAnother(nil)
	f.lead.apply(answered.answer(0, nil), withFinding.finding(nil), withPhoto.photo(nil), signed.signature(nil))

	for _, withWork := range []*fixture{answered, withFinding, withPhoto, signed} {
		f.planner.requireRejected(api.RejectionReasonAuditHasWork, newDelete("audit", withWork.auditID, withWork.auditID))
	}
}

func TestWorkOnACancelledAuditIsRejected(t *testing.T) {
	f := newFixture(t)
	f.planner.apply(f.start(), newDelete("audit", f.auditID, f.auditID))

	records := f.lead.requireRejected(api.RejectionReasonAuditCancelled, f.answer(0, nil))

	require.True(t, records.Audits[0].Deleted)
}

func TestOnlyANewlyAssignedAuditorGetsMail(t *testing.T) {
	f := newFixture(t)
	require.EqualValues(t, 2, f.countMail("audit_assigned", f.auditID))

	f.planner.apply(f.editAudit("auditorIds", f.getAuditorIDs(), []string{f.lead.UserID, f.outsider.UserID, f.planner.UserID}))

	require.EqualValues(t, 3, f.countMail("audit_assigned", f.auditID))
}

func TestANewAuditLinksToTheLastClosedOneOfItsSite(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()

	next := f.scheduleAnother(object{"site": " north PLANT "})
	elsewhere := f.scheduleAnother(object{"site": "South plant"})

	require.Equal(t, &f.auditID, next.readAudit().PreviousAuditID)
	require.Nil(t, elsewhere.readAudit().PreviousAuditID)
}

func TestCloseLinksTheOpenAudits(t *testing.T) {
	f := newFixture(t)
	next := f.scheduleAnother(nil)

	f.completeAndClose()

	require.Equal(t, &f.auditID, next.readAudit().PreviousAuditID)
}

func TestReopeningUnlinksTheOpenAudits(t *testing.T) {
	f := newFixture(t)
	next := f.scheduleAnother(nil)
	f.completeAndClose()

	f.planner.apply(f.reopen())

	require.Nil(t, next.readAudit().PreviousAuditID)
}

func TestAClosedAuditKeepsItsPreviousAudit(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	next := f.scheduleAnother(nil)
	next.completeAndClose()

	f.planner.apply(f.reopen())

	require.Equal(t, &f.auditID, next.readAudit().PreviousAuditID)
}

func TestAnAuditCreatedAndClosedInOnePushHasItsPreviousAudit(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	next := *f
	next.auditID = newID()
	changes := append([]any{f.createAudit(next.auditID, nil)}, next.answerAll()...)

	f.planner.apply(append(changes, next.signature(nil), next.close(f.computeHash()))...)

	require.Equal(t, &f.auditID, next.readAudit().PreviousAuditID)
}
