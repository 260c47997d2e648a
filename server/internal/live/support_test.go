package live_test

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"clausemark/server/api"
	"clausemark/server/internal/live"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/storetest"
)

const (
	waitTimeout     = 20 * time.Second
	allowedOrigin   = "https://desktop.invalid"
	presenceChannel = "presence_changed"
)

func TestMain(m *testing.M) { goleak.VerifyTestMain(m) }

// fakeAuthorizer treats a token as a user id and a session id, and allows whatever a test has not revoked.
type fakeAuthorizer struct {
	errorByUser     sync.Map
	unassignedUsers sync.Map
	auditIDsByUser  sync.Map
}

func (a *fakeAuthorizer) Authenticate(_ context.Context, credentials live.Credentials) (live.Identity, error) {
	if err, isRevoked := a.errorByUser.Load(credentials.Token); isRevoked {
		return live.Identity{}, err.(error)
	}
	return live.Identity{UserID: credentials.Token, SessionID: credentials.Token}, nil
}

func (a *fakeAuthorizer) CanReadAudit(_ context.Context, credentials live.Credentials, _ string) (bool, error) {
	_, isUnassigned := a.unassignedUsers.Load(credentials.Token)
	return !isUnassigned, nil
}

func (a *fakeAuthorizer) ListReadableAuditIDs(_ context.Context, credentials live.Credentials) ([]string, error) {
	auditIDs, _ := a.auditIDsByUser.LoadOrStore(credentials.Token, []string{})
	return auditIDs.([]string), nil
}

// cluster is the state that instances share. Its timing applies to instances started later.
type cluster struct {
	t          testing.TB
	store      *store.Store
	authorizer fakeAuthorizer
	timing     live.Timing
	companyID  string
	auditID    string
	// applicationName identifies the cluster's sessions in pg_stat_activity.
	applicationName string
}

func newCluster(t testing.TB) *cluster {
	c := &cluster{t: t, timing: live.DefaultTiming(), companyID: uuid.NewString(), auditID: uuid.NewString(), applicationName: uuid.NewString()}
	c.store = storetest.Open(t, storetest.CreateSchema(t)+"&application_name="+c.applicationName)
	// A heartbeat would hide a missing notification, so tests that need one enable it.
	c.timing.Heartbeat = time.Hour
	c.timing.ReconnectDelay = 10 * time.Millisecond
	return c
}

func (c *cluster) sendNotification(channel, payload string) {
	require.NoError(c.t, c.store.DB.Exec("SELECT pg_notify(?, ?)", channel, payload).Error)
}

// announceChange concerns the whole company if there are no auditIDs.
func (c *cluster) announceChange(auditIDs ...string) {
	c.sendNotice(store.ChangeNotice{CompanyID: c.companyID, AuditIDs: auditIDs})
}

func (c *cluster) sendNotice(notice store.ChangeNotice) {
	c.sendNotification(store.ChangeChannel, encodeJSON(c.t, notice))
}

func encodeJSON(t testing.TB, value any) string {
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return string(data)
}

// terminateListeners ends the LISTEN sessions of this cluster's own instances.
func (c *cluster) terminateListeners() {
	result := c.store.DB.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = ? AND query LIKE 'LISTEN%'", c.applicationName)
	require.NoError(c.t, result.Error)
	require.Positive(c.t, result.RowsAffected)
}

type instance struct {
	*cluster
	hub    *live.Hub
	server *httptest.Server
}

func (c *cluster) startInstance() *instance {
	hub, err := live.StartHub(c.t.Context(), live.Options{
		Store: c.store, Authorizer: &c.authorizer, Timing: c.timing,
		AllowedOrigins: []string{allowedOrigin},
		Logger:         slog.New(slog.DiscardHandler),
	})
	require.NoError(c.t, err)
	server := httptest.NewServer(newSocketHandler(hub))
	c.t.Cleanup(server.Close)
	c.t.Cleanup(hub.Close)
	return &instance{cluster: c, hub: hub, server: server}
}

func newSocketHandler(hub *live.Hub) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		hub.Serve(writer, request, func(status int, _ error) { writer.WriteHeader(status) })
	}
}

type client struct {
	t      testing.TB
	socket *websocket.Conn
	userID string
}

// dialSocket returns a client and the status of its handshake.
func (i *instance) dialSocket(header http.Header) (*client, int) {
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(i.server.URL, "http", "ws", 1), header)
	require.NotNil(i.t, response, err)
	defer response.Body.Close()
	if err == nil {
		i.t.Cleanup(func() { socket.Close() })
	}
	return &client{t: i.t, socket: socket, userID: uuid.NewString()}, response.StatusCode
}

func (i *instance) connectUser(userID, companyID string) *client {
	c, _ := i.dialSocket(nil)
	c.userID = userID
	c.authenticate(companyID)
	return c
}

func (i *instance) connectClient() *client { return i.connectUser(uuid.NewString(), i.companyID) }

func (c *client) sendMessage(message any) { require.NoError(c.t, c.socket.WriteJSON(message)) }

func (c *client) authenticate(companyID string) {
	c.sendMessage(map[string]string{"type": "authenticate", "token": c.userID, "companyId": companyID})
	require.EqualValues(c.t, "ready", c.readMessage().Type)
}

// openQuestion opens a new question and returns how other users see it.
func (c *client) openQuestion(auditID string) api.Viewer {
	questionID := uuid.NewString()
	c.sendMessage(map[string]string{"type": "presence", "auditId": auditID, "questionId": questionID})
	return api.Viewer{UserID: c.userID, AuditID: auditID, QuestionID: questionID}
}

func (c *client) readData() ([]byte, error) {
	_ = c.socket.SetReadDeadline(time.Now().Add(waitTimeout)) // The read reports a closed socket.
	_, data, err := c.socket.ReadMessage()
	return data, err
}

func (c *client) readMessage() (message api.LiveServerMessage) {
	c.t.Helper()
	data, err := c.readData()
	require.NoError(c.t, err)
	require.NoError(c.t, json.Unmarshal(data, &message))
	return message
}

// expectViewers requires that the next message lists exactly the expected viewers.
func (c *client) expectViewers(expected ...api.Viewer) {
	c.t.Helper()
	message := c.readMessage()
	require.EqualValues(c.t, "presence", message.Type)
	require.NotNil(c.t, message.Viewers)
	assert.ElementsMatch(c.t, expected, *message.Viewers)
}

// waitForClose discards messages until the connection closes, and returns the close code.
func (c *client) waitForClose() int {
	c.t.Helper()
	for {
		if _, err := c.readData(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(c.t, err, &closeError)
			return closeError.Code
		}
	}
}
