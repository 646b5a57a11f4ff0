package console

import (
	"errors"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/account"
)

func (h *Console) showSignIn(c *fiber.Ctx) error {
	return h.render(c, "sign-in", fiber.Map{
		"Form":      newForm(map[string]string{"next": c.Query("next")}),
		"IsExpired": c.Request().URI().QueryArgs().Has("expired"),
	})
}

func (h *Console) signIn(c *fiber.Ctx) error {
	input := readForm(c)
	editor, err := h.authenticate(c, input.Get("email"), input.Get("password"))
	if err == nil {
		err = h.startSession(c, editor)
	}
	switch {
	case errors.Is(err, account.ErrInvalidCredentials):
		c.Status(fiber.StatusUnauthorized)
		input.Message = "The e-mail address or the password is wrong."
	case errors.Is(err, account.ErrThrottled):
		reportThrottled(c, input)
	case err != nil:
		return err
	default:
		return c.Redirect(chooseNextPath(input.Get("next")), fiber.StatusSeeOther)
	}
	return h.render(c, "sign-in", fiber.Map{"Form": input})
}

// chooseNextPath keeps a redirect inside the console.
func chooseNextPath(next string) string {
	if strings.HasPrefix(next, rootPath+"/") && !strings.ContainsAny(next, "\r\n") {
		return next
	}
	return rootPath
}

// authenticate returns account.ErrThrottled and account.ErrInvalidCredentials.
func (h *Console) authenticate(c *fiber.Ctx, email, password string) (account.Editor, error) {
	attempt := account.Attempt{Action: "sign-in", Email: email, ClientAddress: c.IP()}
	if err := h.throttle.Record(c.UserContext(), attempt); err != nil {
		return account.Editor{}, err
	}
	editor, err := h.accounts.Authenticate(c.UserContext(), email, password)
	if err != nil {
		return account.Editor{}, err
	}
	return editor, h.throttle.Refund(c.UserContext(), attempt)
}

func reportThrottled(c *fiber.Ctx, input *form) {
	c.Status(fiber.StatusTooManyRequests).Set(fiber.HeaderRetryAfter, fmt.Sprint(account.ThrottleWindow.Seconds()))
	input.Message = fmt.Sprintf("There were too many attempts. Try again in %.0f minutes.", account.ThrottleWindow.Minutes())
}

func (h *Console) startSession(c *fiber.Ctx, editor account.Editor) error {
	token, err := h.sessions.Start(c.UserContext(), editor)
	if err != nil {
		return err
	}
	h.setCookie(c, sessionCookieName, token)
	return nil
}

func (h *Console) signOut(c *fiber.Ctx) error {
	if err := h.sessions.End(c.UserContext(), c.Cookies(sessionCookieName)); err != nil {
		return err
	}
	h.setCookie(c, sessionCookieName, "")
	return h.redirectWithMessage(c, rootPath+"/sign-in", "You are signed out.")
}
