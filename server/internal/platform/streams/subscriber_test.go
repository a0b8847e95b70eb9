package streams

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSubscriberGetsNoMessageAfterOneWasDropped(t *testing.T) {
	t.Parallel()
	slow := newSubscriber("viewer", uuid.Nil)
	for range maxQueuedMessages + 1 {
		slow.Send([]byte("earlier"))
	}

	<-slow.messages
	slow.Send([]byte("later"))

	assert.True(t, slow.isCancelled.Load())
	assert.Len(t, slow.messages, maxQueuedMessages-1)
}
