package notify

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

const (
	// deliveryBatchSize is also the number of concurrent sends of one sweep.
	deliveryBatchSize = 8
	// deliveryLease is how long a claimed message is hidden from other sweeps.
	deliveryLease       = time.Minute
	maxDeliveryAttempts = 6
)

// OutcomeHandler records the result of a delivery. deliveryError is nil when the message was sent.
type OutcomeHandler func(tx *gorm.DB, message Message, deliveryError error) error

// QueueMessages stores messages in tx and delivers them after it commits, or at their DueAt if that is set.
func (s *Service) QueueMessages(tx *gorm.DB, messages ...Message) error {
	if len(messages) == 0 {
		return nil
	}
	now := s.Clock.Now()
	channels := map[Channel]bool{}
	for index := range messages {
		channels[messages[index].Channel] = true
		messages[index].ID = uuid.New()
		messages[index].DueAt = cmp.Or(messages[index].DueAt, now)
	}
	for channel := range channels {
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(channel.GetSweepName()) })
	}
	return tx.Create(&messages).Error
}

// DeleteEventMessages deletes the queued messages that quote the content of eventID.
func DeleteEventMessages(tx *gorm.DB, eventID uuid.UUID) error {
	return tx.Where("event_id = ?", eventID).Delete(&Message{}).Error
}

// GetSweepName returns the name of the job that CreateDeliverySweep returns for c.
func (c Channel) GetSweepName() string {
	return "notify:deliver:" + string(c)
}

// CreateDeliverySweep returns the job that sends the due messages of channel.
func (s *Service) CreateDeliverySweep(channel Channel) func(ctx context.Context) error {
	queue := database.WorkQueue[Message]{
		DB: s.DB, Clock: s.Clock, Table: "messages", DueColumn: "due_at", AttemptColumn: "attempt_count",
		Filter: gorm.Expr("channel = ?", channel), LeaseDuration: deliveryLease, BatchSize: deliveryBatchSize,
	}
	return func(ctx context.Context) error { return queue.ProcessDueRows(ctx, s.deliverMessage) }
}

func (s *Service) deliverMessage(ctx context.Context, message Message) error {
	if message.QuotaHostID != nil {
		isReserved, err := s.reserveDeferredSMS(ctx, message)
		if err != nil {
			return err
		}
		if !isReserved {
			return nil
		}
	}
	handleOutcome := s.OutcomeHandlers[message.Kind]
	deliveryError := s.SendMessage(ctx, message)
	if deliveryError != nil {
		s.Logger.Warn("message delivery failed", "channel", message.Channel, "kind", message.Kind,
			"attemptCount", message.AttemptCount, "error", deliveryError)
		isRetryable := handleOutcome == nil && message.Channel != ChannelPush
		if isRetryable && message.AttemptCount < maxDeliveryAttempts {
			retryAt := s.Clock.Now().Add(s.Jobs.ComputeBackoff(message.AttemptCount))
			return s.DB.WithContext(ctx).Model(&message).Update("due_at", retryAt).Error
		}
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if handleOutcome != nil {
			if err := handleOutcome(tx, message, deliveryError); err != nil {
				return err
			}
		}
		return tx.Delete(&message).Error
	})
}
