// Package systemtest runs the kehila executable under faults and under load.
package systemtest

import (
	"context"
	"errors"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	// Makes a change to the server's packages invalidate this package's cached test results.
	_ "kolkehila.app/server/internal/api"
	_ "kolkehila.app/server/internal/httpserver"
)

var executablePath string

func TestMain(m *testing.M) {
	if err := buildAndRunTests(m); err != nil {
		log.Fatal(err)
	}
}

func buildAndRunTests(m *testing.M) (err error) {
	outputDirectory, err := os.MkdirTemp("", "kehila-systemtest-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(outputDirectory)) }()

	executablePath = filepath.Join(outputDirectory, "kehila")
	build := exec.CommandContext(context.Background(), "go", "build", "-o", executablePath, "../cmd/kehila")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build kehila: %w\n%s", err, output)
	}
	m.Run() // The test binary exits with this result after TestMain returns.
	return nil
}

// runProgram returns the output of a program, and fails the test unless it succeeds.
func runProgram(tb testing.TB, name string, arguments ...string) string {
	tb.Helper()
	output, err := exec.CommandContext(tb.Context(), name, arguments...).CombinedOutput()
	require.NoError(tb, err, "%s: %s", name, output)
	return string(output)
}
