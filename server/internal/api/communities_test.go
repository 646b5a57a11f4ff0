package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kolkehila.app/server/internal/openapi"
)

func TestACommunityDescribesItsUncompressedFile(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.Exec("UPDATE communities SET hebrew_name = 'מאנסי', lat = 41.111, lng = -74.068")

	assert.Equal(t, []openapi.Community{{
		ID:           "monsey",
		Name:         "Monsey",
		HebrewName:   new("מאנסי"),
		Region:       "North America",
		CountryCode:  "US",
		TimeZone:     new("America/New_York"),
		Lat:          new(41.111),
		Lng:          new(-74.068),
		DataVersion:  1,
		ListingCount: 3,
		SizeBytes:    int64(len(client.Get(directoryPath, nil).Body)),
		Sha256:       client.DownloadDirectory("monsey").Checksum,
	}}, client.ListCommunities())
}

func TestOnlyPublishedCommunitiesAreListed(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.AddCommunity("lakewood")
	db.AddPublishedCommunity("antwerp", 1)

	var communityIDs []string
	for _, community := range client.ListCommunities() {
		communityIDs = append(communityIDs, community.ID)
	}

	assert.Equal(t, []string{"antwerp", "monsey"}, communityIDs)
}

func TestNoPublishedCommunityGivesAnEmptyArray(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.Exec("DELETE FROM listings; DELETE FROM communities")

	assert.Equal(t, "[]", string(client.Get("/communities", nil).Body))
}
