package orders

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/erasure"
)

// ApplyContactChange moves a user's orders, so messages about them reach the buyer. It is an auth.ContactChangeHook.
func ApplyContactChange(tx *gorm.DB, change auth.ContactChange) error {
	column := "buyer_" + change.Column
	return tx.Table("orders").Where(column, change.Previous).Update(column, change.Current).Error
}

// SubjectOrderIDsSQL is an array of the orders of an erasure.Subject: those that they paid for, and the shop orders under their contact.
const SubjectOrderIDsSQL = `ARRAY(
	SELECT order_id FROM order_payments WHERE payment_id IN @payments
	UNION SELECT id FROM orders WHERE number IS NOT NULL AND (buyer_phone = @phone OR buyer_email = @email))`

// ErasePersonalData removes the buyers from the subject's orders and sales.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		`UPDATE order_payments SET void_reason = ''
		 WHERE void_reason <> '' AND order_id IN (SELECT id FROM orders WHERE event_id IN @hostedEvents)`,
		`UPDATE orders SET buyer_name = '', buyer_phone = NULL, buyer_email = NULL, company_name = ''
		 WHERE event_id IN @hostedEvents OR id = ANY (`+SubjectOrderIDsSQL+`)`,
	)
}
