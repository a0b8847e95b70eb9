package seating

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

const (
	defaultCapacity = 10
	// These limits repeat openapi/seating.yaml, which does not see the tables that labels create.
	maxCapacity   = 1000
	maxTableCount = 10_000
)

// CreateTables adds tables with the lowest unused numbers, and returns them.
func (s *Service) CreateTables(ctx context.Context, event events.Event, key *uuid.UUID, input api.TablesInput) ([]api.Table, error) {
	load := func(tx *gorm.DB, batchID uuid.UUID) ([]api.Table, error) {
		tables, err := listTables(tx.Where("batch_id = ?", batchID), event.ID)
		if err != nil {
			return nil, err
		}
		return describeTables(tx, event, tables)
	}
	create := func(tx *gorm.DB, batchID uuid.UUID) ([]api.Table, error) {
		if _, err := s.Guests.LockList(tx, event.ID); err != nil {
			return nil, err
		}
		labelByKey, err := findLabelsByKey(tx, event.ID)
		if err != nil {
			return nil, err
		}
		groupName := text.CleanLine(text.FromOptional(input.GroupName))
		var newTables []seatingTable
		for number := 1; len(newTables) < input.Count; number++ {
			if label := strconv.Itoa(number); labelByKey[guests.GetTableKey(label)] == "" {
				newTables = append(newTables, seatingTable{Label: label, Capacity: input.Capacity, GroupName: groupName, BatchID: &batchID})
			}
		}
		if err := insertTables(tx, event.ID, len(labelByKey), newTables); err != nil {
			return nil, err
		}
		return load(tx, batchID)
	}
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("tables:"+event.ID.String(), key, input), create, load)
}

// ResolveTables implements guests.TableResolver. A new table has defaultCapacity seats, or as many as its guests need.
func ResolveTables(tx *gorm.DB, eventID uuid.UUID, seated []guests.Guest) (map[string]string, error) {
	labelByKey, err := findLabelsByKey(tx, eventID)
	if err != nil {
		return nil, err
	}
	existingCount := len(labelByKey)
	var newTables []seatingTable
	seatCountByLabel := map[string]int{}
	for _, guest := range seated {
		key := guests.GetTableKey(guest.TableLabel)
		if labelByKey[key] == "" {
			labelByKey[key] = guest.TableLabel
			newTables = append(newTables, seatingTable{Label: guest.TableLabel})
		}
		seatCountByLabel[labelByKey[key]] += guest.CountSeats()
	}
	for index, table := range newTables {
		newTables[index].Capacity = min(max(seatCountByLabel[table.Label], defaultCapacity), maxCapacity)
	}
	return labelByKey, insertTables(tx, eventID, existingCount, newTables)
}

func insertTables(tx *gorm.DB, eventID uuid.UUID, existingCount int, newTables []seatingTable) error {
	if len(newTables) == 0 {
		return nil
	}
	if existingCount+len(newTables) > maxTableCount {
		return apperror.Conflict("table_limit", "An event can have at most "+text.FormatCount(maxTableCount)+" tables.")
	}
	for index := range newTables {
		newTables[index].ID, newTables[index].EventID = uuid.New(), eventID
	}
	if err := tx.Create(&newTables).Error; err != nil {
		return fmt.Errorf("create %d tables in event %s: %w", len(newTables), eventID, err)
	}
	return nil
}
