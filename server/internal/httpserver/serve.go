package httpserver

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
)

const shutdownTimeout = 25 * time.Second

// Serve handles requests on listener until ctx is canceled. It then stops accepting connections
// and waits up to shutdownTimeout for the running requests.
func Serve(ctx context.Context, app *fiber.App, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Listener(listener) }()

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	err := app.ShutdownWithTimeout(shutdownTimeout)
	if errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("requests were still running %s after the shutdown signal: %w", shutdownTimeout, err)
	}
	return err
}
