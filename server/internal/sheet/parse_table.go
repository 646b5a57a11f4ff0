package sheet

import (
	"fmt"
	"runtime"
	"slices"
	"sync"

	"kolkehila.app/server/internal/listing"
)

// batchRowCount bounds the work that is wasted after MaxProblemCount errors.
const batchRowCount = 2000

type parsedRow struct {
	listing  *listing.Listing
	problems []listing.Problem
}

func parseTable(source *table, countryCode string) *Sheet {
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
	for _, problem := range source.warnings {
		result.addWarning(problem)
	}
	if len(source.records) == 0 && len(result.Errors) == 0 {
		result.addError(Problem{Message: "The file has column headings but no listings below them."})
	}
	if source.header.hasFirstNamesUnderName(source.records) {
		nameIndex := slices.Index(source.header.fields, listing.FieldName)
		source.header.fields[nameIndex] = fieldFirstName
		result.addWarning(Problem{Row: source.header.number, Column: source.header.describeColumn(nameIndex),
			Message: "This column seems to hold first names, so the last name is added to each."})
	}

	duplicates := duplicateFinder{rowByID: map[string]int{}, rowByNameAndPhone: map[string]int{}}
	for batch := range slices.Chunk(source.records, batchRowCount) {
		for index, parsed := range parseRows(source.header, batch, countryCode) {
			if !listing.HasError(parsed.problems) {
				parsed.problems = append(parsed.problems, duplicates.check(batch[index].number, parsed.listing)...)
			}
			result.addRow(source.header, batch[index], parsed)
		}
		if len(result.Errors) == MaxProblemCount {
			break
		}
	}
	slices.SortStableFunc(result.Errors, func(first, second Problem) int { return first.Row - second.Row })
	return result
}

// parseRows uses every core, because validating phone numbers is most of an import's time.
func parseRows(columns *header, records []record, countryCode string) []parsedRow {
	rows := make([]parsedRow, len(records))
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for index := workerIndex; index < len(records); index += workerCount {
				values, warnings := columns.readValues(records[index], countryCode)
				parsed, problems := listing.Parse(values, countryCode)
				rows[index] = parsedRow{listing: parsed, problems: append(problems, warnings...)}
			}
		})
	}
	workers.Wait()
	return rows
}

func (s *Sheet) addRow(columns *header, source record, parsed parsedRow) {
	for _, problem := range parsed.problems {
		if problem.IsWarning {
			s.addWarning(columns.locateProblem(source, problem))
		} else {
			s.addError(columns.locateProblem(source, problem))
		}
	}
	if !listing.HasError(parsed.problems) {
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

	key := parsed.DisplayName + "\n" + parsed.Phones[0].Number() + "\n" + parsed.Phones[0].Extension
	if firstRow, ok := f.rowByNameAndPhone[key]; ok {
		return []listing.Problem{{Field: listing.FieldName, IsWarning: true, Message: fmt.Sprintf(
			"Row %d has the same name and number. Both are kept; delete one if it is a duplicate.", firstRow)}}
	}
	f.rowByNameAndPhone[key] = rowNumber
	return nil
}
