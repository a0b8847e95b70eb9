package orders

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// buyerTrigramsSQL is the expression of the indexes orders_numbered_search and orders_ticket_search.
const buyerTrigramsSQL = "list_event_trigrams(orders.event_id, orders.search_name || ' ' || coalesce(orders.buyer_phone, ''))"

// BuildBuyerCondition holds for an order of eventID whose buyer's phone matches search, or whose buyer's name contains every word of it.
func BuildBuyerCondition(eventID uuid.UUID, search string) clause.Expr {
	search = text.FoldForSearch(search)
	condition := guests.BuildIndexCondition(buyerTrigramsSQL, eventID, search)
	if guests.IsPhoneSearch(search) {
		return gorm.Expr("? AND (?)", condition, guests.BuildPhoneCondition("orders.buyer_phone", search))
	}
	for word := range strings.FieldsSeq(search) {
		condition = gorm.Expr("? AND orders.search_name LIKE ?", condition, "%"+database.EscapeLike(word)+"%")
	}
	return condition
}
