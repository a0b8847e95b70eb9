package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Withdrawal describes a payout to the ledger.
type Withdrawal struct {
	EventID    uuid.UUID
	PayoutID   uuid.UUID
	BankName   string
	AmountKobo int64
}

// DebitWithdrawal subtracts a payout from the available balance. The caller holds Lock and has checked the balance.
func (s *Service) DebitWithdrawal(tx *gorm.DB, withdrawal Withdrawal) error {
	return s.appendEntries(tx, withdrawal.newEntry(KindPayout, -withdrawal.AmountKobo))
}

// ReverseWithdrawal returns a failed payout to the available balance, once.
func (s *Service) ReverseWithdrawal(tx *gorm.DB, withdrawal Withdrawal) error {
	return s.appendEntries(tx, withdrawal.newEntry(KindPayoutReversal, withdrawal.AmountKobo))
}

func (w Withdrawal) newEntry(kind EntryKind, availableKobo int64) LedgerEntry {
	return LedgerEntry{
		EventID: w.EventID, Kind: kind, ReferenceID: w.PayoutID, Label: w.BankName,
		GrossKobo: w.AmountKobo, AvailableKobo: availableKobo,
	}
}
