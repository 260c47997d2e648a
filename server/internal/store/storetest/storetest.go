// Package storetest gives each test its own schema in a real PostgreSQL.
package storetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/internal/store"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"
	maxConnections     = 8
)

// prepareDatabase creates the test database on the server at DATABASE_URL.
var prepareDatabase = sync.OnceValues(func() (url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return url.URL{}, err
	}
	databaseURL.Path = "/clausemark_test"
	return *databaseURL, store.CreateDatabaseIfAbsent(context.Background(), databaseURL.String())
})

// CreateSchema returns the URL of an empty schema that is dropped after the test.
func CreateSchema(t testing.TB) string {
	t.Helper()
	databaseURL, err := prepareDatabase()
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set DATABASE_URL")

	schema := "test_" + strings.ToLower(rand.Text())
	query := databaseURL.Query()
	query.Set("search_path", schema)
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()

	executeStatement(t, databaseURL.String(), "CREATE SCHEMA "+schema)
	t.Cleanup(func() { executeStatement(t, databaseURL.String(), "DROP SCHEMA "+schema+" CASCADE") })
	return databaseURL.String()
}

// Open returns a store on databaseURL that is closed after the test.
func Open(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

// New returns a store on a new, migrated schema.
func New(t testing.TB) *store.Store {
	t.Helper()
	database := Open(t, CreateSchema(t))
	require.NoError(t, database.Migrate(t.Context()))
	return database
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	database, err := store.Open(context.Background(), databaseURL, 1)
	require.NoError(t, err)
	defer database.Close()
	require.NoError(t, database.DB.Exec(statement).Error)
}
