package tickets

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/database"
	"ariya/internal/guests"
	"ariya/internal/payments"
)

// awaitsTicketSQL selects the guests whose request is approved and who have bought no ticket yet.
const awaitsTicketSQL = "needs_ticket AND rsvp IN ('invited', 'declined')"

// FulfillPayment implements payments.Fulfiller. The tier's row is updated last, so its lock is
// brief. The savepoint undoes the tickets of a late payment that finds no stock.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	return tx.Transaction(func(tx *gorm.DB) error {
		order := ticketOrder{PaymentID: payment.ID}
		if err := tx.Model(&order).Clauses(clause.Returning{}).Update("is_delivery_due", true).Error; err != nil {
			return err
		}
		if err := s.issueTickets(tx, order); err != nil {
			return err
		}
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(deliveryTaskName, payment.ID) })
		return s.inventory.SellUnits(tx, order.toStockOrder())
	})
}

// ReleasePayment implements payments.Fulfiller.
func (s *Service) ReleasePayment(tx *gorm.DB, payment payments.Payment) error {
	order, err := getOrder(tx, payment.ID)
	if err != nil {
		return err
	}
	return s.inventory.ReleaseUnits(tx, order.toStockOrder())
}

// RevokePayment implements payments.Fulfiller. A ticket stays valid until its whole price is returned.
func (s *Service) RevokePayment(tx *gorm.DB, payment payments.Payment, returnedKobo int64) error {
	order, err := getOrder(tx, payment.ID)
	if err != nil {
		return err
	}
	validTickets, err := listValidTickets(tx, payment.ID)
	paidCount := order.Quantity - int(returnedKobo/order.PriceKobo)
	if err != nil || len(validTickets) <= paidCount {
		return err
	}
	return s.revokeTickets(tx, order, validTickets[paidCount:], nil)
}

func (s *Service) issueTickets(tx *gorm.DB, order ticketOrder) error {
	holders := database.MapRows(order.AttendeeNames, func(name string) guests.TicketHolder {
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

// storeHolders returns one guest for each holder. The first is the order's approved guest, unless
// that guest has got a ticket or lost the approval since the checkout.
func (s *Service) storeHolders(tx *gorm.DB, order ticketOrder, holders []guests.TicketHolder) ([]guests.Guest, error) {
	list, err := s.guests.LockList(tx, order.EventID)
	if err != nil {
		return nil, err
	}
	var approvedCount int64
	if order.ApprovedGuestID != nil {
		err = guests.SelectGuests(tx, order.EventID).Where("id = ?", order.ApprovedGuestID).Where(awaitsTicketSQL).Count(&approvedCount).Error
		if err != nil {
			return nil, err
		}
	}
	if approvedCount == 0 {
		return list.CreateTicketHolders(holders)
	}

	approvedGuest, err := list.AttachTicket(*order.ApprovedGuestID, holders[0].TicketID, order.TierName)
	if err != nil {
		return nil, err
	}
	newGuests, err := list.CreateTicketHolders(holders[1:])
	return append([]guests.Guest{approvedGuest}, newGuests...), err
}
