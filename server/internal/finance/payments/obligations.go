package payments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
)

// Obligations is the gross that an event owes its payers, or may come to owe them.
type Obligations struct {
	// UnfundedRefundKobo is not debited yet. The other two are.
	UnfundedRefundKobo int64
	FailedRefundKobo   int64
	OpenDisputeKobo    int64
}

// GetObligations sums the refunds of eventID that are not on their way, and its open disputes.
func GetObligations(db *gorm.DB, eventID uuid.UUID) (Obligations, error) {
	var obligations Obligations
	err := db.Raw(`
		SELECT coalesce(sum(amount_kobo) FILTER (WHERE status = 'awaiting_funds'), 0) AS unfunded_refund_kobo,
		       coalesce(sum(amount_kobo) FILTER (WHERE status = 'failed'), 0) AS failed_refund_kobo,
		       (SELECT coalesce(sum(disputes.amount_kobo), 0) FROM disputes JOIN payments ON payments.id = disputes.payment_id
		        WHERE disputes.status = 'open' AND payments.event_id = ?) AS open_dispute_kobo
		FROM refunds WHERE event_id = ? AND status IN ('awaiting_funds', 'failed')`, eventID, eventID).Scan(&obligations).Error
	if err != nil {
		return Obligations{}, fmt.Errorf("sum obligations of event %s: %w", eventID, err)
	}
	return obligations, nil
}

// RefundPreview is the effect of new refunds on a wallet.
type RefundPreview struct {
	// DebitKobo is the net of the new refunds.
	DebitKobo int64
	// UnfundedDebitKobo is the net of the refunds that already await funds.
	UnfundedDebitKobo int64
	// ShortfallKobo is what the wallet lacks to pay both and not be negative.
	ShortfallKobo int64
}

// PreviewRefunds computes what refunds of grossKoboByPaymentID would do to the wallet of eventID, whose
// ledger sums to totals. With a nil map, it returns the wallet's present shortfall.
func PreviewRefunds(db *gorm.DB, eventID uuid.UUID, totals wallet.Totals, grossKoboByPaymentID map[uuid.UUID]int64) (RefundPreview, error) {
	var unfundedRefunds []Refund
	if err := db.Where("event_id = ? AND status = 'awaiting_funds'", eventID).Find(&unfundedRefunds).Error; err != nil {
		return RefundPreview{}, fmt.Errorf("list unfunded refunds of event %s: %w", eventID, err)
	}
	owedKoboByPaymentID := map[uuid.UUID]int64{}
	for _, refund := range unfundedRefunds {
		owedKoboByPaymentID[refund.PaymentID] += refund.AmountKobo
	}
	unfundedDebitKobo, err := wallet.ComputeRefundDebit(db, owedKoboByPaymentID)
	if err != nil {
		return RefundPreview{}, err
	}
	for paymentID, grossKobo := range grossKoboByPaymentID {
		owedKoboByPaymentID[paymentID] += grossKobo
	}
	totalDebitKobo, err := wallet.ComputeRefundDebit(db, owedKoboByPaymentID)
	return RefundPreview{
		DebitKobo:         totalDebitKobo - unfundedDebitKobo,
		UnfundedDebitKobo: unfundedDebitKobo,
		ShortfallKobo:     max(totalDebitKobo-totals.BalanceKobo(), 0),
	}, err
}

// OwedRefund is a refund that needs the host, with the name of its payer.
type OwedRefund struct {
	Refund
	PayerName string
}

var oldestRefundFirst = database.KeysetOrder[OwedRefund, time.Time]{
	KeyColumn:   "refunds.created_at",
	IDColumn:    "refunds.id",
	GetPosition: func(refund OwedRefund) (time.Time, uuid.UUID) { return refund.CreatedAt, refund.ID },
}

// ListOwedRefunds returns a page of the refunds of eventID that have failed or await funds.
func (s *Service) ListOwedRefunds(ctx context.Context, eventID uuid.UUID, request database.PageRequest) (database.Page[OwedRefund], error) {
	query := s.DB.WithContext(ctx).Table("refunds").Select("refunds.*, payments.payer_name").
		Joins("JOIN payments ON payments.id = refunds.payment_id").
		Where("refunds.event_id = ? AND refunds.status IN ('awaiting_funds', 'failed')", eventID)
	return database.FindPage(query, oldestRefundFirst, request)
}
