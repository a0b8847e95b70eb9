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
		// The list comes before the order's row, which a reissue updates with the list locked.
		list, err := s.Guests.LockList(tx, payment.EventID)
		if err != nil {
			return err
		}
		var order ticketOrder
		err = tx.Raw("UPDATE ticket_orders SET is_delivery_due = true WHERE payment_id = ? RETURNING *", payment.ID).Scan(&order).Error
		if err != nil {
			return err
		}
		if err := s.issueTickets(tx, list, order); err != nil {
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

func (s *Service) issueTickets(tx *gorm.DB, list guests.LockedList, order ticketOrder) error {
	holders := database.MapRows(order.listHolderNames(), func(name string) guests.TicketHolder {
		return guests.TicketHolder{
			TicketID: uuid.New(), TierID: order.TierID, TierName: order.TierName, Name: name, Phone: order.BuyerPhone, Email: order.BuyerEmail,
		}
	})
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
			GuestID: guestIDsByTicketID[holder.TicketID], PriceKobo: order.PriceKobo, Status: api.TicketStatusValid, CreatedAt: s.Clock.Now(),
		}
	}
	return tx.Create(&tickets).Error
}
