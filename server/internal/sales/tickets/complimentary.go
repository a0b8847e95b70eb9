package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/audit"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
)

// IssueComplimentaryTickets places a free order for the holder of input, whatever the tier's price, sales window or visibility.
func (s *Service) IssueComplimentaryTickets(
	ctx context.Context, event events.Event, idempotencyKey uuid.UUID, input api.ComplimentaryTicketsInput,
) (api.ComplimentaryTickets, error) {
	db := s.DB.WithContext(ctx)
	tier, err := getTier(db, event.ID, input.TierID)
	if err != nil {
		return api.ComplimentaryTickets{}, err
	}
	order, err := parseComplimentaryOrder(db, tier, input)
	if err != nil {
		return api.ComplimentaryTickets{}, err
	}
	checkout, err := s.Payments.StartCheckout(ctx, payments.Order{
		Event: event, Kind: api.PaymentKindTicket, IdempotencyKey: idempotencyKey, RequestBody: input,
		PayerName: order.BuyerName, PayerPhone: order.BuyerPhone, PayerEmail: order.BuyerEmail,
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := event.CheckAction(api.EventActionIssueTickets); err != nil {
				return err
			}
			if tier.ArchivedAt != nil {
				return apperror.Conflict("sales_ended", "This tier is archived. Put it back on sale first.")
			}
			entry := audit.Entry{EventID: event.ID, Action: audit.ActionGiveTickets, ReferenceID: &order.ID, CreatedAt: s.Clock.Now()}
			if err := audit.Record(tx, entry); err != nil {
				return err
			}
			return s.openOrder(tx, order, payment, nil)
		},
	})
	if err != nil {
		return api.ComplimentaryTickets{}, err
	}
	return s.getComplimentaryTickets(db, checkout.PaymentID)
}

func parseComplimentaryOrder(db *gorm.DB, tier Tier, input api.ComplimentaryTicketsInput) (ticketOrder, error) {
	holder, err := parseComplimentaryHolder(input)
	if err != nil {
		return ticketOrder{}, err
	}
	order := newTicketOrder(tier, holder, input.Quantity)
	setTicketPrice(&order, 0)
	order.IsComplimentary = true
	for range input.Quantity {
		order.AttendeeNames = append(order.AttendeeNames, holder.BuyerName)
	}
	order.OwnGuestIDs, err = listGuestIDsByContact(db, tier.EventID, holder)
	return order, err
}

func parseComplimentaryHolder(input api.ComplimentaryTicketsInput) (holder buyers.Buyer, err error) {
	name, phone, email := text.CleanLine(input.Name), text.CleanLine(text.FromOptional(input.Phone)), text.CleanLine(text.FromOptional(input.Email))
	if name == "" {
		return buyers.Buyer{}, apperror.InvalidField("name", "Enter the name for the pass.")
	}
	if phone != "" {
		if phone, err = contact.NormalizePhone("phone", phone); err != nil {
			return buyers.Buyer{}, err
		}
	}
	if email != "" {
		email, err = contact.NormalizeEmail("email", email)
	}
	return buyers.Buyer{BuyerName: name, BuyerPhone: text.ToOptional(phone), BuyerEmail: text.ToOptional(email)}, err
}

// listGuestIDsByContact returns the entries with a contact of holder, so that a listed guest keeps one entry and one pass.
func listGuestIDsByContact(db *gorm.DB, eventID uuid.UUID, holder buyers.Buyer) ([]uuid.UUID, error) {
	var entries []guests.Guest
	hasContact := guests.FilterByUser(auth.User{Phone: holder.BuyerPhone, Email: holder.BuyerEmail})
	if err := guests.SelectGuests(db, eventID).Scopes(hasContact).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("find the holder of a complimentary ticket in event %s: %w", eventID, err)
	}
	guestIDs := []uuid.UUID{}
	for _, entry := range entries {
		// A full invite link must not refuse the host's own ticket.
		if !entry.NeedsLinkSeat() && !entry.IsContactUnverified {
			guestIDs = append(guestIDs, entry.ID)
		}
	}
	return guestIDs, nil
}

// getComplimentaryTickets leaves out paymentID, which opens the holder's own order page.
func (s *Service) getComplimentaryTickets(db *gorm.DB, paymentID uuid.UUID) (api.ComplimentaryTickets, error) {
	order, err := getOrder(db, paymentID)
	if err != nil {
		return api.ComplimentaryTickets{}, err
	}
	tickets, err := listValidTickets(db, paymentID)
	return api.ComplimentaryTickets{
		ID: order.ID, Tickets: database.MapRows(tickets, s.toTicketResponse), IsHolderUnreachable: !s.Notify.CanReach(order.BuyerPhone, order.BuyerEmail),
	}, err
}

// findSharedPassURL returns the link with which the host hands over a valid complimentary ticket, or nil.
func (s *Service) findSharedPassURL(ticket TicketDetails) *string {
	if !ticket.IsComplimentary || ticket.Status != api.TicketStatusValid {
		return nil
	}
	return new(s.Guests.BuildInviteURL(guests.Guest{InviteToken: ticket.InviteToken}))
}
