package invitations

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// sortKeySQL orders current events by their start, followed by finished ones, most recent first.
const sortKeySQL = `CASE WHEN events.status IN ('ended', 'cancelled')
	THEN 1e12 - extract(epoch FROM events.start_at) ELSE extract(epoch FROM events.start_at) END::bigint`

type sortedGuest struct {
	guests.Guest
	SortKey int64
}

var invitationOrder = database.Order[sortedGuest, int64]{
	KeyColumn:   "sort_key",
	IDColumn:    "id",
	GetPosition: func(row sortedGuest) (int64, uuid.UUID) { return row.SortKey, row.ID },
}

// ListInvitations returns a page of the caller's invitations. hasPass keeps the passes to open events.
func (s *Service) ListInvitations(ctx context.Context, hasPass bool, request database.PageRequest) (database.Page[Invitation], error) {
	db, user := s.DB.WithContext(ctx), auth.GetCaller(ctx)
	query := selectOwnGuests(db, user).
		Select("guests.*, " + sortKeySQL + " AS sort_key").
		Joins("JOIN events ON events.id = guests.event_id AND events.status <> 'draft' AND NOT events.is_cancelled_draft").
		Where("events.visibility = 'public' OR " + hasInvitationSQL)
	if hasPass {
		query = s.events.FilterOpen(query).Where("guests.rsvp = 'accepted'")
	} else { // Blocking a host hides their invitations, but never a pass that the user holds.
		query = query.Scopes(events.ExcludeBlockedHosts(user.ID))
	}
	page, err := database.FindPage(db.Table("(?) AS invitations", query), invitationOrder, request)
	if err != nil {
		return database.Page[Invitation]{}, err
	}

	eventsByID, err := s.findEvents(db, database.MapRows(page.Rows, func(row sortedGuest) uuid.UUID { return row.EventID }))
	invitations := database.MapRows(page.Rows, func(row sortedGuest) Invitation {
		return Invitation{Event: eventsByID[row.EventID], Guest: row.Guest}
	})
	return database.Page[Invitation]{Rows: invitations, NextCursor: page.NextCursor}, err
}

func (s *Service) findEvents(db *gorm.DB, eventIDs []uuid.UUID) (map[uuid.UUID]events.Event, error) {
	var rows []events.Event
	err := db.Where("id IN ?", eventIDs).Find(&rows).Error
	eventsByID := make(map[uuid.UUID]events.Event, len(rows))
	for _, event := range rows {
		eventsByID[event.ID] = event.AdvanceStatus(s.Clock.Now())
	}
	return eventsByID, err
}

// selectOwnGuests selects the guests of every event that belong to user.
func selectOwnGuests(db *gorm.DB, user auth.User) *gorm.DB {
	return db.Model(&guests.Guest{}).Where("guests.removed_at IS NULL").Scopes(guests.FilterByUser(user))
}
