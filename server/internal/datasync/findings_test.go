package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

func TestTheNewestRevisionIsShownWhateverTheArrivalOrder(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.lead.apply(finding, revise(finding, object{"revisionId": newID(), "severity": "major", "updatedAt": minutesAgo(5)}))

	f.second.apply(revise(finding, object{"revisionId": newID(), "severity": "observation", "updatedAt": minutesAgo(10)}))

	stored := f.lead.pullAll().Findings[0]
	require.Equal(t, api.SeverityMajor, stored.Severity)
	require.Len(t, stored.Revisions, 3)
}

func TestAnAutosaveReplacesItsOwnRevision(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.lead.apply(finding)

	stored := f.lead.apply(revise(finding, object{"description": "Label missing on drum 4"})).Findings[0]

	require.Equal(t, "Label missing on drum 4", stored.Description)
	require.Len(t, stored.Revisions, 1)
}

func TestALateAutosaveLeavesTheNewerFindingTextShown(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	late := f.finding(object{"description": "Label", "updatedAt": minutesAgo(5)})
	f.lead.push(late)
	f.planner.apply(f.reopen())
	f.lead.apply(revise(late, object{"description": "Label missing", "updatedAt": minutesAgo(1)}))

	f.planner.apply(f.applyLate(late))

	stored := f.lead.pullAll().Findings[0]
	require.Equal(t, []string{"Label", "Label missing"}, []string{stored.Revisions[0].Description, stored.Description})
}

func TestALateAutosaveLeavesTheNewerEvidenceTextShown(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	late := f.textEvidence(object{"caption": "Drum", "updatedAt": minutesAgo(5)})
	f.lead.push(late)
	f.planner.apply(f.reopen())
	f.lead.apply(revise(late, object{"caption": "Drum 4", "updatedAt": minutesAgo(1)}))

	f.planner.apply(f.applyLate(late))

	stored := f.lead.pullAll().Evidence[0]
	require.Equal(t, []string{"Drum", "Drum 4"}, []string{stored.Revisions[0].Caption, stored.Caption})
}

func TestARevisionOfADeletedFindingIsStoredAndLeavesItDeleted(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.lead.apply(finding, newDelete("finding", finding.getEntityID(), f.auditID))

	stored := f.second.apply(revise(finding, object{"revisionId": newID()})).Findings[0]

	require.True(t, stored.Deleted)
	require.Len(t, stored.Revisions, 2)
}

// addRevisions pushes record and further revisions of it, revisionCount in all.
func (f *fixture) addRevisions(record object, revisionCount int) {
	f.t.Helper()
	changes := []any{record}
	for len(changes) < revisionCount {
		changes = append(changes, revise(record, object{"revisionId": newID()}))
	}
	f.lead.apply(changes...)
}

func TestARevisionPastTheLimitIsRejected(t *testing.T) {
	f := newFixture(t)

	for _, record := range []object{f.finding(nil), f.textEvidence(nil)} {
		f.addRevisions(record, 200)
		f.lead.requireRejected(api.RejectionReasonInvalidChange, revise(record, object{"revisionId": newID()}))
	}
}

func TestTheLastAllowedRevisionCanStillBeAutosaved(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.addRevisions(finding, 200)

	stored := f.lead.apply(revise(finding, object{"severity": "major", "updatedAt": minutesAgo(1)})).Findings[0]

	require.Equal(t, api.SeverityMajor, stored.Severity)
}

func TestTheEvidenceOfADeletedFindingStays(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.lead.apply(finding, newDelete("finding", finding.getEntityID(), f.auditID))

	f.second.apply(f.photo(object{"findingId": finding.getEntityID()}))

	require.False(t, f.lead.pullAll().Evidence[0].Deleted)
}

func TestAFindingNeedsNoQuestion(t *testing.T) {
	f := newFixture(t)

	f.lead.apply(f.finding(object{"questionId": nil}))

	require.Nil(t, f.second.pullAll().Findings[0].QuestionID)
}

func TestAnAnnotatedCopyRefersToItsOriginal(t *testing.T) {
	f := newFixture(t)
	original := f.photo(nil)

	records := f.lead.apply(original, f.photo(object{"annotatedOf": original.getEntityID()}))

	require.Equal(t, original.getEntityID(), *records.Evidence[1].AnnotatedOf)
}

func (f *fixture) setRemoteKey(evidenceID string) {
	f.t.Helper()
	require.NoError(f.t, f.server.Store.WriteCompany(f.t.Context(), f.lead.CompanyID, func(tx *store.CompanyTx) error {
		return auditstore.SetRemoteKey(tx, evidenceID, "stored")
	}))
}

func TestARemoteKeyReachesOtherDevices(t *testing.T) {
	f := newFixture(t)
	photo := f.photo(nil)
	f.lead.apply(photo)
	f.second.pullChanges()

	f.setRemoteKey(photo.getEntityID())

	require.Equal(t, new("stored"), f.second.pullChanges().Evidence[0].RemoteKey)
}

func TestACaptionEditKeepsTheRemoteKey(t *testing.T) {
	f := newFixture(t)
	photo := f.photo(nil)
	f.lead.apply(photo)
	f.setRemoteKey(photo.getEntityID())

	stored := f.lead.apply(revise(photo, object{"revisionId": newID(), "caption": "Gauge 4"})).Evidence[0]

	require.Equal(t, []any{"Gauge 4", new("stored")}, []any{stored.Caption, stored.RemoteKey})
}
