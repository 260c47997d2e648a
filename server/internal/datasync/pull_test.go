package datasync_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
)

func countRows(page api.SyncPage) int {
	return len(page.Members) + len(page.Systems) + len(page.Templates) + len(page.Audits) + len(page.Answers) +
		len(page.Findings) + len(page.Evidence) + len(page.Signatures) + len(page.Snapshots) + len(page.Actions) + len(page.LateChanges)
}

func TestPagesDeliverEveryRowOnce(t *testing.T) {
	f := newFixture(t)
	f.addAction(nil)
	f.completeAndClose()
	f.planner.apply(f.reopen(), f.assignOnly(f.outsider))

	var pageSizes []int
	for hasMore := true; hasMore; {
		page := f.outsider.pullNext(4)
		pageSizes, hasMore = append(pageSizes, countRows(page)), page.HasMore
		require.Equal(t, hasMore, page.VisibleAuditIds == nil)
	}

	require.Equal(t, 13, countRows(f.outsider.pullAll()))
	require.Equal(t, []int{4, 4, 4, 1}, pageSizes)
}

func TestAFullLastPageHasNoMore(t *testing.T) {
	f := newFixture(t)

	require.False(t, f.lead.pullNext(countRows(f.lead.pullAll())).HasMore)
}

func TestLargeRowsEndAPageEarly(t *testing.T) {
	t.Parallel()
	f := newCompany(t, apitest.NewServer(t), 500)
	var changes []any
	for index := range f.questionIDs {
		changes = append(changes, f.answer(index, object{"note": strings.Repeat("x", 10000)}))
	}
	f.lead.apply(changes...)

	first, second := f.second.pullChanges(), f.second.pullChanges()

	require.True(t, first.HasMore)
	require.Len(t, append(first.Answers, second.Answers...), 500)
}

func TestAPageIsBoundedByTheUncompressedSizeOfItsRows(t *testing.T) {
	// PostgreSQL stores these 40,000 bytes in under 1,000.
	text := strings.Repeat("😀", 10000)
	for name, addLargeRows := range map[string]func(f *fixture){
		"template": func(f *fixture) {
			template := newTemplate(110)
			for index := range template.Sections[0].Questions {
				template.Sections[0].Questions[index].Guidance = text
			}
			f.planner.apply(newTemplateChange(template))
		},
		"finding":  func(f *fixture) { f.addRevisions(f.finding(object{"description": text}), 110) },
		"evidence": func(f *fixture) { f.addRevisions(f.textEvidence(object{"text": text}), 110) },
		"audit": func(f *fixture) {
			for range 28 {
				f.scheduleAnother(object{"objectives": text, "criteria": text, "participants": text, "disagreements": text})
			}
		},
		"action": func(f *fixture) {
			for range 55 {
				f.addAction(object{"correction": text, "rootCause": text})
			}
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			addLargeRows(f)
			f.planner.apply(newSystemChange(newID(), "Safety"))

			require.True(t, f.planner.pullChanges().HasMore)
		})
	}
}

func TestAPullReturnsOnlyWhatChangedSinceTheCursor(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.start())
	f.second.pullChanges()

	f.lead.apply(f.answer(1, nil))

	page := f.second.pullChanges()
	require.Equal(t, 1, countRows(page))
	require.Equal(t, f.questionIDs[1], page.Answers[0].QuestionID)
}

func TestTheCursorIsInUTCWithMicroseconds(t *testing.T) {
	f := newFixture(t)
	instant := time.Date(2100, 1, 1, 9, 0, 0, 1000, time.FixedZone("KST", 9*60*60))
	require.NoError(t, f.server.Store.DB.Exec("UPDATE company_clocks SET last_stamp = ?", instant).Error)

	require.Equal(t, "2100-01-01T00:00:00.000001Z", f.lead.pullAll().Cursor)
}

func TestAServerClockThatStepsBackHidesNoRow(t *testing.T) {
	f := newFixture(t)
	f.second.pullChanges()
	f.server.AdvanceClock(-time.Second)

	f.lead.apply(f.start())

	require.Len(t, f.second.pullChanges().Answers, 3)
}

func TestAnUnchangedVisibilityOmitsTheAuditIDs(t *testing.T) {
	f := newFixture(t)
	first := f.second.pullAll()
	query := url.Values{"since": {first.Cursor}, "visibilityHash": {*first.VisibilityHash}}

	idle := f.second.pullPage(query)
	f.lead.apply(f.start())
	changed := f.second.pullPage(query)

	for _, page := range []api.SyncPage{idle, changed} {
		require.Nil(t, page.VisibleAuditIds)
		require.Equal(t, first.VisibilityHash, page.VisibilityHash)
	}
}

// pullAfter continues from page as a device does, with its visibility hash.
func (d *device) pullAfter(page api.SyncPage) api.SyncPage {
	return d.pullPage(url.Values{"since": {page.Cursor}, "visibilityHash": {*page.VisibilityHash}})
}

func TestASmallPullWithAKnownVisibilityFollowsEachGrant(t *testing.T) {
	for name, testCase := range map[string]struct {
		grantAccess   func(f *fixture, action object)
		expectedCount int
	}{
		"unrelated audit": {func(f *fixture, _ object) {
			f.scheduleAnother(object{"auditorIds": []string{f.outsider.UserID}, "site": "Elsewhere"})
		}, 0},
		"next audit": {func(f *fixture, _ object) {
			f.scheduleAnother(object{"auditorIds": []string{f.outsider.UserID}})
		}, 1},
		"action owner": {func(f *fixture, action object) {
			f.lead.apply(editAction(action, "ownerId", f.second.UserID, f.outsider.UserID))
		}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			action := f.addAction(object{"ownerId": f.second.UserID})
			f.completeAndClose()
			testCase.grantAccess(f, action)
			last := f.outsider.pullAll()

			f.lead.apply(f.photo(object{"actionId": action.getEntityID()}))

			require.Len(t, f.outsider.pullAfter(last).Evidence, testCase.expectedCount)
		})
	}
}

func TestASmallPullListsTheAuditsAfterALostGrant(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(nil)
	last := f.outsider.pullAll()

	f.lead.apply(editAction(action, "ownerId", f.outsider.UserID, f.second.UserID))

	require.Equal(t, &[]string{}, f.outsider.pullAfter(last).VisibleAuditIds)
}

func TestARoleChangeShowsInThePage(t *testing.T) {
	f := newFixture(t)
	f.outsider.pullChanges()

	f.server.Send(f.planner.Member, http.MethodPatch, "/team/members/"+f.outsider.UserID, object{"role": "planner"})

	page := f.outsider.pullChanges()
	require.Equal(t, []api.Role{api.RolePlanner, api.RolePlanner}, []api.Role{page.Role, page.Members[0].Role})
}

func TestAMalformedPullIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{"since=yesterday", "since=2027-01-01", "limit=0", "limit=5001"} {
		apitest.RequireError(t, f.server.Send(f.lead.Member, http.MethodGet, "/sync?"+query, nil), api.ErrorCodeInvalidRequest)
	}
}

func TestHiddenRowsDoNotCountTowardsThePageLimit(t *testing.T) {
	f := newFixture(t)
	f.outsider.pullChanges()
	f.lead.apply(f.start())
	f.planner.apply(newSystemChange(newID(), "Safety"))

	page := f.outsider.pullNext(1)

	require.Len(t, page.Systems, 1)
	require.False(t, page.HasMore)
}
