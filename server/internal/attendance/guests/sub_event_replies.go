package guests

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// replyPrecedence lists the replies to a sub-event. The first that a guest has for any of theirs is their overall reply.
var replyPrecedence = []api.Rsvp{api.RsvpAccepted, api.RsvpInvited, api.RsvpDeclined}

// GetReplyTo returns the guest's reply to one of their sub-events. One that they have not answered takes their overall reply.
// An acceptance counts only once the guest is accepted, which can take an approval or a ticket.
func (g Guest) GetReplyTo(subEventID uuid.UUID) api.Rsvp {
	reply := g.SubEventReplies[subEventID.String()]
	if g.Rsvp == api.RsvpAccepted || g.Rsvp == api.RsvpInvited && reply == api.RsvpDeclined {
		return cmp.Or(reply, g.Rsvp)
	}
	return g.Rsvp
}

// BuildReplySQL returns Guest.GetReplyTo in SQL.
func BuildReplySQL(subEventID uuid.UUID) string {
	return fmt.Sprintf(
		"(CASE WHEN guests.rsvp = 'accepted' OR guests.rsvp = 'invited' AND %[1]s = 'declined' THEN coalesce(%[1]s, guests.rsvp) ELSE guests.rsvp END)",
		"guests.sub_event_replies ->> '"+subEventID.String()+"'")
}

// listReplies returns the reply to each of the guest's sub-events, or nil for an event with one.
func (g Guest) listReplies(event events.Event) api.SubEventReplies {
	if !event.HasSeveralSubEvents() {
		return nil
	}
	replies := api.SubEventReplies{}
	for _, subEvent := range g.ListSubEvents(event) {
		replies[subEvent.ID.String()] = g.GetReplyTo(subEvent.ID)
	}
	return replies
}

// combineReplies returns the reply to each of the guest's sub-events, with fallback for those that replies omits, and the overall reply.
func (g Guest) combineReplies(event events.Event, replies api.SubEventReplies, fallback api.Rsvp) (api.SubEventReplies, api.Rsvp) {
	combined := api.SubEventReplies{}
	for _, subEvent := range g.ListSubEvents(event) {
		combined[subEvent.ID.String()] = cmp.Or(replies[subEvent.ID.String()], fallback)
	}
	given := slices.Collect(maps.Values(combined))
	for _, reply := range replyPrecedence {
		if slices.Contains(given, reply) {
			return combined, reply
		}
	}
	return combined, fallback
}

// applySubEventReplies returns guest with replies, and the overall reply. rsvp answers the sub-events that replies omits.
func (l LockedList) applySubEventReplies(guest Guest, rsvp api.Rsvp, replies api.SubEventReplies) (Guest, api.Rsvp, error) {
	guest.SubEventReplies = nil
	if len(replies) == 0 {
		return guest, rsvp, nil
	}
	event, err := l.getEvent()
	if err != nil {
		return Guest{}, "", err
	}
	combined, overall := guest.combineReplies(event, replies, rsvp)
	for _, reply := range combined {
		if !slices.Contains(replyPrecedence, reply) {
			return Guest{}, "", apperror.InvalidField("subEventReplies", "Choose to accept or decline each session.")
		}
		if reply != overall {
			guest.SubEventReplies = combined
		}
	}
	return guest, overall, nil
}

// acceptCheckedInSubEvents returns replies with an acceptance for each sub-event that has
// admitted guest, so that a plain decline on Saturday leaves Friday as it was.
func (l LockedList) acceptCheckedInSubEvents(guest Guest, rsvp api.Rsvp, replies api.SubEventReplies) (api.SubEventReplies, error) {
	if rsvp == api.RsvpAccepted && len(replies) == 0 {
		return replies, nil
	}
	if err := l.loadCheckIns(l.tx, &guest); err != nil || guest.CheckedInAt == nil {
		return replies, err
	}
	event, err := l.getEvent()
	if err != nil || !event.HasSeveralSubEvents() {
		return replies, err
	}

	invited, fallback := guest.ListSubEvents(event), api.RsvpAccepted
	checkedIn := slices.DeleteFunc(slices.Clone(invited), func(subEvent events.SubEvent) bool { return !guest.IsCheckedInAt(subEvent.ID) })
	if len(checkedIn) == len(invited) { // No other sub-event is left for rsvp to answer.
		fallback = rsvp
	}
	merged := api.SubEventReplies{}
	maps.Copy(merged, replies)
	for _, subEvent := range checkedIn {
		if cmp.Or(replies[subEvent.ID.String()], fallback) != api.RsvpAccepted {
			return nil, errAlreadyCheckedIn
		}
		merged[subEvent.ID.String()] = api.RsvpAccepted
	}
	return merged, nil
}

// applyHostReplies returns guest with the sub-event replies of changes, and the overall reply that changes requests, if any.
func (l LockedList) applyHostReplies(guest Guest, changes api.GuestChanges) (Guest, *api.Rsvp, error) {
	// An approval keeps the replies that came with the request.
	if len(changes.SubEventReplies) == 0 && (changes.Rsvp == nil || !guest.HasInvitation()) {
		return guest, changes.Rsvp, nil
	}
	replies := api.SubEventReplies{}
	if changes.Rsvp == nil {
		maps.Copy(replies, guest.SubEventReplies)
	}
	maps.Copy(replies, changes.SubEventReplies)
	guest, overall, err := l.applySubEventReplies(guest, *cmp.Or(changes.Rsvp, &guest.Rsvp), replies)
	return guest, &overall, err
}

// SyncOverallReplies keeps each overall reply true to the guest's sub-events after those have changed. It is one of events.Service.SubEventHooks.
func (s *Service) SyncOverallReplies(tx *gorm.DB, _, edited events.Event) error {
	list, err := s.LockList(tx, edited.ID)
	if err != nil {
		return err
	}
	return list.syncAllOverallReplies()
}

func (l LockedList) syncAllOverallReplies() error {
	var rows []Guest
	if err := l.selectGuests().Where("sub_event_replies IS NOT NULL").Find(&rows).Error; err != nil {
		return fmt.Errorf("read guests of event %s with sub-event replies: %w", l.eventID, err)
	}
	return l.syncOverallReplies(rows)
}

// syncOverallReplies leaves SubEventReplies as it is, so that inviting a guest again restores their acceptance.
// A guest whose invite link has no seats left for them stays declined.
func (l LockedList) syncOverallReplies(rows []Guest) error {
	rows = slices.DeleteFunc(slices.Clone(rows), func(guest Guest) bool {
		return guest.SubEventReplies == nil || !guest.HasInvitation() || guest.NeedsTicket || guest.TicketID != nil
	})
	if len(rows) == 0 {
		return nil
	}
	event, err := l.getEvent()
	if err != nil {
		return err
	}
	var changed, restored []Guest
	for _, guest := range rows {
		previous := guest
		switch _, guest.Rsvp = guest.combineReplies(event, guest.SubEventReplies, guest.Rsvp); {
		case guest.Rsvp == previous.Rsvp:
		case previous.NeedsLinkSeat():
			restored = append(restored, guest)
		default:
			changed = append(changed, guest)
		}
	}
	// changed is stored first, because it can free seats.
	if err := l.storeOverallReplies(changed); err != nil {
		return err
	}
	if restored, err = l.filterByLinkSeats(restored); err != nil {
		return err
	}
	return l.storeOverallReplies(restored)
}

func (l LockedList) storeOverallReplies(rows []Guest) error {
	guestIDsByReply := map[api.Rsvp][]uuid.UUID{}
	for _, guest := range rows {
		guestIDsByReply[guest.Rsvp] = append(guestIDsByReply[guest.Rsvp], guest.ID)
	}
	for reply, guestIDs := range guestIDsByReply {
		if _, err := l.updateGuests(guestIDs, map[string]any{"rsvp": reply}); err != nil {
			return err
		}
	}
	return nil
}
