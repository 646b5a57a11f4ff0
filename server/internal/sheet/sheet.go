// Package sheet reads listings from CSV and XLSX files as offices save them, and writes XLSX.
package sheet

import (
	"bytes"
	"fmt"
	"strings"

	"kolkehila.app/server/internal/listing"
)

// Limits of an uploaded file.
const (
	MaxFileBytes = 50 << 20
	MaxRowCount  = 200_000
	// MaxProblemCount bounds Sheet.Errors and Sheet.Warnings. Reading stops at this many errors.
	MaxProblemCount = 500

	maxUnzippedBytes = 400 << 20
	maxBufferedBytes = 100 << 20
	maxColumnCount   = 200
	maxTitleRowCount = 50
)

const oversizedMessage = "The workbook is too large once unzipped. Copy the listings alone into a new workbook."

var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// Problem is a fault in a file. Message is addressed to the editor and states the fix.
type Problem struct {
	// Row counts from 1 as a spreadsheet program does. It is 0 for a fault of the whole file.
	Row int
	// Column is the letter and the header, such as "C (Phone)". It is empty for a whole row.
	Column  string
	Message string
}

// String returns the message after its row and column.
func (p Problem) String() string {
	switch {
	case p.Row == 0:
		return p.Message
	case p.Column == "":
		return fmt.Sprintf("Row %d: %s", p.Row, p.Message)
	default:
		return fmt.Sprintf("Row %d, column %s: %s", p.Row, p.Column, p.Message)
	}
}

// Row is a listing and the number of the row that held it.
type Row struct {
	Number  int
	Listing *listing.Listing
}

// Sheet is the result of reading a file. Rows may be imported only if Errors is empty.
type Sheet struct {
	Rows []Row
	// Fields are those for which the file has a column.
	Fields        map[listing.Field]bool
	UnusedColumns []string
	Errors        []Problem
	Warnings      []Problem
	// WarningCount includes the warnings beyond MaxProblemCount.
	WarningCount int
}

// Parse reads a CSV or XLSX file, told apart by content. National numbers belong to countryCode.
func Parse(content []byte, countryCode string) *Sheet {
	return ParseWithDrafts(content, countryCode, nil)
}

// ParseWithDrafts also accepts each row that is the unchanged export of one of drafts, because psql
// accepts values that a spreadsheet may not introduce.
func ParseWithDrafts(content []byte, countryCode string, drafts []*listing.Listing) *Sheet {
	parser := newRowParser(countryCode, drafts)
	source, problem := readTable(content, parser)
	if problem != nil {
		return &Sheet{Errors: []Problem{*problem}}
	}
	return parseTable(source, parser)
}

func readTable(content []byte, parser rowParser) (*table, *Problem) {
	switch {
	case len(content) > MaxFileBytes:
		return nil, &Problem{Message: "The file is larger than 50 MB. Remove pictures and unused worksheets."}
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, parser)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, &Problem{Message: "This is an old Excel file (.xls), or it has a password. " +
			"Save it as .xlsx without a password."}
	default:
		return readCSV(content)
	}
}

func (s *Sheet) addError(problem Problem) {
	if len(s.Errors) < MaxProblemCount {
		s.Errors = append(s.Errors, problem)
	}
}

func (s *Sheet) addWarning(problem Problem) {
	s.WarningCount++
	if len(s.Warnings) < MaxProblemCount {
		s.Warnings = append(s.Warnings, problem)
	}
}

func isBlank(cell string) bool {
	return strings.Trim(cell, " \t\n\u00a0\u200b\u200e\u200f\ufeff\x1a") == ""
}
