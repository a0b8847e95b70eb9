package wallet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// releaseBatchSize bounds how long a settlement holds a wallet's lock.
const releaseBatchSize = 1000

type settledPayment struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	ProviderRef string
	FeeKobo     *int64
}

// releaseSettledPayments moves every payment that is both settled and credited from pending to available.
func (s *Service) releaseSettledPayments(ctx context.Context) error {
	for {
		var payments []settledPayment
		err := s.DB.WithContext(ctx).Raw(`
			SELECT payments.id, payments.event_id, settled.provider_ref, settled.fee_kobo
			FROM settled_transactions AS settled
			JOIN payments ON payments.provider_ref = settled.provider_ref
			JOIN ledger_entries AS credit ON credit.reference_id = payments.id AND credit.kind = 'credit'
			LIMIT ?`, releaseBatchSize).Scan(&payments).Error
		if err != nil || len(payments) == 0 {
			return err
		}
		paymentsByEvent := map[uuid.UUID][]settledPayment{}
		for _, payment := range payments {
			paymentsByEvent[payment.EventID] = append(paymentsByEvent[payment.EventID], payment)
		}
		for eventID, eventPayments := range paymentsByEvent {
			err := s.RunTransaction(ctx, func(tx *gorm.DB) error { return s.releasePayments(tx, eventID, eventPayments) })
			if err != nil {
				return err
			}
		}
	}
}

func (s *Service) releasePayments(tx *gorm.DB, eventID uuid.UUID, payments []settledPayment) error {
	if err := lockWallet(tx, eventID); err != nil {
		return err
	}
	paymentIDs := database.MapRows(payments, func(payment settledPayment) uuid.UUID { return payment.ID })
	balances, err := findPaymentBalances(tx, paymentIDs...)
	if err != nil {
		return err
	}
	var entries []LedgerEntry
	for _, payment := range payments {
		entries = append(entries, balances[payment.ID].buildSettlementEntries(payment.FeeKobo)...)
	}
	if err := s.appendEntries(tx, entries...); err != nil {
		return err
	}
	references := database.MapRows(payments, func(payment settledPayment) string { return payment.ProviderRef })
	return tx.Where("provider_ref IN ?", references).Delete(&settledTransaction{}).Error
}

// buildSettlementEntries corrects an estimated fee, then releases what refunds have left of the payment.
func (b paymentBalance) buildSettlementEntries(reportedFeeKobo *int64) []LedgerEntry {
	if b.isSettled {
		return nil
	}
	extraFeeKobo := b.computeFeeCorrection(reportedFeeKobo)
	releasedKobo := b.remainingNetKobo - extraFeeKobo
	release := b.newEntry(KindSettlement, b.credit.ReferenceID, -releasedKobo)
	release.AvailableKobo = releasedKobo
	if extraFeeKobo == 0 {
		return []LedgerEntry{release}
	}
	correction := b.newEntry(KindFeeCorrection, b.credit.ReferenceID, -extraFeeKobo)
	correction.ProviderFeeKobo = extraFeeKobo
	return []LedgerEntry{correction, release}
}

// computeFeeCorrection returns the host's share of the estimate's error. The platform bears the fee of a refunded part.
func (b paymentBalance) computeFeeCorrection(reportedFeeKobo *int64) int64 {
	if !b.credit.IsFeeEstimated || reportedFeeKobo == nil {
		return 0
	}
	return prorateAmount(*reportedFeeKobo-b.credit.ProviderFeeKobo, b.remainingGrossKobo, b.credit.GrossKobo)
}
