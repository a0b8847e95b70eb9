package guests

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// Segment narrows a guest list to a group, a table and a sub-event. A nil field matches every guest.
type Segment struct {
	// GroupName is empty for the guests without a group.
	GroupName *string
	// TableLabel is empty for the guests who need a seat and have none.
	TableLabel *string
	// SubEventID is uuid.Nil for the guests who are invited to no sub-event.
	SubEventID *uuid.UUID
}

// GroupRenameHook updates the copies of a group's name that another package stores. The guest list is locked.
type GroupRenameHook func(tx *gorm.DB, eventID uuid.UUID, groupName, newName string) error

// FilterBySegment keeps the guests of segment.
func FilterBySegment(event events.Event, segment Segment) Scope {
	return func(query *gorm.DB) *gorm.DB {
		if segment.GroupName != nil {
			query = query.Where("guests.group_name = ?", *segment.GroupName)
		}
		if segment.SubEventID != nil {
			query = filterBySubEvent(query, event, *segment.SubEventID)
		}
		switch {
		case segment.TableLabel == nil:
			return query
		case *segment.TableLabel == "":
			return query.Where("guests.table_label = ''").Where(BuildNeedsTableSQL(event))
		default:
			return query.Where("guests.table_label = ?", *segment.TableLabel)
		}
	}
}

// ListGroups returns the groups that an event's guests are in, by name.
func (s *Service) ListGroups(ctx context.Context, event events.Event) ([]api.GuestGroup, error) {
	groups := []api.GuestGroup{}
	err := SelectTotals(s.DB.WithContext(ctx), event.ID).Where("group_name <> ''").
		Select("group_name AS name, sum(guest_count) AS guest_count, coalesce(sum("+PassSizeSQL+") FILTER (WHERE ?), 0) AS seat_count", BuildNeedsTableSQL(event)).
		Group("group_name").Order("lower(group_name), group_name").Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("list groups of event %s: %w", event.ID, err)
	}
	return groups, nil
}

// RenameGroup moves the guests of groupName to newName, which can be an existing group, and returns their number.
func (s *Service) RenameGroup(ctx context.Context, eventID uuid.UUID, groupName, newName string) (int, error) {
	if newName = text.CleanLine(newName); newName == "" {
		return 0, apperror.InvalidField("newName", "Enter the group’s name.")
	}
	var movedCount int
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		// The audiences are in the event's row, which precedes the list in the lock order.
		event, err := s.Events.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		list, err := s.LockList(tx, eventID)
		if err != nil {
			return err
		}
		if err := list.renameAudienceGroup(event, groupName, newName); err != nil {
			return err
		}
		for _, hook := range s.GroupRenameHooks {
			if err := hook(tx, eventID, groupName, newName); err != nil {
				return err
			}
		}
		if movedCount, err = list.replaceValue("group_name", groupName, newName); err != nil || !event.HasSeveralSubEvents() {
			return err
		}
		return list.syncAllOverallReplies()
	})
	return movedCount, err
}

// replaceValue sets column to newValue on the guests who have value in it, and returns their number.
func (l LockedList) replaceValue(column, value, newValue string) (int, error) {
	var guestIDs []uuid.UUID
	if err := l.selectGuests().Where(map[string]any{column: value}).Pluck("id", &guestIDs).Error; err != nil {
		return 0, fmt.Errorf("find guests of event %s by %s: %w", l.eventID, column, err)
	}
	return l.updateGuests(guestIDs, map[string]any{column: newValue})
}
