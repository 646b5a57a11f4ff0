// Package console serves the editors' console: server-rendered pages under /console.
package console

import (
	"context"
	"embed"
	"html/template"
	"log/slog"
	"net/http"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/filesystem"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/mail"
)

const (
	rootPath            = "/console"
	staticMaxAgeSeconds = 3600
)

//go:embed static templates
var files embed.FS

// Mailer accepts a message for delivery.
type Mailer interface {
	Enqueue(ctx context.Context, message mail.Message) error
}

// Console handles the console's routes.
type Console struct {
	config   Config
	drafts   *drafts.Store
	accounts *account.Store
	sessions *account.Sessions
	throttle *account.Throttle
	mailer   Mailer
	logger   *slog.Logger
	pages    map[string]*template.Template
	// spreadsheetSlot admits one request at a time that holds a whole community in memory.
	spreadsheetSlot *semaphore.Weighted
}

// New returns a Console. With a nil mailer, administrators copy links from the page.
func New(config Config, db *gorm.DB, mailer Mailer, logger *slog.Logger) (*Console, error) {
	pages, err := parsePages()
	if err != nil {
		return nil, err
	}
	accounts := account.NewStore(db)
	return &Console{
		config:          config,
		drafts:          drafts.NewStore(db),
		accounts:        accounts,
		sessions:        account.NewSessions(accounts, config.JWTSecret),
		throttle:        account.NewThrottle(db, config.JWTSecret),
		mailer:          mailer,
		logger:          logger,
		pages:           pages,
		spreadsheetSlot: semaphore.NewWeighted(1),
	}, nil
}

// Register adds the routes to app. A middleware guards every route that is registered after it.
func (h *Console) Register(app *fiber.App) {
	app.Server().HeaderReceived = h.chooseRequestLimits

	root := app.Group(rootPath)
	root.Use("/static", filesystem.New(filesystem.Config{
		Root: http.FS(files), PathPrefix: "static", MaxAge: staticMaxAgeSeconds,
	}))
	root.Use(setPageHeaders, h.renderErrors, validateRequest, setDeadline, h.protectFromCSRF)
	root.Get("/sign-in", h.showSignIn)
	root.Post("/sign-in", h.signIn)
	root.Get("/forgot-password", h.showForgotPassword)
	root.Post("/forgot-password", h.requestPasswordReset)
	root.Get("/set-password", h.showSetPassword)
	root.Post("/set-password", h.setPassword)

	root.Use(h.requireEditor)
	root.Get("/", h.showCommunities)
	root.Post("/sign-out", h.signOut)
	root.Get("/account", h.showAccount)
	root.Post("/account", h.changePassword)

	h.registerAdministration(root.Group("/admin", requireAdministrator))
	h.registerCommunity(root.Group("/communities/:communityID", h.requireCommunity))
	root.Use(func(*fiber.Ctx) error { return fiber.ErrNotFound })
}

func (h *Console) registerAdministration(admin fiber.Router) {
	admin.Get("/new-community", h.showNewCommunity)
	admin.Post("/new-community", h.createCommunity)
	admin.Get("/editors", h.showEditors)
	admin.Get("/editors/new", h.showNewEditor)
	admin.Post("/editors/new", h.inviteEditor)
	admin.Get("/editors/:editorID", h.showEditor)
	admin.Post("/editors/:editorID", h.updateEditor)
	admin.Post("/editors/:editorID/link", h.renewEditorLink)
	admin.Post("/editors/:editorID/status", h.setEditorStatus)
}

func (h *Console) registerCommunity(community fiber.Router) {
	community.Get("/listings", h.showListings)
	community.Get("/listings/new", h.showNewListing)
	community.Post("/listings/new", h.createListing)
	community.Get("/listings/:listingID", h.showListing)
	community.Post("/listings/:listingID", h.updateListing)
	community.Post("/listings/:listingID/unlist", h.unlistListing)

	community.Get("/export", h.acquireSpreadsheetSlot, h.sendExport)
	community.Get("/template", sendTemplate)
	community.Get("/import", h.showImport)
	community.Post("/import", h.acquireSpreadsheetSlot, h.createUpload)
	community.Post("/import/undo", h.acquireSpreadsheetSlot, h.undoImport)
	community.Get("/import/:uploadID", h.showPreview)
	community.Post("/import/:uploadID", h.acquireSpreadsheetSlot, h.applyUpload)

	community.Get("/publish", h.showPublish)
	community.Post("/publish", h.publish)

	community.Get("/notices", h.showNotices)
	community.Get("/notices/new", h.showNewNotice)
	community.Post("/notices/new", h.createNotice)
	community.Get("/notices/:noticeID", h.showNotice)
	community.Post("/notices/:noticeID", h.updateNotice)
	community.Post("/notices/:noticeID/status", h.setNoticeStatus)

	community.Get("/settings", requireAdministrator, h.showCommunitySettings)
	community.Post("/settings", requireAdministrator, h.updateCommunity)
}
