package invitations

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

type sortedGuest struct {
	guests.Guest
	SortKey int64
}

var invitationOrder = database.KeysetOrder[sortedGuest, int64]{
	KeyColumn:   "sort_key",
	IDColumn:    "id",
	GetPosition: func(row sortedGuest) (int64, uuid.UUID) { return row.SortKey, row.ID },
}

// ListInvitations returns a page of the caller's invitations. hasPass keeps the passes to open events.
func (s *Service) ListInvitations(ctx context.Context, hasPass bool, request database.PageRequest) (database.Page[Invitation], error) {
	db, user := s.DB.WithContext(ctx), auth.GetCaller(ctx)
	query := guests.SelectOwnGuests(db, user).
		Select("guests.*, ? AS sort_key", events.BuildSortKey(guests.VisibleStartSQL, s.Clock.Now())).
		Joins("JOIN events ON events.id = guests.event_id AND " + events.WasPublishedSQL).
		Where("events.visibility = 'public' OR (guests.rsvp = 'pending_request' AND guests.invite_link_id IS NOT NULL) OR " + guests.HasInvitationSQL)
	if hasPass {
		query = s.Events.FilterOpen(query).Where("guests.rsvp = 'accepted'")
	} else { // Blocking a host hides their invitations, but never a pass that the user holds.
		query = query.Scopes(events.ExcludeBlockedHosts(user.ID))
	}
	page, err := database.FindPage(db.Table("(?) AS invitations", query), invitationOrder, request)
	if err != nil {
		return database.Page[Invitation]{}, err
	}
	ownGuests := database.MapRows(page.Rows, func(row sortedGuest) guests.Guest { return row.Guest })
	if err := checkins.LoadPageCheckIns(db, ownGuests); err != nil {
		return database.Page[Invitation]{}, err
	}

	eventIDs := database.MapRows(page.Rows, func(row sortedGuest) uuid.UUID { return row.EventID })
	askedByEventID, err := questions.ListAskedByEvent(db, eventIDs)
	if err != nil {
		return database.Page[Invitation]{}, err
	}
	eventsByID, err := s.findEvents(db, eventIDs)
	invitations := database.MapRows(ownGuests, func(row guests.Guest) Invitation {
		return Invitation{Event: guests.NarrowEvent(eventsByID[row.EventID], row), Guest: row, Questions: askedByEventID[row.EventID]}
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
