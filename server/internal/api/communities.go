package api

import (
	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/openapi"
)

// ListCommunities handles GET /communities.
func (a *API) ListCommunities(c *fiber.Ctx, params openapi.ListCommunitiesParams) error {
	communities, err := a.store.ListCommunities(c.UserContext())
	if err != nil {
		return err
	}
	return sendJSON(c, communities, params.IfNoneMatch)
}
