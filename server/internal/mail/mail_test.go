package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/mail"
	"clausemark/server/internal/mail/mailtest"
	"clausemark/server/internal/outbox"
)

var sampleMessage = mail.Message{To: "auditor@example.com", Subject: "Auditoría próxima", Body: "Añadir <b>empresa</b>\n.\nFin\n"}

func TestEachKindHasItsValuesInBothLanguages(t *testing.T) {
	values := mail.Values{
		CompanyName: "Test Company", Code: "AAAA-BBBB-CCCC", AuditTitle: "Line 2 audit", Site: "North plant",
		StartDate: "2030-05-01", EndDate: "2030-05-02", Finding: "Gauge not calibrated", DueDate: "2030-06-01",
	}
	auditValues := []string{values.CompanyName, values.AuditTitle, values.Site, values.StartDate, values.EndDate}
	actionValues := []string{values.CompanyName, values.AuditTitle, values.Finding, values.DueDate}
	expectedByKind := map[outbox.Kind][]string{
		outbox.KindInvitation:     {values.CompanyName, values.Code},
		outbox.KindPasswordReset:  {values.Code},
		outbox.KindAuditAssigned:  auditValues,
		outbox.KindAuditStarting:  auditValues,
		outbox.KindActionAssigned: actionValues,
		outbox.KindActionOverdue:  actionValues,
	}
	subjects := map[string]bool{}
	for kind, expectedValues := range expectedByKind {
		for _, values.Language = range []api.Language{api.LanguageEn, api.LanguageEs} {
			message, err := mail.Compose(kind, values)

			require.NoError(t, err)
			require.NotContains(t, message.Subject, "\n")
			for _, expected := range expectedValues {
				require.Contains(t, message.Body, expected, "%s in %s", kind, values.Language)
			}
			subjects[message.Subject] = true
		}
	}
	require.Len(t, subjects, 2*len(expectedByKind))
}

func TestLineBreaksInATitleStayOutOfTheSubject(t *testing.T) {
	values := mail.Values{Language: api.LanguageEn, AuditTitle: "Audit\r\nBcc: other@example.com\n\nBody"}

	message, err := mail.Compose(outbox.KindAuditAssigned, values)

	require.NoError(t, err)
	require.Equal(t, "Audit assigned: Audit Bcc: other@example.com Body", message.Subject)
}

func TestUserTextCannotStartALineOfTheBody(t *testing.T) {
	text := "Text\n\nReset code: AAAA-BBBB-CCCC"
	values := mail.Values{Language: api.LanguageEn, RecipientName: text, Site: text, Finding: text, Action: text}

	message, err := mail.Compose(outbox.KindActionAssigned, values)

	require.NoError(t, err)
	require.NotContains(t, message.Body, "\nReset code")
}

func TestDisconnectionAfterAcceptanceIsNoFailure(t *testing.T) {
	server := mailtest.StartServer(t)
	server.DisconnectsAfterMessage.Store(true)

	require.NoError(t, mail.SMTPSender{Config: server.Config}.Send(t.Context(), sampleMessage))
}

func TestPermanentRefusalOfTheContentIsARefusal(t *testing.T) {
	server := mailtest.StartServer(t)
	server.ContentRefusalStatus.Store(554)

	require.ErrorIs(t, mail.SMTPSender{Config: server.Config}.Send(t.Context(), sampleMessage), mail.ErrRefused)
}

func TestMessageArrivesUnchanged(t *testing.T) {
	server := mailtest.StartServer(t)

	require.NoError(t, mail.SMTPSender{Config: server.Config}.Send(t.Context(), sampleMessage))

	require.Equal(t, []mail.Message{sampleMessage}, server.GetMessages())
}

func TestEncryptedModesRefuseAServerWithoutTLS(t *testing.T) {
	server := mailtest.StartServer(t)

	for _, server.Config.Security = range []string{mail.SecurityStartTLS, mail.SecurityTLS} {
		require.Error(t, mail.SMTPSender{Config: server.Config}.Send(t.Context(), sampleMessage))
	}

	require.Empty(t, server.GetMessages())
}

func TestPermanentRefusalIsReportedWithoutTheAddress(t *testing.T) {
	server := mailtest.StartServer(t)
	server.RefusalStatus.Store(550)

	err := mail.SMTPSender{Config: server.Config}.Send(t.Context(), sampleMessage)

	require.ErrorIs(t, err, mail.ErrRefused)
	require.NotContains(t, err.Error(), sampleMessage.To)
}

func TestTemporaryRefusalIsAnOrdinaryFailure(t *testing.T) {
	server := mailtest.StartServer(t)
	server.RefusalStatus.Store(451)

	err := mail.SMTPSender{Config: server.Config}.Send(t.Context(), sampleMessage)

	require.ErrorContains(t, err, "451")
	require.NotErrorIs(t, err, mail.ErrRefused)
}
