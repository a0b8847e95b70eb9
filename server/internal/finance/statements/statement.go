package statements

import (
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/wallet"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
)

var statementHeader = []string{
	"Date (WAT)", "Type", "Name", "Status", "Gross (NGN)", "Paystack fee (NGN)", "Ariya fee (NGN)", "Net (NGN)", "Balance (NGN)",
}

var kindLabels = map[wallet.EntryKind]string{
	wallet.KindFeeCorrection:   "Fee correction",
	wallet.KindRefund:          "Refund",
	wallet.KindRefundReversal:  "Refund returned",
	wallet.KindDispute:         "Dispute",
	wallet.KindDisputeReversal: "Dispute returned",
	wallet.KindPayout:          "Payout",
	wallet.KindPayoutReversal:  "Payout returned",
}

// OpenStatement streams an event's transactions as CSV, with a running total of pending plus available.
func (s *Service) OpenStatement(eventID uuid.UUID) io.Reader {
	var balanceKobo int64
	return &csvexport.Stream[Transaction]{
		DB:     s.DB,
		Logger: s.Logger,
		Header: statementHeader,
		FindPage: func(db *gorm.DB, request database.PageRequest) (database.Page[Transaction], error) {
			return database.FindPage(selectTransactions(db, eventID), transactionOrder, request)
		},
		ToRecord: func(transaction Transaction) []string {
			balanceKobo += transaction.NetKobo()
			return transaction.toStatementRecord(balanceKobo)
		},
	}
}

// toStatementRecord signs every amount so that gross − both fees = net, in each row and so in the sums of the columns.
func (t Transaction) toStatementRecord(balanceKobo int64) []string {
	// Ariya bears both fees of a refund, so its fee is negative there.
	platformFeeKobo := t.SignedGrossKobo() - t.ProviderFeeKobo - t.NetKobo()
	return []string{
		csvexport.FormatTimeCell(t.CreatedAt), t.describeType(), csvexport.FormatNameCell(t.Label), t.describeStatus(),
		csvexport.FormatAmountCell(t.SignedGrossKobo()),
		csvexport.FormatAmountCell(t.ProviderFeeKobo), csvexport.FormatAmountCell(platformFeeKobo),
		csvexport.FormatAmountCell(t.NetKobo()), csvexport.FormatAmountCell(balanceKobo),
	}
}

func (t Transaction) describeType() string {
	if t.Kind == wallet.KindCredit {
		return t.Source.FormatLabel()
	}
	return kindLabels[t.Kind]
}

func (t Transaction) describeStatus() string {
	switch {
	case t.Kind == wallet.KindPayout:
		return string(t.Payout.Status)
	case t.Kind != wallet.KindCredit:
		return ""
	case t.IsRefunded:
		return "refunded"
	case t.SettledAt == nil:
		return "pending"
	default:
		return "settled"
	}
}
