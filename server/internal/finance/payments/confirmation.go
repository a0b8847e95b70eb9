package payments

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/optional"
)

// ConfirmPayment credits a charge that was just read from Paystack. The webhook, the sweep and the
// payer's polling may all confirm it at once: the row lock lets one of them credit the wallet.
func (s *Service) ConfirmPayment(ctx context.Context, charge paystack.Transaction) error {
	return s.updateUnconfirmed(ctx, charge, func(tx *gorm.DB, payment Payment) error { return s.confirmCharge(tx, payment, charge) })
}

// updateUnconfirmed runs update on the locked payment of charge, unless that is unknown or has succeeded.
func (s *Service) updateUnconfirmed(ctx context.Context, charge paystack.Transaction, update func(tx *gorm.DB, payment Payment) error) error {
	database.AttributeToEvent(ctx, charge.Metadata.EventID)
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		payment, isFound, err := s.lockPayment(tx, charge)
		if err != nil {
			return err
		}
		if !isFound || payment.Status == api.PaymentStatusSucceeded {
			return nil
		}
		return update(tx, payment)
	})
}

// lockPayment first creates the payment of a transfer to an event's account, which no checkout has announced.
func (s *Service) lockPayment(tx *gorm.DB, charge paystack.Transaction) (payment Payment, isFound bool, err error) {
	payment, isFound, err = findByReference(tx.Clauses(database.ForUpdate), charge.Reference)
	if err != nil || isFound || !charge.IsAccountTransfer() {
		return payment, isFound, err
	}
	if err := s.admitTransfer(tx, charge); err != nil {
		return Payment{}, false, err
	}
	return findByReference(tx.Clauses(database.ForUpdate), charge.Reference)
}

// confirmCharge is the only way in which a charge succeeds.
func (s *Service) confirmCharge(tx *gorm.DB, payment Payment, charge paystack.Transaction) error {
	if !s.isMatchingCharge(charge, payment) {
		return s.recordMismatch(tx, charge)
	}

	if err := s.markSucceeded(tx, &payment, charge); err != nil {
		return err
	}
	refusalReason, err := s.fulfillPayment(tx, payment)
	if err != nil {
		return err
	}
	if refusalReason != "" {
		return s.refusePayment(tx, payment, refusalReason)
	}
	err = s.Wallet.CreditPayment(tx, wallet.Credit{
		EventID: payment.EventID, PaymentID: payment.ID, Source: wallet.Source(payment.Kind), Label: payment.PayerName,
		GrossKobo: payment.AmountKobo, PlatformFeeKobo: payment.PlatformFeeKobo,
		ProviderFeeKobo: payment.ProviderFeeKobo, IsFeeEstimated: charge.FeeKobo == nil,
	})
	if err != nil {
		return err
	}
	if !s.Kinds[payment.Kind].CanBeOverpaid {
		return nil
	}
	return s.adjustPurchase(tx, payment)
}

// isMatchingCharge also compares the domain, because a charge in test mode moved no money.
func (s *Service) isMatchingCharge(charge paystack.Transaction, payment Payment) bool {
	return charge.WasPaid() && charge.AmountKobo == payment.AmountKobo &&
		charge.Currency == paystack.Currency && charge.Domain == s.Paystack.GetDomain()
}

// recordMismatch leaves the payment pending, because the payer may have been charged.
func (s *Service) recordMismatch(db *gorm.DB, charge paystack.Transaction) error {
	mismatch := fmt.Sprintf("Paystack reports status %q, amount %d, currency %q and domain %q",
		charge.Status, charge.AmountKobo, charge.Currency, charge.Domain)
	s.Logger.Error("charge does not match its payment", "reference", charge.Reference, "mismatch", mismatch)
	return selectUnconfirmed(db, charge.Reference).
		Updates(map[string]any{"mismatch": mismatch, "status": api.PaymentStatusPending, "return_reason": "", "completed_at": nil}).Error
}

func selectUnconfirmed(db *gorm.DB, reference string) *gorm.DB {
	return db.Model(&Payment{}).Where("provider_ref = ? AND status <> 'succeeded'", reference)
}

func (s *Service) markSucceeded(tx *gorm.DB, payment *Payment, charge paystack.Transaction) error {
	payment.Status, payment.CompletedAt = api.PaymentStatusSucceeded, new(s.Clock.Now())
	payment.ProviderID, payment.ProviderStatus = charge.ID, charge.Status
	payment.ProviderFeeKobo = optional.GetOr(charge.FeeKobo, payment.estimateProviderFee())
	if !s.Kinds[payment.Kind].HasNoPlatformFee {
		payment.PlatformFeeKobo = money.ComputePlatformFee(payment.AmountKobo)
	}
	payment.DeclineReason, payment.ReturnReason, payment.Mismatch, payment.VerifyDueAt = "", "", "", nil
	return tx.Select(
		"status", "completed_at", "provider_id", "provider_status", "provider_fee_kobo", "platform_fee_kobo",
		"decline_reason", "return_reason", "mismatch", "verify_due_at",
	).Updates(payment).Error
}

func (p Payment) estimateProviderFee() int64 {
	if p.IsAccountTransfer {
		return money.EstimateAccountTransferFee(p.AmountKobo)
	}
	return money.EstimateProviderFee(p.AmountKobo)
}

// fulfillPayment delivers the purchase, or returns the reason why it cannot.
func (s *Service) fulfillPayment(tx *gorm.DB, payment Payment) (api.RefusalReason, error) {
	fulfiller := s.Kinds[payment.Kind].Fulfiller
	reason, err := s.findEventRefusalReason(tx, payment)
	if err != nil {
		return "", err
	}
	if reason != "" {
		return reason, fulfiller.ReleasePayment(tx, payment)
	}
	switch err := fulfiller.FulfillPayment(tx, payment); {
	case errors.Is(err, ErrDiscountUsedUp):
		return api.RefusalReasonDiscountUsedUp, nil
	case errors.Is(err, ErrSoldOut):
		return api.RefusalReasonSoldOut, nil
	case errors.Is(err, ErrNotOwed):
		return api.RefusalReasonNotOwed, nil
	case errors.Is(err, ErrNotApproved):
		return api.RefusalReasonNotApproved, fulfiller.ReleasePayment(tx, payment)
	default:
		return "", err
	}
}

// findEventRefusalReason returns why the payment's event cannot take it, or "" when it can.
func (s *Service) findEventRefusalReason(tx *gorm.DB, payment Payment) (api.RefusalReason, error) {
	kind := s.Kinds[payment.Kind]
	query := tx.Table("events").Select("*, "+events.IsHostDeletedSQL+" AS is_host_deleted").Where("id = ?", payment.EventID)
	// A concurrent cancellation must wait for this payment in order to refund it.
	if kind.IsRefundedOnCancellation() {
		query = query.Clauses(clause.Locking{Strength: clause.LockingStrengthShare})
	}
	var row struct {
		events.Event
		IsHostDeleted bool
	}
	if err := query.Scan(&row).Error; err != nil {
		return "", err
	}
	switch restriction := kind.findRestriction(row.AdvanceStatus(s.Clock.Now())); {
	case restriction != nil && restriction.Code == api.RestrictionCodeEventCancelled:
		return api.RefusalReasonEventCancelled, nil
	case restriction != nil:
		return api.RefusalReasonEventEnded, nil
	case row.IsHostDeleted:
		return api.RefusalReasonHostDeleted, nil
	default:
		return "", nil
	}
}

// refusePayment refunds a payment that never entered the wallet, so the refund needs no funds.
func (s *Service) refusePayment(tx *gorm.DB, payment Payment, reason api.RefusalReason) error {
	payment.RefusalReason = reason
	if err := tx.Select("refusal_reason").Updates(&payment).Error; err != nil {
		return err
	}
	refund := s.newRefund(payment, payment.AmountKobo)
	if err := tx.Create(&refund).Error; err != nil {
		return err
	}
	if err := s.queueRefund(tx, &refund); err != nil {
		return err
	}
	return s.notifyPayerOfRefund(tx, payment, refund)
}
