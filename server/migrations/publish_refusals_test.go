package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kolkehila.app/server/internal/testdatabase"
)

func TestPublishRefusesAnUnknownCommunity(t *testing.T) {
	t.Parallel()
	db := testdatabase.New(t)

	assert.EqualError(t, requireRefusal(t, db, publishMonsey), "ERROR: community 'monsey' does not exist (SQLSTATE KK001)")
}

func TestPublishRefusesACommunityWithoutListings(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 0)

	assert.EqualError(t, requireRefusal(t, db, publishMonsey),
		"ERROR: community 'monsey' has no listings to publish (SQLSTATE KK002)")
}

func TestPublishNamesEachInvalidListingAndItsProblem(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 5)
	db.Exec(`
		DELETE FROM listing_phones WHERE listing_id = 'monsey-1';
		UPDATE listing_phones SET is_primary = false WHERE listing_id = 'monsey-2';
		INSERT INTO listing_phones (listing_id, e164, label)
		SELECT 'monsey-3', '+191455501' || n, 'other' FROM generate_series(10, 29) AS n;
		UPDATE listings SET details = repeat('א', 8192) WHERE id = 'monsey-4'`)

	assert.Equal(t, `community 'monsey' has 4 invalid listing(s):
listing 'monsey-1' (Resident 1) has no phone
listing 'monsey-2' (Resident 2) has no primary phone
listing 'monsey-3' (Resident 3) has 21 phones; the limit is 20
listing 'monsey-4' (Resident 4) is 16623 bytes; the limit is 16384 (16 KiB)`,
		requireRefusal(t, db, publishMonsey).Message)
}

func TestPublishIgnoresProblemsOfAnUnlistedListing(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 1)
	db.Exec("INSERT INTO listings (community_id, display_name, is_unlisted) VALUES ('monsey', 'No Phone', true)")

	assert.Equal(t, 1, db.PublishCommunity("monsey"))
}

func TestPublishRefusesMoreThan200000Listings(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 0)
	db.Exec("INSERT INTO listings (id, community_id, display_name) SELECT n, 'monsey', n FROM generate_series(1, 200001) AS n")

	assert.Equal(t, "community 'monsey' has 200001 listings; the limit is 200000", requireRefusal(t, db, publishMonsey).Message)
}

func TestPublishRefusesToRemoveOverAFifthOfTheListings(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 10)
	db.Exec("DELETE FROM listings WHERE id IN ('monsey-1', 'monsey-2', 'monsey-3')")

	assert.EqualError(t, requireRefusal(t, db, publishMonsey),
		"ERROR: publishing 'monsey' would remove 3 of its 10 listings, which is over 20% (SQLSTATE KK003)")
}

func TestPublishRemovesEveryListingWithTheOverride(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 10)
	db.Exec("DELETE FROM listings")

	db.Exec("SELECT publish_community('monsey', allow_mass_removal => true)")

	assert.Empty(t, readDirectory(t, db).Listings)
}

func TestPublishingNeedsAnExplicitGrant(t *testing.T) {
	t.Parallel()
	db := testdatabase.New(t)

	assert.False(t, testdatabase.QueryValue[bool](db,
		"SELECT has_function_privilege('public', 'publish_community'::regproc, 'EXECUTE')"))
}
