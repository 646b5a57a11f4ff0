package sheet

import (
	"fmt"
	"slices"

	"kolkehila.app/server/internal/listing"
)

const missingHeaderMessage = "No row of column headings was found. " +
	"The file needs a column headed “name” and one headed “phone” (or “שם” and “טלפון”)."

// record is one row of a file, without its trailing blank cells.
type record struct {
	number int
	cells  []string
	// cellCount includes the trailing blank cells.
	cellCount int
	// parsed caches the result of rowParser.parseOnce.
	parsed *parsedRow
}

func (r record) getCell(columnIndex int) string {
	if columnIndex < len(r.cells) {
		return r.cells[columnIndex]
	}
	return ""
}

func (r *record) setCell(columnIndex int, cell string) {
	r.cells = append(r.cells, make([]string, max(0, columnIndex+1-len(r.cells)))...)
	r.cells[columnIndex] = cell
	r.cellCount = max(r.cellCount, len(r.cells))
	r.parsed = nil
}

// table collects the header and the data rows of a file, in either format.
type table struct {
	// header is nil until a row has both a name column and a phone column.
	header        *header
	titleRowCount int
	lastTitleRow  record
	// textBytes is bounded, because many cells of a small workbook can refer to one long string.
	textBytes int
	records   []*record
	errors    []Problem
	warnings  []Problem
}

// addRow copies cells. It skips empty rows, title rows and repetitions of the header, and returns
// a problem if reading should stop.
func (t *table) addRow(number int, cells []string) *Problem {
	row := record{number: number, cellCount: len(cells)}
	for len(cells) > 0 && isBlank(cells[len(cells)-1]) {
		cells = cells[:len(cells)-1]
	}
	if len(cells) > maxColumnCount {
		return &Problem{Row: number, Message: fmt.Sprintf(
			"There are more than %d columns. Delete those that the directory does not need.", maxColumnCount)}
	}
	row.cells = slices.Clone(cells)
	for _, cell := range cells {
		t.textBytes += len(cell)
	}

	switch {
	case t.textBytes > maxBufferedBytes:
		return &Problem{Message: oversizedMessage}
	case len(cells) == 0:
	case t.header == nil:
		return t.addTitleOrHeader(row)
	case slices.Equal(cells, t.header.cells):
	case len(t.records) == MaxRowCount:
		return &Problem{Message: "The file has more than 200,000 rows, which is the limit for one community."}
	default:
		t.records = append(t.records, &row)
	}
	return nil
}

func (t *table) addTitleOrHeader(row record) *Problem {
	if candidate := newHeader(row); candidate.hasRequiredColumns() {
		t.header = newHeader(fillFromRowAbove(row, t.lastTitleRow))
		return nil
	}
	// A listing that was sorted above the header must not be dropped as a title.
	if len(row.cells) > 1 && slices.ContainsFunc(row.cells, isPhoneLike) {
		t.errors = append(t.errors, Problem{Row: row.number, Message: "This row has a phone number but is above " +
			"the column headings. Move it below them, or delete it."})
	}
	t.titleRowCount++
	t.lastTitleRow = row
	if t.titleRowCount > maxTitleRowCount {
		return &Problem{Message: missingHeaderMessage}
	}
	return nil
}

// fillFromRowAbove completes the lower row of a two-row header, in which a header that is merged
// over both rows leaves a blank. A lone cell above is a title, unless it is about privacy.
func fillFromRowAbove(row, above record) record {
	for index, cell := range above.cells {
		if above.number == row.number-1 && isBlank(row.getCell(index)) && (len(above.cells) > 1 || listing.MentionsPrivacy(cell)) {
			row.setCell(index, cell)
		}
	}
	return row
}

// isPhoneLike reports whether cell is only digits and separators, with more digits than a date.
func isPhoneLike(cell string) bool {
	const dateDigitCount = 8
	digitCount := 0
	for _, r := range cell {
		switch {
		case r >= '0' && r <= '9':
			digitCount++
		case !slices.Contains([]rune("+-(). /"), r):
			return false
		}
	}
	return digitCount > dateDigitCount
}
