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
	return s.Orders.PlaceOrder(tx, payment, func(tx *gorm.DB) error {
		// The list comes before the order's row, which a reissue updates with the list locked.
		list, err := s.Guests.LockList(tx, payment.EventID)
		if err != nil {
			return err
		}
		order, _, err := setDeliveryDue(tx, payment.ID, true)
		if err != nil {
			return err
		}
		database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(DeliveryTaskName, payment.ID) })
		return s.issueTickets(tx, list, order)
	})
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
