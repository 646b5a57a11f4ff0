package live

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/openapi"
)

var monseyNotices = openapi.LiveMessage{Type: openapi.LiveMessageTypeNotices, CommunityID: "monsey"}

func createSubscription(t *testing.T, hub *Hub, communityIDs ...string) *Subscription {
	t.Helper()
	subscription, err := hub.Subscribe(communityIDs)
	require.NoError(t, err)
	return subscription
}

func TestBroadcastReachesOnlySubscribersOfTheCommunity(t *testing.T) {
	t.Parallel()
	hub := &Hub{}
	subscribed := createSubscription(t, hub, "lakewood", "monsey")
	other := createSubscription(t, hub, "lakewood")

	hub.Broadcast(monseyNotices)

	assert.Len(t, subscribed.Messages(), 1)
	assert.Empty(t, other.Messages())
}

func TestBroadcastEndsASubscriptionWithAFullQueue(t *testing.T) {
	t.Parallel()
	hub := &Hub{}
	subscription := createSubscription(t, hub, "monsey")

	for range cap(subscription.Messages()) + 1 {
		hub.Broadcast(monseyNotices)
	}

	assert.Empty(t, hub.listSubscribedCommunityIDs())
}

func TestAFullHubRefusesSubscriptionsUntilOneEnds(t *testing.T) {
	t.Parallel()
	hub := &Hub{}
	var lastSubscription *Subscription
	for range maxSubscriptionCount {
		lastSubscription = createSubscription(t, hub, "monsey")
	}

	_, errWhenFull := hub.Subscribe([]string{"monsey"})
	hub.Unsubscribe(lastSubscription)
	_, errAfterUnsubscribe := hub.Subscribe([]string{"monsey"})

	require.ErrorIs(t, errWhenFull, ErrUnavailable)
	assert.NoError(t, errAfterUnsubscribe)
}

func TestAClosedHubRefusesSubscriptions(t *testing.T) {
	t.Parallel()
	hub := &Hub{}
	hub.Close()

	_, err := hub.Subscribe([]string{"monsey"})

	assert.ErrorIs(t, err, ErrUnavailable)
}
