// Package httpserver configures and runs the Fiber app on which the API and the console mount.
package httpserver

import (
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	fiberrecover "github.com/gofiber/fiber/v2/middleware/recover"

	"kolkehila.app/server/internal/openapi"
)

const (
	maxHeaderBytes = 16 << 10 // Fits a query with 200 community ids of 64 characters.
	maxBodyBytes   = 1 << 10  // No API route reads a body. The console sets its own limits.

	readTimeout  = 10 * time.Second
	writeTimeout = 30 * time.Minute // One deadline covers a whole download on a slow network.
	idleTimeout  = 75 * time.Second
)

// NewApp returns an app with no routes. Ctx.IP reads X-Real-IP only from trustedProxies.
func NewApp(logger *slog.Logger, trustedProxies []string) *fiber.App {
	app := fiber.New(fiber.Config{
		Immutable:               true,
		DisableStartupMessage:   true,
		ErrorHandler:            sendError,
		ReadBufferSize:          maxHeaderBytes,
		BodyLimit:               maxBodyBytes,
		ReadTimeout:             readTimeout,
		WriteTimeout:            writeTimeout,
		IdleTimeout:             idleTimeout,
		ProxyHeader:             "X-Real-IP",
		EnableTrustedProxyCheck: true,
		EnableIPValidation:      true,
		TrustedProxies:          trustedProxies,
	})
	app.Use(newRequestLogger(logger))
	app.Use(fiberrecover.New(fiberrecover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(_ *fiber.Ctx, value any) {
			logger.Error("handler panicked", "panic", fmt.Sprint(value), "stack", string(debug.Stack()))
		},
	}))
	app.Use(setCommonHeaders)
	return app
}

func setCommonHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// sendError sends the status and message of a *fiber.Error. Any other error is a 500 with no detail.
func sendError(c *fiber.Ctx, err error) error {
	publicError, isPublic := errors.AsType[*fiber.Error](err)
	if !isPublic {
		publicError = fiber.ErrInternalServerError
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Response().Header.Del(fiber.HeaderETag)
	return c.Status(publicError.Code).JSON(openapi.ErrorBody{Message: publicError.Message})
}
