package tickets

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// FulfillPayment implements payments.Fulfiller. The tier's row is updated last, so its lock is
// brief. The savepoint undoes the tickets of a late payment that finds no stock.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	return tx.Transaction(func(tx *gorm.DB) error {
		var order ticketOrder
		err := tx.Raw("UPDATE ticket_orders SET is_delivery_due = true WHERE payment_id = ? RETURNING *", payment.ID).Scan(&order).Error
		if err != nil {
			return err
		}
		if err := s.issueTickets(tx, order); err != nil {
			return err
		}
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(DeliveryTaskName, payment.ID) })
		return s.Inventory.SellUnits(tx, order.toStockOrder())
	})
}

// ReleasePayment implements payments.Fulfiller.
func (s *Service) ReleasePayment(tx *gorm.DB, payment payments.Payment) error {
	order, err := getOrder(tx, payment.ID)
	if err != nil {
		return err
	}
	return s.Inventory.ReleaseUnits(tx, order.toStockOrder())
}

func (s *Service) issueTickets(tx *gorm.DB, order ticketOrder) error {
	holders := database.MapRows(order.listHolderNames(), func(name string) guests.TicketHolder {
		return guests.TicketHolder{TicketID: uuid.New(), TierName: order.TierName, Name: name, Phone: order.BuyerPhone, Email: order.BuyerEmail}
	})
	holderGuests, err := s.storeHolders(tx, order, holders)
	if err != nil {
		return err
	}
	tickets := make([]Ticket, len(holderGuests))
	for index, guest := range holderGuests {
		tickets[index] = Ticket{
			ID: *guest.TicketID, EventID: order.EventID, TierID: order.TierID, PaymentID: order.PaymentID, OrderIndex: index,
			GuestID: guest.ID, PriceKobo: order.PriceKobo, Status: api.TicketStatusValid, CreatedAt: s.Clock.Now(),
		}
	}
	return tx.Create(&tickets).Error
}

// storeHolders returns one guest for each holder, and refuses a buyer who has lost their approval since
// the checkout. A buyer who is listed and needs a ticket holds the first one, if it is in their name.
func (s *Service) storeHolders(tx *gorm.DB, order ticketOrder, holders []guests.TicketHolder) ([]guests.Guest, error) {
	list, err := s.Guests.LockList(tx, order.EventID)
	if err != nil {
		return nil, err
	}
	if order.BuyerGuestID == nil {
		return list.CreateTicketHolders(holders)
	}
	buyer, err := database.TakeRow[guests.Guest](tx.Where("id = ?", order.BuyerGuestID), "guest")
	switch {
	case err != nil:
		return nil, err
	case !buyer.IsApproved():
		return nil, payments.ErrNotApproved
	case !buyer.NeedsTicket || holders[0].Name != order.BuyerName:
		return list.CreateTicketHolders(holders)
	}

	buyer, err = list.AttachTicket(buyer.ID, holders[0].TicketID, order.TierName)
	if err != nil {
		return nil, err
	}
	newGuests, err := list.CreateTicketHolders(holders[1:])
	return append([]guests.Guest{buyer}, newGuests...), err
}
