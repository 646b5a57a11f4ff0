package live

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/store"
)

// directoryAnnouncer broadcasts published versions. It is a pgxlisten.BacklogHandler.
type directoryAnnouncer struct {
	store *store.Store
	hub   *Hub
}

func (a directoryAnnouncer) HandleNotification(ctx context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	community, err := a.store.FindCommunity(ctx, notification.Payload)
	if err != nil {
		return err
	}
	a.announceVersion(community)
	return nil
}

func (a directoryAnnouncer) HandleBacklog(ctx context.Context, _ string, _ *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	communities, err := a.store.ListCommunities(ctx)
	if err != nil {
		return err
	}
	for _, community := range communities {
		a.announceVersion(community)
	}
	return nil
}

func (a directoryAnnouncer) announceVersion(community openapi.Community) {
	a.hub.Broadcast(openapi.LiveMessage{
		Type:        openapi.LiveMessageTypeDirectory,
		CommunityID: community.ID,
		DataVersion: &community.DataVersion,
	})
}
