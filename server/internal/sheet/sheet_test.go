package sheet_test

import (
	"bytes"
	"encoding/csv"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

func readSampleRows(tb testing.TB) [][]string {
	content, err := os.ReadFile("testdata/directory.csv")
	require.NoError(tb, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(tb, err)
	return rows
}

func formatCSV(tb testing.TB, rows [][]string, delimiter rune) string {
	var text strings.Builder
	writer := csv.NewWriter(&text)
	writer.Comma = delimiter
	require.NoError(tb, writer.WriteAll(rows))
	return text.String()
}

func parseListings(t *testing.T, content, countryCode string) []*listing.Listing {
	parsed := sheet.Parse([]byte(content), countryCode)
	require.Empty(t, parsed.Errors)
	var listings []*listing.Listing
	for _, row := range parsed.Rows {
		listings = append(listings, row.Listing)
	}
	return listings
}

func parseFirstError(t *testing.T, content string) string {
	parsed := sheet.Parse([]byte(content), "US")
	require.NotEmpty(t, parsed.Errors)
	return parsed.Errors[0].String()
}

func TestParseGivesTheCleanResultForVariantsOfACSVFile(t *testing.T) {
	clean := formatCSV(t, readSampleRows(t), ',')
	header, body, _ := strings.Cut(clean, "\n")
	reversedRows := readSampleRows(t)
	for _, row := range reversedRows {
		slices.Reverse(row)
	}
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(formatCSV(t, readSampleRows(t), '\t'))
	require.NoError(t, err)

	for name, variant := range map[string]string{
		"semicolons":          formatCSV(t, readSampleRows(t), ';'),
		"UTF-16 with tabs":    utf16,
		"byte order mark":     "\ufeff" + clean,
		"CRLF":                strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                  strings.ReplaceAll(clean, "\n", "\r"),
		"title rows":          "Lakewood directory\nUpdated,2026-09-01\n\n" + clean,
		"empty rows":          strings.ReplaceAll(clean, "\n", "\n,,\n\n"),
		"trailing delimiters": header + "\n" + strings.ReplaceAll(body, "\n", ",\n"),
		"repeated header":     clean + header,
		"reversed columns":    formatCSV(t, reversedRows, ','),
		"upper-case headers":  strings.ToUpper(strings.ReplaceAll(header, "_", " ")) + "\n" + body,
		"Hebrew headers": "מזהה,סוג,שם מלא,שם משפחה,שם בעברית,סוג עסק,מילות מפתח,כתובת,עיר,מיקוד,קו רוחב,קו אורך," +
			"טלפון,נייד,טל' עבודה,פקס,דוא\"ל,אתר,פרטים,חירום,חסוי,הסתר כתובת\n" + body,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, parseListings(t, clean, "US"), parseListings(t, variant, "US"))
		})
	}
}

func TestParseNamesTheRowTheColumnAndTheCause(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expected string }{
		"rounded number":        {"name,Cell 1,Cell 2\n\nA,8455550101,9.72526E+11", "Row 3, column C (Cell 2): “9.72526E+11” was rounded"},
		"Windows-1255 value":    {"phone,name\n8455550101,\xe3\xe5\xe3", "Row 2, column B (name): The text is not Unicode"},
		"Windows-1255 title":    {"\xf9\xed,\xe8\xec\xf4\xe5\xef\n", "Row 1, column A: The text is not Unicode"},
		"after a line break":    {"name,phone,details\nA,8455550101,\"1\n2\"\n,8455550102,", "Row 3, column A (name): There is no name"},
		"duplicate id":          {"id,name,phone\n7,A,8455550101\n7,B,8455550102", "Row 3, column A (id): “7” is also the id of row 2"},
		"unquoted delimiter":    {"phone,name,city\n8455550101,Rosen, Dovid,\n8455550102,B,", "Row 2: There are 4 cells but 3 headings"},
		"unclosed quote":        {"phone,name\n8455550101,\"A\n8455550102,B\n", "Row 2, column B (name): A quotation mark opens"},
		"duplicate column":      {"name,phone,City,Town\nA,8455550101,B,C", "Row 1, column D (Town): Column C (City) also holds"},
		"privacy column":        {"name,phone,OK to publish\nA,8455550101,no", "Row 1, column C (OK to publish): This column may say"},
		"row above header":      {"Adler,845-555-0102\nname,phone\nRosen,8455550101", "Row 1: This row has a phone number but is above"},
		"phone as house number": {"שם,רחוב,בית,נייד\nא,יפו,8455550101,8455550102", "Row 2, column C (בית): “8455550101” is not a house number"},
		"no header":             {"Adler,845-555-0102", "No row of column headings was found"},
		"no listings":           {"name,phone\n", "no listings below them"},
		"empty file":            {"", "The file is empty"},
		"too many rows":         {"name,phone\n" + strings.Repeat("A,911\n", sheet.MaxRowCount+1), "more than 200,000 rows"},
		"too many bytes":        {strings.Repeat("\n", sheet.MaxFileBytes+1), "larger than 50 MB"},
		"legacy Excel":          {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "Save it as .xlsx"},
		"damaged workbook":      {"PK\x03\x04", "is not an Excel workbook"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, parseFirstError(t, testCase.content), testCase.expected)
		})
	}
}

func TestParseAssemblesTheName(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expected string }{
		"first and last name":             {"Last Name,First Name,Tel\nRosen,Dovid,8455550101", "Dovid Rosen"},
		"first names under name":          {"משפחה,שם,טלפון\nרוזן,דוד,8455550101", "דוד רוזן"},
		"a first name equals a last name": {"משפחה,שם,טלפון\nרוזן,דוד,8455550101\nלוי,לוי יצחק,8455550102", "דוד רוזן"},
		"short Hebrew headers":            {"משפחה,פרטי,טלפון\nרוזן,דוד,8455550101", "דוד רוזן"},
		"last names under name":           {"Name,First name,Tel\nRosen,Dovid,8455550101", "Dovid Rosen"},
		"template headers":                {"name,last_name,phone\nThe Rebbetzin,Rosen,8455550101", "The Rebbetzin"},
		"company with a contact":          {"Company,Name,Category,Tel\nSeven Grains,Dovid,Bakery,8455550101", "Seven Grains"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseListings(t, testCase.content, "US")[0].DisplayName)
		})
	}
}

func TestParseAssemblesTheStreetInTheCountrysOrder(t *testing.T) {
	const content = "name,phone,street,house no.,apt\nA,+18455550101,Alder,18,2"

	assert.Equal(t, "18 Alder #2", parseListings(t, content, "US")[0].Street)
	assert.Equal(t, "Alder 18/2", parseListings(t, content, "IL")[0].Street)
}

func TestParseReadsAHouseNumberBesideTheStreet(t *testing.T) {
	assert.Equal(t, "יפו 101/2", parseListings(t, "שם,רחוב,בית,דירה,נייד\nדוד,יפו,101,2,0525550110", "IL")[0].Street)
}

func TestParseKeepsAnAddressThatHasNoStreetName(t *testing.T) {
	listings := parseListings(t, "name,phone,street,house no,address 2\nA,8455550101,,112,\nB,8455550102,,,12 Elm St", "US")

	assert.Equal(t, []string{"112", "12 Elm St"}, []string{listings[0].Street, listings[1].Street})
}

func TestParseWarnsAboutValuesThatMayBeIncomplete(t *testing.T) {
	for content, expected := range map[string]string{
		"name,last_name,phone\nDovid,Rosen,8455550101": "seems to hold first names only",
		"name,phone,details\nA,8455550101,0.375":       "a date or a time",
	} {
		warnings := sheet.Parse([]byte(content), "US").Warnings

		require.Len(t, warnings, 1)
		assert.Contains(t, warnings[0].Message, expected)
	}
}

func TestParseReadsSeveralPhoneColumns(t *testing.T) {
	listings := parseListings(t, "Name,Fax No.,Wife's cell,Phone 1,Phone2\nA,8455550104,8455550103,8455550101,8455550102", "US")

	assert.Equal(t, []listing.Phone{
		{E164: "+18455550101", Label: listing.LabelHome, IsPrimary: true},
		{E164: "+18455550102", Label: listing.LabelHome},
		{E164: "+18455550103", Label: listing.LabelMobile},
		{E164: "+18455550104", Label: listing.LabelFax},
	}, listings[0].Phones)
}

func TestParseNamesUnusedColumns(t *testing.T) {
	parsed := sheet.Parse([]byte("name,Notes,phone,,,Emergency contact phone\nA,owes dues,8455550101,,x,"), "US")

	assert.Equal(t, []string{"B (Notes)", "E", "F (Emergency contact phone)"}, parsed.UnusedColumns)
}

func TestParseWarnsAboutAShortRow(t *testing.T) {
	parsed := sheet.Parse([]byte("name,phone,city\nA,8455550101"), "US")

	require.Len(t, parsed.Warnings, 1)
	assert.Contains(t, parsed.Warnings[0].String(), "Row 2: There are 2 cells but 3 headings")
}

func TestParseWarnsWhenTheLastNameReplacesAnEmptyName(t *testing.T) {
	parsed := sheet.Parse([]byte("name,last_name,phone\n,Rosen,8455550101"), "US")

	require.Len(t, parsed.Warnings, 1)
	assert.Equal(t, "Row 2, column A (name): The name of this row is empty. It is listed as “Rosen”.", parsed.Warnings[0].String())
}

func TestParseWarnsAboutAHouseNumberThatBecameADate(t *testing.T) {
	parsed := sheet.Parse([]byte("name,phone,street,house no\nA,8455550101,Oak,46093\nB,8455550102,Oak,12-Mar"), "US")

	require.Len(t, parsed.Warnings, 2)
	assert.Contains(t, parsed.Warnings[0].String(), "Row 2, column D (house no): “46093” may have been turned into a date")
}

func TestParseStopsCollectingErrorsAtTheLimit(t *testing.T) {
	parsed := sheet.Parse([]byte("name,phone\n"+strings.Repeat("A,\n", 10*sheet.MaxProblemCount)), "US")

	assert.Len(t, parsed.Errors, sheet.MaxProblemCount)
}

// FuzzParse checks that any input gives listings or an error, and that accepted listings survive
// being formatted and parsed again.
func FuzzParse(f *testing.F) {
	f.Add([]byte(formatCSV(f, readSampleRows(f), ',')))
	f.Add([]byte(saveWorkbook(f, newWorkbook(f, readSampleRows(f)))))
	f.Add([]byte("שם;נייד\nדוד;+972 52-555-0110 שלוחה 4 / 1-800-FLOWERS (fax)"))

	f.Fuzz(func(t *testing.T, content []byte) {
		parsed := sheet.Parse(content, "US")

		require.NotZero(t, len(parsed.Rows)+len(parsed.Errors))
		for _, row := range parsed.Rows {
			reparsed, problems := listing.Parse(listing.Format(row.Listing, "US"), "US")
			require.False(t, listing.HasError(problems), problems)
			require.Empty(t, listing.FindChangedFields(row.Listing, reparsed))
		}
	})
}
