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
	UserName     string
	IsByHost     bool
	StaffContact string
}

var newestEntryFirst = database.KeysetOrder[TrailEntry, int64]{
	KeyColumn:    "sequence",
	IDColumn:     "audit_entries.id",
	IsDescending: true,
	GetPosition:  func(entry TrailEntry) (int64, uuid.UUID) { return entry.Sequence, entry.ID },
}

// ListTrail returns a page of the audit trail of eventID, newest first.
func (s *Service) ListTrail(ctx context.Context, eventID uuid.UUID, request database.PageRequest) (database.Page[TrailEntry], error) {
	query := s.DB.WithContext(ctx).Table("audit_entries").
		Select(`audit_entries.*, coalesce(display_name, '') AS user_name, audit_entries.user_id IS NOT DISTINCT FROM host_id AS is_by_host,
		        coalesce(staff.phone, staff.email, '') AS staff_contact`).
		Joins("JOIN events ON events.id = audit_entries.event_id").
		Joins("LEFT JOIN users ON users.id = audit_entries.user_id").
		Joins("LEFT JOIN staff_assignments AS staff ON staff.id = reference_id").
		Where("audit_entries.event_id = ?", eventID)
	return database.FindPage(query, newestEntryFirst, request)
}
