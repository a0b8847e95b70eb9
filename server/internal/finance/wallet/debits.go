package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

var reversalKinds = map[EntryKind]EntryKind{KindRefund: KindRefundReversal, KindDispute: KindDisputeReversal}

// Debit describes a refund or dispute of all or part of a payment.
type Debit struct {
	EventID   uuid.UUID
	PaymentID uuid.UUID
	// ID identifies the refund or dispute. It is debited once, even after a reversal.
	ID uuid.UUID
	// Kind is KindRefund or KindDispute.
	Kind EntryKind
	// GrossKobo is what the payer gets back.
	GrossKobo int64
	// CanOverdraw is set when Paystack has already taken the money.
	CanOverdraw bool
}

// DebitPayment debits the share of the payment's net that debit.GrossKobo stands for. The last
// share takes the remainder, so the debits of a payment add up to its net and never exceed it.
//
// When the debit cannot overdraw and pending plus available is too low, it books nothing and
// returns false. A payment that was never credited, or has nothing left, needs no funds.
func (s *Service) DebitPayment(tx *gorm.DB, debit Debit) (isCovered bool, err error) {
	balance, err := lockPaymentBalance(tx, debit.EventID, debit.PaymentID)
	if err != nil {
		return false, err
	}
	_, isBooked, err := findDebit(tx, debit.ID)
	if err != nil {
		return false, err
	}
	grossKobo := min(debit.GrossKobo, balance.remainingGrossKobo)
	if isBooked || grossKobo <= 0 {
		return true, nil
	}

	netKobo := prorateAmount(balance.remainingNetKobo, grossKobo, balance.remainingGrossKobo)
	if !debit.CanOverdraw {
		totals, err := GetTotals(tx, debit.EventID)
		if err != nil {
			return false, err
		}
		if totals.BalanceKobo() < netKobo {
			return false, nil
		}
	}
	entry := balance.newEntry(debit.Kind, debit.ID, -netKobo)
	entry.GrossKobo = grossKobo
	return true, s.appendEntries(tx, entry)
}

// ReverseDebit returns the money of a failed refund or a won dispute, once.
// It does nothing when debitID was never booked.
func (s *Service) ReverseDebit(tx *gorm.DB, debitID uuid.UUID) error {
	debit, isBooked, err := findDebit(tx, debitID)
	if err != nil {
		return err
	}
	if !isBooked {
		return nil
	}
	balance, err := lockPaymentBalance(tx, debit.EventID, *debit.PaymentID)
	if err != nil {
		return err
	}
	reversal := balance.newEntry(reversalKinds[debit.Kind], debitID, -debit.NetKobo())
	reversal.GrossKobo = debit.GrossKobo
	return s.appendEntries(tx, reversal)
}

func lockPaymentBalance(tx *gorm.DB, eventID, paymentID uuid.UUID) (paymentBalance, error) {
	if err := Lock(tx, eventID); err != nil {
		return paymentBalance{}, err
	}
	balances, err := findPaymentBalances(tx, paymentID)
	return balances[paymentID], err
}

func findDebit(tx *gorm.DB, debitID uuid.UUID) (entry LedgerEntry, isBooked bool, err error) {
	result := tx.Where("reference_id = ? AND kind IN ('refund', 'dispute')", debitID).Limit(1).Find(&entry)
	return entry, result.RowsAffected == 1, result.Error
}
