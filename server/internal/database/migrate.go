package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"kolkehila.app/server/migrations"
)

// ErrPendingMigrations reports a schema that is older than this program.
var ErrPendingMigrations = errors.New("the database has pending migrations; run kehila migrate")

// Migrate applies the pending migrations and returns their count. An advisory lock serializes
// concurrent callers.
func (d *Database) Migrate(ctx context.Context) (int, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := d.newMigrationProvider(goose.WithSessionLocker(locker))
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema returns ErrPendingMigrations if Migrate has work to do.
func (d *Database) CheckSchema(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return ErrPendingMigrations
	}
	return nil
}

func (d *Database) newMigrationProvider(options ...goose.ProviderOption) (*goose.Provider, error) {
	provider, err := goose.NewProvider(goose.DialectPostgres, d.SQL, migrations.Files, options...)
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}
