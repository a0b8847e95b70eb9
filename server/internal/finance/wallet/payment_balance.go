package wallet

import (
	"math/big"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// paymentBalance is what the ledger still holds of one credited payment.
type paymentBalance struct {
	credit             LedgerEntry
	remainingGrossKobo int64
	remainingNetKobo   int64
	isSettled          bool
}

// findPaymentBalances returns the balance of each of paymentIDs that was credited.
func findPaymentBalances(tx *gorm.DB, paymentIDs ...uuid.UUID) (map[uuid.UUID]paymentBalance, error) {
	var entries []LedgerEntry
	if err := tx.Where("payment_id IN ?", paymentIDs).Find(&entries).Error; err != nil {
		return nil, err
	}
	balances := make(map[uuid.UUID]paymentBalance, len(paymentIDs))
	for _, entry := range entries {
		balances[*entry.PaymentID] = balances[*entry.PaymentID].addEntry(entry)
	}
	return balances, nil
}

func (b paymentBalance) addEntry(entry LedgerEntry) paymentBalance {
	b.remainingNetKobo += entry.NetKobo()
	switch entry.Kind {
	case KindCredit:
		b.credit = entry
		b.remainingGrossKobo += entry.GrossKobo
	case KindRefund, KindDispute:
		b.remainingGrossKobo -= entry.GrossKobo
	case KindRefundReversal, KindDisputeReversal:
		b.remainingGrossKobo += entry.GrossKobo
	case KindSettlement:
		b.isSettled = true
	default: // A fee correction changes only the net.
	}
	return b
}

// newEntry returns an entry that adds netKobo to pending before the payment's settlement, and to available after it.
func (b paymentBalance) newEntry(kind EntryKind, referenceID uuid.UUID, netKobo int64) LedgerEntry {
	entry := LedgerEntry{
		EventID: b.credit.EventID, Kind: kind, ReferenceID: referenceID,
		PaymentID: b.credit.PaymentID, Source: b.credit.Source, Label: b.credit.Label,
	}
	if b.isSettled {
		entry.AvailableKobo = netKobo
	} else {
		entry.PendingKobo = netKobo
	}
	return entry
}

// prorateAmount returns amount × part ÷ whole, rounded toward zero. The product can exceed int64.
func prorateAmount(amount, part, whole int64) int64 {
	product := new(big.Int).Mul(big.NewInt(amount), big.NewInt(part))
	return product.Quo(product, big.NewInt(whole)).Int64()
}
