package console

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

const maxFileNameLength = 200

func (h *Console) showImport(c *fiber.Ctx) error {
	return h.renderImport(c, newForm(nil))
}

func (h *Console) renderImport(c *fiber.Ctx, input *form) error {
	lastImport, err := h.drafts.FindLastImport(c.UserContext(), getCommunity(c).ID)
	if err != nil && !errors.Is(err, drafts.ErrNotFound) {
		return err
	}
	return h.render(c, "import", fiber.Map{"Form": input, "LastImport": lastImport, "MaxFileBytes": sheet.MaxFileBytes})
}

func (h *Console) createUpload(c *fiber.Ctx) error {
	fileHeader, err := c.FormFile("file")
	if err != nil {
		input := newForm(nil)
		input.Errors["file"] = "Choose a file first."
		return h.renderImport(c, input)
	}
	content, err := readUploadedFile(fileHeader)
	if err != nil {
		return fmt.Errorf("read uploaded file: %w", err)
	}
	community := getCommunity(c)
	upload := drafts.Upload{
		FileName:   listing.CleanText(fmt.Sprintf("%.*s", maxFileNameLength, fileHeader.Filename)),
		Content:    content,
		UploadedBy: getEditor(c).Email,
	}
	if err := h.drafts.CreateUpload(c.UserContext(), community.Community, &upload); err != nil {
		return err
	}
	return c.Redirect(community.Path+"/import/"+upload.ID, fiber.StatusSeeOther)
}

func readUploadedFile(fileHeader *multipart.FileHeader) ([]byte, error) {
	file, err := fileHeader.Open()
	if err != nil {
		return nil, err
	}
	content := make([]byte, fileHeader.Size)
	_, err = io.ReadFull(file, content)
	return content, errors.Join(err, file.Close())
}

func (h *Console) showPreview(c *fiber.Ctx) error {
	return h.renderPreview(c, newForm(nil))
}

func (h *Console) renderPreview(c *fiber.Ctx, input *form) error {
	community := getCommunity(c)
	upload, err := h.drafts.FindUpload(c.UserContext(), community.ID, c.Params("uploadID"))
	if err != nil {
		return err
	}
	return h.render(c, "preview", fiber.Map{
		"Form": input, "Upload": upload, "Preview": upload.Preview, "MaxProblemCount": sheet.MaxProblemCount,
		"ChangedListings": describeChanges(upload.Preview.Changed.Changes, community.CountryCode),
	})
}

func (h *Console) applyUpload(c *fiber.Ctx) error {
	community, input := getCommunity(c), readForm(c)
	plan, err := h.drafts.ApplyUpload(c.UserContext(), community.Community,
		c.Params("uploadID"), input.Get("checksum"), getEditor(c).Email)
	switch {
	case errors.Is(err, drafts.ErrStale):
		c.Status(fiber.StatusConflict)
		input.Message = "The listings changed after the preview, so nothing was imported. Check this new preview."
	case errors.Is(err, drafts.ErrInvalidSheet):
		input.Message = "This file has errors. Correct it and upload it again."
	case err != nil:
		return err
	default:
		return h.redirectWithMessage(c, community.Path+"/publish", fmt.Sprintf("Imported: %s added, %s changed, %s removed.",
			formatCount(len(plan.Added)), formatCount(len(plan.Changed)), formatCount(len(plan.Removed))))
	}
	return h.renderPreview(c, input)
}

func (h *Console) undoImport(c *fiber.Ctx) error {
	community, input := getCommunity(c), readForm(c)
	plan, err := h.drafts.UndoImport(c.UserContext(), community.Community, input.Get("import_id"))
	if errors.Is(err, drafts.ErrNotFound) {
		c.Status(fiber.StatusConflict)
		input.Message = "That import was already undone, or another has followed it."
		return h.renderImport(c, input)
	}
	if err != nil {
		return err
	}
	message := "The import is undone. If it was published, publish again."
	if plan.UnchangedCount > 0 {
		message += " Later edits to " + formatQuantity(plan.UnchangedCount, "listing") + " were kept."
	}
	if len(plan.KeptPrivate) > 0 {
		message += " " + formatQuantity(len(plan.KeptPrivate), "listing") + " stayed private; see Private under Listings."
	}
	return h.redirectWithMessage(c, community.Path+"/import", message)
}

func (h *Console) sendExport(c *fiber.Ctx) error {
	listings, err := h.drafts.ListListings(c.UserContext(), getCommunity(c).ID)
	if err != nil {
		return err
	}
	return sendWorkbook(c, getCommunity(c).ID+".xlsx", listings)
}

func sendTemplate(c *fiber.Ctx) error {
	return sendWorkbook(c, "kol-kehila-template.xlsx", nil)
}

func sendWorkbook(c *fiber.Ctx, fileName string, listings []*listing.Listing) error {
	var content bytes.Buffer
	if err := sheet.WriteWorkbook(&content, listings, getCommunity(c).CountryCode); err != nil {
		return err
	}
	c.Attachment(fileName)
	return c.Send(content.Bytes())
}
