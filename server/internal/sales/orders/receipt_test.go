package orders

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
)

func TestReceiptListsTheDiscountApartFromTheLines(t *testing.T) {
	t.Parallel()
	order := Order{Lines: []Line{
		{Name: "Cord lace", VariantName: "Indigo", UnitPriceKobo: 5_000_00, Quantity: 2, DiscountKobo: 1_000_00, RefundedCount: 1},
		{Name: "Gele", UnitPriceKobo: 3_000_00, Quantity: 1},
	}}

	expected := api.ReceiptOrder{DiscountKobo: 1_000_00, TotalKobo: 12_000_00, Lines: []api.ReceiptLine{
		{Name: "Cord lace (Indigo)", Quantity: 2, UnitPriceKobo: 5_000_00, AmountKobo: 10_000_00},
		{Name: "Gele", Quantity: 1, UnitPriceKobo: 3_000_00, AmountKobo: 3_000_00},
	}}
	assert.Equal(t, expected, order.toReceipt())
}
