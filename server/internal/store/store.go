// Package store reads published directories and notices from PostgreSQL.
package store

import "gorm.io/gorm"

// Store runs the read-only queries of the public API.
type Store struct {
	db *gorm.DB
}

// New returns a Store that queries db.
func New(db *gorm.DB) *Store {
	return &Store{db: db}
}
