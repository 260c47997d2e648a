package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/httpapi/apitest"
)

// liveFixture serves sockets from a second instance, while requests go to the first.
type liveFixture struct {
	*mediaFixture
	socketRouter http.Handler
	socketURL    string
}

func newLiveFixture(t *testing.T) liveFixture {
	f := newMediaFixture(t)
	dependencies := f.Dependencies
	var err error
	dependencies.LiveHub, err = httpapi.StartLiveHub(t.Context(), dependencies)
	require.NoError(t, err)
	t.Cleanup(dependencies.LiveHub.Close)
	router, err := httpapi.NewRouter(dependencies)
	require.NoError(t, err)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return liveFixture{f, router, strings.Replace(server.URL, "http", "ws", 1) + "/live"}
}

func (f liveFixture) openSocket(member apitest.Member) *websocket.Conn {
	socket, response, err := websocket.DefaultDialer.Dial(f.socketURL, nil)
	require.NoError(f.t, err)
	defer response.Body.Close()
	f.t.Cleanup(func() { socket.Close() })
	// Shorter than the heartbeat, so that only a notification can satisfy a test.
	require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(15*time.Second)))
	require.NoError(f.t, socket.WriteJSON(gin.H{"type": "authenticate", "token": member.SessionToken, "companyId": member.CompanyID}))
	return socket
}

func (f liveFixture) openReadySocket(member apitest.Member) *websocket.Conn {
	socket := f.openSocket(member)
	f.expectMessage(socket, "ready")
	return socket
}

func (f liveFixture) expectMessage(socket *websocket.Conn, expectedType string) (message api.LiveServerMessage) {
	f.t.Helper()
	require.NoError(f.t, socket.ReadJSON(&message))
	require.EqualValues(f.t, expectedType, message.Type)
	return message
}

func (f liveFixture) expectClose(socket *websocket.Conn, expectedCode int) {
	f.t.Helper()
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.True(f.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, actual error: %v", expectedCode, err)
}

func TestLiveAnnouncesPush(t *testing.T) {
	f := newLiveFixture(t)
	socket := f.openReadySocket(f.planner)

	f.createVideo(videoContent)

	f.expectMessage(socket, "changed")
}

func TestLiveAnnouncesContentAfterAssignment(t *testing.T) {
	f := newLiveFixture(t)
	socket, plannerSocket := f.openReadySocket(f.unassigned), f.openReadySocket(f.planner)
	f.createVideo(videoContent)
	f.expectMessage(plannerSocket, "changed")
	f.applyUpsert("audit", f.auditID, gin.H{
		"id":     f.auditID,
		"base":   gin.H{"auditorIds": []string{f.auditor.UserID}},
		"fields": gin.H{"auditorIds": []string{f.auditor.UserID, f.unassigned.UserID}},
	})
	f.expectMessage(socket, "changed")

	f.createVideo(videoContent)

	f.expectMessage(socket, "changed")
}

func TestLiveAnnouncesUpload(t *testing.T) {
	f := newLiveFixture(t)
	socket := f.openReadySocket(f.planner)
	evidenceID := f.createVideo(videoContent)
	f.expectMessage(socket, "changed")

	f.uploadFile(f.auditor, evidenceID, videoContent)

	f.expectMessage(socket, "changed")
}

func TestLiveRejectsRefreshToken(t *testing.T) {
	f := newLiveFixture(t)
	f.auditor.SessionToken = f.auditor.RefreshToken

	f.expectClose(f.openSocket(f.auditor), 4401)
}

func TestLiveRejectsOtherCompany(t *testing.T) {
	f := newLiveFixture(t)
	f.auditor.CompanyID = f.CreateCompany()

	f.expectClose(f.openSocket(f.auditor), 4403)
}

func TestLiveClosesOnSignOut(t *testing.T) {
	f := newLiveFixture(t)
	socket := f.openReadySocket(f.auditor)

	f.Send(f.auditor, http.MethodPost, "/auth/sign-out", gin.H{"refreshToken": f.auditor.RefreshToken})

	f.expectClose(socket, 4401)
}

func TestLiveClosesOnRemoval(t *testing.T) {
	f := newLiveFixture(t)
	socket := f.openReadySocket(f.auditor)

	f.Send(f.planner, http.MethodDelete, "/team/members/"+f.auditor.UserID, nil)

	f.expectClose(socket, 4403)
}

func TestLivePresenceListsOnlyReadersOfAudit(t *testing.T) {
	f := newLiveFixture(t)
	unassigned, auditor, planner := f.openReadySocket(f.unassigned), f.openReadySocket(f.auditor), f.openReadySocket(f.planner)

	for _, socket := range []*websocket.Conn{unassigned, auditor, planner} {
		require.NoError(t, socket.WriteJSON(gin.H{"type": "presence", "auditId": f.auditID, "questionId": f.questionID}))
	}

	expected := []api.Viewer{{UserID: f.auditor.UserID, AuditID: f.auditID, QuestionID: f.questionID}}
	assert.Equal(t, &expected, f.expectMessage(planner, "presence").Viewers)
	f.expectMessage(auditor, "presence")
	f.CreateAudit(f.planner, nil)
	f.expectMessage(unassigned, "changed") // No presence message precedes it.
}

func TestLiveRejectsPlainRequest(t *testing.T) {
	f := newLiveFixture(t)
	response := httptest.NewRecorder()

	f.socketRouter.ServeHTTP(response, f.NewRequest(f.auditor, http.MethodGet, "/live", http.NoBody))

	apitest.RequireError(t, response, api.ErrorCodeInvalidRequest)
}
