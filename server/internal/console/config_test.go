package console_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kolkehila.app/server/internal/console"
)

func TestLoadConfigNamesTheInvalidVariable(t *testing.T) {
	for expected, variables := range map[string]map[string]string{
		"JWT_SECRET must have":         {"JWT_SECRET": "short"},
		"PUBLIC_URL must be an origin": {"PUBLIC_URL": "example.org"},
		"PUBLIC_URL must be set":       {"PUBLIC_URL": "", "SMTP_URL": "smtp://localhost", "REDIS_URL": "redis://localhost"},
	} {
		t.Run(expected, func(t *testing.T) {
			t.Setenv("JWT_SECRET", strings.Repeat("s", 32))
			for name, value := range variables {
				t.Setenv(name, value)
			}

			_, err := console.LoadConfig()

			assert.ErrorContains(t, err, expected)
		})
	}
}
