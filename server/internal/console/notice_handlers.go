package console

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/drafts"
)

func (h *Console) showNotices(c *fiber.Ctx) error {
	notices, err := h.drafts.ListNotices(c.UserContext(), getCommunity(c).ID)
	if err != nil {
		return err
	}
	return h.render(c, "notices", fiber.Map{"Notices": notices})
}

func (h *Console) showNewNotice(c *fiber.Ctx) error {
	return h.render(c, "notice", fiber.Map{"Form": newForm(map[string]string{"kind": "event"}), "Notice": drafts.Notice{}})
}

func (h *Console) showNotice(c *fiber.Ctx) error {
	notice, err := h.drafts.FindNotice(c.UserContext(), getCommunity(c).ID, c.Params("noticeID"))
	if err != nil {
		return err
	}
	return h.render(c, "notice", fiber.Map{"Form": newNoticeForm(notice, getCommunity(c).Location), "Notice": notice})
}

func (h *Console) createNotice(c *fiber.Ctx) error {
	return h.saveNotice(c, drafts.Notice{CommunityID: getCommunity(c).ID}, h.drafts.CreateNotice)
}

func (h *Console) updateNotice(c *fiber.Ctx) error {
	stored, err := h.drafts.FindNotice(c.UserContext(), getCommunity(c).ID, c.Params("noticeID"))
	if err != nil {
		return err
	}
	return h.saveNotice(c, stored, h.drafts.UpdateNotice)
}

func (h *Console) saveNotice(c *fiber.Ctx, stored drafts.Notice, save func(context.Context, drafts.Notice) error) error {
	community, input := getCommunity(c), readForm(c)
	notice := readNotice(input, stored, community.Location)
	if input.HasErrors() {
		return h.render(c, "notice", fiber.Map{"Form": input, "Notice": stored})
	}
	if err := save(c.UserContext(), notice); err != nil {
		return err
	}
	return h.redirectWithMessage(c, community.Path+"/notices", "The notice is saved.")
}

func (h *Console) setNoticeStatus(c *fiber.Ctx) error {
	community := getCommunity(c)
	isWithdrawn := readForm(c).Get("status") != "restored"
	if err := h.drafts.SetNoticeWithdrawn(c.UserContext(), community.ID, c.Params("noticeID"), isWithdrawn); err != nil {
		return err
	}
	if isWithdrawn {
		return h.redirectWithMessage(c, community.Path+"/notices", "The notice is withdrawn from phones.")
	}
	return h.redirectWithMessage(c, community.Path+"/notices", "The notice is restored.")
}
