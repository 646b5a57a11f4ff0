package systemtest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards a loopback port to PostgreSQL. Stopping and resuming it looks to a
// replica like a restart, without disturbing the server's other users.
type databaseProxy struct {
	databaseURL string

	t        *testing.T
	upstream *pgconn.Config

	mutex          sync.Mutex
	forwarding     context.Context // Canceled while the proxy is stopped.
	stopForwarding context.CancelFunc
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	upstream, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener := listenOnLoopback(t)
	proxiedURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(upstream.User, upstream.Password),
		Host:   listener.Addr().String(),
		Path:   upstream.Database,
	}
	proxy := &databaseProxy{databaseURL: proxiedURL.String(), t: t, upstream: upstream}
	proxy.resumeForwarding()

	var tasks sync.WaitGroup
	tasks.Go(func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				assert.ErrorIs(t, err, net.ErrClosed)
				return
			}
			tasks.Go(func() { proxy.forwardConnection(client) })
		}
	})
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		tasks.Wait()
	})
	return proxy
}

func (p *databaseProxy) resumeForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.forwarding, p.stopForwarding = context.WithCancel(p.t.Context())
}

// forwardConnection closes both connections when either ends or forwarding stops.
func (p *databaseProxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.forwarding)
	p.mutex.Unlock()
	defer cancel()

	var directions sync.WaitGroup
	defer directions.Wait()
	defer func() { assert.NoError(p.t, client.Close()) }()

	network, address := pgconn.NetworkAddress(p.upstream.Host, p.upstream.Port)
	server, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		p.t.Log("proxy refused a connection:", err)
		return
	}
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		if _, err := io.Copy(destination, source); err != nil {
			p.t.Log("proxied connection ended:", err)
		}
	}
	directions.Go(func() { copyStream(server, client) })
	directions.Go(func() { copyStream(client, server) })
	<-ctx.Done()
	assert.NoError(p.t, server.Close())
}
