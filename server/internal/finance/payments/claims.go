package payments

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
)

// isUndisputedSQL is a condition on a row of refunds. An open dispute can return
// the same money, so no refund of its payment is funded or sent until it ends.
const isUndisputedSQL = "NOT EXISTS (SELECT FROM disputes WHERE disputes.payment_id = refunds.payment_id AND disputes.status = 'open')"

// claimTotals sums the claims on a payment: its refunds and disputes. Together they can exceed its amount.
type claimTotals struct {
	FundedRefundKobo   int64
	UnfundedRefundKobo int64
	OpenDisputeKobo    int64
	LostDisputeKobo    int64
}

func sumClaims(db *gorm.DB, paymentID uuid.UUID) (claimTotals, error) {
	var claims claimTotals
	err := db.Raw(`
		SELECT * FROM (
			SELECT coalesce(sum(amount_kobo) FILTER (WHERE status <> 'awaiting_funds'), 0) AS funded_refund_kobo,
			       coalesce(sum(amount_kobo) FILTER (WHERE status = 'awaiting_funds'), 0) AS unfunded_refund_kobo
			FROM refunds WHERE payment_id = ?
		) AS refund_totals, (
			SELECT coalesce(sum(amount_kobo) FILTER (WHERE status = 'open'), 0) AS open_dispute_kobo,
			       coalesce(sum(amount_kobo) FILTER (WHERE status = 'lost'), 0) AS lost_dispute_kobo
			FROM disputes WHERE payment_id = ?
		) AS dispute_totals`, paymentID, paymentID).Scan(&claims).Error
	return claims, err
}

func (c claimTotals) hasOpenDispute() bool { return c.OpenDisputeKobo > 0 }

// sumReturned returns the amount that is refunded or owed to the payer.
func (c claimTotals) sumReturned() int64 {
	return c.FundedRefundKobo + c.UnfundedRefundKobo + c.LostDisputeKobo
}

func (c claimTotals) computeRemainder(payment Payment) Remainder {
	paidKobo := max(payment.AmountKobo-c.sumReturned(), 0)
	return Remainder{PaidKobo: paidKobo, UndisputedKobo: max(paidKobo-c.OpenDisputeKobo, 0)}
}

// LockRefunds serializes the refunds and disputes of an event until tx ends. A caller of
// RequestRefund takes it before any lock that its Fulfiller's AdjustPurchase takes.
func LockRefunds(tx *gorm.DB, eventID uuid.UUID) error {
	return database.LockKey(tx, "refunds:"+eventID.String())
}

// changeClaims runs change, which stores what Paystack reports of a payment's refunds or disputes, and then
// derives the ledger and the purchase from the stored totals. Reports can therefore repeat and arrive in any order.
func (s *Service) changeClaims(ctx context.Context, payment Payment, change func(tx *gorm.DB) error) error {
	database.AttributeToEvent(ctx, payment.EventID)
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := LockRefunds(tx, payment.EventID); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		claims, err := sumClaims(tx, payment.ID)
		if err != nil {
			return err
		}
		// After a lost dispute, the payer must not get back more than they paid.
		if err := reduceUnsentRefunds(tx, payment, claims.sumReturned()-payment.AmountKobo); err != nil {
			return err
		}
		if err := s.bookClaims(tx, payment.EventID, payment.ID); err != nil {
			return err
		}
		return s.adjustPurchase(tx, payment)
	})
	if err != nil {
		return fmt.Errorf("apply refunds and disputes of payment %s: %w", payment.ProviderRef, err)
	}
	return nil
}

// reduceUnsentRefunds takes paidKobo, which the payer has received in another way,
// off the payment's unsent refunds, oldest first. One that reaches zero is deleted.
func reduceUnsentRefunds(tx *gorm.DB, payment Payment, paidKobo int64) error {
	if paidKobo <= 0 {
		return nil
	}
	refunds, err := listRefunds(tx, payment.ID)
	if err != nil {
		return err
	}
	for _, refund := range refunds {
		if !refund.isUnsent() {
			continue
		}
		if paidKobo < refund.AmountKobo {
			return tx.Model(&refund).Update("amount_kobo", refund.AmountKobo-paidKobo).Error
		}
		paidKobo -= refund.AmountKobo
		if err := tx.Delete(&refund).Error; err != nil {
			return err
		}
	}
	return nil
}

// bookClaims also debits an open dispute, so that the host cannot withdraw the money before it ends.
func (s *Service) bookClaims(tx *gorm.DB, eventID, paymentID uuid.UUID) error {
	claims, err := sumClaims(tx, paymentID)
	if err != nil {
		return err
	}
	debits := wallet.Debits{RefundKobo: claims.FundedRefundKobo, DisputeKobo: claims.OpenDisputeKobo + claims.LostDisputeKobo}
	return s.Wallet.SetDebits(tx, eventID, paymentID, debits)
}

// adjustPurchase leaves the payer with what they still pay for, and refunds the part that cannot be
// delivered, as when a lost dispute is reopened and won after its ticket was sold again.
func (s *Service) adjustPurchase(tx *gorm.DB, payment Payment) error {
	claims, err := sumClaims(tx, payment.ID)
	if err != nil {
		return err
	}
	remainder := claims.computeRemainder(payment)
	var deliveredKobo int64
	if payment.IsFulfilled() {
		if deliveredKobo, err = s.Kinds[payment.Kind].Fulfiller.AdjustPurchase(tx, payment, remainder); err != nil {
			return err
		}
	}
	if deliveredKobo >= remainder.PaidKobo || claims.hasOpenDispute() {
		return nil
	}
	refund, err := s.RequestRefund(tx, payment.ID, remainder.PaidKobo-deliveredKobo)
	if err != nil {
		return err
	}
	if err := s.notifyPayerOfRefund(tx, payment, refund); err != nil {
		return err
	}
	return s.adjustPurchase(tx, payment) // The refund has lowered the remainder to what was delivered.
}
