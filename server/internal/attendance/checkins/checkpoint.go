package checkins

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// Checkpoint is a place that scans passes, or the one that hands shop orders over. An entry has its sub-event's id and no row.
type Checkpoint struct {
	ID         uuid.UUID
	EventID    uuid.UUID
	SubEventID uuid.UUID
	Name       string
	Kind       api.CheckpointKind
	// Audience narrows the guests of the sub-event.
	Audience events.Audience `gorm:"serializer:json"`
	// IsRemoved also holds for each checkpoint of a removed sub-event.
	IsRemoved bool

	subEvent events.SubEvent
}

// checkpointSet holds the checkpoints of one event, with the removed ones, by sub-event and then by creation.
// The order checkpoint is last.
type checkpointSet []Checkpoint

// ListCheckpoints returns the checkpoints of event that scan passes, by sub-event, each with its entry first.
func ListCheckpoints(db *gorm.DB, event events.Event) ([]Checkpoint, error) {
	checkpoints, err := loadCheckpoints(db, event)
	return checkpoints.listForPasses(), err
}

func (s checkpointSet) listForPasses() []Checkpoint {
	return slices.DeleteFunc(slices.Clone(s), func(checkpoint Checkpoint) bool { return checkpoint.IsRemoved || checkpoint.isForOrders() })
}

// GetCheckpoint returns a checkpoint of event that is not removed.
func GetCheckpoint(db *gorm.DB, event events.Event, checkpointID uuid.UUID) (Checkpoint, error) {
	checkpoints, err := loadCheckpoints(db, event)
	if err != nil {
		return Checkpoint{}, err
	}
	checkpoint := checkpoints.findByID(checkpointID)
	if checkpoint == nil || checkpoint.IsRemoved {
		return Checkpoint{}, apperror.NotFound("checkpoint")
	}
	return *checkpoint, nil
}

// SelectStoredCheckpoints selects the checkpoints of an event that have a row, with the removed ones.
func SelectStoredCheckpoints(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Checkpoint{}).Where("event_id = ?", eventID)
}

func loadCheckpoints(db *gorm.DB, event events.Event) (checkpointSet, error) {
	var rows []Checkpoint
	if err := SelectStoredCheckpoints(db, event.ID).Order("sequence").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list checkpoints of event %s: %w", event.ID, err)
	}
	return buildCheckpointSet(event, rows), nil
}

// loadCheckpointsFor returns a set that has each checkpoint among checkpointIDs. Entries alone need no query.
func loadCheckpointsFor(db *gorm.DB, event events.Event, checkpointIDs []uuid.UUID) (checkpointSet, error) {
	entries := buildCheckpointSet(event, nil)
	if slices.ContainsFunc(checkpointIDs, func(checkpointID uuid.UUID) bool { return entries.findByID(checkpointID) == nil }) {
		return loadCheckpoints(db, event)
	}
	return entries, nil
}

func buildCheckpointSet(event events.Event, rows []Checkpoint) (checkpoints checkpointSet) {
	currentSubEvents := event.ListSubEvents()
	for index, subEvent := range slices.Concat(currentSubEvents, event.RemovedSubEvents) {
		isRemoved := index >= len(currentSubEvents)
		entry := Checkpoint{
			ID: subEvent.ID, EventID: event.ID, SubEventID: subEvent.ID, Name: "Entry", Kind: api.CheckpointKindEntry,
			Audience: events.Audience{IsForEveryone: true}, IsRemoved: isRemoved, subEvent: subEvent,
		}
		if event.HasSeveralSubEvents() || isRemoved {
			entry.Name = subEvent.Title + " entry"
		}
		checkpoints = append(checkpoints, entry)
		for _, row := range rows {
			if row.SubEventID == subEvent.ID {
				row.subEvent, row.IsRemoved = subEvent, row.IsRemoved || isRemoved
				checkpoints = append(checkpoints, row)
			}
		}
	}
	if index := slices.IndexFunc(rows, Checkpoint.isForOrders); index >= 0 {
		checkpoints = append(checkpoints, rows[index])
	}
	return checkpoints
}

func (s checkpointSet) findByID(checkpointID uuid.UUID) *Checkpoint {
	for index := range s {
		if s[index].ID == checkpointID {
			return &s[index]
		}
	}
	return nil
}

// formatLabel returns a name that tells checkpointID from the others. It is empty for an only or unknown checkpoint.
func (s checkpointSet) formatLabel(checkpointID uuid.UUID) string {
	checkpoint := s.findByID(checkpointID)
	switch {
	case checkpoint == nil || len(s) == 1:
		return ""
	case !checkpoint.isForOrders() && slices.ContainsFunc(s, func(other Checkpoint) bool {
		return other.Name == checkpoint.Name && other.SubEventID != checkpoint.SubEventID
	}):
		return checkpoint.Name + " (" + checkpoint.subEvent.Title + ")"
	default:
		return checkpoint.Name
	}
}

func toCheckpointResponse(checkpoint Checkpoint) api.Checkpoint {
	audience := checkpoint.Audience
	return api.Checkpoint{
		ID: checkpoint.ID, Name: checkpoint.Name, Kind: checkpoint.Kind, SubEventID: checkpoint.SubEventID, IsForEveryone: audience.IsForEveryone,
		GroupNames: append([]string{}, audience.GroupNames...), TierIds: append([]uuid.UUID{}, audience.TierIDs...),
	}
}
