package guests

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// linkSeatsSQL is Guest.countLinkSeats in SQL.
const linkSeatsSQL = "CASE WHEN guests.rsvp IN ('invited', 'accepted') THEN " + PassSizeSQL + " ELSE 0 END"

// SeatLimitFinder returns the seat limit of an invite link, or nil for a link without one or a removed link.
// The owner of the links implements it, because that package imports this one.
type SeatLimitFinder func(tx *gorm.DB, linkID uuid.UUID) (*int, error)

// LinkSeats counts the people who came through one invite link.
type LinkSeats struct {
	InviteLinkID uuid.UUID
	TakenCount   int
	// PendingCount is the people who await approval.
	PendingCount int
}

// CountLinkSeats returns the seats of linkIDs by link. A link without guests has the zero value.
func CountLinkSeats(db *gorm.DB, linkIDs ...uuid.UUID) (map[uuid.UUID]LinkSeats, error) {
	var rows []LinkSeats
	err := db.Model(&Guest{}).Where(isListedSQL).Where("invite_link_id IN ?", linkIDs).Group("invite_link_id").
		Select("invite_link_id, sum(" + linkSeatsSQL + ") AS taken_count, " +
			"coalesce(sum(party_size) FILTER (WHERE rsvp = 'pending_request'), 0) AS pending_count").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count seats of invite links %v: %w", linkIDs, err)
	}
	seatsByLinkID := make(map[uuid.UUID]LinkSeats, len(rows))
	for _, row := range rows {
		seatsByLinkID[row.InviteLinkID] = row
	}
	return seatsByLinkID, nil
}

// countLinkSeats differs from CountSeats in that a guest who awaits a ticket holds a seat, so no payment is refused for the lack of one.
func (g Guest) countLinkSeats() int {
	if g.Rsvp != api.RsvpInvited && g.Rsvp != api.RsvpAccepted {
		return 0
	}
	return g.GetPassSize()
}

// NeedsLinkSeat reports whether the guest came through an invite link and holds none of its seats.
func (g Guest) NeedsLinkSeat() bool {
	return g.InviteLinkID != nil && g.countLinkSeats() == 0
}

// CheckTicketSeats returns a conflict if the invite link of guest lacks the seats that AttachTicket would take.
func (l LockedList) CheckTicketSeats(guest Guest) error {
	if !guest.NeedsLinkSeat() {
		return nil
	}
	guest.Rsvp = api.RsvpAccepted
	if guest.NeedsTicket {
		guest.PartySize = 1
	}
	return l.checkLinkSeats(guest)
}

// checkLinkSeats refuses to store guest with more seats than their invite link has left.
// Keeping or returning seats is always allowed, also under a limit that the host has lowered.
func (l LockedList) checkLinkSeats(guest Guest) error {
	if guest.InviteLinkID == nil {
		return nil
	}
	seatLimit, err := l.findSeatLimit(l.tx, *guest.InviteLinkID)
	if err != nil || seatLimit == nil {
		return err
	}
	var stored struct{ OwnCount, OthersCount int }
	err = l.selectGuests().Where("invite_link_id = ?", guest.InviteLinkID).
		Select("coalesce(sum("+linkSeatsSQL+") FILTER (WHERE id = ?), 0) AS own_count, "+
			"coalesce(sum("+linkSeatsSQL+") FILTER (WHERE id <> ?), 0) AS others_count", guest.ID, guest.ID).Scan(&stored).Error
	if err != nil {
		return fmt.Errorf("count seats of invite link %s: %w", guest.InviteLinkID, err)
	}
	if availableCount := max(*seatLimit-stored.OthersCount, stored.OwnCount); guest.countLinkSeats() > availableCount {
		return newLinkFullError(availableCount)
	}
	return nil
}

// filterByLinkSeats returns the candidates for whom their invite links have seats, oldest first. As stored, none of them holds one.
func (l LockedList) filterByLinkSeats(candidates []Guest) ([]Guest, error) {
	candidatesByLinkID := map[uuid.UUID][]Guest{}
	for _, guest := range candidates {
		candidatesByLinkID[*guest.InviteLinkID] = append(candidatesByLinkID[*guest.InviteLinkID], guest)
	}
	var seated []Guest
	for linkID, linkCandidates := range candidatesByLinkID {
		seatLimit, err := l.findSeatLimit(l.tx, linkID)
		if err != nil {
			return nil, err
		}
		seatsByLinkID, err := CountLinkSeats(l.tx, linkID)
		if err != nil {
			return nil, err
		}
		takenCount := seatsByLinkID[linkID].TakenCount
		slices.SortFunc(linkCandidates, func(left, right Guest) int { return left.CreatedAt.Compare(right.CreatedAt) })
		for _, guest := range linkCandidates {
			if seatLimit == nil || takenCount+guest.countLinkSeats() <= *seatLimit {
				takenCount += guest.countLinkSeats()
				seated = append(seated, guest)
			}
		}
	}
	return seated, nil
}

// newLinkFullError is worded for both a guest who replies and a host who approves.
func newLinkFullError(availableCount int) error {
	reason := "This invite link is full."
	if availableCount > 0 {
		reason = fmt.Sprintf("This invite link only has room for a party of %d.", availableCount)
	}
	return apperror.Conflict("link_full", reason+" The host can raise its seat limit.")
}
