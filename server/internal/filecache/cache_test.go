package filecache

import (
	"bytes"
	"compress/gzip"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/store"
	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

var lastWeek = time.Now().AddDate(0, 0, -7)

type fixture struct {
	db        *testdatabase.Database
	cache     *Cache
	community openapi.Community
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	db := testdatabase.New(t)
	db.AddPublishedCommunity("monsey", 50)
	cache, err := New(t.TempDir(), store.New(db.GORM), slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	community, err := cache.store.FindCommunity(t.Context(), "monsey")
	require.NoError(t, err)
	return fixture{db: db, cache: cache, community: community}
}

// requireIntactFile opens the community's file, checks its content and returns its path.
func (f fixture) requireIntactFile(t *testing.T) string {
	t.Helper()
	file, sizeBytes, err := f.cache.Open(t.Context(), f.community)
	require.NoError(t, err)
	defer func() { require.NoError(t, file.Close()) }()
	reader, err := gzip.NewReader(io.LimitReader(file, sizeBytes))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Equal(t, f.community.Sha256, testclient.ParseDirectory(t, content).Checksum)
	return file.Name()
}

// rewriteFile replaces the content of the file at path and sets its modification time.
func rewriteFile(t *testing.T, path string, transform func([]byte) []byte, modificationTime time.Time) {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, transform(content), 0o600))
	require.NoError(t, os.Chtimes(path, time.Time{}, modificationTime))
}

func flipMiddleByte(content []byte) []byte {
	content[len(content)/2] ^= 0xff
	return content
}

func TestADamagedFileIsRebuilt(t *testing.T) {
	t.Parallel()
	var emptyGzip bytes.Buffer
	require.NoError(t, gzip.NewWriter(&emptyGzip).Close())

	for name, damageContent := range map[string]func([]byte) []byte{
		"emptied":            func([]byte) []byte { return nil },
		"truncated":          func(content []byte) []byte { return content[:len(content)/2] },
		"one byte flipped":   flipMiddleByte,
		"another valid file": func([]byte) []byte { return emptyGzip.Bytes() },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)

			rewriteFile(t, f.requireIntactFile(t), damageContent, lastWeek)

			f.requireIntactFile(t)
		})
	}
}

func TestDamageThatKeepsSizeAndTimeIsFoundWhenTheVerificationExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.requireIntactFile(t)
	fileInfo := f.cache.verifications[path].fileInfo
	rewriteFile(t, path, flipMiddleByte, fileInfo.ModTime())

	f.cache.verifications[path] = verification{fileInfo: fileInfo, expiresAt: lastWeek}

	f.requireIntactFile(t)
}

func TestADeletedCacheDirectoryIsRecreated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requireIntactFile(t)

	require.NoError(t, os.RemoveAll(f.cache.directory))

	f.requireIntactFile(t)
}

func TestAnIntactFileIsReusedAfterARestart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requireIntactFile(t)
	f.db.Exec("DELETE FROM directory_files")

	restartedCache, err := New(f.cache.directory, f.cache.store, f.cache.logger)
	require.NoError(t, err)
	f.cache = restartedCache

	f.requireIntactFile(t)
}

func TestConcurrentRequestsShareOneFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileInfos := make([]os.FileInfo, 20)

	var requests errgroup.Group
	for index := range fileInfos {
		requests.Go(func() error {
			file, _, err := f.cache.Open(t.Context(), f.community)
			if err != nil {
				return err
			}
			t.Cleanup(func() { assert.NoError(t, file.Close()) })
			fileInfos[index], err = file.Stat()
			return err
		})
	}
	require.NoError(t, requests.Wait())

	for _, fileInfo := range fileInfos {
		assert.True(t, os.SameFile(fileInfos[0], fileInfo))
	}
}

func TestASupersededVersionIsReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.db.RenameListing("monsey-1", "Dovid Rosenfeld")
	f.db.PublishCommunity("monsey")

	_, _, err := f.cache.Open(t.Context(), f.community)

	assert.ErrorIs(t, err, store.ErrSuperseded)
}

func TestDamagedDatabaseContentIsNotServed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.db.Exec("UPDATE directory_files SET content = set_byte(content, 100, 0)")

	_, _, err := f.cache.Open(t.Context(), f.community)

	assert.ErrorContains(t, err, "expected SHA-256 "+f.community.Sha256)
}

func TestOnlyOldFilesOfTheSameCommunityAreRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createFile := func(name string, modificationTime time.Time) string {
		path := filepath.Join(f.cache.directory, name)
		require.NoError(t, os.WriteFile(path, nil, 0o600))
		require.NoError(t, os.Chtimes(path, time.Time{}, modificationTime))
		return path
	}
	createFile("monsey.old.ndjson.gz", lastWeek)
	createFile("monsey.old.ndjson.gz.1.tmp", lastWeek)
	expectedPaths := []string{
		createFile("monsey.next.ndjson.gz.2.tmp", time.Now()),
		createFile("monsey-north.old.ndjson.gz", lastWeek),
		createFile("monsey.xlsx", lastWeek),
	}

	expectedPaths = append(expectedPaths, f.requireIntactFile(t))

	paths, err := filepath.Glob(filepath.Join(f.cache.directory, "*"))
	require.NoError(t, err)
	assert.ElementsMatch(t, expectedPaths, paths)
}
