package drafts

import (
	"context"
	"errors"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kolkehila.app/server/internal/importplan"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

const insertUndoRecordsStatement = `INSERT INTO import_undo_batches (import_id, records) VALUES (@owner_id, @documents)`

// ErrInvalidSheet reports an attempt to import a sheet that has errors.
var ErrInvalidSheet = errors.New("the sheet has errors")

// Import is the last import of a community.
type Import struct {
	ID           string `gorm:"default:(-)"`
	CommunityID  string
	FileName     string
	AddedCount   int
	ChangedCount int
	RemovedCount int
	ImportedBy   string
	ImportedAt   time.Time `gorm:"default:(-)"`
}

// ImportRequest is a file and who imports it.
type ImportRequest struct {
	// ReadSheet runs while the drafts load.
	ReadSheet  func() (*sheet.Sheet, error)
	FileName   string
	ImportedBy string
	// ExpectedChecksum, unless nil, is the checksum of the plan that the editor approved.
	ExpectedChecksum *string
}

// ParseSheet reads a file for the community. It loads the drafts for sheet.ParseWithDrafts only if
// a file with the columns of an export has errors.
func (s *Store) ParseSheet(ctx context.Context, community Community, content []byte) (*sheet.Sheet, error) {
	parsed := sheet.Parse(content, community.CountryCode)
	if len(parsed.Errors) == 0 || len(parsed.Fields) < len(listing.TemplateFields) {
		return parsed, nil
	}
	current, err := s.ListListings(ctx, community.ID)
	if err != nil {
		return nil, err
	}
	return sheet.ParseWithDrafts(content, community.CountryCode, current), nil
}

// ApplyImport replaces the community's drafts in one transaction. It returns ErrInvalidSheet, or
// ErrStale along with a plan that is not the expected one. An import without changes is not recorded.
func (s *Store) ApplyImport(ctx context.Context, community Community, request ImportRequest) (*importplan.Plan, error) {
	var plan *importplan.Plan
	err := s.editDrafts(ctx, community.ID, func(tx *gorm.DB) error {
		source, state, err := loadImportInputs(request.ReadSheet, func() (importplan.State, error) {
			return lockAndLoadState(tx, community)
		})
		if err != nil {
			return err
		}
		if len(source.Errors) > 0 {
			return ErrInvalidSheet
		}
		plan = importplan.New(source, state)
		if request.ExpectedChecksum != nil && *request.ExpectedChecksum != plan.ComputeChecksum() {
			return ErrStale
		}
		if len(plan.ListChanges()) == 0 {
			return nil
		}
		if err := applyPlan(tx, community.ID, plan); err != nil {
			return err
		}
		return wrapError("record import", recordImport(tx, community.ID, request, plan))
	})
	return plan, err
}

// loadImportInputs runs its arguments concurrently, because each takes seconds for a large community.
func loadImportInputs(
	readSheet func() (*sheet.Sheet, error), readState func() (importplan.State, error),
) (*sheet.Sheet, importplan.State, error) {
	var state importplan.State
	var stateLoad errgroup.Group
	stateLoad.Go(func() (err error) {
		state, err = readState()
		return err
	})
	source, err := readSheet()
	err = errors.Join(err, stateLoad.Wait())
	return source, state, err
}

func recordImport(tx *gorm.DB, communityID string, request ImportRequest, plan *importplan.Plan) error {
	if err := tx.Delete(&Import{}, "community_id = ?", communityID).Error; err != nil {
		return err
	}
	record := Import{
		CommunityID: communityID, FileName: request.FileName, ImportedBy: request.ImportedBy,
		AddedCount: len(plan.Added), ChangedCount: len(plan.Changed), RemovedCount: len(plan.Removed),
	}
	if err := tx.Create(&record).Error; err != nil {
		return err
	}
	return execInBatches(tx, insertUndoRecordsStatement, record.ID, plan.ListUndoRecords())
}

// FindLastImport returns ErrNotFound if the community has no import that can be undone.
func (s *Store) FindLastImport(ctx context.Context, communityID string) (Import, error) {
	var record Import
	err := s.db.WithContext(ctx).Take(&record, "community_id = ?", communityID).Error
	return record, wrapError("find last import", err)
}

// UndoImport applies importplan.NewUndo. It returns ErrNotFound unless importID is the last import.
func (s *Store) UndoImport(ctx context.Context, community Community, importID string) (*importplan.Plan, error) {
	var plan *importplan.Plan
	err := s.editDrafts(ctx, community.ID, func(tx *gorm.DB) error {
		var record Import
		if err := tx.Take(&record, "community_id = ? AND id = ?", community.ID, importID).Error; err != nil {
			return err
		}
		batches, err := queryDocuments[[]importplan.UndoRecord](
			tx.Raw("SELECT records FROM import_undo_batches WHERE import_id = ?", importID))
		if err != nil {
			return err
		}
		state, err := lockAndLoadState(tx, community)
		if err != nil {
			return err
		}
		plan = importplan.NewUndo(slices.Concat(batches...), state)
		if err := applyPlan(tx, community.ID, plan); err != nil {
			return err
		}
		return tx.Delete(&record).Error
	})
	return plan, wrapError("undo import", err)
}
