package infra

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// JobRunner and Channel are interfaces so that Resources refers to no go-redis type.
// Each package that can reach one compiles about 14 MB of that library's generic code again.

// JobRunner is implemented, and documented, by jobs.Runner.
type JobRunner interface {
	RegisterTask(name string, handle func(ctx context.Context, id uuid.UUID) error)
	RegisterSweep(name string, run func(ctx context.Context) error)
	EnqueueTask(name string, id uuid.UUID)
	EnqueueSweep(name string)
	RunSweeps(ctx context.Context) error
	ComputeBackoff(attemptCount int) time.Duration
	Start() error
	Shutdown()
}

// Channel is the Redis pub/sub channel that the instances of one deployment share.
type Channel interface {
	Publish(ctx context.Context, payload []byte) error
	// Receive calls handle for each message until stopSignal is closed. It reconnects by itself.
	Receive(stopSignal <-chan struct{}, handle func(payload string))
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
