package datasync_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/httpapi/apitest"
)

// fixture is a company with a planned audit of three questions. The planner
// scheduled it for lead and second; outsider is an auditor who is not assigned.
type fixture struct {
	t      testing.TB
	server *apitest.Server

	planner, lead, second, outsider *device

	systemID string
	template api.TemplatePayload
	auditID  string
	// The first question is scorable up to 5 and allows N/A; the others are neither.
	questionIDs []string
}

// device is one local database of a signed-in member.
type device struct {
	apitest.Member
	t        testing.TB
	server   *apitest.Server
	clientID string
	cursor   string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	return newCompany(t, apitest.NewServer(t), 3)
}

func newCompany(t testing.TB, server *apitest.Server, questionCount int) *fixture {
	t.Helper()
	companyID := server.CreateCompany()
	addDevice := func(role api.Role) *device {
		return &device{Member: server.CreateMember(companyID, role), t: t, server: server, clientID: newID()}
	}
	f := &fixture{
		t: t, server: server, systemID: newID(), auditID: newID(), template: newTemplate(questionCount),
		planner: addDevice(api.RolePlanner), lead: addDevice(api.RoleAuditor),
		second: addDevice(api.RoleAuditor), outsider: addDevice(api.RoleAuditor),
	}
	for _, question := range f.template.Sections[0].Questions {
		f.questionIDs = append(f.questionIDs, question.ID)
	}
	f.planner.apply(newSystemChange(f.systemID, "Quality"), newTemplateChange(f.template), f.createAudit(f.auditID, nil))
	return f
}

func newID() string { return uuid.Must(uuid.NewV7()).String() }

// minutesAgo returns a device time in the past, which the server does not clamp.
func minutesAgo(minutes int) api.Timestamp {
	return api.FormatTimestamp(time.Now().Add(-time.Duration(minutes) * time.Minute))
}

// requireContract checks a response body against the OpenAPI schema.
func requireContract(t testing.TB, schemaName string, body []byte) {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var value any
	require.NoError(t, json.Unmarshal(body, &value))
	require.NoError(t, spec.Components.Schemas[schemaName].Value.VisitJSON(value))
}

func (d *device) newPushRequest(changes ...any) *http.Request {
	return d.server.NewJSONRequest(d.Member, http.MethodPost, "/sync/changes", object{"clientId": d.clientID, "changes": changes})
}

func (d *device) push(changes ...any) api.PushResponse {
	d.t.Helper()
	response := d.server.Serve(d.newPushRequest(changes...))
	body := apitest.DecodeOK[api.PushResponse](d.t, response)
	requireContract(d.t, "PushResponse", response.Body.Bytes())
	require.Len(d.t, body.Results, len(changes))
	return body
}

// apply pushes changes and requires that none is rejected.
func (d *device) apply(changes ...any) api.Records {
	d.t.Helper()
	response := d.push(changes...)
	for index, result := range response.Results {
		if result.Reason != nil {
			require.Failf(d.t, "change rejected", "index %d, reason %s", index, *result.Reason)
		}
	}
	return response.Records
}

func (d *device) requireRejected(expected api.RejectionReason, change any) api.Records {
	d.t.Helper()
	response := d.push(change)
	require.Equal(d.t, api.ChangeResultStatusRejected, response.Results[0].Status)
	require.Equal(d.t, expected, *response.Results[0].Reason)
	return response.Records
}

func (d *device) pullPage(query url.Values) api.SyncPage {
	d.t.Helper()
	response := d.server.Send(d.Member, http.MethodGet, "/sync?"+query.Encode(), nil)
	page := apitest.DecodeOK[api.SyncPage](d.t, response)
	requireContract(d.t, "SyncPage", response.Body.Bytes())
	return page
}

// pullNext returns at most limit rows after the device's cursor and advances it.
func (d *device) pullNext(limit int) api.SyncPage {
	d.t.Helper()
	query := url.Values{"limit": {strconv.Itoa(limit)}}
	if d.cursor != "" {
		query.Set("since", d.cursor)
	}
	page := d.pullPage(query)
	d.cursor = page.Cursor
	return page
}

// pullChanges returns what changed since the device's last call.
func (d *device) pullChanges() api.SyncPage { return d.pullNext(5000) }

// pullAll returns everything that the device may read.
func (d *device) pullAll() api.SyncPage { return d.pullPage(nil) }

func findItem[Item any](t testing.TB, items []Item, matches func(Item) bool) Item {
	t.Helper()
	var found []Item
	for _, item := range items {
		if matches(item) {
			found = append(found, item)
		}
	}
	require.Len(t, found, 1)
	return found[0]
}

func (f *fixture) readAudit() api.Audit {
	f.t.Helper()
	return findItem(f.t, f.planner.pullAll().Audits, func(record api.Audit) bool { return record.ID == f.auditID })
}

func (f *fixture) readAnswer(questionIndex int) api.Answer {
	f.t.Helper()
	answerID := audit.FormatAnswerID(f.auditID, f.questionIDs[questionIndex])
	return findItem(f.t, f.planner.pullAll().Answers, func(answer api.Answer) bool { return answer.ID == answerID })
}

// scheduleAnother returns a fixture for a second audit in the same company.
func (f *fixture) scheduleAnother(fields object) *fixture {
	f.t.Helper()
	other := *f
	other.auditID = newID()
	f.planner.apply(f.createAudit(other.auditID, fields))
	return &other
}

// computeHash returns the hash of the audit's content as a synced device has it.
func (f *fixture) computeHash() api.Sha256 {
	page := f.planner.pullAll()
	content := audit.Content{Conclusion: f.readAudit().Conclusion}
	for _, answer := range page.Answers {
		if answer.AuditID == f.auditID {
			content.Answers = append(content.Answers, answer)
		}
	}
	for _, finding := range page.Findings {
		if finding.AuditID == f.auditID {
			content.Findings = append(content.Findings, finding)
		}
	}
	for _, evidence := range page.Evidence {
		if evidence.AuditID == f.auditID {
			content.Evidence = append(content.Evidence, evidence)
		}
	}
	return content.ComputeHash()
}

func (f *fixture) answerAll() []any {
	changes := make([]any, len(f.questionIDs))
	for index := range changes {
		changes[index] = f.answer(index, nil)
	}
	return changes
}

// completeAndClose answers every question, signs and closes the audit.
func (f *fixture) completeAndClose() {
	f.t.Helper()
	f.planner.apply(append(f.answerAll(), f.signature(nil))...)
	f.planner.apply(f.close(f.computeHash()))
}

// countMail returns the number of outbox rows of kind about subjectID.
func (f *fixture) countMail(kind, subjectID string) int64 {
	var count int64
	require.NoError(f.t, f.server.Store.DB.Table("outbox").Where("kind = ? AND subject_id = ?", kind, subjectID).Count(&count).Error)
	return count
}
