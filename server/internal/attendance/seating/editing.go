package seating

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// UpdateTable applies changes. A lower capacity unseats nobody.
func (s *Service) UpdateTable(ctx context.Context, event events.Event, tableID uuid.UUID, changes api.TableChanges) (updated api.Table, err error) {
	err = s.writePlan(ctx, event.ID, func(tx *gorm.DB, list guests.LockedList) error {
		table, err := getTable(tx, event.ID, tableID)
		if err != nil {
			return err
		}
		if label := text.CleanLine(optional.GetOr(changes.Label, table.Label)); label != table.Label {
			if err := checkNewLabel(tx, table, label); err != nil {
				return err
			}
			if err := list.ReplaceTableLabel(table.Label, label); err != nil {
				return err
			}
			for _, hook := range s.RenameHooks {
				if err := hook(tx, event.ID, table.Label, label); err != nil {
					return err
				}
			}
			table.Label = label
		}
		table.Capacity = optional.GetOr(changes.Capacity, table.Capacity)
		table.GroupName = text.CleanLine(optional.GetOr(changes.GroupName, table.GroupName))
		if err := tx.Select("*").Updates(&table).Error; err != nil {
			return fmt.Errorf("update table %s: %w", tableID, err)
		}
		updated, err = describeTable(tx, event, table)
		return err
	})
	return updated, err
}

// RemoveTable deletes a table and unseats its guests. It succeeds for a missing table, so a retry does too.
func (s *Service) RemoveTable(ctx context.Context, eventID, tableID uuid.UUID) error {
	return s.writePlan(ctx, eventID, func(tx *gorm.DB, list guests.LockedList) error {
		table, err := getTable(tx, eventID, tableID)
		if apperror.HasKind(err, apperror.KindNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := tx.Delete(&table).Error; err != nil {
			return fmt.Errorf("delete table %s: %w", tableID, err)
		}
		return list.ReplaceTableLabel(table.Label, "")
	})
}

// SeatGuests moves guests to a table. A host may overfill it.
func (s *Service) SeatGuests(ctx context.Context, event events.Event, tableID uuid.UUID, guestIDs []uuid.UUID) (updated api.Table, err error) {
	err = s.writePlan(ctx, event.ID, func(tx *gorm.DB, list guests.LockedList) error {
		table, err := getTable(tx, event.ID, tableID)
		if err != nil {
			return err
		}
		if _, err := list.AssignTable(guestIDs, table.Label); err != nil {
			return err
		}
		updated, err = describeTable(tx, event, table)
		return err
	})
	return updated, err
}

// RenameGroup implements guests.GroupRenameHook.
func RenameGroup(tx *gorm.DB, eventID uuid.UUID, groupName, newName string) error {
	if err := selectTables(tx, eventID).Where("group_name = ?", groupName).Update("group_name", newName).Error; err != nil {
		return fmt.Errorf("rename group on tables of event %s: %w", eventID, err)
	}
	return nil
}

func checkNewLabel(tx *gorm.DB, table seatingTable, label string) error {
	if label == "" {
		return apperror.InvalidField("label", "Enter the table’s name or number.")
	}
	labelByKey, err := findLabelsByKey(tx, table.EventID)
	if err != nil {
		return err
	}
	if existing := labelByKey[guests.GetTableKey(label)]; existing != "" && existing != table.Label {
		return apperror.Conflict("duplicate_table", "You already have a table called “"+existing+"”.")
	}
	return nil
}
