package orders

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/text"
)

// DescribeForReceipt is the DescribeOrder of a payments.Kind. It lists the lines as they were at checkout, whatever was refunded since.
func DescribeForReceipt(db *gorm.DB, paymentID uuid.UUID) (payments.ReceiptDetails, error) {
	order, err := GetOrderByPayment(db, paymentID)
	if err != nil {
		return payments.ReceiptDetails{}, err
	}
	return payments.ReceiptDetails{Purpose: buildPurchase(paymentID, order.Lines).FormatPurpose(), Order: new(order.toReceipt())}, nil
}

func (o Order) toReceipt() api.ReceiptOrder {
	receipt := api.ReceiptOrder{CompanyName: text.ToOptional(o.CompanyName)}
	for _, line := range o.Lines {
		receipt.Lines = append(receipt.Lines, api.ReceiptLine{
			Name: line.FormatName(), Quantity: line.Quantity, UnitPriceKobo: line.UnitPriceKobo, AmountKobo: line.UnitPriceKobo * int64(line.Quantity),
		})
		receipt.DiscountKobo += line.DiscountKobo
		receipt.TotalKobo += line.ComputeTotalKobo()
	}
	return receipt
}
