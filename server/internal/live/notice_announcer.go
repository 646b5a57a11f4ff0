package live

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/store"
)

const schedulePollInterval = time.Second

// noticeAnnouncer broadcasts changes to visible notices. It is a pgxlisten.BacklogHandler.
type noticeAnnouncer struct {
	store *store.Store
	hub   *Hub
}

func (a noticeAnnouncer) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	a.announceChanges(notification.Payload)
	return nil
}

func (a noticeAnnouncer) HandleBacklog(context.Context, string, *pgx.Conn) error {
	a.announceChanges(a.hub.listSubscribedCommunityIDs()...)
	return nil
}

// pollSchedule announces scheduled notices until ctx is canceled. They become visible without a
// write, so PostgreSQL sends no notification for them.
func (a noticeAnnouncer) pollSchedule(ctx context.Context, logError func(context.Context, error)) {
	var lastPollTime time.Time
	for {
		if pollTime, err := a.announceDueNotices(ctx, lastPollTime); err != nil {
			logError(ctx, err)
		} else {
			lastPollTime = pollTime
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(schedulePollInterval):
		}
	}
}

// announceDueNotices covers the interval from lastPollTime to the time that it returns.
func (a noticeAnnouncer) announceDueNotices(ctx context.Context, lastPollTime time.Time) (time.Time, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	pollTime, err := a.store.ReadClock(ctx)
	if err != nil {
		return time.Time{}, err
	}
	communityIDs, err := a.store.ListCommunitiesWithDueNotices(ctx, lastPollTime, pollTime)
	if err != nil {
		return time.Time{}, err
	}
	a.announceChanges(communityIDs...)
	return pollTime, nil
}

func (a noticeAnnouncer) announceChanges(communityIDs ...string) {
	for _, communityID := range communityIDs {
		a.hub.Broadcast(openapi.LiveMessage{Type: openapi.LiveMessageTypeNotices, CommunityID: communityID})
	}
}
