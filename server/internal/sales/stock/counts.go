package stock

import (
	"fmt"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// MaxOrderQuantity is the most tickets or registry units that one order can have.
const MaxOrderQuantity = 10

// Counts is a stock as SelectWithCounts reads it. A check constraint keeps Sold + Reserved within Quantity.
type Counts struct {
	Quantity int `gorm:"->"`
	Sold     int `gorm:"->"`
	Reserved int `gorm:"->"`
}

// CountAvailable returns the units that are neither sold nor reserved.
func (c Counts) CountAvailable() int {
	return c.Quantity - c.Sold - c.Reserved
}

// ComputeMaxOrderQuantity returns the largest quantity to offer a buyer. It includes reserved
// units, because they may belong to that buyer's own abandoned checkout.
func (c Counts) ComputeMaxOrderQuantity() int {
	return min(c.Quantity-c.Sold, MaxOrderQuantity)
}

// checkQuantity refuses a Quantity below the units that are sold or reserved.
func (c Counts) checkQuantity() error {
	if c.CountAvailable() >= 0 {
		return nil
	}
	appError := apperror.Conflict("quantity_too_low",
		"The quantity can’t be lower than the "+text.FormatCount(c.Sold+c.Reserved)+" already sold or in checkout.")
	appError.Fields = map[string]string{"quantity": appError.Message}
	return appError
}

// CheckOrderQuantity refuses a quantity that one order cannot have.
func CheckOrderQuantity(quantity int) error {
	if quantity < 1 || quantity > MaxOrderQuantity {
		return apperror.InvalidField("quantity", fmt.Sprintf("Choose a quantity from 1 to %d.", MaxOrderQuantity))
	}
	return nil
}
