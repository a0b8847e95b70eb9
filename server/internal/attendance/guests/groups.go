package guests

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// Segment narrows a guest list to a group, a table or both. A nil field matches every guest.
type Segment struct {
	// GroupName is empty for the guests without a group.
	GroupName *string
	// TableLabel is empty for the guests who need a seat and have none.
	TableLabel *string
}

// GroupRenameHook updates the copies of a group's name that another package stores. The guest list is locked.
type GroupRenameHook func(tx *gorm.DB, eventID uuid.UUID, groupName, newName string) error

// FilterBySegment keeps the guests of segment.
func FilterBySegment(segment Segment) Scope {
	return func(query *gorm.DB) *gorm.DB {
		if segment.GroupName != nil {
			query = query.Where("guests.group_name = ?", *segment.GroupName)
		}
		switch {
		case segment.TableLabel == nil:
			return query
		case *segment.TableLabel == "":
			return query.Where(IsUnseatedSQL)
		default:
			return query.Where("guests.table_label = ?", *segment.TableLabel)
		}
	}
}

// ListGroups returns the groups that an event's guests are in, by name.
func (s *Service) ListGroups(ctx context.Context, eventID uuid.UUID) ([]api.GuestGroup, error) {
	groups := []api.GuestGroup{}
	err := SelectGuests(s.DB.WithContext(ctx), eventID).Where("group_name <> ''").
		Select("group_name AS name, count(*) AS guest_count, coalesce(sum(" + PassSizeSQL + ") FILTER (WHERE " + NeedsSeatSQL + "), 0) AS seat_count").
		Group("group_name").Order("lower(group_name), group_name").Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("list groups of event %s: %w", eventID, err)
	}
	return groups, nil
}

// RenameGroup moves the guests of groupName to newName, which can be an existing group, and returns their number.
func (s *Service) RenameGroup(ctx context.Context, eventID uuid.UUID, groupName, newName string) (int, error) {
	if newName = text.CleanLine(newName); newName == "" {
		return 0, apperror.InvalidField("newName", "Enter the group’s name.")
	}
	return writeList(ctx, s, eventID, func(list LockedList) (int, error) {
		for _, hook := range s.GroupRenameHooks {
			if err := hook(list.tx, eventID, groupName, newName); err != nil {
				return 0, err
			}
		}
		return list.replaceValue("group_name", groupName, newName)
	})
}

// replaceValue sets column to newValue on the guests who have value in it, and returns their number.
func (l LockedList) replaceValue(column, value, newValue string) (int, error) {
	var guestIDs []uuid.UUID
	if err := l.selectGuests().Where(map[string]any{column: value}).Pluck("id", &guestIDs).Error; err != nil {
		return 0, fmt.Errorf("find guests of event %s by %s: %w", l.eventID, column, err)
	}
	return l.updateGuests(guestIDs, map[string]any{column: newValue})
}
