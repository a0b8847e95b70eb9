package notify

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

const (
	// deliveryBatchSize is also the number of concurrent sends of one sweep.
	deliveryBatchSize = 8
	// deliveryLease is how long a claimed message is hidden from other sweeps.
	deliveryLease = time.Minute
	// retryPeriod starts with a message's first temporary failure.
	retryPeriod = 24 * time.Hour
)

// GetSweepName returns the name of the job that CreateDeliverySweep returns for c.
func (c Channel) GetSweepName() string {
	return "notify:deliver:" + string(c)
}

// CreateDeliverySweep returns the job that sends the due messages of channel, notices first.
func (s *Service) CreateDeliverySweep(channel Channel) func(ctx context.Context) error {
	queue := database.WorkQueue[Message]{
		DB: s.DB, Clock: s.Clock, Table: "messages", DueColumn: "due_at", AttemptColumn: "attempt_count",
		Filter: gorm.Expr("channel = ?", channel), OrderBy: "is_bulk, due_at", LeaseDuration: deliveryLease, BatchSize: deliveryBatchSize,
	}
	return func(ctx context.Context) error { return queue.ProcessDueRows(ctx, s.processMessage) }
}

func (s *Service) processMessage(ctx context.Context, message Message) error {
	select {
	case <-s.ShutdownSignal:
		return database.ErrPostponed
	default:
	}
	// The gateway may accept a call that is cancelled, and an unrecorded message would be sent again.
	if err := s.deliverMessage(context.WithoutCancel(ctx), message); err != nil {
		return fmt.Errorf("deliver message %s: %w", message.ID, err)
	}
	return nil
}

func (s *Service) deliverMessage(ctx context.Context, message Message) error {
	message, staleCause, err := s.prepareMessage(ctx, message)
	if err != nil {
		return err
	}
	if staleCause != "" {
		return s.recordOutcome(ctx, message, Outcome{Status: api.MessageStatusStale, Cause: staleCause})
	}
	if message.QuotaHostID != nil {
		if isReserved, err := s.reserveDeferredSMS(ctx, message); !isReserved || err != nil {
			return err
		}
	}
	if err := s.transmitMessage(ctx, message); err != nil {
		return s.recordFailure(ctx, message, err)
	}
	return s.recordOutcome(ctx, message, Outcome{Status: api.MessageStatusSent})
}

func (s *Service) prepareMessage(ctx context.Context, message Message) (current Message, staleCause string, err error) {
	switch {
	case message.HasExpired(s.Clock.Now()):
		return message, CauseExpired, nil
	case s.StaleCauseFinders[message.Kind] != nil:
		staleCause, err = s.StaleCauseFinders[message.Kind](s.DB.WithContext(ctx), message)
		return message, staleCause, err
	case message.GuestID == nil:
		return message, "", nil
	default:
		return s.RefreshMessage(s.DB.WithContext(ctx), message)
	}
}

// recordFailure schedules the next attempt, or ends the message. A provider's own error text stays in the log.
func (s *Service) recordFailure(ctx context.Context, message Message, deliveryError error) error {
	s.Logger.Warn("message delivery failed", "deliveryId", message.DeliveryID, "channel", message.Channel, "kind", message.Kind,
		"attemptCount", message.AttemptCount, "error", deliveryError)
	now := s.Clock.Now()
	firstFailedAt := optional.GetOr(message.FirstFailedAt, now)
	failure := Outcome{Status: api.MessageStatusFailed}
	switch {
	case errors.Is(deliveryError, ErrRejected) || message.Channel == ChannelPush:
		failure.Cause = "We couldn’t deliver it. Check the contact and try again."
	case now.Sub(firstFailedAt) >= retryPeriod:
		failure.Cause = "We tried for a day and couldn’t get it through."
	default:
		dueAt := gorm.Expr("CASE WHEN due_at IS NOT NULL THEN ?::timestamptz END", now.Add(s.Jobs.ComputeBackoff(message.AttemptCount)))
		return s.DB.WithContext(ctx).Model(&Message{}).Where("delivery_id = ?", message.DeliveryID).Where(isQueuedSQL).
			Updates(map[string]any{"first_failed_at": firstFailedAt, "due_at": dueAt}).Error
	}
	return s.recordOutcome(ctx, message, failure)
}

func (s *Service) recordOutcome(ctx context.Context, message Message, outcome Outcome) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if handle := s.OutcomeHandlers[message.Kind]; handle != nil && message.GuestID != nil && message.Channel != ChannelPush {
			if err := handle(tx, message, outcome); err != nil {
				return err
			}
		}
		if outcome.Status == api.MessageStatusStale {
			return s.MarkStale(tx, outcome.Cause, message.ID)
		}
		return tx.Model(&Message{}).Where("delivery_id = ?", message.DeliveryID).Where(isQueuedSQL).
			Updates(buildOutcomeColumns(outcome, message.BatchID != nil)).Error
	})
}
