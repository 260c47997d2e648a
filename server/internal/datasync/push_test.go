package datasync_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/store/auditstore"
)

func TestEveryEntityReachesASecondDeviceAsThePushReturnedIt(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.second.apply(f.answer(0, object{"note": "교정 🧯"}))

	pushed := f.lead.apply(append(f.answerAll(),
		finding, f.photo(object{"findingId": finding.getEntityID()}), f.textEvidence(nil),
		f.signature(nil), f.createAction(finding.getEntityID(), object{"status": "verified"}))...)

	pulled := f.second.pullAll()
	require.ElementsMatch(t, pushed.Audits, pulled.Audits)
	require.ElementsMatch(t, pushed.Answers, pulled.Answers)
	require.ElementsMatch(t, pushed.Findings, pulled.Findings)
	require.ElementsMatch(t, pushed.Evidence, pulled.Evidence)
	require.ElementsMatch(t, pushed.Signatures, pulled.Signatures)
	require.ElementsMatch(t, pushed.Snapshots, pulled.Snapshots)
	require.ElementsMatch(t, pushed.Actions, pulled.Actions)
	require.Equal(t, []int{4, 1, 1, 1, 3, 1, 2, 1, 1, 1}, []int{
		len(pulled.Members), len(pulled.Systems), len(pulled.Templates), len(pulled.Audits), len(pulled.Answers),
		len(pulled.Findings), len(pulled.Evidence), len(pulled.Signatures), len(pulled.Snapshots), len(pulled.Actions),
	})
}

func TestARepeatedPushWritesNothing(t *testing.T) {
	f := newFixture(t)
	changes := []any{f.answer(0, nil), f.finding(nil), f.photo(nil)}
	f.lead.push(changes...)
	cursor := f.second.pullChanges().Cursor

	f.lead.push(changes...)

	require.Equal(t, cursor, f.second.pullChanges().Cursor)
}

func TestARepeatedPushReplacesALostResponse(t *testing.T) {
	f := newFixture(t)
	changes := []any{f.answer(0, nil), f.finding(nil), f.photo(nil)}
	first := f.lead.push(changes...)

	repeated := f.lead.push(changes...)

	require.Equal(t, first.Results, repeated.Results)
	require.Equal(t, first.Records.Findings, repeated.Records.Findings)
	require.Equal(t, first.Records.Audits, repeated.Records.Audits)
}

func TestAnIDRepeatedWithinOnePushAppliesOnce(t *testing.T) {
	f := newFixture(t)
	change := f.answer(0, nil)

	f.lead.apply(change, change)

	require.Equal(t, 1, f.readAnswer(0).Rev)
}

func TestARepeatedRejectionKeepsItsStoredResult(t *testing.T) {
	f := newFixture(t)
	change := f.answer(0, nil)
	f.outsider.requireRejected(api.RejectionReasonNotAssigned, change)
	f.planner.apply(f.assignOnly(f.outsider))

	f.outsider.requireRejected(api.RejectionReasonNotAssigned, change)
}

func TestAnotherUsersChangeIDIsNotAcknowledged(t *testing.T) {
	f := newFixture(t)
	change := f.answer(0, nil)
	f.lead.apply(change)

	f.second.requireRejected(api.RejectionReasonInvalidChange, f.answer(1, nil).with(object{"id": change.getID()}))
}

func TestAnInvalidChangeDoesNotStopTheOthers(t *testing.T) {
	f := newFixture(t)

	response := f.lead.push(f.answer(0, nil), f.answer(1, object{"note": "a\x00b"}), f.answer(2, nil))

	require.Equal(t, api.ChangeResultStatusRejected, response.Results[1].Status)
	require.Equal(t, []int{1, 0, 1}, []int{f.readAnswer(0).Rev, f.readAnswer(1).Rev, f.readAnswer(2).Rev})
}

func TestTheChangeLogKeepsARejectedPayload(t *testing.T) {
	f := newFixture(t)
	change := f.answer(0, object{"note": "a\x00b"})

	f.lead.push(change)

	var entry auditstore.LogEntry
	require.NoError(t, f.server.Store.DB.Table("change_log").Where("id = ?", change.getID()).Take(&entry).Error)
	require.Contains(t, string(entry.Payload), `"a\u0000b"`)
	require.Equal(t, f.lead.UserID, entry.AuthorID)
}

func TestInvalidUnicodeIsReplaced(t *testing.T) {
	f := newFixture(t)
	changeJSON, err := json.Marshal(f.answer(0, object{"note": "NOTE"}))
	require.NoError(t, err)

	f.lead.apply(json.RawMessage(strings.Replace(string(changeJSON), "NOTE", "a\xffb\\ud800c", 1)))

	require.Equal(t, "a\uFFFDb\uFFFDc", f.readAnswer(0).Note)
}

func TestAPropertyInAnotherLetterCaseIsIgnored(t *testing.T) {
	f := newFixture(t)

	f.lead.apply(f.answer(0, object{"questionid": "not an id", "NOTE": strings.Repeat("x", 20000)}))

	require.Empty(t, f.readAnswer(0).Note)
}

func TestAuthorshipComesFromTheToken(t *testing.T) {
	f := newFixture(t)

	f.lead.apply(f.answer(0, object{"updatedBy": f.second.UserID}))

	require.Equal(t, f.lead.UserID, *f.readAnswer(0).UpdatedBy)
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	f := newFixture(t)
	note := strings.Repeat("🧯", 10000)

	f.lead.apply(f.answer(0, object{"note": note}))

	require.Equal(t, note, f.readAnswer(0).Note)
}

func TestAnEmptyPushSucceeds(t *testing.T) {
	f := newFixture(t)

	require.Empty(t, f.lead.push([]any{}...).Results)
}

func TestStartCreatesMoreValuesThanOneStatementCanBind(t *testing.T) {
	t.Parallel()
	f := newCompany(t, apitest.NewServer(t), 5000)

	require.Len(t, f.lead.apply(f.start()).Answers, 5000)
}

func TestAMalformedPushIsRefused(t *testing.T) {
	f := newFixture(t)
	for name, body := range map[string]any{
		"no clientId":      object{"changes": []any{}},
		"invalid clientId": object{"clientId": "tablet", "changes": []any{}},
		"no changes":       object{"clientId": newID()},
		"too many changes": object{"clientId": newID(), "changes": make([]any, 1001)},
		"not an object":    []any{},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, f.server.Send(f.lead.Member, http.MethodPost, "/sync/changes", body), api.ErrorCodeInvalidRequest)
		})
	}
}

func TestARotatedEpochRefusesPushAndPull(t *testing.T) {
	f := newFixture(t)
	oldEpoch := f.lead.pullAll().Epoch
	_, err := auditstore.RotateEpochs(f.server.Store.DB)
	require.NoError(t, err)

	for _, request := range []*http.Request{
		f.lead.newPushRequest(f.start()),
		f.server.NewJSONRequest(f.lead.Member, http.MethodGet, "/sync", nil),
	} {
		request.Header.Set("X-Sync-Epoch", oldEpoch)
		apitest.RequireError(t, f.server.Serve(request), api.ErrorCodeEpochChanged)
	}
	require.Equal(t, api.AuditStatusPlanned, f.readAudit().Status)
}

func TestTheCurrentEpochIsAccepted(t *testing.T) {
	f := newFixture(t)
	request := f.lead.newPushRequest(f.start())
	request.Header.Set("X-Sync-Epoch", f.lead.pullAll().Epoch)

	apitest.RequireStatus(t, f.server.Serve(request), http.StatusOK)
}
