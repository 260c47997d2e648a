// Package apitest runs the router against a real PostgreSQL for tests.
package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"clausemark/server/api"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/metrics"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/storetest"
)

// Password is the password of every user that CreateMember makes.
const Password = "correct horse battery"

// TokenSecret signs the tokens and codes of every test server.
const TokenSecret = "test-secret-with-at-least-32-bytes"

func init() { gin.SetMode(gin.TestMode) }

// Server is a router with its own schema and an adjustable clock.
type Server struct {
	Store        *store.Store
	Router       http.Handler
	Dependencies httpapi.Dependencies

	t           testing.TB
	clockOffset atomic.Int64
}

// Member is a signed-in user with an active company. The zero value is an
// anonymous caller.
type Member struct {
	auth.Tokens
	Email     string
	CompanyID string
}

// NewServer returns a server on a new schema. Each option adjusts the dependencies.
func NewServer(t testing.TB, options ...func(*httpapi.Dependencies)) *Server {
	t.Helper()
	server := &Server{t: t, Store: storetest.New(t)}
	server.Store.Now = func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) }
	server.Dependencies = httpapi.Dependencies{
		Store:       server.Store,
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Metrics:     metrics.New(server.Store),
		TokenSecret: TokenSecret,
		BcryptCost:  bcrypt.MinCost,
	}
	for _, option := range options {
		option(&server.Dependencies)
	}
	router, err := httpapi.NewRouter(server.Dependencies)
	require.NoError(t, err)
	server.Router = router
	return server
}

// AdvanceClock moves the server's clock forward by duration.
func (s *Server) AdvanceClock(duration time.Duration) { s.clockOffset.Add(int64(duration)) }

// CreateCompany creates a company without members and returns its id.
func (s *Server) CreateCompany() string {
	s.t.Helper()
	id := uuid.NewString()
	require.NoError(s.t, s.Store.DB.Exec("INSERT INTO companies (id, code, name) VALUES (?, ?, 'Test Company')", id, strings.ToUpper(id)).Error)
	require.NoError(s.t, s.Store.DB.Exec("INSERT INTO company_clocks (company_id) VALUES (?)", id).Error)
	return id
}

// CreateMember creates a user with role in companyID and starts a session.
func (s *Server) CreateMember(companyID string, role api.Role) Member {
	s.t.Helper()
	userID := uuid.NewString()
	member := Member{Email: userID + "@example.com", CompanyID: companyID}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(s.t, err)
	require.NoError(s.t, s.Store.DB.Exec(
		"INSERT INTO users (id, email, display_name, language, password_hash) VALUES (?, ?, ?, 'en', ?)",
		userID, member.Email, "Test "+string(role), string(passwordHash)).Error)
	require.NoError(s.t, s.Store.WriteCompany(s.t.Context(), companyID, func(tx *store.CompanyTx) error {
		return tx.DB.Exec("INSERT INTO memberships (company_id, user_id, role, removed, changed_at) VALUES (?, ?, ?, false, ?)",
			companyID, userID, role, tx.NextStamp()).Error
	}))
	member.UserID = userID
	return s.StartSession(member)
}

// StartSession returns member with the tokens of a new session.
func (s *Server) StartSession(member Member) Member {
	s.t.Helper()
	tokens, err := auth.NewSessions(s.Store, TokenSecret).Start(s.Store.DB, member.UserID)
	require.NoError(s.t, err)
	member.Tokens = tokens
	return member
}

// NewRequest returns a request with the token and the company of caller.
func (s *Server) NewRequest(caller Member, method, path string, body io.Reader) *http.Request {
	request := httptest.NewRequestWithContext(s.t.Context(), method, path, body)
	if caller.SessionToken != "" {
		request.Header.Set("Authorization", "Bearer "+caller.SessionToken)
	}
	if caller.CompanyID != "" {
		request.Header.Set("X-Company-Id", caller.CompanyID)
	}
	return request
}

// NewJSONRequest is NewRequest with body encoded as JSON. body may be nil.
func (s *Server) NewJSONRequest(caller Member, method, path string, body any) *http.Request {
	s.t.Helper()
	if body == nil {
		return s.NewRequest(caller, method, path, http.NoBody)
	}
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	request := s.NewRequest(caller, method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return request
}

// Serve passes request to the router.
func (s *Server) Serve(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	s.Router.ServeHTTP(response, request)
	return response
}

// Send serves a JSON request from caller.
func (s *Server) Send(caller Member, method, path string, body any) *httptest.ResponseRecorder {
	s.t.Helper()
	return s.Serve(s.NewJSONRequest(caller, method, path, body))
}

// DecodeOK requires status 200 and returns the decoded body.
func DecodeOK[Body any](t testing.TB, response *httptest.ResponseRecorder) Body {
	t.Helper()
	RequireStatus(t, response, http.StatusOK)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

// RequireStatus requires the expected status and prints the body otherwise.
func RequireStatus(t testing.TB, response *httptest.ResponseRecorder, expected int) {
	t.Helper()
	require.Equal(t, expected, response.Code, response.Body.String())
}

// RequireError requires an error response with expectedCode and returns it.
func RequireError(t testing.TB, response *httptest.ResponseRecorder, expectedCode api.ErrorCode) api.Error {
	t.Helper()
	var body api.Error
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body), "status %d", response.Code)
	require.Equal(t, expectedCode, body.Code, "status %d: %s", response.Code, response.Body.String())
	return body
}
