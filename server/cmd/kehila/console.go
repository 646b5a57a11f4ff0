package main

import (
	"context"
	"log/slog"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/console"
	"kolkehila.app/server/internal/database"
	"kolkehila.app/server/internal/mail"
)

// registerConsole adds /console to app if JWT_SECRET is set. The returned function delivers the
// console's mail until ctx is canceled, or returns at once if mail is off.
func registerConsole(app *fiber.App, db *database.Database, logger *slog.Logger) (func(ctx context.Context), error) {
	deliverMail := func(context.Context) {}
	settings, err := console.LoadConfig()
	if err != nil {
		return nil, err
	}
	if settings.JWTSecret == "" {
		logger.Info("the console is off, because JWT_SECRET is not set")
		return deliverMail, nil
	}

	var mailer console.Mailer
	if settings.HasMail() {
		queue, err := mail.NewQueue(settings.Mail, logger)
		if err != nil {
			return nil, err
		}
		mailer = queue
		deliverMail = func(ctx context.Context) {
			if err := queue.Run(ctx); err != nil {
				logger.ErrorContext(ctx, "mail delivery stopped", "error", err)
			}
		}
	} else if settings.Mail.SMTPURL != "" {
		logger.Warn("mail is off, because REDIS_URL is not set")
	}

	editorsConsole, err := console.New(settings, db.GORM, mailer, logger)
	if err != nil {
		return nil, err
	}
	editorsConsole.Register(app)
	return deliverMail, nil
}
