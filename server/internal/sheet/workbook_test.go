package sheet_test

import (
	"archive/zip"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kolkehila.app/server/internal/sheet"
)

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
	workbook := newWorkbook(t, twoListingRows)
	require.NoError(t, workbook.SetCellValue("Sheet1", "C2", true))
	require.NoError(t, workbook.MergeCell("Sheet1", "C2", "C3"))

	assert.True(t, parseListings(t, saveWorkbook(t, workbook), "US")[1].IsUnlisted)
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
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 1 << 30})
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
