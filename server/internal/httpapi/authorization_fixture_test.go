package httpapi_test

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/media"
)

const jpegContent = "\xff\xd8\xff\xe0 photo"

// authorizationFixture is a company with an invitation and an audit that has an uploaded photo.
type authorizationFixture struct {
	t                                 *testing.T
	server                            *apitest.Server
	planner, colleague                apitest.Member
	invitationID, auditID, evidenceID string
}

func newAuthorizationFixture(t *testing.T) *authorizationFixture {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) {
		var err error
		dependencies.Media, err = media.NewStore(t.TempDir())
		require.NoError(t, err)
		dependencies.LiveHub, err = httpapi.StartLiveHub(t.Context(), *dependencies)
		require.NoError(t, err)
		t.Cleanup(dependencies.LiveHub.Close)
	})
	companyID := server.CreateCompany()
	f := &authorizationFixture{
		t: t, server: server,
		planner: server.CreateMember(companyID, api.RolePlanner), colleague: server.CreateMember(companyID, api.RoleAuditor),
	}
	f.invitationID = apitest.DecodeOK[api.Invitation](t, sendInvitation(server, f.planner, invitedEmail)).ID
	f.auditID = server.CreateAudit(f.planner, nil)
	f.evidenceID = server.Upsert(f.planner, "evidence", jsonObject{
		"auditId": f.auditID, "questionId": nil, "actionId": nil, "findingId": nil, "kind": "photo", "annotatedOf": nil,
		"durationSec": nil, "text": nil, "caption": "", "revisionId": uuid.NewString(), "updatedAt": server.GetTimestamp(),
		"file": jsonObject{
			"mimeType": "image/jpeg", "byteSize": len(jpegContent), "width": 1, "height": 1,
			"sha256": fmt.Sprintf("%x", sha256.Sum256([]byte(jpegContent))),
		},
	})
	require.Equal(t, allowed, f.uploadPhoto(f.planner))
	return f
}

// callJSON returns a call that fills the parameters of path from the fixture. buildBody may be nil.
func callJSON(method, path string, buildBody func(*authorizationFixture) jsonObject) func(*authorizationFixture, apitest.Member) string {
	return func(f *authorizationFixture, caller apitest.Member) string {
		var body any
		if buildBody != nil {
			body = buildBody(f)
		}
		parameters := strings.NewReplacer("{invitationId}", f.invitationID, "{userId}", f.colleague.UserID, "{key}", f.evidenceID)
		return f.getOutcome(f.server.Send(caller, method, parameters.Replace(path), body))
	}
}

func useBody(body jsonObject) func(*authorizationFixture) jsonObject {
	return func(*authorizationFixture) jsonObject { return body }
}

func buildRefreshBody(f *authorizationFixture) jsonObject {
	return jsonObject{"refreshToken": f.colleague.RefreshToken}
}

func (f *authorizationFixture) getOutcome(response *httptest.ResponseRecorder) string {
	if response.Code < http.StatusMultipleChoices {
		return allowed
	}
	var body api.Error
	require.NoError(f.t, json.Unmarshal(response.Body.Bytes(), &body))
	return string(body.Code)
}

func (f *authorizationFixture) pullAudit(caller apitest.Member) string {
	response := f.server.Send(caller, http.MethodGet, "/sync", nil)
	if response.Code == http.StatusOK && !strings.Contains(response.Body.String(), f.auditID) {
		return filtered
	}
	return f.getOutcome(response)
}

func (f *authorizationFixture) pushFinding(caller apitest.Member) string {
	findingID := uuid.NewString()
	response := f.server.PushChange(caller, "upsert", "finding", findingID, jsonObject{
		"id": findingID, "auditId": f.auditID, "questionId": nil, "revisionId": uuid.NewString(),
		"description": "Gauge not calibrated", "severity": "minor", "updatedAt": f.server.GetTimestamp(),
	})
	if response.Code == http.StatusOK {
		if reason := apitest.DecodeOK[api.PushResponse](f.t, response).Results[0].Reason; reason != nil {
			return string(*reason)
		}
	}
	return f.getOutcome(response)
}

func (f *authorizationFixture) uploadPhoto(caller apitest.Member) string {
	fields := map[string]string{"auditId": f.auditID, "evidenceId": f.evidenceID}
	return f.getOutcome(f.server.Serve(f.server.NewFormRequest(caller, "/media", fields, strings.NewReader(jpegContent))))
}

func (f *authorizationFixture) transcribeAudio(caller apitest.Member) string {
	return f.getOutcome(f.server.Serve(f.server.NewFormRequest(caller, "/transcribe", nil, strings.NewReader("audio"))))
}

func (f *authorizationFixture) openLiveSocket(caller apitest.Member) string {
	listener := httptest.NewServer(f.server.Router)
	defer listener.Close()
	socket, response, err := websocket.DefaultDialer.Dial("ws://"+listener.Listener.Addr().String()+"/live", nil)
	require.NoError(f.t, err)
	defer response.Body.Close()
	defer socket.Close()
	require.NoError(f.t, socket.WriteJSON(jsonObject{"type": "authenticate", "token": caller.SessionToken, "companyId": caller.CompanyID}))
	require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(time.Minute)))

	_, _, err = socket.ReadMessage()
	if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
		return fmt.Sprint("close ", closeError.Code)
	}
	require.NoError(f.t, err)
	return allowed
}
