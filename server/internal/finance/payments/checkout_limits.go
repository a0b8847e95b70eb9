package payments

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
)

const (
	addressKeyPrefix = "unpaid-checkouts:"
	// addressRetention outlasts the minute in which an address is counted.
	addressRetention = 2 * time.Minute
)

// checkoutAddress names the address against whose limit a checkout was counted.
type checkoutAddress struct {
	ClientAddress string
	WindowStart   time.Time
	PaymentID     uuid.UUID
}

// checkoutLimits are the limits of one request in the current minute.
type checkoutLimits struct {
	clientAddress string
	// addressQuota counts the address's checkouts over all events. Each one that is paid raises its limit.
	addressQuota quota.Quota
	eventQuota   quota.Quota
}

func (s *Service) buildCheckoutLimits(ctx context.Context, eventID uuid.UUID) checkoutLimits {
	clientAddress, windowStart := httpserver.GetClientAddress(ctx), s.Clock.Now().Truncate(time.Minute)
	maxUnpaidCount := max(s.CheckoutsPerMinute/2, 1)
	return checkoutLimits{
		clientAddress: clientAddress,
		addressQuota: quota.Quota{
			Key: addressKeyPrefix + clientAddress, WindowStart: windowStart, Limit: maxUnpaidCount,
			ExceededError: apperror.RateLimited(fmt.Sprintf(
				"Your network has reached its limit of %s unpaid payments a minute. Try again in a moment.", text.FormatCount(maxUnpaidCount))),
		},
		eventQuota: quota.Quota{
			Key: "checkouts:" + eventID.String(), WindowStart: windowStart, Limit: s.CheckoutsPerMinute,
			ExceededError: apperror.RateLimited(fmt.Sprintf(
				"So many people are paying that this event has reached its limit of %s payments a minute. Try again in a moment.",
				text.FormatCount(s.CheckoutsPerMinute))),
		},
	}
}

// consumeCheckout counts one checkout against both limits, or against neither.
func (l checkoutLimits) consumeCheckout(db *gorm.DB) error {
	if err := l.consumeAddressQuota(db); err != nil {
		return err
	}
	if err := l.eventQuota.Consume(db, 1); err != nil {
		return errors.Join(err, l.addressQuota.Release(db, 1))
	}
	return nil
}

// consumeAddressQuota reads the paid checkouts only at the limit, so a confirmation writes no counter.
func (l checkoutLimits) consumeAddressQuota(db *gorm.DB) error {
	if err := l.addressQuota.Consume(db, 1); !errors.Is(err, l.addressQuota.ExceededError) {
		return err
	}
	var paidCount int64
	err := db.Model(&checkoutAddress{}).
		Where("client_address = ? AND window_start = ?", l.clientAddress, l.addressQuota.WindowStart).
		Where("(SELECT status FROM payments WHERE id = payment_id) = 'succeeded'").Count(&paidCount).Error
	if err != nil {
		return fmt.Errorf("count the paid checkouts of an address: %w", err)
	}
	raisedQuota := l.addressQuota
	raisedQuota.Limit += int(paidCount)
	return raisedQuota.Consume(db, 1)
}

func (l checkoutLimits) releaseCheckout(db *gorm.DB) error {
	return errors.Join(l.addressQuota.Release(db, 1), l.eventQuota.Release(db, 1))
}

func (l checkoutLimits) recordAddress(tx *gorm.DB, paymentID uuid.UUID) error {
	return tx.Create(&checkoutAddress{ClientAddress: l.clientAddress, WindowStart: l.addressQuota.WindowStart, PaymentID: paymentID}).Error
}

// DeleteExpiredAddresses deletes the addresses and counters of past minutes.
func (s *Service) DeleteExpiredAddresses(ctx context.Context) error {
	db, cutoff := s.DB.WithContext(ctx), s.Clock.Now().Add(-addressRetention)
	if err := db.Where("window_start < ?", cutoff).Delete(&checkoutAddress{}).Error; err != nil {
		return fmt.Errorf("delete checkout addresses: %w", err)
	}
	return quota.DeleteCounters(db, addressKeyPrefix, cutoff)
}
