package main

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"clausemark/server/api"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/mail"
)

func newDevServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	service, err := accounts.NewService(server.Store, apitest.TokenSecret, bcrypt.MinCost)
	require.NoError(t, err)
	server.Router.(*gin.Engine).POST("/dev/companies", handleCreateCompany(server.Store, service))
	return server
}

func createCompany(server *apitest.Server, code string) int {
	member := gin.H{"email": "planner@example.com", "displayName": "Planner", "password": apitest.Password, "role": "planner"}
	return server.Send(apitest.Member{}, http.MethodPost, "/dev/companies", gin.H{"name": "Plant", "code": code, "members": []any{member}}).Code
}

func TestCompaniesShareAUserWithTheSameEmail(t *testing.T) {
	server := newDevServer(t)

	require.Equal(t, http.StatusOK, createCompany(server, "FIRST"))
	require.Equal(t, http.StatusOK, createCompany(server, "SECOND"))

	response := server.Send(apitest.Member{}, http.MethodPost, "/auth/sign-in", gin.H{"email": "planner@example.com", "password": apitest.Password})
	require.Len(t, apitest.DecodeOK[api.Session](t, response).User.Companies, 2)
}

func TestExistingCompanyCodeIsAConflict(t *testing.T) {
	server := newDevServer(t)
	require.Equal(t, http.StatusOK, createCompany(server, "FIRST"))

	require.Equal(t, http.StatusConflict, createCompany(server, "first"))
}

func TestMailFileStaysInItsDirectory(t *testing.T) {
	sender := fileSender{directory: t.TempDir()}

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "a/b@example.com", Subject: "Subject", Body: "Body"}))

	paths, err := filepath.Glob(filepath.Join(sender.directory, "*@example.com.txt"))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	content, err := os.ReadFile(paths[0])
	require.NoError(t, err)
	require.Equal(t, "To: a/b@example.com\nSubject: Subject\n\nBody", string(content))
}
