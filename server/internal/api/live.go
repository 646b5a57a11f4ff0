package api

import (
	"errors"
	"fmt"
	"net"
	"runtime/debug"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"

	"kolkehila.app/server/internal/live"
	"kolkehila.app/server/internal/openapi"
)

const (
	pingInterval       = 25 * time.Second // Under the 60 s after which proxies drop an idle socket.
	pongTimeout        = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
)

var errUnexpectedMessage = errors.New("the client sent a message")

// SubscribeToUpdates handles GET /live. Any origin may connect: the route uses no cookie, and its
// messages are as public as /communities.
func (a *API) SubscribeToUpdates(c *fiber.Ctx, params openapi.SubscribeToUpdatesParams) error {
	if err := validateCommunityIDs("communities", params.Communities...); err != nil {
		return err
	}
	if !websocket.IsWebSocketUpgrade(c) {
		return fiber.NewError(fiber.StatusUpgradeRequired, "Expected a WebSocket upgrade request")
	}

	// Subscribing before the handshake leaves no gap after the refetch that a client makes on open.
	subscription, err := a.hub.Subscribe(params.Communities)
	if err != nil {
		return fmt.Errorf("%w: %w", fiber.ErrServiceUnavailable, err)
	}
	// The socket handler never runs if the handshake fails.
	handshakeTimer := time.AfterFunc(socketWriteTimeout, func() { a.hub.Unsubscribe(subscription) })
	connection := c.Context().Conn()
	upgrade := websocket.New(func(socket *websocket.Conn) {
		handshakeTimer.Stop()
		a.serveSocket(socket, connection, subscription)
	}, websocket.Config{RecoverHandler: a.recoverSocketPanic})
	return upgrade(c)
}

// serveSocket returns when neither direction uses socket any more, because Fiber then reuses it.
// It closes the underlying connection, since socket.Close does nothing on a hijacked one.
func (a *API) serveSocket(socket *websocket.Conn, connection net.Conn, subscription *live.Subscription) {
	var directions errgroup.Group
	directions.Go(func() error {
		defer a.hub.Unsubscribe(subscription)
		return readControlFrames(socket)
	})
	directions.Go(func() error {
		return errors.Join(writeMessages(socket, subscription.Messages()), connection.Close())
	})
	// The text of a network error holds the client's address, so only its type is logged.
	a.logger.Debug("live socket closed", "error_type", fmt.Sprintf("%T", directions.Wait()))
}

// readControlFrames blocks until the client closes the socket, misses a pong or sends a message.
func readControlFrames(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return err
	}
	if _, _, err := socket.NextReader(); err != nil {
		return err
	}
	return errUnexpectedMessage
}

// writeMessages sends messages and pings, and a close frame when messages is closed.
func writeMessages(socket *websocket.Conn, messages <-chan openapi.LiveMessage) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-pingTicker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, computeWriteDeadline())
		case message, isOpen := <-messages:
			if !isOpen {
				closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
				return socket.WriteControl(websocket.CloseMessage, closeFrame, computeWriteDeadline())
			}
			err = errors.Join(socket.SetWriteDeadline(computeWriteDeadline()), socket.WriteJSON(message))
		}
		if err != nil {
			return err
		}
	}
}

func computeWriteDeadline() time.Time {
	return time.Now().Add(socketWriteTimeout)
}

// recoverSocketPanic replaces the library's handler, which sends the panic value to the client.
func (a *API) recoverSocketPanic(*websocket.Conn) {
	if value := recover(); value != nil {
		a.logger.Error("socket handler panicked", "panic", fmt.Sprint(value), "stack", string(debug.Stack()))
	}
}
