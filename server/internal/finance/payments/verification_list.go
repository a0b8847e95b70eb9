package payments

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

const (
	// lateSuccessWindow is how long the transaction list is searched for a checkout. A webhook confirms it at any age.
	lateSuccessWindow = 7 * 24 * time.Hour
	// clockSkewMargin covers a difference between this server's clock and Paystack's.
	clockSkewMargin = 5 * time.Minute
)

// ConfirmLateSuccesses finds paid checkouts in Paystack's transaction list, where one call covers a hundred.
func (s *Service) ConfirmLateSuccesses(ctx context.Context) error {
	var oldest Payment
	result := s.selectAwaitingSuccess(ctx).Order("created_at").Limit(1).Find(&oldest)
	if result.Error != nil {
		return fmt.Errorf("find oldest unconfirmed payment: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	var failures []error
	for charges, err := range s.Paystack.ListSuccessfulTransactions(paystack.WithLowPriority(ctx), oldest.CreatedAt.Add(-clockSkewMargin)) {
		if err != nil {
			s.Logger.Warn("transaction list failed; the next sweep retries", "error", err)
			break
		}
		failures = append(failures, s.confirmListedCharges(ctx, charges))
	}
	return errors.Join(failures...)
}

func (s *Service) confirmListedCharges(ctx context.Context, charges []paystack.Transaction) error {
	references := database.MapRows(charges, func(charge paystack.Transaction) string { return charge.Reference })
	var unconfirmedReferences []string
	err := s.selectAwaitingSuccess(ctx).Where("provider_ref IN ?", references).Pluck("provider_ref", &unconfirmedReferences).Error
	for _, charge := range charges {
		if charge.Status == paystack.TransactionSuccess && slices.Contains(unconfirmedReferences, charge.Reference) {
			err = errors.Join(err, s.ConfirmPayment(ctx, charge))
		}
	}
	return err
}

// selectAwaitingSuccess leaves a payment's first sweep interval to its webhook.
func (s *Service) selectAwaitingSuccess(ctx context.Context) *gorm.DB {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Model(&Payment{}).Where("status <> 'succeeded' AND mismatch = ''").
		Where("created_at BETWEEN ? AND ?", now.Add(-lateSuccessWindow), now.Add(-s.SweepInterval))
}
