package events

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// sortKeySQL orders current events by their start, followed by finished ones, most recent first.
// The constant exceeds twice any Unix time that a request can hold.
const sortKeySQL = `CASE WHEN status IN ('ended', 'cancelled') OR end_at <= ?
	THEN 1e12 - extract(epoch FROM start_at) ELSE extract(epoch FROM start_at) END::bigint`

// Membership is an event that the caller hosts or staffs.
type Membership struct {
	Event
	Role    api.Role
	SortKey int64
}

var membershipOrder = database.Order[Membership, int64]{
	KeyColumn:   "sort_key",
	IDColumn:    "id",
	GetPosition: func(row Membership) (int64, uuid.UUID) { return row.SortKey, row.ID },
}

// ListMemberships returns a page of the events that the caller hosts or staffs.
func (s *Service) ListMemberships(ctx context.Context, page database.PageRequest) (database.Page[Membership], error) {
	db, user := s.DB.WithContext(ctx), auth.GetCaller(ctx)
	hostedIDs := db.Model(&Event{}).Select("id").Where("host_id = ?", user.ID)
	staffedIDs := selectAssignments(db, user).Select("event_id")
	staffRole := selectStaffRole(db, user).Where("event_id = events.id")
	memberships := db.Model(&Event{}).
		Select("events.*, CASE WHEN host_id = ? THEN 'host' ELSE (?) END AS role, "+sortKeySQL+" AS sort_key",
			user.ID, staffRole, s.Clock.Now().Add(-endDelay)).
		Where("id IN (? UNION ?)", hostedIDs, staffedIDs)
	return database.FindPage(db.Table("(?) AS memberships", memberships), membershipOrder, page)
}
