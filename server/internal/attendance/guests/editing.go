package guests

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// UpdateGuest applies a host's changes: details, a reply on the guest's behalf, or the answer to a request.
func (s *Service) UpdateGuest(ctx context.Context, event events.Event, guestID uuid.UUID, changes api.GuestChanges) (Guest, error) {
	return writeList(ctx, s, event.ID, func(list LockedList) (Guest, error) {
		original, err := GetGuest(list.tx, event.ID, guestID)
		if err != nil {
			return Guest{}, err
		}
		guest, err := list.applyDetailChanges(original, changes)
		if err != nil {
			return Guest{}, err
		}
		if guest, err = list.applyInvitations(guest, changes.SubEventInvitations); err != nil {
			return Guest{}, err
		}
		guest, requestedRsvp, err := list.applyHostReplies(guest, changes)
		if err != nil {
			return Guest{}, err
		}
		rsvp, err := resolveHostReply(original, requestedRsvp)
		if err != nil {
			return Guest{}, err
		}
		if guest, err = list.applyReply(guest, rsvp, changes.PartySize); err != nil {
			return Guest{}, err
		}
		if err := list.saveGuest(guest); err != nil {
			return Guest{}, err
		}
		if err := list.syncOverallReplies([]Guest{guest}); err != nil {
			return Guest{}, err
		}
		if guest, err = s.saveHostAnswers(list, guest, changes.Answers); err != nil {
			return Guest{}, err
		}
		if err := list.applyContactChanges([]DetailsUpdate{{Guest: original, Details: guest.GetDetails()}}); err != nil {
			return Guest{}, err
		}
		if guest, err = GetGuest(list.tx, event.ID, guestID); err != nil {
			return Guest{}, err
		}
		if !original.HasInvitation() && (rsvp == api.RsvpAccepted || rsvp == api.RsvpInvited) {
			return guest, s.notifyApproval(list.tx, event, guest)
		}
		return guest, nil
	})
}

// AssignTable seats the guests among guestIDs at one table, and returns their number.
func (s *Service) AssignTable(ctx context.Context, eventID uuid.UUID, guestIDs []uuid.UUID, tableLabel string) (int, error) {
	return writeList(ctx, s, eventID, func(list LockedList) (int, error) {
		return list.AssignTable(guestIDs, text.CleanLine(tableLabel))
	})
}

// RemoveGuests revokes the links and passes of guestIDs, and returns the number removed.
// The holder of a valid ticket stays, because only a refund takes away a pass that was paid for.
func (s *Service) RemoveGuests(ctx context.Context, eventID uuid.UUID, guestIDs []uuid.UUID) (int, error) {
	return writeList(ctx, s, eventID, func(list LockedList) (int, error) {
		return list.updateGuests(guestIDs, map[string]any{"removed_at": list.now}, isListedSQL, "ticket_id IS NULL OR is_refunded")
	})
}

// RemoveGuest is RemoveGuests for one guest, with a refusal that gives the reason.
func (s *Service) RemoveGuest(ctx context.Context, eventID, guestID uuid.UUID) error {
	guest, err := GetGuest(s.DB.WithContext(ctx), eventID, guestID)
	if err != nil {
		return err
	}
	if guest.HasValidTicket() {
		return apperror.Conflict("ticket_holder", "This guest has a ticket. Refund it in Tickets first.")
	}
	_, err = s.RemoveGuests(ctx, eventID, []uuid.UUID{guestID})
	return err
}

func (l LockedList) applyDetailChanges(guest Guest, changes api.GuestChanges) (Guest, error) {
	current := guest.GetDetails()
	details, err := Details{
		Name:         optional.GetOr(changes.Name, current.Name),
		Phone:        optional.GetOr(changes.Phone, current.Phone),
		Email:        optional.GetOr(changes.Email, current.Email),
		MaxPartySize: optional.GetOr(changes.MaxPartySize, current.MaxPartySize),
		GroupName:    optional.GetOr(changes.GroupName, current.GroupName),
		TableLabel:   optional.GetOr(changes.TableLabel, current.TableLabel),
		Note:         optional.GetOr(changes.Note, current.Note),
	}.Normalize()
	if err != nil {
		return Guest{}, err
	}
	if guest.TicketID != nil && guest.IsSelfRegistered && details.MaxPartySize != current.MaxPartySize {
		return Guest{}, apperror.Conflict("ticket_holder", "A ticket admits one person.")
	}
	guest = guest.withDetails(details)
	if details.TableLabel != current.TableLabel {
		if guest, err = l.resolveTableLabel(guest); err != nil {
			return Guest{}, err
		}
	}
	// The holders of one order's tickets share an identity, and each must stay editable.
	if current.HasSameIdentity(details) {
		return guest, nil
	}
	return guest, l.checkNotDuplicate(guest)
}

// resolveHostReply returns the state in which a host's requested reply leaves guest.
func resolveHostReply(guest Guest, requested *api.Rsvp) (api.Rsvp, error) {
	switch {
	case requested == nil || *requested == guest.Rsvp:
		return guest.Rsvp, nil
	case *requested == api.RsvpPendingRequest:
		return "", apperror.InvalidField("rsvp", "Only a guest can ask to attend.")
	case *requested == api.RsvpAccepted && guest.NeedsTicket:
		// Approval allows the purchase. Only the ticket gives the pass, however often the host approves.
		return api.RsvpInvited, nil
	default:
		return *requested, nil
	}
}

// saveGuest stores the details, the invitations, the replies and the ticket of guest.
func (l LockedList) saveGuest(guest Guest) error {
	if err := l.checkLinkSeats(guest); err != nil {
		return err
	}
	invitations, err := encodeJSONColumn(guest.SubEventInvitations)
	if err != nil {
		return err
	}
	replies, err := encodeJSONColumn(guest.SubEventReplies)
	if err != nil {
		return err
	}
	_, err = l.updateGuests([]uuid.UUID{guest.ID}, map[string]any{
		"name": guest.Name, "search_name": guest.SearchName, "phone": guest.Phone, "email": guest.Email,
		"max_party_size": guest.MaxPartySize, "group_name": guest.GroupName, "table_label": guest.TableLabel, "note": guest.Note,
		"rsvp": guest.Rsvp, "replied_at": guest.RepliedAt, "party_size": guest.PartySize, "needs_ticket": guest.NeedsTicket,
		"needs_approval": guest.NeedsApproval, "ticket_id": guest.TicketID, "ticket_tier_name": guest.TicketTierName,
		"is_refunded": guest.IsRefunded, "keeps_pass_after_refund": guest.KeepsPassAfterRefund,
		"sub_event_invitations": invitations, "sub_event_replies": replies,
	})
	return err
}
