package jobs_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/jobs"
	"clausemark/server/internal/mail"
	"clausemark/server/internal/mail/mailtest"
)

const invitedEmail = "invited@example.com"

type jsonObject = map[string]any

var codePattern = regexp.MustCompile(`(?m): (\w{4}-\w{4}-\w{4})$`)

// fixture is an API server with one company, and a mailer on a loopback SMTP server.
type fixture struct {
	*apitest.Server
	t       *testing.T
	planner apitest.Member
	smtp    *mailtest.Server
	mailer  jobs.Mailer
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	smtp := mailtest.StartServer(t)
	return &fixture{
		Server:  server,
		t:       t,
		planner: server.CreateMember(server.CreateCompany(), api.RolePlanner),
		smtp:    smtp,
		mailer:  jobs.Mailer{Store: server.Store, Sender: mail.SMTPSender{Config: smtp.Config}, TokenSecret: apitest.TokenSecret},
	}
}

func (f *fixture) inviteMember(email string, language api.Language) api.Invitation {
	f.t.Helper()
	body := jsonObject{"email": email, "role": "auditor", "language": language}
	return apitest.DecodeOK[api.Invitation](f.t, f.Send(f.planner, http.MethodPost, "/team/invitations", body))
}

func (f *fixture) requestReset(email string) {
	f.t.Helper()
	response := f.Send(apitest.Member{}, http.MethodPost, "/auth/forgot-password", jsonObject{"email": email})
	apitest.RequireStatus(f.t, response, http.StatusNoContent)
}

func (f *fixture) listPendingIDs() []string {
	f.t.Helper()
	var outboxIDs []string
	require.NoError(f.t, f.Store.DB.Raw("SELECT id FROM outbox WHERE completed_at IS NULL ORDER BY created_at").Scan(&outboxIDs).Error)
	return outboxIDs
}

func (f *fixture) countRows(table string) int64 {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.Store.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

// deliverPending delivers the outbox and returns the messages that this sent.
func (f *fixture) deliverPending() []mail.Message {
	f.t.Helper()
	previousCount := len(f.smtp.GetMessages())
	for _, outboxID := range f.listPendingIDs() {
		require.NoError(f.t, f.mailer.Deliver(f.t.Context(), outboxID))
	}
	require.Empty(f.t, f.listPendingIDs())
	return f.smtp.GetMessages()[previousCount:]
}

// deliverOne requires that the outbox yields exactly one message.
func (f *fixture) deliverOne() mail.Message {
	f.t.Helper()
	messages := f.deliverPending()
	require.Len(f.t, messages, 1)
	return messages[0]
}

func extractCode(t *testing.T, message mail.Message) string {
	t.Helper()
	require.Regexp(t, codePattern, message.Body)
	return codePattern.FindStringSubmatch(message.Body)[1]
}
