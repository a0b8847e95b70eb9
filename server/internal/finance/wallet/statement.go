package wallet

import (
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

var statementHeader = []string{
	"Date (WAT)", "Type", "Name", "Status", "Gross (NGN)", "Paystack fee (NGN)", "Ariya fee (NGN)", "Net (NGN)", "Balance (NGN)",
}

var sourceLabels = map[Source]string{
	SourceSpray: "Spray", SourceContribution: "Contribution", SourceRegistry: "Registry gift", SourceTicket: "Ticket",
}

var kindLabels = map[EntryKind]string{
	KindFeeCorrection:   "Fee correction",
	KindRefund:          "Refund",
	KindRefundReversal:  "Refund returned",
	KindDispute:         "Dispute",
	KindDisputeReversal: "Dispute returned",
	KindPayout:          "Payout",
	KindPayoutReversal:  "Payout returned",
}

// OpenStatement streams an event's transactions as CSV, with a running total of pending plus available.
func (s *Service) OpenStatement(eventID uuid.UUID) io.Reader {
	var balanceKobo int64
	return &csvStream[Transaction]{
		resources: s.Resources,
		header:    statementHeader,
		findPage: func(db *gorm.DB, request database.PageRequest) (database.Page[Transaction], error) {
			return database.FindPage(selectTransactions(db, eventID), transactionOrder, request)
		},
		toRecord: func(transaction Transaction) []string {
			balanceKobo += transaction.NetKobo()
			return transaction.toStatementRecord(balanceKobo)
		},
	}
}

func (t Transaction) toStatementRecord(balanceKobo int64) []string {
	return []string{
		formatTimeCell(t.CreatedAt), t.describeType(), formatNameCell(t.Label), t.describeStatus(),
		formatAmountCell(t.GrossKobo), formatAmountCell(t.ProviderFeeKobo), formatAmountCell(t.PlatformFeeKobo),
		formatAmountCell(t.NetKobo()), formatAmountCell(balanceKobo),
	}
}

func (t Transaction) describeType() string {
	if t.Kind == KindCredit {
		return sourceLabels[*t.Source]
	}
	return kindLabels[t.Kind]
}

func (t Transaction) describeStatus() string {
	switch {
	case t.Kind == KindPayout:
		return string(t.Payout.Status)
	case t.Kind != KindCredit:
		return ""
	case t.IsRefunded:
		return "refunded"
	case t.SettledAt == nil:
		return "pending"
	default:
		return "settled"
	}
}
