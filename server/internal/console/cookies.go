package console

import (
	"crypto/rand"
	"encoding/base64"
	"net"
	"net/url"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"
	"golang.org/x/net/xsrftoken"
)

const (
	sessionCookieName = "kehila_session"
	browserCookieName = "kehila_browser"
	flashCookieName   = "kehila_flash"
)

var errInvalidCSRFToken = fiber.NewError(fiber.StatusForbidden,
	"The form has expired, so nothing was saved. Go back, copy what you typed, and reload the page.")

// setCookie sets a cookie that lasts until the browser closes. An empty value deletes it.
func (h *Console) setCookie(c *fiber.Ctx, name, value string) {
	cookie := &fiber.Cookie{
		Name: name, Value: value, Path: rootPath,
		HTTPOnly: true, Secure: h.requiresTLS(c), SameSite: fiber.CookieSameSiteLaxMode,
	}
	if value == "" {
		cookie.Expires = fasthttp.CookieExpireDelete
	}
	c.Cookie(cookie)
}

// requiresTLS is false only for an http:// PUBLIC_URL or, without one, for plain HTTP on loopback.
func (h *Console) requiresTLS(c *fiber.Ctx) bool {
	if h.config.PublicURL != "" {
		return strings.HasPrefix(h.config.PublicURL, "https://")
	}
	hostname := (&url.URL{Host: c.Hostname()}).Hostname()
	return c.Secure() || (hostname != "localhost" && !net.ParseIP(hostname).IsLoopback())
}

// protectFromCSRF requires each write to carry a token signed for this browser and sign-in.
// The token needs no storage, so any replica can verify it.
func (h *Console) protectFromCSRF(c *fiber.Ctx) error {
	browserID, session := c.Cookies(browserCookieName), c.Cookies(sessionCookieName)
	if c.Method() != fiber.MethodGet && c.Method() != fiber.MethodHead {
		isFromOtherOrigin := strings.HasSuffix(c.Get("Sec-Fetch-Site"), "-site")
		if isFromOtherOrigin || !xsrftoken.Valid(c.FormValue("csrf_token"), h.config.JWTSecret, browserID, session) {
			return errInvalidCSRFToken
		}
	}
	if browserID == "" {
		browserID = rand.Text()
		h.setCookie(c, browserCookieName, browserID)
	}
	c.Locals(csrfTokenKey, xsrftoken.Generate(h.config.JWTSecret, browserID, session))
	return c.Next()
}

// redirectWithMessage shows message once, on the page at path.
func (h *Console) redirectWithMessage(c *fiber.Ctx, path, message string) error {
	h.setCookie(c, flashCookieName, base64.RawURLEncoding.EncodeToString([]byte(message)))
	return c.Redirect(path, fiber.StatusSeeOther)
}

func (h *Console) takeFlashMessage(c *fiber.Ctx) string {
	message, err := base64.RawURLEncoding.DecodeString(c.Cookies(flashCookieName))
	if err != nil || len(message) == 0 {
		return ""
	}
	h.setCookie(c, flashCookieName, "")
	return string(message)
}
