package guestfiles

import (
	"cmp"
	"slices"
	"strconv"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

// mergeDetails returns the matched guest's details after the row's update. An empty cell erases nothing.
func (r *row) mergeDetails() guests.Details {
	merged := r.match.details
	merged.Phone, merged.Email = cmp.Or(r.details.Phone, merged.Phone), cmp.Or(r.details.Email, merged.Email)
	merged.GroupName, merged.Note = cmp.Or(r.details.GroupName, merged.GroupName), cmp.Or(r.details.Note, merged.Note)
	if !guests.IsSameTable(r.details.TableLabel, merged.TableLabel) {
		merged.TableLabel = cmp.Or(r.details.TableLabel, merged.TableLabel)
	}
	if r.canRename {
		merged.Name = r.details.Name
	}
	if r.hasPartySize && r.match.guest.TicketID == nil { // A ticket admits one person.
		merged.MaxPartySize = r.details.MaxPartySize
	}
	return merged
}

func listChanges(from, to guests.Details) []api.ImportChange {
	return slices.DeleteFunc([]api.ImportChange{
		{Field: api.GuestDetailNameName, From: from.Name, To: to.Name},
		{Field: api.GuestDetailNamePhone, From: from.Phone, To: to.Phone},
		{Field: api.GuestDetailNameEmail, From: from.Email, To: to.Email},
		{Field: api.GuestDetailNameMaxPartySize, From: strconv.Itoa(from.MaxPartySize), To: strconv.Itoa(to.MaxPartySize)},
		{Field: api.GuestDetailNameGroupName, From: from.GroupName, To: to.GroupName},
		{Field: api.GuestDetailNameTableLabel, From: from.TableLabel, To: to.TableLabel},
		{Field: api.GuestDetailNameNote, From: from.Note, To: to.Note},
	}, func(change api.ImportChange) bool { return change.From == change.To })
}
