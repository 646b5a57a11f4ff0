package api

import (
	"fmt"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/openapi"
)

// GetLiveness handles GET /healthz.
func (a *API) GetLiveness(c *fiber.Ctx) error {
	return sendHealthy(c)
}

// GetReadiness handles GET /readyz.
func (a *API) GetReadiness(c *fiber.Ctx) error {
	if err := a.db.CheckSchema(c.UserContext()); err != nil {
		return fmt.Errorf("%w: %w", fiber.ErrServiceUnavailable, err)
	}
	return sendHealthy(c)
}

func sendHealthy(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.JSON(openapi.Health{Status: openapi.HealthStatusOk})
}
