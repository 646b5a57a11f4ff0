package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// ThrottleWindow is the period over which attempts are counted.
const ThrottleWindow = 15 * time.Minute

// The limit for one client and account is the lowest, so that a stranger cannot lock an editor out.
const (
	MaxAttemptsPerClientAndAccount = 5
	maxAttemptsPerClient           = 50
	maxAttemptsPerAccount          = 30
)

// ErrThrottled reports too many attempts within ThrottleWindow.
var ErrThrottled = errors.New("too many attempts")

// Attempt is one try at a guarded action, such as signing in.
type Attempt struct {
	Action        string
	Email         string
	ClientAddress string
}

type counter struct {
	key   string
	limit int
}

// Throttle counts attempts in PostgreSQL, so that all replicas share the limits.
type Throttle struct {
	db     *gorm.DB
	secret []byte
}

// NewThrottle returns a Throttle that hides addresses by hashing them with secret.
func NewThrottle(db *gorm.DB, secret string) *Throttle {
	return &Throttle{db: db, secret: []byte(secret)}
}

func (t *Throttle) listCounters(attempt Attempt) []counter {
	computeKey := func(email, clientAddress string) string {
		digest := hmac.New(sha256.New, t.secret)
		digest.Write([]byte(attempt.Action + "\n" + NormalizeEmail(email) + "\n" + clientAddress))
		return hex.EncodeToString(digest.Sum(nil))
	}
	return []counter{
		{computeKey(attempt.Email, attempt.ClientAddress), MaxAttemptsPerClientAndAccount},
		{computeKey("*", attempt.ClientAddress), maxAttemptsPerClient},
		{computeKey(attempt.Email, "*"), maxAttemptsPerAccount},
	}
}

// Record counts an attempt before it is made, so that concurrent attempts cannot pass a limit.
// It returns ErrThrottled if the attempt must not be made.
func (t *Throttle) Record(ctx context.Context, attempt Attempt) error {
	db := t.db.WithContext(ctx)
	if err := db.Exec("DELETE FROM attempt_counters WHERE expires_at < now()").Error; err != nil {
		return fmt.Errorf("delete expired attempt counters: %w", err)
	}
	for _, counter := range t.listCounters(attempt) {
		var attemptCount int
		err := db.Raw(`
			INSERT INTO attempt_counters (key, attempt_count, expires_at) VALUES (?, 1, ?)
			ON CONFLICT (key) DO UPDATE SET attempt_count = attempt_counters.attempt_count + 1
			RETURNING attempt_count`, counter.key, time.Now().Add(ThrottleWindow)).Scan(&attemptCount).Error
		if err != nil {
			return fmt.Errorf("count attempt: %w", err)
		}
		if attemptCount > counter.limit {
			return ErrThrottled
		}
	}
	return nil
}

// Refund uncounts a recorded attempt that succeeded.
func (t *Throttle) Refund(ctx context.Context, attempt Attempt) error {
	for _, counter := range t.listCounters(attempt) {
		err := t.db.WithContext(ctx).
			Exec("UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key = ?", counter.key).Error
		if err != nil {
			return fmt.Errorf("refund attempt: %w", err)
		}
	}
	return nil
}
