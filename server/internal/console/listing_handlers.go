package console

import (
	"errors"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

const (
	listingsPerPage = 50
	maxQueryLength  = 200
)

func (h *Console) showListings(c *fiber.Ctx) error {
	pageNumber := min(max(c.QueryInt("page"), 1), sheet.MaxRowCount)
	filter := drafts.ListingFilter{
		Text:     listing.CleanText(fmt.Sprintf("%.*s", maxQueryLength, c.Query("q"))),
		Category: c.Query("category"),
		Offset:   (pageNumber - 1) * listingsPerPage,
		Limit:    listingsPerPage,
	}
	listings, totalCount, err := h.drafts.SearchListings(c.UserContext(), getCommunity(c).ID, filter)
	if err != nil {
		return err
	}
	return h.render(c, "listings", fiber.Map{
		"Filter": filter, "Listings": listings, "TotalCount": totalCount,
		"FirstPosition": filter.Offset + 1, "LastPosition": filter.Offset + len(listings),
		"PreviousPage": pageNumber - 1, "NextPage": pageNumber + 1,
	})
}

func readListingValues(input *form) listing.Values {
	values := listing.Values{}
	for _, field := range listing.TemplateFields {
		values[field] = input.Get(string(field))
	}
	return values
}

func (h *Console) showNewListing(c *fiber.Ctx) error {
	return h.render(c, "listing", fiber.Map{"Form": newForm(map[string]string{"kind": string(listing.KindResidential)})})
}

func (h *Console) showListing(c *fiber.Ctx) error {
	stored, err := h.drafts.FindListing(c.UserContext(), getCommunity(c).ID, c.Params("listingID"))
	if err != nil {
		return err
	}
	input := newForm(map[string]string{"checksum": listing.ComputeChecksum(stored)})
	for field, value := range listing.Format(stored, getCommunity(c).CountryCode) {
		input.Set(string(field), value)
	}
	return h.render(c, "listing", fiber.Map{"Form": input, "Listing": stored})
}

func (h *Console) createListing(c *fiber.Ctx) error {
	return h.saveListing(c, nil)
}

func (h *Console) updateListing(c *fiber.Ctx) error {
	stored, err := h.drafts.FindListing(c.UserContext(), getCommunity(c).ID, c.Params("listingID"))
	if err != nil {
		return err
	}
	return h.saveListing(c, stored)
}

// saveListing creates a listing if stored is nil.
func (h *Console) saveListing(c *fiber.Ctx, stored *listing.Listing) error {
	community, input := getCommunity(c), readForm(c)
	draft, problems := listing.Parse(readListingValues(input), community.CountryCode)
	warnings := input.addProblems(problems)
	if input.HasErrors() {
		return h.render(c, "listing", fiber.Map{"Form": input, "Listing": stored})
	}

	var err error
	if stored == nil {
		err = h.drafts.CreateListing(c.UserContext(), community.ID, draft)
	} else {
		draft.ID = stored.ID
		err = h.drafts.UpdateListing(c.UserContext(), community.ID, draft, input.Get("checksum"))
	}
	switch {
	case errors.Is(err, drafts.ErrDuplicateID):
		input.Errors[string(listing.FieldID)] = "Another listing has this ID."
	case errors.Is(err, drafts.ErrStale):
		c.Status(fiber.StatusConflict)
		reportConcurrentEdit(input, stored)
	case err != nil:
		return err
	default:
		return h.redirectWithMessage(c, community.Path+"/listings/"+draft.ID,
			"The listing is saved. Publish to send it to phones. "+strings.Join(warnings, " "))
	}
	return h.render(c, "listing", fiber.Map{"Form": input, "Listing": stored})
}

// reportConcurrentEdit keeps what the editor typed, and adds any privacy that was set meanwhile.
func reportConcurrentEdit(input *form, stored *listing.Listing) {
	input.Message = "Someone changed this listing while you were editing it. Save again to replace their version."
	input.Set("checksum", listing.ComputeChecksum(stored))
	if stored.IsUnlisted {
		input.Set(string(listing.FieldUnlisted), "yes")
	}
	if stored.IsAddressHidden {
		input.Set(string(listing.FieldHideAddress), "yes")
	}
}

func (h *Console) unlistListing(c *fiber.Ctx) error {
	community := getCommunity(c)
	if err := h.drafts.UnlistListing(c.UserContext(), community.ID, c.Params("listingID")); err != nil {
		return err
	}
	return h.redirectWithMessage(c, community.Path+"/listings/"+c.Params("listingID"),
		"The listing is unlisted. Publish to remove it from phones.")
}
