package datasync_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/store/auditstore"
)

func TestAnAuditorCannotMakeAPlannersChange(t *testing.T) {
	f := newFixture(t)

	for _, change := range []object{
		newSystemChange(newID(), "Safety"), newDelete("system", f.systemID, nil),
		newTemplateChange(f.newVersion()), newDelete("template", f.template.ID, nil),
		f.createAudit(newID(), nil), f.assignOnly(f.lead), f.editAudit("title", "Annual audit", "Renamed"),
		newDelete("audit", f.auditID, f.auditID), f.reopen(), f.applyLate(f.start()),
	} {
		f.lead.requireRejected(api.RejectionReasonForbidden, change)
	}
}

func TestAnUnassignedAuditorWritesNothingAndReceivesNoRecord(t *testing.T) {
	f := newFixture(t)
	finding := f.finding(nil)
	f.lead.apply(finding, f.answer(0, nil))

	for _, change := range []object{
		f.start(), f.answer(0, nil), revise(finding, nil), f.photo(nil), f.signature(nil), f.close(sampleHash),
		f.editAudit("scope", "", "Warehouse"), f.createAction(finding.getEntityID(), nil),
		newDelete("finding", finding.getEntityID(), f.auditID),
	} {
		require.Equal(t, auditstore.NewRecords(), f.outsider.requireRejected(api.RejectionReasonNotAssigned, change))
	}
}

func TestNamingARecordOfAHiddenAuditDoesNotReturnIt(t *testing.T) {
	f := newFixture(t)
	hidden := f.finding(nil)
	f.lead.apply(hidden)
	own := f.scheduleAnother(object{"auditorIds": []string{f.outsider.UserID}})

	records := f.outsider.requireRejected(api.RejectionReasonInvalidChange, own.finding(object{"id": hidden.getEntityID()}))

	require.Empty(t, records.Findings)
}

func TestAnUnassignedAuditorPullsOnlyTheCatalog(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.finding(nil), f.photo(nil))
	f.completeAndClose()
	f.lead.push(f.finding(nil))

	page := f.outsider.pullAll()

	require.Equal(t, []int{4, 1, 1}, []int{len(page.Members), len(page.Systems), len(page.Templates)})
	require.Zero(t, len(page.Audits)+len(page.Answers)+len(page.Findings)+len(page.Evidence)+len(page.Signatures)+len(page.LateChanges))
	require.Equal(t, &[]string{}, page.VisibleAuditIds)
}

func TestAUserOfAnotherCompanyIsRefused(t *testing.T) {
	f := newFixture(t)
	stranger := newCompany(t, f.server, 1).planner
	stranger.CompanyID = f.planner.CompanyID

	apitest.RequireError(t, f.server.Serve(stranger.newPushRequest(f.start())), api.ErrorCodeNotAMember)
	apitest.RequireError(t, f.server.Send(stranger.Member, http.MethodGet, "/sync", nil), api.ErrorCodeNotAMember)
}

func TestAnotherCompanysRecordsCannotBeNamed(t *testing.T) {
	f := newFixture(t)
	other := newCompany(t, f.server, 1)

	records := other.planner.requireRejected(api.RejectionReasonNotFound, f.answer(0, nil))

	require.Equal(t, auditstore.NewRecords(), records)
	other.planner.requireRejected(api.RejectionReasonInvalidChange, other.createAudit(newID(), object{"auditorIds": f.getAuditorIDs()}))
}

func TestTwoCompaniesMayUseTheSameIDs(t *testing.T) {
	f := newFixture(t)
	answer := f.answer(0, object{"note": "ours"})
	f.lead.apply(answer)
	other := newCompany(t, f.server, 1)
	other.template = f.template

	other.planner.apply(newTemplateChange(f.template), other.createAudit(f.auditID, nil),
		revise(answer, object{"note": "theirs"}).with(object{"id": answer.getID()}))

	require.Equal(t, "ours", f.readAnswer(0).Note)
	findItem(t, other.planner.pullAll().Answers, func(answer api.Answer) bool { return answer.Note == "theirs" })
}

func (f *fixture) removeMember(member *device) {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.server.Send(f.planner.Member, http.MethodDelete, "/team/members/"+member.UserID, nil), http.StatusNoContent)
}

func TestARemovedMemberIsRefused(t *testing.T) {
	f := newFixture(t)

	f.removeMember(f.second)

	apitest.RequireError(t, f.server.Serve(f.second.newPushRequest(f.start())), api.ErrorCodeNotAMember)
}

func TestARemovedMemberMayStayAssigned(t *testing.T) {
	f := newFixture(t)
	f.removeMember(f.second)

	records := f.planner.apply(f.editAudit("title", "Annual audit", "Renamed"))

	require.Contains(t, records.Audits[0].AuditorIds, f.second.UserID)
}

func TestGainingAccessDeliversTheRowsBehindTheCursor(t *testing.T) {
	for name, grantAccess := range map[string]func(f *fixture, findingID string){
		"assignment": func(f *fixture, _ string) { f.planner.apply(f.reopen(), f.assignOnly(f.outsider)) },
		"an action":  func(f *fixture, findingID string) { f.lead.apply(f.createAction(findingID, nil)) },
		"a new next audit": func(f *fixture, _ string) {
			f.scheduleAnother(object{"auditorIds": []string{f.outsider.UserID}})
		},
		"assignment to the next audit": func(f *fixture, _ string) {
			next := f.scheduleAnother(nil)
			f.outsider.pullChanges()
			f.planner.apply(next.assignOnly(f.outsider))
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			finding := f.finding(nil)
			f.lead.apply(finding, f.photo(nil))
			f.completeAndClose()
			f.outsider.pullChanges()

			grantAccess(f, finding.getEntityID())

			page := f.outsider.pullChanges()
			require.Equal(t, []int{3, 1, 1, 1}, []int{len(page.Answers), len(page.Findings), len(page.Evidence), len(page.Signatures)})
			findItem(t, page.Audits, func(record api.Audit) bool { return record.ID == f.auditID })
		})
	}
}

func TestUnassignmentRemovesTheAuditFromTheVisibleIDs(t *testing.T) {
	f := newFixture(t)
	before := f.second.pullAll()

	f.planner.apply(f.assignOnly(f.lead))

	after := f.second.pullPage(url.Values{"since": {before.Cursor}, "visibilityHash": {*before.VisibilityHash}})
	require.Equal(t, &[]string{f.auditID}, before.VisibleAuditIds)
	require.Equal(t, &[]string{}, after.VisibleAuditIds)
}

func TestCancellingTheNextAuditEndsAccessToThePreviousOne(t *testing.T) {
	f := newFixture(t)
	f.completeAndClose()
	next := f.scheduleAnother(object{"auditorIds": []string{f.outsider.UserID}})

	f.planner.apply(newDelete("audit", next.auditID, next.auditID))

	require.Equal(t, &[]string{next.auditID}, f.outsider.pullAll().VisibleAuditIds)
}

func TestReadAccessDoesNotAllowWritingContent(t *testing.T) {
	f := newFixture(t)
	f.addAction(nil)

	f.outsider.requireRejected(api.RejectionReasonNotAssigned, f.answer(0, nil))
}
