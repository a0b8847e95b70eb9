package guests

import (
	"encoding/json"
	"fmt"
	"slices"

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
			switch {
			case contact == "", contact == update.Details.Phone, contact == update.Details.Email:
			case contact == guest.getInvitedContact(), contact == previous.Phone && guest.IsLinkOnWhatsApp:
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
	visibleIDs, err := l.findGuestsVisibleInApp(removedContacts)
	if err != nil {
		return fmt.Errorf("find users of removed contacts of event %s: %w", l.eventID, err)
	}
	return l.replaceLinks(slices.Concat(exposedIDs, contactedIDs, visibleIDs))
}

// findGuestsVisibleInApp returns the guests whose entry of contacts a user has verified. The app shows that user the link, sent or not.
func (l LockedList) findGuestsVisibleInApp(contacts []notify.GuestContact) (guestIDs []uuid.UUID, err error) {
	if len(contacts) == 0 {
		return nil, nil
	}
	encodedContacts, err := json.Marshal(contacts)
	if err != nil {
		return nil, err
	}
	err = l.tx.Raw(`
		SELECT guest_id FROM json_to_recordset(?::json) AS contact (guest_id uuid, recipient text)
		WHERE EXISTS (SELECT FROM users WHERE phone = recipient OR email = recipient)`, string(encodedContacts)).Scan(&guestIDs).Error
	return guestIDs, err
}

// MarkLinkOnWhatsApp records that a chat was opened with the phone of guestID, for which no message is stored.
func (l LockedList) MarkLinkOnWhatsApp(guestID uuid.UUID) error {
	return l.selectGuests().Where("id = ? AND phone IS NOT NULL AND NOT is_link_on_whatsapp", guestID).Update("is_link_on_whatsapp", true).Error
}

// getInvitedContact returns the contact that has the guest's latest invitation, or the empty string.
// It covers an invitation that has no stored message.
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
		UPDATE guests SET invite_token = link.value, invite_status = 'not_sent', invite_channel = NULL, invite_error = NULL, invite_sent_at = NULL,
		                  is_link_on_whatsapp = false
		FROM json_each_text(?::json) AS link WHERE guests.id = link.key::uuid`, string(encodedTokens)).Error
	if err != nil {
		return fmt.Errorf("replace links of %d guests of event %s: %w", len(guestIDs), l.eventID, err)
	}
	return l.notify.WithdrawGuestMessages(l.tx, guestIDs, "Their link was replaced before it could be sent.")
}
