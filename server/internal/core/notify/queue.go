package notify

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

const (
	deliverySweepName = "notify:deliver"
	// deliveryBatchSize is also the number of concurrent sends of one sweep.
	deliveryBatchSize = 8
	// deliveryLease is how long a claimed message is hidden from other sweeps.
	deliveryLease       = time.Minute
	maxDeliveryAttempts = 6
)

// OutcomeHandler records the result of a delivery. deliveryError is nil when the message was sent.
type OutcomeHandler func(tx *gorm.DB, message Message, deliveryError error) error

// RegisterOutcomeHandler reports each delivery of the given kind to handle. Such a message is
// attempted once, because its owner shows the failure and offers the retry.
func (s *Service) RegisterOutcomeHandler(kind string, handle OutcomeHandler) {
	s.outcomeHandlers[kind] = handle
}

// QueueMessages stores messages in tx and delivers them after it commits, or at their DueAt if that is set.
func (s *Service) QueueMessages(tx *gorm.DB, messages ...Message) error {
	if len(messages) == 0 {
		return nil
	}
	now := s.Clock.Now()
	for index := range messages {
		messages[index].ID = uuid.New()
		messages[index].DueAt = cmp.Or(messages[index].DueAt, now)
	}
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(deliverySweepName) })
	return tx.Create(&messages).Error
}

func (s *Service) deliverDueMessages(ctx context.Context) error {
	for {
		messages, err := s.claimDueMessages(ctx)
		if err != nil || len(messages) == 0 {
			return err
		}
		var deliveries errgroup.Group
		for _, message := range messages {
			deliveries.Go(func() error { return s.deliverMessage(ctx, message) })
		}
		if err := deliveries.Wait(); err != nil {
			return err
		}
	}
}

func (s *Service) claimDueMessages(ctx context.Context) ([]Message, error) {
	now := s.Clock.Now()
	var messages []Message
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM messages WHERE due_at <= ? ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE messages SET due_at = ?, attempt_count = attempt_count + 1
		FROM due WHERE messages.id = due.id
		RETURNING messages.*`, now, deliveryBatchSize, now.Add(deliveryLease)).Scan(&messages).Error
	return messages, err
}

func (s *Service) deliverMessage(ctx context.Context, message Message) error {
	if message.QuotaHostID != nil {
		if isReserved, err := s.reserveDeferredSMS(ctx, message); err != nil || !isReserved {
			return err
		}
	}
	handleOutcome := s.outcomeHandlers[message.Kind]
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
	return s.RunTransaction(ctx, func(tx *gorm.DB) error {
		if handleOutcome != nil {
			if err := handleOutcome(tx, message, deliveryError); err != nil {
				return err
			}
		}
		return tx.Delete(&message).Error
	})
}
