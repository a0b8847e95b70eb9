package guestfiles

import (
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/listparser"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/optional"
)

// row is a checked entry of the file. Its details are normalized unless it is invalid.
type row struct {
	person
	key          string
	sheetName    string
	number       int
	exportedID   uuid.UUID
	hasPartySize bool
	// canRename is false where the name itself found the guest, so that a plainer spelling does not replace the stored one.
	canRename    bool
	status       api.ImportRowStatus
	message      string
	invalidField *api.GuestDetailName
	// match is the guest, or the other row, that this row is or may be.
	match *person
	event *events.Event
	// invitations holds what the row says of the sub-events of event.
	invitations api.SubEventInvitations
}

func newRow(event *events.Event, entry listparser.Entry, correction api.ImportCorrection) *row {
	if correction.MaxPartySize != nil {
		entry.PartySize = strconv.Itoa(*correction.MaxPartySize)
	}
	result := &row{
		event: event, key: entry.Key, sheetName: entry.SheetName, number: entry.RowNumber, exportedID: entry.GuestID,
		hasPartySize: entry.PartySize != "", canRename: correction.Name != nil, status: api.ImportRowStatusValid, message: entry.Warning,
	}
	result.details = guests.Details{
		Name: optional.GetOr(correction.Name, entry.Name), MaxPartySize: 1,
		Phone: optional.GetOr(correction.Phone, entry.Phone), Email: optional.GetOr(correction.Email, entry.Email),
		GroupName: optional.GetOr(correction.GroupName, entry.GroupName), TableLabel: optional.GetOr(correction.TableLabel, entry.TableLabel),
		Note: optional.GetOr(correction.Note, entry.Note),
	}
	if result.hasPartySize {
		partySize, isValid := listparser.ParsePartySize(entry.PartySize)
		if !isValid {
			result.markInvalid(api.GuestDetailNameMaxPartySize,
				fmt.Sprintf("“%s” isn’t a party size. Write a whole number, like 2.", truncateCell(entry.PartySize)))
			return result
		}
		result.details.MaxPartySize = partySize
	}
	details, err := result.details.Normalize()
	if validationError, isInvalid := errors.AsType[*apperror.Error](err); isInvalid {
		for field, message := range validationError.Fields {
			result.markInvalid(api.GuestDetailName(field), message)
		}
		return result
	}
	result.person = newPerson(details)
	result.location = formatLocation(entry)
	return result
}

func formatLocation(entry listparser.Entry) string {
	if entry.SheetName == "" {
		return fmt.Sprintf("row %d", entry.RowNumber)
	}
	return fmt.Sprintf("row %d of “%s”", entry.RowNumber, entry.SheetName)
}

func (r *row) markInvalid(field api.GuestDetailName, message string) {
	r.status, r.invalidField, r.message, r.match = api.ImportRowStatusInvalid, &field, message, nil
}

func (r *row) markPossibleDuplicate(match *person, message string) {
	r.status, r.match, r.message, r.canRename = api.ImportRowStatusPossibleDuplicate, match, message, true
}

func (r *row) markRepeated(original *person) {
	r.status, r.message = api.ImportRowStatusDuplicate, "Repeats "+original.location+"."
	if !r.hasContact() {
		r.message += " If this is someone else, add to their name or give a phone number."
	}
}

// markMatched makes the row an update of listed, or a duplicate if it changes nothing.
func (r *row) markMatched(listed *person) {
	r.match, r.status, listed.isMatched = listed, api.ImportRowStatusUpdated, true
	merged := r.mergeDetails()
	switch {
	case merged == listed.details && !r.changesSubEvents():
		r.status, r.message = api.ImportRowStatusDuplicate, "Already on your guest list."
	case !r.name.IsSimilar(listed.name, r.findSharedContact(listed) != ""): // Only an exported id matches such a row.
		r.message = fmt.Sprintf("%s takes over the reply, link and pass of %s. Untick this row if they are two people.", merged.Name, listed.details.Name)
	case listed.guest.HasPass() && merged.MaxPartySize < listed.guest.PartySize:
		r.message = fmt.Sprintf("They accepted for %d. Their pass will admit %d.", listed.guest.PartySize, merged.MaxPartySize)
	}
	r.details.MaxPartySize = merged.MaxPartySize
}

func (r *row) hasListedMatch() bool {
	return r.match != nil && r.match.guest != nil && r.match.guest.RemovedAt == nil
}
