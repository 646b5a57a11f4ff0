package sheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	maxLineBytes      = 1 << 20
	notUnicodeMessage = "The text is not Unicode, so its letters cannot be read safely. " +
		"In Excel, choose Save As and then “CSV UTF-8” or “Excel Workbook (.xlsx)”."
)

// readCSV takes the delimiter with which the header has the most known columns.
func readCSV(content []byte) (*table, *Problem) {
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, &Problem{Message: notUnicodeMessage}
	}
	if bytes.ContainsRune(text, '\r') {
		text = bytes.ReplaceAll(bytes.ReplaceAll(text, []byte("\r\n"), []byte("\n")), []byte("\r"), []byte("\n"))
	}
	if len(bytes.TrimSpace(text)) == 0 {
		return nil, &Problem{Message: "The file is empty."}
	}
	for line := range bytes.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, &Problem{Message: "This is not a spreadsheet: a line is longer than 1 MB. Use a .csv or .xlsx file."}
		}
	}

	delimiter := slices.MaxFunc([]rune{',', ';', '\t', '|'}, func(first, second rune) int {
		return countKnownColumns(text, first) - countKnownColumns(text, second)
	})
	return readDelimitedText(text, delimiter)
}

func newCSVReader(text []byte, delimiter rune) *csv.Reader {
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// Hebrew abbreviations contain a quotation mark, which hand-written files do not escape.
	reader.LazyQuotes = true
	// With tabs, trimming would also swallow empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func countKnownColumns(text []byte, delimiter rune) int {
	reader := newCSVReader(text, delimiter)
	probe := &table{}
	for probe.header == nil {
		cells, err := reader.Read()
		if err != nil || probe.addRow(0, cells) != nil {
			return 0
		}
	}
	return len(probe.header.listFields())
}

func readDelimitedText(text []byte, delimiter rune) (*table, *Problem) {
	reader := newCSVReader(text, delimiter)
	result := &table{}
	embeddedNewlineCount := 0
	for {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			result.checkCellCounts()
			return result, nil
		}
		if err != nil {
			return nil, &Problem{Message: fmt.Sprintf("The file cannot be read (%v). Save it again as .xlsx.", err)}
		}

		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - embeddedNewlineCount
		for index, cell := range cells {
			if !utf8.ValidString(cell) || strings.ContainsRune(cell, 0) {
				return nil, &Problem{Row: rowNumber, Column: result.header.describeColumn(index), Message: notUnicodeMessage}
			}
			embeddedNewlineCount += strings.Count(cell, "\n")
		}
		if index := findUnclosedQuote(text[startOffset:reader.InputOffset()], cells, delimiter); index >= 0 {
			return nil, &Problem{Row: rowNumber, Column: result.header.describeColumn(index),
				Message: "A quotation mark opens this cell but does not close it. Remove it, or save the file as .xlsx."}
		}
		if problem := result.addRow(rowNumber, cells); problem != nil {
			return nil, problem
		}
	}
}

// findUnclosedQuote returns the index of a cell that has swallowed later cells or rows, or -1.
// Such a cell contains a delimiter or a newline but does not appear correctly quoted in rowText.
func findUnclosedQuote(rowText []byte, cells []string, delimiter rune) int {
	return slices.IndexFunc(cells, func(cell string) bool {
		return (strings.ContainsRune(cell, delimiter) || strings.Contains(cell, "\n")) &&
			!bytes.Contains(rowText, []byte(`"`+strings.ReplaceAll(cell, `"`, `""`)+`"`))
	})
}

// checkCellCounts drops and reports each row that an unquoted delimiter has shifted.
// Some programs end every row with a delimiter, and others omit trailing empty cells.
func (t *table) checkCellCounts() {
	if len(t.records) == 0 {
		return
	}
	shortest := slices.MinFunc(t.records, func(first, second *record) int { return first.cellCount - second.cellCount })
	expectedCount := max(t.header.cellCount, shortest.cellCount)
	t.records = slices.DeleteFunc(t.records, func(row *record) bool {
		isShifted := row.cellCount > expectedCount || len(row.cells) > t.header.cellCount
		if isShifted {
			t.errors = append(t.errors, Problem{Row: row.number, Message: fmt.Sprintf(
				"There are %d cells but %d headings. Put quotation marks around a cell that contains the separator.",
				row.cellCount, t.header.cellCount)})
		} else if row.cellCount < len(t.header.cells) {
			t.warnings = append(t.warnings, Problem{Row: row.number, Message: fmt.Sprintf(
				"There are %d cells but %d headings. The last columns are read as empty.",
				row.cellCount, len(t.header.cells))})
		}
		return isShifted
	})
}
