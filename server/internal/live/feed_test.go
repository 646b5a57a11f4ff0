package live

import (
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

// startFeed subscribes to monsey, and returns once the feed listens on both channels.
func startFeed(t *testing.T) (*Subscription, *testdatabase.Database) {
	t.Helper()
	db := testdatabase.New(t)
	db.AddPublishedCommunity("monsey", 1)
	hub := &Hub{}
	subscription := createSubscription(t, hub, "monsey")

	var feed sync.WaitGroup
	feed.Go(func() { RunFeed(t.Context(), db.Database, hub, slog.New(slog.DiscardHandler)) })
	t.Cleanup(feed.Wait)

	// The feed announces the current state of each channel after its LISTEN.
	receiveMessage(t, subscription)
	receiveMessage(t, subscription)
	return subscription, db
}

func receiveMessage(t *testing.T, subscription *Subscription) (message openapi.LiveMessage) {
	t.Helper()
	select {
	case message = <-subscription.Messages():
	case <-time.After(testclient.Timeout):
		require.FailNow(t, "no message arrived before the timeout")
	}
	return message
}

func TestFeedAnnouncesAPublishedVersion(t *testing.T) {
	t.Parallel()
	subscription, db := startFeed(t)

	db.RenameListing("monsey-1", "Dovid Rosenfeld")
	db.PublishCommunity("monsey")

	expected := openapi.LiveMessage{Type: openapi.LiveMessageTypeDirectory, CommunityID: "monsey", DataVersion: new(2)}
	assert.Equal(t, expected, receiveMessage(t, subscription))
}

func TestFeedAnnouncesEveryWriteToANotice(t *testing.T) {
	t.Parallel()
	subscription, db := startFeed(t)

	// The notice is not yet due, so that only a notification can cause a message.
	for _, statement := range []string{
		"INSERT INTO notices (community_id, kind, title, published_at) VALUES ('monsey', 'event', 'Shiur', now() + '1 day')",
		"UPDATE notices SET title = 'Evening shiur'",
		"UPDATE notices SET withdrawn_at = now()",
		"DELETE FROM notices",
	} {
		db.Exec(statement)

		assert.Equal(t, monseyNotices, receiveMessage(t, subscription), statement)
	}
}

func TestFeedAnnouncesAScheduledNoticeWhenItIsDue(t *testing.T) {
	t.Parallel()
	subscription, db := startFeed(t)
	db.Exec("INSERT INTO notices (community_id, kind, title, published_at) VALUES ('monsey', 'event', 'Shiur', now() + '2 seconds')")
	receiveMessage(t, subscription) // Announces the insert.

	message := receiveMessage(t, subscription)

	assert.Equal(t, monseyNotices, message)
	assert.Equal(t, 1, testdatabase.QueryValue[int](db, "SELECT count(*) FROM visible_notices"))
}
