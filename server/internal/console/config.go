package console

import (
	"errors"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"

	"kolkehila.app/server/internal/config"
	"kolkehila.app/server/internal/mail"
)

const minSecretBytes = 32

// Config is the console's part of the settings in docs/operations.md.
type Config struct {
	// JWTSecret is empty if the console is off.
	JWTSecret string `env:"JWT_SECRET"`
	PublicURL string `env:"PUBLIC_URL"`
	Mail      mail.Config
}

// HasMail reports whether links are sent by e-mail.
func (c Config) HasMail() bool {
	return c.Mail.SMTPURL != "" && c.Mail.RedisURL != ""
}

// LoadConfig returns an error that names the first invalid environment variable.
func LoadConfig() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if err != nil || settings.JWTSecret == "" {
		return Config{}, err
	}
	if len(settings.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d bytes; create one with: openssl rand -hex 32", minSecretBytes)
	}
	if settings.PublicURL == "" {
		// Anyone can request a reset e-mail, so its link must not be built from the Host header.
		if settings.HasMail() {
			return Config{}, errors.New("PUBLIC_URL must be set when SMTP_URL and REDIS_URL are, for the links in e-mail")
		}
		return settings, nil
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	if !config.IsOrigin(settings.PublicURL) {
		return Config{}, fmt.Errorf("PUBLIC_URL must be an origin such as https://example.org; received %q", settings.PublicURL)
	}
	return settings, nil
}
