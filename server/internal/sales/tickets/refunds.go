package tickets

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/sales/orders"
)

// PreviewTicketRefund computes what RefundTicket would do to the wallet now.
func (s *Service) PreviewTicketRefund(ctx context.Context, eventID, ticketID uuid.UUID) (payments.RefundPreview, error) {
	db := s.DB.WithContext(ctx)
	ticket, err := getTicketDetails(db, eventID, ticketID)
	if err != nil {
		return payments.RefundPreview{}, err
	}
	if err := ticket.checkRefundable(); err != nil {
		return payments.RefundPreview{}, err
	}
	order, err := orders.GetOrderByPayment(db, ticket.PaymentID)
	if err != nil {
		return payments.RefundPreview{}, err
	}
	return orders.PreviewRefund(db, order.PlanPriceRefund(ticket.toReturn()))
}

func (t TicketDetails) toReturn() orders.Return {
	return orders.Return{StockID: t.TierID, UnitCount: 1, TotalKobo: t.PriceKobo}
}

func (t Ticket) checkRefundable() error {
	switch {
	case t.IsDisputed:
		return apperror.Conflict("dispute_open", "The buyer’s bank is disputing this ticket. You can refund it once the dispute ends.")
	case t.Status == api.TicketStatusRefunded:
		return apperror.Conflict("already_refunded", "This ticket has already been refunded.")
	default:
		return nil
	}
}

// RefundTicket returns a ticket's price to its buyer, revokes it and releases its stock.
func (s *Service) RefundTicket(ctx context.Context, eventID, ticketID, idempotencyKey uuid.UUID) (TicketDetails, error) {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		request := idempotency.Request{Scope: "ticket-refunds:" + eventID.String(), Key: idempotencyKey, Body: ticketID}
		_, isReplay, err := idempotency.ClaimKey(tx, request)
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		if err := payments.LockRefunds(tx, eventID); err != nil {
			return err
		}
		ticket, err := getTicketDetails(tx, eventID, ticketID)
		if err != nil {
			return err
		}
		if err := ticket.checkRefundable(); err != nil {
			return err
		}
		err = audit.Record(tx, audit.Entry{
			EventID: eventID, Action: audit.ActionRefundTicket, ReferenceID: &ticketID, AmountKobo: ticket.PriceKobo, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		return s.refundTickets(tx, ticket.PaymentID, []TicketDetails{ticket})
	})
	if err != nil {
		return TicketDetails{}, err
	}
	return getTicketDetails(s.DB.WithContext(ctx), eventID, ticketID)
}

// RefundCancelledOrder refunds the valid tickets of an order. A disputed one follows if its dispute is won.
func (s *Service) RefundCancelledOrder(tx *gorm.DB, orderID uuid.UUID) error {
	order, err := database.TakeRow[ticketOrder](selectOrders(tx).Where("orders.id = ?", orderID), "order")
	if err != nil {
		return err
	}
	validTickets, err := listValidTickets(tx, order.PaymentID)
	if err != nil {
		return err
	}
	if len(validTickets) == 0 {
		return nil
	}
	return s.refundTickets(tx, order.PaymentID, validTickets)
}

// refundTickets requests one refund for valid tickets of one order. The caller holds payments.LockRefunds.
func (s *Service) refundTickets(tx *gorm.DB, paymentID uuid.UUID, tickets []TicketDetails) error {
	order, event, err := s.getOrderWithEvent(tx, paymentID)
	if err != nil {
		return err
	}
	plan := order.PlanPriceRefund(database.MapRows(tickets, TicketDetails.toReturn)...)
	refunds, err := s.Orders.RefundUnits(tx, plan, func(refunds []payments.Refund) error { return s.revokeTickets(tx, order, tickets, refunds) })
	if err != nil {
		return err
	}
	for index := range tickets {
		tickets[index].Status = api.TicketStatusRefunded
	}
	if err := s.notifyHolders(tx, event, tickets); err != nil {
		return err
	}
	if len(refunds) == 0 {
		return s.notifyRevocation(tx, event, order, tickets)
	}
	return s.notifyRefund(tx, event, order, tickets, refunds[0])
}

// revokeTickets takes the refund of the order's one payment, or none for free tickets.
func (s *Service) revokeTickets(tx *gorm.DB, order ticketOrder, tickets []TicketDetails, refunds []payments.Refund) error {
	list, err := s.Guests.LockList(tx, order.EventID)
	if err != nil {
		return err
	}
	ticketIDs := database.MapRows(tickets, func(ticket TicketDetails) uuid.UUID { return ticket.ID })
	// A reissue can have changed the holders' ids before the list was locked.
	var guestIDs []uuid.UUID
	if err := tx.Model(&Ticket{}).Where("id IN ?", ticketIDs).Pluck("guest_id", &guestIDs).Error; err != nil {
		return err
	}
	if err := list.RevokeTickets(guestIDs); err != nil {
		return err
	}
	changes := Ticket{Status: api.TicketStatusRefunded}
	if len(refunds) > 0 {
		changes.RefundID = &refunds[0].ID
	}
	return tx.Model(&Ticket{}).Where("id IN ?", ticketIDs).Updates(changes).Error
}
