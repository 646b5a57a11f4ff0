// Package live tells connected apps, over WebSockets, when a directory or a notice changes.
package live

import (
	"errors"
	"maps"
	"slices"
	"sync"

	"kolkehila.app/server/internal/openapi"
)

const (
	maxSubscriptionCount = 10_000
	// A reconnected feed sends two messages per community at once; the rest absorbs bursts.
	queueLengthPerCommunity = 2
	minQueueLength          = 32
)

// ErrUnavailable reports a Hub that is full or closed.
var ErrUnavailable = errors.New("live updates are unavailable")

// Hub routes each message to the subscriptions of its community. The zero value is ready for use.
type Hub struct {
	mutex         sync.Mutex
	subscriptions map[*Subscription]struct{}
	isClosed      bool
}

// Subscription queues the messages of a set of communities for one client.
type Subscription struct {
	communityIDs []string
	messages     chan openapi.LiveMessage
}

// Messages returns a channel that is closed when the subscription ends.
func (s *Subscription) Messages() <-chan openapi.LiveMessage {
	return s.messages
}

// Subscribe returns ErrUnavailable if the Hub is full or closed.
func (h *Hub) Subscribe(communityIDs []string) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.subscriptions) >= maxSubscriptionCount {
		return nil, ErrUnavailable
	}
	if h.subscriptions == nil {
		h.subscriptions = map[*Subscription]struct{}{}
	}
	subscription := &Subscription{
		communityIDs: communityIDs,
		messages:     make(chan openapi.LiveMessage, minQueueLength+queueLengthPerCommunity*len(communityIDs)),
	}
	h.subscriptions[subscription] = struct{}{}
	return subscription, nil
}

// Unsubscribe ends subscription. It does nothing if the subscription has already ended.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(subscription)
}

// Broadcast never blocks. It ends a subscription whose queue is full, so that its client
// reconnects and refetches instead of missing a change.
func (h *Hub) Broadcast(message openapi.LiveMessage) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		if !slices.Contains(subscription.communityIDs, message.CommunityID) {
			continue
		}
		select {
		case subscription.messages <- message:
		default:
			h.removeLocked(subscription)
		}
	}
}

// Close ends every subscription and refuses new ones.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for subscription := range h.subscriptions {
		h.removeLocked(subscription)
	}
}

func (h *Hub) listSubscribedCommunityIDs() []string {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	communityIDs := map[string]struct{}{}
	for subscription := range h.subscriptions {
		for _, communityID := range subscription.communityIDs {
			communityIDs[communityID] = struct{}{}
		}
	}
	return slices.Collect(maps.Keys(communityIDs))
}

func (h *Hub) removeLocked(subscription *Subscription) {
	if _, isActive := h.subscriptions[subscription]; isActive {
		delete(h.subscriptions, subscription)
		close(subscription.messages)
	}
}
