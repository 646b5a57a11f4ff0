package account

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
)

// MinPasswordLength is in characters.
const MinPasswordLength = 12

// dummyPasswordHash has bcrypt's default cost and no known password. Comparing with it makes an
// unknown address take as long as a wrong password.
const dummyPasswordHash = "$2a$10$AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA"

var (
	// ErrPasswordTooShort reports a password under MinPasswordLength.
	ErrPasswordTooShort = fmt.Errorf("password must have at least %d characters", MinPasswordLength)
	// ErrPasswordTooLong reports a password over bcrypt's limit of 72 bytes.
	ErrPasswordTooLong = bcrypt.ErrPasswordTooLong
	// ErrInvalidCredentials does not tell a wrong password from an unknown or disabled editor.
	ErrInvalidCredentials = errors.New("invalid credentials")
)

// HashPassword returns ErrPasswordTooShort and ErrPasswordTooLong.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < MinPasswordLength {
		return "", ErrPasswordTooShort
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

// Authenticate returns the enabled editor with email and password, or ErrInvalidCredentials.
func (s *Store) Authenticate(ctx context.Context, email, password string) (Editor, error) {
	editor, err := s.FindEnabledEditorByEmail(ctx, email)
	if err != nil && !errors.Is(err, ErrNotFound) {
		return Editor{}, err
	}
	hash := editor.PasswordHash
	if hash == "" {
		hash = dummyPasswordHash
	}
	if bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) != nil || editor.PasswordHash == "" {
		return Editor{}, ErrInvalidCredentials
	}
	return editor, nil
}

// SetPasswordHash changes an editor's password, which ends their sign-ins and links.
func (s *Store) SetPasswordHash(ctx context.Context, editorID, passwordHash string) error {
	if err := s.db.WithContext(ctx).Model(&Editor{ID: editorID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("set password of editor %q: %w", editorID, err)
	}
	return nil
}
