// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount    = 10
	maxConnectionIdleTime = 5 * time.Minute
	defaultConnectTimeout = 10 * time.Second
)

// Database is one connection pool behind both the GORM and the database/sql interface.
type Database struct {
	GORM *gorm.DB
	SQL  *sql.DB

	connectionConfig *pgx.ConnConfig
}

// Open returns an error if the PostgreSQL server at databaseURL does not answer.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}

	// GORM's log would contain names and numbers. Callers receive and log its errors instead.
	gormConfig := &gorm.Config{Logger: logger.Discard, DisableAutomaticPing: true}
	gormDB, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), gormConfig)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &Database{GORM: gormDB, SQL: pool, connectionConfig: connectionConfig}, nil
}

// OpenDedicatedConnection opens a connection outside the pool, as LISTEN needs. The caller closes it.
func (d *Database) OpenDedicatedConnection(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, d.connectionConfig)
}

// Close waits for running queries, then closes the pool. A failure is only logged: a TLS
// connection that PostgreSQL has already dropped fails to close, although no work was lost.
func (d *Database) Close() {
	if err := d.SQL.Close(); err != nil {
		slog.Warn("close database connections", "error", err)
	}
}
