// Package migrations embeds the goose migrations that define the database schema.
package migrations

import "embed"

// Files holds every SQL migration.
//
//go:embed *.sql
var Files embed.FS
