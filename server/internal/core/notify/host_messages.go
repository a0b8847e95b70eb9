package notify

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// QueueHostMessage is QueueHostMessages for one message.
func (s *Service) QueueHostMessage(tx *gorm.DB, hostID uuid.UUID, message Message) error {
	_, err := s.QueueHostMessages(tx, hostID, []Message{message})
	return err
}

// QueueHostMessages queues messages and counts each SMS, in order, against the daily limits of hostID.
// An SMS past a limit is neither refused nor dropped: it is deferred to the first day with room for it.
func (s *Service) QueueHostMessages(tx *gorm.DB, hostID uuid.UUID, messages []Message) (deferredPhones map[string]bool, err error) {
	deferredPhones = map[string]bool{}
	isReserved := true
	for index, message := range messages {
		if message.Channel != ChannelSMS {
			continue
		}
		// Once a limit has refused one SMS, it would refuse the rest.
		if isReserved {
			if isReserved, err = s.tryReserveHostSMS(tx, hostID); err != nil {
				return nil, err
			}
		}
		if !isReserved {
			messages[index].QuotaHostID, messages[index].DueAt = &hostID, s.computeQuotaResetTime()
			deferredPhones[message.Recipient] = true
		}
	}
	return deferredPhones, s.QueueMessages(tx, messages...)
}

// reserveDeferredSMS counts message against today's limits. When they have no room,
// it defers all of the host's waiting SMS by another day.
func (s *Service) reserveDeferredSMS(ctx context.Context, message Message) (isReserved bool, err error) {
	hostID, resetTime := *message.QuotaHostID, s.computeQuotaResetTime()
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if isReserved, err = s.tryReserveHostSMS(tx, hostID); err != nil {
			return err
		}
		if isReserved {
			return tx.Model(&Message{ID: message.ID}).Update("quota_host_id", nil).Error
		}
		return tx.Exec(`
			UPDATE messages SET due_at = ?, attempt_count = 0
			WHERE id IN (SELECT id FROM messages WHERE quota_host_id = ? AND due_at < ? FOR UPDATE SKIP LOCKED)`,
			resetTime, hostID, resetTime).Error
	})
	return isReserved, err
}

func (s *Service) tryReserveHostSMS(tx *gorm.DB, hostID uuid.UUID) (isReserved bool, err error) {
	err = s.ReserveHostSMS(tx, hostID, 1)
	if apperror.HasKind(err, apperror.KindRateLimited) {
		return false, nil
	}
	return err == nil, err
}

func (s *Service) computeQuotaResetTime() time.Time {
	return clock.TruncateToDay(s.Clock.Now()).AddDate(0, 0, 1)
}
