package wallet

import (
	"math/big"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// share is a part of a payment, as the payer paid it and as the wallet received it.
type share struct{ grossKobo, netKobo int64 }

func (s share) add(grossKobo, netKobo int64) share {
	return share{s.grossKobo + grossKobo, s.netKobo + netKobo}
}

// prorateNet returns the net that grossKobo of the share stands for, and at most all of it.
func (s share) prorateNet(grossKobo int64) int64 {
	if grossKobo >= s.grossKobo {
		return s.netKobo
	}
	return prorateAmount(s.netKobo, grossKobo, s.grossKobo)
}

// paymentBalance is how the ledger divides one credited payment.
type paymentBalance struct {
	credit    LedgerEntry
	remaining share
	refunded  share
	disputed  share
	isSettled bool
}

// findPaymentBalances returns the balance of each of paymentIDs that was credited.
func findPaymentBalances(tx *gorm.DB, paymentIDs ...uuid.UUID) (map[uuid.UUID]paymentBalance, error) {
	var entries []LedgerEntry
	if err := tx.Where("payment_id = "+database.AnyOfBatchSQL, database.FormatUUIDArray(paymentIDs)).Find(&entries).Error; err != nil {
		return nil, err
	}
	balances := make(map[uuid.UUID]paymentBalance, len(paymentIDs))
	for _, entry := range entries {
		balances[*entry.PaymentID] = balances[*entry.PaymentID].addEntry(entry)
	}
	return balances, nil
}

func (b paymentBalance) addEntry(entry LedgerEntry) paymentBalance {
	grossKobo, netKobo := entry.SignedGrossKobo(), entry.NetKobo()
	b.remaining = b.remaining.add(grossKobo, netKobo)
	switch entry.Kind {
	case KindCredit:
		b.credit = entry
	case KindRefund, KindRefundReversal:
		b.refunded = b.refunded.add(-grossKobo, -netKobo)
	case KindDispute, KindDisputeReversal:
		b.disputed = b.disputed.add(-grossKobo, -netKobo)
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
