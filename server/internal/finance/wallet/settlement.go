package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// SettledPayment is a credited payment that Paystack has settled.
type SettledPayment struct {
	PaymentID uuid.UUID
	// FeeKobo is the provider's fee in the settlement, or nil when it reports none.
	FeeKobo *int64
}

// SettlePayments moves payments of one event from pending to available, once each.
func (s *Service) SettlePayments(tx *gorm.DB, eventID uuid.UUID, payments []SettledPayment) error {
	if err := Lock(tx, eventID); err != nil {
		return err
	}
	paymentIDs := database.MapRows(payments, func(payment SettledPayment) uuid.UUID { return payment.PaymentID })
	balances, err := findPaymentBalances(tx, paymentIDs...)
	if err != nil {
		return err
	}
	var entries []LedgerEntry
	for _, payment := range payments {
		entries = append(entries, balances[payment.PaymentID].buildSettlementEntries(payment.FeeKobo)...)
	}
	return s.appendEntries(tx, entries...)
}

// buildSettlementEntries corrects an estimated fee, then releases what refunds have left of the payment.
func (b paymentBalance) buildSettlementEntries(reportedFeeKobo *int64) []LedgerEntry {
	if b.isSettled {
		return nil
	}
	extraFeeKobo := b.computeFeeCorrection(reportedFeeKobo)
	releasedKobo := b.remaining.netKobo - extraFeeKobo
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
	return prorateAmount(*reportedFeeKobo-b.credit.ProviderFeeKobo, b.remaining.grossKobo, b.credit.GrossKobo)
}
