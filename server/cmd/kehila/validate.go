package main

import (
	"bufio"
	"cmp"
	"context"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

const validateUsage = "--country CODE FILE"

func runValidate(_ context.Context, arguments []string) error {
	flags := flag.NewFlagSet("validate", flag.ContinueOnError)
	country := flags.String("country", "", "two-letter code of the country that national numbers belong to")
	paths, err := parseFlags(flags, arguments)
	if err != nil {
		return err
	}
	if len(paths) != 1 {
		return fmt.Errorf("usage: kehila validate %s", validateUsage)
	}
	countryCode := strings.ToUpper(*country)
	if !listing.IsSupportedCountry(countryCode) {
		return fmt.Errorf("--country must be an ISO 3166 code such as US, IL or GB; received %q", *country)
	}

	content, err := readSheetFile(paths[0])
	if err != nil {
		return err
	}
	parsed := sheet.Parse(content, countryCode)
	if err := reportSheetProblems(paths[0], parsed); err != nil {
		return err
	}
	unlistedCount, err := writeDirectoryLines(os.Stdout, parsed.Rows)
	if unlistedCount > 0 {
		fmt.Fprintln(os.Stderr, "Unlisted, and so not printed:", unlistedCount)
	}
	return err
}

// writeDirectoryLines writes the rows that would be published. Only the database assigns listing
// ids, so a line has the sheet's id or else the listing's position in the file.
func writeDirectoryLines(output io.Writer, rows []sheet.Row) (unlistedCount int, err error) {
	writer := bufio.NewWriter(output)
	for index, row := range rows {
		if row.Listing.IsUnlisted {
			unlistedCount++
			continue
		}
		printed := *row.Listing
		printed.ID = cmp.Or(printed.ExternalID, fmt.Sprint("listing-", index+1))
		line, err := listing.FormatDirectoryLine(&printed)
		if err != nil {
			return 0, err
		}
		if _, err := writer.Write(line); err != nil {
			return 0, err
		}
	}
	return unlistedCount, writer.Flush()
}
