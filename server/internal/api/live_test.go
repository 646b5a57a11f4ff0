package api_test

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLiveRefusesAPlainHTTPRequest(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	assert.Equal(t, http.StatusUpgradeRequired, client.Get("/live?communities=monsey", nil).StatusCode)
}

func TestLiveClosesTheSocketOfAClientThatSendsAMessage(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)
	socket := client.OpenSocket("monsey")

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte("hello")))

	_, _, err := socket.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseGoingAway}, err)
}
