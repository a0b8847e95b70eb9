package checkins

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
)

// CheckpointAdmissions holds what one checkpoint has admitted on each pass.
type CheckpointAdmissions struct {
	Label          string
	CountByGuestID map[uuid.UUID]int
}

// CountAdmitted returns the people, or the parties, that each checkpoint of an event has admitted. Removed guests do not count.
func CountAdmitted(db *gorm.DB, eventID uuid.UUID) (map[uuid.UUID]int, error) {
	var rows []admission
	err := db.Table("guest_totals").Select("checkpoint_id, sum(admitted_count) AS admitted_count").
		Where("event_id = ? AND checkpoint_id IS NOT NULL", eventID).Group("checkpoint_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count admissions of event %s: %w", eventID, err)
	}
	countByCheckpointID := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		countByCheckpointID[row.CheckpointID] = row.AdmittedCount
	}
	return countByCheckpointID, nil
}

// ListAdmissions returns the admissions of each checkpoint of event, except for an only entry, which
// is the guests' check-in, and for a removed checkpoint that admitted nobody.
func ListAdmissions(db *gorm.DB, event events.Event) ([]CheckpointAdmissions, error) {
	checkpoints, err := loadCheckpoints(db, event)
	if err != nil {
		return nil, err
	}
	hasOneEntry := !event.HasSeveralSubEvents() && len(event.RemovedSubEvents) == 0
	var listed []CheckpointAdmissions
	for _, checkpoint := range checkpoints {
		if checkpoint.isForOrders() || hasOneEntry && checkpoint.ID == event.ID {
			continue
		}
		var rows []admission
		if err := db.Select("guest_id", "admitted_count").Where("checkpoint_id = ?", checkpoint.ID).Find(&rows).Error; err != nil {
			return nil, fmt.Errorf("read admissions of checkpoint %s: %w", checkpoint.ID, err)
		}
		countByGuestID := make(map[uuid.UUID]int, len(rows))
		for _, row := range rows {
			countByGuestID[row.GuestID] = row.AdmittedCount
		}
		if !checkpoint.IsRemoved || len(rows) > 0 {
			listed = append(listed, CheckpointAdmissions{Label: checkpoints.formatLabel(checkpoint.ID), CountByGuestID: countByGuestID})
		}
	}
	return listed, nil
}
