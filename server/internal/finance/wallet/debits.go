package wallet

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Debits is the gross that the refunds and the disputes of one payment take from it, in total.
type Debits struct {
	RefundKobo  int64
	DisputeKobo int64
}

// SetDebits books the difference between debits and what the ledger already holds for the payment,
// so repeating it changes nothing. It can overdraw the wallet, and ignores a payment that was never credited.
func (s *Service) SetDebits(tx *gorm.DB, eventID, paymentID uuid.UUID, debits Debits) error {
	if err := Lock(tx, eventID); err != nil {
		return err
	}
	balances, err := findPaymentBalances(tx, paymentID)
	if err != nil {
		return err
	}
	return s.appendEntries(tx, balances[paymentID].buildDebitEntries(debits)...)
}

// buildDebitEntries converts each change of gross to its share of the net. The last share takes
// the remainder, so the debits of a payment add up to its net and never exceed it.
func (b paymentBalance) buildDebitEntries(debits Debits) []LedgerEntry {
	refundKobo := min(debits.RefundKobo, b.credit.GrossKobo)
	disputeKobo := min(debits.DisputeKobo, b.credit.GrossKobo-refundKobo)

	var entries []LedgerEntry
	addEntry := func(kind EntryKind, grossKobo, netKobo int64) {
		entry := b.newEntry(kind, uuid.New(), netKobo)
		entry.GrossKobo = grossKobo
		entries, b = append(entries, entry), b.addEntry(entry)
	}
	// Reversals come first, because a debit can need what they return.
	if grossKobo := b.refunded.grossKobo - refundKobo; grossKobo > 0 {
		addEntry(KindRefundReversal, grossKobo, b.refunded.prorateNet(grossKobo))
	}
	if grossKobo := b.disputed.grossKobo - disputeKobo; grossKobo > 0 {
		addEntry(KindDisputeReversal, grossKobo, b.disputed.prorateNet(grossKobo))
	}
	if grossKobo := refundKobo - b.refunded.grossKobo; grossKobo > 0 {
		addEntry(KindRefund, grossKobo, -b.remaining.prorateNet(grossKobo))
	}
	if grossKobo := disputeKobo - b.disputed.grossKobo; grossKobo > 0 {
		addEntry(KindDispute, grossKobo, -b.remaining.prorateNet(grossKobo))
	}
	return entries
}

// ComputeRefundDebit returns the net that further refunds of grossKoboByPaymentID would take from their wallet.
func ComputeRefundDebit(db *gorm.DB, grossKoboByPaymentID map[uuid.UUID]int64) (netKobo int64, err error) {
	if len(grossKoboByPaymentID) == 0 {
		return 0, nil
	}
	balances, err := findPaymentBalances(db, slices.Collect(maps.Keys(grossKoboByPaymentID))...)
	for paymentID, balance := range balances {
		netKobo += balance.remaining.prorateNet(grossKoboByPaymentID[paymentID])
	}
	return netKobo, err
}
