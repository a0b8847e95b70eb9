package gifts

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// IsReceivedSQL holds for a gift that is paid and not refunded, or recorded and not voided.
const IsReceivedSQL = "gifts.status IN ('succeeded', 'recorded')"

// SelectReceived is SelectCounted with the recorded gifts that are not voided.
func SelectReceived(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("gifts").Where("gifts.event_id = ?", eventID).Where(IsReceivedSQL)
}

// Subtotal sums the received gifts that have one purpose and one method.
type Subtotal struct {
	Kind api.GiftKind
	// FundID is nil unless Kind is contribution.
	FundID     *uuid.UUID
	Method     api.GiftMethod
	IsRecorded bool
	Total
	// ItemCount is the sum of the recorded items' quantities.
	ItemCount int
}

// Breakdown holds the subtotals of an event, in no order. Its filters can be chained.
type Breakdown []Subtotal

// GetBreakdown sums the received gifts of eventID by purpose and method. db may be a transaction.
func GetBreakdown(db *gorm.DB, eventID uuid.UUID) (Breakdown, error) {
	var breakdown Breakdown
	err := db.Table("gift_totals").Where("event_id = ?", eventID).
		Select("kind, fund_id, method, status = 'recorded' AS is_recorded, sum(gift_count) AS count, sum(amount_kobo) AS kobo, sum(item_count) AS item_count").
		Group("kind, fund_id, method, status").Having("sum(gift_count) > 0").Scan(&breakdown).Error
	if err != nil {
		return nil, fmt.Errorf("sum gifts of event %s by purpose and method: %w", eventID, err)
	}
	return breakdown, nil
}

// GetRecordedBreakdown is GetBreakdown followed by FilterRecorded.
func GetRecordedBreakdown(db *gorm.DB, eventID uuid.UUID) (Breakdown, error) {
	breakdown, err := GetBreakdown(db, eventID)
	return breakdown.FilterRecorded(), err
}

// FilterPaid keeps the gifts that were paid through Ariya.
func (b Breakdown) FilterPaid() Breakdown {
	return b.filterSubtotals(func(subtotal Subtotal) bool { return !subtotal.IsRecorded })
}

// FilterRecorded keeps the gifts that were given directly.
func (b Breakdown) FilterRecorded() Breakdown {
	return b.filterSubtotals(func(subtotal Subtotal) bool { return subtotal.IsRecorded })
}

// FilterByKind keeps the gifts of kind.
func (b Breakdown) FilterByKind(kind api.GiftKind) Breakdown {
	return b.filterSubtotals(func(subtotal Subtotal) bool { return subtotal.Kind == kind })
}

// FilterByFund keeps the contributions to fundID.
func (b Breakdown) FilterByFund(fundID uuid.UUID) Breakdown {
	return b.filterSubtotals(func(subtotal Subtotal) bool { return subtotal.FundID != nil && *subtotal.FundID == fundID })
}

// FilterByMethod keeps the gifts of method.
func (b Breakdown) FilterByMethod(method api.GiftMethod) Breakdown {
	return b.filterSubtotals(func(subtotal Subtotal) bool { return subtotal.Method == method })
}

func (b Breakdown) filterSubtotals(isIncluded func(Subtotal) bool) Breakdown {
	return slices.DeleteFunc(slices.Clone(b), func(subtotal Subtotal) bool { return !isIncluded(subtotal) })
}

// Sum adds the subtotals. An item is one gift of no kobo.
func (b Breakdown) Sum() (total Total) {
	for _, subtotal := range b {
		total = total.add(subtotal.Total)
	}
	return total
}

// CountItems adds the quantities of the recorded items.
func (b Breakdown) CountItems() (itemCount int) {
	for _, subtotal := range b {
		itemCount += subtotal.ItemCount
	}
	return itemCount
}
