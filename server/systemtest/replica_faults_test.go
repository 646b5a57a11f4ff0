package systemtest

import (
	"io"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

const largeListingCount = 1000

// newLargeDirectory publishes 15 MB, more than socket buffers hold, so an unread download stalls.
func newLargeDirectory(t *testing.T) *testdatabase.Database {
	t.Helper()
	db := testdatabase.New(t)
	db.AddCommunity("monsey")
	db.AddListings("monsey", largeListingCount)
	db.Exec("UPDATE listings SET details = repeat('a', 15000)")
	db.PublishCommunity("monsey")
	return db
}

func startDownload(t *testing.T, server replica) (body io.Reader, checksum string) {
	t.Helper()
	response := server.StartRequest(directoryPath, http.Header{"Accept-Encoding": {"identity"}})
	t.Cleanup(func() { require.NoError(t, response.Body.Close()) })
	return response.Body, response.Header.Get("X-Checksum-Sha256")
}

func TestADownloadCutByAKilledReplicaSucceedsOnAnother(t *testing.T) {
	t.Parallel()
	db := newLargeDirectory(t)
	killedReplica, survivingReplica := startReplica(t, db.URL), startReplica(t, db.URL)
	body, expectedChecksum := startDownload(t, killedReplica)

	require.NoError(t, killedReplica.command.Process.Kill())
	require.EqualError(t, killedReplica.command.Wait(), "signal: killed")

	_, err := io.ReadAll(body)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Equal(t, expectedChecksum, survivingReplica.DownloadDirectory("monsey").Checksum)
}

func TestATerminatedReplicaFinishesARunningDownload(t *testing.T) {
	t.Parallel()
	server := startReplica(t, newLargeDirectory(t).URL)
	body, expectedChecksum := startDownload(t, server)

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	require.Eventually(t, func() bool { return !isListening(t, server.address) }, testclient.Timeout, pollInterval)

	content, err := io.ReadAll(body)
	require.NoError(t, err)
	assert.Equal(t, expectedChecksum, testclient.ParseDirectory(t, content).Checksum)
	assert.NoError(t, server.command.Wait())
}

func TestAnOpenSocketDoesNotPreventShutdown(t *testing.T) {
	t.Parallel()
	server := startReplica(t, testdatabase.New(t).URL)
	server.OpenSocket("monsey")

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, server.command.Wait())
}

func TestAPublishIsAnnouncedOnEveryReplica(t *testing.T) {
	t.Parallel()
	db := testdatabase.New(t)
	sockets := []*testclient.Socket{
		startReplica(t, db.URL).OpenSocket("monsey"),
		startReplica(t, db.URL).OpenSocket("lakewood,monsey"),
	}

	db.AddPublishedCommunity("monsey", 1)

	expected := openapi.LiveMessage{Type: openapi.LiveMessageTypeDirectory, CommunityID: "monsey", DataVersion: new(1)}
	for _, socket := range sockets {
		assert.Equal(t, expected, socket.WaitForMessage(openapi.LiveMessageTypeDirectory))
	}
}
