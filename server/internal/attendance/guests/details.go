package guests

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/text"
)

// These limits repeat openapi/guests.yaml, which does not see the rows of an imported file.
const (
	maxNameLength  = 100
	maxGroupLength = 60
	maxTableLength = 40
	// MaxNoteLength is the most characters in a private note.
	MaxNoteLength = 500
	// MaxPartySize is the most people that one pass admits.
	MaxPartySize = 100
)

// Details is what a host types or imports about a guest. Only Name and MaxPartySize are required.
type Details struct {
	Name         string
	Phone        string
	Email        string
	MaxPartySize int
	GroupName    string
	TableLabel   string
	Note         string
}

// Normalize returns the details as they are stored, or the refusal of the first invalid field.
func (d Details) Normalize() (Details, error) {
	d.Name, d.GroupName, d.TableLabel = text.CleanLine(d.Name), text.CleanLine(d.GroupName), text.CleanLine(d.TableLabel)
	d.Note = text.CleanLine(d.Note)
	err := d.checkLimits()
	if err != nil {
		return Details{}, err
	}
	if d.Phone = strings.TrimSpace(d.Phone); d.Phone != "" {
		if d.Phone, err = contact.NormalizePhone("phone", d.Phone); err != nil {
			return Details{}, err
		}
	}
	if d.Email = strings.TrimSpace(d.Email); d.Email != "" {
		if d.Email, err = contact.NormalizeEmail("email", d.Email); err != nil {
			return Details{}, err
		}
	}
	return d, nil
}

func (d Details) checkLimits() error {
	switch {
	case d.Name == "":
		return apperror.InvalidField("name", "Enter the guest’s name.")
	case utf8.RuneCountInString(d.Name) > maxNameLength:
		return newLengthError("name", "name", maxNameLength)
	case utf8.RuneCountInString(d.GroupName) > maxGroupLength:
		return newLengthError("groupName", "group", maxGroupLength)
	case utf8.RuneCountInString(d.TableLabel) > maxTableLength:
		return newLengthError("tableLabel", "table", maxTableLength)
	case utf8.RuneCountInString(d.Note) > MaxNoteLength:
		return newLengthError("note", "note", MaxNoteLength)
	case d.MaxPartySize < 1 || d.MaxPartySize > MaxPartySize:
		return apperror.InvalidField("maxPartySize", fmt.Sprintf("The party size must be from 1 to %d.", MaxPartySize))
	default:
		return nil
	}
}

func newLengthError(field, label string, maxLength int) error {
	return apperror.InvalidField(field, fmt.Sprintf("The %s can have at most %d characters.", label, maxLength))
}

// GetDetails returns the fields that a host edits.
func (g Guest) GetDetails() Details {
	return Details{
		Name: g.Name, Phone: text.FromOptional(g.Phone), Email: text.FromOptional(g.Email),
		MaxPartySize: g.MaxPartySize, GroupName: g.GroupName, TableLabel: g.TableLabel, Note: g.Note,
	}
}

// withDetails returns the guest with normalized details, and a party that fits them.
func (g Guest) withDetails(details Details) Guest {
	g.Name, g.SearchName = details.Name, text.FoldForSearch(details.Name)
	g.Phone, g.Email = text.ToOptional(details.Phone), text.ToOptional(details.Email)
	g.GroupName, g.TableLabel, g.Note = details.GroupName, details.TableLabel, details.Note
	g.MaxPartySize, g.PartySize = details.MaxPartySize, min(g.PartySize, details.MaxPartySize)
	return g
}

func newInvitedGuest(details Details) Guest {
	return Guest{Rsvp: api.RsvpInvited, PartySize: 1}.withDetails(details)
}
