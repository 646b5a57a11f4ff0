package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"kolkehila.app/server/internal/sheet"
)

// parseFlags returns the positional arguments. Flags may come before or after them.
func parseFlags(flags *flag.FlagSet, arguments []string) ([]string, error) {
	var positionals []string
	for {
		if err := flags.Parse(arguments); err != nil {
			return nil, err
		}
		if flags.NArg() == 0 {
			return positionals, nil
		}
		positionals, arguments = append(positionals, flags.Arg(0)), flags.Args()[1:]
	}
}

// readSheet parses the file at path and prints its warnings to standard error.
// The returned error lists the file's errors.
func readSheet(path, countryCode string) (*sheet.Sheet, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(io.LimitReader(file, sheet.MaxFileBytes+1))
	if err := errors.Join(err, file.Close()); err != nil {
		return nil, err
	}

	parsed := sheet.Parse(content, countryCode)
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
		return parsed, nil
	}

	lines := []string{path + " cannot be imported:"}
	for _, problem := range parsed.Errors {
		lines = append(lines, problem.String())
	}
	if len(parsed.Errors) == sheet.MaxProblemCount {
		lines = append(lines, fmt.Sprintf("Reading stopped after %d errors.", sheet.MaxProblemCount))
	}
	return nil, errors.New(strings.Join(lines, "\n"))
}
