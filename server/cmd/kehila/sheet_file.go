package main

import (
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"kolkehila.app/server/internal/sheet"
)

// readSheetFile reads one byte past the size limit at most.
func readSheetFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(io.LimitReader(file, sheet.MaxFileBytes+1))
	return content, errors.Join(err, file.Close())
}

// reportSheetProblems prints the warnings to standard error. The returned error lists the errors.
func reportSheetProblems(path string, parsed *sheet.Sheet) error {
	if len(parsed.UnusedColumns) > 0 {
		fmt.Fprintln(os.Stderr, "Columns that were not used:", strings.Join(parsed.UnusedColumns, ", "))
	}
	for _, warning := range parsed.Warnings {
		fmt.Fprintln(os.Stderr, "Warning:", warning)
	}
	if omittedCount := parsed.WarningCount - len(parsed.Warnings); omittedCount > 0 {
		fmt.Fprintln(os.Stderr, "Warnings not shown:", omittedCount)
	}
	if len(parsed.Errors) == 0 {
		return nil
	}

	lines := []string{path + " cannot be imported:"}
	for _, problem := range parsed.Errors {
		lines = append(lines, problem.String())
	}
	if len(parsed.Errors) == sheet.MaxProblemCount {
		lines = append(lines, fmt.Sprintf("Reading stopped after %d errors.", sheet.MaxProblemCount))
	}
	return errors.New(strings.Join(lines, "\n"))
}
