package console_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const monseyVersionQuery = "SELECT data_version FROM published_communities WHERE id = 'monsey'"

func TestAVersionShowsWhoPublishedIt(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	editor.post(listingPath + "/unlist")

	editor.post(monseyPath + "/publish")

	assert.Contains(t, f.signInAs("admin").get(monseyPath+"/publish").body, "By monsey@example.org")
}

func TestPublishingAMassRemovalAsksForConfirmation(t *testing.T) {
	f := newFixture(t)
	f.db.Exec("DELETE FROM listings")

	page := f.signInAs("monsey").post(monseyPath + "/publish")

	assert.Contains(t, page.body, "Remove 10 listings from every phone")
	assert.Equal(t, "1", f.queryText(monseyVersionQuery))
}

func TestAConfirmedMassRemovalIsPublished(t *testing.T) {
	f := newFixture(t)
	f.db.Exec("DELETE FROM listings")

	f.signInAs("monsey").post(monseyPath+"/publish", "allow_mass_removal", "on")

	assert.Equal(t, "2", f.queryText(monseyVersionQuery))
}

func TestPublishingNamesAnInvalidDraft(t *testing.T) {
	f := newFixture(t)
	f.db.Exec("DELETE FROM listing_phones WHERE listing_id = 'monsey-1'")

	assert.Contains(t, f.signInAs("monsey").post(monseyPath+"/publish").body, "(Resident 1) has no phone")
}
