package listing_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/listing"
)

func parseWith(overrides listing.Values) (*listing.Listing, []listing.Problem) {
	values := listing.Values{"name": "Dovid Rosen", "phone": "845-555-0101", "lat": "41.1", "lng": "-74.1"}
	maps.Copy(values, overrides)
	return listing.Parse(values, "US")
}

func TestParseNormalizesValues(t *testing.T) {
	for _, testCase := range []struct {
		field          listing.Field
		text, expected string
	}{
		{"name", " Dovid\u00a0 Rosen\u200f\n", "Dovid Rosen"},
		{"name", "Rene\u0301e", "Renée"},
		{"kind", "עסק", "business"},
		{"kind", "Family", "residential"},
		{"unlisted", "X", "yes"},
		{"unlisted", "כן", "yes"},
		{"unlisted", "TRUE", "yes"},
		{"unlisted", "1.0", "yes"},
		{"unlisted", "לא", ""},
		{"postal", "8701", "08701"},
		{"postal", "87011234", "087011234"},
		{"postal", "10952.0", "10952"},
		{"postal", "8,701", "08701"},
		{"postal", `="08701"`, "08701"},
		{"id", "12.0", "12"},
		{"lat", "41,1115", "41.1115"},
		{"lng", "−74.068°", "-74.068"},
		{"keywords", "challah; rugelach,\nchallah", "challah, rugelach"},
		{"email", "mailto:office@example.org", "office@example.org"},
		{"email", "N/A", ""},
		{"website", "www.example.org/menu", "https://www.example.org/menu"},
		{"details", "Open 9–5\r\nClosed Shabbos ", "Open 9–5\nClosed Shabbos"},
	} {
		t.Run(string(testCase.field)+" "+testCase.text, func(t *testing.T) {
			parsed, problems := parseWith(listing.Values{testCase.field: testCase.text})

			assert.Empty(t, problems)
			assert.Equal(t, testCase.expected, listing.Format(parsed, "US")[testCase.field])
		})
	}
}

func TestParseRefusesValuesThatCannotBeReadSafely(t *testing.T) {
	for _, testCase := range []struct {
		field                 listing.Field
		text, expectedMessage string
	}{
		{"name", " \u200f", "no name"},
		{"name", "??? ????", "lost letters"},
		{"name", "#REF!", "spreadsheet error"},
		{"id", "1.23457E+15", "rounded"},
		{"kind", "Bakery", "business_type"},
		{"unlisted", "ask first", "neither yes nor no"},
		{"unlisted", "?", "neither yes nor no"},
		{"lat", "411115", "not a coordinate"},
		{"lat", "NaN", "not a coordinate"},
		{"lng", "", "no longitude"},
		{"email", "office at example.org", "not an e-mail address"},
		{"website", "javascript:alert(1)", "not a web address"},
		{"website", "office@example.org", "not a web address"},
		{"details", strings.Repeat("א", 8150), "16 KiB"},
	} {
		t.Run(string(testCase.field)+" "+testCase.expectedMessage, func(t *testing.T) {
			_, problems := parseWith(listing.Values{testCase.field: testCase.text})

			require.Len(t, problems, 1)
			assert.False(t, problems[0].IsWarning)
			assert.Equal(t, testCase.field, problems[0].Field)
			assert.Contains(t, problems[0].Message, testCase.expectedMessage)
		})
	}
}

func TestParseInfersABusinessFromItsType(t *testing.T) {
	parsed, _ := parseWith(listing.Values{"business_type": "Bakery"})

	assert.Equal(t, listing.KindBusiness, parsed.Kind)
}

func TestFormatDirectoryLineOmitsAHiddenAddress(t *testing.T) {
	parsed, _ := parseWith(listing.Values{"street": "18 Alder Lane", "city": "Monsey", "postal": "10952", "hide_address": "yes"})

	line, err := listing.FormatDirectoryLine(parsed)

	require.NoError(t, err)
	assert.JSONEq(t, `{"id": "", "kind": "residential", "displayName": "Dovid Rosen", "keywords": [],
		"street": "", "city": "Monsey", "isEmergency": false, "updatedVersion": 0,
		"phones": [{"e164": "+18455550101", "label": "home", "isPrimary": true}]}`, string(line))
}
