package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"

	"kolkehila.app/server/internal/openapi"
)

// ErrSuperseded reports a directory file that a later publish has replaced.
var ErrSuperseded = errors.New("the directory file was superseded")

const chunkSizeBytes = 256 << 10

// One statement reads every chunk, so that they all belong to the same version.
const selectChunksQuery = `
	SELECT substring(content FROM chunk_start FOR @chunk_size)
	FROM directory_files
	JOIN directory_versions USING (community_id, version)
	CROSS JOIN generate_series(1, size_bytes::integer, @chunk_size) AS chunk_start
	WHERE community_id = @community_id AND sha256 = @sha256
	ORDER BY chunk_start`

// WriteDirectory streams the uncompressed directory file of community to output in constant
// memory. It returns ErrSuperseded if community.Sha256 is no longer the current checksum.
func (s *Store) WriteDirectory(ctx context.Context, community openapi.Community, output io.Writer) (err error) {
	rows, err := s.db.WithContext(ctx).Raw(selectChunksQuery,
		sql.Named("chunk_size", chunkSizeBytes),
		sql.Named("community_id", community.ID),
		sql.Named("sha256", community.Sha256),
	).Rows()
	if err != nil {
		return fmt.Errorf("query directory chunks: %w", err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	chunkCount := 0
	for ; rows.Next(); chunkCount++ {
		var chunk sql.RawBytes
		if err := rows.Scan(&chunk); err != nil {
			return fmt.Errorf("scan directory chunk %d: %w", chunkCount, err)
		}
		if _, err := output.Write(chunk); err != nil {
			return fmt.Errorf("write directory chunk %d: %w", chunkCount, err)
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read directory chunk %d: %w", chunkCount, err)
	}
	if chunkCount == 0 {
		return ErrSuperseded
	}
	return nil
}
