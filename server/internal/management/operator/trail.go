package operator

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/core/audit"
	"ariya/internal/platform/database"
)

// TrailEntry is an audit entry with the people that it refers to. Both strings are empty once their account is deleted.
type TrailEntry struct {
	audit.Entry
	UserName string
	// IsByHost is whether the user was the host at the time.
	IsByHost bool
	// Contact is that of the staff assignment or the handover offer, or the name of an usher.
	Contact string
}

// DescribeRole returns what the entry's user was to the event.
func (e TrailEntry) DescribeRole() string {
	switch {
	case e.IsByHost:
		return "Host"
	case e.Action == audit.ActionDeclineHandover:
		return "Asked to host"
	case e.Action == audit.ActionLeaveGate:
		return "Usher"
	default:
		return "Co-host"
	}
}

// hostAtEntrySQL is the host at the time of a row of audit_entries: the sender of the next accepted offer, or else today's.
const hostAtEntrySQL = `coalesce((
	SELECT accepted.sender_id FROM handover_offers AS accepted
	JOIN audit_entries AS later ON later.event_id = accepted.event_id AND later.reference_id = accepted.id
	WHERE accepted.event_id = events.id AND later.action = 'accept_handover' AND later.sequence > audit_entries.sequence
	ORDER BY accepted.sequence LIMIT 1), events.host_id)`

var newestEntryFirst = database.KeysetOrder[TrailEntry, int64]{
	KeyColumn:    "audit_entries.sequence",
	IDColumn:     "audit_entries.id",
	IsDescending: true,
	GetPosition:  func(entry TrailEntry) (int64, uuid.UUID) { return entry.Sequence, entry.ID },
}

// ListTrail returns a page of the audit trail of eventID, newest first.
func (s *Service) ListTrail(ctx context.Context, eventID uuid.UUID, request database.PageRequest) (database.Page[TrailEntry], error) {
	query := s.DB.WithContext(ctx).Table("audit_entries").
		Select(`audit_entries.*, coalesce(users.display_name, '') AS user_name, audit_entries.user_id IS NOT DISTINCT FROM `+hostAtEntrySQL+` AS is_by_host,
		        coalesce(staff.phone, staff.email, usher.display_name, offer.phone, offer.email, '') AS contact`).
		Joins("JOIN events ON events.id = audit_entries.event_id").
		Joins("LEFT JOIN users ON users.id = audit_entries.user_id").
		Joins("LEFT JOIN staff_assignments AS staff ON staff.id = reference_id").
		Joins("LEFT JOIN users AS usher ON usher.id = staff.usher_id").
		Joins("LEFT JOIN handover_offers AS offer ON offer.id = reference_id").
		Where("audit_entries.event_id = ?", eventID)
	return database.FindPage(query, newestEntryFirst, request)
}
