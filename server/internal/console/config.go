package console

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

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
	config, err := env.ParseAs[Config]()
	if err != nil || config.JWTSecret == "" {
		return Config{}, err
	}
	if len(config.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d bytes; create one with: openssl rand -hex 32", minSecretBytes)
	}
	if config.PublicURL == "" {
		// Anyone can request a reset e-mail, so its link must not be built from the Host header.
		if config.HasMail() {
			return Config{}, errors.New("PUBLIC_URL must be set when SMTP_URL and REDIS_URL are, for the links in e-mail")
		}
		return config, nil
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	origin, err := url.Parse(config.PublicURL)
	if err != nil || (config.PublicURL != "https://"+origin.Host && config.PublicURL != "http://"+origin.Host) {
		return Config{}, fmt.Errorf("PUBLIC_URL must be an origin such as https://example.org; received %q", config.PublicURL)
	}
	return config, nil
}
