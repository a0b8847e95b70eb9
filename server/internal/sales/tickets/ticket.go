package tickets

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// Ticket admits one guest. Its PaymentID is the buyer's secret and must not reach the host.
type Ticket struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	TierID    uuid.UUID
	PaymentID uuid.UUID
	// OrderIndex is the ticket's position in its order, from 0.
	OrderIndex int
	GuestID    uuid.UUID
	// PriceKobo is what was paid, after any discount.
	PriceKobo       int64
	IsComplimentary bool
	Status          api.TicketStatus
	// IsDisputed marks a ticket whose pass is revoked, and whose stock is held, until a dispute ends.
	IsDisputed bool
	// RefundID is nil for a free ticket, and for a refund or dispute that started at Paystack.
	// Its row is gone when one of those has replaced an unsent refund.
	RefundID *uuid.UUID
	// TransferredAt is the time of the last of TransferCount transfers.
	TransferredAt *time.Time
	TransferCount int
	CreatedAt     time.Time
}

// TicketDetails is a Ticket with the columns of its guest, order and refund.
type TicketDetails struct {
	Ticket
	// TierName is the name on the pass. It can be empty for a ticket that is not valid.
	TierName     string
	HolderName   string
	HolderPhone  *string
	HolderEmail  *string
	InviteToken  string
	CheckedInAt  *time.Time
	BuyerName    string
	BuyerPhone   *string
	BuyerEmail   *string
	DiscountCode *string
	RefundStatus *api.RefundStatus
	// CanBeRestored is true while the holder is listed and has no valid ticket.
	CanBeRestored bool
}

var newestFirst = database.KeysetOrder[TicketDetails, time.Time]{
	KeyColumn:    "tickets.created_at",
	IDColumn:     "tickets.id",
	IsDescending: true,
	GetPosition:  func(ticket TicketDetails) (time.Time, uuid.UUID) { return ticket.CreatedAt, ticket.ID },
}

// ListTickets returns a page of a tier's tickets whose holder or buyer matches search.
func (s *Service) ListTickets(ctx context.Context, eventID, tierID uuid.UUID, search string, page database.PageRequest) (database.Page[TicketDetails], error) {
	db := s.DB.WithContext(ctx)
	tier, err := getTier(db, eventID, tierID)
	if err != nil {
		return database.Page[TicketDetails]{}, err
	}
	if search != "" {
		return searchTickets(db, tier, search, page)
	}
	return database.FindPage(selectTicketDetails(db).Where("tickets.tier_id = ?", tierID), newestFirst, page)
}

// GetOrder returns an order and its passes. Knowing paymentID is the only right that it requires.
func (s *Service) GetOrder(ctx context.Context, paymentID uuid.UUID) (api.TicketOrder, error) {
	db := s.DB.WithContext(ctx)
	order, event, err := s.getOrderWithEvent(db, paymentID)
	if err != nil {
		return api.TicketOrder{}, err
	}
	isReachable := s.Notify.CanReach(order.BuyerPhone, order.BuyerEmail)
	passes, err := s.listPasses(db, event, paymentID)
	if err != nil {
		return api.TicketOrder{}, err
	}
	event, err = narrowToPasses(db, event, passes...)
	return api.TicketOrder{
		Event: s.Events.ToResponse(event, event.GetAttendeeRole(len(passes) > 0)), TierName: order.getLine().Name,
		Quantity: order.getLine().Quantity, TotalKobo: order.getLine().ComputeTotalKobo(), Passes: passes, IsBuyerUnreachable: !isReachable,
	}, err
}

func (s *Service) getOrderWithEvent(db *gorm.DB, paymentID uuid.UUID) (ticketOrder, events.Event, error) {
	order, err := getOrder(db, paymentID)
	if err != nil {
		return ticketOrder{}, events.Event{}, err
	}
	event, err := s.Events.GetEvent(db, order.EventID)
	return order, event, err
}

// listPasses returns the tickets of an order as its buyer sees them. The pass of a transferred one is no longer theirs.
func (s *Service) listPasses(db *gorm.DB, event events.Event, paymentID uuid.UUID) ([]api.TicketPass, error) {
	var tickets []TicketDetails
	err := selectTicketDetails(db).Where("tickets.payment_id = ?", paymentID).Order("order_index").Find(&tickets).Error
	return database.MapRows(tickets, func(ticket TicketDetails) api.TicketPass {
		pass := api.TicketPass{
			TicketID: ticket.ID, GuestID: ticket.GuestID, HolderName: ticket.HolderName, Status: ticket.Status, RefundStatus: ticket.RefundStatus,
			IsDisputed: ticket.IsDisputed, IsTransferred: ticket.isTransferred(),
		}
		if pass.IsTransferred {
			return pass
		}
		pass.InviteURL = s.Guests.BuildInviteURL(guests.Guest{InviteToken: ticket.InviteToken})
		if ticket.Status == api.TicketStatusValid && event.Allows(api.EventActionRecordScans) {
			pass.PassCode = new(guests.BuildPassCode(event.Secret, ticket.GuestID))
		}
		return pass
	}), err
}

// isTransferred also holds for a complimentary ticket whose contact the host has changed, because its order may have reached a stranger.
func (t TicketDetails) isTransferred() bool {
	return t.TransferCount > 0 || (t.IsComplimentary && t.hasOwnContact())
}

func listValidTickets(db *gorm.DB, paymentID uuid.UUID) ([]TicketDetails, error) {
	var tickets []TicketDetails
	err := selectTicketDetails(db).Where("tickets.payment_id = ? AND tickets.status = 'valid'", paymentID).Order("order_index").Find(&tickets).Error
	return tickets, err
}

func getTicketDetails(db *gorm.DB, eventID, ticketID uuid.UUID) (TicketDetails, error) {
	return database.TakeRow[TicketDetails](selectTicketDetails(db).Where("tickets.id = ? AND tickets.event_id = ?", ticketID, eventID), "ticket")
}

const (
	joinHolderSQL = "JOIN guests ON guests.id = tickets.guest_id"
	joinOrderSQL  = "JOIN order_payments ON order_payments.payment_id = tickets.payment_id JOIN orders ON orders.id = order_id"
)

func selectTicketDetails(db *gorm.DB) *gorm.DB {
	return db.Table("tickets").
		Select(`tickets.*, guests.name AS holder_name, guests.invite_token,
			guests.phone AS holder_phone, guests.email AS holder_email, coalesce(guests.ticket_tier_name, '') AS tier_name,
			(SELECT admitted_at FROM admissions WHERE admissions.guest_id = guests.id AND is_first_entry) AS checked_in_at,
			guests.removed_at IS NULL AND (guests.ticket_id IS NULL OR guests.is_refunded) AS can_be_restored,
			orders.buyer_name, orders.buyer_phone, orders.buyer_email, refunds.status AS refund_status, discount_codes.text AS discount_code`).
		Joins(joinHolderSQL).Joins(joinOrderSQL).
		Joins("LEFT JOIN discount_codes ON discount_codes.id = orders.discount_id").
		Joins("LEFT JOIN refunds ON refunds.id = tickets.refund_id")
}
