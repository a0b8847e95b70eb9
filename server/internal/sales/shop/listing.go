package shop

import (
	"context"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
)

var newestOrderFirst = database.KeysetOrder[Order, int]{
	KeyColumn:    "orders.number",
	IDColumn:     "orders.id",
	IsDescending: true,
	GetPosition:  func(order Order) (int, uuid.UUID) { return *order.Number, order.ID },
}

// ListOrders returns a page of an event's placed orders.
func (s *Service) ListOrders(ctx context.Context, eventID uuid.UUID, params api.ListShopOrdersParams) (api.ShopOrderPage, error) {
	db := s.DB.WithContext(ctx)
	query := filterBySearch(SelectPlacedOrders(db, eventID), eventID, text.FromOptional(params.Search))
	if params.Filter != nil {
		query = query.Where("orders.status = ?", *params.Filter)
	}
	page, err := database.FindPage(query, newestOrderFirst, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.ShopOrderPage{}, err
	}
	products, err := ListAllProducts(db, eventID)
	return api.ShopOrderPage{Items: s.toOrderResponses(page.Rows, products), NextCursor: page.NextCursor}, err
}

// filterBySearch keeps the orders whose number or phone matches search, or whose buyer's name contains every word of it.
func filterBySearch(query *gorm.DB, eventID uuid.UUID, search string) *gorm.DB {
	search = strings.TrimPrefix(text.FoldForSearch(text.CleanLine(search)), "#")
	buyerCondition := orders.BuildBuyerCondition(eventID, search)
	if number, err := strconv.ParseInt(search, 10, 32); err == nil {
		return query.Where("orders.number = ? OR ?", number, buyerCondition)
	}
	return query.Where(buyerCondition)
}
