package shop

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/sales/stock"
)

// checkPlaceable refuses the first payment of an order that the host has ruled out since its checkout started.
// For stock.ReservationDuration, a checkout outlasts the deadline and the removal of its variants.
func (s *Service) checkPlaceable(tx *gorm.DB, orderID uuid.UUID) error {
	order, err := getOrderByID(tx, orderID)
	if err != nil {
		return err
	}
	event, err := s.Events.GetEvent(tx, order.EventID)
	if err != nil {
		return err
	}
	if err := checkStillApproved(tx, event, order); err != nil {
		return err
	}
	if s.Clock.Now().Before(order.CreatedAt.Add(stock.ReservationDuration)) {
		return nil
	}
	return s.checkStillOnSale(tx, event, order)
}

func needsInvitation(event events.Event) bool {
	return !event.IsPublic() || event.RequireApproval
}

func checkStillApproved(tx *gorm.DB, event events.Event, order Order) error {
	if order.GuestID == nil || !needsInvitation(event) {
		return nil
	}
	guest, err := guests.LockCurrentVersion(tx, event.ID, *order.GuestID)
	if err != nil {
		return err
	}
	if !guest.IsApproved() {
		return payments.ErrNotApproved
	}
	return nil
}

func (s *Service) checkStillOnSale(tx *gorm.DB, event events.Event, order Order) error {
	settings, err := GetSettings(tx, event.ID)
	if err != nil {
		return err
	}
	products, err := ListAllProducts(tx, event.ID)
	if err != nil {
		return err
	}
	for _, line := range order.Lines {
		product, variant, _ := products.findVariant(line.StockID)
		status := product.computeStatus(event, settings, s.Clock.Now())
		if variant.IsArchived || status == api.ProductStatusArchived || status == api.ProductStatusClosed {
			return payments.ErrSoldOut
		}
	}
	return nil
}
