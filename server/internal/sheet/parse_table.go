package sheet

import (
	"fmt"
	"slices"

	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/parallel"
)

// batchRowCount bounds the work that is wasted after MaxProblemCount errors.
const batchRowCount = 1000

func parseTable(source *table, parser rowParser) *Sheet {
	if source.header == nil {
		return &Sheet{Errors: []Problem{{Message: missingHeaderMessage}}}
	}
	result := &Sheet{
		Fields:        source.header.listFields(),
		UnusedColumns: source.header.findUnusedColumns(source.records),
	}
	for _, problem := range slices.Concat(source.header.validate(), source.errors) {
		result.addError(problem)
	}
	for _, problem := range slices.Concat(source.header.detectFirstNames(source.records), source.warnings) {
		result.addWarning(problem)
	}
	if len(source.records) == 0 && len(result.Errors) == 0 {
		result.addError(Problem{Message: "The file has column headings but no listings below them."})
	}

	parseRow := func(row *record) parsedRow { return parser.parseOnce(source.header, row) }
	duplicates := duplicateFinder{rowByID: map[string]int{}, rowByNameAndPhone: map[string]int{}}
	for batch := range slices.Chunk(source.records, batchRowCount) {
		for index, parsed := range parallel.Map(batch, parseRow) {
			if !parsed.hasError() {
				parsed.problems = append(parsed.problems, duplicates.check(batch[index].number, parsed.listing)...)
			}
			result.addRow(source.header, *batch[index], parsed)
		}
		if len(result.Errors) == MaxProblemCount {
			break
		}
	}
	slices.SortStableFunc(result.Errors, func(first, second Problem) int { return first.Row - second.Row })
	return result
}

func (s *Sheet) addRow(columns *header, source record, parsed parsedRow) {
	for _, problem := range parsed.problems {
		if problem.IsWarning {
			s.addWarning(columns.locateProblem(source, problem))
		} else {
			s.addError(columns.locateProblem(source, problem))
		}
	}
	if parsed.privacyError != nil {
		s.addError(*parsed.privacyError)
	}
	if !parsed.hasError() {
		s.Rows = append(s.Rows, Row{Number: source.number, Listing: parsed.listing})
	}
}

// duplicateFinder remembers the first row of each id, and of each name with its primary phone.
type duplicateFinder struct {
	rowByID           map[string]int
	rowByNameAndPhone map[string]int
}

func (f duplicateFinder) check(rowNumber int, parsed *listing.Listing) []listing.Problem {
	if firstRow, ok := f.rowByID[parsed.ExternalID]; ok && parsed.ExternalID != "" {
		return []listing.Problem{{Field: listing.FieldID, Message: fmt.Sprintf(
			"%s is also the id of row %d. Give each row its own id.", listing.Quote(parsed.ExternalID), firstRow)}}
	}
	f.rowByID[parsed.ExternalID] = rowNumber
	if len(parsed.Phones) == 0 {
		return nil
	}

	key := parsed.DisplayName + "\n" + parsed.Phones[0].Number() + "\n" + parsed.Phones[0].Extension
	if firstRow, ok := f.rowByNameAndPhone[key]; ok {
		return []listing.Problem{{Field: listing.FieldName, IsWarning: true, Message: fmt.Sprintf(
			"Row %d has the same name and number. Both are kept; delete one if it is a duplicate.", firstRow)}}
	}
	f.rowByNameAndPhone[key] = rowNumber
	return nil
}
