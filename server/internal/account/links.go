package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"
)

// How long a single-use link is valid.
const (
	InvitationLifetime    = 7 * 24 * time.Hour
	PasswordResetLifetime = 2 * time.Hour
)

func hashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}

// CreatePasswordLink returns a token with which the editor can set a password once.
// It invalidates the editor's previous link.
func (s *Store) CreatePasswordLink(ctx context.Context, editorID string, lifetime time.Duration) (string, error) {
	token := rand.Text()
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO password_links (editor_id, token_hash, expires_at) VALUES (?, ?, ?)
		ON CONFLICT (editor_id) DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at`,
		editorID, hashToken(token), time.Now().Add(lifetime)).Error
	if err != nil {
		return "", fmt.Errorf("create password link for editor %q: %w", editorID, err)
	}
	return token, nil
}

// FindEditorByLink leaves the link valid, because mail scanners open links before people do.
// It returns ErrNotFound for a token that is unknown, used or expired.
func (s *Store) FindEditorByLink(ctx context.Context, token string) (Editor, error) {
	return takeEditor(s.selectEditors(ctx).Where(`NOT is_disabled AND id = (
		SELECT editor_id FROM password_links WHERE token_hash = ? AND expires_at > now())`, hashToken(token)))
}

// RedeemPasswordLink sets the password and uses up the link in one statement, so that only one of
// two concurrent calls succeeds. It returns ErrNotFound as FindEditorByLink does.
func (s *Store) RedeemPasswordLink(ctx context.Context, token, passwordHash string) error {
	result := s.db.WithContext(ctx).Exec(`
		WITH redeemed AS (DELETE FROM password_links WHERE token_hash = ? AND expires_at > now() RETURNING editor_id)
		UPDATE editors SET password_hash = ? FROM redeemed WHERE id = editor_id AND NOT is_disabled`,
		hashToken(token), passwordHash)
	if result.Error != nil {
		return fmt.Errorf("redeem password link: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrNotFound
	}
	return nil
}
