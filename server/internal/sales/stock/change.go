package stock

import (
	"bytes"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
)

// ReservationDuration outlasts a bank transfer, which can take 30 minutes.
const ReservationDuration = 35 * time.Minute

// Units is a number of units by stock id.
type Units map[uuid.UUID]int

// Change moves units into and out of the reserved and sold counts.
type Change struct {
	Reserve, Release Units
	Sell, Restock    Units
}

// CompareIDs is the order in which a transaction locks several stocks.
func CompareIDs(a, b uuid.UUID) int {
	return bytes.Compare(a[:], b[:])
}

func (c Change) listStockIDs() []uuid.UUID {
	merged := Units{}
	for _, units := range []Units{c.Reserve, c.Release, c.Sell, c.Restock} {
		maps.Copy(merged, units)
	}
	return slices.SortedFunc(maps.Keys(merged), CompareIDs)
}

// ApplyChange updates each stock of change, or refuses with the code "sold_out", after which the caller rolls back.
// Every buyer contends for these rows, so a transaction calls it last.
func ApplyChange(tx *gorm.DB, change Change) error {
	_, err := ApplyChangeWithCounts(tx, change)
	return err
}

// ApplyChangeWithCounts is ApplyChange, and returns the resulting counts by stock id.
func ApplyChangeWithCounts(tx *gorm.DB, change Change) (countsByID map[uuid.UUID]Counts, err error) {
	countsByID = map[uuid.UUID]Counts{}
	for _, stockID := range change.listStockIDs() {
		if countsByID[stockID], err = change.applyTo(tx, stockID); err != nil {
			return nil, err
		}
	}
	return countsByID, nil
}

// applyTo is one conditional UPDATE, so concurrent buyers cannot exceed the quantity.
func (c Change) applyTo(tx *gorm.DB, stockID uuid.UUID) (Counts, error) {
	soldDelta, reservedDelta := c.Sell[stockID]-c.Restock[stockID], c.Reserve[stockID]-c.Release[stockID]
	neededCount := soldDelta + reservedDelta
	var updated Counts
	update := tx.Raw(`
		UPDATE stocks SET sold = sold + ?, reserved = reserved + ? WHERE id = ? AND sold + reserved + ? <= quantity
		RETURNING quantity, sold, reserved`, soldDelta, reservedDelta, stockID, neededCount).Scan(&updated)
	if update.Error != nil {
		return Counts{}, fmt.Errorf("change counts of stock %s: %w", stockID, update.Error)
	}
	if update.RowsAffected == 1 {
		return updated, nil
	}

	counts, err := getCounts(tx, stockID)
	if err != nil {
		return Counts{}, err
	}
	// Units released since the UPDATE must not make the message offer the quantity that was refused.
	missingCount := max(neededCount-counts.CountAvailable(), 1)
	return Counts{}, NewSoldOutError(stockID, counts, c.Sell[stockID]+c.Reserve[stockID]-missingCount)
}

// NewSoldOutError refuses an order for more than availableCount units of a stock. It wraps payments.ErrSoldOut.
func NewSoldOutError(stockID uuid.UUID, counts Counts, availableCount int) error {
	appError := apperror.Conflict("sold_out", "Sold out")
	if availableCount > 0 {
		appError.Message = fmt.Sprintf("Only %d left. Choose a smaller quantity.", availableCount)
	} else if counts.Sold < counts.Quantity {
		appError.Message = fmt.Sprintf(
			"The last ones are in other checkouts. Any that aren’t paid for come back within %.0f minutes.", ReservationDuration.Minutes())
	}
	appError.Cause = soldOutError{stockID: stockID}
	return appError
}

// FindSoldOutID returns the stock that lacked units, if err is from NewSoldOutError.
func FindSoldOutID(err error) (stockID uuid.UUID, isFound bool) {
	cause, isFound := errors.AsType[soldOutError](err)
	return cause.stockID, isFound
}

type soldOutError struct{ stockID uuid.UUID }

func (e soldOutError) Error() string { return "stock " + e.stockID.String() + " has too few units" }

func (soldOutError) Unwrap() error { return payments.ErrSoldOut }
