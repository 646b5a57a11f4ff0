package sheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"

	"kolkehila.app/server/internal/listing"
)

// maxBufferedPartBytes is the size above which excelize streams a worksheet from a temporary file.
const maxBufferedPartBytes = 16 << 20

func readWorkbook(content []byte) (*table, *Problem) {
	result, problem, err := readListingWorksheet(content)
	if err != nil {
		return nil, &Problem{Message: fmt.Sprintf(
			"The file is damaged or is not an Excel workbook (%v). Open it and save it again as .xlsx.", err)}
	}
	return result, problem
}

// readListingWorksheet reads the only visible worksheet that has listings. A second one is
// refused, because it may be last year's copy or a list of people who must not be published.
func readListingWorksheet(content []byte) (result *table, problem *Problem, err error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, nil, fmt.Errorf("open archive: %w", err)
	}
	if isOversized(archive) {
		return nil, &Problem{Message: oversizedMessage}, nil
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxBufferedPartBytes,
		// A cell's format can round what it holds: 972525550184 is displayed as 9.72526E+11.
		RawCellValue: true,
	})
	if workbook != nil {
		defer func() { err = errors.Join(err, workbook.Close()) }()
	}
	if err != nil {
		return nil, nil, fmt.Errorf("open workbook: %w", err)
	}

	result, name, problem, err := chooseWorksheet(workbook)
	if problem != nil || err != nil {
		return nil, problem, err
	}
	if err := result.fillMergedCells(archive, name); err != nil {
		return nil, nil, fmt.Errorf("read merged cells: %w", err)
	}
	return result, nil, nil
}

// isOversized bounds the whole archive, and more tightly the parts that excelize keeps in memory.
// archive/zip fails a read that passes a part's declared size.
func isOversized(archive *zip.Reader) bool {
	var totalBytes, bufferedBytes uint64
	for _, part := range archive.File {
		size, name := min(part.UncompressedSize64, maxUnzippedBytes+1), strings.ToLower(part.Name)
		isStreamed := strings.HasPrefix(name, "xl/worksheets/sheet") || name == "xl/sharedstrings.xml"
		totalBytes += size
		if !isStreamed || size <= maxBufferedPartBytes {
			bufferedBytes += size
		}
	}
	return totalBytes > maxUnzippedBytes || bufferedBytes > maxBufferedBytes
}

func chooseWorksheet(workbook *excelize.File) (*table, string, *Problem, error) {
	if len(workbook.GetSheetList()) == 0 {
		return nil, "", nil, errors.New("no worksheet")
	}
	var chosen *table
	var chosenName string
	var warnings []Problem
	for _, name := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(name)
		if err != nil {
			return nil, "", nil, fmt.Errorf("read worksheet state: %w", err)
		}
		if !isVisible {
			warnings = append(warnings, Problem{Message: "The hidden worksheet " + listing.Quote(name) + " was not read."})
			continue
		}
		candidate, problem, err := readWorksheet(workbook, name)
		switch {
		case err != nil:
			return nil, "", nil, err
		case candidate.header == nil && (candidate.titleRowCount > 0 || problem != nil):
			warnings = append(warnings, Problem{Message: "The worksheet " + listing.Quote(name) +
				" was not read, because it has no name and phone columns."})
		case problem != nil:
			return nil, "", problem, nil
		case candidate.header == nil:
		case chosen == nil || len(chosen.records) == 0:
			chosen, chosenName = candidate, name
		case len(candidate.records) > 0:
			return nil, "", &Problem{Message: fmt.Sprintf("The worksheets %s and %s both hold listings. Put all "+
				"listings on one worksheet, and delete or hide the other.", listing.Quote(chosenName), listing.Quote(name))}, nil
		}
	}
	if chosen == nil {
		return nil, "", &Problem{Message: missingHeaderMessage}, nil
	}
	chosen.warnings = append(warnings, chosen.warnings...)
	return chosen, chosenName, nil, nil
}

// readWorksheet returns the rows read so far along with a problem.
func readWorksheet(workbook *excelize.File, name string) (result *table, problem *Problem, err error) {
	rows, err := workbook.Rows(name)
	if err != nil {
		return nil, nil, fmt.Errorf("open worksheet: %w", err)
	}
	defer func() { err = errors.Join(err, rows.Error(), rows.Close()) }()

	result = &table{}
	for rowNumber := 1; problem == nil && rows.Next(); rowNumber++ {
		isHidden, recordCount := rows.GetRowOpts().Hidden, len(result.records)
		cells, err := rows.Columns()
		if err != nil {
			return nil, nil, fmt.Errorf("read row %d: %w", rowNumber, err)
		}
		problem = result.addRow(rowNumber, cells)
		if isHidden && len(result.records) > recordCount {
			result.warnings = append(result.warnings, Problem{Row: rowNumber,
				Message: "This row is hidden or filtered out in the workbook, but it is imported too."})
		}
	}
	return result, problem, nil
}
