package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/live"
	"clausemark/server/internal/store"
)

func TestHandshakeChecksOrigin(t *testing.T) {
	instance := newCluster(t).startInstance()
	for origin, expectedStatus := range map[string]int{
		allowedOrigin:           http.StatusSwitchingProtocols,
		instance.server.URL:     http.StatusSwitchingProtocols,
		"https://other.invalid": http.StatusForbidden,
		"null":                  http.StatusForbidden,
	} {
		_, actualStatus := instance.dialSocket(http.Header{"Origin": {origin}})

		assert.Equal(t, expectedStatus, actualStatus, origin)
	}
}

func TestChangeReachesClientsOfEveryInstance(t *testing.T) {
	cluster := newCluster(t)
	first, second := cluster.startInstance().connectClient(), cluster.startInstance().connectClient()

	cluster.announceChange()

	assert.EqualValues(t, "changed", first.readMessage().Type)
	assert.EqualValues(t, "changed", second.readMessage().Type)
}

func TestAuditChangeReachesOnlyItsReaders(t *testing.T) {
	instance := newCluster(t).startInstance()
	reader, outsider := instance.connectClient(), instance.connectClient()
	instance.authorizer.auditIDsByUser.Store(reader.userID, []string{instance.auditID})

	instance.announceChange(uuid.NewString(), instance.auditID)

	assert.EqualValues(t, "changed", reader.readMessage().Type)
	// A misrouted change would precede this message.
	otherAuditID := uuid.NewString()
	outsider.openQuestion(otherAuditID)
	outsider.expectViewers(reader.openQuestion(otherAuditID))
}

func TestConnectionPastTheLimitOfItsUserIsRefused(t *testing.T) {
	instance, userID := newCluster(t).startInstance(), uuid.NewString()
	for range live.MaxConnectionsPerUser {
		instance.connectUser(userID, uuid.NewString())
	}
	refused, _ := instance.dialSocket(nil)

	refused.sendMessage(map[string]string{"type": "authenticate", "token": userID, "companyId": instance.companyID})

	assert.Equal(t, websocket.CloseTryAgainLater, refused.waitForClose())
	instance.connectClient()
}

func TestClosedConnectionsDoNotCountTowardsTheLimit(t *testing.T) {
	instance, userID := newCluster(t).startInstance(), uuid.NewString()

	for range live.MaxConnectionsPerUser + 1 {
		client := instance.connectUser(userID, instance.companyID)
		client.sendMessage("invalid")
		require.Equal(t, websocket.ClosePolicyViolation, client.waitForClose())
	}
}

func TestAuditChangeSkipsTheSessionThatPushedIt(t *testing.T) {
	instance := newCluster(t).startInstance()
	pusher, colleague := instance.connectObserver(), instance.connectClient()
	for _, reader := range []*client{pusher, colleague} {
		instance.authorizer.auditIDsByUser.Store(reader.userID, []string{instance.auditID})
	}

	instance.sendNotice(store.ChangeNotice{CompanyID: instance.companyID, AuditIDs: []string{instance.auditID}, PushingSessionID: pusher.userID})

	assert.EqualValues(t, "changed", colleague.readMessage().Type)
	// A misrouted change would precede this message.
	pusher.expectViewers(colleague.openQuestion(instance.auditID))
}

func TestChangeSkipsOtherCompanies(t *testing.T) {
	instance := newCluster(t).startInstance()
	observer := instance.connectClient()
	observer.openQuestion(instance.auditID)

	instance.sendNotice(store.ChangeNotice{CompanyID: uuid.NewString()})

	// Notifications are ordered, so a misrouted change would precede this message.
	observer.expectViewers(instance.connectClient().openQuestion(instance.auditID))
}

func TestLostListenerRequestsPullAndResumes(t *testing.T) {
	instance := newCluster(t).startInstance()
	client := instance.connectClient()

	instance.terminateListeners()
	assert.EqualValues(t, "changed", client.readMessage().Type, "for notifications that were missed")

	instance.announceChange()
	assert.EqualValues(t, "changed", client.readMessage().Type)
}

func TestLostListenerChecksAccess(t *testing.T) {
	instance := newCluster(t).startInstance()
	client := instance.connectClient()
	instance.authorizer.errorByUser.Store(client.userID, live.ErrMembershipEnded)

	instance.terminateListeners()

	assert.Equal(t, 4403, client.waitForClose())
}

func TestHeartbeatDetectsExpiredToken(t *testing.T) {
	cluster := newCluster(t)
	cluster.timing.Heartbeat = 20 * time.Millisecond
	client := cluster.startInstance().connectClient()
	// A pong that reaches the closed socket could discard the close frame.
	client.socket.SetPingHandler(func(string) error { return nil })

	cluster.authorizer.errorByUser.Store(client.userID, live.ErrSessionEnded)

	assert.Equal(t, 4401, client.waitForClose())
}

func TestDatabaseFailureIsNotReportedAsEndedSession(t *testing.T) {
	instance := newCluster(t).startInstance()
	client := instance.connectClient()
	instance.authorizer.errorByUser.Store(client.userID, assert.AnError)

	instance.sendNotification(store.AccessChannel, client.userID)

	assert.Equal(t, websocket.CloseInternalServerErr, client.waitForClose())
}

func TestAuthenticationTimesOut(t *testing.T) {
	cluster := newCluster(t)
	cluster.timing.AuthenticationTimeout = 10 * time.Millisecond

	client, _ := cluster.startInstance().dialSocket(nil)

	assert.Equal(t, websocket.ClosePolicyViolation, client.waitForClose())
}

func TestInvalidFirstMessageClosesConnection(t *testing.T) {
	instance := newCluster(t).startInstance()
	for _, message := range []string{
		`text`,
		`{"type":"presence"}`,
		`{"type":"authenticate","token":"t"}`,
		`{"type":"authenticate","token":"t","companyId":"1"}`,
	} {
		client, _ := instance.dialSocket(nil)

		require.NoError(t, client.socket.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, websocket.ClosePolicyViolation, client.waitForClose(), message)
	}
}

func TestInvalidLaterMessageClosesConnection(t *testing.T) {
	instance := newCluster(t).startInstance()
	for _, message := range []map[string]string{
		{"type": "authenticate", "token": "t", "companyId": instance.companyID},
		{"type": "presence", "auditId": "1"},
		{"type": "presence", "questionId": uuid.NewString()},
	} {
		client := instance.connectClient()

		client.sendMessage(message)

		assert.Equal(t, websocket.ClosePolicyViolation, client.waitForClose(), message)
	}
}

func TestOversizedMessageClosesConnection(t *testing.T) {
	client := newCluster(t).startInstance().connectClient()

	client.sendMessage(strings.Repeat("a", 5000))

	assert.Equal(t, websocket.CloseMessageTooBig, client.waitForClose())
}

func TestExcessiveMessageRateClosesConnection(t *testing.T) {
	client := newCluster(t).startInstance().connectClient()

	for range 1000 {
		if client.socket.WriteJSON(map[string]string{"type": "presence"}) != nil {
			break
		}
	}

	assert.Equal(t, websocket.ClosePolicyViolation, client.waitForClose())
}

func TestCloseDisconnectsClients(t *testing.T) {
	instance := newCluster(t).startInstance()
	authenticated := instance.connectClient()
	anonymous, _ := instance.dialSocket(nil)

	instance.hub.Close()

	assert.Equal(t, websocket.CloseGoingAway, authenticated.waitForClose())
	assert.Equal(t, websocket.CloseGoingAway, anonymous.waitForClose())
}

func TestClosedHubRejectsHandshake(t *testing.T) {
	instance := newCluster(t).startInstance()
	instance.hub.Close()

	_, status := instance.dialSocket(nil)

	assert.Equal(t, http.StatusServiceUnavailable, status)
}
