package seating

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// occupancy is who sits where, by table label. The empty label holds the unseated.
type occupancy map[string]tableOccupancy

type tableOccupancy struct {
	seatCount int
	// groupNames is sorted by descending number of people.
	groupNames []string
}

// ListTables returns a page of an event's tables.
func (s *Service) ListTables(ctx context.Context, event events.Event, request database.PageRequest) (api.TablePage, error) {
	db := s.DB.WithContext(ctx)
	page, err := database.FindPage(selectTables(db, event.ID), tableOrder, request)
	if err != nil {
		return api.TablePage{}, err
	}
	items, err := describeTables(db, event, page.Rows)
	return api.TablePage{Items: items, NextCursor: page.NextCursor}, err
}

// GetPlan returns every table of an event and the totals.
func (s *Service) GetPlan(ctx context.Context, event events.Event) (api.SeatingPlan, error) {
	db := s.DB.WithContext(ctx)
	tables, err := listTables(db, event.ID)
	if err != nil {
		return api.SeatingPlan{}, err
	}
	occupied, err := getOccupancy(db, event, guests.Segment{})
	if err != nil {
		return api.SeatingPlan{}, err
	}
	plan := api.SeatingPlan{Tables: database.MapRows(tables, occupied.toResponse), UnseatedCount: occupied[""].seatCount}
	for _, table := range plan.Tables {
		plan.SeatedCount += table.SeatedCount
	}
	plan.UndoableRun, err = findUndoableRun(db, event.ID)
	return plan, err
}

func describeTables(db *gorm.DB, event events.Event, tables []seatingTable) ([]api.Table, error) {
	occupied, err := getOccupancy(db, event, guests.Segment{})
	return database.MapRows(tables, occupied.toResponse), err
}

func describeTable(db *gorm.DB, event events.Event, table seatingTable) (api.Table, error) {
	occupied, err := getOccupancy(db, event, guests.Segment{TableLabel: &table.Label})
	return occupied.toResponse(table), err
}

func getOccupancy(db *gorm.DB, event events.Event, segment guests.Segment) (occupancy, error) {
	var rows []struct {
		TableLabel string
		GroupName  string
		SeatCount  int
	}
	err := guests.SelectGuests(db, event.ID).Scopes(guests.FilterBySegment(event, segment)).Where(guests.BuildNeedsTableSQL(event)).
		Select("table_label, group_name, sum(" + guests.PassSizeSQL + ") AS seat_count").
		Group("table_label, group_name").Order("seat_count DESC, group_name").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count seats of event %s: %w", event.ID, err)
	}
	occupied := occupancy{}
	for _, row := range rows {
		table := occupied[row.TableLabel]
		table.seatCount += row.SeatCount
		if row.GroupName != "" {
			table.groupNames = append(table.groupNames, row.GroupName)
		}
		occupied[row.TableLabel] = table
	}
	return occupied, nil
}

func (o occupancy) toResponse(table seatingTable) api.Table {
	return api.Table{
		ID: table.ID, Label: table.Label, Capacity: table.Capacity, GroupName: table.GroupName,
		SeatedCount: o[table.Label].seatCount, SeatedGroupNames: append([]string{}, o[table.Label].groupNames...),
	}
}
