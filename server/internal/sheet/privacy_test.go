package sheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const remarksHeader = "phone,name,street,Notes,unlisted,hide_address\n8455550101,"

func TestParseRefusesARowThatAsksForPrivacyOnlyInWords(t *testing.T) {
	for _, cells := range []string{
		"Avi Katz,,Unlisted", "Avi Katz,,UNLISTED - do not publish,no", "Avi Katz,,חסוי", "Avi Katz,,Private",
		"Avi Katz (unlisted)", "Avi Katz (private)", "Avi Katz,1 Elm (do not publish)", "Avi Katz,,unlisted,,yes",
	} {
		t.Run(cells, func(t *testing.T) {
			assert.Contains(t, parseFirstError(t, remarksHeader+cells), "may ask for privacy")
		})
	}
}

func TestParseAcceptsPrivacyWordsThatAreMetOrInnocent(t *testing.T) {
	for _, cells := range []string{
		"Avi Katz,,unlisted,yes", "Avi Katz,1 Elm (do not publish),,,yes", "Avi Katz,,hide the address,,yes",
		"Private Lessons,3 Hidden Valley Road", "בית ספר יסודי",
	} {
		t.Run(cells, func(t *testing.T) {
			assert.Len(t, parseListings(t, remarksHeader+cells, "US"), 1)
		})
	}
}

func TestParseRefusesAnUnknownColumnAboutConsent(t *testing.T) {
	for _, header := range []string{"Include in directory", "Consent", "Show address", "Do not print", "IsPrivate", "סודי", "פרטי"} {
		t.Run(header, func(t *testing.T) {
			assert.Contains(t, parseFirstError(t, "name,phone,"+header+"\nAvi,8455550101,no"), "may say what must not be published")
		})
	}
}

func TestParseReadsAHeaderThatIsMergedOverTwoRows(t *testing.T) {
	workbook := newWorkbook(t, [][]string{{"Member", "", "Unlisted"}, {"name", "phone"}, {"Avi", "8455550101", "yes"}})
	require.NoError(t, workbook.MergeCell("Sheet1", "C1", "C2"))

	assert.True(t, parseListings(t, saveWorkbook(t, workbook), "US")[0].IsUnlisted)
}
