package systemtest

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

func startProxiedReplica(t *testing.T) (replica, *databaseProxy, *testdatabase.Database) {
	t.Helper()
	db := testdatabase.New(t)
	db.AddPublishedCommunity("monsey", 1)
	proxy := startDatabaseProxy(t, db.URL)
	return startReplica(t, proxy.databaseURL), proxy, db
}

func TestAReplicaWithoutItsDatabaseIsAliveButNotReady(t *testing.T) {
	t.Parallel()
	server, proxy, _ := startProxiedReplica(t)

	proxy.stopForwarding()

	waitForReadiness(t, server, http.StatusServiceUnavailable)
	assert.Equal(t, http.StatusOK, server.Get("/healthz", nil).StatusCode)
}

func TestAReplicaServesAgainAfterADatabaseRestart(t *testing.T) {
	t.Parallel()
	server, proxy, _ := startProxiedReplica(t)
	expectedDirectory := server.DownloadDirectory("monsey")

	proxy.stopForwarding()
	waitForReadiness(t, server, http.StatusServiceUnavailable)
	proxy.resumeForwarding()

	waitForReadiness(t, server, http.StatusOK)
	assert.Equal(t, expectedDirectory, server.DownloadDirectory("monsey"))
}

func TestAPublishMissedDuringADatabaseRestartIsAnnounced(t *testing.T) {
	t.Parallel()
	server, proxy, db := startProxiedReplica(t)
	socket := server.OpenSocket("lakewood")
	proxy.stopForwarding()
	waitForReadiness(t, server, http.StatusServiceUnavailable)
	db.AddPublishedCommunity("lakewood", 1)

	proxy.resumeForwarding()

	assert.Equal(t, "lakewood", socket.WaitForMessage(openapi.LiveMessageTypeDirectory).CommunityID)
}

func waitForReadiness(t *testing.T, server replica, expectedStatus int) {
	t.Helper()
	require.Eventually(t, func() bool { return server.Get("/readyz", nil).StatusCode == expectedStatus },
		testclient.Timeout, pollInterval)
}

// startRestoredReplica returns a replica that cached version 2 of monsey before its database was
// restored to version 1 with the commands of docs/operations.md.
func startRestoredReplica(t *testing.T) (replica, *testdatabase.Database) {
	t.Helper()
	db := testdatabase.New(t)
	db.AddPublishedCommunity("monsey", 1)
	server := startReplica(t, db.URL)
	backupPath := filepath.Join(t.TempDir(), "kehila.dump")
	runProgram(t, "pg_dump", "--format=custom", "--file="+backupPath, db.URL)

	db.RenameListing("monsey-1", "Edited After The Backup")
	db.PublishCommunity("monsey")
	require.Equal(t, 2, server.DownloadDirectory("monsey").DataVersion)

	runProgram(t, "pg_restore", "--clean", "--if-exists", "--single-transaction", "--dbname="+db.URL, backupPath)
	return server, db
}

func TestARestoredDatabaseIsServedWithoutARestart(t *testing.T) {
	t.Parallel()
	server, _ := startRestoredReplica(t)

	directory := server.DownloadDirectory("monsey")

	assert.Equal(t, []string{"Resident 1"}, directory.DisplayNames())
	assert.Equal(t, directory.Checksum, server.ListCommunities()[0].Sha256)
}

func TestAVersionNumberReusedAfterARestoreServesTheNewContent(t *testing.T) {
	t.Parallel()
	server, db := startRestoredReplica(t)

	db.RenameListing("monsey-1", "Edited After The Restore")
	require.Equal(t, 2, db.PublishCommunity("monsey"))

	assert.Equal(t, []string{"Edited After The Restore"}, server.DownloadDirectory("monsey").DisplayNames())
}
