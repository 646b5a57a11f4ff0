package console

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/drafts"
)

func (h *Console) showPublish(c *fiber.Ctx) error {
	return h.renderPublish(c, nil)
}

func (h *Console) renderPublish(c *fiber.Ctx, refusal *drafts.PublishRefusedError) error {
	pending, err := h.drafts.CountPendingChanges(c.UserContext(), getCommunity(c).ID)
	if err != nil {
		return err
	}
	versions, err := h.drafts.ListVersions(c.UserContext(), getCommunity(c).ID)
	if err != nil {
		return err
	}
	return h.render(c, "publish", fiber.Map{
		"Pending": pending, "HasPending": pending != drafts.PendingChanges{}, "Versions": versions, "Refusal": refusal,
	})
}

func (h *Console) publish(c *fiber.Ctx) error {
	community := getCommunity(c)
	version, err := h.drafts.Publish(c.UserContext(), community.ID, getEditor(c).Email, readForm(c).Has("allow_mass_removal"))
	if refusal, isRefused := errors.AsType[*drafts.PublishRefusedError](err); isRefused {
		c.Status(fiber.StatusUnprocessableEntity)
		return h.renderPublish(c, refusal)
	}
	if err != nil {
		return err
	}
	return h.redirectWithMessage(c, community.Path+"/publish",
		fmt.Sprintf("Version %d is published, with %s.", version.Version, formatQuantity(version.ListingCount, "listing")))
}
