package seating

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

// seatingTable seats the guests whose TableLabel is Label.
type seatingTable struct {
	ID       uuid.UUID
	EventID  uuid.UUID
	Label    string
	Capacity int
	// GroupName reserves the table in automatic seating. It is empty for an open table.
	GroupName string
	// BatchID identifies the request that created a numbered table.
	BatchID *uuid.UUID
	SortKey string `gorm:"->"`
}

var tableOrder = database.KeysetOrder[seatingTable, string]{
	KeyColumn:   "sort_key",
	IDColumn:    "id",
	GetPosition: func(row seatingTable) (string, uuid.UUID) { return row.SortKey, row.ID },
}

func selectTables(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&seatingTable{}).Where("event_id = ?", eventID)
}

func getTable(db *gorm.DB, eventID, tableID uuid.UUID) (seatingTable, error) {
	return database.TakeRow[seatingTable](selectTables(db, eventID).Where("id = ?", tableID), "table")
}

func listTables(db *gorm.DB, eventID uuid.UUID) ([]seatingTable, error) {
	var tables []seatingTable
	if err := selectTables(db, eventID).Order("sort_key, id").Find(&tables).Error; err != nil {
		return nil, fmt.Errorf("list tables of event %s: %w", eventID, err)
	}
	return tables, nil
}

// findLabelsByKey returns the labels of an event's tables by guests.GetTableKey.
func findLabelsByKey(db *gorm.DB, eventID uuid.UUID) (map[string]string, error) {
	var labels []string
	if err := selectTables(db, eventID).Pluck("label", &labels).Error; err != nil {
		return nil, fmt.Errorf("list table labels of event %s: %w", eventID, err)
	}
	labelByKey := make(map[string]string, len(labels))
	for _, label := range labels {
		labelByKey[guests.GetTableKey(label)] = label
	}
	return labelByKey, nil
}
