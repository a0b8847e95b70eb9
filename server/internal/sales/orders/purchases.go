package orders

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// FindPurchases is the payments.PurchaseFinder of orders.
func FindPurchases(db *gorm.DB, paymentIDs []uuid.UUID) ([]payments.Purchase, error) {
	var rows []struct {
		Line
		PaymentID uuid.UUID
	}
	err := db.Table("order_payments").Joins("JOIN order_lines USING (order_id)").Select("payment_id, name, variant_name, quantity").
		Where("payment_id = "+database.AnyOfBatchSQL, database.FormatUUIDArray(paymentIDs)).Order("line_index").Find(&rows).Error
	linesByPaymentID := map[uuid.UUID][]Line{}
	for _, row := range rows {
		linesByPaymentID[row.PaymentID] = append(linesByPaymentID[row.PaymentID], row.Line)
	}
	var purchases []payments.Purchase
	for paymentID, lines := range linesByPaymentID {
		purchases = append(purchases, buildPurchase(paymentID, lines))
	}
	return purchases, err
}

func buildPurchase(paymentID uuid.UUID, lines []Line) payments.Purchase {
	if len(lines) > 1 {
		return payments.Purchase{PaymentID: paymentID, Title: DescribeLines(lines)}
	}
	return payments.Purchase{PaymentID: paymentID, Title: lines[0].FormatName(), Quantity: lines[0].Quantity}
}
