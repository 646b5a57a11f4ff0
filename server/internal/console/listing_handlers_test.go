package console_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
)

const listingPath = monseyPath + "/listings/monsey-1"

func (b *browser) fetchChecksum(path string) string {
	return regexp.MustCompile(`name="checksum" value="(\w+)"`).FindStringSubmatch(b.get(path).body)[1]
}

func TestAnAddedListingIsFoundByNameStreetOrNumber(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")
	editor.post(monseyPath+"/listings/new", "name", "Dovid Rosen", "hebrew_name", "דוד", "street", "3 Elm", "phone", "8455550101")

	for _, query := range []string{"ROSEN, dov", "דוד", "elm", "(845) 555-0101"} {
		page := editor.get(monseyPath + "/listings?q=" + url.QueryEscape(query))

		assert.Contains(t, page.body, "Dovid Rosen", query)
		assert.Contains(t, page.body, ">1 listing<", query)
	}
}

func TestSearchIgnoresDiacriticsAndQuotationMarks(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")
	editor.post(monseyPath+"/listings/new", "name", "José O’Brien", "hebrew_name", "שָׁלוֹם כ״ץ", "phone", "8455550101")

	for _, query := range []string{`כ"ץ`, "כץ", "O'Brien", "jose", "JOSÉ", "שלום"} {
		assert.Contains(t, editor.get(monseyPath+"/listings?q="+url.QueryEscape(query)).body, ">1 listing<", query)
	}
}

func TestSearchByNumberStaysInItsCommunity(t *testing.T) {
	page := newFixture(t).signInAs("monsey").get(monseyPath + "/listings?q=1")

	assert.Contains(t, page.body, ">10 listings<")
}

func TestSearchTreatsWildcardsAndInvalidBytesAsText(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")

	for _, query := range []string{"%", "_", "'", "\xff\x00"} {
		assert.Contains(t, editor.get(monseyPath+"/listings?q="+url.QueryEscape(query)).body, "No listings match")
	}
}

func TestAnInvalidListingKeepsTheTypedText(t *testing.T) {
	page := newFixture(t).signInAs("monsey").post(monseyPath+"/listings/new", "name", "Dovid Rosen", "mobile", "555-0101")

	assert.Contains(t, page.body, `value="Dovid Rosen"`)
	assert.Contains(t, page.body, `class="field-error" id="mobile-note"`)
}

func TestSavingAListingReportsEachFieldThatLostText(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")

	saved := editor.post(monseyPath+"/listings/new",
		"name", "Dovid Rosen", "phone", "845-555-0101 evenings", "email", "a@example.org, b@example.org")

	page := editor.get(saved.getLocation())
	assert.Contains(t, page.body, "Its words are left out.")
	assert.Contains(t, page.body, "Only the first is kept.")
}

func TestAnExternalIDCannotBeUsedTwice(t *testing.T) {
	f := newFixture(t)
	f.db.Exec("UPDATE listings SET external_id = '7' WHERE id = 'monsey-1'")

	page := f.signInAs("monsey").post(monseyPath+"/listings/new", "id", "7", "name", "Dovid", "phone", "8455550101")

	assert.Contains(t, page.body, "Another listing has this ID.")
}

func TestEditingAListingReplacesItsPhones(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")

	editor.post(listingPath, "checksum", editor.fetchChecksum(listingPath), "name", "Dovid", "mobile", "845-555-0101")

	assert.Equal(t, "+18455550101", f.queryText("SELECT string_agg(e164, ',') FROM listing_phones WHERE listing_id = 'monsey-1'"))
}

func TestAFormOpenedBeforeAListingWasUnlistedCannotListItAgain(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	checksum := editor.fetchChecksum(listingPath)
	f.signInAs("admin").post(listingPath + "/unlist")

	page := editor.post(listingPath, "checksum", checksum, "name", "Dovid", "phone", "845-555-0101")

	assert.Equal(t, http.StatusConflict, page.status)
	assert.Equal(t, "true", f.queryText("SELECT is_unlisted FROM listings WHERE id = 'monsey-1'"))
}

func TestListingTextIsEscaped(t *testing.T) {
	f := newFixture(t)
	f.db.Exec(`UPDATE listings SET display_name = '"><b>Dovid' WHERE id = 'monsey-1'`)

	page := f.signInAs("monsey").get(listingPath)

	assert.Contains(t, page.body, "&lt;b&gt;Dovid")
	assert.NotContains(t, page.body, "<b>")
}
