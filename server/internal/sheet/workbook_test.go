package sheet_test

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kolkehila.app/server/internal/sheet"
)

const worksheetPath = "xl/worksheets/sheet1.xml"

var twoListingRows = [][]string{{"name", "phone", "unlisted"}, {"Dovid", "8455550101"}, {"Leah", "8455550102"}}

func newWorkbook(tb testing.TB, rows [][]string) *excelize.File {
	workbook := excelize.NewFile()
	tb.Cleanup(func() { require.NoError(tb, workbook.Close()) })
	addWorksheet(tb, workbook, "Sheet1", rows)
	return workbook
}

func addWorksheet(tb testing.TB, workbook *excelize.File, name string, rows [][]string) {
	_, err := workbook.NewSheet(name)
	require.NoError(tb, err)
	for index, row := range rows {
		require.NoError(tb, workbook.SetSheetRow(name, fmt.Sprint("A", index+1), &row))
	}
}

func saveWorkbook(tb testing.TB, workbook *excelize.File) string {
	content, err := workbook.WriteToBuffer()
	require.NoError(tb, err)
	return content.String()
}

// saveWithWorksheetXML returns a workbook whose worksheet is worksheetXML, as another program wrote it.
func saveWithWorksheetXML(t *testing.T, worksheetXML string) string {
	saved := saveWorkbook(t, newWorkbook(t, nil))
	source, err := zip.NewReader(strings.NewReader(saved), int64(len(saved)))
	require.NoError(t, err)
	var content strings.Builder
	archive := zip.NewWriter(&content)
	for _, part := range source.File {
		if part.Name != worksheetPath {
			require.NoError(t, archive.Copy(part))
		}
	}
	worksheet, err := archive.Create(worksheetPath)
	require.NoError(t, err)
	_, err = io.WriteString(worksheet, worksheetXML)
	require.NoError(t, errors.Join(err, archive.Close()))
	return content.String()
}

// formatWorksheetXML returns one listing whose "unlisted" cell, C2, is cellXML.
func formatWorksheetXML(cellXML string) string {
	return `<worksheet><sheetData>
		<row r="1"><c t="str"><v>name</v></c><c t="str"><v>phone</v></c><c t="str"><v>unlisted</v></c></row>
		<row r="2"><c t="str"><v>Dovid</v></c><c><v>8455550101</v></c>` + cellXML + `<c r="D2"><v>7</v></c></row>
	</sheetData></worksheet>`
}

// appendManyRows adds enough rows that parsing starts while the worksheet is still being read.
func appendManyRows(rows [][]string) [][]string {
	return slices.Concat(rows, slices.Repeat(rows[len(rows)-1:], 2500))
}

func TestParseReadsAWorkbookAsItReadsCSV(t *testing.T) {
	rows := readSampleRows(t)

	assert.Equal(t, parseListings(t, formatCSV(t, rows, ','), "US"), parseListings(t, saveWorkbook(t, newWorkbook(t, rows)), "US"))
}

func TestParseReadsEveryDigitOfANumericCell(t *testing.T) {
	workbook := newWorkbook(t, twoListingRows[:2])
	require.NoError(t, workbook.SetCellValue("Sheet1", "B2", 972525550184))

	assert.Equal(t, "+972525550184", parseListings(t, saveWorkbook(t, workbook), "IL")[0].Phones[0].E164)
}

func TestParseAppliesAMergedCellToEachOfItsRows(t *testing.T) {
	workbook := newWorkbook(t, appendManyRows(twoListingRows))
	require.NoError(t, workbook.SetCellValue("Sheet1", "C2", true))
	require.NoError(t, workbook.MergeCell("Sheet1", "C2", "C3"))

	assert.True(t, parseListings(t, saveWorkbook(t, workbook), "US")[1].IsUnlisted)
}

func TestParseAddsTheLastNameToEachFirstNameOfALongWorksheet(t *testing.T) {
	workbook := newWorkbook(t, appendManyRows([][]string{{"Surname", "Name", "Phone"}, {"Rosen", "Dovid", "8455550101"}}))

	assert.Equal(t, "Dovid Rosen", parseListings(t, saveWorkbook(t, workbook), "US")[0].DisplayName)
}

func TestParseNamesAFormulaThatHasNoStoredResult(t *testing.T) {
	for _, cellXML := range []string{
		`<c r="C2"><f>D2&gt;0</f></c>`,
		`<c r="C2" t="str"><f>D2&gt;0</f></c>`,
		`<c r="C2"><f>D2&gt;0</f><v /></c>`,
		`<c r="C2"><f t="shared" si="0"/><v></v></c>`,
		"<c r=\"C2\">\n <f>D2&gt;0</f>\n <v/>\n</c>",
		`<x:c r="C2"><x:f>D2&gt;0</x:f></x:c>`,
	} {
		t.Run(cellXML, func(t *testing.T) {
			assert.Contains(t, parseFirstError(t, saveWithWorksheetXML(t, formatWorksheetXML(cellXML))),
				"Row 2, column C (unlisted): A formula was saved without its result")
		})
	}
}

func TestParseReadsTheStoredResultOfAFormula(t *testing.T) {
	for cellXML, expectedIsUnlisted := range map[string]bool{
		`<c r="C2" t="b"><f>D2&gt;0</f><v>1</v></c>`:               true,
		`<c r="C2" t="str"><f>IF(D2&lt;0,"yes","")</f><v></v></c>`: false,
		`<c r="C2" t="str"><f>IF(D2&lt;0,"yes","")</f><v/></c>`:    false,
	} {
		t.Run(cellXML, func(t *testing.T) {
			listings := parseListings(t, saveWithWorksheetXML(t, formatWorksheetXML(cellXML)), "US")

			assert.Equal(t, expectedIsUnlisted, listings[0].IsUnlisted)
		})
	}
}

func TestParseRefusesATruncatedWorksheet(t *testing.T) {
	truncatedXML, _, _ := strings.Cut(formatWorksheetXML(""), "</sheetData>")

	assert.Contains(t, parseFirstError(t, saveWithWorksheetXML(t, truncatedXML)), "The file is damaged")
}

func TestParseSkipsAChartSheet(t *testing.T) {
	workbook := newWorkbook(t, twoListingRows)
	require.NoError(t, workbook.AddChartSheet("Chart", &excelize.Chart{Series: []excelize.ChartSeries{{Values: "Sheet1!B2:B3"}}}))

	assert.Len(t, parseListings(t, saveWorkbook(t, workbook), "US"), 2)
}

func TestParseNamesAWorksheetThatItSkips(t *testing.T) {
	workbook := newWorkbook(t, [][]string{{"Instructions"}})
	addWorksheet(t, workbook, "Members", twoListingRows)

	parsed := sheet.Parse([]byte(saveWorkbook(t, workbook)), "US")

	assert.Len(t, parsed.Rows, 2)
	require.Len(t, parsed.Warnings, 1)
	assert.Contains(t, parsed.Warnings[0].Message, "“Sheet1” was not read")
}

func TestParseRefusesTwoWorksheetsOfListings(t *testing.T) {
	workbook := newWorkbook(t, twoListingRows)
	addWorksheet(t, workbook, "Moved away", twoListingRows)

	assert.Contains(t, parseFirstError(t, saveWorkbook(t, workbook)), "“Sheet1” and “Moved away” both hold listings")
}

func TestParseSkipsAHiddenWorksheet(t *testing.T) {
	workbook := newWorkbook(t, twoListingRows[:2])
	addWorksheet(t, workbook, "Moved away", twoListingRows)
	require.NoError(t, workbook.SetSheetVisible("Moved away", false))

	assert.Len(t, parseListings(t, saveWorkbook(t, workbook), "US"), 1)
}

func TestParseWarnsAboutAHiddenRow(t *testing.T) {
	workbook := newWorkbook(t, twoListingRows)
	require.NoError(t, workbook.SetRowVisible("Sheet1", 2, false))

	parsed := sheet.Parse([]byte(saveWorkbook(t, workbook)), "US")

	require.Len(t, parsed.Warnings, 1)
	assert.Contains(t, parsed.Warnings[0].String(), "Row 2: This row is hidden")
}

func TestParseRefusesAnArchiveThatUnzipsPastTheLimit(t *testing.T) {
	var content strings.Builder
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: worksheetPath, UncompressedSize64: 1 << 30})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	assert.Contains(t, parseFirstError(t, content.String()), "too large once unzipped")
}

func TestWriteWorkbookImportsBackUnchanged(t *testing.T) {
	listings := parseListings(t, formatCSV(t, readSampleRows(t), ','), "US")
	listings[0].Details = "<b>Two</b> & _x0041_\nlines"
	var content strings.Builder

	require.NoError(t, sheet.WriteWorkbook(&content, listings, "US"))

	assert.Equal(t, listings, parseListings(t, content.String(), "US"))
}

func TestWriteWorkbookWritesAFormulaAsText(t *testing.T) {
	var content strings.Builder

	require.NoError(t, sheet.WriteWorkbook(&content, parseListings(t, "name,phone\n=1+1,8455550101", "US"), "US"))

	workbook, err := excelize.OpenReader(strings.NewReader(content.String()))
	require.NoError(t, err)
	cellType, err := workbook.GetCellType("Listings", "C2")
	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
}
