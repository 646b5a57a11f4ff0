package api

import (
	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/openapi"
)

// ListNotices handles GET /notices.
func (a *API) ListNotices(c *fiber.Ctx, params openapi.ListNoticesParams) error {
	if err := validateCommunityIDs("communities", params.Communities...); err != nil {
		return err
	}
	notices, err := a.store.ListNotices(c.UserContext(), params.Communities, params.Since)
	if err != nil {
		return err
	}
	return sendJSON(c, notices, params.IfNoneMatch)
}
