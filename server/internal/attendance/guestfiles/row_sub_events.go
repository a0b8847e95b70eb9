package guestfiles

import (
	"cmp"
	"maps"
	"slices"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

func (r *row) applyReading(reading cellReading) {
	if r.invitations == nil {
		r.invitations = api.SubEventInvitations{}
	}
	maps.Copy(r.invitations, reading.changes)
	r.message = cmp.Or(r.message, reading.warning)
}

// buildNewGuest returns the group and the invitations that the row has as a new guest.
func (r *row) buildNewGuest() guests.Guest {
	guest := guests.Guest{GroupName: r.details.GroupName}
	guest.SubEventInvitations = guest.MergeInvitations(*r.event, r.invitations)
	return guest
}

// buildUpdatedGuest returns the matched guest with the group and the invitations that the row leaves them.
// A cell that states what already holds stores nothing, so an exported guest goes on following their group.
func (r *row) buildUpdatedGuest() guests.Guest {
	guest := *r.match.guest
	guest.GroupName = r.mergeDetails().GroupName
	changes := maps.Clone(r.invitations)
	for _, subEvent := range r.event.SubEvents {
		if key := subEvent.ID.String(); changes[key] == guest.IsInvitedTo(subEvent) {
			delete(changes, key)
		}
	}
	guest.SubEventInvitations = guest.MergeInvitations(*r.event, changes)
	return guest
}

func (r *row) changesSubEvents() bool {
	if !r.event.HasSeveralSubEvents() {
		return false
	}
	updated := r.buildUpdatedGuest()
	return slices.ContainsFunc(r.event.SubEvents, func(subEvent events.SubEvent) bool {
		return updated.IsInvitedTo(subEvent) != r.match.guest.IsInvitedTo(subEvent)
	})
}

// describeSubEvents adds the guest's sub-events, after and before the import, to response.
func (r *row) describeSubEvents(response api.ImportRow) api.ImportRow {
	if !r.event.HasSeveralSubEvents() {
		return response
	}
	listTitles := func(guest guests.Guest) *[]string {
		return new(database.MapRows(guest.ListSubEvents(*r.event), func(subEvent events.SubEvent) string { return subEvent.Title }))
	}
	if !r.hasListedMatch() {
		response.SubEventTitles = listTitles(r.buildNewGuest())
		return response
	}
	response.SubEventTitles = listTitles(r.buildUpdatedGuest())
	if r.changesSubEvents() {
		response.Match.PreviousSubEventTitles = listTitles(*r.match.guest)
	}
	return response
}
