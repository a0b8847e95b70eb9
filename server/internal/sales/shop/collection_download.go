package shop

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
)

const downloadPageSize = 1000

// downloadedOrder is an order without its payments and its token, which a scanner must not receive.
type downloadedOrder struct {
	orders.Order
	GuestID     *uuid.UUID
	CodeVersion int
	Version     int64
}

// GetScannerOrders returns as much of the next page of changed orders as the caller's checkpoints need.
func (s *Service) GetScannerOrders(ctx context.Context, access events.Access, params api.GetScannerOrdersParams) (api.ScannerOrderList, error) {
	db := s.DB.WithContext(ctx)
	orderAccess, err := checkins.GetOrderAccess(db, access)
	if err != nil {
		return api.ScannerOrderList{}, err
	}
	if orderAccess == checkins.OrderAccessNone {
		// Version 0 makes the next download start over, in case the caller gains access.
		return api.ScannerOrderList{Orders: []api.ScannerOrder{}, ImageUrls: map[string]string{}, ServerTime: s.Clock.Now()}, nil
	}
	list, err := s.listChangedOrders(db, access.Event, params)
	if orderAccess == checkins.OrderAccessPurchases {
		list.Orders = database.MapRows(list.Orders, toPurchase)
	}
	return list, err
}

// toPurchase keeps what a per_party checkpoint shows of an order. It hashes the id, which together with
// the event's secret would give the collection code. An order without a guest only replaces a scanner's earlier copy.
func toPurchase(order api.ScannerOrder) api.ScannerOrder {
	purchase := api.ScannerOrder{
		ID: uuid.NewSHA1(order.ID, []byte("purchase")), Status: api.ScannerOrderStatusCancelled, Lines: []api.ScannerOrderLine{}, Scans: []api.GuestScan{},
	}
	if order.GuestID != nil {
		purchase.GuestID, purchase.Number, purchase.Status, purchase.Lines = order.GuestID, order.Number, order.Status, order.Lines
	}
	return purchase
}

// listChangedOrders returns the next page of the orders that changed, or whose guests did, after the versions of params.
func (s *Service) listChangedOrders(db *gorm.DB, event events.Event, params api.GetScannerOrdersParams) (api.ScannerOrderList, error) {
	eventID, afterVersion := event.ID, optional.GetOr(params.AfterVersion, 0)
	// The guests' version is read first, so a guest who changes during this download is in the next one.
	guestChanges, err := readGuestChanges(db, eventID, params.AfterGuestVersion)
	if err != nil {
		return api.ScannerOrderList{}, err
	}
	list := api.ScannerOrderList{Version: afterVersion, GuestVersion: guestChanges.version, IsAsoEbi: SellsAsoEbi(event.Type), ServerTime: s.Clock.Now()}

	var changedOrders []downloadedOrder
	err = selectDownloadedOrders(db).Where("order_versions.event_id = ? AND version > ?", eventID, afterVersion).
		Order("version").Limit(downloadPageSize).Find(&changedOrders).Error
	if err != nil {
		return api.ScannerOrderList{}, fmt.Errorf("list orders of event %s after version %d: %w", eventID, afterVersion, err)
	}
	if len(changedOrders) > 0 {
		list.Version = changedOrders[len(changedOrders)-1].Version
	}
	list.HasMore = len(changedOrders) == downloadPageSize || len(guestChanges.guestIDs) == downloadPageSize

	guestsOrders, err := listOrdersOfGuests(db, eventID, guestChanges.guestIDs, afterVersion)
	if err != nil {
		return api.ScannerOrderList{}, err
	}
	products, err := ListAllProducts(db, eventID)
	if err != nil {
		return api.ScannerOrderList{}, err
	}
	list.ImageUrls = s.buildImageURLs(products)
	list.Orders, err = buildScannerOrders(db, eventID, slices.Concat(guestsOrders, changedOrders), products)
	return list, err
}

func selectDownloadedOrders(db *gorm.DB) *gorm.DB {
	return db.Table("order_versions").Select("orders.*, guest_id, code_version, version, " + orders.LinesSQL).
		Joins("JOIN orders ON orders.id = order_versions.order_id").Joins("JOIN shop_orders ON shop_orders.order_id = orders.id")
}

func (s *Service) buildImageURLs(products Products) map[string]string {
	urlsByProductID := map[string]string{}
	for _, product := range products {
		if imageURL := s.Media.BuildURL(product.ImageID); imageURL != nil {
			urlsByProductID[product.ID.String()] = *imageURL
		}
	}
	return urlsByProductID
}

func buildScannerOrders(db *gorm.DB, eventID uuid.UUID, rows []downloadedOrder, products Products) ([]api.ScannerOrder, error) {
	if err := matchGuestsByPhone(db, eventID, rows); err != nil {
		return nil, err
	}
	scans, err := checkins.FindDownloadedOrderScans(db, database.MapRows(rows, func(order downloadedOrder) uuid.UUID { return order.ID }))
	return database.MapRows(rows, func(order downloadedOrder) api.ScannerOrder {
		return api.ScannerOrder{
			ID: order.ID, Number: *order.Number, Name: order.BuyerName, PhoneSuffix: text.ToOptional(guests.ExtractPhoneSuffix(order.BuyerPhone)),
			GuestID: order.GuestID, CodeVersion: order.CodeVersion, Status: toScannerStatus(order.Status),
			Lines: toScannerLines(order.Lines, products), Scans: scans[order.ID],
		}
	}), err
}

func toScannerLines(lines []orders.Line, products Products) []api.ScannerOrderLine {
	keptLines := slices.DeleteFunc(slices.Clone(lines), func(line orders.Line) bool { return line.CountKept() == 0 })
	return database.MapRows(keptLines, func(line orders.Line) api.ScannerOrderLine {
		product, _, _ := products.findVariant(line.StockID)
		return api.ScannerOrderLine{ProductID: product.ID, ProductName: line.Name, VariantName: line.VariantName, Quantity: line.CountKept()}
	})
}

// toScannerStatus takes the status of a placed order.
func toScannerStatus(status orders.Status) api.ScannerOrderStatus {
	if status == orders.StatusCollected {
		return api.ScannerOrderStatusPaid
	}
	return api.ScannerOrderStatus(status)
}
