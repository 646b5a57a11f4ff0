package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/database"
	"kolkehila.app/server/internal/testdatabase"
)

func TestMigrateAppliesNothingToACurrentSchema(t *testing.T) {
	t.Parallel()
	db := testdatabase.New(t)

	appliedCount, err := db.Migrate(t.Context())

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
}

func TestCheckSchemaReportsPendingMigrations(t *testing.T) {
	t.Parallel()
	db := testdatabase.NewUnmigrated(t)

	assert.ErrorIs(t, db.CheckSchema(t.Context()), database.ErrPendingMigrations)
}
