package console

import (
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/openapi"
)

func (h *Console) showCommunities(c *fiber.Ctx) error {
	communities, err := h.drafts.ListCommunities(c.UserContext())
	if err != nil {
		return err
	}
	communitiesByRegion := map[string][]drafts.CommunitySummary{}
	for _, community := range communities {
		if getEditor(c).CanEdit(community.ID) {
			communitiesByRegion[community.Region] = append(communitiesByRegion[community.Region], community)
		}
	}
	return h.render(c, "communities", fiber.Map{"CommunitiesByRegion": communitiesByRegion})
}

func (h *Console) renderCommunityForm(c *fiber.Ctx, input *form) error {
	timeZones, err := h.drafts.ListTimeZones(c.UserContext())
	if err != nil {
		return err
	}
	communities, err := h.drafts.ListCommunities(c.UserContext())
	if err != nil {
		return err
	}
	var regions []string
	for _, community := range communities {
		regions = append(regions, community.Region)
	}
	slices.Sort(regions)
	return h.render(c, "community", fiber.Map{"Form": input, "TimeZones": timeZones, "Regions": slices.Compact(regions)})
}

// readCommunity reads every field except the id.
func (h *Console) readCommunity(c *fiber.Ctx, input *form) (drafts.Community, error) {
	community := drafts.Community{
		Name:        input.requireText("name", maxNameLength),
		Region:      input.requireText("region", maxNameLength),
		CountryCode: strings.ToUpper(listing.CleanText(input.Get("country_code"))),
		TimeZone:    listing.CleanText(input.Get("time_zone")),
	}
	if hebrewName := listing.CleanText(input.Get("hebrew_name")); hebrewName != "" {
		input.limitLength("hebrew_name", hebrewName, maxNameLength)
		community.HebrewName = &hebrewName
	}
	if !listing.IsSupportedCountry(community.CountryCode) {
		input.Errors["country_code"] = "Write a two-letter country code, such as US, IL or GB."
	}
	var problems []listing.Problem
	community.Lat, community.Lng, problems = listing.ParseCoordinates(readListingValues(input))
	input.addProblems(problems)

	timeZones, err := h.drafts.ListTimeZones(c.UserContext())
	if _, loadErr := time.LoadLocation(community.TimeZone); loadErr != nil || !slices.Contains(timeZones, community.TimeZone) {
		input.Errors["time_zone"] = "Choose a time zone from the list, such as America/New_York."
	}
	return community, err
}

func (h *Console) showNewCommunity(c *fiber.Ctx) error {
	return h.renderCommunityForm(c, newForm(nil))
}

func (h *Console) createCommunity(c *fiber.Ctx) error {
	input := readForm(c)
	community, err := h.readCommunity(c, input)
	if err != nil {
		return err
	}
	community.ID = input.requireText("id", openapi.MaxCommunityIDLength)
	if !openapi.IsCommunityID(community.ID) {
		input.Errors["id"] = "Use small English letters, digits and hyphens, such as boro-park."
	}
	if input.HasErrors() {
		return h.renderCommunityForm(c, input)
	}
	err = h.drafts.CreateCommunity(c.UserContext(), community)
	if errors.Is(err, drafts.ErrDuplicateID) {
		input.Errors["id"] = "Another community has this ID."
		return h.renderCommunityForm(c, input)
	}
	if err != nil {
		return err
	}
	return h.redirectWithMessage(c, buildCommunityPath(community.ID)+"/listings",
		"The community is created. Phones will offer it once it is published.")
}

func (h *Console) showCommunitySettings(c *fiber.Ctx) error {
	community := getCommunity(c)
	input := newForm(map[string]string{
		"name": community.Name, "region": community.Region,
		"country_code": community.CountryCode, "time_zone": community.TimeZone,
		"lat": listing.FormatDegrees(community.Lat), "lng": listing.FormatDegrees(community.Lng),
	})
	if community.HebrewName != nil {
		input.Set("hebrew_name", *community.HebrewName)
	}
	return h.renderCommunityForm(c, input)
}

func (h *Console) updateCommunity(c *fiber.Ctx) error {
	input := readForm(c)
	community, err := h.readCommunity(c, input)
	if err != nil {
		return err
	}
	if input.HasErrors() {
		return h.renderCommunityForm(c, input)
	}
	community.ID = getCommunity(c).ID
	if err := h.drafts.UpdateCommunity(c.UserContext(), community); err != nil {
		return err
	}
	return h.redirectWithMessage(c, getCommunity(c).Path+"/settings", "The settings are saved.")
}
