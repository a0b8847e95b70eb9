package orders

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/sales/stock"
)

// These limits count the reserved units of one stock, so paying returns them.
const (
	addressHoldPercent  = 30
	minAddressHoldCount = 20
	// contactHoldCount is what a verified contact holds apart from its address. A single order may be larger.
	contactHoldCount = 10
)

// ErrAddressLimit refuses an unverified buyer whose address holds its share of a stock.
var ErrAddressLimit = &apperror.Error{
	Kind: apperror.KindRateLimited, Code: "address_limit",
	Message: fmt.Sprintf("Unpaid orders from one network can hold %d%% of these. Confirm your phone number or email address to continue.", addressHoldPercent),
}

var errContactLimit = &apperror.Error{
	Kind: apperror.KindRateLimited, Code: "hold_limit",
	Message: fmt.Sprintf("Your unpaid orders can hold %d of these. Pay for your earlier order, or try again in %.0f minutes.",
		contactHoldCount, stock.ReservationDuration.Minutes()),
}

// identifyHolder returns the keyed hash of the buyer's verified contact, or else of their address.
func (s *Service) identifyHolder(tx *gorm.DB) string {
	if contactHash, isVerified := s.Auth.FindContactHash(tx.Statement.Context); isVerified {
		return contactHash
	}
	return httpserver.GetClientAddress(tx.Statement.Context)
}

// checkHoldLimits refuses a stored reservation that passes its holder's limit. countsByID includes its units.
// tx has locked those stocks, so no concurrent order is missing from the sums.
func checkHoldLimits(tx *gorm.DB, reservation stockReservation, countsByID map[uuid.UUID]stock.Counts) error {
	contactLimits, addressLimits := stock.Units{}, stock.Units{}
	for stockID, unitCount := range reservation.Units {
		contactLimits[stockID] = max(contactHoldCount, unitCount)
		addressLimits[stockID] = max(countsByID[stockID].Quantity*addressHoldPercent/100, minAddressHoldCount)
	}

	limitError, clientAddress := ErrAddressLimit, httpserver.GetClientAddress(tx.Statement.Context)
	if isVerified := reservation.Holder != clientAddress; isVerified {
		isAllowed, err := isHolderWithinLimits(tx, reservation.Holder, contactLimits, countsByID)
		if err != nil {
			return err
		}
		if isAllowed {
			return nil
		}
		// A verified buyer still has what any visitor has: the share of their address.
		limitError = errContactLimit
		if err := tx.Model(&stockReservation{}).Where("payment_id = ?", reservation.PaymentID).Update("holder", clientAddress).Error; err != nil {
			return fmt.Errorf("move a reservation to its address: %w", err)
		}
	}

	isAllowed, err := isHolderWithinLimits(tx, clientAddress, addressLimits, countsByID)
	if err != nil {
		return err
	}
	if !isAllowed {
		return limitError
	}
	return nil
}

func isHolderWithinLimits(tx *gorm.DB, holder string, limits stock.Units, countsByID map[uuid.UUID]stock.Counts) (bool, error) {
	for stockID, maxUnitCount := range limits {
		// While all holders together are within the limit, the stock stays locked for no further statement.
		if countsByID[stockID].Reserved <= maxUnitCount {
			continue
		}
		var heldCount int
		err := tx.Raw("SELECT sum((units ->> ?::text)::int) FROM stock_reservations WHERE holder = ?", stockID.String(), holder).Scan(&heldCount).Error
		if err != nil {
			return false, fmt.Errorf("sum the reservations of stock %s: %w", stockID, err)
		}
		if heldCount > maxUnitCount {
			return false, nil
		}
	}
	return true, nil
}
