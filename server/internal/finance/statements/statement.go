package statements

import (
	"cmp"
	"context"
	"io"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

var statementHeader = []string{
	"Date (WAT)", "Type", "Name", "Status", "Gross (NGN)", "Paystack fee (NGN)", "Ariya fee (NGN)", "Net (NGN)", "Balance (NGN)",
	"Purpose", "Round", "Method", "Quantity", "Reference",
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

// statementRow is a transaction with its payment and its purchase, which are zero values for a payout.
type statementRow struct {
	Transaction
	payment  payments.Reference
	purchase payments.Purchase
}

// OpenStatement streams an event's transactions as CSV, with a running total of pending plus available.
func (s *Service) OpenStatement(ctx context.Context, event events.Event) (io.Reader, error) {
	giftStyle, err := s.Payments.ReadGiftStyle(s.DB.WithContext(ctx), event)
	if err != nil {
		return nil, err
	}
	var balanceKobo int64
	return &csvexport.Stream[statementRow]{
		DB:     s.DB,
		Logger: s.Logger,
		Header: statementHeader,
		FindPage: func(db *gorm.DB, request database.PageRequest) (database.Page[statementRow], error) {
			return s.findStatementPage(db, event.ID, request)
		},
		ToRecord: func(row statementRow) []string {
			balanceKobo += row.NetKobo()
			return append(row.listLedgerCells(giftStyle, balanceKobo), row.listDetailCells(giftStyle)...)
		},
	}, nil
}

func (s *Service) findStatementPage(db *gorm.DB, eventID uuid.UUID, request database.PageRequest) (database.Page[statementRow], error) {
	page, err := database.FindPage(selectTransactions(db, eventID), transactionOrder, request)
	if err != nil {
		return database.Page[statementRow]{}, err
	}
	paymentIDs := database.MapRows(page.Rows, Transaction.getPaymentID)
	referenceByPaymentID, err := payments.FindReferences(db, paymentIDs)
	if err != nil {
		return database.Page[statementRow]{}, err
	}
	purchaseByPaymentID, err := s.Payments.FindPurchases(db, paymentIDs)
	rows := database.MapRows(page.Rows, func(transaction Transaction) statementRow {
		paymentID := transaction.getPaymentID()
		return statementRow{Transaction: transaction, payment: referenceByPaymentID[paymentID], purchase: purchaseByPaymentID[paymentID]}
	})
	return database.Page[statementRow]{Rows: rows, NextCursor: page.NextCursor}, err
}

// getPaymentID returns uuid.Nil for a payout.
func (t Transaction) getPaymentID() uuid.UUID { return optional.GetOr(t.PaymentID, uuid.Nil) }

// listLedgerCells signs every amount so that gross − both fees = net, in each row and so in the sums of the columns.
func (t Transaction) listLedgerCells(giftStyle api.GiftStyle, balanceKobo int64) []string {
	// Ariya bears both fees of a refund, so its fee is negative there.
	platformFeeKobo := t.SignedGrossKobo() - t.ProviderFeeKobo - t.NetKobo()
	return []string{
		csvexport.FormatTimeCell(t.CreatedAt), t.describeType(giftStyle), csvexport.FormatNameCell(t.Label), t.describeStatus(),
		csvexport.FormatAmountCell(t.SignedGrossKobo()),
		csvexport.FormatAmountCell(t.ProviderFeeKobo), csvexport.FormatAmountCell(platformFeeKobo),
		csvexport.FormatAmountCell(t.NetKobo()), csvexport.FormatAmountCell(balanceKobo),
	}
}

// listDetailCells gives Paystack's reference, and never the payment id, which opens the payer's receipt.
// Only a credit has a quantity, so that column counts each unit once.
func (r statementRow) listDetailCells(giftStyle api.GiftStyle) []string {
	if r.Payout != nil {
		return []string{"", "", "Bank transfer", "", r.Payout.ID.String()}
	}
	method, quantity := "Ariya checkout", ""
	if r.payment.IsAccountTransfer {
		method = "Ariya bank transfer"
	}
	if r.Kind == wallet.KindCredit && r.purchase.Quantity > 0 {
		quantity = strconv.Itoa(r.purchase.Quantity)
	}
	return []string{
		csvexport.EscapeText(cmp.Or(r.purchase.Title, r.Source.FormatLabel(giftStyle))), csvexport.EscapeText(r.purchase.RoundTitle),
		method, quantity, csvexport.EscapeText(r.payment.ProviderRef),
	}
}

func (t Transaction) describeType(giftStyle api.GiftStyle) string {
	if t.Kind == wallet.KindCredit {
		return t.Source.FormatLabel(giftStyle)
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
