package pubsub

import (
	"context"

	"github.com/redis/go-redis/v9"
)

// Channel is the Redis pub/sub channel that the instances of one deployment share. It is an interface
// because each package that can reach a go-redis type compiles about 14 MB of its generic code again.
type Channel interface {
	Publish(ctx context.Context, payload []byte) error
	// Receive calls handle for each message until stopSignal is closed. It reconnects by itself.
	Receive(stopSignal <-chan struct{}, handle func(payload string))
}

// NewRedisChannel returns the channel with the given name.
func NewRedisChannel(client *redis.Client, name string) Channel {
	return redisChannel{client: client, name: name}
}

type redisChannel struct {
	client *redis.Client
	name   string
}

func (c redisChannel) Publish(ctx context.Context, payload []byte) error {
	return c.client.Publish(ctx, c.name, payload).Err()
}

func (c redisChannel) Receive(stopSignal <-chan struct{}, handle func(payload string)) {
	subscription := c.client.Subscribe(context.Background(), c.name)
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
