package mail_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/mail"
)

func TestNewQueueNamesAnInvalidSettingWithoutItsPassword(t *testing.T) {
	for variable, config := range map[string]mail.Config{
		"SMTP_URL":  {SMTPURL: "http://user:secret@localhost", RedisURL: "redis://localhost", From: "a@example.org"},
		"REDIS_URL": {SMTPURL: "smtp://localhost", RedisURL: "redis://:secret@local host", From: "a@example.org"},
		"MAIL_FROM": {SMTPURL: "smtp://user:secret@localhost", RedisURL: "redis://localhost"},
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := mail.NewQueue(config, slog.New(slog.DiscardHandler))

			require.ErrorContains(t, err, variable)
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}
