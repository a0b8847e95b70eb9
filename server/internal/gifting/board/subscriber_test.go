package board

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSubscriberGetsNoMessageAfterOneWasDropped(t *testing.T) {
	t.Parallel()
	slow := newSubscriber(viewer{})
	for range maxQueuedMessages + 1 {
		slow.send([]byte("earlier"))
	}

	<-slow.messages
	slow.send([]byte("later"))

	assert.True(t, slow.isCancelled.Load())
	assert.Len(t, slow.messages, maxQueuedMessages-1)
}
