package pubsub

import (
	"context"

	"github.com/redis/go-redis/v9"
)

// Channel is the Redis pub/sub channel that the instances of one deployment share.
type Channel struct {
	Client *redis.Client
	Name   string
}

func (c Channel) publish(ctx context.Context, payload []byte) error {
	return c.Client.Publish(ctx, c.Name, payload).Err()
}

// receive calls handle for each message until stopSignal is closed. It reconnects by itself.
func (c Channel) receive(stopSignal <-chan struct{}, handle func(payload string)) {
	subscription := c.Client.Subscribe(context.Background(), c.Name)
	defer subscription.Close()
	messages := subscription.Channel()
	for {
		select {
		case <-stopSignal:
			return
		case message, isOpen := <-messages:
			if !isOpen {
				return
			}
			handle(message.Payload)
		}
	}
}
