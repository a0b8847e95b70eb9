package tickets

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// CancellationSweepName is the job of RefundCancelledEvents.
const CancellationSweepName = "tickets:refund-cancelled"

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
	return previewRefunds(db, eventID, map[uuid.UUID]int64{ticket.PaymentID: ticket.PriceKobo})
}

// EventRefundPreview is the effect of refunding every valid ticket of an event.
type EventRefundPreview struct {
	payments.RefundPreview
	TicketCount int
	// RefundKobo is what the buyers get back.
	RefundKobo int64
}

// PreviewEventRefunds computes what cancelling eventID would refund now.
func PreviewEventRefunds(db *gorm.DB, eventID uuid.UUID) (preview EventRefundPreview, err error) {
	var tickets []Ticket
	if err := db.Select("payment_id", "price_kobo").Where("event_id = ? AND status = 'valid'", eventID).Find(&tickets).Error; err != nil {
		return EventRefundPreview{}, fmt.Errorf("list valid tickets of event %s: %w", eventID, err)
	}
	grossKoboByPaymentID := map[uuid.UUID]int64{}
	for _, ticket := range tickets {
		grossKoboByPaymentID[ticket.PaymentID] += ticket.PriceKobo
		preview.RefundKobo += ticket.PriceKobo
	}
	preview.TicketCount = len(tickets)
	preview.RefundPreview, err = previewRefunds(db, eventID, grossKoboByPaymentID)
	return preview, err
}

func previewRefunds(db *gorm.DB, eventID uuid.UUID, grossKoboByPaymentID map[uuid.UUID]int64) (payments.RefundPreview, error) {
	totals, err := wallet.GetTotals(db, eventID)
	if err != nil {
		return payments.RefundPreview{}, err
	}
	return payments.PreviewRefunds(db, eventID, totals, grossKoboByPaymentID)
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
func (s *Service) refundTickets(tx *gorm.DB, paymentID uuid.UUID, tickets []TicketDetails) error {
	order, event, err := s.getOrderWithEvent(tx, paymentID)
	if err != nil {
		return err
	}
	if order.PriceKobo == 0 {
		if err := s.revokeTickets(tx, order, tickets, nil); err != nil {
			return err
		}
		return s.notifyRevocation(tx, event, order, tickets)
	}

	refund, err := s.Payments.RequestRefund(tx, paymentID, order.PriceKobo*int64(len(tickets)))
	if err != nil {
		return err
	}
	if err := s.revokeTickets(tx, order, tickets, &refund.ID); err != nil {
		return err
	}
	return s.notifyRefund(tx, event, order, tickets, refund)
}

func (s *Service) revokeTickets(tx *gorm.DB, order ticketOrder, tickets []TicketDetails, refundID *uuid.UUID) error {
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
	changes := map[string]any{"status": api.TicketStatusRefunded, "refund_id": refundID}
	if err := tx.Model(&Ticket{}).Where("id IN ?", ticketIDs).Updates(changes).Error; err != nil {
		return err
	}
	return s.Inventory.RestockUnits(tx, order.toStockOrder(), len(tickets))
}
