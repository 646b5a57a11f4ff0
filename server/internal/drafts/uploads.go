package drafts

import (
	"cmp"
	"context"
	"errors"

	"gorm.io/gorm"

	"kolkehila.app/server/internal/importplan"
	"kolkehila.app/server/internal/sheet"
)

const isUploadExpired = "uploaded_at < now() - interval '1 day'"

// Upload is a file that awaits the editor's approval.
type Upload struct {
	ID          string `gorm:"default:(-)"`
	CommunityID string
	FileName    string
	Content     []byte
	Preview     importplan.Preview `gorm:"serializer:json"`
	UploadedBy  string
}

// CreateUpload stores a file with its preview, and sets upload.ID. It replaces the editor's
// previous upload to the community.
func (s *Store) CreateUpload(ctx context.Context, community Community, upload *Upload) error {
	preview, err := s.previewImport(ctx, community, upload.Content)
	if err != nil {
		return err
	}
	upload.CommunityID, upload.Preview = community.ID, preview
	if len(preview.Errors) > 0 {
		upload.Content = []byte{}
	}
	return wrapError("create upload", s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Delete(&Upload{}, isUploadExpired+" OR (community_id = ? AND uploaded_by = ?)",
			community.ID, upload.UploadedBy).Error
		if err != nil {
			return err
		}
		return tx.Create(upload).Error
	}))
}

func (s *Store) previewImport(ctx context.Context, community Community, content []byte) (importplan.Preview, error) {
	source, state, err := loadImportInputs(
		func() (*sheet.Sheet, error) { return s.ParseSheet(ctx, community, content) },
		func() (importplan.State, error) { return loadState(s.db.WithContext(ctx), community) },
	)
	if err != nil {
		return importplan.Preview{}, err
	}
	if len(source.Errors) > 0 {
		return importplan.NewPreview(source, &importplan.Plan{}), nil
	}
	return importplan.NewPreview(source, importplan.New(source, state)), nil
}

func (s *Store) selectUpload(ctx context.Context, communityID, uploadID string) *gorm.DB {
	return s.db.WithContext(ctx).Where("community_id = ? AND id = ?", communityID, uploadID).Not(isUploadExpired)
}

// FindUpload omits Content. It returns ErrNotFound for an upload that was applied or has expired.
func (s *Store) FindUpload(ctx context.Context, communityID, uploadID string) (Upload, error) {
	var upload Upload
	err := s.selectUpload(ctx, communityID, uploadID).Omit("content").Take(&upload).Error
	return upload, wrapError("find upload", err)
}

// ApplyUpload imports an upload and deletes it. If the import would differ from the preview with
// approvedChecksum, it imports nothing, stores a new preview and returns ErrStale. It returns
// ErrInvalidSheet if the preview has errors.
func (s *Store) ApplyUpload(ctx context.Context, community Community, uploadID, approvedChecksum, importedBy string) (*importplan.Plan, error) {
	var upload Upload
	if err := s.selectUpload(ctx, community.ID, uploadID).Take(&upload).Error; err != nil {
		return nil, wrapError("find upload", err)
	}
	if len(upload.Preview.Errors) > 0 {
		return nil, ErrInvalidSheet
	}
	var source *sheet.Sheet
	readSheet := func() (_ *sheet.Sheet, err error) {
		source, err = s.ParseSheet(ctx, community, upload.Content)
		return source, err
	}
	plan, err := s.ApplyImport(ctx, community, ImportRequest{
		ReadSheet: readSheet, FileName: upload.FileName, ImportedBy: importedBy, ExpectedChecksum: &approvedChecksum,
	})
	// A file that had no errors can gain some when the drafts or the community's country change.
	if errors.Is(err, ErrStale) || errors.Is(err, ErrInvalidSheet) {
		upload.Preview = importplan.NewPreview(source, cmp.Or(plan, &importplan.Plan{}))
		if err := s.db.WithContext(ctx).Select("preview").Updates(&upload).Error; err != nil {
			return nil, wrapError("update preview", err)
		}
		return nil, ErrStale
	}
	if err != nil {
		return nil, err
	}
	return plan, wrapError("delete upload", s.db.WithContext(ctx).Delete(&Upload{ID: uploadID}).Error)
}
