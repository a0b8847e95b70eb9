package tickets

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// CancellationSweepName is the job of RefundCancelledEvents.
const CancellationSweepName = "tickets:refund-cancelled"

// RefundTicket returns a ticket's price to its buyer, revokes its pass and releases its stock.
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
		if ticket.Status == api.TicketStatusRefunded {
			return apperror.Conflict("already_refunded", "This ticket has already been refunded.")
		}
		return s.refundTickets(tx, ticket.PaymentID, []Ticket{ticket.Ticket})
	})
	if err != nil {
		return TicketDetails{}, err
	}
	return getTicketDetails(s.DB.WithContext(ctx), eventID, ticketID)
}

// RefundEventTickets refunds the tickets of the event that tx cancels, after tx commits. It writes
// nothing: the event's status is the record of the work, from which the sweep resumes after a crash.
func (s *Service) RefundEventTickets(tx *gorm.DB) {
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueSweep(CancellationSweepName) })
}

// RefundCancelledEvents refunds the valid tickets of every cancelled event.
func (s *Service) RefundCancelledEvents(ctx context.Context) error {
	var paymentIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Ticket{}).
		Where("status = 'valid' AND event_id = ANY (ARRAY(SELECT id FROM events WHERE status = 'cancelled'))").
		Distinct().Pluck("payment_id", &paymentIDs).Error
	if err != nil {
		return err
	}
	// One order's failure must not hold back the other refunds.
	var failures []error
	for _, paymentID := range paymentIDs {
		failures = append(failures, database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return s.refundOrder(tx, paymentID) }))
	}
	return cmp.Or(ctx.Err(), errors.Join(failures...))
}

func (s *Service) refundOrder(tx *gorm.DB, paymentID uuid.UUID) error {
	order, err := getOrder(tx, paymentID)
	if err != nil {
		return err
	}
	if err := payments.LockRefunds(tx, order.EventID); err != nil {
		return err
	}
	validTickets, err := listValidTickets(tx, paymentID)
	if err != nil {
		return err
	}
	if len(validTickets) == 0 {
		return nil
	}
	return s.refundTickets(tx, paymentID, validTickets)
}

// refundTickets requests one refund for valid tickets of one order. The caller holds payments.LockRefunds.
func (s *Service) refundTickets(tx *gorm.DB, paymentID uuid.UUID, tickets []Ticket) error {
	order, event, err := s.getOrderWithEvent(tx, paymentID)
	if err != nil {
		return err
	}
	if order.PriceKobo == 0 {
		if err := s.revokeTickets(tx, order, tickets, nil); err != nil {
			return err
		}
		return s.notifyRevocation(tx, event, order)
	}

	refund, err := s.Payments.RequestRefund(tx, paymentID, order.PriceKobo*int64(len(tickets)))
	if err != nil {
		return err
	}
	if err := s.revokeTickets(tx, order, tickets, &refund.ID); err != nil {
		return err
	}
	return s.notifyRefund(tx, event, order, refund)
}

func (s *Service) revokeTickets(tx *gorm.DB, order ticketOrder, tickets []Ticket, refundID *uuid.UUID) error {
	list, err := s.Guests.LockList(tx, order.EventID)
	if err != nil {
		return err
	}
	guestIDs := database.MapRows(tickets, func(ticket Ticket) uuid.UUID { return ticket.GuestID })
	if err := list.SetRefunded(guestIDs, true); err != nil {
		return err
	}
	if err := tx.Model(&tickets).Updates(map[string]any{"status": api.TicketStatusRefunded, "refund_id": refundID}).Error; err != nil {
		return err
	}
	return s.Inventory.RestockUnits(tx, order.toStockOrder(), len(tickets))
}
