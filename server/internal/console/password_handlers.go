package console

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/account"
)

var errExpiredLink = fiber.NewError(fiber.StatusGone,
	"This link has expired or was already used. Ask your administrator for a new one.")

func (h *Console) showForgotPassword(c *fiber.Ctx) error {
	return h.render(c, "forgot-password", fiber.Map{"Form": newForm(nil), "HasMail": h.mailer != nil})
}

// requestPasswordReset answers in the same way whether or not the address has an account.
func (h *Console) requestPasswordReset(c *fiber.Ctx) error {
	if h.mailer == nil {
		return fiber.ErrNotFound
	}
	input := readForm(c)
	err := h.throttle.Record(c.UserContext(), account.Attempt{Action: "reset", Email: input.Get("email"), ClientAddress: c.IP()})
	if errors.Is(err, account.ErrThrottled) {
		reportThrottled(c, input)
		return h.render(c, "forgot-password", fiber.Map{"Form": input, "HasMail": true})
	}
	if err != nil {
		return err
	}
	if err := h.mailPasswordLink(c, input.Get("email")); err != nil && !errors.Is(err, account.ErrNotFound) {
		h.logger.ErrorContext(c.UserContext(), "password reset failed", "error", err)
	}
	return h.redirectWithMessage(c, rootPath+"/sign-in",
		"If that address has an account, a link is on its way to it. If none arrives, ask your administrator.")
}

func (h *Console) mailPasswordLink(c *fiber.Ctx, email string) error {
	editor, err := h.accounts.FindEnabledEditorByEmail(c.UserContext(), email)
	if err != nil {
		return err
	}
	link, err := h.createPasswordLink(c, editor)
	if err != nil {
		return err
	}
	return h.mailer.Enqueue(c.UserContext(), link.buildMessage())
}

func (h *Console) findEditorByLink(c *fiber.Ctx, token string) (account.Editor, error) {
	editor, err := h.accounts.FindEditorByLink(c.UserContext(), token)
	if errors.Is(err, account.ErrNotFound) {
		return account.Editor{}, errExpiredLink
	}
	return editor, err
}

func (h *Console) showSetPassword(c *fiber.Ctx) error {
	editor, err := h.findEditorByLink(c, c.Query("token"))
	if err != nil {
		return err
	}
	return h.render(c, "set-password", fiber.Map{"Form": newForm(map[string]string{"token": c.Query("token")}), "Account": editor})
}

func (h *Console) setPassword(c *fiber.Ctx) error {
	input := readForm(c)
	editor, err := h.findEditorByLink(c, input.Get("token"))
	if err != nil {
		return err
	}
	if editor.PasswordHash, err = hashNewPassword(input); err != nil {
		return err
	}
	if input.HasErrors() {
		return h.render(c, "set-password", fiber.Map{"Form": input, "Account": editor})
	}
	if err := h.accounts.RedeemPasswordLink(c.UserContext(), input.Get("token"), editor.PasswordHash); err != nil {
		return err
	}
	if err := h.startSession(c, editor); err != nil {
		return err
	}
	return h.redirectWithMessage(c, rootPath, "Your password is set, and you are signed in.")
}

func (h *Console) showAccount(c *fiber.Ctx) error {
	return h.render(c, "account", fiber.Map{"Form": newForm(nil)})
}

func (h *Console) changePassword(c *fiber.Ctx) error {
	input := readForm(c)
	editor, err := h.authenticate(c, getEditor(c).Email, input.Get("current_password"))
	switch {
	case errors.Is(err, account.ErrInvalidCredentials):
		input.Errors["current_password"] = "This is not your current password."
	case errors.Is(err, account.ErrThrottled):
		reportThrottled(c, input)
	case err != nil:
		return err
	}
	if editor.PasswordHash, err = hashNewPassword(input); err != nil {
		return err
	}
	if input.HasErrors() {
		return h.render(c, "account", fiber.Map{"Form": input})
	}
	if err := h.accounts.SetPasswordHash(c.UserContext(), editor.ID, editor.PasswordHash); err != nil {
		return err
	}
	if err := h.startSession(c, editor); err != nil {
		return err
	}
	return h.redirectWithMessage(c, rootPath+"/account", "Your password is changed. You are signed out everywhere else.")
}

// hashNewPassword records in input what the editor must correct, and returns any other failure.
func hashNewPassword(input *form) (string, error) {
	hash, err := account.HashPassword(input.Get("new_password"))
	switch {
	case errors.Is(err, account.ErrPasswordTooShort):
		input.Errors["new_password"] = fmt.Sprintf("Use at least %d characters.", account.MinPasswordLength)
	case errors.Is(err, account.ErrPasswordTooLong):
		input.Errors["new_password"] = "Use at most 72 English or 36 Hebrew characters."
	case err != nil:
		return "", fmt.Errorf("hash password: %w", err)
	case input.Get("new_password") != input.Get("repeated_password"):
		input.Errors["repeated_password"] = "The two passwords differ."
	}
	return hash, nil
}
