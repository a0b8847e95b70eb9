package tickets

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/sales/stock"
)

// Tier is a kind of ticket with a price, a stock and an optional sales window.
type Tier struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	Name        string
	Description string
	PriceKobo   int64
	stock.Counts
	SalesStart *time.Time
	SalesEnd   *time.Time
	// IsHidden shows and sells the tier only with a discount code that names it.
	IsHidden   bool
	ArchivedAt *time.Time
	CreatedAt  time.Time
	// Sequence is the order of creation.
	Sequence int64 `gorm:"->"`
	// RevenueKobo is set only by selectTiersWithRevenue, so buyers never receive it.
	RevenueKobo *int64 `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (Tier) TableName() string { return "ticket_tiers" }

func selectTiers(db *gorm.DB) *gorm.DB {
	return stock.SelectWithCounts(db, "ticket_tiers")
}

func (t Tier) computeStatus(event events.Event, now time.Time) api.TicketTierStatus {
	restriction := event.FindRestriction(api.EventActionSellTickets)
	switch {
	case t.ArchivedAt != nil:
		return api.TicketTierStatusArchived
	case t.Sold == t.Quantity:
		return api.TicketTierStatusSoldOut
	case restriction != nil && !restriction.IsTemporary, t.SalesEnd != nil && !now.Before(*t.SalesEnd), t.areSubEventsOver(event, now):
		return api.TicketTierStatusEnded
	case restriction != nil, t.SalesStart != nil && now.Before(*t.SalesStart):
		return api.TicketTierStatusScheduled
	case t.CountAvailable() == 0:
		return api.TicketTierStatusReserved
	default:
		return api.TicketTierStatusOnSale
	}
}

func (s *Service) toTierResponse(tier Tier, event events.Event) api.TicketTier {
	response := api.TicketTier{
		ID: tier.ID, EventID: tier.EventID, Name: tier.Name, Description: tier.Description, PriceKobo: tier.PriceKobo, IsHidden: &tier.IsHidden,
		Quantity: tier.Quantity, Sold: tier.Sold, Reserved: tier.Reserved, SalesStart: tier.SalesStart, SalesEnd: tier.SalesEnd,
		Status: tier.computeStatus(event, s.Clock.Now()), RevenueKobo: tier.RevenueKobo, SubEvents: tier.listSubEvents(event),
	}
	if response.Status == api.TicketTierStatusOnSale || response.Status == api.TicketTierStatusReserved {
		response.MaxOrderQuantity = tier.ComputeMaxOrderQuantity()
	}
	return response
}
