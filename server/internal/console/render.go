package console

import (
	"bytes"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// parsePages returns each file of templates/pages, with the shared templates, by its base name.
func parsePages() (map[string]*template.Template, error) {
	pagePaths, err := fs.Glob(files, "templates/pages/*.gohtml")
	if err != nil {
		return nil, fmt.Errorf("list page templates: %w", err)
	}
	pages := map[string]*template.Template{}
	for _, pagePath := range pagePaths {
		page, err := template.New("").Funcs(templateFunctions).ParseFS(files, "templates/*.gohtml", pagePath)
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", pagePath, err)
		}
		pages[strings.TrimSuffix(path.Base(pagePath), ".gohtml")] = page
	}
	return pages, nil
}

// render adds to data what every page uses. A "Form" with errors turns status 200 into 422.
func (h *Console) render(c *fiber.Ctx, pageName string, data fiber.Map) error {
	data["Editor"], data["Community"] = getEditor(c), getCommunity(c)
	data["CSRFToken"], data["Flash"] = c.Locals(csrfTokenKey), h.takeFlashMessage(c)
	if pageForm, ok := data["Form"].(*form); ok && pageForm.HasErrors() && c.Response().StatusCode() == fiber.StatusOK {
		c.Status(fiber.StatusUnprocessableEntity)
	}

	var page bytes.Buffer
	if err := h.pages[pageName].ExecuteTemplate(&page, "layout", data); err != nil {
		return fmt.Errorf("render page %q: %w", pageName, err)
	}
	return c.Type("html", "utf-8").Send(page.Bytes())
}
