package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
)

// maxTransferCount bounds the messages that the holders of one ticket can cause. It does not apply to a host.
const maxTransferCount = 5

var errHolderChanged = apperror.Conflict("holder_changed", "This ticket has just been transferred, or its pass was replaced.")

// transferRequest moves the ticket of holderID to the person with name and destination.
type transferRequest struct {
	eventID     uuid.UUID
	ticketID    uuid.UUID
	holderID    uuid.UUID
	name        string
	destination contact.Contact
	isByHost    bool
}

// TransferTicket transfers a ticket on behalf of input.GuestID, its holder.
func (s *Service) TransferTicket(ctx context.Context, eventID, ticketID, idempotencyKey uuid.UUID, input api.TicketTransferInput) error {
	request, err := parseTransfer(api.TicketRecipient{Name: input.Name, Contact: input.Contact})
	if err != nil {
		return err
	}
	request.eventID, request.ticketID, request.holderID, request.isByHost = eventID, ticketID, input.GuestID, true
	return s.runTransferOnce(ctx, eventID, idempotencyKey, []any{ticketID, input}, func(tx *gorm.DB) error {
		if err := s.transferTicket(tx, request); err != nil {
			return err
		}
		return audit.Record(tx, audit.Entry{EventID: eventID, Action: audit.ActionTransferTicket, ReferenceID: &ticketID, CreatedAt: s.Clock.Now()})
	})
}

// TransferOwnTicket transfers the ticket of a personal link, and returns the id of its event.
func (s *Service) TransferOwnTicket(ctx context.Context, inviteToken string, idempotencyKey uuid.UUID, input api.TicketRecipient) (uuid.UUID, error) {
	// This finds a removed guest too, because a repeated request comes with the link that the first one revoked.
	holder, err := database.TakeRow[guests.Guest](s.DB.WithContext(ctx).Where("invite_token = ?", inviteToken), "ticket")
	if err != nil {
		return uuid.Nil, err
	}
	request, err := parseTransfer(input)
	if err != nil {
		return uuid.Nil, err
	}
	return holder.EventID, s.runTransferOnce(ctx, holder.EventID, idempotencyKey, []any{holder.ID, input}, func(tx *gorm.DB) error {
		if holder.TicketID == nil || holder.RemovedAt != nil {
			return apperror.NotFound("ticket")
		}
		request.eventID, request.ticketID, request.holderID = holder.EventID, *holder.TicketID, holder.ID
		return s.transferTicket(tx, request)
	})
}

// GetTransferableTicket returns the ticket of a personal link with its event, or the reason why its holder cannot transfer it.
func (s *Service) GetTransferableTicket(ctx context.Context, inviteToken string) (TicketDetails, events.Event, error) {
	db := s.DB.WithContext(ctx)
	holder, err := guests.GetGuestByToken(db, inviteToken)
	if err != nil {
		return TicketDetails{}, events.Event{}, err
	}
	if holder.TicketID == nil {
		return TicketDetails{}, events.Event{}, apperror.NotFound("ticket")
	}
	return s.loadTransferable(db, transferRequest{eventID: holder.EventID, ticketID: *holder.TicketID, holderID: holder.ID})
}

func parseTransfer(input api.TicketRecipient) (transferRequest, error) {
	if text.CleanLine(input.Name) == "" {
		return transferRequest{}, apperror.InvalidField("name", "Enter the name of the person who gets the ticket.")
	}
	name, err := buyers.ParseName("name", input.Name, "")
	if err != nil {
		return transferRequest{}, err
	}
	if text.CleanLine(input.Contact) == "" {
		return transferRequest{}, apperror.InvalidField("contact", "Enter their phone number or email address, so we can send their pass.")
	}
	destination, err := contact.ParseText("contact", input.Contact)
	return transferRequest{name: name, destination: destination}, err
}

func (s *Service) runTransferOnce(ctx context.Context, eventID, idempotencyKey uuid.UUID, body any, transfer func(tx *gorm.DB) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.NewRequest("ticket-transfers:"+eventID.String(), &idempotencyKey, body))
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		return transfer(tx)
	})
}

func (s *Service) transferTicket(tx *gorm.DB, request transferRequest) error {
	// The first lock excludes refunds, which read the holder before they lock the list. The second excludes scans.
	if err := payments.LockRefunds(tx, request.eventID); err != nil {
		return err
	}
	list, err := s.Guests.LockList(tx, request.eventID)
	if err != nil {
		return err
	}
	ticket, event, err := s.loadTransferable(tx, request)
	if err != nil {
		return err
	}
	previous, err := guests.GetGuest(tx, event.ID, ticket.GuestID)
	if err != nil {
		return err
	}
	holder, err := list.MoveTicket(previous, guests.TicketHolder{
		TicketID: ticket.ID, TierID: ticket.TierID, TierName: ticket.TierName,
		Name: request.name, Phone: text.ToOptional(request.destination.Phone), Email: text.ToOptional(request.destination.Email),
	})
	if err != nil {
		return err
	}
	changes := Ticket{GuestID: holder.ID, TransferCount: ticket.TransferCount + 1, TransferredAt: new(s.Clock.Now())}
	if err := tx.Model(&Ticket{ID: ticket.ID}).Updates(changes).Error; err != nil {
		return fmt.Errorf("transfer ticket %s: %w", ticket.ID, err)
	}
	// A host can also hand the new link over from the guest list.
	if !request.isByHost {
		if err := s.checkReachable("contact", request.destination); err != nil {
			return err
		}
		if err := s.limitFreeTicketSMS(tx, ticket.PriceKobo, request.destination); err != nil {
			return err
		}
	}
	return s.notifyTransfer(tx, event, previous, holder)
}

// loadTransferable returns the ticket of request with its event, or the refusal of the transfer.
func (s *Service) loadTransferable(db *gorm.DB, request transferRequest) (TicketDetails, events.Event, error) {
	ticket, err := getTicketDetails(db, request.eventID, request.ticketID)
	if err != nil {
		return TicketDetails{}, events.Event{}, err
	}
	event, err := s.Events.GetEvent(db, request.eventID)
	if err != nil {
		return TicketDetails{}, events.Event{}, err
	}
	return ticket, event, ticket.checkTransferable(event, request)
}

func (t TicketDetails) checkTransferable(event events.Event, request transferRequest) error {
	if err := event.CheckAction(api.EventActionScan); err != nil {
		return err
	}
	switch {
	case t.GuestID != request.holderID:
		return errHolderChanged
	case t.IsDisputed:
		return apperror.Conflict("ticket_not_valid", "This ticket is paused while its buyer’s bank disputes the payment.")
	case t.Status != api.TicketStatusValid:
		return apperror.Conflict("ticket_not_valid", "This ticket was refunded, so it can’t be transferred.")
	case t.CheckedInAt != nil:
		return apperror.Conflict("already_checked_in", "This ticket has been checked in, so it can’t be transferred.")
	case t.TransferCount >= maxTransferCount && !request.isByHost:
		return apperror.Conflict("transfer_limit", fmt.Sprintf("A ticket can be transferred %d times. Ask the host to transfer it for you.", maxTransferCount))
	default:
		return nil
	}
}
