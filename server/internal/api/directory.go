package api

import (
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/store"
)

const (
	checksumHeader    = "X-Checksum-Sha256"
	dataVersionHeader = "X-Data-Version"
)

// GetDirectory handles GET /communities/{id}/directory.
func (a *API) GetDirectory(c *fiber.Ctx, communityID string, params openapi.GetDirectoryParams) error {
	if err := validateCommunityIDs("id", communityID); err != nil {
		return err
	}
	c.Vary(fiber.HeaderAcceptEncoding)
	// Repeats if a publish replaces the file between the lookup and the read.
	for {
		community, err := a.store.FindCommunity(c.UserContext(), communityID)
		if errors.Is(err, store.ErrNotFound) {
			return fiber.NewError(fiber.StatusNotFound, fmt.Sprintf("No published community has id %q", communityID))
		}
		if err != nil {
			return err
		}
		err = sendWithETag(c, community.Sha256, params.IfNoneMatch, func() error {
			return a.sendDirectoryFile(c, community)
		})
		if !errors.Is(err, store.ErrSuperseded) {
			return err
		}
	}
}

// sendDirectoryFile passes the open file to Fiber, which closes it after the response.
func (a *API) sendDirectoryFile(c *fiber.Ctx, community openapi.Community) error {
	file, compressedSizeBytes, err := a.cache.Open(c.UserContext(), community)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, "application/x-ndjson")
	c.Set(checksumHeader, community.Sha256)
	c.Set(dataVersionHeader, strconv.Itoa(community.DataVersion))
	if acceptsGzip(c) {
		c.Set(fiber.HeaderContentEncoding, "gzip")
		return c.SendStream(file, int(compressedSizeBytes))
	}

	content, err := gzip.NewReader(file)
	if err != nil {
		return errors.Join(fmt.Errorf("decompress directory file of %q: %w", community.ID, err), file.Close())
	}
	return c.SendStream(readCloser{Reader: content, Closer: file}, int(community.SizeBytes))
}

// acceptsGzip is false without an Accept-Encoding header: such clients, like curl, do not decode.
func acceptsGzip(c *fiber.Ctx) bool {
	return c.Get(fiber.HeaderAcceptEncoding) != "" && c.AcceptsEncodings("gzip") != ""
}

type readCloser struct {
	io.Reader
	io.Closer
}
