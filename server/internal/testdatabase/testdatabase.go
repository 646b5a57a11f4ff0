// Package testdatabase gives each test its own database on the server that DATABASE_URL names.
package testdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/database"
)

const defaultDatabaseURL = "postgres:///kol_kehila_dev"

// Database is a temporary database. Its methods fail the test on any error.
type Database struct {
	*database.Database

	URL string

	tb testing.TB
}

// New creates a migrated database that is dropped when the test ends.
func New(tb testing.TB) *Database {
	tb.Helper()
	db := NewUnmigrated(tb)
	_, err := db.Migrate(tb.Context())
	require.NoError(tb, err)
	return db
}

// NewUnmigrated creates an empty database that is dropped when the test ends.
func NewUnmigrated(tb testing.TB) *Database {
	tb.Helper()
	name := "kol_kehila_test_" + strings.ToLower(rand.Text())
	execOnServer(tb, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'")
	tb.Cleanup(func() { dropDatabase(tb, name) })

	databaseURL := buildURL(tb, name)
	db, err := database.Open(tb.Context(), databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(db.Close)
	return &Database{Database: db, URL: databaseURL, tb: tb}
}

// Exec runs statement with $1-style arguments. Without arguments it accepts several statements.
func (d *Database) Exec(statement string, arguments ...any) {
	d.tb.Helper()
	_, err := d.SQL.ExecContext(d.tb.Context(), statement, arguments...)
	require.NoError(d.tb, err)
}

// QueryValue returns the single value that query selects.
func QueryValue[T any](d *Database, query string, arguments ...any) T {
	d.tb.Helper()
	var value T
	require.NoError(d.tb, d.SQL.QueryRowContext(d.tb.Context(), query, arguments...).Scan(&value))
	return value
}

func buildURL(tb testing.TB, databaseName string) string {
	tb.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(tb, err)
	require.Contains(tb, []string{"postgres", "postgresql"}, databaseURL.Scheme, "scheme of DATABASE_URL")
	databaseURL.Path = "/" + databaseName
	return databaseURL.String()
}

// dropDatabase avoids WITH (FORCE), which fails for an ordinary user while autovacuum is connected.
func dropDatabase(tb testing.TB, name string) {
	tb.Helper()
	execOnServer(tb, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = current_user AND datname = '"+name+"'")
	execOnServer(tb, "DROP DATABASE "+name)
}

// execOnServer connects to the postgres database, because the one in DATABASE_URL may not exist.
func execOnServer(tb testing.TB, statement string) {
	tb.Helper()
	ctx := context.WithoutCancel(tb.Context()) // The test's context is canceled before cleanup.
	connection, err := pgx.Connect(ctx, buildURL(tb, "postgres"))
	require.NoError(tb, err, "set DATABASE_URL to a PostgreSQL server on which this user can create databases")
	defer func() { require.NoError(tb, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(tb, err)
}
