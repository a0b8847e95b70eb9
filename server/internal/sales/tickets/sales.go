package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// Sales is the ticket sales of an event. Refunded tickets do not count.
type Sales struct {
	// Tiers includes archived tiers, oldest first.
	Tiers []Tier
	Sold  int
	// Capacity leaves out the unsold tickets of archived tiers.
	Capacity    int
	RevenueKobo int64
}

// GetSales returns an event's tiers with their revenue, and their sums.
func GetSales(db *gorm.DB, eventID uuid.UUID) (Sales, error) {
	var sales Sales
	err := selectTiersWithRevenue(db, eventID).Order("sequence").Find(&sales.Tiers).Error
	for _, tier := range sales.Tiers {
		sales.Sold += tier.Sold
		sales.RevenueKobo += *tier.RevenueKobo
		if tier.ArchivedAt == nil {
			sales.Capacity += tier.Quantity
		} else {
			sales.Capacity += tier.Sold
		}
	}
	return sales, err
}

var tierOrder = database.KeysetOrder[Tier, int64]{
	KeyColumn:   "sequence",
	IDColumn:    "id",
	GetPosition: func(tier Tier) (int64, uuid.UUID) { return tier.Sequence, tier.ID },
}

// ListTiers returns a page of an event's tiers without their revenue, which GetSales has.
func (s *Service) ListTiers(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[Tier], error) {
	return database.FindPage(selectTiers(s.DB.WithContext(ctx)).Where("event_id = ?", eventID), tierOrder, page)
}

func selectTiersWithRevenue(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return selectTiers(db).Where("event_id = ?", eventID).Select(`*, (
		SELECT coalesce(sum(price_kobo), 0) FROM tickets
		WHERE event_id = ticket_tiers.event_id AND tier_id = ticket_tiers.id AND status = 'valid'
	) AS revenue_kobo`)
}

// isTierListedSQL is a condition on a row of ticket_tiers: a buyer without a code sees it.
const isTierListedSQL = "archived_at IS NULL AND NOT is_hidden"

// HasTiers reports whether eventID has a tier that is neither archived nor hidden.
func HasTiers(db *gorm.DB, eventID uuid.UUID) (bool, error) {
	var tierCount int64
	err := db.Model(&Tier{}).Where("event_id = ?", eventID).Where(isTierListedSQL).Count(&tierCount).Error
	return tierCount > 0, err
}

// CountValidTickets returns how many tickets of eventID are neither refunded nor disputed.
func CountValidTickets(db *gorm.DB, eventID uuid.UUID) (int, error) {
	var ticketCount int64
	if err := db.Model(&Ticket{}).Where("event_id = ? AND status = 'valid'", eventID).Count(&ticketCount).Error; err != nil {
		return 0, fmt.Errorf("count valid tickets of event %s: %w", eventID, err)
	}
	return int(ticketCount), nil
}
