package console

import (
	"errors"
	"fmt"
	"net/url"
	"time"
	_ "time/tzdata" // Communities' time zones must load on a host that has no zoneinfo files.

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/drafts"
)

type localKey int

const (
	editorKey localKey = iota
	communityKey
	csrfTokenKey
)

// currentCommunity is the community that a request's path names.
type currentCommunity struct {
	drafts.Community

	// Path is the prefix of the community's pages.
	Path     string
	Location *time.Location
}

// getEditor returns nil before requireEditor has run.
func getEditor(c *fiber.Ctx) *account.Editor {
	editor, _ := c.Locals(editorKey).(*account.Editor)
	return editor
}

// getCommunity returns nil before requireCommunity has run.
func getCommunity(c *fiber.Ctx) *currentCommunity {
	community, _ := c.Locals(communityKey).(*currentCommunity)
	return community
}

func buildCommunityPath(communityID string) string {
	return rootPath + "/communities/" + communityID
}

func (h *Console) requireEditor(c *fiber.Ctx) error {
	editor, err := h.sessions.FindEditor(c.UserContext(), c.Cookies(sessionCookieName))
	switch {
	case errors.Is(err, account.ErrNotFound) && c.Method() == fiber.MethodGet:
		return c.Redirect(rootPath+"/sign-in?next="+url.QueryEscape(c.OriginalURL()), fiber.StatusSeeOther)
	case errors.Is(err, account.ErrNotFound):
		return c.Redirect(rootPath+"/sign-in?expired", fiber.StatusSeeOther)
	case err != nil:
		return err
	}
	c.Locals(editorKey, &editor)
	return c.Next()
}

func requireAdministrator(c *fiber.Ctx) error {
	if !getEditor(c).IsAdministrator {
		return fiber.NewError(fiber.StatusForbidden, "Only an administrator can open this page.")
	}
	return c.Next()
}

// requireCommunity answers for another editor's community as it does for one that does not exist.
func (h *Console) requireCommunity(c *fiber.Ctx) error {
	if !getEditor(c).CanEdit(c.Params("communityID")) {
		return fiber.ErrNotFound
	}
	community, err := h.drafts.FindCommunity(c.UserContext(), c.Params("communityID"))
	if err != nil {
		return err
	}
	location, err := time.LoadLocation(community.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone of community %q: %w", community.ID, err)
	}
	c.Locals(communityKey, &currentCommunity{Community: community, Path: buildCommunityPath(community.ID), Location: location})
	return c.Next()
}
