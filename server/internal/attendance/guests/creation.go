package guests

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// AddGuest adds one guest, and refuses a duplicate.
func (s *Service) AddGuest(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.GuestInput) (Guest, error) {
	details, err := Details{
		Name:         input.Name,
		Phone:        text.FromOptional(input.Phone),
		Email:        text.FromOptional(input.Email),
		MaxPartySize: optional.GetOr(input.MaxPartySize, 1),
		GroupName:    text.FromOptional(input.GroupName),
		TableLabel:   text.FromOptional(input.TableLabel),
		Note:         text.FromOptional(input.Note),
	}.Normalize()
	if err != nil {
		return Guest{}, err
	}
	insert := func(tx *gorm.DB, guestID uuid.UUID) (Guest, error) {
		list, err := s.LockList(tx, eventID)
		if err != nil {
			return Guest{}, err
		}
		guest := newInvitedGuest(details)
		if input.Rsvp != nil && *input.Rsvp == api.GuestInputRsvpAccepted {
			guest = list.newAcceptedGuest(details)
		}
		if err := list.checkNotDuplicate(guest); err != nil {
			return Guest{}, err
		}
		if guest, err = list.applyInvitations(guest, input.SubEventInvitations); err != nil {
			return Guest{}, err
		}
		guest.ID = guestID
		return list.addGuest(guest)
	}
	load := func(tx *gorm.DB, guestID uuid.UUID) (Guest, error) { return GetGuest(tx, eventID, guestID) }
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("guests:"+eventID.String(), key, input), insert, load)
}

// Invitee is a guest to add, with normalized Details.
type Invitee struct {
	Details             Details
	SubEventInvitations map[uuid.UUID]bool
}

// AddInvitedGuests adds a guest for each of invitees. The caller leaves out duplicates.
func (l LockedList) AddInvitedGuests(invitees []Invitee) error {
	return l.addGuests(database.MapRows(invitees, func(invitee Invitee) Guest {
		guest := newInvitedGuest(invitee.Details)
		guest.SubEventInvitations = invitee.SubEventInvitations
		return guest
	}))
}

// CreateNumberedCards adds cardCount accepted guests named "Card 001" onwards, after the event's last card.
func (l LockedList) CreateNumberedCards(cardCount, partySize int) ([]Guest, error) {
	// Removed cards count too, because their numbers may be in print.
	var lastNumber int
	err := l.tx.Model(&Guest{}).Select("coalesce(max(card_number), 0)").Where("event_id = ?", l.eventID).Scan(&lastNumber).Error
	if err != nil {
		return nil, err
	}
	cards := make([]Guest, cardCount)
	for index := range cards {
		number := lastNumber + index + 1
		cards[index] = l.newAcceptedGuest(Details{Name: fmt.Sprintf("Card %03d", number), MaxPartySize: partySize})
		cards[index].CardNumber = &number
	}
	return cards, l.addGuests(cards)
}

func (l LockedList) addGuest(guest Guest) (Guest, error) {
	newGuests := []Guest{guest}
	err := l.addGuests(newGuests)
	return newGuests[0], err
}

func (l LockedList) addGuests(newGuests []Guest) error {
	if err := CheckCapacity(l.tx, l.eventID, len(newGuests)); err != nil {
		return err
	}
	return l.insertGuests(newGuests)
}

func (l LockedList) newAcceptedGuest(details Details) Guest {
	return Guest{Rsvp: api.RsvpAccepted, RepliedAt: &l.now, PartySize: details.MaxPartySize}.withDetails(details)
}

// writeList runs write in a transaction of its own, with the event's list locked.
func writeList[Result any](ctx context.Context, s *Service, eventID uuid.UUID, write func(LockedList) (Result, error)) (Result, error) {
	var result Result
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.LockList(tx, eventID)
		if err != nil {
			return err
		}
		result, err = write(list)
		return err
	})
	return result, err
}
