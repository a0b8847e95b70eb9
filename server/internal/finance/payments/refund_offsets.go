package payments

import "gorm.io/gorm"

// reduceAwaitingRefunds takes paidKobo, which the payer has received in another way, off the payment's
// refunds that await funds, oldest first. One that reaches zero is deleted: it was never booked or sent.
func reduceAwaitingRefunds(tx *gorm.DB, payment Payment, paidKobo int64) error {
	refunds, err := listRefunds(tx.Where("status = 'awaiting_funds'"), payment.ID)
	if err != nil {
		return err
	}
	for _, refund := range refunds {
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

// offsetLostDisputes reduces the refunds that await funds until the payer gets back no more than they paid.
func offsetLostDisputes(tx *gorm.DB, payment Payment) error {
	var claimedKobo int64
	err := tx.Raw(`
		SELECT (SELECT coalesce(sum(amount_kobo), 0) FROM refunds WHERE payment_id = ? AND status <> 'failed')
		     + (SELECT coalesce(sum(amount_kobo), 0) FROM disputes WHERE payment_id = ? AND status = 'lost')`,
		payment.ID, payment.ID).Scan(&claimedKobo).Error
	if err != nil {
		return err
	}
	if claimedKobo <= payment.AmountKobo {
		return nil
	}
	return reduceAwaitingRefunds(tx, payment, claimedKobo-payment.AmountKobo)
}
