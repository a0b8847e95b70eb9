package stock

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
)

// These limits count the reserved units of one product, so paying returns them.
const (
	addressHoldPercent  = 30
	minAddressHoldCount = 20
	// contactHoldCount is what a verified contact can hold apart from its address.
	contactHoldCount = MaxOrderQuantity
)

// ErrAddressLimit refuses an unverified buyer whose address holds its share of a stock.
var ErrAddressLimit = &apperror.Error{
	Kind: apperror.KindRateLimited, Code: "address_limit",
	Message: fmt.Sprintf("Unpaid orders from one network can hold %d%% of these. Confirm your phone number or email address to continue.", addressHoldPercent),
}

var errContactLimit = &apperror.Error{
	Kind: apperror.KindRateLimited, Code: "hold_limit",
	Message: fmt.Sprintf("Your unpaid orders can hold %d of these. Pay for your earlier order, or try again in %.0f minutes.",
		contactHoldCount, ReservationDuration.Minutes()),
}

// identifyHolder returns the keyed hash of the buyer's verified contact, or else of their address.
func (i Inventory) identifyHolder(tx *gorm.DB) (holder string, isVerified bool) {
	if contactHash, isVerified := i.Auth.FindContactHash(tx.Statement.Context); isVerified {
		return contactHash, true
	}
	return httpserver.GetClientAddress(tx.Statement.Context), false
}

// checkHoldLimits refuses the reservation of order when it passes its holder's limit. counts include that
// reservation, and tx has locked the product's row, so no concurrent order is missing from the sums.
func (i Inventory) checkHoldLimits(tx *gorm.DB, order Order, counts Counts) error {
	limitError, clientAddress := ErrAddressLimit, httpserver.GetClientAddress(tx.Statement.Context)
	if holder, isVerified := i.identifyHolder(tx); isVerified {
		isWithinLimit, err := isHoldWithinLimit(tx, order, counts, holder, contactHoldCount)
		if err != nil {
			return err
		}
		if isWithinLimit {
			return nil
		}
		// A verified buyer still has what any visitor has: the share of their address.
		limitError = errContactLimit
		err = tx.Model(&stockReservation{}).
			Where("payment_id = ? AND product_id = ?", order.PaymentID, order.ProductID).Update("holder", clientAddress).Error
		if err != nil {
			return fmt.Errorf("move a reservation of product %s to its address: %w", order.ProductID, err)
		}
	}

	isWithinLimit, err := isHoldWithinLimit(tx, order, counts, clientAddress, max(counts.Quantity*addressHoldPercent/100, minAddressHoldCount))
	if err != nil {
		return err
	}
	if !isWithinLimit {
		return limitError
	}
	return nil
}

func isHoldWithinLimit(tx *gorm.DB, order Order, counts Counts, holder string, maxUnitCount int) (bool, error) {
	if counts.Reserved <= maxUnitCount {
		return true, nil
	}
	var heldCount int
	err := tx.Model(&stockReservation{}).Select("sum(quantity)").Where("product_id = ? AND holder = ?", order.ProductID, holder).Scan(&heldCount).Error
	if err != nil {
		return false, fmt.Errorf("sum the reservations of product %s: %w", order.ProductID, err)
	}
	return heldCount <= maxUnitCount, nil
}
