package pubsub

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	maxQueuedNotifications = 4096
	publishTimeout         = time.Second
)

// batch is the payload of one Redis message.
type batch struct {
	InstanceID    uuid.UUID      `json:"instanceId"`
	Notifications []Notification `json:"notifications"`
}

// redisRelay exchanges notifications with the other instances over one Redis channel.
type redisRelay struct {
	channel        Channel
	logger         *slog.Logger
	shutdownSignal <-chan struct{}
	instanceID     uuid.UUID
	queue          chan Notification
	deliver        func(Notification)

	senderStart   sync.Once
	receiverStart sync.Once
}

// enqueue drops the notification when the queue is full, which happens only while Redis is unreachable.
func (r *redisRelay) enqueue(notification Notification) {
	r.senderStart.Do(func() { go r.runSender() })
	select {
	case r.queue <- notification:
	default:
	}
}

func (r *redisRelay) startReceiving() {
	r.receiverStart.Do(func() { go r.channel.receive(r.shutdownSignal, r.deliverBatch) })
}

func (r *redisRelay) runSender() {
	isFailing := false
	for {
		select {
		case <-r.shutdownSignal:
			return
		case first := <-r.queue:
			notifications := []Notification{first}
			for range len(r.queue) {
				notifications = append(notifications, <-r.queue)
			}
			err := r.publishBatch(notifications)
			if err != nil && !isFailing {
				r.logger.Warn("notifications are not reaching other instances", "error", err)
			}
			isFailing = err != nil
		}
	}
}

func (r *redisRelay) publishBatch(notifications []Notification) error {
	payload, err := json.Marshal(batch{InstanceID: r.instanceID, Notifications: notifications})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	return r.channel.publish(ctx, payload)
}

func (r *redisRelay) deliverBatch(payload string) {
	var received batch
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		r.logger.Warn("ignored a malformed notification", "error", err)
		return
	}
	if received.InstanceID == r.instanceID {
		return
	}
	for _, notification := range received.Notifications {
		r.deliver(notification)
	}
}
