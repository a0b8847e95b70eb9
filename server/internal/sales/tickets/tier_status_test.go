package tickets

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/sales/stock"
)

func TestTierStatusFollowsItsStockAndSalesPeriod(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.February, 13, 13, 0, 0, 0, time.UTC)
	unsold, reserved, sold := stock.Counts{Quantity: 1}, stock.Counts{Quantity: 1, Reserved: 1}, stock.Counts{Quantity: 1, Sold: 1}
	for expected, tier := range map[api.TicketTierStatus]Tier{
		api.TicketTierStatusScheduled: {Counts: unsold, SalesStart: new(now.Add(time.Second))},
		api.TicketTierStatusOnSale:    {Counts: unsold, SalesStart: &now},
		api.TicketTierStatusReserved:  {Counts: reserved},
		api.TicketTierStatusEnded:     {Counts: reserved, SalesEnd: &now},
		api.TicketTierStatusSoldOut:   {Counts: sold, SalesEnd: &now},
		api.TicketTierStatusArchived:  {Counts: sold, ArchivedAt: &now},
	} {
		assert.Equal(t, expected, tier.computeStatus(events.Event{Status: api.EventStatusPublished}, now))
	}
}
