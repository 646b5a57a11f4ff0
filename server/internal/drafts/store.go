// Package drafts reads and writes what editors work on: communities, draft listings, imports,
// versions and notices.
package drafts

import (
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"sync/atomic"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

// batchSize is the number of documents that one statement writes. The buffers of larger batches
// raise peak memory, because they do not fit in the gaps of a fragmented heap.
const batchSize = 250

var (
	// ErrNotFound reports a row that does not exist in the given community.
	ErrNotFound = errors.New("not found")
	// ErrDuplicateID reports a community id or an external id that is already in use.
	ErrDuplicateID = errors.New("id is already in use")
	// ErrStale reports a write that was based on drafts that have changed since.
	ErrStale = errors.New("the drafts have changed")
)

// Store runs the editors' queries.
type Store struct {
	db *gorm.DB
	// lastUpload is nil once it has been applied.
	lastUpload atomic.Pointer[parsedUpload]
}

// NewStore returns a Store that queries db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// wrapError adds the operation to err, and translates a missing record to ErrNotFound.
func wrapError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return fmt.Errorf("%s: %w", operation, ErrNotFound)
	default:
		return fmt.Errorf("%s: %w", operation, err)
	}
}

// requireAffectedRow returns ErrNotFound if the statement of result matched no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNotFound
	}
	return result.Error
}

// queryDocuments decodes the single JSON column of each row of query.
func queryDocuments[T any](query *gorm.DB) (documents []T, err error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rows.Next() {
		var encoded sql.RawBytes
		if err := rows.Scan(&encoded); err != nil {
			return nil, err
		}
		var document T
		if err := json.Unmarshal(encoded, &document); err != nil {
			return nil, err
		}
		documents = append(documents, document)
	}
	return documents, rows.Err()
}

// execInBatches runs statement with @documents bound to a JSON array and @owner_id to ownerID.
// Each batch is encoded while PostgreSQL runs the previous one.
func execInBatches[T any](tx *gorm.DB, statement, ownerID string, documents []T) error {
	var previousBatch errgroup.Group
	for batch := range slices.Chunk(documents, batchSize) {
		encoded, err := json.Marshal(batch)
		if err := errors.Join(previousBatch.Wait(), err); err != nil {
			return err
		}
		previousBatch.Go(func() error {
			return tx.Exec(statement, sql.Named("documents", string(encoded)), sql.Named("owner_id", ownerID)).Error
		})
	}
	return previousBatch.Wait()
}
