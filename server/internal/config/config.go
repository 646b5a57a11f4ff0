// Package config reads the settings in docs/operations.md from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database is the configuration of every command that uses PostgreSQL.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server is the configuration of kehila serve.
type Server struct {
	ListenAddress  string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	CacheDirectory string     `env:"CACHE_DIRECTORY"`
	CORSOrigins    []string   `env:"CORS_ORIGINS"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase returns an error if DATABASE_URL is not set.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer returns an error that names the first invalid variable.
func LoadServer() (Server, error) {
	server, err := env.ParseAs[Server]()
	if err != nil {
		// Every other variable is text, which cannot fail to parse.
		return Server{}, fmt.Errorf("LOG_LEVEL must be debug, info, warn or error: %w", err)
	}
	server.CORSOrigins, err = parseList(server.CORSOrigins, IsOrigin)
	if err != nil {
		return Server{}, fmt.Errorf("CORS_ORIGINS must list origins such as https://example.org: %w", err)
	}
	server.TrustedProxies, err = parseList(server.TrustedProxies, isAddressOrRange)
	if err != nil {
		return Server{}, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}
	if server.CacheDirectory == "" {
		userCacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return Server{}, fmt.Errorf("CACHE_DIRECTORY must be set: %w", err)
		}
		server.CacheDirectory = filepath.Join(userCacheDirectory, "kol-kehila")
	}
	return server, nil
}

// parseList trims each item, and returns an error for the first one that isValid rejects.
func parseList(items []string, isValid func(string) bool) ([]string, error) {
	var trimmedItems []string
	for _, item := range items {
		item = strings.TrimSpace(item)
		if !isValid(item) {
			return nil, fmt.Errorf("received %q", item)
		}
		trimmedItems = append(trimmedItems, item)
	}
	return trimmedItems, nil
}

// IsOrigin reports whether text is a scheme and a host, such as https://example.org.
func IsOrigin(text string) bool {
	origin, err := url.Parse(text)
	if err != nil || origin.Host == "" || strings.Contains(origin.Host, "*") {
		return false
	}
	return text == "http://"+origin.Host || text == "https://"+origin.Host
}

func isAddressOrRange(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, rangeErr := netip.ParsePrefix(text)
	return addressErr == nil || rangeErr == nil
}
