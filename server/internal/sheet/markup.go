package sheet

import (
	"archive/zip"
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"regexp"

	"github.com/xuri/excelize/v2"
)

const (
	maxMergedRangeCount = 1 << 20
	// The buffer holds the longest cell that Excel allows, so that no text is taken for a tag.
	scanBufferBytes = 1 << 20
)

var (
	cellReferencePattern  = regexp.MustCompile(`\sr=["'](\w+)["']`)
	rangeReferencePattern = regexp.MustCompile(`\sref=["'](\w+):(\w+)["']`)
	textResultPattern     = regexp.MustCompile(`\st=["'](?:str|inlineStr)["']`)
)

// markup is what excelize's row iterator does not report about a worksheet. It comes from a scan
// of the worksheet's tags, because GetMergeCells and GetCellFormula load every cell into memory.
type markup struct {
	mergedRanges []mergedRange
	// uncalculatedCell is the first cell that has a formula but no stored result, or nil.
	uncalculatedCell *cellTag
	currentCell      cellTag
}

// mergedRange is the first column of a merged cell. Rows count from 1.
type mergedRange struct {
	columnIndex, firstRow, lastRow int
}

// cellTag is the start tag of a cell, and its position among the cells of the worksheet.
type cellTag struct {
	index int
	text  []byte
}

// scanMarkup returns io.ErrUnexpectedEOF for a truncated worksheet, which excelize reads as a
// shorter one.
func scanMarkup(archive *zip.Reader, worksheetName string) (result markup, err error) {
	worksheetPath, err := findWorksheetPath(archive, worksheetName)
	if err != nil {
		return markup{}, err
	}
	part, err := archive.Open(worksheetPath)
	if err != nil {
		return markup{}, fmt.Errorf("open %s: %w", worksheetPath, err)
	}
	defer func() { err = errors.Join(err, part.Close()) }()

	for reader := bufio.NewReaderSize(part, scanBufferBytes); ; {
		token, err := reader.ReadSlice('<')
		switch {
		case err == nil || errors.Is(err, bufio.ErrBufferFull):
			tag, text, _ := bytes.Cut(token[:len(token)-1], []byte(">"))
			err = result.addTag(tag, text)
		case errors.Is(err, io.EOF) && bytes.Contains(token, []byte("sheet>")):
			return result, nil
		case errors.Is(err, io.EOF):
			err = io.ErrUnexpectedEOF
		}
		if err != nil {
			return markup{}, fmt.Errorf("read %s: %w", worksheetPath, err)
		}
	}
}

// addTag takes a tag without its angle brackets, and the text that follows it.
func (m *markup) addTag(tag, text []byte) error {
	switch string(getStartTagName(tag)) {
	case "c":
		m.currentCell = cellTag{index: m.currentCell.index + 1, text: append(m.currentCell.text[:0], tag...)}
	case "f":
		if m.uncalculatedCell == nil {
			m.uncalculatedCell = &cellTag{index: m.currentCell.index, text: bytes.Clone(m.currentCell.text)}
		}
	case "v", "is":
		// Only a formula whose result is text can have an empty one.
		if m.uncalculatedCell != nil && m.uncalculatedCell.index == m.currentCell.index &&
			(len(bytes.TrimSpace(text)) > 0 || textResultPattern.Match(m.currentCell.text)) {
			m.uncalculatedCell = nil
		}
	case "mergeCell":
		if match := rangeReferencePattern.FindSubmatch(tag); match != nil {
			return m.addMergedRange(string(match[1]), string(match[2]))
		}
	}
	return nil
}

// getStartTagName omits the namespace prefix. The name of an end tag is empty.
func getStartTagName(tag []byte) []byte {
	start := 0
	for index, character := range tag {
		switch character {
		case ':':
			start = index + 1
		case '/', ' ', '\t', '\r', '\n':
			return tag[start:index]
		}
	}
	return tag[start:]
}

func (m *markup) addMergedRange(firstCell, lastCell string) error {
	columnNumber, firstRow, firstErr := excelize.CellNameToCoordinates(firstCell)
	_, lastRow, lastErr := excelize.CellNameToCoordinates(lastCell)
	if err := errors.Join(firstErr, lastErr); err != nil {
		return fmt.Errorf("parse merged range: %w", err)
	}
	if len(m.mergedRanges) == maxMergedRangeCount {
		return fmt.Errorf("more than %d merged ranges", maxMergedRangeCount)
	}
	m.mergedRanges = append(m.mergedRanges, mergedRange{columnIndex: columnNumber - 1, firstRow: firstRow, lastRow: lastRow})
	return nil
}
