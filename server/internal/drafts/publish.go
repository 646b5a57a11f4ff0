package drafts

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE codes with which publish_community refuses.
const (
	invalidDraftsCode = "KK002"
	massRemovalCode   = "KK003"
)

// Version is a row of directory_versions.
type Version struct {
	Version      int
	ListingCount int
	ChangedCount int
	RemovedCount int
	PublishedAt  time.Time
	PublishedBy  string
}

// PendingChanges compares the listed drafts with the current version.
type PendingChanges struct {
	AddedCount, ChangedCount, RemovedCount int
}

// PublishRefusedError holds the reason for which publish_community refused.
type PublishRefusedError struct {
	Message string
	// IsMassRemoval is true if publishing would succeed with allowMassRemoval.
	IsMassRemoval bool
}

func (e *PublishRefusedError) Error() string {
	return e.Message
}

// Publish calls publish_community. A refusal is a *PublishRefusedError.
func (s *Store) Publish(ctx context.Context, communityID, publishedBy string, allowMassRemoval bool) (Version, error) {
	var version Version
	err := s.db.WithContext(ctx).Raw(`
		SELECT data_version AS version, listing_count, changed_count, removed_count
		FROM publish_community(?, allow_mass_removal => ?, editor_name => ?)`,
		communityID, allowMassRemoval, publishedBy).Scan(&version).Error
	if refusal, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(refusal.Code == invalidDraftsCode || refusal.Code == massRemovalCode) {
		return Version{}, &PublishRefusedError{Message: refusal.Message, IsMassRemoval: refusal.Code == massRemovalCode}
	}
	return version, wrapError("publish community", err)
}

// ListVersions returns the community's versions, newest first.
func (s *Store) ListVersions(ctx context.Context, communityID string) ([]Version, error) {
	var versions []Version
	err := s.db.WithContext(ctx).Table("directory_versions").
		Where("community_id = ?", communityID).Order("version DESC").Find(&versions).Error
	return versions, wrapError("list versions", err)
}

// CountPendingChanges returns what publishing the community now would change.
func (s *Store) CountPendingChanges(ctx context.Context, communityID string) (PendingChanges, error) {
	var pending PendingChanges
	err := s.db.WithContext(ctx).Raw(`
		SELECT count(*) FILTER (WHERE published.listing_id IS NULL) AS added_count,
			count(*) FILTER (WHERE drafts.content_hash <> published.content_hash) AS changed_count,
			count(*) FILTER (WHERE drafts.id IS NULL) AS removed_count
		FROM (
			SELECT id, sha256(convert_to(document, 'UTF8')) AS content_hash
			FROM listing_documents WHERE community_id = @community_id
		) drafts
		FULL JOIN (SELECT * FROM published_listings WHERE community_id = @community_id) published
			ON published.listing_id = drafts.id`, sql.Named("community_id", communityID)).Scan(&pending).Error
	return pending, wrapError("count pending changes", err)
}
