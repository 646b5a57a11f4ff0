package migrations_test

import (
	"database/sql"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

const publishMonsey = "SELECT * FROM publish_community('monsey')"

// newDatabaseWithDrafts holds the unpublished community monsey.
func newDatabaseWithDrafts(t *testing.T, listingCount int) *testdatabase.Database {
	t.Helper()
	db := testdatabase.New(t)
	db.AddCommunity("monsey")
	db.AddListings("monsey", listingCount)
	return db
}

// newPublishedDatabase holds the community monsey at version 1.
func newPublishedDatabase(t *testing.T, listingCount int) *testdatabase.Database {
	t.Helper()
	db := testdatabase.New(t)
	db.AddPublishedCommunity("monsey", listingCount)
	return db
}

func readFile(db *testdatabase.Database) string {
	return testdatabase.QueryValue[string](db, "SELECT content FROM directory_files WHERE community_id = 'monsey'")
}

func readDirectory(t *testing.T, db *testdatabase.Database) testclient.Directory {
	t.Helper()
	return testclient.ParseDirectory(t, []byte(readFile(db)))
}

// requireRefusal runs statement and returns the error with which PostgreSQL refuses it.
func requireRefusal(t *testing.T, db *testdatabase.Database, statement string) *pgconn.PgError {
	t.Helper()
	_, err := db.SQL.ExecContext(t.Context(), statement)
	var refusal *pgconn.PgError
	require.ErrorAs(t, err, &refusal)
	return refusal
}

// execUncommitted runs statement in a transaction, which is rolled back if the test leaves it open.
func execUncommitted(t *testing.T, db *testdatabase.Database, statement string) *sql.Tx {
	t.Helper()
	transaction, err := db.SQL.BeginTx(t.Context(), nil)
	require.NoError(t, err)
	_, err = transaction.ExecContext(t.Context(), statement)
	require.NoError(t, err)
	return transaction
}
