package tickets

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
	"ariya/internal/sales/orders"
)

// FulfillPayment implements payments.Fulfiller.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	err := s.Orders.PlaceOrder(tx, payment, func(tx *gorm.DB) error { return s.deliverOrder(tx, payment) })
	return markDiscountShortage(tx, payment.ID, err)
}

// deliverOrder issues the tickets of payment, and queues the task that sends their passes.
func (s *Service) deliverOrder(tx *gorm.DB, payment payments.Payment) error {
	// Every buyer waits for the list's lock, so an order that refers to no guest is updated before it.
	order, isUpdated, err := setDeliveryDue(tx, payment.ID, true, refersToNoGuestSQL)
	if err != nil {
		return err
	}
	list, err := s.Guests.LockList(tx, payment.EventID)
	if err != nil {
		return err
	}
	// A reissue updates any other order with the list locked.
	if !isUpdated {
		if order, _, err = setDeliveryDue(tx, payment.ID, true); err != nil {
			return err
		}
	}
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(DeliveryTaskName, payment.ID) })
	return s.issueTickets(tx, list, order)
}

// ReleasePayment implements payments.Fulfiller.
func (s *Service) ReleasePayment(tx *gorm.DB, payment payments.Payment) error {
	return orders.ReleaseReservation(tx, payment.ID)
}

func (s *Service) issueTickets(tx *gorm.DB, list guests.LockedList, order ticketOrder) error {
	holders := database.MapRows(order.listHolderNames(), func(name string) guests.TicketHolder {
		return guests.TicketHolder{TicketID: uuid.New(), TierID: order.TierID, TierName: order.getLine().Name, Name: name}
	})
	for index := range holders {
		holders[index].Phone, holders[index].Email = order.getPassContacts(index)
	}
	for index, answers := range order.AttendeeAnswers {
		holders[index].Answers = answers
	}
	guestIDsByTicketID, err := storeHolders(tx, list, order, holders)
	if err != nil {
		return err
	}
	tickets := make([]Ticket, len(holders))
	for index, holder := range holders {
		tickets[index] = Ticket{
			ID: holder.TicketID, EventID: order.EventID, TierID: order.TierID, PaymentID: order.PaymentID, OrderIndex: index,
			GuestID: guestIDsByTicketID[holder.TicketID], PriceKobo: order.getLine().ComputeUnitKobo(index),
			Status: api.TicketStatusValid, IsComplimentary: order.IsComplimentary, CreatedAt: s.Clock.Now(),
		}
	}
	return tx.Create(&tickets).Error
}
