package migrations_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kolkehila.app/server/internal/testdatabase"
)

func readFirstListingLine(db *testdatabase.Database) string {
	return strings.Split(readFile(db), "\n")[1]
}

func TestFileStartsWithItsHeader(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 3)

	header, _, _ := strings.Cut(readFile(db), "\n")

	assert.JSONEq(t, `{"formatVersion":1,"communityId":"monsey","dataVersion":1,"listingCount":3}`, header)
}

func TestFileHoldsEveryPublicFieldOfAListing(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 0)
	db.Exec(`
		INSERT INTO listings (id, community_id, external_id, kind, display_name, last_name, hebrew_name,
			business_type, keywords, street, city, postal, lat, lng, email, website, details, is_emergency)
		VALUES ('clinic', 'monsey', 'office-17', 'business', 'Dr. Brandler', 'Brandler', 'ד״ר ברנדלר',
			'Health', '{doctor,urgent care}', '120 Juniper Avenue', 'Monsey', '10952', 41.1132, -74.0671,
			'desk@clinic.example', 'https://clinic.example', 'Open late', true);
		INSERT INTO listing_phones (listing_id, e164, short_code, extension, label, is_primary)
		VALUES ('clinic', NULL, '*2700', NULL, 'other', false), ('clinic', '+18455550185', NULL, '12', 'work', true)`)

	db.PublishCommunity("monsey")

	assert.JSONEq(t, `{
		"id": "clinic", "kind": "business", "displayName": "Dr. Brandler", "lastName": "Brandler",
		"hebrewName": "ד״ר ברנדלר", "businessType": "Health", "keywords": ["doctor", "urgent care"],
		"street": "120 Juniper Avenue", "city": "Monsey", "postal": "10952", "lat": 41.1132, "lng": -74.0671,
		"email": "desk@clinic.example", "website": "https://clinic.example", "details": "Open late",
		"isEmergency": true, "updatedVersion": 1,
		"phones": [
			{"e164": "+18455550185", "extension": "12", "label": "work", "isPrimary": true},
			{"shortCode": "*2700", "label": "other", "isPrimary": false}
		]}`, readFirstListingLine(db))
}

func TestFileOmitsAnUnlistedListing(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 5)
	db.Exec("UPDATE listings SET is_unlisted = true WHERE id = 'monsey-2'")

	db.PublishCommunity("monsey")

	assert.Equal(t, []string{"Resident 1", "Resident 3", "Resident 4", "Resident 5"}, readDirectory(t, db).DisplayNames())
}

func TestFileOmitsAHiddenAddress(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 1)
	db.Exec("UPDATE listings SET is_address_hidden = true, postal = '10952', lat = 41.1, lng = -74.1")

	db.PublishCommunity("monsey")

	assert.JSONEq(t, `{
		"id": "monsey-1", "kind": "residential", "displayName": "Resident 1", "keywords": [],
		"street": "", "city": "Monsey", "isEmergency": false, "updatedVersion": 1,
		"phones": [{"e164": "+18455550142", "label": "home", "isPrimary": true}]}`, readFirstListingLine(db))
}

func TestFileOmitsOtherCommunities(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 1)
	db.AddPublishedCommunity("lakewood", 1)

	db.PublishCommunity("monsey")

	assert.NotContains(t, readFile(db), "lakewood")
}

func TestFileKeepsQuotesAndLineBreaksInText(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 1)
	const name = "כ\"ץ \\ O'Hana\r\n\t\u2028}"
	db.RenameListing("monsey-1", name)

	db.PublishCommunity("monsey")

	assert.Equal(t, []string{name}, readDirectory(t, db).DisplayNames())
}

func TestFileIsSortedByLastName(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 3)
	db.Exec(`
		UPDATE listings SET last_name = 'Zweig' WHERE id = 'monsey-1';
		UPDATE listings SET last_name = 'de Vries' WHERE id = 'monsey-3'`)

	db.PublishCommunity("monsey")

	assert.Equal(t, []string{"Resident 3", "Resident 2", "Resident 1"}, readDirectory(t, db).DisplayNames())
}
