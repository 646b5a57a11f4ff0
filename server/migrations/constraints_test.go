package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAnInvalidEditNamesTheBrokenRule(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 2)
	db.AddNotice("monsey", "blood-drive")
	const insertPhone = "INSERT INTO listing_phones (listing_id, e164, label, is_primary) VALUES "

	for statement, expectedConstraint := range map[string]string{
		"UPDATE communities SET id = 'Boro Park'":                    "id_must_be_lower_case_words_joined_by_hyphens",
		"UPDATE communities SET country_code = 'USA'":                "country_code_must_be_two_capital_letters",
		"UPDATE communities SET time_zone = 'America/Monsey'":        "time_zone_must_be_an_iana_name",
		"UPDATE listings SET external_id = '7'":                      "external_id_must_be_unique_in_its_community",
		"UPDATE listings SET kind = 'shop'":                          "kind_must_be_residential_or_business",
		"UPDATE listings SET display_name = ' '":                     "display_name_must_not_be_blank",
		"UPDATE listings SET keywords = '{rolls,NULL}'":              "keywords_must_not_contain_null",
		"UPDATE listings SET lat = 41":                               "lat_and_lng_must_be_set_together",
		"UPDATE listings SET lat = 'NaN', lng = 0":                   "lat_and_lng_must_be_in_range",
		"UPDATE listings SET email = 'orders'":                       "email_must_be_one_address",
		"UPDATE listings SET website = 'ftp://bakery.example'":       "website_must_be_an_http_or_https_url",
		"UPDATE listing_phones SET e164 = '845-555-0142'":            "e164_must_be_a_plus_and_7_to_15_digits",
		"UPDATE listing_phones SET short_code = '1221'":              "phone_must_have_either_e164_or_short_code",
		"UPDATE listing_phones SET e164 = NULL, short_code = '*21#'": "short_code_must_be_an_optional_star_and_2_to_6_digits",
		"UPDATE listing_phones SET extension = 'x12'":                "extension_must_be_1_to_10_digits",
		"UPDATE listing_phones SET label = 'cell'":                   "label_must_be_home_mobile_work_fax_or_other",
		insertPhone + "('monsey-1', '+18455550142', 'fax', false)":   "listing_must_not_repeat_a_phone",
		insertPhone + "('monsey-1', '+18455550143', 'work', true)":   "listing_must_have_only_one_primary_phone",
		"UPDATE notices SET kind = 'sale'":                           "kind_must_be_event_or_promotion",
		"UPDATE notices SET title = ''":                              "title_must_not_be_blank",
		"UPDATE notices SET body = repeat('a', 5001)":                "body_must_have_at_most_5000_characters",
		"UPDATE notices SET starts_at = 'tomorrow', ends_at = 'now'": "ends_at_must_not_precede_starts_at",
		"UPDATE notices SET ends_at = 'infinity'":                    "dates_must_be_in_the_years_2000_to_2999",
	} {
		assert.Equal(t, expectedConstraint, requireRefusal(t, db, statement).ConstraintName, statement)
	}
}

func TestAnInvalidEditNamesTheRow(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 2)

	refusal := requireRefusal(t, db, "UPDATE listing_phones SET e164 = '555' WHERE listing_id = 'monsey-2'")

	assert.Contains(t, refusal.Detail, "monsey-2, 555")
}
