package listing_test

import (
	"encoding/json"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/listing"
)

func parsePhoneCell(text, countryCode string) ([]listing.Phone, []listing.Problem) {
	parsed, problems := listing.Parse(listing.Values{"name": "Dovid Rosen", "phone": text}, countryCode)
	return parsed.Phones, problems
}

func listNumbers(phones []listing.Phone) []string {
	var numbers []string
	for _, phone := range phones {
		numbers = append(numbers, strings.TrimSuffix(phone.Number()+"x"+phone.Extension, "x"))
	}
	return numbers
}

func TestParseReadsTheImportFixtures(t *testing.T) {
	content, err := os.ReadFile("../../../fixtures/phone-numbers.json")
	require.NoError(t, err)
	var fixture struct {
		Cases []struct {
			ID                 string `json:"id"`
			Source             string `json:"source"`
			Region             string `json:"device_region"`
			Input              string `json:"input"`
			ExpectedE164       string `json:"expected_e164"`
			ExpectedDialString string `json:"expected_dial_string"`
		} `json:"normalization_cases"`
	}
	require.NoError(t, json.Unmarshal(content, &fixture))
	toDialString := strings.NewReplacer(" ext. ", ",", " ", "", "-", "", "(", "", ")", "")

	importCaseCount := 0
	for _, testCase := range fixture.Cases {
		if testCase.Source != "import" {
			continue
		}
		importCaseCount++
		t.Run(testCase.ID, func(t *testing.T) {
			phones, problems := parsePhoneCell(testCase.Input, testCase.Region)

			if testCase.ExpectedDialString == "" {
				assert.True(t, listing.HasError(problems))
				return
			}
			require.Len(t, phones, 1, problems)
			assert.Equal(t, testCase.ExpectedE164, phones[0].E164)
			assert.Equal(t, testCase.ExpectedDialString, toDialString.Replace(listing.FormatPhone(phones[0], testCase.Region)))
		})
	}
	assert.NotZero(t, importCaseCount)
}

func TestParseReadsNumbersAsOfficesTypeThem(t *testing.T) {
	for _, testCase := range []struct{ countryCode, text, expected string }{
		{"US", "845-555-0101 / 845-555-0102", "+18455550101 +18455550102"},
		{"US", "845-555-0101/845-555-0102/845-555-0103", "+18455550101 +18455550102 +18455550103"},
		{"US", "845-555-0101, 845-555-0102", "+18455550101 +18455550102"},
		{"US", "845-555-0101 or 845-555-0102", "+18455550101 +18455550102"},
		{"US", "(845) 555-0101 (845) 555-0102", "+18455550101 +18455550102"},
		{"US", "845-555-0101\n845-555-0102", "+18455550101 +18455550102"},
		{"US", "845-555-0101; 8455550101", "+18455550101"},
		{"US", "845-555-0101, ext 7", "+18455550101x7"},
		{"US", "845-555-0101 (Ext. 7)", "+18455550101x7"},
		{"US", "845.555.0101x204", "+18455550101x204"},
		{"US", "845-555-0101 #3", "+18455550101x3"},
		{"US", "Tel: 845–555–0101", "+18455550101"},
		{"US", "8455550101.0", "+18455550101"},
		{"US", "8,455,550,101", "+18455550101"},
		{"US", "8.455550101E9", "+18455550101"},
		{"US", "011 972 2 555 0145", "+97225550145"},
		{"US", "+44 (0)20 7946 0151", "+442079460151"},
		{"US", "\u200f+\u200e972 52\u200e-555-0167", "+972525550167"},
		{"US", "911", "911"},
		{"US", "7788 (short code)", "7788"},
		{"IL", "1221", "1221"},
		{"IL", "'02־555־0170", "+97225550170"},
		{"IL", "972525550184", "+972525550184"},
		{"IL", "52-555-0184", "+972525550184"},
		{"IL", "02-5550101; 101 (short code)", "+97225550101 101"},
		{"IL", "25550170", "+97225550170"},
		{"GB", "2079460116", "+442079460116"},
		{"BE", "03/555.01.19", "+3235550119"},
		{"BE", "03/555.01.19 / 0475/55.01.20", "+3235550119 +32475550120"},
		{"MX", "+52 1 55 5555 0141", "+525555550141"},
		{"AR", "011 15-5555-0134", "+5491155550134"},
		{"ZA", "10111", "10111"},
		{"AU", "000", "000"},
	} {
		t.Run(testCase.text, func(t *testing.T) {
			phones, problems := parsePhoneCell(testCase.text, testCase.countryCode)

			assert.Empty(t, problems)
			assert.Equal(t, strings.Fields(testCase.expected), listNumbers(phones))
		})
	}
}

func TestParseRefusesNumbersThatCannotBeReadSafely(t *testing.T) {
	for _, testCase := range []struct{ countryCode, text, expectedMessage string }{
		{"IL", "9.72526E+11", "Format the column as Text"},
		{"IL", "9,72526E+11", "Format the column as Text"},
		{"IL", "972526000000", "Format the column as Text"},
		{"IL", "718-555-0101", "starts with +"},
		{"US", "052-555-0181", "starts with +"},
		{"GB", "(718) 555-0101", "does not start with an area code"},
		{"IL", "5371234-02", "does not start with an area code"},
		{"IL", "02-5550101 שלוחה 101, 102", "could be an extension"},
		{"IL", "02-5550101,101", "could be an extension"},
		{"US", "555-0180", "area code"},
		{"US", "845-555-0101/2", "not a valid number"},
		{"US", "845-555-O178", "not a phone number"},
		{"US", "845-555-XXXX", "not a phone number"},
		{"US", "-8455550101", "not a phone number"},
		{"US", "call the shul", "not a phone number"},
		{"US", "33139", "too short"},
		{"US", "0178", "too short"},
		{"US", "845-555-0101 (do not publish)", "marked as private"},
		{"US", "n/a", "no phone number"},
	} {
		t.Run(testCase.text, func(t *testing.T) {
			_, problems := parsePhoneCell(testCase.text, testCase.countryCode)

			require.True(t, listing.HasError(problems))
			assert.Contains(t, problems[0].Message, testCase.expectedMessage)
		})
	}
}

func TestParseTakesTheLabelFromANoteInTheCell(t *testing.T) {
	phones, _ := parsePhoneCell("845-555-0101 (office); cell: 845-555-0102; 845-555-0103 פקס", "US")

	assert.Equal(t, []listing.Phone{
		{E164: "+18455550101", Label: listing.LabelWork, IsPrimary: true},
		{E164: "+18455550102", Label: listing.LabelMobile},
		{E164: "+18455550103", Label: listing.LabelFax},
	}, phones)
}

func TestParseWarnsAboutWordsThatItLeavesOut(t *testing.T) {
	phones, problems := parsePhoneCell("845-555-0101 ask for Moshe", "US")

	assert.Equal(t, []string{"+18455550101"}, listNumbers(phones))
	require.Len(t, problems, 1)
	assert.True(t, problems[0].IsWarning)
}

func TestParseWarnsAboutAnInternationalNumberOutsideKnownRanges(t *testing.T) {
	phones, problems := parsePhoneCell("+44 7700 900117", "GB")

	assert.Equal(t, []string{"+447700900117"}, listNumbers(phones))
	require.Len(t, problems, 1)
	assert.True(t, problems[0].IsWarning)
}

func TestParseWarnsAboutANationalNumberOfTheUsualLengthOutsideKnownRanges(t *testing.T) {
	phones, problems := parsePhoneCell("07700 900117", "GB")

	assert.Equal(t, []string{"+447700900117"}, listNumbers(phones))
	require.Len(t, problems, 1)
	assert.True(t, problems[0].IsWarning)
}

func TestParseRefusesMoreThanTwentyPhones(t *testing.T) {
	var numbers []string
	for index := range listing.MaxPhoneCount + 1 {
		numbers = append(numbers, fmt.Sprintf("845-555-01%02d", index))
	}

	_, problems := parsePhoneCell(strings.Join(numbers, ";"), "US")

	require.Len(t, problems, 1)
	assert.Contains(t, problems[0].Message, "more than 20 numbers")
}

func TestFormatWritesPhonesThatParseReadsBack(t *testing.T) {
	for name, phones := range map[string][]listing.Phone{
		"primary mobile before a home number": {
			{E164: "+18455550101", Label: "mobile", IsPrimary: true}, {E164: "+18455550102", Label: "home"},
		},
		"primary fax":        {{E164: "+18455550101", Label: "fax", IsPrimary: true}, {E164: "+18455550102", Label: "work"}},
		"label other":        {{E164: "+18455550101", Extension: "12", Label: "other", IsPrimary: true}},
		"foreign mobile":     {{E164: "+972525550110", Label: "home", IsPrimary: true}},
		"Canadian number":    {{E164: "+15145550104", Label: "home", IsPrimary: true}},
		"unassigned range":   {{E164: "+447700900117", Label: "mobile", IsPrimary: true}},
		"unknown short code": {{ShortCode: "1221", Extension: "2", Label: "other", IsPrimary: true}},
		"second short code":  {{E164: "+18455550101", Label: "work", IsPrimary: true}, {ShortCode: "911", Label: "work"}},
		"star code":          {{ShortCode: "*2700", Label: "work", IsPrimary: true}},
	} {
		t.Run(name, func(t *testing.T) {
			original := &listing.Listing{Kind: listing.KindResidential, DisplayName: "Dovid Rosen", Phones: phones}

			parsed, _ := listing.Parse(listing.Format(original, "US"), "US")

			assert.Equal(t, original, parsed)
		})
	}
}
