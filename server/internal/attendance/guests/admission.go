package guests

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

const (
	// isAdmissibleSQL is Guest.IsAdmissible in SQL.
	isAdmissibleSQL = "guests.rsvp IN ('invited', 'accepted') AND NOT guests.needs_ticket AND " + isListedSQL
	// lastAdmissibleAtSQL is Guest.LastAdmissibleAt after a write at the time in its parameter. It reads the row as it was before.
	lastAdmissibleAtSQL = "CASE WHEN " + isAdmissibleSQL + " THEN ?::timestamptz ELSE guests.last_admissible_at END"
	// PassSizeSQL is Guest.GetPassSize in SQL.
	PassSizeSQL = "CASE WHEN guests.rsvp = 'invited' THEN guests.max_party_size ELSE guests.party_size END"
)

// eligibilityColumns decide which checkpoints admit a guest. Their sub-event replies and invitations are written with one of them.
var eligibilityColumns = []string{"rsvp", "needs_ticket", "group_name"}

// EligibilityHook runs in the transaction that wrote one of the eligibilityColumns of guestIDs, with their list locked.
type EligibilityHook func(tx *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) error

// PastEligibility holds the fields of a Guest that decided their checkpoints until EndedAt.
type PastEligibility struct {
	GroupName           string              `json:"groupName"`
	TicketTierID        *uuid.UUID          `json:"ticketTierId"`
	SubEventInvitations map[uuid.UUID]bool  `json:"subEventInvitations"`
	SubEventReplies     api.SubEventReplies `json:"subEventReplies"`
	EndedAt             time.Time           `json:"endedAt"`
}

// IsAdmissible reports whether a gate admits the guest. A printed card or a search admits one who has not replied.
func (g Guest) IsAdmissible() bool {
	return (g.Rsvp == api.RsvpInvited || g.Rsvp == api.RsvpAccepted) && !g.NeedsTicket && g.RemovedAt == nil
}

// WasAdmissibleAfter reports whether a write later than timestamp found the guest admissible.
// A timestamp before the guest's creation comes from a wrong clock, and proves nothing.
func (g Guest) WasAdmissibleAfter(timestamp time.Time) bool {
	return g.LastAdmissibleAt != nil && timestamp.Before(*g.LastAdmissibleAt) && !timestamp.Before(g.CreatedAt)
}

// ListStatesSince returns the guest as they are, and a copy with each PastEligibility that ended after timestamp.
func (g Guest) ListStatesSince(timestamp time.Time) []Guest {
	states := []Guest{g}
	for _, past := range g.EligibilityHistory {
		if timestamp.Before(past.EndedAt) {
			state := g
			state.GroupName, state.TicketTierID = past.GroupName, past.TicketTierID
			state.SubEventInvitations, state.SubEventReplies = past.SubEventInvitations, past.SubEventReplies
			states = append(states, state)
		}
	}
	return states
}

// GetPassSize returns the most people whom the pass admits: the whole invitation until the guest replies.
func (g Guest) GetPassSize() int {
	if g.Rsvp == api.RsvpInvited {
		return g.MaxPartySize
	}
	return g.PartySize
}
