package api_test

import (
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/api"
	"kolkehila.app/server/internal/httpserver"
	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

const directoryPath = "/communities/monsey/directory"

// startAPI serves, on a loopback port, a database in which monsey is published with three listings.
func startAPI(t *testing.T, corsOrigins ...string) (*testclient.Client, *testdatabase.Database) {
	t.Helper()
	db := testdatabase.New(t)
	db.AddPublishedCommunity("monsey", 3)

	logger := slog.New(slog.DiscardHandler)
	app := httpserver.NewApp(logger, nil)
	publicAPI, err := api.New(db.Database, t.TempDir(), logger)
	require.NoError(t, err)
	publicAPI.Register(app, corsOrigins)

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, httpserver.Serve(t.Context(), app, listener)) })
	t.Cleanup(serving.Wait)
	return testclient.New(t, listener.Addr().String()), db
}
