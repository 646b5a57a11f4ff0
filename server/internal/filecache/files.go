package filecache

import (
	"bufio"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"kolkehila.app/server/internal/openapi"
)

// Large writes let Linux cache the file in large pages, which sendfile reads with less work.
const writeBufferBytes = 2 << 20

// verifyFile returns an error unless the file at path decompresses to expectedChecksum.
func verifyFile(path, expectedChecksum string) (fileInfo fs.FileInfo, err error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	if fileInfo, err = file.Stat(); err != nil {
		return nil, err
	}
	content, err := gzip.NewReader(file)
	if err != nil {
		return nil, fmt.Errorf("read gzip header: %w", err)
	}
	hash := sha256.New()
	if _, err := io.Copy(hash, content); err != nil {
		return nil, fmt.Errorf("decompress file: %w", err)
	}
	if actualChecksum := hex.EncodeToString(hash.Sum(nil)); actualChecksum != expectedChecksum {
		return nil, fmt.Errorf("expected SHA-256 %s, computed %s", expectedChecksum, actualChecksum)
	}
	return fileInfo, nil
}

// rebuildFile atomically replaces the file at path with the database's copy.
func (c *Cache) rebuildFile(ctx context.Context, community openapi.Community, path string) error {
	if err := os.MkdirAll(c.directory, directoryMode); err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(c.directory, filepath.Base(path)+".*.tmp")
	if err != nil {
		return err
	}
	buffer := bufio.NewWriterSize(temporaryFile, writeBufferBytes)
	compressor := gzip.NewWriter(buffer)
	err = errors.Join(
		c.store.WriteDirectory(ctx, community, compressor),
		compressor.Close(),
		buffer.Flush(),
		temporaryFile.Close(),
	)
	if err != nil {
		return errors.Join(err, os.Remove(temporaryFile.Name()))
	}
	return os.Rename(temporaryFile.Name(), path)
}

// removeOldFiles removes the earlier versions and abandoned temporary files of communityID. It
// keeps files newer than refreshTimeout, which a concurrent refresh may still need.
func (c *Cache) removeOldFiles(communityID, currentPath string) error {
	names, err := fs.Glob(os.DirFS(c.directory), communityID+".*"+fileExtension+"*")
	if err != nil {
		return err
	}
	for _, name := range names {
		path := filepath.Join(c.directory, name)
		fileInfo, err := os.Stat(path)
		if err == nil && path != currentPath && time.Since(fileInfo.ModTime()) > refreshTimeout {
			err = os.Remove(path)
		}
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
