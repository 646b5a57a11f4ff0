//go:build mail

package mail_test

import (
	"bytes"
	"io"
	"log/slog"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/url"
	"os/exec"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/mail"
)

const deliveryTimeout = 30 * time.Second

var invitation = mail.Message{To: "rivka@example.org", Subject: "Invitation", Body: "שלום, https://example.org/?token=A"}

// inbox is the session of an SMTP server that refuses the first refusalCount recipients temporarily.
type inbox struct {
	refusalCount atomic.Int32
	messages     chan []byte
	credentials  atomic.Value
}

func (*inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (*inbox) Reset()                               {}
func (*inbox) Logout() error                        { return nil }

func (*inbox) AuthMechanisms() []string { return []string{sasl.Plain} }

func (i *inbox) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		i.credentials.Store(username + " " + password)
		return nil
	}), nil
}

func (i *inbox) Rcpt(string, *smtp.RcptOptions) error {
	if i.refusalCount.Add(-1) >= 0 {
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	return nil
}

func (i *inbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	i.messages <- content
	return err
}

func (i *inbox) waitForMessage(t *testing.T) (netmail.Header, string) {
	select {
	case content := <-i.messages:
		message, err := netmail.ReadMessage(bytes.NewReader(content))
		require.NoError(t, err)
		body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
		require.NoError(t, err)
		return message.Header, string(body)
	case <-time.After(deliveryTimeout):
		require.FailNow(t, "no message arrived")
		return nil, ""
	}
}

func listenOnFreePort(t *testing.T) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func startRedis(t *testing.T) (redisURL string) {
	listener := listenOnFreePort(t)
	address := listener.Addr().(*net.TCPAddr)
	require.NoError(t, listener.Close())
	server := exec.Command("redis-server", //nolint:noctx // It must outlive t.Context(), until the queue has stopped.
		"--bind", "127.0.0.1", "--port", strconv.Itoa(address.Port), "--save", "", "--dir", t.TempDir())
	require.NoError(t, server.Start(), "redis-server must be installed")
	t.Cleanup(func() {
		require.NoError(t, server.Process.Kill())
		require.ErrorContains(t, server.Wait(), "killed")
	})
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address.String())
		return err == nil && connection.Close() == nil
	}, deliveryTimeout, 20*time.Millisecond)
	return "redis://" + address.String()
}

func startServers(t *testing.T, user *url.Userinfo) (mail.Config, *inbox) {
	received := &inbox{messages: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return received, nil }))
	server.AllowInsecureAuth = true
	listener := listenOnFreePort(t)
	runUntilCleanup(t, func() error { return server.Serve(listener) })
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	smtpURL := url.URL{Scheme: "smtp", User: user, Host: listener.Addr().String()}
	return mail.Config{SMTPURL: smtpURL.String(), RedisURL: startRedis(t), From: "console@example.org"}, received
}

func runUntilCleanup(t *testing.T, run func() error) {
	var task sync.WaitGroup
	task.Go(func() { assert.NoError(t, run()) })
	t.Cleanup(task.Wait)
}

func startQueue(t *testing.T, user *url.Userinfo) (*mail.Queue, *inbox) {
	config, received := startServers(t, user)
	queue, err := mail.NewQueue(config, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	runUntilCleanup(t, func() error { return queue.Run(t.Context()) })
	return queue, received
}

func TestQueueDeliversAMessage(t *testing.T) {
	queue, received := startQueue(t, nil)

	require.NoError(t, queue.Enqueue(t.Context(), invitation))

	header, body := received.waitForMessage(t)
	assert.Equal(t, "<rivka@example.org>", header.Get("To"))
	assert.Equal(t, invitation.Subject, header.Get("Subject"))
	assert.Contains(t, body, invitation.Body)
}

func TestQueueAuthenticatesToALoopbackServerWithoutTLS(t *testing.T) {
	queue, received := startQueue(t, url.UserPassword("console", "p@ssword"))

	require.NoError(t, queue.Enqueue(t.Context(), invitation))

	received.waitForMessage(t)
	assert.Equal(t, "console p@ssword", received.credentials.Load())
}

func TestQueueRetriesATemporaryRefusal(t *testing.T) {
	queue, received := startQueue(t, nil)
	received.refusalCount.Store(1)

	require.NoError(t, queue.Enqueue(t.Context(), invitation))

	_, body := received.waitForMessage(t)
	assert.Contains(t, body, invitation.Body)
}
