package store

import (
	"context"
	"fmt"
	"time"

	"kolkehila.app/server/internal/openapi"
)

// ListNotices returns the visible notices of communityIDs, newest first. If since is not nil, it
// omits those published earlier. Times are in UTC, so that every replica computes the same ETag.
func (s *Store) ListNotices(ctx context.Context, communityIDs []string, since *time.Time) ([]openapi.Notice, error) {
	query := s.db.WithContext(ctx).Table("visible_notices").
		Select(`id, community_id, kind, title, body,
			starts_at AT TIME ZONE 'UTC' AS starts_at,
			ends_at AT TIME ZONE 'UTC' AS ends_at,
			published_at AT TIME ZONE 'UTC' AS published_at`).
		Where("community_id IN ?", communityIDs)
	if since != nil {
		query = query.Where("published_at >= ?", *since)
	}
	notices := []openapi.Notice{}
	if err := query.Order("published_at DESC, id").Find(&notices).Error; err != nil {
		return nil, fmt.Errorf("list notices: %w", err)
	}
	return notices, nil
}

// ListCommunitiesWithDueNotices returns the ids of the communities that have a visible notice
// whose publication time is after start and not after end.
func (s *Store) ListCommunitiesWithDueNotices(ctx context.Context, start, end time.Time) ([]string, error) {
	var communityIDs []string
	err := s.db.WithContext(ctx).Table("visible_notices").
		Where("published_at > ? AND published_at <= ?", start, end).
		Distinct().Pluck("community_id", &communityIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list communities with due notices: %w", err)
	}
	return communityIDs, nil
}

// ReadClock returns the database's time, which is the one that decides a notice's visibility.
func (s *Store) ReadClock(ctx context.Context) (time.Time, error) {
	var now time.Time
	if err := s.db.WithContext(ctx).Raw("SELECT now()").Scan(&now).Error; err != nil {
		return time.Time{}, fmt.Errorf("read database clock: %w", err)
	}
	return now, nil
}
