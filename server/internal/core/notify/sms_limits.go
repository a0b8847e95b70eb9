package notify

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
)

// MaxDailySMSPerHost counts messages, whatever their segments.
const MaxDailySMSPerHost = 3000

// CheckSMSAvailable refuses SMS on a deployment without a gateway.
func (s *Service) CheckSMSAvailable() error {
	if s.Senders.SMS == nil {
		return apperror.Unavailable("sms_unavailable", "SMS isn’t available right now. Use email instead.")
	}
	return nil
}

// CheckSMSRecipient refuses a phone number that cannot receive an SMS from this deployment.
func (s *Service) CheckSMSRecipient(phone string) error {
	if err := s.CheckSMSAvailable(); err != nil {
		return err
	}
	if !slices.Contains(s.SMSAllowedRegions, contact.GetPhoneRegion(phone)) {
		return &apperror.Error{
			Kind: apperror.KindInvalid, Code: "sms_unavailable", Message: "We can’t send SMS to this country. Use email instead.",
		}
	}
	return nil
}

// describeSMSRefusal returns why phone cannot receive an SMS, or the empty string.
func (s *Service) describeSMSRefusal(phone *string) string {
	if phone == nil {
		return "This guest has no phone number."
	}
	if refusal, isRefused := errors.AsType[*apperror.Error](s.CheckSMSRecipient(*phone)); isRefused {
		return refusal.Message
	}
	return ""
}

// reserveHostSMS counts smsCount messages against the host's daily limit and the global budget, or none.
func (s *Service) reserveHostSMS(tx *gorm.DB, hostID uuid.UUID, smsCount int) error {
	// The savepoint undoes the host's count when the global budget refuses and the caller still commits.
	return tx.Transaction(func(tx *gorm.DB) error {
		for _, limit := range s.listHostQuotas(hostID) {
			if err := limit.Consume(tx, smsCount); err != nil {
				return err
			}
		}
		return nil
	})
}

// reserveAvailableSMS is reserveHostSMS for as many of smsCount as fit, and returns their number.
func (s *Service) reserveAvailableSMS(tx *gorm.DB, hostID uuid.UUID, smsCount int) (int, error) {
	// The loop repeats only when another send takes part of the remainder first.
	for smsCount > 0 {
		err := s.reserveHostSMS(tx, hostID, smsCount)
		if !apperror.HasKind(err, apperror.KindRateLimited) {
			return smsCount, err
		}
		remainingCount, err := s.countRemainingSMS(tx, hostID)
		if err != nil {
			return 0, err
		}
		smsCount = min(smsCount-1, remainingCount)
	}
	return 0, nil
}

// reserveDeferredSMS counts message against today's limits. When they have no room,
// it defers all of the host's waiting SMS by another day.
func (s *Service) reserveDeferredSMS(ctx context.Context, message Message) (isReserved bool, err error) {
	hostID, resetTime := *message.QuotaHostID, s.computeQuotaResetTime()
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		err := tx.Model(&Message{}).Where("delivery_id = ?", message.DeliveryID).Where(isQueuedSQL).Update("quota_host_id", nil).Error
		if err != nil {
			return err
		}
		return s.reserveHostSMS(tx, hostID, 1)
	})
	if !apperror.HasKind(err, apperror.KindRateLimited) {
		return err == nil, err
	}
	return false, s.DB.WithContext(ctx).Exec(`
		UPDATE messages SET due_at = ?, attempt_count = 0
		WHERE id IN (SELECT id FROM messages WHERE quota_host_id = ? AND due_at < ? FOR UPDATE SKIP LOCKED)`,
		resetTime, hostID, resetTime).Error
}

func (s *Service) countRemainingSMS(db *gorm.DB, hostID uuid.UUID) (int, error) {
	remainingCount := MaxDailySMSPerHost
	for _, limit := range s.listHostQuotas(hostID) {
		count, err := limit.CountRemaining(db)
		if err != nil {
			return 0, err
		}
		remainingCount = min(remainingCount, count)
	}
	return remainingCount, nil
}

func (s *Service) listHostQuotas(hostID uuid.UUID) []quota.Quota {
	const advice = " Use email or WhatsApp, or continue tomorrow."
	return []quota.Quota{
		s.newDailyQuota("sms:host:"+hostID.String(), MaxDailySMSPerHost, "You can send "+text.FormatCount(MaxDailySMSPerHost)+" SMS a day."+advice),
		s.newDailyQuota("sms:all", s.SMSDailyBudget, "Ariya has reached its SMS limit for today."+advice),
	}
}

func (s *Service) computeQuotaResetTime() time.Time {
	return clock.TruncateToDay(s.Clock.Now()).AddDate(0, 0, 1)
}

func (s *Service) newDailyQuota(key string, limit int, message string) quota.Quota {
	return quota.Quota{
		Key: key, WindowStart: clock.TruncateToDay(s.Clock.Now()), Limit: limit, ExceededError: apperror.RateLimited(message),
	}
}
