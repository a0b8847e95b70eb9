package seating

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/seatpacking"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

// seatingRun is one automatic seating.
type seatingRun struct {
	api.SeatingRun
	EventID uuid.UUID
	// TableIDByGuestID is nil once the run is undone.
	TableIDByGuestID map[uuid.UUID]uuid.UUID `gorm:"column:table_id_by_guest_id;serializer:json"`
}

// SeatAutomatically gives a table to the guests who need a seat and have none.
func (s *Service) SeatAutomatically(ctx context.Context, event events.Event, key *uuid.UUID) (api.SeatingRun, error) {
	request := idempotency.NewRequest("seating-runs:"+event.ID.String(), key, nil)
	run, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, runID uuid.UUID) (seatingRun, error) {
		run, err := s.seatUnseatedGuests(tx, event)
		run.ID = runID
		return run, err
	})
	return run.SeatingRun, err
}

// UndoRun unseats the guests who are still where a run seated them. A guest who was moved since stays.
func (s *Service) UndoRun(ctx context.Context, eventID, runID uuid.UUID) error {
	return s.writePlan(ctx, eventID, func(tx *gorm.DB, list guests.LockedList) error {
		run, err := database.TakeRow[seatingRun](tx.Where("event_id = ? AND id = ?", eventID, runID), "seating")
		if err != nil {
			return err
		}
		changes, err := listUndoChanges(tx, run)
		if err != nil {
			return err
		}
		if err := tx.Exec("UPDATE seating_runs SET table_id_by_guest_id = NULL WHERE id = ?", runID).Error; err != nil {
			return fmt.Errorf("undo seating run %s: %w", runID, err)
		}
		return list.SetTableLabels(changes)
	})
}

func (s *Service) seatUnseatedGuests(tx *gorm.DB, event events.Event) (seatingRun, error) {
	list, err := s.Guests.LockList(tx, event.ID)
	if err != nil {
		return seatingRun{}, err
	}
	tables, err := listTablesForSeating(tx, event)
	if err != nil {
		return seatingRun{}, err
	}
	parties, err := listUnseatedParties(tx, event)
	if err != nil {
		return seatingRun{}, err
	}
	assignment := seatpacking.AssignTables(parties, database.MapRows(tables, func(table api.Table) seatpacking.Table {
		return seatpacking.Table{
			Capacity: table.Capacity, SeatedCount: table.SeatedCount, ReservedGroupName: table.GroupName, SeatedGroupNames: table.SeatedGroupNames,
		}
	}))

	run := seatingRun{EventID: event.ID, TableIDByGuestID: make(map[uuid.UUID]uuid.UUID, len(assignment))}
	var changes []guests.TableChange
	for _, party := range parties {
		tableIndex, isSeated := assignment[party.ID]
		if !isSeated {
			run.UnseatedCount += party.Size
			continue
		}
		run.SeatedCount += party.Size
		run.TableIDByGuestID[party.ID] = tables[tableIndex].ID
		changes = append(changes, guests.TableChange{GuestID: party.ID, TableLabel: tables[tableIndex].Label})
	}
	return run, list.SetTableLabels(changes)
}

func listTablesForSeating(tx *gorm.DB, event events.Event) ([]api.Table, error) {
	tables, err := listTables(tx, event.ID)
	if err != nil {
		return nil, err
	}
	if len(tables) == 0 {
		return nil, apperror.Conflict("no_tables", "Add tables first.")
	}
	return describeTables(tx, event, tables)
}

func listUnseatedParties(tx *gorm.DB, event events.Event) ([]seatpacking.Party, error) {
	var parties []seatpacking.Party
	err := guests.SelectGuests(tx, event.ID).Scopes(guests.FilterBySegment(event, guests.Segment{TableLabel: new("")})).
		Select("id, group_name, rsvp = 'accepted' AS has_accepted, " + guests.PassSizeSQL + " AS size").
		Order("created_at, version").Scan(&parties).Error
	if err != nil {
		return nil, fmt.Errorf("list unseated guests of event %s: %w", event.ID, err)
	}
	return parties, nil
}

func listUndoChanges(tx *gorm.DB, run seatingRun) ([]guests.TableChange, error) {
	tables, err := listTables(tx, run.EventID)
	if err != nil {
		return nil, err
	}
	labelByTableID := make(map[uuid.UUID]string, len(tables))
	for _, table := range tables {
		labelByTableID[table.ID] = table.Label
	}
	var seated []guests.Guest
	if err := guests.SelectGuests(tx, run.EventID).Select("id", "table_label").Where("table_label <> ''").Find(&seated).Error; err != nil {
		return nil, fmt.Errorf("list seated guests of event %s: %w", run.EventID, err)
	}
	var changes []guests.TableChange
	for _, guest := range seated {
		if guest.TableLabel == labelByTableID[run.TableIDByGuestID[guest.ID]] {
			changes = append(changes, guests.TableChange{GuestID: guest.ID})
		}
	}
	return changes, nil
}

// findUndoableRun returns nil when no run can be undone.
func findUndoableRun(db *gorm.DB, eventID uuid.UUID) (run *api.SeatingRun, err error) {
	err = db.Model(&seatingRun{}).Select("id", "seated_count", "unseated_count").
		Where("event_id = ? AND seated_count > 0 AND table_id_by_guest_id IS NOT NULL", eventID).
		Order("sequence_number DESC").Limit(1).Scan(&run).Error
	if err != nil {
		return nil, fmt.Errorf("find latest seating run of event %s: %w", eventID, err)
	}
	return run, nil
}
