package sheet

import (
	"archive/zip"
	"bufio"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

var mergeCellPattern = regexp.MustCompile(`^(?:\w+:)?mergeCell\s+ref=["'](\w+):(\w+)["']`)

// fillMergedCells copies the value of a cell that spans several rows into each of them, so that
// one "unlisted" mark beside a family covers all of its rows.
//
// It scans the worksheet's XML itself because excelize's GetMergeCells loads every cell into memory.
func (t *table) fillMergedCells(archive *zip.Reader, worksheetName string) (err error) {
	worksheetPath, err := findWorksheetPath(archive, worksheetName)
	if err != nil {
		return err
	}
	part, err := archive.Open(worksheetPath)
	if err != nil {
		return fmt.Errorf("open %s: %w", worksheetPath, err)
	}
	defer func() { err = errors.Join(err, part.Close()) }()

	// Valid ranges do not overlap, so they cannot cover more cells than the table has.
	remainingCellCount := len(t.records) * maxColumnCount
	for reader := bufio.NewReader(part); remainingCellCount >= 0; {
		tag, err := reader.ReadSlice('<')
		if errors.Is(err, io.EOF) {
			// excelize treats the end of a truncated worksheet as its last row.
			if !bytes.Contains(tag, []byte("worksheet>")) {
				return io.ErrUnexpectedEOF
			}
			return nil
		}
		if err != nil && !errors.Is(err, bufio.ErrBufferFull) {
			return fmt.Errorf("read %s: %w", worksheetPath, err)
		}
		if !bytes.Contains(tag, []byte("mergeCell")) {
			continue
		}
		if match := mergeCellPattern.FindSubmatch(tag); match != nil {
			filledCount, err := t.fillDown(string(match[1]), string(match[2]))
			if err != nil {
				return err
			}
			remainingCellCount -= filledCount
		}
	}
	return errors.New("ranges overlap")
}

// fillDown copies firstCell, such as "B2", to the rows below it through the row of lastCell.
func (t *table) fillDown(firstCell, lastCell string) (filledCount int, err error) {
	columnNumber, firstRow, firstErr := excelize.CellNameToCoordinates(firstCell)
	_, lastRow, lastErr := excelize.CellNameToCoordinates(lastCell)
	if err := errors.Join(firstErr, lastErr); err != nil {
		return 0, fmt.Errorf("parse range: %w", err)
	}
	firstIndex, isFound := slices.BinarySearchFunc(t.records, firstRow, func(row record, number int) int {
		return row.number - number
	})
	if !isFound || isBlank(t.records[firstIndex].getCell(columnNumber-1)) {
		return 0, nil
	}
	for index := firstIndex + 1; index < len(t.records) && t.records[index].number <= lastRow; index++ {
		t.records[index].setCell(columnNumber-1, t.records[firstIndex].cells[columnNumber-1])
		filledCount++
	}
	return filledCount, nil
}

func findWorksheetPath(archive *zip.Reader, worksheetName string) (string, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := errors.Join(
		decodePart(archive, "xl/workbook.xml", &workbook),
		decodePart(archive, "xl/_rels/workbook.xml.rels", &relationships),
	); err != nil {
		return "", err
	}
	for _, worksheet := range workbook.Sheets {
		for _, relationship := range relationships.Items {
			if worksheet.Name != worksheetName || relationship.ID != worksheet.RelationshipID {
				continue
			}
			if absolutePath, ok := strings.CutPrefix(relationship.Target, "/"); ok {
				return absolutePath, nil
			}
			return path.Join("xl", relationship.Target), nil
		}
	}
	return "", errors.New("worksheet has no part")
}

func decodePart(archive *zip.Reader, partPath string, target any) error {
	content, err := fs.ReadFile(archive, partPath)
	if err != nil {
		return fmt.Errorf("read %s: %w", partPath, err)
	}
	if err := xml.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode %s: %w", partPath, err)
	}
	return nil
}
