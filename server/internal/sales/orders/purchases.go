package orders

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// isBalanceSQL tests whether an earlier payment of the same order was received.
const isBalanceSQL = `EXISTS (
	SELECT FROM order_payments AS earlier
	WHERE earlier.order_id = order_payments.order_id AND earlier.sequence < order_payments.sequence AND earlier.received_at IS NOT NULL)`

// FindPurchases is the payments.PurchaseFinder of orders.
func FindPurchases(db *gorm.DB, paymentIDs []uuid.UUID) ([]payments.Purchase, error) {
	var rows []struct {
		Line
		PaymentID uuid.UUID
		IsBalance bool
	}
	err := db.Table("order_payments").Joins("JOIN order_lines USING (order_id)").Select("payment_id, name, variant_name, quantity, "+isBalanceSQL+" AS is_balance").
		Where("payment_id = "+database.AnyOfBatchSQL, database.FormatUUIDArray(paymentIDs)).Order("line_index").Find(&rows).Error
	linesByPaymentID, isBalanceByPaymentID := map[uuid.UUID][]Line{}, map[uuid.UUID]bool{}
	for _, row := range rows {
		linesByPaymentID[row.PaymentID] = append(linesByPaymentID[row.PaymentID], row.Line)
		isBalanceByPaymentID[row.PaymentID] = row.IsBalance
	}
	var purchases []payments.Purchase
	for paymentID, lines := range linesByPaymentID {
		purchase := buildPurchase(paymentID, lines)
		// A balance has no quantity, so that a statement counts each unit once.
		if isBalanceByPaymentID[paymentID] {
			purchase.Title, purchase.Quantity = "Balance of "+DescribeLines(lines), 0
		}
		purchases = append(purchases, purchase)
	}
	return purchases, err
}

func buildPurchase(paymentID uuid.UUID, lines []Line) payments.Purchase {
	if len(lines) > 1 {
		return payments.Purchase{PaymentID: paymentID, Title: DescribeLines(lines)}
	}
	return payments.Purchase{PaymentID: paymentID, Title: lines[0].FormatName(), Quantity: lines[0].Quantity}
}
