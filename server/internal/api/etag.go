package api

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// sendWithETag responds 304 if ifNoneMatch lists checksum, and otherwise calls sendBody. The ETag
// is weak, because the gzip and identity encodings share it.
func sendWithETag(c *fiber.Ctx, checksum string, ifNoneMatch *string, sendBody func() error) error {
	opaqueTag := `"` + checksum + `"`
	c.Set(fiber.HeaderETag, "W/"+opaqueTag)
	c.Set(fiber.HeaderCacheControl, "public, no-cache")
	if ifNoneMatch != nil && containsTag(*ifNoneMatch, opaqueTag) {
		return c.SendStatus(fiber.StatusNotModified)
	}
	return sendBody()
}

// sendJSON derives the ETag from the body, because visible notices change without any write.
func sendJSON(c *fiber.Ctx, value any, ifNoneMatch *string) error {
	body, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode response: %w", err)
	}
	checksum := sha256.Sum256(body)
	return sendWithETag(c, hex.EncodeToString(checksum[:]), ifNoneMatch, func() error {
		c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
		return c.Send(body)
	})
}

func containsTag(ifNoneMatch, opaqueTag string) bool {
	for tag := range strings.SplitSeq(ifNoneMatch, ",") {
		tag = strings.TrimPrefix(strings.TrimSpace(tag), "W/")
		if tag == opaqueTag || tag == "*" {
			return true
		}
	}
	return false
}
