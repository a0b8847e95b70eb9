package tickets

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/sales/orders"
)

// searchTickets returns a page of a tier's tickets whose holder or buyer matches search.
// It merges a page of each, because an OR across two tables can use the index of neither.
func searchTickets(db *gorm.DB, tier Tier, search string, request database.PageRequest) (database.Page[TicketDetails], error) {
	selectPositions := func() *gorm.DB {
		return db.Table("tickets").Select("tickets.id, tickets.created_at").Where("tickets.tier_id = ?", tier.ID)
	}
	byHolder, err := database.FindPage(selectPositions().Joins(joinHolderSQL).Scopes(guests.FilterBySearch(tier.EventID, search)), newestFirst, request)
	if err != nil {
		return byHolder, err
	}
	// The first condition is that of the index orders_ticket_search.
	buyerQuery := selectPositions().Joins(joinOrderSQL).Where("orders.kind = 'ticket' AND orders.placed_at IS NOT NULL")
	byBuyer, err := database.FindPage(buyerQuery.Where(orders.BuildBuyerCondition(tier.EventID, search)), newestFirst, request)
	if err != nil {
		return byBuyer, err
	}
	ticketIDs := database.MapRows(slices.Concat(byHolder.Rows, byBuyer.Rows), func(ticket TicketDetails) uuid.UUID { return ticket.ID })
	page, err := database.FindPage(selectTicketDetails(db).Where("tickets.id = ANY(?::uuid[])", database.FormatUUIDArray(ticketIDs)), newestFirst, request)
	// A merged page without a cursor holds all rows of both pages, so it ends where a full one of them does.
	page.NextCursor = cmp.Or(page.NextCursor, byHolder.NextCursor, byBuyer.NextCursor)
	return page, err
}
