package payouts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

// HandleTransferEvent applies the status in a transfer webhook. It ignores a reference that is not a payout's.
func (s *Service) HandleTransferEvent(ctx context.Context, reference, status string) error {
	if payoutID, err := uuid.Parse(reference); err == nil {
		return s.applyTransferStatus(ctx, payoutID, status)
	}
	return nil
}

// applyTransferStatus accepts Paystack's statuses repeated and in any order.
func (s *Service) applyTransferStatus(ctx context.Context, payoutID uuid.UUID, status string) error {
	return s.updatePayout(ctx, payoutID, func(tx *gorm.DB, payout Payout) error {
		switch status {
		case paystack.TransferFailed, paystack.TransferReversed,
			paystack.TransferAbandoned, paystack.TransferBlocked, paystack.TransferRejected:
			return s.failPayout(tx, payout, status)
		case paystack.TransferSuccess:
			return s.completePayout(tx, payout)
		default:
			return tx.Model(&payout).Where("status <> 'paid'").Update("provider_status", status).Error
		}
	})
}

// updatePayout runs update on the locked payout, unless it is unknown or has failed, which is final.
func (s *Service) updatePayout(ctx context.Context, payoutID uuid.UUID, update func(tx *gorm.DB, payout Payout) error) error {
	var unlockedPayout Payout
	if err := s.DB.WithContext(ctx).Select("event_id").Where("id = ?", payoutID).Find(&unlockedPayout).Error; err != nil {
		return fmt.Errorf("find the event of payout %s: %w", payoutID, err)
	}
	database.AttributeToEvent(ctx, unlockedPayout.EventID)
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var payout Payout
		result := tx.Clauses(database.ForUpdate).Where("id = ? AND status <> 'failed'", payoutID).Find(&payout)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return update(tx, payout)
	})
}

func (s *Service) completePayout(tx *gorm.DB, payout Payout) error {
	if payout.Status == api.PayoutStatusPaid {
		return nil
	}
	err := tx.Model(&payout).Updates(map[string]any{
		"status": api.PayoutStatusPaid, "provider_status": paystack.TransferSuccess, "completed_at": s.Clock.Now(),
	}).Error
	if err != nil {
		return err
	}
	return s.notifyPayoutPaid(tx, payout)
}

func (s *Service) failPayout(tx *gorm.DB, payout Payout, providerStatus string) error {
	payout.Status, payout.ProviderStatus = api.PayoutStatusFailed, providerStatus
	payout.CompletedAt, payout.CheckDueAt = new(s.Clock.Now()), nil
	if err := tx.Select("status", "provider_status", "completed_at", "check_due_at").Updates(&payout).Error; err != nil {
		return err
	}
	if err := s.Wallet.ReverseWithdrawal(tx, payout.toWithdrawal()); err != nil {
		return err
	}
	return s.notifyPayoutFailed(tx, payout)
}
