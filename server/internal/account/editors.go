// Package account stores the console's editors, their passwords, sign-ins and single-use links.
package account

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kolkehila.app/server/internal/listing"
)

const maxEmailBytes = 254

var (
	// ErrNotFound reports an unknown editor, or a session or link that is unknown or has expired.
	ErrNotFound = errors.New("not found")
	// ErrDuplicateEmail reports an e-mail address that already has an account.
	ErrDuplicateEmail = errors.New("an editor already has this e-mail address")
	// ErrInvalidEmail reports text that is not one e-mail address.
	ErrInvalidEmail = errors.New("invalid e-mail address")
)

// Editor is an account of the console.
type Editor struct {
	ID              string `gorm:"default:(-)"`
	Email           string
	Name            string
	PasswordHash    string
	IsAdministrator bool
	IsDisabled      bool
	CommunityIDs    []string `gorm:"->;serializer:json"`
}

// CanEdit reports whether the editor may see and change the community.
func (e Editor) CanEdit(communityID string) bool {
	return e.IsAdministrator || slices.Contains(e.CommunityIDs, communityID)
}

// Store runs the queries of accounts.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store that queries db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(listing.CleanText(email))
}

func (s *Store) selectEditors(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Editor{}).Select(`editors.*, to_json(ARRAY(
		SELECT community_id FROM editor_communities WHERE editor_id = editors.id ORDER BY 1)) AS community_ids`)
}

func takeEditor(query *gorm.DB) (Editor, error) {
	var editor Editor
	err := query.Take(&editor).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Editor{}, ErrNotFound
	}
	if err != nil {
		return Editor{}, fmt.Errorf("find editor: %w", err)
	}
	return editor, nil
}

// FindEditor returns ErrNotFound if no editor has editorID.
func (s *Store) FindEditor(ctx context.Context, editorID string) (Editor, error) {
	return takeEditor(s.selectEditors(ctx).Where("id = ?", editorID))
}

// FindEnabledEditorByEmail returns ErrNotFound for an unknown or disabled editor.
func (s *Store) FindEnabledEditorByEmail(ctx context.Context, email string) (Editor, error) {
	return takeEditor(s.selectEditors(ctx).Where("email = ? AND NOT is_disabled", NormalizeEmail(email)))
}

// ListEditors returns all editors in name order.
func (s *Store) ListEditors(ctx context.Context) ([]Editor, error) {
	var editors []Editor
	if err := s.selectEditors(ctx).Order(`name COLLATE "und-x-icu", id`).Find(&editors).Error; err != nil {
		return nil, fmt.Errorf("list editors: %w", err)
	}
	return editors, nil
}

// CreateEditor sets editor.ID. It returns ErrInvalidEmail and ErrDuplicateEmail.
func (s *Store) CreateEditor(ctx context.Context, editor *Editor) error {
	editor.Email = NormalizeEmail(editor.Email)
	if len(editor.Email) > maxEmailBytes || !listing.IsEmail(editor.Email) {
		return ErrInvalidEmail
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(editor)
		if result.Error != nil {
			return fmt.Errorf("create editor: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrDuplicateEmail
		}
		return replaceCommunities(tx, *editor)
	})
}

// UpdateEditor saves the name, the role and the communities of editor.
func (s *Store) UpdateEditor(ctx context.Context, editor Editor) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Select("name", "is_administrator").Updates(&editor).Error; err != nil {
			return fmt.Errorf("update editor %q: %w", editor.ID, err)
		}
		return replaceCommunities(tx, editor)
	})
}

// SetEditorDisabled disables or enables an editor. Disabling ends their sign-ins and links.
func (s *Store) SetEditorDisabled(ctx context.Context, editorID string, isDisabled bool) error {
	if err := s.db.WithContext(ctx).Model(&Editor{ID: editorID}).Update("is_disabled", isDisabled).Error; err != nil {
		return fmt.Errorf("update editor %q: %w", editorID, err)
	}
	return nil
}

func replaceCommunities(tx *gorm.DB, editor Editor) error {
	if err := tx.Exec("DELETE FROM editor_communities WHERE editor_id = ?", editor.ID).Error; err != nil {
		return fmt.Errorf("delete communities of editor %q: %w", editor.ID, err)
	}
	err := tx.Exec("INSERT INTO editor_communities SELECT ?, id FROM communities WHERE id IN ?",
		editor.ID, editor.CommunityIDs).Error
	if err != nil {
		return fmt.Errorf("insert communities of editor %q: %w", editor.ID, err)
	}
	return nil
}
