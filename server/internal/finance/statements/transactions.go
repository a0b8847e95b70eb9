package statements

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
)

// Transaction is a ledger entry as the host sees it. A settlement is not listed: it shows as the SettledAt of its credit.
type Transaction struct {
	wallet.LedgerEntry
	SettledAt *time.Time
	// IsRefunded marks a credit that refunds or disputes took back completely.
	IsRefunded bool
	// PayoutID and Payout are set for a payout and for its reversal.
	PayoutID *uuid.UUID
	Payout   *payouts.Payout
}

var transactionOrder = database.KeysetOrder[Transaction, int64]{
	KeyColumn:   "sequence",
	IDColumn:    "id",
	GetPosition: func(transaction Transaction) (int64, uuid.UUID) { return transaction.Sequence, transaction.ID },
}

// ListTransactions returns a page of an event's transactions, newest first. A nil filter keeps all.
func (s *Service) ListTransactions(
	ctx context.Context, eventID uuid.UUID, filter *api.TransactionFilter, request database.PageRequest,
) (database.Page[Transaction], error) {
	newestFirst := transactionOrder
	newestFirst.IsDescending = true
	return database.FindPage(filterTransactions(selectTransactions(s.DB.WithContext(ctx), eventID), filter), newestFirst, request)
}

func selectTransactions(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("ledger_entries").Preload("Payout").Where("event_id = ? AND kind <> 'settlement'", eventID).Select(`*, (
		SELECT settlement.created_at FROM ledger_entries AS settlement
		WHERE settlement.reference_id = ledger_entries.reference_id AND settlement.kind = 'settlement'
	) AS settled_at, kind = 'credit' AND (
		SELECT sum(related.pending_kobo + related.available_kobo) = 0 FROM ledger_entries AS related
		WHERE related.payment_id = ledger_entries.payment_id
	) AS is_refunded, CASE WHEN kind IN ('payout', 'payout_reversal') THEN reference_id END AS payout_id`)
}

func filterTransactions(query *gorm.DB, filter *api.TransactionFilter) *gorm.DB {
	if filter == nil {
		return query
	}
	switch *filter {
	case api.TransactionFilterPayout:
		return query.Where("kind IN ('payout', 'payout_reversal')")
	case api.TransactionFilterRefund:
		return query.Where("kind IN ('refund', 'refund_reversal', 'dispute', 'dispute_reversal')")
	default:
		return query.Where("kind = 'credit' AND source = ?", *filter)
	}
}
