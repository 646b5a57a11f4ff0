package drafts

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// NoticeStatus tells whether phones show a notice, and if not, why.
type NoticeStatus string

// The statuses of a notice.
const (
	NoticeLive      NoticeStatus = "live"
	NoticeScheduled NoticeStatus = "scheduled"
	NoticeExpired   NoticeStatus = "expired"
	NoticeWithdrawn NoticeStatus = "withdrawn"
)

// Notice is a row of notices.
type Notice struct {
	ID          string `gorm:"default:(-)"`
	CommunityID string
	Kind        string
	Title       string
	Body        string
	StartsAt    *time.Time
	EndsAt      *time.Time
	// PublishedAt is zero in a notice that is to be published as it is saved.
	PublishedAt time.Time    `gorm:"default:(-)"`
	Status      NoticeStatus `gorm:"->"`
}

func (s *Store) selectNotices(ctx context.Context, communityID string) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Notice{}).Where("community_id = ?", communityID)
}

func addNoticeStatus(query *gorm.DB) *gorm.DB {
	return query.Select(`*, CASE
		WHEN withdrawn_at IS NOT NULL THEN ?
		WHEN published_at > now() THEN ?
		WHEN EXISTS (SELECT FROM visible_notices WHERE visible_notices.id = notices.id) THEN ?
		ELSE ? END AS status`, NoticeWithdrawn, NoticeScheduled, NoticeLive, NoticeExpired)
}

// ListNotices returns the community's notices, latest publication time first.
func (s *Store) ListNotices(ctx context.Context, communityID string) ([]Notice, error) {
	var notices []Notice
	err := addNoticeStatus(s.selectNotices(ctx, communityID)).Order("published_at DESC, id").Find(&notices).Error
	return notices, wrapError("list notices", err)
}

// FindNotice returns ErrNotFound unless the community has a notice with noticeID.
func (s *Store) FindNotice(ctx context.Context, communityID, noticeID string) (Notice, error) {
	var notice Notice
	err := addNoticeStatus(s.selectNotices(ctx, communityID)).Take(&notice, "id = ?", noticeID).Error
	return notice, wrapError("find notice", err)
}

// CreateNotice inserts notice with a new id.
func (s *Store) CreateNotice(ctx context.Context, notice Notice) error {
	return wrapError("create notice", s.db.WithContext(ctx).Create(&notice).Error)
}

// UpdateNotice leaves a withdrawn notice withdrawn. It returns ErrNotFound.
func (s *Store) UpdateNotice(ctx context.Context, notice Notice) error {
	values := map[string]any{
		"kind": notice.Kind, "title": notice.Title, "body": notice.Body,
		"starts_at": notice.StartsAt, "ends_at": notice.EndsAt, "published_at": notice.PublishedAt,
	}
	if notice.PublishedAt.IsZero() {
		values["published_at"] = gorm.Expr("now()")
	}
	result := s.selectNotices(ctx, notice.CommunityID).Where("id = ?", notice.ID).Updates(values)
	return wrapError("update notice", requireAffectedRow(result))
}

// SetNoticeWithdrawn withdraws or restores a notice. It returns ErrNotFound.
func (s *Store) SetNoticeWithdrawn(ctx context.Context, communityID, noticeID string, isWithdrawn bool) error {
	result := s.selectNotices(ctx, communityID).Where("id = ?", noticeID).
		Update("withdrawn_at", gorm.Expr("CASE WHEN ? THEN now() END", isWithdrawn))
	return wrapError("withdraw notice", requireAffectedRow(result))
}
