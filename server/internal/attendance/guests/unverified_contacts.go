package guests

import (
	"github.com/google/uuid"

	"ariya/internal/api"
)

// verifyContact gives an unverified entry to the proven owner of its contact. Whoever typed that contact has the
// entry's link and pass, so both are replaced, unless previousInviteToken shows that the owner typed it.
func (l LockedList) verifyContact(guest Guest, previousInviteToken string) (Guest, error) {
	if !guest.IsContactUnverified {
		return guest, nil
	}
	guest.IsContactUnverified = false
	if err := l.markContactsVerified(guest.ID); err != nil {
		return Guest{}, err
	}
	if guest.InviteToken == previousInviteToken {
		return guest, nil
	}
	return l.reissueGuest(guest)
}

// ReplaceUnverifiedLinks precedes a host's invitation, so that only its recipient has the link in it.
// It returns the number of invitees whose link it replaced. A link that leads to a pass or a checkout stays.
func (l LockedList) ReplaceUnverifiedLinks(invitees ...Guest) (int, error) {
	var guestIDs []uuid.UUID
	for _, guest := range invitees {
		isAwaitingTicket := guest.NeedsTicket && guest.Rsvp == api.RsvpInvited
		if guest.IsContactUnverified && !guest.HasPass() && !isAwaitingTicket {
			guestIDs = append(guestIDs, guest.ID)
		}
	}
	if err := l.markContactsVerified(guestIDs...); err != nil {
		return 0, err
	}
	return len(guestIDs), l.replaceLinks(guestIDs)
}

func (l LockedList) markContactsVerified(guestIDs ...uuid.UUID) error {
	_, err := l.updateGuests(guestIDs, map[string]any{"is_contact_unverified": false})
	return err
}
