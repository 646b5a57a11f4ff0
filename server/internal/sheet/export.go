package sheet

import (
	"errors"
	"fmt"
	"io"

	"github.com/xuri/excelize/v2"

	"kolkehila.app/server/internal/listing"
)

const (
	exportWorksheetName = "Listings"
	exportColumnWidth   = 20
	// textNumberFormat is Excel's "@", under which a typed number keeps its leading zero.
	textNumberFormat = 49
)

// WriteWorkbook writes listings as an XLSX file with the template's headers. Every cell is text,
// so none can be evaluated as a formula. Without listings it writes the empty template.
func WriteWorkbook(output io.Writer, listings []*listing.Listing, countryCode string) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	writer, textStyle, err := startWorksheet(workbook)
	if err != nil {
		return fmt.Errorf("start worksheet: %w", err)
	}
	for index, exported := range listings {
		values := listing.Format(exported, countryCode)
		cells := make([]any, len(listing.TemplateFields))
		for columnIndex, field := range listing.TemplateFields {
			if values[field] != "" {
				cells[columnIndex] = excelize.Cell{StyleID: textStyle, Value: values[field]}
			}
		}
		if err := writer.SetRow(fmt.Sprintf("A%d", index+2), cells); err != nil {
			return fmt.Errorf("write listing %q: %w", exported.ID, err)
		}
	}
	if err := errors.Join(writer.Flush(), workbook.Write(output)); err != nil {
		return fmt.Errorf("write workbook: %w", err)
	}
	return nil
}

// startWorksheet writes the frozen header row and returns the style of the cells below it.
func startWorksheet(workbook *excelize.File) (*excelize.StreamWriter, int, error) {
	renameErr := workbook.SetSheetName(workbook.GetSheetName(0), exportWorksheetName)
	textStyle, textErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	headerStyle, headerErr := workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"5D0201"}},
	})
	writer, writerErr := workbook.NewStreamWriter(exportWorksheetName)
	if err := errors.Join(renameErr, textErr, headerErr, writerErr); err != nil {
		return nil, 0, err
	}

	headerCells := make([]any, len(listing.TemplateFields))
	for index, field := range listing.TemplateFields {
		headerCells[index] = excelize.Cell{StyleID: headerStyle, Value: string(field)}
	}
	return writer, textStyle, errors.Join(
		writer.SetColWidth(1, len(headerCells), exportColumnWidth),
		writer.SetColStyle(1, len(headerCells), textStyle),
		writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		writer.SetRow("A1", headerCells),
	)
}
