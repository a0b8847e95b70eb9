package seating

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// GetSummary returns the totals of an event's seating. It is zero without tables.
func GetSummary(db *gorm.DB, event events.Event) (api.SeatingSummary, error) {
	var tableCount, minCapacity int
	if err := selectTables(db, event.ID).Select("count(*), coalesce(min(capacity), 0)").Row().Scan(&tableCount, &minCapacity); err != nil {
		return api.SeatingSummary{}, fmt.Errorf("count tables of event %s: %w", event.ID, err)
	}
	summary := api.SeatingSummary{TableCount: tableCount}
	if tableCount == 0 {
		return summary, nil
	}
	const seatCountSQL = "sum(" + guests.PassSizeSQL + ")"
	err := guests.SelectTotals(db, event.ID).Where(guests.BuildNeedsTableSQL(event)).
		Select("coalesce("+seatCountSQL+" FILTER (WHERE is_seated), 0), coalesce("+seatCountSQL+" FILTER (WHERE NOT is_seated), 0)").
		Row().Scan(&summary.SeatedCount, &summary.UnseatedCount)
	if err != nil {
		return api.SeatingSummary{}, fmt.Errorf("count seats of event %s: %w", event.ID, err)
	}
	overfullTables, err := listOverfullTables(db, event, minCapacity)
	if len(overfullTables) > 0 {
		summary.OverfullTableCount, summary.FirstOverfullTable = len(overfullTables), &overfullTables[0]
	}
	return summary, err
}

// listOverfullTables reads the guests of only those tables whose upper bound in table_totals exceeds their capacity.
// minCapacity, that of the smallest table, excludes most totals before the join.
func listOverfullTables(db *gorm.DB, event events.Event, minCapacity int) ([]api.Table, error) {
	var candidates []seatingTable
	err := selectTables(db, event.ID).Joins("JOIN table_totals USING (event_id)").
		Where("table_label = label AND max_seat_count > capacity AND max_seat_count > ?", minCapacity).Order("sort_key, id").Find(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("find overfull tables of event %s: %w", event.ID, err)
	}
	if len(candidates) == 0 {
		return nil, nil
	}
	labels := database.MapRows(candidates, func(table seatingTable) string { return table.Label })
	occupied, err := getOccupancy(db.Where("table_label <> '' AND table_label IN ?", labels), event, guests.Segment{})
	var overfullTables []api.Table
	for _, table := range candidates {
		if occupied[table.Label].seatCount > table.Capacity {
			overfullTables = append(overfullTables, occupied.toResponse(table))
		}
	}
	return overfullTables, err
}
