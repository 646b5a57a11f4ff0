package sheet

import (
	"errors"
	"fmt"
	"runtime"
	"slices"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"
)

// readWorksheet returns the rows read so far along with a problem.
func (r workbookReader) readWorksheet(name string) (*table, *Problem, error) {
	var scanned markup
	var scan errgroup.Group
	scan.Go(func() (err error) {
		scanned, err = scanMarkup(r.archive, name)
		return err
	})
	result, problem, err := r.readRows(name)
	if err := errors.Join(err, scan.Wait()); err != nil {
		return nil, nil, err
	}
	return result, problem, errors.Join(
		result.fillMergedCells(scanned.mergedRanges),
		result.reportUncalculatedCell(scanned.uncalculatedCell),
	)
}

// readRows decodes XML on one core, and meanwhile parses rows on the others. A batch that finds
// no idle core is left for parseTable.
func (r workbookReader) readRows(name string) (result *table, problem *Problem, err error) {
	rows, err := r.workbook.Rows(name)
	if err != nil {
		return nil, nil, fmt.Errorf("open worksheet: %w", err)
	}
	var parsing errgroup.Group
	parsing.SetLimit(runtime.GOMAXPROCS(0) - 1)
	defer func() { err = errors.Join(err, rows.Error(), rows.Close(), parsing.Wait()) }()

	result = &table{}
	for rowNumber := 1; problem == nil && rows.Next(); rowNumber++ {
		isHidden, recordCount := rows.GetRowOpts().Hidden, len(result.records)
		cells, err := rows.Columns()
		if err != nil {
			return nil, nil, fmt.Errorf("read row %d: %w", rowNumber, err)
		}
		if problem = result.addRow(rowNumber, cells); len(result.records) == recordCount {
			continue
		}
		if isHidden {
			result.warnings = append(result.warnings, Problem{Row: rowNumber,
				Message: "This row is hidden or filtered out in the workbook, but it is imported too."})
		}
		if len(result.records)%batchRowCount == 0 {
			r.parser.tryParseInBackground(&parsing, result.header, result.records[len(result.records)-batchRowCount:])
		}
	}
	return result, problem, nil
}

// fillMergedCells copies the value of a cell that spans several rows into each of them, so that
// one "unlisted" mark beside a family covers all of its rows.
func (t *table) fillMergedCells(ranges []mergedRange) error {
	// Valid ranges do not overlap, so they cannot cover more cells than the table has.
	remainingCellCount := len(t.records) * maxColumnCount
	for _, merged := range ranges {
		firstIndex, isFound := slices.BinarySearchFunc(t.records, merged.firstRow, func(row *record, number int) int {
			return row.number - number
		})
		if !isFound || isBlank(t.records[firstIndex].getCell(merged.columnIndex)) {
			continue
		}
		for index := firstIndex + 1; index < len(t.records) && t.records[index].number <= merged.lastRow; index++ {
			t.records[index].setCell(merged.columnIndex, t.records[firstIndex].cells[merged.columnIndex])
			remainingCellCount--
		}
		if remainingCellCount < 0 {
			return errors.New("merged ranges overlap")
		}
	}
	return nil
}

// reportUncalculatedCell adds an error unless cell is nil, because such a cell reads as empty.
func (t *table) reportUncalculatedCell(cell *cellTag) error {
	if cell == nil {
		return nil
	}
	problem := Problem{Message: "A formula was saved without its result. Open the workbook in Excel and save it again."}
	if match := cellReferencePattern.FindSubmatch(cell.text); match != nil {
		columnNumber, rowNumber, err := excelize.CellNameToCoordinates(string(match[1]))
		if err != nil {
			return fmt.Errorf("parse cell reference: %w", err)
		}
		problem.Row, problem.Column = rowNumber, t.header.describeColumn(columnNumber-1)
	}
	t.errors = append(t.errors, problem)
	return nil
}
