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

// AdjustPurchase implements payments.Fulfiller. A ticket keeps its stock until its whole price is returned,
// and its pass until that price is returned or disputed. The last tickets of an order lose them first.
func (s *Service) AdjustPurchase(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (deliveredKobo int64, err error) {
	list, err := s.Guests.LockList(tx, payment.EventID)
	if err != nil {
		return 0, err
	}
	order, err := orders.ApplyRemainder(tx, payment, remainder)
	if err != nil {
		return 0, err
	}
	// A ticket that the host has refunded is never restored.
	var tickets []TicketDetails
	err = selectTicketDetails(tx).Where("tickets.payment_id = ? AND refund_id IS NULL", payment.ID).Order("order_index").Find(&tickets).Error
	if err != nil {
		return 0, err
	}
	units := database.MapRows(tickets, TicketDetails.toUnit)
	if deliveredKobo, err = orders.KeepPaidUnits(tx, order, units); err != nil {
		return 0, err
	}
	var changedTickets []TicketDetails
	for index, ticket := range tickets {
		adjusted := ticket.withStateOf(units[index])
		if err := saveTicketState(tx, list, order.Lines[0], ticket.Ticket, adjusted.Ticket); err != nil {
			return 0, err
		}
		if adjusted.Status != ticket.Status {
			changedTickets = append(changedTickets, adjusted)
		}
	}
	event, err := s.Events.GetEvent(tx, payment.EventID)
	if err != nil {
		return 0, err
	}
	return deliveredKobo, s.notifyHolders(tx, event, changedTickets)
}

func (t TicketDetails) toUnit() orders.Unit {
	isValid := t.Status == api.TicketStatusValid
	return orders.Unit{PriceKobo: t.PriceKobo, IsDeliverable: isValid || t.CanBeRestored, IsSold: isValid || t.IsDisputed}
}

func (t TicketDetails) withStateOf(unit orders.Unit) TicketDetails {
	t.Status, t.IsDisputed = api.TicketStatusRefunded, unit.IsDisputed
	if unit.IsSold && !unit.IsDisputed {
		t.Status = api.TicketStatusValid
	}
	return t
}

func saveTicketState(tx *gorm.DB, list guests.LockedList, line orders.Line, ticket, adjusted Ticket) error {
	if adjusted.Status == ticket.Status && adjusted.IsDisputed == ticket.IsDisputed {
		return nil
	}
	if err := updateHolder(list, line, ticket, adjusted.Status); err != nil {
		return err
	}
	return tx.Model(&ticket).Updates(map[string]any{"status": adjusted.Status, "is_disputed": adjusted.IsDisputed}).Error
}

func updateHolder(list guests.LockedList, line orders.Line, ticket Ticket, newStatus api.TicketStatus) error {
	// The former holder of a revoked ticket may have bought another one since.
	if newStatus == ticket.Status {
		return nil
	}
	if newStatus == api.TicketStatusValid {
		return list.AttachTicket(ticket.GuestID, ticket.ID, ticket.TierID, line.Name)
	}
	return list.RevokeTickets([]uuid.UUID{ticket.GuestID})
}
