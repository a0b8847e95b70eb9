package streams

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
	"ariya/internal/platform/pubsub"
)

func TestLossChangesEveryTopicOfAWatchedEvent(t *testing.T) {
	t.Parallel()
	queue := &workQueue[string]{wakeSignal: make(chan struct{}, 1)}
	hub := Hub[string]{
		Topics:     []api.Topic{api.TopicGuests, api.TopicVendors},
		workQueues: map[uuid.UUID]*workQueue[string]{uuid.New(): queue},
	}

	hub.HandleNotification(pubsub.Notification{IsLoss: true})

	assert.Equal(t, hub.Topics, queue.work.ChangedTopics)
	assert.Len(t, queue.wakeSignal, 1)
}
