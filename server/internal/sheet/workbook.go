package sheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"

	"kolkehila.app/server/internal/listing"
)

// workbookReader reads the worksheets of one XLSX file.
type workbookReader struct {
	workbook *excelize.File
	archive  *zip.Reader
	parser   rowParser
}

func readWorkbook(content []byte, parser rowParser) (*table, *Problem) {
	result, problem, err := readListingWorksheet(content, parser)
	if err != nil {
		return nil, &Problem{Message: fmt.Sprintf(
			"The file is damaged or is not an Excel workbook (%v). Open it and save it again as .xlsx.", err)}
	}
	return result, problem
}

func readListingWorksheet(content []byte, parser rowParser) (result *table, problem *Problem, err error) {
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
	return workbookReader{workbook: workbook, archive: archive, parser: parser}.chooseWorksheet()
}

// chooseWorksheet returns the only visible worksheet that has listings. A second one is refused,
// because it may be last year's copy or a list of people who must not be published.
func (r workbookReader) chooseWorksheet() (*table, *Problem, error) {
	if len(r.workbook.GetSheetList()) == 0 {
		return nil, nil, errors.New("no worksheet")
	}
	var chosen *table
	var chosenName string
	var warnings []Problem
	for _, name := range r.workbook.GetSheetList() {
		isVisible, err := r.workbook.GetSheetVisible(name)
		if err != nil {
			return nil, nil, fmt.Errorf("read worksheet state: %w", err)
		}
		if !isVisible {
			warnings = append(warnings, Problem{Message: "The hidden worksheet " + listing.Quote(name) + " was not read."})
			continue
		}
		candidate, problem, err := r.readWorksheet(name)
		switch {
		case err != nil:
			return nil, nil, err
		case candidate.header == nil && (candidate.titleRowCount > 0 || problem != nil):
			warnings = append(warnings, Problem{Message: "The worksheet " + listing.Quote(name) +
				" was not read, because it has no name and phone columns."})
		case problem != nil:
			return nil, problem, nil
		case candidate.header == nil:
		case chosen == nil || len(chosen.records) == 0:
			chosen, chosenName = candidate, name
		case len(candidate.records) > 0:
			return nil, &Problem{Message: fmt.Sprintf("The worksheets %s and %s both hold listings. Put all "+
				"listings on one worksheet, and delete or hide the other.", listing.Quote(chosenName), listing.Quote(name))}, nil
		}
	}
	if chosen == nil {
		return nil, &Problem{Message: missingHeaderMessage}, nil
	}
	chosen.warnings = append(warnings, chosen.warnings...)
	return chosen, nil, nil
}
