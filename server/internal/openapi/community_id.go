package openapi

import "regexp"

// MaxCommunityIDLength is the maxLength of the CommunityId schema.
const MaxCommunityIDLength = 64

var communityIDPattern = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)

// IsCommunityID checks the limits of the CommunityId schema, which the generated code does not.
func IsCommunityID(text string) bool {
	return len(text) <= MaxCommunityIDLength && communityIDPattern.MatchString(text)
}
