package datasync_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/store/auditstore"
)

func TestCloseStoresTheHashAndTheCloser(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(append(f.answerAll(), f.photo(nil), f.editAudit("conclusion", "", "Conforms"), f.signature(nil))...)
	contentHash := f.computeHash()

	f.lead.apply(f.close(contentHash))

	closed := f.readAudit()
	require.Equal(t, []any{api.AuditStatusClosed, &contentHash, &f.lead.UserID}, []any{closed.Status, closed.ContentHash, closed.ClosedBy})
}

func TestCloseIsRejectedIfAColleagueChangedTheContent(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(append(f.answerAll(), f.signature(nil))...)
	reviewedHash := f.computeHash()
	f.second.apply(f.textEvidence(nil))

	f.lead.requireRejected(api.RejectionReasonContentChanged, f.close(reviewedHash))
}

func TestCloseNeedsEveryAnswer(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, nil), f.signature(nil))

	f.lead.requireRejected(api.RejectionReasonQuestionsToDo, f.close(f.computeHash()))
}

func TestAPlannedAuditCannotBeClosed(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.signature(nil))

	f.lead.requireRejected(api.RejectionReasonQuestionsToDo, f.close(f.computeHash()))
}

func TestCloseNeedsALiveFindingForEachNegative(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.lead.apply(append(f.answerAll(), f.answer(0, object{"result": "negative"}), f.signature(nil),
		finding, newDelete("finding", finding.getEntityID(), f.auditID))...)

	f.lead.requireRejected(api.RejectionReasonFindingMissing, f.close(f.computeHash()))
}

func TestCloseNeedsALiveSignature(t *testing.T) {
	f := newFixture(t)
	signature := f.signature(nil)
	f.lead.apply(append(f.answerAll(), signature, newDelete("signature", signature.getEntityID(), f.auditID))...)

	f.lead.requireRejected(api.RejectionReasonSignatureMissing, f.close(f.computeHash()))
}

func TestCloseFixesTheFindingOrdinals(t *testing.T) {
	f := newFixture(t)
	first, second := f.finding(nil), f.finding(nil)
	f.lead.apply(second, first)

	f.completeAndClose()

	ordinals := map[string]int{}
	for _, finding := range f.lead.pullAll().Findings {
		ordinals[finding.ID] = *finding.Ordinal
	}
	require.Equal(t, map[string]int{first.getEntityID(): 1, second.getEntityID(): 2}, ordinals)
}

func TestASecondStartAndCloseChangeNothing(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	closed := f.readAudit()

	f.second.apply(f.start(), f.close(*closed.ContentHash))

	require.Equal(t, closed, f.readAudit())
}

func TestThePlanOfAClosedAuditCannotChange(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()

	f.planner.requireRejected(api.RejectionReasonAuditClosed, f.editAudit("title", "Annual audit", "Renamed"))
}

func TestContentAfterCloseBecomesLateChanges(t *testing.T) {
	f := newFixture(t)
	finding, photo, signature := f.finding(nil), f.photo(nil), f.signature(nil)
	f.lead.apply(finding, photo, signature)
	f.completeAndClose()
	changes := []object{
		f.answer(0, object{"result": "negative", "baseRev": 1}), f.finding(nil), f.photo(nil), f.signature(nil),
		f.editAudit("conclusion", "", "Conforms"), newDelete("finding", finding.getEntityID(), f.auditID),
		newDelete("evidence", photo.getEntityID(), f.auditID), newDelete("signature", signature.getEntityID(), f.auditID),
	}

	for _, change := range changes {
		records := f.second.requireRejected(api.RejectionReasonAuditClosed, change)

		expectedJSON, err := json.Marshal(change)
		require.NoError(t, err)
		require.JSONEq(t, string(expectedJSON), records.LateChanges[0].ChangeJSON)
	}
	require.Len(t, f.planner.pullAll().LateChanges, len(changes))
	require.Equal(t, *f.readAudit().ContentHash, f.computeHash())
}

func TestReopeningRecordsTheReason(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()

	f.planner.apply(f.reopen())

	require.Equal(t, "Late photos", f.readAudit().Reopenings[0].Reason)
}

func TestReopeningUndoesClose(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()

	f.planner.apply(f.reopen())

	reopened := f.readAudit()
	require.Equal(t, api.AuditStatusCompleted, reopened.Status)
	require.Nil(t, reopened.ContentHash)
}

func TestAReopenedAuditAcceptsContent(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	f.planner.apply(f.reopen())

	require.Len(t, f.lead.apply(f.finding(nil)).Findings, 1)
}

func TestALateChangeOmitsPropertiesOutsideTheContract(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	late := f.finding(object{"unknown": "value"}).with(object{"unknown": "value"})

	records := f.lead.requireRejected(api.RejectionReasonAuditClosed, late)

	require.NotContains(t, records.LateChanges[0].ChangeJSON, "unknown")
}

func TestALateChangeCannotBeAppliedWhileTheAuditIsClosed(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	late := f.finding(nil)
	f.second.push(late)

	f.planner.requireRejected(api.RejectionReasonAuditClosed, f.applyLate(late))

	require.Len(t, f.planner.pullAll().LateChanges, 1)
}

func TestALateChangeAppliesOnceAsItsAuthorWhoWasUnassignedSince(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	late := f.answer(0, object{"note": "Seen late", "baseRev": 1})
	f.second.push(late)

	records := f.planner.apply(f.reopen(), f.assignOnly(f.lead), f.applyLate(late), f.applyLate(late))

	answer := f.readAnswer(0)
	require.Equal(t, []any{"Seen late", &f.second.UserID, 2}, []any{answer.Note, answer.UpdatedBy, answer.Rev})
	require.NotNil(t, records.LateChanges[0].AppliedAt)
}

func TestALateChangeThatNoLongerFitsStaysUnapplied(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	late := f.editAudit("conclusion", "", "Late text")
	f.second.push(late)
	f.planner.apply(f.reopen(), f.editAudit("conclusion", "", "Final text"))

	records := f.planner.requireRejected(api.RejectionReasonEditedElsewhere, f.applyLate(late))

	require.Nil(t, records.LateChanges[0].AppliedAt)
}

func TestALatePhotoKeepsTheFileThatWasUploadedWhileClosed(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	finding := f.finding(nil)
	photo := f.photo(object{"findingId": finding.getEntityID()})
	f.second.push(finding, photo)
	file, err := auditstore.Company{DB: f.server.Store.DB, ID: f.lead.CompanyID}.FindEvidenceFile(photo.getEntityID())
	require.NoError(t, err)
	require.Equal(t, sampleHash, file.File.Sha256)
	f.setRemoteKey(photo.getEntityID())

	records := f.planner.apply(f.reopen(), f.applyLate(finding), f.applyLate(photo))

	require.Equal(t, new("stored"), records.Evidence[0].RemoteKey)
}
