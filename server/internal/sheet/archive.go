package sheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strings"
)

// maxBufferedPartBytes is the size above which excelize streams a worksheet or the shared strings
// from a temporary file. In memory, shared strings take several times the size of their XML.
const maxBufferedPartBytes = 2 << 20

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
