package console

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/sheet"
)

const (
	maxFormBytes      = 1 << 20
	uploadReadTimeout = 10 * time.Minute
	requestTimeout    = 5 * time.Minute

	contentSecurityPolicy = "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

// chooseRequestLimits runs before the body is read. Only an editor may send a large one. That
// includes one whose session has expired, because a refused body gets no page that says so.
func (h *Console) chooseRequestLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if !header.IsPost() || !bytes.HasPrefix(header.RequestURI(), []byte(rootPath+"/")) {
		return fasthttp.RequestConfig{}
	}
	if !h.sessions.IsRecentToken(string(header.Cookie(sessionCookieName))) {
		return fasthttp.RequestConfig{MaxRequestBodySize: maxFormBytes}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: sheet.MaxFileBytes + maxFormBytes, ReadTimeout: uploadReadTimeout}
}

func setPageHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	// The static file middleware leaves 404 set when it passes a request on.
	c.Status(fiber.StatusOK)
	return c.Next()
}

// validateRequest refuses a path that PostgreSQL cannot compare, and a compressed body, which
// fasthttp would expand without a limit.
func validateRequest(c *fiber.Ctx) error {
	if !utf8.ValidString(c.Path()) || c.Get(fiber.HeaderContentEncoding) != "" {
		return fiber.ErrBadRequest
	}
	return c.Next()
}

func setDeadline(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), requestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}

func (h *Console) acquireSpreadsheetSlot(c *fiber.Ctx) error {
	if err := h.spreadsheetSlot.Acquire(c.UserContext(), 1); err != nil {
		return fmt.Errorf("wait for another import or export: %w", err)
	}
	defer h.spreadsheetSlot.Release(1)
	return c.Next()
}

// renderErrors maps each error to a page. Only the message of a *fiber.Error is shown.
func (h *Console) renderErrors(c *fiber.Ctx) error {
	err := c.Next()
	publicError, isPublic := errors.AsType[*fiber.Error](err)
	var title, message string
	switch {
	case err == nil:
		return nil
	case errors.Is(err, fiber.ErrNotFound) || errors.Is(err, drafts.ErrNotFound) || errors.Is(err, account.ErrNotFound):
		c.Status(fiber.StatusNotFound)
		title, message = "Page not found", "It may have been removed, or it may belong to a community that you do not edit."
	case isPublic:
		c.Status(publicError.Code)
		title, message = "That did not work", publicError.Message
	default:
		h.logger.ErrorContext(c.UserContext(), "console request failed", "route", c.Route().Path, "error", err)
		c.Status(fiber.StatusInternalServerError)
		title, message = "Something went wrong", "Go back and try again. If it happens again, tell your administrator."
	}
	return h.render(c, "error", fiber.Map{"Title": title, "Message": message})
}
