package api

import (
	"fmt"
	"regexp"

	"github.com/gofiber/fiber/v2"
)

// The generated code checks only the types of parameters, not these limits of openapi.yaml.
const (
	maxCommunityIDLength = 64
	maxCommunityCount    = 200
)

var communityIDPattern = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)

// validateCommunityIDs returns a 400 error that names parameterName.
func validateCommunityIDs(parameterName string, communityIDs ...string) error {
	if len(communityIDs) == 0 || len(communityIDs) > maxCommunityCount {
		return fiber.NewError(fiber.StatusBadRequest, fmt.Sprintf(
			"Invalid parameter %s: expected 1 to %d community ids, received %d",
			parameterName, maxCommunityCount, len(communityIDs)))
	}
	for _, communityID := range communityIDs {
		if len(communityID) > maxCommunityIDLength || !communityIDPattern.MatchString(communityID) {
			return fiber.NewError(fiber.StatusBadRequest, fmt.Sprintf(
				"Invalid parameter %s: expected a community id of at most %d lower-case letters, digits and hyphens, received %q",
				parameterName, maxCommunityIDLength, communityID))
		}
	}
	return nil
}
