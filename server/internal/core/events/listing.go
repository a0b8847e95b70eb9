package events

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// BuildSortKey returns an expression on the events table that orders the events which are current at now
// by startSQL, followed by finished ones, most recent first. 1e12 exceeds twice any Unix time in a request.
func BuildSortKey(startSQL string, now time.Time) clause.Expr {
	return gorm.Expr(`CASE WHEN events.status IN ('ended', 'cancelled') OR events.end_at <= ?
		THEN 1e12 - extract(epoch FROM `+startSQL+`) ELSE extract(epoch FROM `+startSQL+`) END::bigint`, now.Add(-endDelay))
}

// Membership is an event that the caller hosts or staffs.
type Membership struct {
	Event
	Role    api.Role
	SortKey int64
}

var membershipOrder = database.KeysetOrder[Membership, int64]{
	KeyColumn:   "sort_key",
	IDColumn:    "id",
	GetPosition: func(row Membership) (int64, uuid.UUID) { return row.SortKey, row.ID },
}

// ListMemberships returns a page of the events that the caller hosts or staffs.
func (s *Service) ListMemberships(ctx context.Context, page database.PageRequest) (database.Page[Membership], error) {
	db, user := s.DB.WithContext(ctx), auth.GetCaller(ctx)
	hostedIDs := db.Model(&Event{}).Select("id").Where("host_id = ?", user.ID)
	staffedIDs := selectAssignments(db, user.Phone, user.Email).Select("event_id")
	staffRole := selectStaffRole(db, user.Phone, user.Email).Where("event_id = events.id")
	memberships := db.Model(&Event{}).
		Select("events.*, CASE WHEN host_id = ? THEN 'host' ELSE (?) END AS role, ? AS sort_key",
			user.ID, staffRole, BuildSortKey("events.start_at", s.Clock.Now())).
		Where("id IN (? UNION ?)", hostedIDs, staffedIDs)
	return database.FindPage(db.Table("(?) AS memberships", memberships), membershipOrder, page)
}
