package console

import (
	"cmp"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/mail"
)

// passwordLink is an invitation, or a password reset for an editor who already has a password.
type passwordLink struct {
	Recipient    account.Editor
	URL          string
	IsInvitation bool
	// Lifetime is in words, such as "7 days".
	Lifetime string
}

func (h *Console) createPasswordLink(c *fiber.Ctx, editor account.Editor) (passwordLink, error) {
	const hoursPerDay = 24
	link := passwordLink{Recipient: editor, IsInvitation: editor.PasswordHash == ""}
	lifetime := account.PasswordResetLifetime
	link.Lifetime = formatQuantity(int(lifetime.Hours()), "hour")
	if link.IsInvitation {
		lifetime = account.InvitationLifetime
		link.Lifetime = formatQuantity(int(lifetime.Hours())/hoursPerDay, "day")
	}
	token, err := h.accounts.CreatePasswordLink(c.UserContext(), editor.ID, lifetime)
	link.URL = cmp.Or(h.config.PublicURL, c.BaseURL()) + rootPath + "/set-password?token=" + token
	return link, err
}

func (l passwordLink) buildMessage() mail.Message {
	subject, reason := "Reset your Kol Kehila password", "A new password was requested for your Kol Kehila account."
	if l.IsInvitation {
		subject, reason = "You are invited to edit Kol Kehila", "You are invited to edit a community directory in Kol Kehila."
	}
	return mail.Message{
		To:      l.Recipient.Email,
		Subject: subject,
		Body: fmt.Sprintf("Hello %s,\n\n%s Choose your password here:\n\n%s\n\n"+
			"The link works once, within %s. If you did not expect it, ignore this message.\n",
			l.Recipient.Name, reason, l.URL, l.Lifetime),
	}
}

// deliverPasswordLink mails a new link to editor or, where it cannot, shows it to the administrator.
func (h *Console) deliverPasswordLink(c *fiber.Ctx, editor account.Editor) error {
	link, err := h.createPasswordLink(c, editor)
	if err != nil {
		return err
	}
	if h.mailer == nil {
		return h.render(c, "editor-link", fiber.Map{"Link": link})
	}
	if err := h.mailer.Enqueue(c.UserContext(), link.buildMessage()); err != nil {
		h.logger.ErrorContext(c.UserContext(), "mail could not be queued", "error", err)
		return h.render(c, "editor-link", fiber.Map{"Link": link, "HasMailFailed": true})
	}
	return h.redirectWithMessage(c, editorsPath, "A link is on its way to "+editor.Email+".")
}
