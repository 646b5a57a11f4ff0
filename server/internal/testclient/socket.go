package testclient

import (
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
)

// Socket is a connection to /live. Reads fail once Timeout has passed since it was opened.
type Socket struct {
	*websocket.Conn

	tb testing.TB
}

// OpenSocket subscribes to the comma-separated communityIDs until the test ends.
func (c *Client) OpenSocket(communityIDs string) *Socket {
	c.tb.Helper()
	url := "ws://" + c.address + "/live?communities=" + communityIDs
	connection, response, err := new(websocket.Dialer).DialContext(c.tb.Context(), url, nil)
	require.NoError(c.tb, err)
	require.NoError(c.tb, response.Body.Close())
	require.NoError(c.tb, connection.SetReadDeadline(time.Now().Add(Timeout)))
	c.tb.Cleanup(func() { require.NoError(c.tb, connection.Close()) })
	return &Socket{Conn: connection, tb: c.tb}
}

// WaitForMessage returns the next message of messageType, and skips those of the other type.
func (s *Socket) WaitForMessage(messageType openapi.LiveMessageType) openapi.LiveMessage {
	s.tb.Helper()
	for {
		_, data, err := s.ReadMessage()
		require.NoError(s.tb, err)
		if message := decodeValidJSON[openapi.LiveMessage](s.tb, "LiveMessage", data); message.Type == messageType {
			return message
		}
	}
}
