// Package api implements the public routes of openapi.yaml.
package api

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"kolkehila.app/server/internal/database"
	"kolkehila.app/server/internal/filecache"
	"kolkehila.app/server/internal/live"
	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/store"
)

// Shorter than the app's 20 s timeout, so that the app receives an error status.
const handlerTimeout = 15 * time.Second

// API implements openapi.ServerInterface.
type API struct {
	db     *database.Database
	store  *store.Store
	cache  *filecache.Cache
	hub    *live.Hub
	logger *slog.Logger
}

// New returns an error if cacheDirectory cannot be created.
func New(db *database.Database, cacheDirectory string, logger *slog.Logger) (*API, error) {
	directoryStore := store.New(db.GORM)
	cache, err := filecache.New(cacheDirectory, directoryStore, logger)
	if err != nil {
		return nil, err
	}
	return &API{db: db, store: directoryStore, cache: cache, hub: &live.Hub{}, logger: logger}, nil
}

// Register adds the routes to router. CORS is off if corsOrigins is empty; otherwise it also
// applies to routes that are added later.
func (a *API) Register(router fiber.Router, corsOrigins []string) {
	if len(corsOrigins) > 0 {
		router.Use(cors.New(cors.Config{
			AllowOrigins:  strings.Join(corsOrigins, ","),
			AllowMethods:  "GET,HEAD",
			ExposeHeaders: strings.Join([]string{fiber.HeaderETag, checksumHeader, dataVersionHeader}, ","),
		}))
	}
	openapi.RegisterHandlersWithOptions(router, a, openapi.FiberServerOptions{
		HandlerMiddlewares: []openapi.HandlerMiddlewareFunc{applyHandlerTimeout},
	})
}

// RunLiveUpdates feeds the /live sockets until ctx is canceled, and then closes them.
func (a *API) RunLiveUpdates(ctx context.Context) {
	defer a.hub.Close()
	live.RunFeed(ctx, a.db, a.hub, a.logger)
}

func applyHandlerTimeout(c *fiber.Ctx, next fiber.Handler) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), handlerTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return next(c)
}
