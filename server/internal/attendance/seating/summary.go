package seating

import (
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
)

// GetSummary returns the totals of an event's seating. Without tables it is zero, and no guest is read.
func GetSummary(db *gorm.DB, event events.Event) (api.SeatingSummary, error) {
	tables, err := listTables(db, event.ID)
	if err != nil || len(tables) == 0 {
		return api.SeatingSummary{}, err
	}
	occupied, err := getOccupancy(db, event, guests.Segment{})
	if err != nil {
		return api.SeatingSummary{}, err
	}
	summary := api.SeatingSummary{TableCount: len(tables), UnseatedCount: occupied[""].seatCount}
	for _, table := range tables {
		seatCount := occupied[table.Label].seatCount
		summary.SeatedCount += seatCount
		if seatCount <= table.Capacity {
			continue
		}
		summary.OverfullTableCount++
		if summary.FirstOverfullTable == nil {
			summary.FirstOverfullTable = new(occupied.toResponse(table))
		}
	}
	return summary, nil
}
