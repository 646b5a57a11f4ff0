package main

import (
	"context"

	"kolkehila.app/server/internal/config"
	"kolkehila.app/server/internal/database"
)

// openDatabase connects to DATABASE_URL. The caller closes the result.
func openDatabase(ctx context.Context) (*database.Database, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.URL)
}
