package notify

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
)

const maxDailySMSPerHost = 3000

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

// ReserveHostSMS counts smsCount messages against the host's daily limit and the global budget.
func (s *Service) ReserveHostSMS(tx *gorm.DB, hostID uuid.UUID, smsCount int) error {
	hostMessage := "You can send " + text.FormatCount(maxDailySMSPerHost) + " SMS a day. Use email or WhatsApp, or continue tomorrow."
	// The savepoint undoes the host's count when the global budget refuses and the caller still commits.
	return tx.Transaction(func(tx *gorm.DB) error {
		if err := s.newDailyQuota("sms:host:"+hostID.String(), maxDailySMSPerHost, hostMessage).Consume(tx, smsCount); err != nil {
			return err
		}
		return s.newDailyQuota("sms:all", s.SMSDailyBudget,
			"Ariya has reached its SMS limit for today. Use email or WhatsApp, or continue tomorrow.").Consume(tx, smsCount)
	})
}

// ReserveSignInSMS counts one code against its own budget, so bulk sending cannot block sign-in.
func (s *Service) ReserveSignInSMS(tx *gorm.DB) error {
	return s.newDailyQuota("sms:sign-in", s.SignInSMSDailyBudget,
		"We can’t send more codes by SMS today. Use email instead.").Consume(tx, 1)
}

func (s *Service) newDailyQuota(key string, limit int, message string) quota.Quota {
	return quota.Quota{
		Key: key, WindowStart: clock.TruncateToDay(s.Clock.Now()), Limit: limit, ExceededError: apperror.RateLimited(message),
	}
}
