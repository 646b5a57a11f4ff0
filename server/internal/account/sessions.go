package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// SessionLifetime is how long a sign-in lasts.
const SessionLifetime = 12 * time.Hour

const (
	tokenIssuer   = "kol-kehila"
	tokenAudience = "console"
)

// Sessions issues and verifies the JWTs of signed-in editors.
type Sessions struct {
	store  *Store
	secret []byte
}

// NewSessions returns Sessions that sign with secret.
func NewSessions(store *Store, secret string) *Sessions {
	return &Sessions{store: store, secret: []byte(secret)}
}

// Start returns the JWT of a new session. It returns ErrInvalidCredentials if the editor was
// disabled, or the password changed, after editor was read.
func (s *Sessions) Start(ctx context.Context, editor Editor) (string, error) {
	claims := jwt.RegisteredClaims{
		ID:        rand.Text(),
		Subject:   editor.ID,
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(time.Now().Add(SessionLifetime)),
	}
	result := s.store.db.WithContext(ctx).Exec(`
		WITH expired AS (DELETE FROM editor_sessions WHERE expires_at < now())
		INSERT INTO editor_sessions (id, editor_id, expires_at)
		SELECT ?, id, ? FROM editors WHERE id = ? AND password_hash = ? AND NOT is_disabled FOR SHARE`,
		claims.ID, claims.ExpiresAt.Time, editor.ID, editor.PasswordHash)
	if result.Error != nil {
		return "", fmt.Errorf("create session for editor %q: %w", editor.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return "", ErrInvalidCredentials
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

// IsRecentToken reports, without a query, whether token is valid or expired less than a week ago.
func (s *Sessions) IsRecentToken(token string) bool {
	const leeway = 7 * 24 * time.Hour
	_, isValid := s.parseSessionID(token, leeway)
	return isValid
}

// parseSessionID verifies the signature and expiry of token. The session may still have ended.
func (s *Sessions) parseSessionID(token string, leeway time.Duration) (sessionID string, isValid bool) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer), jwt.WithAudience(tokenAudience), jwt.WithLeeway(leeway))
	if err != nil {
		return "", false
	}
	return claims.ID, true
}

// FindEditor returns ErrNotFound unless token belongs to a session that has not ended.
func (s *Sessions) FindEditor(ctx context.Context, token string) (Editor, error) {
	sessionID, isValid := s.parseSessionID(token, 0)
	if !isValid {
		return Editor{}, ErrNotFound
	}
	return takeEditor(s.store.selectEditors(ctx).Where("id = (SELECT editor_id FROM editor_sessions WHERE id = ?)", sessionID))
}

// End revokes the session of token. An invalid token is not an error.
func (s *Sessions) End(ctx context.Context, token string) error {
	sessionID, _ := s.parseSessionID(token, 0)
	if err := s.store.db.WithContext(ctx).Exec("DELETE FROM editor_sessions WHERE id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}
