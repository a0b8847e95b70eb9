package tickets

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
)

// hasStock reports whether the ticket counts as sold.
func (t Ticket) hasStock() bool {
	return t.Status == api.TicketStatusValid || t.IsDisputed
}

// AdjustPurchase implements payments.Fulfiller. A ticket keeps its stock until its whole price is returned,
// and its pass until that price is returned or disputed. The last tickets of an order lose them first.
func (s *Service) AdjustPurchase(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (deliveredKobo int64, err error) {
	order, err := getOrder(tx, payment.ID)
	if err != nil {
		return 0, err
	}
	list, err := s.Guests.LockList(tx, order.EventID)
	if err != nil {
		return 0, err
	}
	// A ticket that the host has refunded is never restored.
	var tickets []TicketDetails
	err = selectTicketDetails(tx).Where("tickets.payment_id = ? AND refund_id IS NULL", payment.ID).Order("order_index").Find(&tickets).Error
	if err != nil {
		return 0, err
	}
	for _, ticket := range tickets {
		hasHolder := ticket.Status == api.TicketStatusValid || ticket.CanBeRestored
		hasStock, err := s.adjustStock(tx, order, ticket.Ticket, hasHolder && deliveredKobo < remainder.PaidKobo)
		if err != nil {
			return 0, err
		}
		isValid := hasStock && deliveredKobo < remainder.UndisputedKobo
		if err := setTicketState(tx, list, order, ticket.Ticket, isValid, hasStock); err != nil {
			return 0, err
		}
		if hasStock {
			deliveredKobo += ticket.PriceKobo
		}
	}
	return deliveredKobo, nil
}

// adjustStock releases the unit of a ticket, or takes one for it if any is left.
func (s *Service) adjustStock(tx *gorm.DB, order ticketOrder, ticket Ticket, needsStock bool) (hasStock bool, err error) {
	switch {
	case needsStock == ticket.hasStock():
		return needsStock, nil
	case needsStock:
		reclaimedCount, err := s.Inventory.ReclaimUnits(tx, order.toStockOrder(), 1)
		return reclaimedCount == 1, err
	default:
		return false, s.Inventory.RestockUnits(tx, order.toStockOrder(), 1)
	}
}

func setTicketState(tx *gorm.DB, list guests.LockedList, order ticketOrder, ticket Ticket, isValid, hasStock bool) error {
	status, isDisputed := api.TicketStatusValid, false
	if !isValid {
		status, isDisputed = api.TicketStatusRefunded, hasStock
	}
	if status == ticket.Status && isDisputed == ticket.IsDisputed {
		return nil
	}
	if err := updateHolder(list, order, ticket, status); err != nil {
		return err
	}
	return tx.Model(&ticket).Updates(map[string]any{"status": status, "is_disputed": isDisputed}).Error
}

func updateHolder(list guests.LockedList, order ticketOrder, ticket Ticket, newStatus api.TicketStatus) error {
	// The former holder of a revoked ticket may have bought another one since.
	if newStatus == ticket.Status {
		return nil
	}
	if newStatus == api.TicketStatusValid {
		return list.AttachTicket(ticket.GuestID, ticket.ID, order.TierID, order.TierName)
	}
	return list.RevokeTickets([]uuid.UUID{ticket.GuestID})
}
