package testclient

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
)

// Directory is a parsed directory file.
type Directory struct {
	openapi.DirectoryHeader

	Listings []openapi.Listing
	Checksum string
}

// ParseDirectory fails the test unless content is a directory file as openapi.yaml defines it.
func ParseDirectory(tb testing.TB, content []byte) Directory {
	tb.Helper()
	require.True(tb, bytes.HasSuffix(content, []byte("\n")), "the file must end in a newline")
	lines := slices.Collect(bytes.Lines(content))
	directory := Directory{
		DirectoryHeader: decodeValidJSON[openapi.DirectoryHeader](tb, "DirectoryHeader", lines[0]),
		Checksum:        fmt.Sprintf("%x", sha256.Sum256(content)),
	}
	for _, line := range lines[1:] {
		directory.Listings = append(directory.Listings, decodeValidJSON[openapi.Listing](tb, "Listing", line))
	}
	require.Len(tb, directory.Listings, directory.ListingCount)
	return directory
}

// DisplayNames returns the listings' names in file order.
func (d Directory) DisplayNames() []string {
	var names []string
	for _, listing := range d.Listings {
		names = append(names, listing.DisplayName)
	}
	return names
}
