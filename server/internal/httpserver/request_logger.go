package httpserver

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
)

// newRequestLogger logs the route pattern of each request. It omits the path, the query and the
// client address, which can identify a person or hold a token.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startTime := time.Now()
		handlerErr := c.Next()
		if handlerErr != nil {
			if err := sendError(c, handlerErr); err != nil {
				return err
			}
		}

		status := c.Response().StatusCode()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", status),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if handlerErr != nil && status >= fiber.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", handlerErr.Error()))
		}
		logger.LogAttrs(c.UserContext(), level, "request", attributes...)
		return nil
	}
}
