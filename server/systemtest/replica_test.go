package systemtest

import (
	"context"
	"net"
	"os"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/testclient"
)

const (
	directoryPath = "/communities/monsey/directory"
	pollInterval  = 20 * time.Millisecond
)

// replica is a running kehila serve process with its own cache, and a client for it.
type replica struct {
	*testclient.Client

	address string
	command *exec.Cmd
}

func startReplica(tb testing.TB, databaseURL string) replica {
	tb.Helper()
	address := findFreeAddress(tb)
	command := newServerCommand(tb, executablePath, "serve")
	command.Env = append(os.Environ(),
		"DATABASE_URL="+databaseURL, "LISTEN_ADDRESS="+address, "CACHE_DIRECTORY="+tb.TempDir(), "LOG_LEVEL=warn")
	startServer(tb, command, address)
	return replica{Client: testclient.New(tb, address), address: address, command: command}
}

func newServerCommand(tb testing.TB, name string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(context.WithoutCancel(tb.Context()), name, arguments...)
	command.Stderr = tb.Output()
	return command
}

// startServer returns once address accepts connections, and stops command when the test ends.
func startServer(tb testing.TB, command *exec.Cmd, address string) {
	tb.Helper()
	require.NoError(tb, command.Start())
	tb.Cleanup(func() {
		if command.ProcessState == nil {
			stopServer(tb, command)
		}
	})
	require.Eventually(tb, func() bool { return isListening(tb, address) }, testclient.Timeout, pollInterval)
}

func stopServer(tb testing.TB, command *exec.Cmd) {
	tb.Helper()
	require.NoError(tb, command.Process.Signal(syscall.SIGTERM))
	require.NoError(tb, command.Wait())
}

func isListening(tb testing.TB, address string) bool {
	connection, err := new(net.Dialer).DialContext(tb.Context(), "tcp", address)
	return err == nil && connection.Close() == nil
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}

func findFreeAddress(tb testing.TB) string {
	tb.Helper()
	listener := listenOnLoopback(tb)
	require.NoError(tb, listener.Close())
	return listener.Addr().String()
}
