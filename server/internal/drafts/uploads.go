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

// parsedUpload caches the sheet of a preview, because reading a file is most of an import's time.
// Another replica reads the stored file instead.
type parsedUpload struct {
	uploadID, countryCode string
	sheet                 *sheet.Sheet
}

// CreateUpload stores a file with its preview, and sets upload.ID. It replaces the editor's
// previous upload to the community.
func (s *Store) CreateUpload(ctx context.Context, community Community, upload *Upload) error {
	s.lastUpload.Store(nil) // Frees its memory for this file.
	source, state, err := loadImportInputs(
		func() (*sheet.Sheet, error) { return s.ParseSheet(ctx, community, upload.Content) },
		func() (importplan.State, error) { return loadState(s.db.WithContext(ctx), community) },
	)
	if err != nil {
		return err
	}
	upload.CommunityID = community.ID
	if len(source.Errors) > 0 {
		upload.Preview, upload.Content = importplan.NewPreview(source, &importplan.Plan{}), []byte{}
		return s.replaceUpload(ctx, upload)
	}
	upload.Preview = importplan.NewPreview(source, importplan.New(source, state))
	if err := s.replaceUpload(ctx, upload); err != nil {
		return err
	}
	s.lastUpload.Store(&parsedUpload{uploadID: upload.ID, countryCode: community.CountryCode, sheet: source})
	return nil
}

func (s *Store) replaceUpload(ctx context.Context, upload *Upload) error {
	return wrapError("create upload", s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Delete(&Upload{}, isUploadExpired+" OR (community_id = ? AND uploaded_by = ?)",
			upload.CommunityID, upload.UploadedBy).Error
		if err != nil {
			return err
		}
		return tx.Create(upload).Error
	}))
}

func (s *Store) readUploadedSheet(ctx context.Context, community Community, uploadID string) (*sheet.Sheet, error) {
	cached := s.lastUpload.Swap(nil)
	if cached != nil && cached.uploadID == uploadID && cached.countryCode == community.CountryCode {
		return cached.sheet, nil
	}
	var upload Upload
	if err := s.selectUpload(ctx, community.ID, uploadID).Select("content").Take(&upload).Error; err != nil {
		return nil, wrapError("read uploaded file", err)
	}
	return s.ParseSheet(ctx, community, upload.Content)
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
	upload, err := s.FindUpload(ctx, community.ID, uploadID)
	if err != nil {
		return nil, err
	}
	if len(upload.Preview.Errors) > 0 {
		return nil, ErrInvalidSheet
	}
	var source *sheet.Sheet
	readSheet := func() (_ *sheet.Sheet, err error) {
		source, err = s.readUploadedSheet(ctx, community, uploadID)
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
