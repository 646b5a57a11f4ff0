package api

import (
	"fmt"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/openapi"
)

// The generated code checks only the types of parameters, not the limits of openapi.yaml.
const maxCommunityCount = 200

// validateCommunityIDs returns a 400 error that names parameterName.
func validateCommunityIDs(parameterName string, communityIDs ...string) error {
	if len(communityIDs) == 0 || len(communityIDs) > maxCommunityCount {
		return fiber.NewError(fiber.StatusBadRequest, fmt.Sprintf(
			"Invalid parameter %s: expected 1 to %d community ids, received %d",
			parameterName, maxCommunityCount, len(communityIDs)))
	}
	for _, communityID := range communityIDs {
		if !openapi.IsCommunityID(communityID) {
			return fiber.NewError(fiber.StatusBadRequest, fmt.Sprintf(
				"Invalid parameter %s: expected a community id of at most %d lower-case letters, digits and hyphens, received %q",
				parameterName, openapi.MaxCommunityIDLength, communityID))
		}
	}
	return nil
}
