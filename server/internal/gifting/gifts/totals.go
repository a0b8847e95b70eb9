package gifts

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Total is the number and the gross amount of some gifts.
type Total struct {
	Count int
	Kobo  int64
}

// Totals sums the gifts of an event that count, by kind.
type Totals struct {
	Sprays        Total `gorm:"embedded;embeddedPrefix:spray_"`
	Contributions Total `gorm:"embedded;embeddedPrefix:contribution_"`
	Purchases     Total `gorm:"embedded;embeddedPrefix:purchase_"`
}

// SumRegistry returns the total of the contributions and registry purchases.
func (t Totals) SumRegistry() Total { return t.Contributions.add(t.Purchases) }

// SumAll returns the total that the board shows.
func (t Totals) SumAll() Total { return t.Sprays.add(t.SumRegistry()) }

func (t Total) add(other Total) Total {
	return Total{Count: t.Count + other.Count, Kobo: t.Kobo + other.Kobo}
}

// isCountedSQL holds for a gift that is paid and not refunded. It is a literal so that the partial indexes apply.
const isCountedSQL = "gifts.status = 'succeeded'"

// SelectCounted selects the gifts of eventID that count.
func SelectCounted(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("gifts").Where("gifts.event_id = ?", eventID).Where(isCountedSQL)
}

// SelectCountedTotals selects the running totals of the gifts of SelectCounted. A group can have several rows, or sum to zero.
func SelectCountedTotals(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("gift_totals").Where("event_id = ? AND status = 'succeeded'", eventID)
}

// SelectTotals selects the Totals of eventID.
func SelectTotals(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return SelectCountedTotals(db, eventID).Select(`
		coalesce(sum(gift_count) FILTER (WHERE kind = 'spray'), 0) AS spray_count,
		coalesce(sum(amount_kobo) FILTER (WHERE kind = 'spray'), 0) AS spray_kobo,
		coalesce(sum(gift_count) FILTER (WHERE kind = 'contribution'), 0) AS contribution_count,
		coalesce(sum(amount_kobo) FILTER (WHERE kind = 'contribution'), 0) AS contribution_kobo,
		coalesce(sum(gift_count) FILTER (WHERE kind = 'registry'), 0) AS purchase_count,
		coalesce(sum(amount_kobo) FILTER (WHERE kind = 'registry'), 0) AS purchase_kobo`)
}

// GetTotals sums the gifts of eventID. db may be a transaction.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (Totals, error) {
	var totals Totals
	if err := SelectTotals(db, eventID).Find(&totals).Error; err != nil {
		return Totals{}, fmt.Errorf("sum gifts of event %s: %w", eventID, err)
	}
	return totals, nil
}

const fundKoboSQL = "SELECT coalesce(sum(amount_kobo), 0) FROM gift_totals WHERE gift_totals.event_id = funds.event_id AND fund_id = funds.id"

// RaisedKoboSQL is an expression on a row of funds: the sum of its contributions.
const RaisedKoboSQL = "(" + fundKoboSQL + " AND status = 'succeeded')"

// DirectKoboSQL is an expression on a row of funds: the sum of its recorded gifts.
const DirectKoboSQL = "(" + fundKoboSQL + " AND status = 'recorded')"
