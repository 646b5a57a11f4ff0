package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/config"
)

func TestDatabaseURLIsRequired(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	_, err := config.LoadDatabase()

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestTheServerListensOnLoopbackByDefault(t *testing.T) {
	t.Setenv("LISTEN_ADDRESS", "")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
}

func TestListItemsAreTrimmed(t *testing.T) {
	t.Setenv("CORS_ORIGINS", "http://localhost:8081, https://app.example")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, []string{"http://localhost:8081", "https://app.example"}, settings.CORSOrigins)
}

func TestAnInvalidValueIsNamedWithItsVariable(t *testing.T) {
	for value, variable := range map[string]string{
		"*":                        "CORS_ORIGINS",
		"app.example":              "CORS_ORIGINS",
		"https://app.example/path": "CORS_ORIGINS",
		"loud":                     "LOG_LEVEL",
		"localhost":                "TRUSTED_PROXIES",
	} {
		t.Run(value, func(t *testing.T) {
			t.Setenv(variable, value)

			_, err := config.LoadServer()

			require.ErrorContains(t, err, variable)
			assert.ErrorContains(t, err, value)
		})
	}
}
