package live

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgxlisten"

	"kolkehila.app/server/internal/database"
	"kolkehila.app/server/internal/store"
)

const (
	reconnectDelay = time.Second
	queryTimeout   = 10 * time.Second
)

// RunFeed broadcasts database changes to hub until ctx is canceled. After a database error it
// reconnects and announces everything, because PostgreSQL does not keep missed notifications.
func RunFeed(ctx context.Context, db *database.Database, hub *Hub, logger *slog.Logger) {
	logError := func(ctx context.Context, err error) {
		if ctx.Err() == nil {
			logger.Warn("live feed interrupted", "error", err)
		}
	}
	directories := directoryAnnouncer{store: store.New(db.GORM), hub: hub}
	notices := noticeAnnouncer{store: store.New(db.GORM), hub: hub}

	listener := &pgxlisten.Listener{
		Connect:        db.OpenDedicatedConnection,
		LogError:       logError,
		ReconnectDelay: reconnectDelay,
	}
	// The migrations define both channels. The payload is a community id.
	listener.Handle("directory_published", directories)
	listener.Handle("notices_changed", notices)

	var tasks sync.WaitGroup
	tasks.Go(func() { logError(ctx, listener.Listen(ctx)) })
	tasks.Go(func() { notices.pollSchedule(ctx, logError) })
	tasks.Wait()
}
