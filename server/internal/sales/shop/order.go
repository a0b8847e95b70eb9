package shop

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
	"ariya/internal/platform/slug"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/orders"
)

const (
	// OrderPathPrefix, followed by an order's token, is the buyer's page of that order.
	OrderPathPrefix = "/o/"
	// tokenLength gives 95 random bits, and leaves room for a reminder in one SMS.
	tokenLength = 20
)

// Order is an order of products.
type Order struct {
	orders.Order
	Links
	// EventSecret is the key of the collection code.
	EventSecret []byte `gorm:"->"`
}

// Links connects an order to its page and its people.
type Links struct {
	OrderID uuid.UUID `gorm:"primaryKey"`
	// Token opens the order to its buyer. Staff have it too, so what it opens has no payment id.
	Token string
	// GuestID is the buyer's entry on the guest list, and UserID the signed-in buyer.
	GuestID *uuid.UUID
	UserID  *uuid.UUID
	// CollectedBy is the member of staff who handed the order over.
	CollectedBy *uuid.UUID
	// CodeVersion is part of the collection code, and increases when that is replaced.
	CodeVersion int
}

// TableName implements gorm's schema.Tabler.
func (Links) TableName() string { return "shop_orders" }

func newOrder(eventID uuid.UUID, buyer buyers.Buyer, lines basket) Order {
	order := orders.NewOrder(eventID, api.PaymentKindShop, buyer, database.MapRows(lines, basketLine.toOrderLine)...)
	return Order{Order: order, Links: Links{Token: slug.Generate(tokenLength), CodeVersion: 1}}
}

// storeOrder stores the Links of a new order around takeStock, which stores the order and reserves or sells its units.
func storeOrder(tx *gorm.DB, order Order, lines basket, takeStock func() error) error {
	if order.GuestID != nil {
		guest, err := guests.LockCurrentVersion(tx, order.EventID, *order.GuestID)
		if err != nil {
			return err
		}
		order.GuestID = &guest.ID
	}
	if err := lockBasketProducts(tx, lines); err != nil {
		return err
	}
	if err := takeStock(); err != nil {
		return lines.nameSoldOutLine(err)
	}
	order.OrderID = order.ID
	return tx.Create(&order.Links).Error
}

func selectOrders(db *gorm.DB) *gorm.DB {
	return db.Table("orders").
		Select("shop_orders.*, (SELECT secret FROM events WHERE events.id = orders.event_id) AS event_secret, " + orders.ColumnsSQL).
		Joins("JOIN shop_orders ON shop_orders.order_id = orders.id")
}

// SelectPlacedOrders selects the Order rows that an event's staff see: all but its unpaid checkouts.
func SelectPlacedOrders(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return selectOrders(db).Where("orders.event_id = ? AND orders.number IS NOT NULL", eventID)
}

func getOrder(db *gorm.DB, eventID, orderID uuid.UUID) (Order, error) {
	return database.TakeRow[Order](SelectPlacedOrders(db, eventID).Where("orders.id = ?", orderID), "order")
}

func getOrderByID(db *gorm.DB, orderID uuid.UUID) (Order, error) {
	return database.TakeRow[Order](selectOrders(db).Where("orders.id = ?", orderID), "order")
}

// LockOrder returns a placed order, which nothing else changes until tx ends.
func LockOrder(tx *gorm.DB, eventID, orderID uuid.UUID) (Order, error) {
	if err := payments.LockRefunds(tx, eventID); err != nil {
		return Order{}, err
	}
	return getOrder(tx, eventID, orderID)
}

// BuildOrderURL returns the buyer's page of an order.
func (s *Service) BuildOrderURL(order Order) string {
	return s.PublicURL + OrderPathPrefix + order.Token
}
