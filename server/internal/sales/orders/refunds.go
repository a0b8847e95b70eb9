package orders

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/sales/stock"
)

// RefundPlan says which units of an order return to stock, and which of its payments return money.
type RefundPlan struct {
	Order   Order
	Returns []Return
	// OnlineKobo goes back through Paystack.
	OnlineKobo int64
	// HandBackKobo is recorded money, which the host returns in person.
	HandBackKobo int64
	shares       []refundShare
}

// ComputeRemainingTotalKobo returns the order's total after the refund.
func (p RefundPlan) ComputeRemainingTotalKobo() int64 {
	return p.Order.TotalKobo - sumReturns(p.Returns)
}

// refundShare is the part of a refund that one payment returns.
type refundShare struct {
	payment    Payment
	amountKobo int64
}

// PlanPriceRefund returns the price of the units, as far as the payments still hold it.
func (o Order) PlanPriceRefund(returns ...Return) RefundPlan {
	return o.planRefund(returns, sumReturns(returns))
}

// PlanExcessRefund returns only what was paid beyond the price of the remaining units.
func (o Order) PlanExcessRefund(returns ...Return) RefundPlan {
	return o.planRefund(returns, o.PaidKobo-(o.TotalKobo-sumReturns(returns)))
}

func sumReturns(returns []Return) (totalKobo int64) {
	for _, returned := range returns {
		totalKobo += returned.TotalKobo
	}
	return totalKobo
}

// planRefund takes amountKobo from the online payments and then from the recorded ones, newest first.
// Disputed money stays with its payment. Once the dispute is won it pays for nothing, and so is refunded.
func (o Order) planRefund(returns []Return, amountKobo int64) RefundPlan {
	plan := RefundPlan{Order: o, Returns: returns}
	addShares := func(isOnline bool, limitKobo int64) (totalKobo int64) {
		for _, payment := range slices.Backward(o.Payments) {
			shareKobo := min(payment.KeptKobo-payment.DisputedKobo, limitKobo-totalKobo)
			if shareKobo > 0 && (payment.Method == MethodOnline) == isOnline {
				plan.shares = append(plan.shares, refundShare{payment: payment, amountKobo: shareKobo})
				totalKobo += shareKobo
			}
		}
		return totalKobo
	}
	plan.OnlineKobo = addShares(true, amountKobo)
	plan.HandBackKobo = addShares(false, amountKobo-plan.OnlineKobo)
	return plan
}

// PreviewRefund computes what RefundUnits would do to the wallet now.
func PreviewRefund(db *gorm.DB, plan RefundPlan) (payments.RefundPreview, error) {
	grossKoboByPaymentID := map[uuid.UUID]int64{}
	for _, share := range plan.shares {
		if share.payment.Method == MethodOnline {
			grossKoboByPaymentID[*share.payment.PaymentID] = share.amountKobo
		}
	}
	return previewRefunds(db, plan.Order.EventID, grossKoboByPaymentID)
}

func previewRefunds(db *gorm.DB, eventID uuid.UUID, grossKoboByPaymentID map[uuid.UUID]int64) (payments.RefundPreview, error) {
	totals, err := wallet.GetTotals(db, eventID)
	if err != nil {
		return payments.RefundPreview{}, err
	}
	return payments.PreviewRefunds(db, eventID, totals, grossKoboByPaymentID)
}

// Revoker takes back what the refunded units delivered.
type Revoker func(refunds []payments.Refund) error

// RefundUnits carries out plan and returns one refund for each online payment in it. The caller tells the buyer.
// revoke may be nil. It runs after the wallet is locked and before the order and its stocks are.
func (s *Service) RefundUnits(tx *gorm.DB, plan RefundPlan, revoke Revoker) ([]payments.Refund, error) {
	var refunds []payments.Refund
	for _, share := range plan.shares {
		if share.payment.Method != MethodOnline {
			continue
		}
		refund, err := s.Payments.RequestRefund(tx, *share.payment.PaymentID, share.amountKobo)
		if err != nil {
			return nil, err
		}
		refunds = append(refunds, refund)
	}
	if revoke != nil {
		if err := revoke(refunds); err != nil {
			return nil, err
		}
	}
	if err := recordRefund(tx, plan); err != nil {
		return nil, fmt.Errorf("record refund of order %s: %w", plan.Order.ID, err)
	}
	return refunds, nil
}

func recordRefund(tx *gorm.DB, plan RefundPlan) error {
	for _, share := range plan.shares {
		if err := tx.Model(&share.payment).Update("kept_kobo", share.payment.KeptKobo-share.amountKobo).Error; err != nil {
			return err
		}
	}
	units := stock.Units{}
	for _, returned := range plan.Returns {
		units[returned.StockID] += returned.UnitCount
		if err := recordReturn(tx, plan.Order.ID, returned); err != nil {
			return err
		}
	}
	if _, err := updateTotals(tx, plan.Order.ID); err != nil {
		return err
	}
	return stock.ApplyChange(tx, stock.Change{Restock: units})
}
