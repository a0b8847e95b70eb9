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
	// heartbeatInterval bounds the time until a loss is detected.
	heartbeatInterval = 30 * time.Second
)

// batch is the payload of one Redis message.
type batch struct {
	InstanceID uuid.UUID `json:"instanceId"`
	// Sequence counts the batches of the instance from 1, including those that it failed to publish.
	Sequence      uint64         `json:"sequence"`
	Notifications []Notification `json:"notifications"`
}

// redisRelay exchanges notifications with the other instances over one Redis channel.
type redisRelay struct {
	channel    Channel
	logger     *slog.Logger
	stopSignal chan struct{}
	instanceID uuid.UUID
	queue      chan Notification
	deliver    func(Notification)

	// sequence belongs to the sender's goroutine, and lastSequences, by instance id, to the receiver's.
	sequence      uint64
	lastSequences map[uuid.UUID]uint64

	sender        sync.WaitGroup
	receiverStart sync.Once
}

// enqueue drops the notification when the queue is full, which happens only while Redis is unreachable.
func (r *redisRelay) enqueue(notification Notification) {
	select {
	case r.queue <- notification:
	default:
	}
}

func (r *redisRelay) startReceiving() {
	r.receiverStart.Do(func() { go r.channel.receive(r.stopSignal, r.deliverBatch) })
}

func (r *redisRelay) runSender() {
	heartbeats := time.Tick(heartbeatInterval)
	isFailing := false
	for isStopped := false; !isStopped; {
		var err error
		select {
		case <-r.stopSignal:
			isStopped = true
			if len(r.queue) > 0 {
				err = r.publishBatch(r.appendQueued(nil))
			}
		case first := <-r.queue:
			err = r.publishBatch(r.appendQueued([]Notification{first}))
		case <-heartbeats:
			// An instance that cannot publish cannot receive either.
			if err = r.publishBatch(nil); err != nil {
				r.deliver(Notification{IsLoss: true})
			}
		}
		if err != nil && !isFailing {
			r.logger.Warn("notifications are not reaching other instances", "error", err)
		}
		isFailing = err != nil
	}
}

func (r *redisRelay) appendQueued(notifications []Notification) []Notification {
	for range len(r.queue) {
		notifications = append(notifications, <-r.queue)
	}
	return notifications
}

func (r *redisRelay) publishBatch(notifications []Notification) error {
	r.sequence++
	payload, err := json.Marshal(batch{InstanceID: r.instanceID, Sequence: r.sequence, Notifications: notifications})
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
	if received.Sequence > r.lastSequences[received.InstanceID]+1 {
		r.deliver(Notification{IsLoss: true})
	}
	r.lastSequences[received.InstanceID] = received.Sequence
	for _, notification := range received.Notifications {
		r.deliver(notification)
	}
}
