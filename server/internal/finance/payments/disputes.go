package payments

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
)

type disputeStatus string

const (
	disputeOpen disputeStatus = "open"
	disputeWon  disputeStatus = "won"
	disputeLost disputeStatus = "lost"
)

// dispute is debited when it opens, so that the host cannot withdraw the money before it ends.
type dispute struct {
	ID         uuid.UUID
	PaymentID  uuid.UUID
	ProviderID int64
	AmountKobo int64
	Status     disputeStatus
	CreatedAt  time.Time
}

func (s *Service) newDispute(payment Payment, report paystack.Dispute) dispute {
	status := disputeOpen
	if report.IsWon() {
		status = disputeWon
	} else if report.IsResolved() {
		status = disputeLost
	}
	return dispute{
		ID: uuid.New(), PaymentID: payment.ID, ProviderID: int64(report.ID), Status: status,
		AmountKobo: cmp.Or(int64(report.AmountKobo), payment.AmountKobo), CreatedAt: s.Clock.Now(),
	}
}

func (s *Service) applyDisputeReport(ctx context.Context, payment Payment, report paystack.Dispute) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := LockRefunds(tx, payment.EventID); err != nil {
			return err
		}
		reported := s.newDispute(payment, report)
		stored, isFound, err := findDispute(tx, payment, reported.ProviderID)
		switch {
		case err != nil:
			return err
		case !isFound:
			err = s.recordDispute(tx, payment, reported)
		case stored.Status == disputeOpen && reported.Status != disputeOpen:
			err = s.resolveDispute(tx, payment, stored, reported)
		}
		if err != nil {
			return err
		}
		return offsetLostDisputes(tx, payment)
	})
}

func (s *Service) recordDispute(tx *gorm.DB, payment Payment, reported dispute) error {
	if err := tx.Create(&reported).Error; err != nil {
		return err
	}
	if reported.Status == disputeWon {
		return nil
	}
	s.Logger.Warn("payment is disputed", "reference", payment.ProviderRef, "status", reported.Status)
	if err := s.bookMissingDebits(tx, payment); err != nil {
		return err
	}
	return s.revokePayment(tx, payment)
}

func (s *Service) resolveDispute(tx *gorm.DB, payment Payment, stored, reported dispute) error {
	if reported.Status == disputeLost && reported.AmountKobo == stored.AmountKobo {
		return tx.Model(&stored).Update("status", disputeLost).Error
	}
	if err := tx.Model(&stored).Update("status", disputeWon).Error; err != nil {
		return err
	}
	if err := s.Wallet.ReverseDebit(tx, stored.ID); err != nil {
		return err
	}
	if reported.Status == disputeLost {
		// Only part of the claim was accepted. That part is booked as a dispute of its own.
		return s.recordDispute(tx, payment, reported)
	}
	return s.bookMissingDebits(tx, payment)
}

func findDispute(tx *gorm.DB, payment Payment, providerID int64) (stored dispute, isFound bool, err error) {
	result := tx.Where("payment_id = ? AND provider_id = ?", payment.ID, providerID).Limit(1).Find(&stored)
	return stored, result.RowsAffected == 1, result.Error
}
