package datasync_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

func decodeSnapshot(t *testing.T, snapshots []api.Snapshot) api.Answer {
	t.Helper()
	require.Len(t, snapshots, 1)
	var answers []api.Answer
	require.NoError(t, json.Unmarshal([]byte(snapshots[0].AnswersJSON), &answers))
	require.Len(t, answers, 1)
	return answers[0]
}

func TestANewerConcurrentAnswerWinsAndKeepsTheOlder(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, object{"note": "older", "updatedAt": minutesAgo(20)}))

	response := f.second.push(f.answer(0, object{"note": "newer", "updatedAt": minutesAgo(10)}))

	require.Equal(t, api.ChangeResultStatusConflict, response.Results[0].Status)
	require.Equal(t, "newer", response.Results[0].Answer.Note)
	require.Equal(t, "older", decodeSnapshot(t, f.lead.pullAll().Snapshots).Note)
}

func TestAnOlderAnswerThatArrivesLastLosesAndIsKept(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, object{"note": "newer", "updatedAt": minutesAgo(10)}))

	response := f.second.push(f.answer(0, object{"note": "older", "updatedAt": minutesAgo(20)}))

	require.Equal(t, api.ChangeResultStatusConflict, response.Results[0].Status)
	require.Equal(t, "newer", response.Results[0].Answer.Note)
	require.Equal(t, "older", decodeSnapshot(t, response.Records.Snapshots).Note)
	require.Equal(t, f.second.UserID, response.Records.Snapshots[0].CreatedBy)
}

func TestARepeatedConflictReturnsTheWinnerAndAddsNoSnapshot(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, object{"updatedAt": minutesAgo(10)}))
	change := f.answer(0, nil)
	first := f.second.push(change)

	require.Equal(t, first.Results, f.second.push(change).Results)
	require.Len(t, f.lead.pullAll().Snapshots, 1)
}

func TestReplacingAColleaguesAnswerThatWasSeenKeepsItWithoutAConflict(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, nil))

	response := f.second.push(f.answer(0, object{"baseRev": 1, "result": "negative"}))

	require.Equal(t, api.ChangeResultStatusApplied, response.Results[0].Status)
	require.Empty(t, response.Records.Snapshots)
	require.Nil(t, f.second.pullAll().Snapshots[0].ReviewedAt)
}

func TestAReviewedReplacementNeedsNoFurtherReview(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, nil))

	f.second.apply(f.answer(0, object{"baseRev": 1, "reviewed": true}))

	require.Equal(t, &f.second.UserID, f.second.pullAll().Snapshots[0].ReviewedBy)
}

func TestAReviewOfAnOutdatedRevDoesNotCount(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, nil), f.answer(0, nil))

	records := f.second.apply(f.answer(0, object{"baseRev": 1, "reviewed": true, "updatedAt": minutesAgo(1)}))

	require.Nil(t, records.Snapshots[0].ReviewedBy)
}

func TestASnapshotKeepsItsFirstReviewer(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, nil))
	snapshot := f.second.apply(f.answer(0, nil)).Snapshots[0]
	review := newRecordUpsert("snapshotReview", object{"id": snapshot.ID, "auditId": f.auditID})

	f.lead.apply(review)
	records := f.second.apply(revise(review, nil))

	require.Equal(t, &f.lead.UserID, records.Snapshots[0].ReviewedBy)
}

func TestAReviewOfASnapshotThatARestoreRemovedIsApplied(t *testing.T) {
	f := newFixture(t)

	response := f.lead.push(newRecordUpsert("snapshotReview", object{"id": newID(), "auditId": f.auditID}))

	require.Equal(t, api.ChangeResultStatusApplied, response.Results[0].Status)
}

func TestSuccessiveOfflineEditsOfOneDeviceDoNotConflict(t *testing.T) {
	f := newFixture(t)

	response := f.lead.push(f.answer(0, object{"note": "a"}), f.answer(0, object{"note": "ab", "updatedAt": minutesAgo(29)}))

	require.Equal(t, api.ChangeResultStatusApplied, response.Results[1].Status)
	require.Empty(t, response.Records.Snapshots)
	require.Equal(t, "ab", f.readAnswer(0).Note)
}

func TestAnAnswerKeepsTheTimeOfTheEditAndNotOfAColleaguesStart(t *testing.T) {
	f := newFixture(t)
	f.second.apply(revise(f.start(), object{"startedAt": minutesAgo(1)}))
	editedAt := minutesAgo(40)

	f.lead.apply(f.answer(0, object{"updatedAt": editedAt}))

	require.Equal(t, editedAt, f.readAnswer(0).UpdatedAt)
}

func TestAFastClockStoresNoTimeInTheFuture(t *testing.T) {
	f := newFixture(t)
	future := object{"updatedAt": minutesAgo(-600)}

	response := f.lead.push(f.answer(0, future), f.finding(future), f.photo(future))

	for _, stored := range []string{
		*response.Records.Audits[0].StartedAt, f.readAnswer(0).UpdatedAt,
		response.Records.Findings[0].Revisions[0].CreatedAt, response.Records.Evidence[0].CreatedAt,
	} {
		require.LessOrEqual(t, stored, response.ServerTime)
	}
}

func TestClearedFieldsStayCleared(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.answer(0, object{"note": "Check again", "flagged": true, "score": 4}))

	f.lead.apply(f.answer(0, object{"baseRev": 1}))

	answer := f.readAnswer(0)
	require.Equal(t, []any{"", false, (*int)(nil)}, []any{answer.Note, answer.Flagged, answer.Score})
}

func TestStatusFollowsTheAnswers(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, api.AuditStatusPlanned, f.readAudit().Status)

	f.lead.apply(f.start())
	require.Equal(t, api.AuditStatusInProgress, f.readAudit().Status)

	require.Equal(t, api.AuditStatusCompleted, f.lead.apply(f.answerAll()...).Audits[0].Status)

	f.lead.apply(f.answer(1, object{"result": "none", "baseRev": 1}))
	require.Equal(t, api.AuditStatusInProgress, f.readAudit().Status)
}
