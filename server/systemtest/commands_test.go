package systemtest

import (
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/testdatabase"
)

func runKehila(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	command := exec.CommandContext(t.Context(), executablePath, arguments...)
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL)
	output, err := command.CombinedOutput()
	return string(output), err
}

func TestMigratePreparesAnEmptyDatabaseForServing(t *testing.T) {
	t.Parallel()
	db := testdatabase.NewUnmigrated(t)

	output, err := runKehila(t, db.URL, "migrate")

	require.NoError(t, err, output)
	assert.Equal(t, http.StatusOK, startReplica(t, db.URL).Get("/readyz", nil).StatusCode)
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	t.Parallel()

	output, err := runKehila(t, testdatabase.NewUnmigrated(t).URL, "serve")

	require.EqualError(t, err, "exit status 1")
	assert.Contains(t, output, "run kehila migrate")
}

func TestAnUnknownCommandPrintsTheUsage(t *testing.T) {
	t.Parallel()

	output, err := runKehila(t, "", "start")

	require.EqualError(t, err, "exit status 1")
	assert.Contains(t, output, "kehila serve")
}
