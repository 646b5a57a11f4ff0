package console

import (
	"errors"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/account"
)

const (
	editorsPath   = rootPath + "/admin/editors"
	maxNameLength = 100
)

// Administrators cannot disable or demote themselves, so that one always remains.
var errOwnAccess = fiber.NewError(fiber.StatusForbidden, "Only another administrator can take away your access.")

func (h *Console) showEditors(c *fiber.Ctx) error {
	editors, err := h.accounts.ListEditors(c.UserContext())
	if err != nil {
		return err
	}
	communities, err := h.drafts.ListCommunities(c.UserContext())
	if err != nil {
		return err
	}
	communityNames := map[string]string{}
	for _, community := range communities {
		communityNames[community.ID] = community.Name
	}
	return h.render(c, "editors", fiber.Map{"Editors": editors, "CommunityNames": communityNames})
}

// renderEditorForm is for a new editor if editor.ID is empty.
func (h *Console) renderEditorForm(c *fiber.Ctx, editor account.Editor, input *form) error {
	communities, err := h.drafts.ListCommunities(c.UserContext())
	if err != nil {
		return err
	}
	return h.render(c, "editor", fiber.Map{"Account": editor, "Form": input, "Communities": communities})
}

func readEditor(input *form) account.Editor {
	return account.Editor{
		Email:           input.Get("email"),
		Name:            input.requireText("name", maxNameLength),
		IsAdministrator: input.Get("role") == "administrator",
		CommunityIDs:    input.Values["communities"],
	}
}

func (h *Console) showNewEditor(c *fiber.Ctx) error {
	return h.renderEditorForm(c, account.Editor{}, newForm(map[string]string{"role": "editor"}))
}

func (h *Console) inviteEditor(c *fiber.Ctx) error {
	input := readForm(c)
	editor := readEditor(input)
	if !editor.IsAdministrator && len(editor.CommunityIDs) == 0 {
		input.Errors["communities"] = "Choose at least one community."
	}
	if input.HasErrors() {
		return h.renderEditorForm(c, account.Editor{}, input)
	}
	switch err := h.accounts.CreateEditor(c.UserContext(), &editor); {
	case errors.Is(err, account.ErrInvalidEmail):
		input.Errors["email"] = "Write one address, such as name@example.org."
	case errors.Is(err, account.ErrDuplicateEmail):
		input.Errors["email"] = "This address already has an account."
	case err != nil:
		return err
	default:
		return h.deliverPasswordLink(c, editor)
	}
	return h.renderEditorForm(c, account.Editor{}, input)
}

func (h *Console) showEditor(c *fiber.Ctx) error {
	editor, err := h.accounts.FindEditor(c.UserContext(), c.Params("editorID"))
	if err != nil {
		return err
	}
	input := newForm(map[string]string{"name": editor.Name, "role": "editor"})
	input.Values["communities"] = editor.CommunityIDs
	if editor.IsAdministrator {
		input.Set("role", "administrator")
	}
	return h.renderEditorForm(c, editor, input)
}

func (h *Console) updateEditor(c *fiber.Ctx) error {
	stored, err := h.accounts.FindEditor(c.UserContext(), c.Params("editorID"))
	if err != nil {
		return err
	}
	input := readForm(c)
	editor := readEditor(input)
	editor.ID = stored.ID
	if editor.ID == getEditor(c).ID && !editor.IsAdministrator {
		input.Message = errOwnAccess.Message
	}
	if input.HasErrors() {
		return h.renderEditorForm(c, stored, input)
	}
	if err := h.accounts.UpdateEditor(c.UserContext(), editor); err != nil {
		return err
	}
	return h.redirectWithMessage(c, editorsPath, "The editor is saved.")
}

func (h *Console) renewEditorLink(c *fiber.Ctx) error {
	editor, err := h.accounts.FindEditor(c.UserContext(), c.Params("editorID"))
	if err != nil {
		return err
	}
	if editor.IsDisabled {
		return fiber.NewError(fiber.StatusConflict, "This editor is disabled. Enable them first.")
	}
	return h.deliverPasswordLink(c, editor)
}

func (h *Console) setEditorStatus(c *fiber.Ctx) error {
	editor, err := h.accounts.FindEditor(c.UserContext(), c.Params("editorID"))
	if err != nil {
		return err
	}
	if editor.ID == getEditor(c).ID {
		return errOwnAccess
	}
	isDisabled := readForm(c).Get("status") != "enabled"
	if err := h.accounts.SetEditorDisabled(c.UserContext(), editor.ID, isDisabled); err != nil {
		return err
	}
	if isDisabled {
		return h.redirectWithMessage(c, editorsPath, editor.Email+" is disabled and signed out.")
	}
	return h.redirectWithMessage(c, editorsPath, editor.Email+" can sign in again.")
}
