package guests

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/notify"
)

// applyContactChanges follows a host's edits. A link that went to a contact which its guest no longer has may be with
// a stranger, so it is replaced. Any other change of contact only clears the invitation's failure.
func (l LockedList) applyContactChanges(updates []DetailsUpdate) error {
	var changedIDs, exposedIDs []uuid.UUID
	var removedContacts []notify.GuestContact
	for _, update := range updates {
		guest, previous := update.Guest, update.Guest.GetDetails()
		if previous.Phone == update.Details.Phone && previous.Email == update.Details.Email {
			continue
		}
		changedIDs = append(changedIDs, guest.ID)
		for _, contact := range []string{previous.Phone, previous.Email} {
			switch contact {
			case "", update.Details.Phone, update.Details.Email:
			case guest.getInvitedContact():
				exposedIDs = append(exposedIDs, guest.ID)
			default:
				removedContacts = append(removedContacts, notify.GuestContact{GuestID: guest.ID, Recipient: contact})
			}
		}
	}
	if _, err := l.updateGuests(changedIDs, InviteState{Status: api.InviteStatusNotSent}.toColumns(l.now), "invite_error IS NOT NULL"); err != nil {
		return err
	}
	contactedIDs, err := notify.FindContactedGuests(l.tx, removedContacts)
	if err != nil {
		return fmt.Errorf("find messages to removed contacts of event %s: %w", l.eventID, err)
	}
	return l.replaceLinks(append(exposedIDs, contactedIDs...))
}

// getInvitedContact returns the contact that has the guest's latest invitation, or the empty string.
// It covers WhatsApp, of which no message is stored.
func (g Guest) getInvitedContact() string {
	switch {
	case g.InviteStatus != api.InviteStatusSent || g.InviteChannel == nil:
		return ""
	case *g.InviteChannel == api.InviteChannelEmail:
		return g.GetDetails().Email
	default:
		return g.GetDetails().Phone
	}
}

// replaceLinks gives each of guestIDs a new link that has not been sent. Passes stay valid.
func (l LockedList) replaceLinks(guestIDs []uuid.UUID) error {
	if len(guestIDs) == 0 {
		return nil
	}
	tokenByGuestID := make(map[uuid.UUID]string, len(guestIDs))
	for _, guestID := range guestIDs {
		tokenByGuestID[guestID] = generateInviteToken()
	}
	encodedTokens, err := json.Marshal(tokenByGuestID)
	if err != nil {
		return err
	}
	// Scanners download none of these columns, so the versions stay.
	err = l.tx.Exec(`
		UPDATE guests SET invite_token = link.value, invite_status = 'not_sent', invite_channel = NULL, invite_error = NULL, invite_sent_at = NULL
		FROM json_each_text(?::json) AS link WHERE guests.id = link.key::uuid`, string(encodedTokens)).Error
	if err != nil {
		return fmt.Errorf("replace links of %d guests of event %s: %w", len(guestIDs), l.eventID, err)
	}
	return l.notify.WithdrawGuestMessages(l.tx, guestIDs, "Their link was replaced before it could be sent.")
}
