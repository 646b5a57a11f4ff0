// Package filecache keeps the current directory file of each community on disk, gzipped.
// Its files may be deleted or damaged at any time: they are rebuilt from the database.
package filecache

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"maps"
	"os"
	"path/filepath"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/store"
)

const (
	fileExtension = ".ndjson.gz"
	directoryMode = 0o700
	// A refresh holds a core and a database connection, so a cold cache must not start them all.
	maxConcurrentRefreshes = 2
	refreshTimeout         = 2 * time.Minute
	// Bounds how long damage that changes neither size nor modification time can be served.
	verificationLifetime = 5 * time.Minute
)

var errUnverified = errors.New("the cache file is missing or not verified")

// Cache is safe for concurrent use, and processes may share its directory.
type Cache struct {
	directory string
	store     *store.Store
	logger    *slog.Logger

	refreshGroup singleflight.Group
	refreshSlots *semaphore.Weighted

	mutex         sync.Mutex
	verifications map[string]verification // By file path.
}

// verification records the state of a file when its checksum was found correct.
type verification struct {
	fileInfo  fs.FileInfo
	expiresAt time.Time
}

// New creates directory if it is missing.
func New(directory string, store *store.Store, logger *slog.Logger) (*Cache, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create CACHE_DIRECTORY: %w", err)
	}
	return &Cache{
		directory:     directory,
		store:         store,
		logger:        logger,
		refreshSlots:  semaphore.NewWeighted(maxConcurrentRefreshes),
		verifications: map[string]verification{},
	}, nil
}

// Open returns the gzipped directory file of community, which the caller closes, and its size in
// bytes. It returns store.ErrSuperseded if that file is neither cached nor current.
func (c *Cache) Open(ctx context.Context, community openapi.Community) (*os.File, int64, error) {
	path := filepath.Join(c.directory, community.ID+"."+community.Sha256+fileExtension)
	for {
		file, sizeBytes, err := c.openVerifiedFile(path)
		if !errors.Is(err, errUnverified) {
			return file, sizeBytes, err
		}
		// The refresh outlives ctx, because other requests may be waiting for the same file.
		results := c.refreshGroup.DoChan(path, func() (any, error) {
			return nil, c.refreshFile(context.WithoutCancel(ctx), community, path)
		})
		select {
		case result := <-results:
			err = result.Err
		case <-ctx.Done():
			err = ctx.Err()
		}
		if err != nil {
			return nil, 0, fmt.Errorf("cache directory file of %q: %w", community.ID, err)
		}
	}
}

func (c *Cache) openVerifiedFile(path string) (*os.File, int64, error) {
	file, err := os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, 0, errUnverified
	}
	if err != nil {
		return nil, 0, err
	}
	fileInfo, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	if !c.isVerified(path, fileInfo) {
		return nil, 0, errors.Join(errUnverified, file.Close())
	}
	return file, fileInfo.Size(), nil
}

// refreshFile verifies the file at path, and rebuilds it if it is missing or damaged.
func (c *Cache) refreshFile(ctx context.Context, community openapi.Community, path string) error {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	if err := c.refreshSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer c.refreshSlots.Release(1)

	fileInfo, err := verifyFile(path, community.Sha256)
	if err != nil {
		if !errors.Is(err, fs.ErrNotExist) {
			c.logger.Warn("rebuilding damaged cache file", "path", path, "error", err)
		}
		if err := c.rebuildFile(ctx, community, path); err != nil {
			return err
		}
		if fileInfo, err = verifyFile(path, community.Sha256); err != nil {
			return err
		}
	}
	c.recordVerification(path, fileInfo)
	if err := c.removeOldFiles(community.ID, path); err != nil {
		c.logger.Warn("cannot remove old cache files", "error", err)
	}
	return nil
}

func (c *Cache) isVerified(path string, fileInfo fs.FileInfo) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	recorded, isRecorded := c.verifications[path]
	return isRecorded &&
		time.Now().Before(recorded.expiresAt) &&
		recorded.fileInfo.Size() == fileInfo.Size() &&
		recorded.fileInfo.ModTime().Equal(fileInfo.ModTime())
}

func (c *Cache) recordVerification(path string, fileInfo fs.FileInfo) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	now := time.Now()
	maps.DeleteFunc(c.verifications, func(_ string, v verification) bool { return now.After(v.expiresAt) })
	c.verifications[path] = verification{fileInfo: fileInfo, expiresAt: now.Add(verificationLifetime)}
}
