package store_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"clausemark/server/internal/store/storetest"
)

func TestCheckSchemaNamesThePendingMigration(t *testing.T) {
	database := storetest.Open(t, storetest.CreateSchema(t))

	require.ErrorContains(t, database.CheckSchema(t.Context()), "0001_accounts.sql is pending")
}

func TestConcurrentMigrationsSucceed(t *testing.T) {
	database := storetest.Open(t, storetest.CreateSchema(t))

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return database.Migrate(t.Context()) })
	}

	require.NoError(t, group.Wait())
	require.NoError(t, database.CheckSchema(t.Context()))
}

func TestMigrateRefusesANewerSchema(t *testing.T) {
	database := storetest.New(t)
	require.NoError(t, database.DB.Exec("INSERT INTO schema_migrations (id) VALUES ('9999_future.sql')").Error)

	require.Error(t, database.Migrate(t.Context()))
}
