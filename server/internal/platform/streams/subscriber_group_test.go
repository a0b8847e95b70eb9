package streams

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

// failingOnceReader records the topics of each cycle, and fails the first.
type failingOnceReader struct{ topicsByCycle [][]api.Topic }

func (r *failingOnceReader) SendMessages(_ context.Context, _ []*Subscriber[string], work Work[string]) error {
	r.topicsByCycle = append(r.topicsByCycle, work.ChangedTopics)
	if len(r.topicsByCycle) == 1 {
		return errors.New("connection reset")
	}
	return nil
}

func TestTopicsOfAFailedCycleAreRepeatedOnce(t *testing.T) {
	t.Parallel()
	reader := &failingOnceReader{}
	group := newSubscriberGroup(Dependencies{Clock: clock.System{}, Logger: slog.New(slog.DiscardHandler)}, uuid.Nil, reader)

	group.runCycle(Work[string]{ChangedTopics: []api.Topic{api.TopicGifts}})
	group.runCycle(Work[string]{})
	group.runCycle(Work[string]{})

	assert.Equal(t, [][]api.Topic{{api.TopicGifts}, {api.TopicGifts}, nil}, reader.topicsByCycle)
}
